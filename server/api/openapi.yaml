openapi: 3.0.3
info:
  title: Kurinji API
  version: 1.0.0
  description: |
    An operation needs the token of an active member unless it declares `security: []` or `x-access`:
    `any_role`, `suspended_member` (a member, suspended or not), `reviewer` or `moderator`.

    Every JSON string is converted to NFC and trimmed before validation, so lengths count code points
    after NFC, and a string of only whitespace or zero-width characters is empty. NUL and unknown
    properties are rejected.
security:
  - bearerAuth: []
paths:
  /config:
    get:
      operationId: getClientConfig
      tags: [auth]
      summary: Settings that the app needs before sign-in.
      security: []
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClientConfig' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/codes:
    post:
      operationId: requestCode
      tags: [auth]
      summary: Sends a one-time code. The response does not depend on whether an account exists.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CodeDelivery' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/sessions:
    post:
      operationId: verifyCode
      tags: [auth]
      summary: Exchanges a code for tokens, or for a sign-up token when no account exists.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeVerification' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/accounts:
    post:
      operationId: createAccount
      tags: [auth]
      summary: Creates an account for an adult who accepts the terms.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tokens' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/refresh:
    post:
      operationId: refreshTokens
      tags: [auth]
      summary: Rotates a refresh token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenInput' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tokens' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/sign-out:
    post:
      operationId: signOut
      tags: [auth]
      summary: Revokes the session of a refresh token, with its push token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenInput' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /me:
    get:
      operationId: getMe
      tags: [account]
      summary: The caller's account, profile, photos, privacy settings and plan.
      x-access: any_role
      responses:
        '200': { $ref: '#/components/responses/CurrentMe' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateAccount
      tags: [account]
      summary: Changes the notification settings.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountUpdate' }
      responses:
        '200': { $ref: '#/components/responses/CurrentMe' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAccount
      tags: [account]
      summary: Deletes the account.
      x-access: suspended_member
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /me/export:
    get:
      operationId: exportAccount
      tags: [account]
      summary: The caller's data and photos as one archive.
      x-access: suspended_member
      responses:
        '200': { $ref: '#/components/responses/Archive' }
        default: { $ref: '#/components/responses/Failure' }
  /me/counts:
    get:
      operationId: getCounts
      tags: [account]
      summary: The numbers on the tab bar. Each stops at 50.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Counts' }
        default: { $ref: '#/components/responses/Failure' }
  /me/identifiers:
    post:
      operationId: verifyIdentifier
      tags: [account]
      summary: Adds or replaces the email address or phone number, given a code from requestCode.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeVerification' }
      responses:
        '200': { $ref: '#/components/responses/CurrentMe' }
        default: { $ref: '#/components/responses/Failure' }
  /me/sessions:
    delete:
      operationId: signOutEverywhere
      tags: [account]
      summary: Revokes every session of the caller.
      x-access: any_role
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /me/push-token:
    put:
      operationId: registerPushToken
      tags: [account]
      summary: Attaches a device's push token to the current session.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushTokenInput' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /me/subscription:
    post:
      operationId: submitReceipt
      tags: [billing]
      summary: Validates a store receipt into a subscription.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReceiptInput' }
      responses:
        '200': { $ref: '#/components/responses/CurrentMe' }
        default: { $ref: '#/components/responses/Failure' }
  /me/profile:
    put:
      operationId: saveProfile
      tags: [profile]
      summary: Creates or replaces the profile. A new city counts as a location change.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileInput' }
      responses:
        '200': { $ref: '#/components/responses/CurrentMe' }
        default: { $ref: '#/components/responses/Failure' }
  /me/profile/publication:
    put:
      operationId: publishProfile
      tags: [profile]
      summary: Ends onboarding and shows the profile.
      responses:
        '200': { $ref: '#/components/responses/CurrentMe' }
        default: { $ref: '#/components/responses/Failure' }
  /me/profile/preview:
    get:
      operationId: previewProfile
      tags: [profile]
      summary: The caller's profile as another member would receive it.
      parameters:
        - name: audience
          in: query
          required: true
          schema: { $ref: '#/components/schemas/PreviewAudience' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberProfile' }
        default: { $ref: '#/components/responses/Failure' }
  /me/location:
    put:
      operationId: updateLocation
      tags: [profile]
      summary: Stores the coordinates, rounded to 0.01 degrees.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Coordinates' }
      responses:
        '200': { $ref: '#/components/responses/CurrentMe' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: clearLocation
      tags: [profile]
      summary: Removes the coordinates.
      responses:
        '200': { $ref: '#/components/responses/CurrentMe' }
        default: { $ref: '#/components/responses/Failure' }
  /cities:
    get:
      operationId: searchCities
      tags: [profile]
      summary: Searches the gazetteer by name prefix, alias or Tamil name.
      parameters:
        - name: query
          in: query
          required: true
          schema: { $ref: '#/components/schemas/CityName' }
        - name: preferredCountry
          in: query
          schema: { $ref: '#/components/schemas/CountryCode' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CityList' }
        default: { $ref: '#/components/responses/Failure' }
  /me/privacy:
    patch:
      operationId: updatePrivacy
      tags: [privacy]
      summary: Changes the given privacy settings.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PrivacyUpdate' }
      responses:
        '200': { $ref: '#/components/responses/CurrentMe' }
        default: { $ref: '#/components/responses/Failure' }
  /me/contact-hashes:
    put:
      operationId: replaceContactHashes
      tags: [privacy]
      summary: Replaces the phone numbers that the contacts rule admits.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ContactHashesInput' }
      responses:
        '200': { $ref: '#/components/responses/CurrentMe' }
        default: { $ref: '#/components/responses/Failure' }
  /me/viewer-denylist:
    get:
      operationId: listDenylistEntries
      tags: [privacy]
      summary: The people from whom the caller is hidden.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DenylistPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: addDenylistEntries
      tags: [privacy]
      summary: Hides the caller from the holders of these identifiers, now and later.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DenylistInput' }
      responses:
        '200': { $ref: '#/components/responses/CurrentMe' }
        default: { $ref: '#/components/responses/Failure' }
  /me/viewer-denylist/{entryId}:
    parameters:
      - $ref: '#/components/parameters/EntryId'
    delete:
      operationId: removeDenylistEntry
      tags: [privacy]
      summary: Removes one entry.
      responses:
        '200': { $ref: '#/components/responses/CurrentMe' }
        default: { $ref: '#/components/responses/Failure' }
  /photos:
    post:
      operationId: uploadPhoto
      tags: [photos]
      summary: Adds a JPEG or PNG photo. A repeated clientId returns the first result.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/PhotoUpload' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnPhoto' }
        default: { $ref: '#/components/responses/Failure' }
  /photos/{photoId}:
    parameters:
      - $ref: '#/components/parameters/PhotoId'
    get:
      operationId: getPhoto
      tags: [photos]
      summary: The variant that the caller may see. `variant` can lower access and never raises it.
      parameters:
        - name: size
          in: query
          schema: { $ref: '#/components/schemas/PhotoSize' }
        - name: variant
          in: query
          schema: { $ref: '#/components/schemas/PhotoVariant' }
      responses:
        '200': { $ref: '#/components/responses/Image' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updatePhoto
      tags: [photos]
      summary: Changes a photo's visibility.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PhotoUpdate' }
      responses:
        '200': { $ref: '#/components/responses/CurrentMe' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deletePhoto
      tags: [photos]
      summary: Removes a photo.
      responses:
        '200': { $ref: '#/components/responses/CurrentMe' }
        default: { $ref: '#/components/responses/Failure' }
  /me/photo-order:
    put:
      operationId: reorderPhotos
      tags: [photos]
      summary: Orders all photos of the caller.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PhotoOrder' }
      responses:
        '200': { $ref: '#/components/responses/CurrentMe' }
        default: { $ref: '#/components/responses/Failure' }
  /me/photo-access:
    get:
      operationId: listPhotoAccess
      tags: [photos]
      summary: Members with a given access state for the caller's private photos.
      parameters:
        - name: state
          in: query
          required: true
          schema: { $ref: '#/components/schemas/PhotoAccessState' }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PhotoAccessPage' }
        default: { $ref: '#/components/responses/Failure' }
  /me/photo-access/{userId}:
    parameters:
      - $ref: '#/components/parameters/UserId'
    put:
      operationId: setPhotoAccess
      tags: [photos]
      summary: Grants, denies or revokes access to the caller's private photos.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PhotoAccessDecision' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /members/{userId}/photo-request:
    parameters:
      - $ref: '#/components/parameters/UserId'
    put:
      operationId: requestPhotoAccess
      tags: [photos]
      summary: Asks to see a member's private photos.
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /discover:
    get:
      operationId: discoverMembers
      tags: [discovery]
      summary: Profiles that pass the filters, ranked by compatibility within windows of recent activity.
      parameters:
        - name: minAge
          in: query
          schema: { $ref: '#/components/schemas/Age' }
        - name: maxAge
          in: query
          schema: { $ref: '#/components/schemas/Age' }
        - name: maxDistanceKm
          in: query
          schema: { $ref: '#/components/schemas/FilterDistanceKm' }
        - name: country
          in: query
          schema: { $ref: '#/components/schemas/CountryCode' }
        - name: cityId
          in: query
          schema: { $ref: '#/components/schemas/CityId' }
        - name: intents
          in: query
          explode: false
          schema: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/Intent' } }
        - name: languages
          in: query
          explode: false
          schema: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/Language' } }
        - name: religions
          in: query
          explode: false
          schema: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/Religion' } }
        - name: heritageRegions
          in: query
          explode: false
          schema: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/HeritageRegion' } }
        - name: tamilFluencies
          in: query
          explode: false
          schema: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/TamilFluency' } }
        - name: diets
          in: query
          explode: false
          schema: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/Diet' } }
        - name: relocations
          in: query
          explode: false
          schema: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/Relocation' } }
        - name: verifiedOnly
          in: query
          schema: { type: boolean }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DiscoverPage' }
        default: { $ref: '#/components/responses/Failure' }
  /members/{userId}:
    parameters:
      - $ref: '#/components/parameters/UserId'
    get:
      operationId: getMember
      tags: [discovery]
      summary: A profile. A hidden, blocked or missing one gives the same 404.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /members/{userId}/like:
    parameters:
      - $ref: '#/components/parameters/UserId'
    put:
      operationId: likeMember
      tags: [matches]
      summary: Likes a member.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LikeResult' }
        default: { $ref: '#/components/responses/Failure' }
  /members/{userId}/pass:
    parameters:
      - $ref: '#/components/parameters/UserId'
    put:
      operationId: passMember
      tags: [matches]
      summary: Passes on a member.
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: undoPass
      tags: [matches]
      summary: Undoes a pass.
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /me/passes:
    delete:
      operationId: resetPasses
      tags: [matches]
      summary: Returns every passed profile to Discover.
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /likes:
    get:
      operationId: listReceivedLikes
      tags: [matches]
      summary: Unanswered likes, newest first. On Free they carry no member.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReceivedLikePage' }
        default: { $ref: '#/components/responses/Failure' }
  /likes/{likeId}:
    parameters:
      - $ref: '#/components/parameters/LikeId'
    get:
      operationId: getReceivedLike
      tags: [matches]
      summary: One unanswered like.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReceivedLike' }
        default: { $ref: '#/components/responses/Failure' }
  /likes/{likeId}/image:
    parameters:
      - $ref: '#/components/parameters/LikeId'
    get:
      operationId: getReceivedLikeImage
      tags: [matches]
      summary: The blur copy of the sender's first photo.
      responses:
        '200': { $ref: '#/components/responses/Image' }
        default: { $ref: '#/components/responses/Failure' }
  /likes/{likeId}/answer:
    parameters:
      - $ref: '#/components/parameters/LikeId'
    put:
      operationId: answerReceivedLike
      tags: [matches]
      summary: Likes or passes on the sender of a like.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LikeAnswer' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LikeResult' }
        default: { $ref: '#/components/responses/Failure' }
  /blocks:
    get:
      operationId: listBlocks
      tags: [safety]
      summary: The members whom the caller has blocked.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BlockPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: blockMember
      tags: [safety]
      summary: Blocks a member and ends everything between the two.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MemberReference' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /blocks/{blockId}:
    parameters:
      - $ref: '#/components/parameters/BlockId'
    delete:
      operationId: unblockMember
      tags: [safety]
      summary: Removes a block. It restores no match, conversation or photo access.
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /reports:
    post:
      operationId: reportMember
      tags: [safety]
      summary: Reports a member, with a snapshot of the profile and the recent messages.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportInput' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /members/{userId}/messages:
    parameters:
      - $ref: '#/components/parameters/UserId'
    post:
      operationId: sendFirstMessage
      tags: [chat]
      summary: Starts a conversation or makes a message request, as the recipient's settings decide.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FirstMessageInput' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FirstMessageResult' }
        default: { $ref: '#/components/responses/Failure' }
  /message-requests:
    get:
      operationId: listMessageRequests
      tags: [chat]
      summary: Pending message requests to the caller.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessageRequestPage' }
        default: { $ref: '#/components/responses/Failure' }
  /message-requests/{requestId}/acceptance:
    parameters:
      - $ref: '#/components/parameters/RequestId'
    put:
      operationId: acceptMessageRequest
      tags: [chat]
      summary: Accepts a request, whose text becomes the first message.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConversationReference' }
        default: { $ref: '#/components/responses/Failure' }
  /message-requests/{requestId}:
    parameters:
      - $ref: '#/components/parameters/RequestId'
    delete:
      operationId: declineMessageRequest
      tags: [chat]
      summary: Declines a request. The sender is not told.
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /conversations:
    get:
      operationId: listConversations
      tags: [chat]
      summary: Conversations by latest activity.
      parameters:
        - name: section
          in: query
          required: true
          schema: { $ref: '#/components/schemas/ConversationSection' }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConversationPage' }
        default: { $ref: '#/components/responses/Failure' }
  /conversations/{conversationId}:
    parameters:
      - $ref: '#/components/parameters/ConversationId'
    get:
      operationId: getConversation
      tags: [chat]
      summary: One conversation.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conversation' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: unmatch
      tags: [chat]
      summary: Ends the conversation, its match and photo access in both directions.
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /conversations/{conversationId}/messages:
    parameters:
      - $ref: '#/components/parameters/ConversationId'
    get:
      operationId: listMessages
      tags: [chat]
      summary: Messages, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/Failure' }
  /conversations/{conversationId}/first-move:
    parameters:
      - $ref: '#/components/parameters/ConversationId'
    delete:
      operationId: waiveFirstMove
      tags: [chat]
      summary: Lets the other member send the first message.
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /me/verification:
    get:
      operationId: getVerification
      tags: [verification]
      summary: The state of the caller's verification.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VerificationStatus' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: submitVerification
      tags: [verification]
      summary: Submits a selfie for the issued gesture, replacing a pending one.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/SelfieUpload' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VerificationStatus' }
        default: { $ref: '#/components/responses/Failure' }
  /me/verification/gesture:
    post:
      operationId: issueGesture
      tags: [verification]
      summary: Issues a random gesture, or repeats the one that is still valid.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IssuedGesture' }
        default: { $ref: '#/components/responses/Failure' }
  /staff/verifications:
    get:
      operationId: listVerificationQueue
      tags: [review]
      summary: Pending verifications, oldest first.
      x-access: reviewer
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VerificationQueue' }
        default: { $ref: '#/components/responses/Failure' }
  /staff/verifications/{verificationId}:
    parameters:
      - $ref: '#/components/parameters/VerificationId'
    get:
      operationId: getVerificationCase
      tags: [review]
      summary: One pending verification.
      x-access: reviewer
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VerificationCase' }
        default: { $ref: '#/components/responses/Failure' }
  /staff/verifications/{verificationId}/selfie:
    parameters:
      - $ref: '#/components/parameters/VerificationId'
    get:
      operationId: getVerificationSelfie
      tags: [review]
      summary: The selfie of a pending verification.
      x-access: reviewer
      responses:
        '200': { $ref: '#/components/responses/Image' }
        default: { $ref: '#/components/responses/Failure' }
  /staff/verifications/{verificationId}/photos/{photoId}:
    parameters:
      - $ref: '#/components/parameters/VerificationId'
      - $ref: '#/components/parameters/PhotoId'
    get:
      operationId: getVerificationPhoto
      tags: [review]
      summary: A public or blurred photo of a pending verification, in clear.
      x-access: reviewer
      responses:
        '200': { $ref: '#/components/responses/Image' }
        default: { $ref: '#/components/responses/Failure' }
  /staff/verifications/{verificationId}/decision:
    parameters:
      - $ref: '#/components/parameters/VerificationId'
    put:
      operationId: decideVerification
      tags: [review]
      summary: Approves or rejects, and deletes the selfie. A second decision gets 409.
      x-access: reviewer
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerificationDecision' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /staff/reports:
    get:
      operationId: listReportQueue
      tags: [moderation]
      summary: Open reports, urgent ones first and then oldest first.
      x-access: moderator
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportQueue' }
        default: { $ref: '#/components/responses/Failure' }
  /staff/reports/{reportId}:
    parameters:
      - $ref: '#/components/parameters/ReportId'
    get:
      operationId: getReportCase
      tags: [moderation]
      summary: One open report with its evidence.
      x-access: moderator
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportCase' }
        default: { $ref: '#/components/responses/Failure' }
  /staff/reports/{reportId}/photos/{photoId}:
    parameters:
      - $ref: '#/components/parameters/ReportId'
      - $ref: '#/components/parameters/PhotoId'
    get:
      operationId: getReportPhoto
      tags: [moderation]
      summary: A photo among an open report's evidence, in clear.
      x-access: moderator
      responses:
        '200': { $ref: '#/components/responses/Image' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: removeReportPhoto
      tags: [moderation]
      summary: Removes a photo among an open report's evidence.
      x-access: moderator
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /staff/reports/{reportId}/decision:
    parameters:
      - $ref: '#/components/parameters/ReportId'
    put:
      operationId: decideReport
      tags: [moderation]
      summary: Closes a report. A second decision gets 409.
      x-access: moderator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportDecision' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /staff/suspensions:
    get:
      operationId: listSuspensions
      tags: [moderation]
      summary: Suspensions in force, newest first.
      x-access: moderator
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SuspensionPage' }
        default: { $ref: '#/components/responses/Failure' }
  /staff/suspensions/{userId}:
    parameters:
      - $ref: '#/components/parameters/UserId'
    delete:
      operationId: liftSuspension
      tags: [moderation]
      summary: Lifts a suspension.
      x-access: moderator
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Failure' }
  /ws:
    get:
      operationId: openSocket
      tags: [chat]
      summary: Upgrades to a WebSocket that carries one JSON event a frame.
      description: |
        The client offers two subprotocols: `kurinji` and its access token. The server closes the socket
        with code 4401 when the token expires or the session is revoked, and 4403 on a suspension.
      responses:
        '101':
          description: The frames of both directions.
          content:
            application/json:
              schema:
                oneOf:
                  - $ref: '#/components/schemas/ClientEvent'
                  - $ref: '#/components/schemas/ServerEvent'
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 1000 } }
    UserId: { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
    PhotoId: { name: photoId, in: path, required: true, schema: { type: string, format: uuid } }
    LikeId: { name: likeId, in: path, required: true, schema: { type: string, format: uuid } }
    BlockId: { name: blockId, in: path, required: true, schema: { type: string, format: uuid } }
    EntryId: { name: entryId, in: path, required: true, schema: { type: string, format: uuid } }
    ReportId: { name: reportId, in: path, required: true, schema: { type: string, format: uuid } }
    RequestId: { name: requestId, in: path, required: true, schema: { type: string, format: uuid } }
    ConversationId: { name: conversationId, in: path, required: true, schema: { type: string, format: uuid } }
    VerificationId: { name: verificationId, in: path, required: true, schema: { type: string, format: uuid } }

  responses:
    Failure:
      description: Any error.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
    CurrentMe:
      description: The caller's account after the operation.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Me' }
    Image:
      description: A JPEG image.
      headers:
        Cache-Control: { required: true, schema: { type: string } }
      content:
        image/jpeg:
          schema: { type: string, format: binary }
    Archive:
      description: A ZIP archive.
      content:
        application/zip:
          schema: { type: string, format: binary }

  schemas:
    # Errors
    ErrorCode:
      type: string
      enum:
        [
          invalid_value,
          required,
          too_short,
          too_long,
          payload_too_large,
          unauthorized,
          forbidden,
          not_found,
          rate_limited,
          unavailable,
          internal,
          account_suspended,
          invalid_identifier,
          identifier_taken,
          phone_unavailable,
          delivery_failed,
          code_incorrect,
          code_expired,
          sign_up_expired,
          underage,
          invalid_name,
          profile_required,
          profile_paused,
          photo_required,
          location_required,
          location_limit,
          plan_required,
          invalid_receipt,
          receipt_taken,
          purchases_unavailable,
          invalid_image,
          image_too_large,
          photo_limit,
          photo_request_refused,
          denylist_limit,
          contact_refused,
          contact_limit,
          awaiting_first_move,
          conversation_ended,
          socket_limit,
          gesture_expired,
          verification_limit,
          already_decided,
        ]
    ApiError:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Technical text. The app translates `code`. }
        field: { type: string }
        suspendedUntil: { type: string, format: date-time, description: Absent when permanent. }

    # Bounded values. The app's form limits are generated from these.
    DisplayName: { type: string, minLength: 2, maxLength: 40 }
    FamilyValues: { type: string, maxLength: 200 }
    About: { type: string, maxLength: 500 }
    Occupation: { type: string, maxLength: 60 }
    PromptAnswer: { type: string, minLength: 1, maxLength: 160 }
    CityName: { type: string, minLength: 1, maxLength: 80 }
    MessageBody: { type: string, minLength: 1, maxLength: 2000 }
    RequestText: { type: string, minLength: 1, maxLength: 300 }
    ReportNote: { type: string, maxLength: 1000 }
    DenylistLabel: { type: string, minLength: 1, maxLength: 80 }
    Age: { type: integer, minimum: 18, maximum: 120 }
    HeightCm: { type: integer, minimum: 120, maximum: 220 }
    FilterDistanceKm: { type: integer, minimum: 5, maximum: 500 }
    GeoRadiusKm: { type: integer, minimum: 5, maximum: 200 }
    AutoReleaseN: { type: integer, minimum: 1, maximum: 50 }
    SuspensionDays: { type: integer, minimum: 1, maximum: 365 }
    Prompts: { type: array, maxItems: 3, items: { $ref: '#/components/schemas/Prompt' } }
    HeritageRegions:
      { type: array, maxItems: 3, uniqueItems: true, items: { $ref: '#/components/schemas/HeritageRegion' } }
    PhotoIds: { type: array, maxItems: 6, uniqueItems: true, items: { type: string, format: uuid } }
    ContactHashes: { type: array, maxItems: 10000, items: { $ref: '#/components/schemas/IdentifierDigest' } }
    DenylistEntries:
      { type: array, minItems: 1, maxItems: 200, items: { $ref: '#/components/schemas/DenylistEntryInput' } }
    DenylistHashes:
      { type: array, minItems: 1, maxItems: 50, items: { $ref: '#/components/schemas/IdentifierDigest' } }
    CityId: { type: integer, format: int32, description: A gazetteer id. }
    CountryCode: { type: string, pattern: '^[A-Za-z]{2}$' }
    ClientId: { type: string, pattern: '^[A-Za-z0-9_-]{1,64}$', description: An idempotency key. }
    IdentifierDigest:
      type: string
      pattern: '^[0-9a-fA-F]{64}$'
      description: SHA-256 of an E.164 phone number or a lower-case email address.

    # Enumerations
    Locale: { type: string, enum: [en, ta] }
    Role: { type: string, enum: [member, reviewer, moderator] }
    IdentifierKind: { type: string, enum: [email, phone] }
    Gender: { type: string, enum: [woman, man, nonbinary] }
    Intent: { type: string, enum: [marriage, long_term, open] }
    Language:
      type: string
      enum: [ta, en, si, fr, de, ms, ml, te, kn, hi, ur, it, nl, 'no', da, sv, es, zh, ar]
    Religion:
      type: string
      enum: [hindu, christian, muslim, buddhist, jain, spiritual, none, other]
    HeritageRegion:
      type: string
      enum:
        [
          jaffna,
          vanni,
          east,
          hill_country,
          colombo,
          chennai,
          kongu,
          delta,
          south,
          puducherry,
          malaysia,
          singapore,
          elsewhere,
        ]
    TamilFluency: { type: string, enum: [fluent, conversational, understands, learning] }
    Diet:
      type: string
      enum: [vegetarian, eggetarian, pescatarian, non_vegetarian, halal, vegan]
    MarriageTimeline: { type: string, enum: [within_year, two_years, few_years, undecided] }
    Relocation: { type: string, enum: [anywhere, same_country, staying, undecided] }
    FamilyInvolvement: { type: string, enum: [from_start, when_serious, after_decision] }
    MaritalStatus: { type: string, enum: [never_married, divorced, separated, widowed] }
    Children:
      type: string
      enum: [planned, has_and_planned, has, not_planned, undecided]
    Education: { type: string, enum: [school, vocational, bachelors, masters, doctorate] }
    PromptKey:
      type: string
      enum:
        [
          home,
          get_along,
          sunday,
          comfort_food,
          song,
          festival,
          tamil_word,
          grandparent,
          tradition_kept,
          tradition_changed,
          partnership,
          five_years,
          film,
          two_cultures,
          proud,
          care,
          first_meeting,
          laugh,
          travel,
          disagreement,
        ]
    PreviewAudience: { type: string, enum: [stranger, match, photo_access] }
    PhotoVisibility: { type: string, enum: [public, blurred_until_match, private_approval] }
    PhotoVariant: { type: string, enum: [clear, blurred, locked] }
    PhotoSize: { type: string, enum: [full, card, thumbnail] }
    PhotoAccessState: { type: string, enum: [pending, granted, denied, revoked] }
    PhotoRequestAction: { type: string, enum: [request, pending, granted, none] }
    ContactRule:
      type: string
      enum: [anyone, verified, liked, contacts, matches, approved_requests]
    ContactAction: { type: string, enum: [send, request, pending, awaiting_first_move, none] }
    GeoShield: { type: string, enum: ['off', city, radius] }
    AutoRelease: { type: string, enum: [never, on_match, after_messages] }
    Plan: { type: string, enum: [free, plus] }
    SubscriptionStatus: { type: string, enum: [active, past_due, cancelled] }
    ConversationSection: { type: string, enum: [new_matches, started] }
    Gesture:
      type: string
      enum:
        [
          left_two_fingers,
          right_three_fingers,
          left_thumb_up,
          right_thumb_up,
          left_open_palm,
          right_fist,
          left_hand_on_ear,
          right_hand_under_chin,
        ]
    VerificationState: { type: string, enum: [none, submitted, approved, rejected, expired] }
    RejectionReason: { type: string, enum: [wrong_gesture, face_unclear, different_person, not_live] }
    ReportReason:
      type: string
      enum:
        [fake_profile, scam, harassment, threat_or_outing, caste_or_hate, explicit_content, underage, other]
    ReportState: { type: string, enum: [open, dismissed, actioned] }

    # Sign-in
    ClientConfig:
      type: object
      required: [isPhoneAvailable, contactEmail]
      properties:
        isPhoneAvailable: { type: boolean }
        contactEmail: { type: string }
    CodeRequest:
      type: object
      required: [identifier]
      properties:
        identifier: { type: string, minLength: 1, maxLength: 254 }
        country: { $ref: '#/components/schemas/CountryCode' }
        locale: { $ref: '#/components/schemas/Locale' }
    CodeDelivery:
      type: object
      required: [identifier, kind]
      properties:
        identifier: { type: string, description: The normalised form. }
        kind: { $ref: '#/components/schemas/IdentifierKind' }
    CodeVerification:
      type: object
      required: [identifier, code]
      properties:
        identifier: { type: string, minLength: 1, maxLength: 254 }
        country: { $ref: '#/components/schemas/CountryCode' }
        code: { type: string, minLength: 1, maxLength: 20 }
    Tokens:
      type: object
      required: [userId, accessToken, refreshToken, expiresInSeconds]
      properties:
        userId: { type: string, format: uuid }
        accessToken: { type: string }
        refreshToken: { type: string }
        expiresInSeconds: { type: integer }
    SignInResult:
      type: object
      description: Holds exactly one of its properties.
      properties:
        tokens: { $ref: '#/components/schemas/Tokens' }
        signUpToken: { type: string }
    AccountInput:
      type: object
      required: [signUpToken, birthDate, acceptsTerms, consentsToSensitiveData]
      properties:
        signUpToken: { type: string, maxLength: 2000 }
        birthDate: { type: string, format: date }
        acceptsTerms: { type: boolean }
        consentsToSensitiveData: { type: boolean }
        locale: { $ref: '#/components/schemas/Locale' }
    RefreshTokenInput:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string, maxLength: 200 }

    # The caller's own data
    Me:
      type: object
      required: [id, role, locale, isPushEnabled, photos, privacy, subscription]
      properties:
        id: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/Role' }
        email: { type: string }
        phone: { type: string }
        locale: { $ref: '#/components/schemas/Locale' }
        isPushEnabled: { type: boolean }
        profile: { $ref: '#/components/schemas/OwnProfile' }
        photos: { type: array, items: { $ref: '#/components/schemas/OwnPhoto' } }
        privacy: { $ref: '#/components/schemas/PrivacySettings' }
        subscription: { $ref: '#/components/schemas/Subscription' }
    AccountUpdate:
      type: object
      properties:
        locale: { $ref: '#/components/schemas/Locale' }
        isPushEnabled: { type: boolean }
    Counts:
      type: object
      required: [likeCount, unreadConversationCount, messageRequestCount, photoRequestCount]
      properties:
        likeCount: { type: integer }
        unreadConversationCount: { type: integer }
        messageRequestCount: { type: integer }
        photoRequestCount: { type: integer }
    PushTokenInput:
      type: object
      required: [token]
      properties:
        token:
          {
            type: string,
            minLength: 1,
            maxLength: 500,
            description: '`ios:` or `android:`, then the device token.',
          }
    ReceiptInput:
      type: object
      required: [receipt]
      properties:
        receipt: { type: string, minLength: 1, maxLength: 20000 }
    Subscription:
      type: object
      required: [plan, isEndingSoon]
      properties:
        plan: { $ref: '#/components/schemas/Plan' }
        status: { $ref: '#/components/schemas/SubscriptionStatus' }
        currentPeriodEnd: { type: string, format: date-time }
        endsAt: { type: string, format: date-time, description: When Plus ends unless it is renewed. }
        isEndingSoon: { type: boolean }
    Coordinates:
      type: object
      required: [latitude, longitude]
      properties:
        latitude: { type: number, format: double, minimum: -90, maximum: 90 }
        longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    City:
      type: object
      description: Without `id`, a town that the member typed.
      required: [name, country]
      properties:
        id: { $ref: '#/components/schemas/CityId' }
        name: { $ref: '#/components/schemas/CityName' }
        tamilName: { type: string, maxLength: 200 }
        region: { type: string, maxLength: 200 }
        country: { $ref: '#/components/schemas/CountryCode' }
    CityList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/City' } }
    Prompt:
      type: object
      required: [key, answer]
      properties:
        key: { $ref: '#/components/schemas/PromptKey' }
        answer: { $ref: '#/components/schemas/PromptAnswer' }
    ProfileDetails:
      type: object
      properties:
        religion: { $ref: '#/components/schemas/Religion' }
        tamilFluency: { $ref: '#/components/schemas/TamilFluency' }
        diet: { $ref: '#/components/schemas/Diet' }
        marriageTimeline: { $ref: '#/components/schemas/MarriageTimeline' }
        relocation: { $ref: '#/components/schemas/Relocation' }
        familyInvolvement: { $ref: '#/components/schemas/FamilyInvolvement' }
        maritalStatus: { $ref: '#/components/schemas/MaritalStatus' }
        children: { $ref: '#/components/schemas/Children' }
        education: { $ref: '#/components/schemas/Education' }
        occupation: { $ref: '#/components/schemas/Occupation' }
        heightCm: { $ref: '#/components/schemas/HeightCm' }
    ProfileInput:
      type: object
      required:
        [
          displayName,
          gender,
          interestedIn,
          city,
          intent,
          languages,
          familyValues,
          about,
          heritageRegions,
          details,
          prompts,
        ]
      properties:
        displayName: { $ref: '#/components/schemas/DisplayName' }
        gender: { $ref: '#/components/schemas/Gender' }
        interestedIn:
          { type: array, minItems: 1, uniqueItems: true, items: { $ref: '#/components/schemas/Gender' } }
        city: { $ref: '#/components/schemas/City' }
        intent: { $ref: '#/components/schemas/Intent' }
        languages:
          { type: array, minItems: 1, uniqueItems: true, items: { $ref: '#/components/schemas/Language' } }
        familyValues: { $ref: '#/components/schemas/FamilyValues' }
        about: { $ref: '#/components/schemas/About' }
        heritageRegions: { $ref: '#/components/schemas/HeritageRegions' }
        details: { $ref: '#/components/schemas/ProfileDetails' }
        prompts: { $ref: '#/components/schemas/Prompts' }
    OwnProfile:
      type: object
      required: [fields, age, isVerified, isPublished, hasCoordinates]
      properties:
        fields: { $ref: '#/components/schemas/ProfileInput' }
        age: { $ref: '#/components/schemas/Age' }
        isVerified: { type: boolean }
        isPublished: { type: boolean }
        hasCoordinates: { type: boolean }

    # Privacy
    PrivacySettings:
      type: object
      required:
        [
          contactRule,
          firstMove,
          messageApproval,
          geoShield,
          geoRadiusKm,
          ghostMode,
          incognito,
          hideOnline,
          autoRelease,
          autoReleaseN,
          paused,
          pauseOnLapse,
          contactHashCount,
          denylistEntryCount,
        ]
      properties:
        contactRule: { $ref: '#/components/schemas/ContactRule' }
        firstMove: { type: boolean }
        messageApproval: { type: boolean }
        geoShield: { $ref: '#/components/schemas/GeoShield' }
        geoRadiusKm: { $ref: '#/components/schemas/GeoRadiusKm' }
        ghostMode: { type: boolean }
        incognito: { type: boolean }
        hideOnline: { type: boolean }
        autoRelease: { $ref: '#/components/schemas/AutoRelease' }
        autoReleaseN: { $ref: '#/components/schemas/AutoReleaseN' }
        paused: { type: boolean }
        pauseOnLapse: { type: boolean }
        contactHashCount: { type: integer }
        denylistEntryCount: { type: integer }
    PrivacyUpdate:
      type: object
      properties:
        contactRule: { $ref: '#/components/schemas/ContactRule' }
        firstMove: { type: boolean }
        messageApproval: { type: boolean }
        geoShield: { $ref: '#/components/schemas/GeoShield' }
        geoRadiusKm: { $ref: '#/components/schemas/GeoRadiusKm' }
        ghostMode: { type: boolean }
        incognito: { type: boolean }
        hideOnline: { type: boolean }
        autoRelease: { $ref: '#/components/schemas/AutoRelease' }
        autoReleaseN: { $ref: '#/components/schemas/AutoReleaseN' }
        paused: { type: boolean }
        pauseOnLapse: { type: boolean }
    ContactHashesInput:
      type: object
      required: [hashes]
      properties:
        hashes: { $ref: '#/components/schemas/ContactHashes' }
    DenylistEntryInput:
      type: object
      required: [label, hashes]
      properties:
        label: { $ref: '#/components/schemas/DenylistLabel' }
        hashes: { $ref: '#/components/schemas/DenylistHashes' }
    DenylistInput:
      type: object
      required: [entries]
      properties:
        entries: { $ref: '#/components/schemas/DenylistEntries' }
    DenylistEntry:
      type: object
      required: [id, label]
      properties:
        id: { type: string, format: uuid }
        label: { $ref: '#/components/schemas/DenylistLabel' }
    DenylistPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DenylistEntry' } }
        nextCursor: { type: string }

    # Photos
    PhotoUpload:
      type: object
      required: [image]
      properties:
        image: { type: string, format: binary }
        visibility: { $ref: '#/components/schemas/PhotoVisibility' }
        clientId: { $ref: '#/components/schemas/ClientId' }
    PhotoUpdate:
      type: object
      required: [visibility]
      properties:
        visibility: { $ref: '#/components/schemas/PhotoVisibility' }
    PhotoOrder:
      type: object
      required: [photoIds]
      properties:
        photoIds: { $ref: '#/components/schemas/PhotoIds' }
    OwnPhoto:
      type: object
      required: [id, visibility]
      properties:
        id: { type: string, format: uuid }
        visibility: { $ref: '#/components/schemas/PhotoVisibility' }
    MemberPhoto:
      type: object
      required: [variant, isPublic]
      properties:
        id: { type: string, format: uuid, description: Absent on a locked photo. }
        variant: { $ref: '#/components/schemas/PhotoVariant' }
        isPublic: { type: boolean, description: Only a public photo may be cached on disk. }
    PhotoAccessDecision:
      type: object
      required: [state]
      properties:
        state: { type: string, enum: [granted, denied, revoked] }
    PhotoAccessEntry:
      type: object
      description: A grant to someone who is no longer visible has no `member`, and can still be revoked.
      required: [userId, isAutomatic, updatedAt]
      properties:
        userId: { type: string, format: uuid }
        member: { $ref: '#/components/schemas/MemberSummary' }
        isAutomatic: { type: boolean }
        updatedAt: { type: string, format: date-time }
    PhotoAccessPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PhotoAccessEntry' } }
        nextCursor: { type: string }

    # Other members
    MemberSummary:
      type: object
      required: [userId, displayName, age, isVerified]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        age: { $ref: '#/components/schemas/Age' }
        isVerified: { type: boolean }
        photo: { $ref: '#/components/schemas/MemberPhoto' }
    SharedTraits:
      type: object
      description: What the caller and the member have in common.
      required: [languages, heritageRegions]
      properties:
        intent: { $ref: '#/components/schemas/Intent' }
        languages: { type: array, items: { $ref: '#/components/schemas/Language' } }
        heritageRegions: { $ref: '#/components/schemas/HeritageRegions' }
        familyInvolvement: { $ref: '#/components/schemas/FamilyInvolvement' }
        marriageTimeline: { $ref: '#/components/schemas/MarriageTimeline' }
        religion: { $ref: '#/components/schemas/Religion' }
        diet: { $ref: '#/components/schemas/Diet' }
    MemberProfile:
      type: object
      required:
        [
          userId,
          displayName,
          age,
          gender,
          isVerified,
          city,
          intent,
          languages,
          familyValues,
          about,
          heritageRegions,
          details,
          prompts,
          photos,
          sharedTraits,
        ]
      properties:
        userId: { type: string, format: uuid }
        displayName: { $ref: '#/components/schemas/DisplayName' }
        age: { $ref: '#/components/schemas/Age' }
        gender: { $ref: '#/components/schemas/Gender' }
        isVerified: { type: boolean }
        city: { $ref: '#/components/schemas/City' }
        distanceKm: { type: integer, minimum: 1 }
        intent: { $ref: '#/components/schemas/Intent' }
        languages: { type: array, items: { $ref: '#/components/schemas/Language' } }
        familyValues: { $ref: '#/components/schemas/FamilyValues' }
        about: { $ref: '#/components/schemas/About' }
        heritageRegions: { $ref: '#/components/schemas/HeritageRegions' }
        details: { $ref: '#/components/schemas/ProfileDetails' }
        prompts: { $ref: '#/components/schemas/Prompts' }
        photos: { type: array, items: { $ref: '#/components/schemas/MemberPhoto' } }
        sharedTraits: { $ref: '#/components/schemas/SharedTraits' }
    Presence:
      type: object
      required: [isOnline, lastActiveAt]
      properties:
        isOnline: { type: boolean }
        lastActiveAt: { type: string, format: date-time }
    MemberDetail:
      type: object
      required: [profile, contactAction, photoRequestAction, isLiked, isMatched, hasAccessToMyPhotos]
      properties:
        profile: { $ref: '#/components/schemas/MemberProfile' }
        presence: { $ref: '#/components/schemas/Presence' }
        contactAction: { $ref: '#/components/schemas/ContactAction' }
        photoRequestAction: { $ref: '#/components/schemas/PhotoRequestAction' }
        isLiked: { type: boolean }
        isMatched: { type: boolean }
        hasAccessToMyPhotos: { type: boolean }
        conversationId: { type: string, format: uuid }
    DiscoverPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MemberProfile' } }
        nextCursor: { type: string }

    # Likes, blocks and reports
    LikeResult:
      type: object
      properties:
        conversationId: { type: string, format: uuid, description: Present on a match. }
    LikeAnswer:
      type: object
      required: [isLike]
      properties:
        isLike: { type: boolean }
    ReceivedLike:
      type: object
      required: [id, likedOn, age, intent, languages, isVerified]
      properties:
        id: { type: string, format: uuid }
        likedOn: { type: string, format: date }
        age: { $ref: '#/components/schemas/Age' }
        intent: { $ref: '#/components/schemas/Intent' }
        languages: { type: array, items: { $ref: '#/components/schemas/Language' } }
        isVerified: { type: boolean }
        member: { $ref: '#/components/schemas/MemberSummary' }
    ReceivedLikePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReceivedLike' } }
        nextCursor: { type: string }
    MemberReference:
      type: object
      description: Names a member. A masked like and an ended conversation carry no user id.
      required: [kind, id]
      properties:
        kind: { type: string, enum: [member, like, conversation] }
        id: { type: string, format: uuid }
    Block:
      type: object
      required: [id, createdAt]
      properties:
        id: { type: string, format: uuid }
        displayName:
          { type: string, description: The name at the time of the block. Absent for a masked like. }
        createdAt: { type: string, format: date-time }
    BlockPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Block' } }
        nextCursor: { type: string }
    ReportInput:
      type: object
      required: [target, reason]
      properties:
        target: { $ref: '#/components/schemas/MemberReference' }
        reason: { $ref: '#/components/schemas/ReportReason' }
        note: { $ref: '#/components/schemas/ReportNote' }

    # Chat
    Message:
      type: object
      required: [id, conversationId, sequence, isOwn, body, sentAt]
      properties:
        id: { type: string, format: uuid }
        conversationId: { type: string, format: uuid }
        sequence: { type: integer, description: Counts from 1 within the conversation. }
        isOwn: { type: boolean }
        clientId: { $ref: '#/components/schemas/ClientId' }
        body: { $ref: '#/components/schemas/MessageBody' }
        sentAt: { type: string, format: date-time }
        readAt: { type: string, format: date-time }
    MessagePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string }
    Conversation:
      type: object
      description: An ended conversation has no `member`.
      required:
        [id, displayName, isMatch, isFirstMover, isRefusedByOwnRule, contactAction, unreadCount, createdAt]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        member: { $ref: '#/components/schemas/MemberSummary' }
        presence: { $ref: '#/components/schemas/Presence' }
        isMatch: { type: boolean }
        isFirstMover: { type: boolean }
        isRefusedByOwnRule:
          { type: boolean, description: The caller's contact rule stops the member from writing first. }
        contactAction: { $ref: '#/components/schemas/ContactAction' }
        lastMessage: { $ref: '#/components/schemas/Message' }
        unreadCount: { type: integer }
        createdAt: { type: string, format: date-time }
    ConversationPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Conversation' } }
        nextCursor: { type: string }
    ConversationReference:
      type: object
      required: [conversationId]
      properties:
        conversationId: { type: string, format: uuid }
    FirstMessageInput:
      type: object
      description: A body that becomes a request has the length limit of RequestText.
      required: [clientId, body]
      properties:
        clientId: { $ref: '#/components/schemas/ClientId' }
        body: { $ref: '#/components/schemas/MessageBody' }
    FirstMessageResult:
      type: object
      properties:
        conversationId: { type: string, format: uuid, description: Absent when the message became a request. }
    MessageRequest:
      type: object
      required: [id, member, firstText, createdAt]
      properties:
        id: { type: string, format: uuid }
        member: { $ref: '#/components/schemas/MemberSummary' }
        firstText: { $ref: '#/components/schemas/RequestText' }
        createdAt: { type: string, format: date-time }
    MessageRequestPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MessageRequest' } }
        nextCursor: { type: string }

    # Socket events
    ClientEvent:
      oneOf:
        - $ref: '#/components/schemas/MessageSendEvent'
        - $ref: '#/components/schemas/ReadEvent'
        - $ref: '#/components/schemas/PingEvent'
    ServerEvent:
      oneOf:
        - $ref: '#/components/schemas/MessageAckEvent'
        - $ref: '#/components/schemas/MessageNewEvent'
        - $ref: '#/components/schemas/ReadEvent'
        - $ref: '#/components/schemas/PresenceEvent'
        - $ref: '#/components/schemas/MatchCreatedEvent'
        - $ref: '#/components/schemas/MemberChangedEvent'
        - $ref: '#/components/schemas/MemberRemovedEvent'
        - $ref: '#/components/schemas/ResourceChangedEvent'
        - $ref: '#/components/schemas/PongEvent'
        - $ref: '#/components/schemas/ErrorEvent'
    MessageSendEvent:
      type: object
      required: [type, clientId, conversationId, body]
      properties:
        type: { type: string, enum: [message.send] }
        clientId: { $ref: '#/components/schemas/ClientId' }
        conversationId: { type: string, format: uuid }
        body: { $ref: '#/components/schemas/MessageBody' }
    ReadEvent:
      type: object
      description: The messages up to `sequence` were read. Only the server sets `readAt`.
      required: [type, conversationId, sequence]
      properties:
        type: { type: string, enum: [read] }
        conversationId: { type: string, format: uuid }
        sequence: { type: integer, minimum: 1, maximum: 2147483647 }
        readAt: { type: string, format: date-time }
    PingEvent:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [ping] }
    PongEvent:
      type: object
      required: [type, hasMissedMessages]
      properties:
        type: { type: string, enum: [pong] }
        hasMissedMessages: { type: boolean }
    MessageAckEvent:
      type: object
      required: [type, clientId, id, sequence, sentAt]
      properties:
        type: { type: string, enum: [message.ack] }
        clientId: { $ref: '#/components/schemas/ClientId' }
        id: { type: string, format: uuid }
        sequence: { type: integer }
        sentAt: { type: string, format: date-time }
    MessageNewEvent:
      type: object
      required: [type, message]
      properties:
        type: { type: string, enum: [message.new] }
        message: { $ref: '#/components/schemas/Message' }
    PresenceEvent:
      type: object
      required: [type, userId, presence]
      properties:
        type: { type: string, enum: [presence] }
        userId: { type: string, format: uuid }
        presence: { $ref: '#/components/schemas/Presence' }
    MatchCreatedEvent:
      type: object
      required: [type, userId, conversationId]
      properties:
        type: { type: string, enum: [match.created] }
        userId: { type: string, format: uuid }
        conversationId: { type: string, format: uuid }
    MemberChangedEvent:
      type: object
      description: What the recipient may see of a member, or do with them, has changed.
      required: [type, userId]
      properties:
        type: { type: string, enum: [member.changed] }
        userId: { type: string, format: uuid }
    MemberRemovedEvent:
      type: object
      description: The same event follows an unmatch, a block, a suspension and a deletion.
      required: [type, userId]
      properties:
        type: { type: string, enum: [member.removed] }
        userId: { type: string, format: uuid }
    ResourceChangedEvent:
      type: object
      required: [type, resource]
      properties:
        type: { type: string, enum: [resource.changed] }
        resource: { $ref: '#/components/schemas/Resource' }
    Resource:
      type: string
      enum: [me, likes, conversations, message_requests, photo_access]
    ErrorEvent:
      type: object
      required: [type, code]
      properties:
        type: { type: string, enum: [error] }
        code: { $ref: '#/components/schemas/ErrorCode' }
        field: { type: string }
        clientId: { type: string }

    # Verification
    SelfieUpload:
      type: object
      required: [image]
      properties:
        image: { type: string, format: binary }
    IssuedGesture:
      type: object
      required: [gesture, expiresAt]
      properties:
        gesture: { $ref: '#/components/schemas/Gesture' }
        expiresAt: { type: string, format: date-time }
    VerificationStatus:
      type: object
      required: [state, remainingSubmissionCount]
      properties:
        state: { $ref: '#/components/schemas/VerificationState' }
        reason: { $ref: '#/components/schemas/RejectionReason' }
        remainingSubmissionCount: { type: integer }
        nextSubmissionAt: { type: string, format: date-time }

    # Staff
    VerificationQueueItem:
      type: object
      required: [id, caseNumber, gesture, createdAt, isOpenedByColleague]
      properties:
        id: { type: string, format: uuid }
        caseNumber: { type: integer }
        gesture: { $ref: '#/components/schemas/Gesture' }
        createdAt: { type: string, format: date-time }
        isOpenedByColleague: { type: boolean }
    VerificationQueue:
      type: object
      required: [items, totalCount, decidedTodayCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/VerificationQueueItem' } }
        nextCursor: { type: string }
        totalCount: { type: integer }
        decidedTodayCount: { type: integer }
    VerificationCase:
      type: object
      required: [id, caseNumber, gesture, createdAt, attemptNumber, photoIds]
      properties:
        id: { type: string, format: uuid }
        caseNumber: { type: integer }
        gesture: { $ref: '#/components/schemas/Gesture' }
        createdAt: { type: string, format: date-time }
        attemptNumber: { type: integer }
        photoIds: { $ref: '#/components/schemas/PhotoIds' }
    VerificationDecision:
      type: object
      description: A rejection needs a reason.
      required: [isApproved]
      properties:
        isApproved: { type: boolean }
        reason: { $ref: '#/components/schemas/RejectionReason' }
    ReportQueueItem:
      type: object
      required: [id, caseNumber, reason, isUrgent, createdAt, isOpenedByColleague]
      properties:
        id: { type: string, format: uuid }
        caseNumber: { type: integer }
        reason: { $ref: '#/components/schemas/ReportReason' }
        isUrgent: { type: boolean }
        createdAt: { type: string, format: date-time }
        isOpenedByColleague: { type: boolean }
    ReportQueue:
      type: object
      required: [items, totalCount, decidedTodayCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ReportQueueItem' } }
        nextCursor: { type: string }
        totalCount: { type: integer }
        decidedTodayCount: { type: integer }
    EvidenceMessage:
      type: object
      required: [isFromTarget, body, sentAt]
      properties:
        isFromTarget: { type: boolean }
        body: { type: string }
        sentAt: { type: string, format: date-time }
    ReportEvidence:
      type: object
      required: [displayName, age, cityName, familyValues, about, prompts, messages]
      properties:
        displayName: { type: string }
        age: { type: integer }
        cityName: { type: string }
        occupation: { type: string }
        familyValues: { type: string }
        about: { type: string }
        prompts: { $ref: '#/components/schemas/Prompts' }
        messages: { type: array, items: { $ref: '#/components/schemas/EvidenceMessage' } }
    EarlierReport:
      type: object
      required: [caseNumber, reason, state, createdAt]
      properties:
        caseNumber: { type: integer }
        reason: { $ref: '#/components/schemas/ReportReason' }
        state: { $ref: '#/components/schemas/ReportState' }
        createdAt: { type: string, format: date-time }
    ReportCase:
      type: object
      required: [id, caseNumber, reason, isUrgent, note, createdAt, targetStatus, photoIds, earlierReports]
      properties:
        id: { type: string, format: uuid }
        caseNumber: { type: integer }
        reason: { $ref: '#/components/schemas/ReportReason' }
        isUrgent: { type: boolean }
        note: { $ref: '#/components/schemas/ReportNote' }
        createdAt: { type: string, format: date-time }
        targetStatus: { $ref: '#/components/schemas/AccountStatus' }
        evidence: { $ref: '#/components/schemas/ReportEvidence' }
        photoIds: { $ref: '#/components/schemas/PhotoIds' }
        earlierReports: { type: array, items: { $ref: '#/components/schemas/EarlierReport' } }
    AccountStatus: { type: string, enum: [active, suspended, deleted] }
    ReportDecision:
      type: object
      description: '`suspend` needs `durationDays`.'
      required: [action]
      properties:
        action: { type: string, enum: [dismiss, suspend, suspend_permanently] }
        durationDays: { $ref: '#/components/schemas/SuspensionDays' }
    Suspension:
      type: object
      required: [userId, displayName, suspendedAt]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        suspendedAt: { type: string, format: date-time }
        suspendedUntil: { type: string, format: date-time }
    SuspensionPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Suspension' } }
        nextCursor: { type: string }
