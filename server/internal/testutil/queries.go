package testutil

import (
	"bytes"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/lists"
	"kurinji/server/internal/model"
	"kurinji/server/internal/stafflog"
)

// GetMe returns the user's account.
func (u *User) GetMe(t require.TestingT) apitypes.Me {
	return Decode[apitypes.Me](t, u.Call(t, "getMe"))
}

// GetCounts returns the numbers on the member's tab bar.
func (u *User) GetCounts(t require.TestingT) apitypes.Counts {
	return Decode[apitypes.Counts](t, u.Call(t, "getCounts"))
}

// GetMember returns other's profile detail.
func (u *User) GetMember(t require.TestingT, other *User) apitypes.MemberDetail {
	return Decode[apitypes.MemberDetail](t, u.Call(t, "getMember", other.ID))
}

// CanView reports whether other's profile detail gives 200 rather than 404.
func (u *User) CanView(t require.TestingT, other *User) bool {
	status := u.Call(t, "getMember", other.ID).Status
	require.Contains(t, []int{http.StatusOK, http.StatusNotFound}, status)
	return status == http.StatusOK
}

// GetPhotoVariant fetches a photo and names the stored file that its bytes equal. A 404 counts as locked.
func (u *User) GetPhotoVariant(t require.TestingT, photoID uuid.UUID) apitypes.PhotoVariant {
	response := u.Call(t, "getPhoto", photoID)
	if response.Status == http.StatusNotFound {
		return apitypes.PhotoVariantLocked
	}
	if bytes.Equal(response.Body, u.server.ReadBlurCopy(t, photoID)) {
		return apitypes.PhotoVariantBlurred
	}
	require.Equal(t, u.server.ReadClearCopy(t, photoID), response.Body)
	return apitypes.PhotoVariantClear
}

// Discover returns the user ids on the first page of Discover. filters may be nil.
func (u *User) Discover(t require.TestingT, filters Query) []uuid.UUID {
	page := Decode[apitypes.DiscoverPage](t, u.Call(t, "discoverMembers", filters))
	return lists.Map(page.Items, func(card apitypes.MemberProfile) uuid.UUID { return card.UserID })
}

// ListLikes returns the first page of received likes.
func (u *User) ListLikes(t require.TestingT) []apitypes.ReceivedLike {
	return Decode[apitypes.ReceivedLikePage](t, u.Call(t, "listReceivedLikes")).Items
}

// ListBlocks returns the first page of blocks.
func (u *User) ListBlocks(t require.TestingT) []apitypes.Block {
	return Decode[apitypes.BlockPage](t, u.Call(t, "listBlocks")).Items
}

// ListDenylist returns the first page of denylist entries.
func (u *User) ListDenylist(t require.TestingT) []apitypes.DenylistEntry {
	return Decode[apitypes.DenylistPage](t, u.Call(t, "listDenylistEntries")).Items
}

// ListLoggedActions returns what the staff log holds of the user's work since their appointment.
func (u *User) ListLoggedActions(t require.TestingT) []string {
	var actions []string
	entries := u.server.DB.Model(&model.StaffLogEntry{}).Where("staff_id = ? AND action <> ?", u.ID, stafflog.ActionGrantRole)
	require.NoError(t, entries.Pluck("action", &actions).Error)
	return actions
}

// ListRequests returns the first page of pending message requests.
func (u *User) ListRequests(t require.TestingT) []apitypes.MessageRequest {
	return Decode[apitypes.MessageRequestPage](t, u.Call(t, "listMessageRequests")).Items
}

// ListPhotoAccess returns the first page of members whose access is in the given state.
func (u *User) ListPhotoAccess(t require.TestingT, state apitypes.PhotoAccessState) []apitypes.PhotoAccessEntry {
	return Decode[apitypes.PhotoAccessPage](t, u.Call(t, "listPhotoAccess", Query{"state": state})).Items
}

// ListConversations returns the first page of a section of Chats.
func (u *User) ListConversations(t require.TestingT, section apitypes.ConversationSection) []apitypes.Conversation {
	return Decode[apitypes.ConversationPage](t, u.Call(t, "listConversations", Query{"section": section})).Items
}

// GetConversation returns one conversation.
func (u *User) GetConversation(t require.TestingT, conversationID uuid.UUID) apitypes.Conversation {
	return Decode[apitypes.Conversation](t, u.Call(t, "getConversation", conversationID))
}

// ListMessageBodies returns the text of every message in a conversation, oldest first.
func (u *User) ListMessageBodies(t require.TestingT, conversationID uuid.UUID) []string {
	messages := ListAllPages[apitypes.Message](t, u, "listMessages", conversationID)
	slices.Reverse(messages)
	return lists.Map(messages, func(message apitypes.Message) string { return message.Body })
}

// ListAllPages follows the cursor of a list operation to its end.
func ListAllPages[Item any](t require.TestingT, user *User, operationID string, arguments ...any) []Item {
	var items []Item
	for cursor := (Query{}); ; {
		page := Decode[struct {
			Items      []Item
			NextCursor string
		}](t, user.Call(t, operationID, append(arguments, cursor)...))
		items = append(items, page.Items...)
		if page.NextCursor == "" {
			return items
		}
		cursor["cursor"] = page.NextCursor
	}
}
