package match

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/chat"
	"kurinji/server/internal/events"
	"kurinji/server/internal/model"
	"kurinji/server/internal/photo"
	"kurinji/server/internal/privacy"
	"kurinji/server/internal/push"
)

// WaiveFirstMove lets the other member of a match send the first message.
func (s *Service) WaiveFirstMove(ctx context.Context, viewerID, conversationID uuid.UUID) error {
	pair, err := s.Privacy.LoadConversationPair(viewerID, conversationID)
	if err != nil {
		return err
	}
	return s.Privacy.UpdateVisiblePair(ctx, viewerID, pair.Owner.ID, func(tx *gorm.DB, pair privacy.Pair, batch *events.Batch) error {
		if pair.FirstMoverID == pair.Owner.ID {
			return apperror.New(apitypes.ErrorCodeForbidden, "only the first mover can waive the first move")
		}
		if pair.Reverse().CanViewProfile() {
			batch.AddMemberChanged(pair.Owner.ID, viewerID)
		}
		return tx.Model(&model.Match{}).Where("id = ?", pair.Conversation.MatchID).Update("first_mover_id", nil).Error
	})
}

// Unmatch ends a conversation and its match for good.
func (s *Service) Unmatch(ctx context.Context, viewerID, conversationID uuid.UUID) error {
	pair, err := s.Privacy.LoadConversationPair(viewerID, conversationID)
	if err != nil {
		return err
	}
	return s.Privacy.UpdatePair(ctx, viewerID, pair.Owner.ID, EndRelationship)
}

// EndRelationship ends the pair's match, conversation, photo access and requests.
// It serves unmatch, block and deletion alike, so the other member cannot tell them apart.
func EndRelationship(tx *gorm.DB, pair privacy.Pair, batch *events.Batch) error {
	announceRemoval(pair, batch)
	announceRemoval(pair.Reverse(), batch)
	return storeRelationshipEnd(tx, pair)
}

// announceRemoval tells the viewer to drop the owner, unless the owner is already hidden from them.
func announceRemoval(pair privacy.Pair, batch *events.Batch) {
	if pair.CanViewProfile() {
		batch.AddMemberRemoved(pair.Viewer.ID, pair.Owner.ID)
	}
}

func storeRelationshipEnd(tx *gorm.DB, pair privacy.Pair) error {
	if pair.IsMatched() {
		if err := tx.Model(&model.Match{}).Where("id = ?", pair.Conversation.MatchID).Update("unmatched_at", pair.Now).Error; err != nil {
			return err
		}
	}
	if err := photo.EndAccess(tx, pair); err != nil {
		return err
	}
	return chat.EndConversation(tx, pair)
}

func createMatch(tx *gorm.DB, pair privacy.Pair, batch *events.Batch) (conversationID uuid.UUID, err error) {
	match := model.Match{ID: uuid.New(), FirstMoverID: getFirstMoverID(pair), CreatedAt: pair.Now}
	match.UserA, match.UserB = model.SortUserIDs(pair.Viewer.ID, pair.Owner.ID)
	if err := tx.Create(&match).Error; err != nil {
		return uuid.Nil, err
	}
	if conversationID, err = chat.AttachMatch(tx, pair, match.ID); err != nil {
		return uuid.Nil, err
	}
	for _, direction := range []privacy.Pair{pair, pair.Reverse()} {
		batch.Add(direction.Viewer.ID, apitypes.MatchCreatedEvent{
			Type: apitypes.MatchCreatedEventTypeMatchCreated, UserID: direction.Owner.ID, ConversationID: conversationID,
		})
	}
	batch.AddPush(pair.Owner.ID, pair.Viewer.ID, push.KindActivity)
	return conversationID, photo.ReleaseOnMatch(tx, pair, batch)
}

func getFirstMoverID(pair privacy.Pair) *uuid.UUID {
	switch {
	case pair.Conversation.MessageCount > 0, pair.Viewer.Settings.FirstMove == pair.Owner.Settings.FirstMove:
		return nil
	case pair.Viewer.Settings.FirstMove:
		return &pair.Viewer.ID
	default:
		return &pair.Owner.ID
	}
}
