package chat

import (
	"context"

	"github.com/google/uuid"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/events"
	"kurinji/server/internal/lists"
	"kurinji/server/internal/model"
	"kurinji/server/internal/pagination"
	"kurinji/server/internal/privacy"
)

const messagePageSize = 50

// ListMessages returns a page of a conversation, newest first.
func (s *Service) ListMessages(ctx context.Context, viewerID, conversationID uuid.UUID, cursor *string) (apitypes.MessagePage, error) {
	db := s.DB.WithContext(ctx)
	pair, err := s.Privacy.LoadConversationPair(viewerID, conversationID)
	if err != nil {
		return apitypes.MessagePage{}, err
	}
	cursorSequence, err := pagination.DecodeCursor[int](s.Keyring, cursor)
	if err != nil {
		return apitypes.MessagePage{}, err
	}
	lastSequence := pair.GetLastReadableSequence()
	if cursorSequence != nil {
		lastSequence = min(lastSequence, *cursorSequence)
	}
	nextSequence := lastSequence - messagePageSize

	var messages []model.Message
	err = db.Order("sequence DESC").
		Find(&messages, "conversation_id = ? AND sequence > ? AND sequence <= ?", conversationID, nextSequence, lastSequence).Error
	page := apitypes.MessagePage{Items: lists.Map(messages, func(message model.Message) apitypes.Message { return toMessage(message, pair) })}
	if err == nil && nextSequence > 0 {
		page.NextCursor, err = pagination.EncodeCursor(s.Keyring, nextSequence)
	}
	return page, err
}

// MarkRead records that the reader has seen the conversation up to sequence.
// A receipt is stored and sent only if the sender may see the reader's presence.
func (s *Service) MarkRead(ctx context.Context, readerID, conversationID uuid.UUID, sequence int) error {
	db := s.DB.WithContext(ctx)
	pair, err := s.Privacy.LoadConversationPair(readerID, conversationID)
	if err != nil {
		return err
	}
	sequence = min(sequence, pair.GetLastReadableSequence())
	previousSequence := pair.Conversation.GetParticipant(readerID).LastReadSequence
	if sequence <= previousSequence {
		return nil
	}
	hasReceipt := pair.Reverse().CanSeePresence()
	err = db.Exec(`
		WITH receipts AS (
			UPDATE messages SET read_at = @now
			WHERE @hasReceipt AND conversation_id = @id AND sender_id <> @reader AND sequence > @previous AND sequence <= @sequence
		)
		UPDATE conversations SET
			a_last_read_sequence = CASE a_user_id WHEN @reader THEN GREATEST(a_last_read_sequence, @sequence) ELSE a_last_read_sequence END,
			b_last_read_sequence = CASE b_user_id WHEN @reader THEN GREATEST(b_last_read_sequence, @sequence) ELSE b_last_read_sequence END
		WHERE id = @id`,
		map[string]any{
			"id": conversationID, "reader": readerID, "previous": previousSequence, "sequence": sequence,
			"hasReceipt": hasReceipt, "now": pair.Now,
		}).Error
	if err != nil {
		return err
	}

	var batch events.Batch
	batch.AddResourceChanged(readerID, apitypes.ResourceConversations)
	if hasReceipt {
		batch.Add(pair.Owner.ID, apitypes.ReadEvent{Type: apitypes.ReadEventTypeRead, ConversationID: conversationID, Sequence: sequence, ReadAt: &pair.Now})
	}
	s.Events.Publish(&batch)
	return nil
}

// toMessage returns a message as the pair's viewer sees it.
func toMessage(message model.Message, pair privacy.Pair) apitypes.Message {
	result := apitypes.Message{
		ID:             message.ID,
		ConversationID: message.ConversationID,
		Sequence:       message.Sequence,
		IsOwn:          message.SenderID == pair.Viewer.ID,
		Body:           message.Body,
		SentAt:         message.SentAt,
	}
	if result.IsOwn {
		result.ClientID = &message.ClientID
	}
	if result.IsOwn && pair.CanSeePresence() {
		result.ReadAt = message.ReadAt
	}
	return result
}
