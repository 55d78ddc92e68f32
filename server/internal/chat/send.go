package chat

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/events"
	"kurinji/server/internal/model"
	"kurinji/server/internal/photo"
	"kurinji/server/internal/privacy"
	"kurinji/server/internal/ratelimit"
)

var (
	firstContactQuota = ratelimit.Quota{Name: "first_contact", Limit: 30, ErrorCode: apitypes.ErrorCodeContactLimit}

	errContactRefused    = apperror.New(apitypes.ErrorCodeContactRefused, "the recipient's settings do not admit this message")
	errAwaitingFirstMove = apperror.New(apitypes.ErrorCodeAwaitingFirstMove, "the recipient sends the first message")
	errConversationEnded = apperror.New(apitypes.ErrorCodeConversationEnded, "the conversation has ended")
)

// Draft is a message as its sender wrote it.
type Draft struct {
	ClientID string
	Body     string
}

// Send commits a message to a conversation. A repeated ClientID returns the original message.
func (s *Service) Send(ctx context.Context, senderID, conversationID uuid.UUID, draft Draft) (model.Message, error) {
	message, err := s.sendToConversation(ctx, senderID, conversationID, draft)
	if err != nil {
		return s.findOriginalOr(ctx, senderID, draft, err)
	}
	return message, nil
}

// SendFirst writes to a member from their profile. The recipient's settings can turn the message into a request.
func (s *Service) SendFirst(ctx context.Context, senderID, recipientID uuid.UUID, draft Draft) (apitypes.FirstMessageResult, error) {
	var result apitypes.FirstMessageResult
	err := s.Privacy.UpdateVisiblePair(ctx, senderID, recipientID, func(tx *gorm.DB, pair privacy.Pair, batch *events.Batch) error {
		if pair.Viewer.MessageRequest == model.MessageRequestAccepted {
			result.ConversationID = &pair.Conversation.ID
		}
		if isRepeated, err := isRepeatedRequest(tx, pair, draft); err != nil || isRepeated {
			return err
		}
		if pair.GetContactAction() == apitypes.ContactActionRequest {
			return createRequest(tx, pair, draft, batch)
		}
		message, err := s.sendLocked(tx, pair, draft, batch)
		result.ConversationID = &message.ConversationID
		return err
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		original, err := s.findOriginalOr(ctx, senderID, draft, err)
		return apitypes.FirstMessageResult{ConversationID: &original.ConversationID}, err
	}
	return result, err
}

func (s *Service) sendToConversation(ctx context.Context, senderID, conversationID uuid.UUID, draft Draft) (model.Message, error) {
	db := s.DB.WithContext(ctx)
	pair, err := s.Privacy.LoadConversationPair(senderID, conversationID)
	if err != nil {
		return model.Message{}, err
	}
	if err := checkCanSend(pair); err != nil {
		return model.Message{}, err
	}

	// Only the end of the conversation can refuse a later message between established members, and
	// insertMessage checks for that itself. So the common case is one statement, with no lock on the members.
	if pair.IsEstablished() && pair.Conversation.MessageCount > 0 && !photo.IsAwaitingMessages(pair) {
		var batch events.Batch
		message, err := insertMessage(db, pair, draft, &batch)
		s.Events.Publish(&batch)
		return message, err
	}

	var message model.Message
	err = s.Privacy.UpdatePair(ctx, senderID, pair.Owner.ID, func(tx *gorm.DB, pair privacy.Pair, batch *events.Batch) error {
		message, err = s.sendLocked(tx, pair, draft, batch)
		return err
	})
	return message, err
}

// sendLocked sends a message that can change what the two may see: a first message, a first reply or an auto-release.
func (s *Service) sendLocked(tx *gorm.DB, pair privacy.Pair, draft Draft, batch *events.Batch) (model.Message, error) {
	if err := checkCanSend(pair); err != nil {
		return model.Message{}, err
	}
	pair, err := openConversation(tx, pair, batch)
	if err != nil {
		return model.Message{}, err
	}
	message, err := insertMessage(tx, pair, draft, batch)
	if err != nil {
		return model.Message{}, err
	}
	return message, s.releasePhotos(tx, pair, batch)
}

// openConversation prepares for the viewer's message. Writing to someone accepts their pending request,
// so crossing requests accept each other.
func openConversation(tx *gorm.DB, pair privacy.Pair, batch *events.Batch) (privacy.Pair, error) {
	if pair.Owner.MessageRequest == model.MessageRequestPending {
		return acceptRequest(tx, pair, batch)
	}
	if err := consumeFirstContact(tx, pair); err != nil {
		return pair, err
	}
	return ensureConversation(tx, pair)
}

func (s *Service) releasePhotos(tx *gorm.DB, pair privacy.Pair, batch *events.Batch) error {
	if !photo.IsAwaitingMessages(pair) {
		return nil
	}
	updatedPair, err := s.Privacy.LoadPair(tx, pair.Viewer.ID, pair.Owner.ID)
	if err != nil {
		return err
	}
	return photo.ReleaseAfterMessage(tx, updatedPair, batch)
}

// findOriginalOr makes a retry succeed if its first attempt did, even when the conversation has ended since.
func (s *Service) findOriginalOr(ctx context.Context, senderID uuid.UUID, draft Draft, sendError error) (model.Message, error) {
	var original model.Message
	err := s.DB.WithContext(ctx).Take(&original, "sender_id = ? AND client_id = ?", senderID, draft.ClientID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return original, sendError
	}
	return original, err
}

func checkCanSend(pair privacy.Pair) error {
	switch action := pair.GetContactAction(); {
	case action == apitypes.ContactActionSend:
		return nil
	case action == apitypes.ContactActionAwaitingFirstMove:
		return errAwaitingFirstMove
	case !pair.CanViewProfile():
		return errConversationEnded
	default:
		return errContactRefused
	}
}

func consumeFirstContact(tx *gorm.DB, pair privacy.Pair) error {
	if pair.IsMatched() || pair.Conversation.MessageCount > 0 {
		return nil
	}
	if err := pair.Viewer.CheckCanBrowse(); err != nil {
		return err
	}
	return firstContactQuota.Consume(tx, pair.Viewer.ID, pair.Now)
}
