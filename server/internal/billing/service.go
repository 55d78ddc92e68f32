// Package billing turns store receipts into subscriptions and decides who has Plus.
package billing

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/database"
	"kurinji/server/internal/model"
	"kurinji/server/internal/tasks"
)

const (
	gracePeriod   = 7 * 24 * time.Hour
	warningPeriod = 3 * 24 * time.Hour
)

var errReceiptTaken = apperror.ForField("receipt", apitypes.ErrorCodeReceiptTaken, "receipt belongs to another account")

// Service owns the subscriptions.
type Service struct {
	DB       *gorm.DB
	Clock    clockwork.Clock
	Verifier ReceiptVerifier
	Tasks    *tasks.Queue
}

// HasPlus evaluates the plan at read time, so a lapse needs no write. endsAt is nil without a subscription.
func HasPlus(endsAt *time.Time, now time.Time) bool {
	return endsAt != nil && now.Before(*endsAt)
}

// GetSubscription returns the member's plan.
func (s *Service) GetSubscription(ctx context.Context, userID uuid.UUID) (apitypes.Subscription, error) {
	var stored model.Subscription
	if err := s.DB.WithContext(ctx).Find(&stored, "user_id = ?", userID).Error; err != nil {
		return apitypes.Subscription{}, err
	}
	now := s.Clock.Now()
	if !HasPlus(&stored.EndsAt, now) {
		return apitypes.Subscription{Plan: apitypes.PlanFree}, nil
	}
	subscription := apitypes.Subscription{
		Plan:             apitypes.PlanPlus,
		Status:           &stored.Status,
		CurrentPeriodEnd: &stored.CurrentPeriodEnd,
		IsEndingSoon:     isEndingSoon(stored, now),
	}
	if stored.Status != apitypes.SubscriptionStatusActive || now.After(stored.CurrentPeriodEnd) {
		subscription.EndsAt = &stored.EndsAt
	}
	return subscription, nil
}

// SubmitReceipt verifies a receipt and stores the subscription that it proves.
func (s *Service) SubmitReceipt(ctx context.Context, userID uuid.UUID, receipt string) error {
	purchase, err := s.Verifier.VerifyReceipt(ctx, userID, receipt)
	if err != nil {
		return err
	}
	endsAt := purchase.CurrentPeriodEnd
	if purchase.Status != apitypes.SubscriptionStatusCancelled {
		endsAt = endsAt.Add(gracePeriod)
	}

	err = database.UpdateUser(s.DB.WithContext(ctx), userID, func(tx *gorm.DB) error {
		var current model.Subscription
		if err := tx.Find(&current, "user_id = ?", userID).Error; err != nil {
			return err
		}
		// Restoring an old purchase must not end a newer one.
		if current.ProviderSubID != purchase.ProviderSubID && current.EndsAt.After(endsAt) {
			return nil
		}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&model.Subscription{
			UserID: userID, Plan: apitypes.PlanPlus, Status: purchase.Status, ProviderSubID: purchase.ProviderSubID,
			Receipt: receipt, CurrentPeriodEnd: purchase.CurrentPeriodEnd, EndsAt: endsAt,
			VerifiedAt: s.Clock.Now(), LastWarning: current.LastWarning,
		}).Error
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return errReceiptTaken
	}
	return err
}

// MarkLapseApplied records that the settings of a lapsed subscription have been reset.
func MarkLapseApplied(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	return tx.Model(&model.Subscription{}).Where("user_id = ? AND ends_at <= ?", userID, now).Update("plan", apitypes.PlanFree).Error
}

// DeleteSubscription frees the member's receipt for use on another account.
func DeleteSubscription(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Delete(&model.Subscription{}, "user_id = ?", userID).Error
}

func isEndingSoon(subscription model.Subscription, now time.Time) bool {
	return subscription.EndsAt.Sub(now) <= warningPeriod
}
