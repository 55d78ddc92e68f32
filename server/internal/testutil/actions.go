package testutil

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/model"
)

const kmPerDegreeOfLatitude = 111.19

// UpdatePrivacy changes the given privacy settings.
func (u *User) UpdatePrivacy(t require.TestingT, settings JSON) {
	u.MustCall(t, "updatePrivacy", settings)
}

// SubmitReceipt submits one of the receipts of the fakes package.
func (u *User) SubmitReceipt(t require.TestingT, receipt string) {
	u.MustCall(t, "submitReceipt", JSON{"receipt": receipt})
}

// VerifyPhone adds a phone number to the account.
func (u *User) VerifyPhone(t require.TestingT, phone string) {
	u.MustCall(t, "verifyIdentifier", JSON{"identifier": phone, "code": u.server.RequestCode(t, phone)})
}

// GetLatitudeNorthOfChennai returns the latitude at a distance from Chennai along its meridian.
func GetLatitudeNorthOfChennai(distanceKm float64) float64 {
	return Chennai.Latitude + distanceKm/kmPerDegreeOfLatitude
}

// MoveNorthOfChennai sets the member's coordinates, and leaves their city as it is.
func (u *User) MoveNorthOfChennai(t require.TestingT, distanceKm float64) {
	u.MustCall(t, "updateLocation", JSON{"latitude": GetLatitudeNorthOfChennai(distanceKm), "longitude": Chennai.Longitude})
}

// AddToDenylist hides the member from the holder of a normalised email address or phone number.
func (u *User) AddToDenylist(t require.TestingT, contact string) {
	u.MustCall(t, "addDenylistEntries", JSON{"entries": []JSON{{"label": "Periyamma", "hashes": []string{HashContact(contact)}}}})
}

// UploadPhoto adds a photo and returns its id.
func (u *User) UploadPhoto(t require.TestingT, visibility apitypes.PhotoVisibility) uuid.UUID {
	return Decode[apitypes.OwnPhoto](t, u.Call(t, "uploadPhoto", Form{"image": NewJPEG(t), "visibility": []byte(visibility)})).ID
}

// UploadPrivatePhoto adds a photo that needs approval, and returns its id.
func (u *User) UploadPrivatePhoto(t require.TestingT) uuid.UUID {
	return u.UploadPhoto(t, apitypes.PhotoVisibilityPrivateApproval)
}

// SetPhotoAccess stores the member's decision about viewer.
func (u *User) SetPhotoAccess(t require.TestingT, viewer *User, state apitypes.PhotoAccessState) {
	u.MustCall(t, "setPhotoAccess", viewer.ID, JSON{"state": state})
}

// SharePrivatePhoto adds a private photo, has viewer request it, grants the request, and returns the photo's id.
func (u *User) SharePrivatePhoto(t require.TestingT, viewer *User) uuid.UUID {
	photoID := u.UploadPrivatePhoto(t)
	viewer.MustCall(t, "requestPhotoAccess", u.ID)
	u.SetPhotoAccess(t, viewer, apitypes.PhotoAccessStateGranted)
	return photoID
}

// Like likes other, and returns the conversation's id if that makes a match.
func (u *User) Like(t require.TestingT, other *User) *uuid.UUID {
	return Decode[apitypes.LikeResult](t, u.Call(t, "likeMember", other.ID)).ConversationID
}

// MatchWith likes other, has them like back, and returns the conversation's id.
func (u *User) MatchWith(t require.TestingT, other *User) uuid.UUID {
	u.Like(t, other)
	conversationID := other.Like(t, u)
	require.NotNil(t, conversationID, "mutual likes made no match")
	return *conversationID
}

// NewDraft returns a body for sendFirstMessage with a new clientId.
func NewDraft(body string) JSON {
	return JSON{"clientId": uuid.NewString(), "body": body}
}

// WriteTo sends a message from other's profile, and returns the conversation's id.
func (u *User) WriteTo(t require.TestingT, other *User, body string) uuid.UUID {
	result := Decode[apitypes.FirstMessageResult](t, u.Call(t, "sendFirstMessage", other.ID, NewDraft(body)))
	require.NotNil(t, result.ConversationID, "the message became a request")
	return *result.ConversationID
}

// SendRequest sends a message that other's settings turn into a request, and returns the request's id.
func (u *User) SendRequest(t require.TestingT, other *User, body string) uuid.UUID {
	u.MustCall(t, "sendFirstMessage", other.ID, NewDraft(body))
	var request model.MessageRequest
	require.NoError(t, u.server.DB.Take(&request, "from_id = ? AND to_id = ?", u.ID, other.ID).Error)
	return request.ID
}

// GetReference returns the MemberReference that names the member.
func (u *User) GetReference() JSON {
	return JSON{"kind": "member", "id": u.ID}
}

// Block blocks other.
func (u *User) Block(t require.TestingT, other *User) {
	u.MustCall(t, "blockMember", other.GetReference())
}

// UnblockAll removes the member's blocks.
func (u *User) UnblockAll(t require.TestingT) {
	for _, block := range u.ListBlocks(t) {
		u.MustCall(t, "unblockMember", block.ID)
	}
}

// Report reports other, and returns the report's id.
func (u *User) Report(t require.TestingT, other *User, reason apitypes.ReportReason) uuid.UUID {
	u.MustCall(t, "reportMember", JSON{"target": other.GetReference(), "reason": reason})
	var report model.Report
	require.NoError(t, u.server.DB.Order("case_number DESC").Take(&report, "reporter_id = ?", u.ID).Error)
	return report.ID
}

// SubmitSelfie asks for a gesture, submits a selfie, and returns the verification's id.
func (u *User) SubmitSelfie(t require.TestingT) uuid.UUID {
	u.MustCall(t, "issueGesture")
	u.MustCall(t, "submitVerification", Form{"image": NewJPEG(t)})
	var submitted model.Verification
	require.NoError(t, u.server.DB.Take(&submitted, "user_id = ? AND state = 'submitted'", u.ID).Error)
	return submitted.ID
}
