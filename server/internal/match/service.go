// Package match owns likes, matches, the first move, unmatching and blocks.
package match

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/events"
	"kurinji/server/internal/keyring"
	"kurinji/server/internal/model"
	"kurinji/server/internal/photo"
	"kurinji/server/internal/privacy"
)

// Service owns the likes, matches and blocks. In each privacy.Pair here, the viewer is the member who acts.
type Service struct {
	DB      *gorm.DB
	Keyring *keyring.Keyring
	Privacy *privacy.Service
	Photos  *photo.Service
}

// Like records a like, and makes a match when it is returned. The pair's lock makes simultaneous likes one match.
func (s *Service) Like(ctx context.Context, viewerID, ownerID uuid.UUID) (apitypes.LikeResult, error) {
	var result apitypes.LikeResult
	err := s.Privacy.UpdateVisiblePair(ctx, viewerID, ownerID, func(tx *gorm.DB, pair privacy.Pair, batch *events.Batch) error {
		if pair.IsMatched() {
			result.ConversationID = &pair.Conversation.ID
			return nil
		}
		if pair.Viewer.HasLiked {
			return nil
		}
		if err := storeAnswer(tx, pair, false); err != nil {
			return err
		}
		pair.Viewer.HasLiked = true

		switch {
		case pair.Reverse().IsShielded():
			// A match would show the viewer to someone from whom they are hiding.
			return tx.Delete(&model.Like{}, "from_id = ? AND to_id = ? AND NOT passed", ownerID, viewerID).Error
		case pair.Owner.HasLiked:
			conversationID, err := createMatch(tx, pair, batch)
			result.ConversationID = &conversationID
			return err
		case pair.Reverse().CanViewProfile() && !pair.Owner.HasPassed:
			batch.AddResourceChanged(ownerID, apitypes.ResourceLikes)
		}
		return nil
	})
	return result, err
}

// Pass removes the owner from the viewer's Discover and Likes. It withdraws a like that has made no match.
func (s *Service) Pass(ctx context.Context, viewerID, ownerID uuid.UUID) error {
	return s.Privacy.UpdateVisiblePair(ctx, viewerID, ownerID, func(tx *gorm.DB, pair privacy.Pair, _ *events.Batch) error {
		if pair.IsMatched() {
			return nil
		}
		return storeAnswer(tx, pair, true)
	})
}

// UndoPass removes one pass.
func (s *Service) UndoPass(ctx context.Context, viewerID, ownerID uuid.UUID) error {
	return s.Privacy.UpdateVisiblePair(ctx, viewerID, ownerID, func(tx *gorm.DB, _ privacy.Pair, _ *events.Batch) error {
		return tx.Delete(&model.Like{}, "from_id = ? AND to_id = ? AND passed", viewerID, ownerID).Error
	})
}

// ResetPasses removes all of the viewer's passes.
func (s *Service) ResetPasses(ctx context.Context, viewerID uuid.UUID) error {
	return s.DB.WithContext(ctx).Delete(&model.Like{}, "from_id = ? AND passed", viewerID).Error
}

func storeAnswer(tx *gorm.DB, pair privacy.Pair, isPass bool) error {
	if err := pair.Viewer.CheckCanBrowse(); err != nil {
		return err
	}
	return tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "from_id"}, {Name: "to_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"passed", "created_at"}),
	}).Create(&model.Like{ID: uuid.New(), FromID: pair.Viewer.ID, ToID: pair.Owner.ID, Passed: isPass, CreatedAt: pair.Now}).Error
}
