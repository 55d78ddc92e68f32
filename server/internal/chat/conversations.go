package chat

import (
	"context"
	"database/sql"

	"github.com/google/uuid"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/lists"
	"kurinji/server/internal/model"
	"kurinji/server/internal/pagination"
	"kurinji/server/internal/privacy"
	"kurinji/server/internal/profile"
)

// ListConversations returns a page of new matches or of started conversations, by latest activity.
func (s *Service) ListConversations(ctx context.Context, viewerID uuid.UUID, params apitypes.ListConversationsParams) (apitypes.ConversationPage, error) {
	condition, isListed := "message_count > 0", privacy.Pair.CanOpenConversation
	if params.Section == apitypes.ConversationSectionNewMatches {
		condition, isListed = "message_count = 0 AND ended_at IS NULL", privacy.Pair.CanViewProfile
	}
	entries, nextCursor, err := s.newConversationList(ctx, viewerID, condition, isListed).ReadPage(s.Keyring, params.Cursor)
	if err != nil {
		return apitypes.ConversationPage{}, err
	}
	items, err := s.buildConversations(ctx, entries)
	return apitypes.ConversationPage{Items: items, NextCursor: nextCursor}, err
}

// GetConversation returns one conversation of the viewer.
func (s *Service) GetConversation(ctx context.Context, viewerID, conversationID uuid.UUID) (apitypes.Conversation, error) {
	pair, err := s.Privacy.LoadConversationPair(viewerID, conversationID)
	if err != nil {
		return apitypes.Conversation{}, err
	}
	conversations, err := s.buildConversations(ctx, []conversationEntry{{Pair: pair}})
	if err != nil {
		return apitypes.Conversation{}, err
	}
	return conversations[0], nil
}

// CountUnreadConversations returns the number of conversations with a message that the viewer has not read.
func (s *Service) CountUnreadConversations(ctx context.Context, viewerID uuid.UUID) (int, error) {
	const condition = `CASE a_user_id WHEN @viewer THEN b_last_sent_sequence > a_last_read_sequence
		ELSE a_last_sent_sequence > b_last_read_sequence END`
	return s.newConversationList(ctx, viewerID, condition, func(pair privacy.Pair) bool {
		return pair.GetLastReadableSequence() > pair.Conversation.GetParticipant(viewerID).LastReadSequence
	}).Count()
}

// conversationEntry has only the ids and the sort key in its Row. The whole conversation is in its Pair.
type conversationEntry = privacy.Entry[model.Conversation]

func (s *Service) newConversationList(ctx context.Context, viewerID uuid.UUID, condition string, isListed func(privacy.Pair) bool) privacy.List[model.Conversation] {
	db := s.DB.WithContext(ctx)
	getPartnerID := func(conversation model.Conversation) uuid.UUID {
		if conversation.A.UserID == viewerID {
			return conversation.B.UserID
		}
		return conversation.A.UserID
	}
	return privacy.List[model.Conversation]{
		Query: db.Select("id", "a_user_id", "b_user_id", "last_activity_at").
			Where("(a_user_id = @viewer OR b_user_id = @viewer) AND "+condition, sql.Named("viewer", viewerID)),
		TimeColumn:    "last_activity_at",
		IDColumn:      "id",
		ExtraRowCount: 2,
		GetKey: func(row model.Conversation) pagination.Key {
			return pagination.Key{Time: row.LastActivityAt, ID: row.ID}
		},
		Convert: privacy.FilterRows(s.Privacy, db, viewerID, getPartnerID, isListed),
	}
}

// buildConversations gives a conversation whose partner is not visible one form, whatever the cause.
func (s *Service) buildConversations(ctx context.Context, entries []conversationEntry) ([]apitypes.Conversation, error) {
	db := s.DB.WithContext(ctx)
	visiblePairs := privacy.ListVisiblePairs(entries)
	summaries, err := profile.BuildSummaries(db, visiblePairs)
	if err != nil {
		return nil, err
	}
	previews, err := loadPreviews(db, entries)
	if err != nil {
		return nil, err
	}
	presences := s.Profiles.LoadPresences(ctx, visiblePairs)

	return lists.Map(entries, func(entry conversationEntry) apitypes.Conversation {
		conversation := toConversation(entry.Pair)
		conversation.Member = summaries[entry.Pair.Owner.ID]
		conversation.Presence = presences[entry.Pair.Owner.ID]
		if preview, exists := previews[conversation.ID]; exists {
			conversation.LastMessage = new(toMessage(preview.Message, entry.Pair))
			conversation.UnreadCount = preview.UnreadCount
		}
		return conversation
	}), nil
}

func toConversation(pair privacy.Pair) apitypes.Conversation {
	isVisible := pair.CanViewProfile()
	isAwaitingFirstMessage := isVisible && pair.Conversation.MessageCount == 0
	return apitypes.Conversation{
		ID:                 pair.Conversation.ID,
		DisplayName:        pair.GetOwnerName(),
		IsMatch:            isVisible && pair.IsMatched(),
		IsFirstMover:       isAwaitingFirstMessage && pair.FirstMoverID == pair.Viewer.ID,
		IsRefusedByOwnRule: isAwaitingFirstMessage && pair.Reverse().GetContactAction() == apitypes.ContactActionNone,
		ContactAction:      pair.GetContactAction(),
		CreatedAt:          pair.Conversation.CreatedAt,
	}
}
