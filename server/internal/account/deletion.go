package account

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kurinji/server/internal/billing"
	"kurinji/server/internal/database"
	"kurinji/server/internal/events"
	"kurinji/server/internal/match"
	"kurinji/server/internal/model"
	"kurinji/server/internal/moderation"
	"kurinji/server/internal/privacy"
	"kurinji/server/internal/profile"
)

// PurgeDelay leaves time to report and suspend an account that was deleted to escape a report.
const PurgeDelay = 21 * 24 * time.Hour

// Delete hides the account at once, revokes its tokens, and removes its photos, selfies, coordinates and contacts.
func (s *Service) Delete(ctx context.Context, userID uuid.UUID) error {
	var batch events.Batch
	err := database.UpdateUser(s.DB.WithContext(ctx), userID, func(tx *gorm.DB) error {
		// The conversations end first, while the member's shield can still say what each partner may read.
		partners, err := s.Privacy.LoadConversationPartners(tx, userID)
		if err != nil {
			return err
		}
		for _, pair := range partners {
			if err := match.EndRelationship(tx, pair, &batch); err != nil {
				return err
			}
		}
		return runSteps(tx, userID,
			s.Chat.DeleteWithheldRequests, s.Photos.DeleteAll, s.Verifications.WithdrawPending, profile.Unpublish,
			privacy.DeleteContacts, billing.DeleteSubscription, match.CarryOverBlocks, s.Auth.MarkDeleted)
	})
	if err != nil {
		return err
	}
	batch.AddSessionCheck(userID)
	s.Events.Publish(&batch)
	s.Tasks.EnqueueObjectDeletion(ctx)
	return nil
}

// PurgeDeleted removes the rest of each account that was deleted at least PurgeDelay ago.
func (s *Service) PurgeDeleted(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	var userIDs []uuid.UUID
	if err := db.Model(&model.User{}).Where("deleted_at <= ?", s.Clock.Now().Add(-PurgeDelay)).Pluck("id", &userIDs).Error; err != nil {
		return err
	}
	var failures []error
	for _, userID := range userIDs {
		failures = append(failures, database.UpdateUser(db, userID, func(tx *gorm.DB) error {
			return runSteps(tx, userID, moderation.EraseEvidence, match.AnonymizeBlocks, s.Auth.PurgeUser)
		}))
	}
	return errors.Join(failures...)
}

func runSteps(tx *gorm.DB, userID uuid.UUID, steps ...func(*gorm.DB, uuid.UUID) error) error {
	for _, step := range steps {
		if err := step(tx, userID); err != nil {
			return err
		}
	}
	return nil
}
