import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getClientConfig: build.query<GetClientConfigApiResponse, GetClientConfigApiArg>({
      query: () => ({ url: `/config` }),
    }),
    requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
      query: (queryArg) => ({ url: `/auth/codes`, method: 'POST', body: queryArg.codeRequest }),
    }),
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: (queryArg) => ({ url: `/auth/sessions`, method: 'POST', body: queryArg.codeVerification }),
    }),
    createAccount: build.mutation<CreateAccountApiResponse, CreateAccountApiArg>({
      query: (queryArg) => ({ url: `/auth/accounts`, method: 'POST', body: queryArg.accountInput }),
    }),
    refreshTokens: build.mutation<RefreshTokensApiResponse, RefreshTokensApiArg>({
      query: (queryArg) => ({ url: `/auth/refresh`, method: 'POST', body: queryArg.refreshTokenInput }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: (queryArg) => ({ url: `/auth/sign-out`, method: 'POST', body: queryArg.refreshTokenInput }),
    }),
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateAccount: build.mutation<UpdateAccountApiResponse, UpdateAccountApiArg>({
      query: (queryArg) => ({ url: `/me`, method: 'PATCH', body: queryArg.accountUpdate }),
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: () => ({ url: `/me`, method: 'DELETE' }),
    }),
    exportAccount: build.query<ExportAccountApiResponse, ExportAccountApiArg>({
      query: () => ({ url: `/me/export` }),
    }),
    getCounts: build.query<GetCountsApiResponse, GetCountsApiArg>({
      query: () => ({ url: `/me/counts` }),
    }),
    verifyIdentifier: build.mutation<VerifyIdentifierApiResponse, VerifyIdentifierApiArg>({
      query: (queryArg) => ({ url: `/me/identifiers`, method: 'POST', body: queryArg.codeVerification }),
    }),
    signOutEverywhere: build.mutation<SignOutEverywhereApiResponse, SignOutEverywhereApiArg>({
      query: () => ({ url: `/me/sessions`, method: 'DELETE' }),
    }),
    registerPushToken: build.mutation<RegisterPushTokenApiResponse, RegisterPushTokenApiArg>({
      query: (queryArg) => ({ url: `/me/push-token`, method: 'PUT', body: queryArg.pushTokenInput }),
    }),
    submitReceipt: build.mutation<SubmitReceiptApiResponse, SubmitReceiptApiArg>({
      query: (queryArg) => ({ url: `/me/subscription`, method: 'POST', body: queryArg.receiptInput }),
    }),
    saveProfile: build.mutation<SaveProfileApiResponse, SaveProfileApiArg>({
      query: (queryArg) => ({ url: `/me/profile`, method: 'PUT', body: queryArg.profileInput }),
    }),
    publishProfile: build.mutation<PublishProfileApiResponse, PublishProfileApiArg>({
      query: () => ({ url: `/me/profile/publication`, method: 'PUT' }),
    }),
    previewProfile: build.query<PreviewProfileApiResponse, PreviewProfileApiArg>({
      query: (queryArg) => ({
        url: `/me/profile/preview`,
        params: {
          audience: queryArg.audience,
        },
      }),
    }),
    updateLocation: build.mutation<UpdateLocationApiResponse, UpdateLocationApiArg>({
      query: (queryArg) => ({ url: `/me/location`, method: 'PUT', body: queryArg.coordinates }),
    }),
    clearLocation: build.mutation<ClearLocationApiResponse, ClearLocationApiArg>({
      query: () => ({ url: `/me/location`, method: 'DELETE' }),
    }),
    searchCities: build.query<SearchCitiesApiResponse, SearchCitiesApiArg>({
      query: (queryArg) => ({
        url: `/cities`,
        params: {
          query: queryArg.query,
          preferredCountry: queryArg.preferredCountry,
        },
      }),
    }),
    updatePrivacy: build.mutation<UpdatePrivacyApiResponse, UpdatePrivacyApiArg>({
      query: (queryArg) => ({ url: `/me/privacy`, method: 'PATCH', body: queryArg.privacyUpdate }),
    }),
    replaceContactHashes: build.mutation<ReplaceContactHashesApiResponse, ReplaceContactHashesApiArg>({
      query: (queryArg) => ({ url: `/me/contact-hashes`, method: 'PUT', body: queryArg.contactHashesInput }),
    }),
    listDenylistEntries: build.query<ListDenylistEntriesApiResponse, ListDenylistEntriesApiArg>({
      query: (queryArg) => ({
        url: `/me/viewer-denylist`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    addDenylistEntries: build.mutation<AddDenylistEntriesApiResponse, AddDenylistEntriesApiArg>({
      query: (queryArg) => ({ url: `/me/viewer-denylist`, method: 'POST', body: queryArg.denylistInput }),
    }),
    removeDenylistEntry: build.mutation<RemoveDenylistEntryApiResponse, RemoveDenylistEntryApiArg>({
      query: (queryArg) => ({ url: `/me/viewer-denylist/${queryArg.entryId}`, method: 'DELETE' }),
    }),
    uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
      query: (queryArg) => ({ url: `/photos`, method: 'POST', body: queryArg.photoUpload }),
    }),
    getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
      query: (queryArg) => ({
        url: `/photos/${queryArg.photoId}`,
        params: {
          size: queryArg.size,
          variant: queryArg.variant,
        },
      }),
    }),
    updatePhoto: build.mutation<UpdatePhotoApiResponse, UpdatePhotoApiArg>({
      query: (queryArg) => ({
        url: `/photos/${queryArg.photoId}`,
        method: 'PATCH',
        body: queryArg.photoUpdate,
      }),
    }),
    deletePhoto: build.mutation<DeletePhotoApiResponse, DeletePhotoApiArg>({
      query: (queryArg) => ({ url: `/photos/${queryArg.photoId}`, method: 'DELETE' }),
    }),
    reorderPhotos: build.mutation<ReorderPhotosApiResponse, ReorderPhotosApiArg>({
      query: (queryArg) => ({ url: `/me/photo-order`, method: 'PUT', body: queryArg.photoOrder }),
    }),
    listPhotoAccess: build.query<ListPhotoAccessApiResponse, ListPhotoAccessApiArg>({
      query: (queryArg) => ({
        url: `/me/photo-access`,
        params: {
          state: queryArg.state,
          cursor: queryArg.cursor,
        },
      }),
    }),
    setPhotoAccess: build.mutation<SetPhotoAccessApiResponse, SetPhotoAccessApiArg>({
      query: (queryArg) => ({
        url: `/me/photo-access/${queryArg.userId}`,
        method: 'PUT',
        body: queryArg.photoAccessDecision,
      }),
    }),
    requestPhotoAccess: build.mutation<RequestPhotoAccessApiResponse, RequestPhotoAccessApiArg>({
      query: (queryArg) => ({ url: `/members/${queryArg.userId}/photo-request`, method: 'PUT' }),
    }),
    discoverMembers: build.query<DiscoverMembersApiResponse, DiscoverMembersApiArg>({
      query: (queryArg) => ({
        url: `/discover`,
        params: {
          minAge: queryArg.minAge,
          maxAge: queryArg.maxAge,
          maxDistanceKm: queryArg.maxDistanceKm,
          country: queryArg.country,
          cityId: queryArg.cityId,
          intents: queryArg.intents,
          languages: queryArg.languages,
          religions: queryArg.religions,
          heritageRegions: queryArg.heritageRegions,
          tamilFluencies: queryArg.tamilFluencies,
          diets: queryArg.diets,
          relocations: queryArg.relocations,
          verifiedOnly: queryArg.verifiedOnly,
          cursor: queryArg.cursor,
        },
      }),
    }),
    getMember: build.query<GetMemberApiResponse, GetMemberApiArg>({
      query: (queryArg) => ({ url: `/members/${queryArg.userId}` }),
    }),
    likeMember: build.mutation<LikeMemberApiResponse, LikeMemberApiArg>({
      query: (queryArg) => ({ url: `/members/${queryArg.userId}/like`, method: 'PUT' }),
    }),
    passMember: build.mutation<PassMemberApiResponse, PassMemberApiArg>({
      query: (queryArg) => ({ url: `/members/${queryArg.userId}/pass`, method: 'PUT' }),
    }),
    undoPass: build.mutation<UndoPassApiResponse, UndoPassApiArg>({
      query: (queryArg) => ({ url: `/members/${queryArg.userId}/pass`, method: 'DELETE' }),
    }),
    resetPasses: build.mutation<ResetPassesApiResponse, ResetPassesApiArg>({
      query: () => ({ url: `/me/passes`, method: 'DELETE' }),
    }),
    listReceivedLikes: build.query<ListReceivedLikesApiResponse, ListReceivedLikesApiArg>({
      query: (queryArg) => ({
        url: `/likes`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    getReceivedLike: build.query<GetReceivedLikeApiResponse, GetReceivedLikeApiArg>({
      query: (queryArg) => ({ url: `/likes/${queryArg.likeId}` }),
    }),
    getReceivedLikeImage: build.query<GetReceivedLikeImageApiResponse, GetReceivedLikeImageApiArg>({
      query: (queryArg) => ({ url: `/likes/${queryArg.likeId}/image` }),
    }),
    answerReceivedLike: build.mutation<AnswerReceivedLikeApiResponse, AnswerReceivedLikeApiArg>({
      query: (queryArg) => ({
        url: `/likes/${queryArg.likeId}/answer`,
        method: 'PUT',
        body: queryArg.likeAnswer,
      }),
    }),
    listBlocks: build.query<ListBlocksApiResponse, ListBlocksApiArg>({
      query: (queryArg) => ({
        url: `/blocks`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    blockMember: build.mutation<BlockMemberApiResponse, BlockMemberApiArg>({
      query: (queryArg) => ({ url: `/blocks`, method: 'POST', body: queryArg.memberReference }),
    }),
    unblockMember: build.mutation<UnblockMemberApiResponse, UnblockMemberApiArg>({
      query: (queryArg) => ({ url: `/blocks/${queryArg.blockId}`, method: 'DELETE' }),
    }),
    reportMember: build.mutation<ReportMemberApiResponse, ReportMemberApiArg>({
      query: (queryArg) => ({ url: `/reports`, method: 'POST', body: queryArg.reportInput }),
    }),
    sendFirstMessage: build.mutation<SendFirstMessageApiResponse, SendFirstMessageApiArg>({
      query: (queryArg) => ({
        url: `/members/${queryArg.userId}/messages`,
        method: 'POST',
        body: queryArg.firstMessageInput,
      }),
    }),
    listMessageRequests: build.query<ListMessageRequestsApiResponse, ListMessageRequestsApiArg>({
      query: (queryArg) => ({
        url: `/message-requests`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    acceptMessageRequest: build.mutation<AcceptMessageRequestApiResponse, AcceptMessageRequestApiArg>({
      query: (queryArg) => ({ url: `/message-requests/${queryArg.requestId}/acceptance`, method: 'PUT' }),
    }),
    declineMessageRequest: build.mutation<DeclineMessageRequestApiResponse, DeclineMessageRequestApiArg>({
      query: (queryArg) => ({ url: `/message-requests/${queryArg.requestId}`, method: 'DELETE' }),
    }),
    listConversations: build.query<ListConversationsApiResponse, ListConversationsApiArg>({
      query: (queryArg) => ({
        url: `/conversations`,
        params: {
          section: queryArg.section,
          cursor: queryArg.cursor,
        },
      }),
    }),
    getConversation: build.query<GetConversationApiResponse, GetConversationApiArg>({
      query: (queryArg) => ({ url: `/conversations/${queryArg.conversationId}` }),
    }),
    unmatch: build.mutation<UnmatchApiResponse, UnmatchApiArg>({
      query: (queryArg) => ({ url: `/conversations/${queryArg.conversationId}`, method: 'DELETE' }),
    }),
    listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
      query: (queryArg) => ({
        url: `/conversations/${queryArg.conversationId}/messages`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    waiveFirstMove: build.mutation<WaiveFirstMoveApiResponse, WaiveFirstMoveApiArg>({
      query: (queryArg) => ({
        url: `/conversations/${queryArg.conversationId}/first-move`,
        method: 'DELETE',
      }),
    }),
    getVerification: build.query<GetVerificationApiResponse, GetVerificationApiArg>({
      query: () => ({ url: `/me/verification` }),
    }),
    submitVerification: build.mutation<SubmitVerificationApiResponse, SubmitVerificationApiArg>({
      query: (queryArg) => ({ url: `/me/verification`, method: 'POST', body: queryArg.selfieUpload }),
    }),
    issueGesture: build.mutation<IssueGestureApiResponse, IssueGestureApiArg>({
      query: () => ({ url: `/me/verification/gesture`, method: 'POST' }),
    }),
    listVerificationQueue: build.query<ListVerificationQueueApiResponse, ListVerificationQueueApiArg>({
      query: (queryArg) => ({
        url: `/staff/verifications`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    getVerificationCase: build.query<GetVerificationCaseApiResponse, GetVerificationCaseApiArg>({
      query: (queryArg) => ({ url: `/staff/verifications/${queryArg.verificationId}` }),
    }),
    getVerificationSelfie: build.query<GetVerificationSelfieApiResponse, GetVerificationSelfieApiArg>({
      query: (queryArg) => ({ url: `/staff/verifications/${queryArg.verificationId}/selfie` }),
    }),
    getVerificationPhoto: build.query<GetVerificationPhotoApiResponse, GetVerificationPhotoApiArg>({
      query: (queryArg) => ({
        url: `/staff/verifications/${queryArg.verificationId}/photos/${queryArg.photoId}`,
      }),
    }),
    decideVerification: build.mutation<DecideVerificationApiResponse, DecideVerificationApiArg>({
      query: (queryArg) => ({
        url: `/staff/verifications/${queryArg.verificationId}/decision`,
        method: 'PUT',
        body: queryArg.verificationDecision,
      }),
    }),
    listReportQueue: build.query<ListReportQueueApiResponse, ListReportQueueApiArg>({
      query: (queryArg) => ({
        url: `/staff/reports`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    getReportCase: build.query<GetReportCaseApiResponse, GetReportCaseApiArg>({
      query: (queryArg) => ({ url: `/staff/reports/${queryArg.reportId}` }),
    }),
    getReportPhoto: build.query<GetReportPhotoApiResponse, GetReportPhotoApiArg>({
      query: (queryArg) => ({ url: `/staff/reports/${queryArg.reportId}/photos/${queryArg.photoId}` }),
    }),
    removeReportPhoto: build.mutation<RemoveReportPhotoApiResponse, RemoveReportPhotoApiArg>({
      query: (queryArg) => ({
        url: `/staff/reports/${queryArg.reportId}/photos/${queryArg.photoId}`,
        method: 'DELETE',
      }),
    }),
    decideReport: build.mutation<DecideReportApiResponse, DecideReportApiArg>({
      query: (queryArg) => ({
        url: `/staff/reports/${queryArg.reportId}/decision`,
        method: 'PUT',
        body: queryArg.reportDecision,
      }),
    }),
    listSuspensions: build.query<ListSuspensionsApiResponse, ListSuspensionsApiArg>({
      query: (queryArg) => ({
        url: `/staff/suspensions`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    liftSuspension: build.mutation<LiftSuspensionApiResponse, LiftSuspensionApiArg>({
      query: (queryArg) => ({ url: `/staff/suspensions/${queryArg.userId}`, method: 'DELETE' }),
    }),
    openSocket: build.query<OpenSocketApiResponse, OpenSocketApiArg>({
      query: () => ({ url: `/ws` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetClientConfigApiResponse = /** status 200 OK. */ ClientConfig;
export type GetClientConfigApiArg = void;
export type RequestCodeApiResponse = /** status 200 OK. */ CodeDelivery;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type VerifyCodeApiResponse = /** status 200 OK. */ SignInResult;
export type VerifyCodeApiArg = {
  codeVerification: CodeVerification;
};
export type CreateAccountApiResponse = /** status 201 Created. */ Tokens;
export type CreateAccountApiArg = {
  accountInput: AccountInput;
};
export type RefreshTokensApiResponse = /** status 200 OK. */ Tokens;
export type RefreshTokensApiArg = {
  refreshTokenInput: RefreshTokenInput;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = {
  refreshTokenInput: RefreshTokenInput;
};
export type GetMeApiResponse = /** status 200 The caller's account after the operation. */ Me;
export type GetMeApiArg = void;
export type UpdateAccountApiResponse = /** status 200 The caller's account after the operation. */ Me;
export type UpdateAccountApiArg = {
  accountUpdate: AccountUpdate;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type ExportAccountApiResponse = /** status 200 A ZIP archive. */ Blob;
export type ExportAccountApiArg = void;
export type GetCountsApiResponse = /** status 200 OK. */ Counts;
export type GetCountsApiArg = void;
export type VerifyIdentifierApiResponse = /** status 200 The caller's account after the operation. */ Me;
export type VerifyIdentifierApiArg = {
  codeVerification: CodeVerification;
};
export type SignOutEverywhereApiResponse = unknown;
export type SignOutEverywhereApiArg = void;
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  pushTokenInput: PushTokenInput;
};
export type SubmitReceiptApiResponse = /** status 200 The caller's account after the operation. */ Me;
export type SubmitReceiptApiArg = {
  receiptInput: ReceiptInput;
};
export type SaveProfileApiResponse = /** status 200 The caller's account after the operation. */ Me;
export type SaveProfileApiArg = {
  profileInput: ProfileInput;
};
export type PublishProfileApiResponse = /** status 200 The caller's account after the operation. */ Me;
export type PublishProfileApiArg = void;
export type PreviewProfileApiResponse = /** status 200 OK. */ MemberProfile;
export type PreviewProfileApiArg = {
  audience: PreviewAudience;
};
export type UpdateLocationApiResponse = /** status 200 The caller's account after the operation. */ Me;
export type UpdateLocationApiArg = {
  coordinates: Coordinates;
};
export type ClearLocationApiResponse = /** status 200 The caller's account after the operation. */ Me;
export type ClearLocationApiArg = void;
export type SearchCitiesApiResponse = /** status 200 OK. */ CityList;
export type SearchCitiesApiArg = {
  query: CityName;
  preferredCountry?: CountryCode;
};
export type UpdatePrivacyApiResponse = /** status 200 The caller's account after the operation. */ Me;
export type UpdatePrivacyApiArg = {
  privacyUpdate: PrivacyUpdate;
};
export type ReplaceContactHashesApiResponse = /** status 200 The caller's account after the operation. */ Me;
export type ReplaceContactHashesApiArg = {
  contactHashesInput: ContactHashesInput;
};
export type ListDenylistEntriesApiResponse = /** status 200 OK. */ DenylistPage;
export type ListDenylistEntriesApiArg = {
  cursor?: string;
};
export type AddDenylistEntriesApiResponse = /** status 200 The caller's account after the operation. */ Me;
export type AddDenylistEntriesApiArg = {
  denylistInput: DenylistInput;
};
export type RemoveDenylistEntryApiResponse = /** status 200 The caller's account after the operation. */ Me;
export type RemoveDenylistEntryApiArg = {
  entryId: string;
};
export type UploadPhotoApiResponse = /** status 201 Created. */ OwnPhoto;
export type UploadPhotoApiArg = {
  photoUpload: PhotoUpload;
};
export type GetPhotoApiResponse = /** status 200 A JPEG image. */ Blob;
export type GetPhotoApiArg = {
  photoId: string;
  size?: PhotoSize;
  variant?: PhotoVariant;
};
export type UpdatePhotoApiResponse = /** status 200 The caller's account after the operation. */ Me;
export type UpdatePhotoApiArg = {
  photoId: string;
  photoUpdate: PhotoUpdate;
};
export type DeletePhotoApiResponse = /** status 200 The caller's account after the operation. */ Me;
export type DeletePhotoApiArg = {
  photoId: string;
};
export type ReorderPhotosApiResponse = /** status 200 The caller's account after the operation. */ Me;
export type ReorderPhotosApiArg = {
  photoOrder: PhotoOrder;
};
export type ListPhotoAccessApiResponse = /** status 200 OK. */ PhotoAccessPage;
export type ListPhotoAccessApiArg = {
  state: PhotoAccessState;
  cursor?: string;
};
export type SetPhotoAccessApiResponse = unknown;
export type SetPhotoAccessApiArg = {
  userId: string;
  photoAccessDecision: PhotoAccessDecision;
};
export type RequestPhotoAccessApiResponse = unknown;
export type RequestPhotoAccessApiArg = {
  userId: string;
};
export type DiscoverMembersApiResponse = /** status 200 OK. */ DiscoverPage;
export type DiscoverMembersApiArg = {
  minAge?: Age;
  maxAge?: Age;
  maxDistanceKm?: FilterDistanceKm;
  country?: CountryCode;
  cityId?: CityId;
  intents?: Intent[];
  languages?: Language[];
  religions?: Religion[];
  heritageRegions?: HeritageRegion[];
  tamilFluencies?: TamilFluency[];
  diets?: Diet[];
  relocations?: Relocation[];
  verifiedOnly?: boolean;
  cursor?: string;
};
export type GetMemberApiResponse = /** status 200 OK. */ MemberDetail;
export type GetMemberApiArg = {
  userId: string;
};
export type LikeMemberApiResponse = /** status 200 OK. */ LikeResult;
export type LikeMemberApiArg = {
  userId: string;
};
export type PassMemberApiResponse = unknown;
export type PassMemberApiArg = {
  userId: string;
};
export type UndoPassApiResponse = unknown;
export type UndoPassApiArg = {
  userId: string;
};
export type ResetPassesApiResponse = unknown;
export type ResetPassesApiArg = void;
export type ListReceivedLikesApiResponse = /** status 200 OK. */ ReceivedLikePage;
export type ListReceivedLikesApiArg = {
  cursor?: string;
};
export type GetReceivedLikeApiResponse = /** status 200 OK. */ ReceivedLike;
export type GetReceivedLikeApiArg = {
  likeId: string;
};
export type GetReceivedLikeImageApiResponse = /** status 200 A JPEG image. */ Blob;
export type GetReceivedLikeImageApiArg = {
  likeId: string;
};
export type AnswerReceivedLikeApiResponse = /** status 200 OK. */ LikeResult;
export type AnswerReceivedLikeApiArg = {
  likeId: string;
  likeAnswer: LikeAnswer;
};
export type ListBlocksApiResponse = /** status 200 OK. */ BlockPage;
export type ListBlocksApiArg = {
  cursor?: string;
};
export type BlockMemberApiResponse = unknown;
export type BlockMemberApiArg = {
  memberReference: MemberReference;
};
export type UnblockMemberApiResponse = unknown;
export type UnblockMemberApiArg = {
  blockId: string;
};
export type ReportMemberApiResponse = unknown;
export type ReportMemberApiArg = {
  reportInput: ReportInput;
};
export type SendFirstMessageApiResponse = /** status 200 OK. */ FirstMessageResult;
export type SendFirstMessageApiArg = {
  userId: string;
  firstMessageInput: FirstMessageInput;
};
export type ListMessageRequestsApiResponse = /** status 200 OK. */ MessageRequestPage;
export type ListMessageRequestsApiArg = {
  cursor?: string;
};
export type AcceptMessageRequestApiResponse = /** status 200 OK. */ ConversationReference;
export type AcceptMessageRequestApiArg = {
  requestId: string;
};
export type DeclineMessageRequestApiResponse = unknown;
export type DeclineMessageRequestApiArg = {
  requestId: string;
};
export type ListConversationsApiResponse = /** status 200 OK. */ ConversationPage;
export type ListConversationsApiArg = {
  section: ConversationSection;
  cursor?: string;
};
export type GetConversationApiResponse = /** status 200 OK. */ Conversation;
export type GetConversationApiArg = {
  conversationId: string;
};
export type UnmatchApiResponse = unknown;
export type UnmatchApiArg = {
  conversationId: string;
};
export type ListMessagesApiResponse = /** status 200 OK. */ MessagePage;
export type ListMessagesApiArg = {
  conversationId: string;
  cursor?: string;
};
export type WaiveFirstMoveApiResponse = unknown;
export type WaiveFirstMoveApiArg = {
  conversationId: string;
};
export type GetVerificationApiResponse = /** status 200 OK. */ VerificationStatus;
export type GetVerificationApiArg = void;
export type SubmitVerificationApiResponse = /** status 200 OK. */ VerificationStatus;
export type SubmitVerificationApiArg = {
  selfieUpload: SelfieUpload;
};
export type IssueGestureApiResponse = /** status 200 OK. */ IssuedGesture;
export type IssueGestureApiArg = void;
export type ListVerificationQueueApiResponse = /** status 200 OK. */ VerificationQueue;
export type ListVerificationQueueApiArg = {
  cursor?: string;
};
export type GetVerificationCaseApiResponse = /** status 200 OK. */ VerificationCase;
export type GetVerificationCaseApiArg = {
  verificationId: string;
};
export type GetVerificationSelfieApiResponse = /** status 200 A JPEG image. */ Blob;
export type GetVerificationSelfieApiArg = {
  verificationId: string;
};
export type GetVerificationPhotoApiResponse = /** status 200 A JPEG image. */ Blob;
export type GetVerificationPhotoApiArg = {
  verificationId: string;
  photoId: string;
};
export type DecideVerificationApiResponse = unknown;
export type DecideVerificationApiArg = {
  verificationId: string;
  verificationDecision: VerificationDecision;
};
export type ListReportQueueApiResponse = /** status 200 OK. */ ReportQueue;
export type ListReportQueueApiArg = {
  cursor?: string;
};
export type GetReportCaseApiResponse = /** status 200 OK. */ ReportCase;
export type GetReportCaseApiArg = {
  reportId: string;
};
export type GetReportPhotoApiResponse = /** status 200 A JPEG image. */ Blob;
export type GetReportPhotoApiArg = {
  reportId: string;
  photoId: string;
};
export type RemoveReportPhotoApiResponse = unknown;
export type RemoveReportPhotoApiArg = {
  reportId: string;
  photoId: string;
};
export type DecideReportApiResponse = unknown;
export type DecideReportApiArg = {
  reportId: string;
  reportDecision: ReportDecision;
};
export type ListSuspensionsApiResponse = /** status 200 OK. */ SuspensionPage;
export type ListSuspensionsApiArg = {
  cursor?: string;
};
export type LiftSuspensionApiResponse = unknown;
export type LiftSuspensionApiArg = {
  userId: string;
};
export type OpenSocketApiResponse = unknown;
export type OpenSocketApiArg = void;
export type ClientConfig = {
  isPhoneAvailable: boolean;
  contactEmail: string;
};
export type ErrorCode =
  | 'invalid_value'
  | 'required'
  | 'too_short'
  | 'too_long'
  | 'payload_too_large'
  | 'unauthorized'
  | 'forbidden'
  | 'not_found'
  | 'rate_limited'
  | 'unavailable'
  | 'internal'
  | 'account_suspended'
  | 'invalid_identifier'
  | 'identifier_taken'
  | 'phone_unavailable'
  | 'delivery_failed'
  | 'code_incorrect'
  | 'code_expired'
  | 'sign_up_expired'
  | 'underage'
  | 'invalid_name'
  | 'profile_required'
  | 'profile_paused'
  | 'photo_required'
  | 'location_required'
  | 'location_limit'
  | 'plan_required'
  | 'invalid_receipt'
  | 'receipt_taken'
  | 'purchases_unavailable'
  | 'invalid_image'
  | 'image_too_large'
  | 'photo_limit'
  | 'photo_request_refused'
  | 'denylist_limit'
  | 'contact_refused'
  | 'contact_limit'
  | 'awaiting_first_move'
  | 'conversation_ended'
  | 'socket_limit'
  | 'gesture_expired'
  | 'verification_limit'
  | 'already_decided';
export type ApiError = {
  code: ErrorCode;
  /** Technical text. The app translates `code`. */
  message: string;
  field?: string;
  /** Absent when permanent. */
  suspendedUntil?: string;
};
export type IdentifierKind = 'email' | 'phone';
export type CodeDelivery = {
  /** The normalised form. */
  identifier: string;
  kind: IdentifierKind;
};
export type CountryCode = string;
export type Locale = 'en' | 'ta';
export type CodeRequest = {
  identifier: string;
  country?: CountryCode;
  locale?: Locale;
};
export type Tokens = {
  userId: string;
  accessToken: string;
  refreshToken: string;
  expiresInSeconds: number;
};
export type SignInResult = {
  tokens?: Tokens;
  signUpToken?: string;
};
export type CodeVerification = {
  identifier: string;
  country?: CountryCode;
  code: string;
};
export type AccountInput = {
  signUpToken: string;
  birthDate: string;
  acceptsTerms: boolean;
  consentsToSensitiveData: boolean;
  locale?: Locale;
};
export type RefreshTokenInput = {
  refreshToken: string;
};
export type Role = 'member' | 'reviewer' | 'moderator';
export type DisplayName = string;
export type Gender = 'woman' | 'man' | 'nonbinary';
export type CityId = number;
export type CityName = string;
export type City = {
  id?: CityId;
  name: CityName;
  tamilName?: string;
  region?: string;
  country: CountryCode;
};
export type Intent = 'marriage' | 'long_term' | 'open';
export type Language =
  | 'ta'
  | 'en'
  | 'si'
  | 'fr'
  | 'de'
  | 'ms'
  | 'ml'
  | 'te'
  | 'kn'
  | 'hi'
  | 'ur'
  | 'it'
  | 'nl'
  | 'no'
  | 'da'
  | 'sv'
  | 'es'
  | 'zh'
  | 'ar';
export type FamilyValues = string;
export type About = string;
export type HeritageRegion =
  | 'jaffna'
  | 'vanni'
  | 'east'
  | 'hill_country'
  | 'colombo'
  | 'chennai'
  | 'kongu'
  | 'delta'
  | 'south'
  | 'puducherry'
  | 'malaysia'
  | 'singapore'
  | 'elsewhere';
export type HeritageRegions = HeritageRegion[];
export type Religion =
  'hindu' | 'christian' | 'muslim' | 'buddhist' | 'jain' | 'spiritual' | 'none' | 'other';
export type TamilFluency = 'fluent' | 'conversational' | 'understands' | 'learning';
export type Diet = 'vegetarian' | 'eggetarian' | 'pescatarian' | 'non_vegetarian' | 'halal' | 'vegan';
export type MarriageTimeline = 'within_year' | 'two_years' | 'few_years' | 'undecided';
export type Relocation = 'anywhere' | 'same_country' | 'staying' | 'undecided';
export type FamilyInvolvement = 'from_start' | 'when_serious' | 'after_decision';
export type MaritalStatus = 'never_married' | 'divorced' | 'separated' | 'widowed';
export type Children = 'planned' | 'has_and_planned' | 'has' | 'not_planned' | 'undecided';
export type Education = 'school' | 'vocational' | 'bachelors' | 'masters' | 'doctorate';
export type Occupation = string;
export type HeightCm = number;
export type ProfileDetails = {
  religion?: Religion;
  tamilFluency?: TamilFluency;
  diet?: Diet;
  marriageTimeline?: MarriageTimeline;
  relocation?: Relocation;
  familyInvolvement?: FamilyInvolvement;
  maritalStatus?: MaritalStatus;
  children?: Children;
  education?: Education;
  occupation?: Occupation;
  heightCm?: HeightCm;
};
export type PromptKey =
  | 'home'
  | 'get_along'
  | 'sunday'
  | 'comfort_food'
  | 'song'
  | 'festival'
  | 'tamil_word'
  | 'grandparent'
  | 'tradition_kept'
  | 'tradition_changed'
  | 'partnership'
  | 'five_years'
  | 'film'
  | 'two_cultures'
  | 'proud'
  | 'care'
  | 'first_meeting'
  | 'laugh'
  | 'travel'
  | 'disagreement';
export type PromptAnswer = string;
export type Prompt = {
  key: PromptKey;
  answer: PromptAnswer;
};
export type Prompts = Prompt[];
export type ProfileInput = {
  displayName: DisplayName;
  gender: Gender;
  interestedIn: Gender[];
  city: City;
  intent: Intent;
  languages: Language[];
  familyValues: FamilyValues;
  about: About;
  heritageRegions: HeritageRegions;
  details: ProfileDetails;
  prompts: Prompts;
};
export type Age = number;
export type OwnProfile = {
  fields: ProfileInput;
  age: Age;
  isVerified: boolean;
  isPublished: boolean;
  hasCoordinates: boolean;
};
export type PhotoVisibility = 'public' | 'blurred_until_match' | 'private_approval';
export type OwnPhoto = {
  id: string;
  visibility: PhotoVisibility;
};
export type ContactRule = 'anyone' | 'verified' | 'liked' | 'contacts' | 'matches' | 'approved_requests';
export type GeoShield = 'off' | 'city' | 'radius';
export type GeoRadiusKm = number;
export type AutoRelease = 'never' | 'on_match' | 'after_messages';
export type AutoReleaseN = number;
export type PrivacySettings = {
  contactRule: ContactRule;
  firstMove: boolean;
  messageApproval: boolean;
  geoShield: GeoShield;
  geoRadiusKm: GeoRadiusKm;
  ghostMode: boolean;
  incognito: boolean;
  hideOnline: boolean;
  autoRelease: AutoRelease;
  autoReleaseN: AutoReleaseN;
  paused: boolean;
  pauseOnLapse: boolean;
  contactHashCount: number;
  denylistEntryCount: number;
};
export type Plan = 'free' | 'plus';
export type SubscriptionStatus = 'active' | 'past_due' | 'cancelled';
export type Subscription = {
  plan: Plan;
  status?: SubscriptionStatus;
  currentPeriodEnd?: string;
  /** When Plus ends unless it is renewed. */
  endsAt?: string;
  isEndingSoon: boolean;
};
export type Me = {
  id: string;
  role: Role;
  email?: string;
  phone?: string;
  locale: Locale;
  isPushEnabled: boolean;
  profile?: OwnProfile;
  photos: OwnPhoto[];
  privacy: PrivacySettings;
  subscription: Subscription;
};
export type AccountUpdate = {
  locale?: Locale;
  isPushEnabled?: boolean;
};
export type Counts = {
  likeCount: number;
  unreadConversationCount: number;
  messageRequestCount: number;
  photoRequestCount: number;
};
export type PushTokenInput = {
  /** `ios:` or `android:`, then the device token. */
  token: string;
};
export type ReceiptInput = {
  receipt: string;
};
export type PhotoVariant = 'clear' | 'blurred' | 'locked';
export type MemberPhoto = {
  /** Absent on a locked photo. */
  id?: string;
  variant: PhotoVariant;
  /** Only a public photo may be cached on disk. */
  isPublic: boolean;
};
export type SharedTraits = {
  intent?: Intent;
  languages: Language[];
  heritageRegions: HeritageRegions;
  familyInvolvement?: FamilyInvolvement;
  marriageTimeline?: MarriageTimeline;
  religion?: Religion;
  diet?: Diet;
};
export type MemberProfile = {
  userId: string;
  displayName: DisplayName;
  age: Age;
  gender: Gender;
  isVerified: boolean;
  city: City;
  distanceKm?: number;
  intent: Intent;
  languages: Language[];
  familyValues: FamilyValues;
  about: About;
  heritageRegions: HeritageRegions;
  details: ProfileDetails;
  prompts: Prompts;
  photos: MemberPhoto[];
  sharedTraits: SharedTraits;
};
export type PreviewAudience = 'stranger' | 'match' | 'photo_access';
export type Coordinates = {
  latitude: number;
  longitude: number;
};
export type CityList = {
  items: City[];
};
export type PrivacyUpdate = {
  contactRule?: ContactRule;
  firstMove?: boolean;
  messageApproval?: boolean;
  geoShield?: GeoShield;
  geoRadiusKm?: GeoRadiusKm;
  ghostMode?: boolean;
  incognito?: boolean;
  hideOnline?: boolean;
  autoRelease?: AutoRelease;
  autoReleaseN?: AutoReleaseN;
  paused?: boolean;
  pauseOnLapse?: boolean;
};
export type IdentifierDigest = string;
export type ContactHashes = IdentifierDigest[];
export type ContactHashesInput = {
  hashes: ContactHashes;
};
export type DenylistLabel = string;
export type DenylistEntry = {
  id: string;
  label: DenylistLabel;
};
export type DenylistPage = {
  items: DenylistEntry[];
  nextCursor?: string;
};
export type DenylistHashes = IdentifierDigest[];
export type DenylistEntryInput = {
  label: DenylistLabel;
  hashes: DenylistHashes;
};
export type DenylistEntries = DenylistEntryInput[];
export type DenylistInput = {
  entries: DenylistEntries;
};
export type ClientId = string;
export type PhotoUpload = {
  image: Blob;
  visibility?: PhotoVisibility;
  clientId?: ClientId;
};
export type PhotoSize = 'full' | 'card' | 'thumbnail';
export type PhotoUpdate = {
  visibility: PhotoVisibility;
};
export type PhotoIds = string[];
export type PhotoOrder = {
  photoIds: PhotoIds;
};
export type MemberSummary = {
  userId: string;
  displayName: string;
  age: Age;
  isVerified: boolean;
  photo?: MemberPhoto;
};
export type PhotoAccessEntry = {
  userId: string;
  member?: MemberSummary;
  isAutomatic: boolean;
  updatedAt: string;
};
export type PhotoAccessPage = {
  items: PhotoAccessEntry[];
  nextCursor?: string;
};
export type PhotoAccessState = 'pending' | 'granted' | 'denied' | 'revoked';
export type PhotoAccessDecision = {
  state: 'granted' | 'denied' | 'revoked';
};
export type DiscoverPage = {
  items: MemberProfile[];
  nextCursor?: string;
};
export type FilterDistanceKm = number;
export type Presence = {
  isOnline: boolean;
  lastActiveAt: string;
};
export type ContactAction = 'send' | 'request' | 'pending' | 'awaiting_first_move' | 'none';
export type PhotoRequestAction = 'request' | 'pending' | 'granted' | 'none';
export type MemberDetail = {
  profile: MemberProfile;
  presence?: Presence;
  contactAction: ContactAction;
  photoRequestAction: PhotoRequestAction;
  isLiked: boolean;
  isMatched: boolean;
  hasAccessToMyPhotos: boolean;
  conversationId?: string;
};
export type LikeResult = {
  /** Present on a match. */
  conversationId?: string;
};
export type ReceivedLike = {
  id: string;
  likedOn: string;
  age: Age;
  intent: Intent;
  languages: Language[];
  isVerified: boolean;
  member?: MemberSummary;
};
export type ReceivedLikePage = {
  items: ReceivedLike[];
  nextCursor?: string;
};
export type LikeAnswer = {
  isLike: boolean;
};
export type Block = {
  id: string;
  /** The name at the time of the block. Absent for a masked like. */
  displayName?: string;
  createdAt: string;
};
export type BlockPage = {
  items: Block[];
  nextCursor?: string;
};
export type MemberReference = {
  kind: 'member' | 'like' | 'conversation';
  id: string;
};
export type ReportReason =
  | 'fake_profile'
  | 'scam'
  | 'harassment'
  | 'threat_or_outing'
  | 'caste_or_hate'
  | 'explicit_content'
  | 'underage'
  | 'other';
export type ReportNote = string;
export type ReportInput = {
  target: MemberReference;
  reason: ReportReason;
  note?: ReportNote;
};
export type FirstMessageResult = {
  /** Absent when the message became a request. */
  conversationId?: string;
};
export type MessageBody = string;
export type FirstMessageInput = {
  clientId: ClientId;
  body: MessageBody;
};
export type RequestText = string;
export type MessageRequest = {
  id: string;
  member: MemberSummary;
  firstText: RequestText;
  createdAt: string;
};
export type MessageRequestPage = {
  items: MessageRequest[];
  nextCursor?: string;
};
export type ConversationReference = {
  conversationId: string;
};
export type Message = {
  id: string;
  conversationId: string;
  /** Counts from 1 within the conversation. */
  sequence: number;
  isOwn: boolean;
  clientId?: ClientId;
  body: MessageBody;
  sentAt: string;
  readAt?: string;
};
export type Conversation = {
  id: string;
  displayName: string;
  member?: MemberSummary;
  presence?: Presence;
  isMatch: boolean;
  isFirstMover: boolean;
  /** The caller's contact rule stops the member from writing first. */
  isRefusedByOwnRule: boolean;
  contactAction: ContactAction;
  lastMessage?: Message;
  unreadCount: number;
  createdAt: string;
};
export type ConversationPage = {
  items: Conversation[];
  nextCursor?: string;
};
export type ConversationSection = 'new_matches' | 'started';
export type MessagePage = {
  items: Message[];
  nextCursor?: string;
};
export type VerificationState = 'none' | 'submitted' | 'approved' | 'rejected' | 'expired';
export type RejectionReason = 'wrong_gesture' | 'face_unclear' | 'different_person' | 'not_live';
export type VerificationStatus = {
  state: VerificationState;
  reason?: RejectionReason;
  remainingSubmissionCount: number;
  nextSubmissionAt?: string;
};
export type SelfieUpload = {
  image: Blob;
};
export type Gesture =
  | 'left_two_fingers'
  | 'right_three_fingers'
  | 'left_thumb_up'
  | 'right_thumb_up'
  | 'left_open_palm'
  | 'right_fist'
  | 'left_hand_on_ear'
  | 'right_hand_under_chin';
export type IssuedGesture = {
  gesture: Gesture;
  expiresAt: string;
};
export type VerificationQueueItem = {
  id: string;
  caseNumber: number;
  gesture: Gesture;
  createdAt: string;
  isOpenedByColleague: boolean;
};
export type VerificationQueue = {
  items: VerificationQueueItem[];
  nextCursor?: string;
  totalCount: number;
  decidedTodayCount: number;
};
export type VerificationCase = {
  id: string;
  caseNumber: number;
  gesture: Gesture;
  createdAt: string;
  attemptNumber: number;
  photoIds: PhotoIds;
};
export type VerificationDecision = {
  isApproved: boolean;
  reason?: RejectionReason;
};
export type ReportQueueItem = {
  id: string;
  caseNumber: number;
  reason: ReportReason;
  isUrgent: boolean;
  createdAt: string;
  isOpenedByColleague: boolean;
};
export type ReportQueue = {
  items: ReportQueueItem[];
  nextCursor?: string;
  totalCount: number;
  decidedTodayCount: number;
};
export type AccountStatus = 'active' | 'suspended' | 'deleted';
export type EvidenceMessage = {
  isFromTarget: boolean;
  body: string;
  sentAt: string;
};
export type ReportEvidence = {
  displayName: string;
  age: number;
  cityName: string;
  occupation?: string;
  familyValues: string;
  about: string;
  prompts: Prompts;
  messages: EvidenceMessage[];
};
export type ReportState = 'open' | 'dismissed' | 'actioned';
export type EarlierReport = {
  caseNumber: number;
  reason: ReportReason;
  state: ReportState;
  createdAt: string;
};
export type ReportCase = {
  id: string;
  caseNumber: number;
  reason: ReportReason;
  isUrgent: boolean;
  note: ReportNote;
  createdAt: string;
  targetStatus: AccountStatus;
  evidence?: ReportEvidence;
  photoIds: PhotoIds;
  earlierReports: EarlierReport[];
};
export type SuspensionDays = number;
export type ReportDecision = {
  action: 'dismiss' | 'suspend' | 'suspend_permanently';
  durationDays?: SuspensionDays;
};
export type Suspension = {
  userId: string;
  displayName: string;
  suspendedAt: string;
  suspendedUntil?: string;
};
export type SuspensionPage = {
  items: Suspension[];
  nextCursor?: string;
};
export type MessageSendEvent = {
  type: 'message.send';
  clientId: ClientId;
  conversationId: string;
  body: MessageBody;
};
export type ReadEvent = {
  type: 'read';
  conversationId: string;
  sequence: number;
  readAt?: string;
};
export type PingEvent = {
  type: 'ping';
};
export type ClientEvent = MessageSendEvent | ReadEvent | PingEvent;
export type MessageAckEvent = {
  type: 'message.ack';
  clientId: ClientId;
  id: string;
  sequence: number;
  sentAt: string;
};
export type MessageNewEvent = {
  type: 'message.new';
  message: Message;
};
export type PresenceEvent = {
  type: 'presence';
  userId: string;
  presence: Presence;
};
export type MatchCreatedEvent = {
  type: 'match.created';
  userId: string;
  conversationId: string;
};
export type MemberChangedEvent = {
  type: 'member.changed';
  userId: string;
};
export type MemberRemovedEvent = {
  type: 'member.removed';
  userId: string;
};
export type Resource = 'me' | 'likes' | 'conversations' | 'message_requests' | 'photo_access';
export type ResourceChangedEvent = {
  type: 'resource.changed';
  resource: Resource;
};
export type PongEvent = {
  type: 'pong';
  hasMissedMessages: boolean;
};
export type ErrorEvent = {
  type: 'error';
  code: ErrorCode;
  field?: string;
  clientId?: string;
};
export type ServerEvent =
  | MessageAckEvent
  | MessageNewEvent
  | ReadEvent
  | PresenceEvent
  | MatchCreatedEvent
  | MemberChangedEvent
  | MemberRemovedEvent
  | ResourceChangedEvent
  | PongEvent
  | ErrorEvent;
export const {
  useGetClientConfigQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useCreateAccountMutation,
  useRefreshTokensMutation,
  useSignOutMutation,
  useGetMeQuery,
  useUpdateAccountMutation,
  useDeleteAccountMutation,
  useExportAccountQuery,
  useGetCountsQuery,
  useVerifyIdentifierMutation,
  useSignOutEverywhereMutation,
  useRegisterPushTokenMutation,
  useSubmitReceiptMutation,
  useSaveProfileMutation,
  usePublishProfileMutation,
  usePreviewProfileQuery,
  useUpdateLocationMutation,
  useClearLocationMutation,
  useSearchCitiesQuery,
  useUpdatePrivacyMutation,
  useReplaceContactHashesMutation,
  useListDenylistEntriesQuery,
  useAddDenylistEntriesMutation,
  useRemoveDenylistEntryMutation,
  useUploadPhotoMutation,
  useGetPhotoQuery,
  useUpdatePhotoMutation,
  useDeletePhotoMutation,
  useReorderPhotosMutation,
  useListPhotoAccessQuery,
  useSetPhotoAccessMutation,
  useRequestPhotoAccessMutation,
  useDiscoverMembersQuery,
  useGetMemberQuery,
  useLikeMemberMutation,
  usePassMemberMutation,
  useUndoPassMutation,
  useResetPassesMutation,
  useListReceivedLikesQuery,
  useGetReceivedLikeQuery,
  useGetReceivedLikeImageQuery,
  useAnswerReceivedLikeMutation,
  useListBlocksQuery,
  useBlockMemberMutation,
  useUnblockMemberMutation,
  useReportMemberMutation,
  useSendFirstMessageMutation,
  useListMessageRequestsQuery,
  useAcceptMessageRequestMutation,
  useDeclineMessageRequestMutation,
  useListConversationsQuery,
  useGetConversationQuery,
  useUnmatchMutation,
  useListMessagesQuery,
  useWaiveFirstMoveMutation,
  useGetVerificationQuery,
  useSubmitVerificationMutation,
  useIssueGestureMutation,
  useListVerificationQueueQuery,
  useGetVerificationCaseQuery,
  useGetVerificationSelfieQuery,
  useGetVerificationPhotoQuery,
  useDecideVerificationMutation,
  useListReportQueueQuery,
  useGetReportCaseQuery,
  useGetReportPhotoQuery,
  useRemoveReportPhotoMutation,
  useDecideReportMutation,
  useListSuspensionsQuery,
  useLiftSuspensionMutation,
  useOpenSocketQuery,
} = injectedRtkApi;
