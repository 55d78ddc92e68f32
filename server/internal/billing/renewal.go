package billing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/model"
	"kurinji/server/internal/push"
	"kurinji/server/internal/tasks"
)

const reverificationInterval = 6 * time.Hour

// ReverifyReceipts asks the store again about each current subscription, to learn of renewals and refunds.
func (s *Service) ReverifyReceipts(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	var subscriptions []model.Subscription
	if err := db.Find(&subscriptions, "verified_at <= ? AND ends_at > ?", now.Add(-reverificationInterval), now).Error; err != nil {
		return err
	}
	var failures []error
	for _, subscription := range subscriptions {
		err := s.SubmitReceipt(ctx, subscription.UserID, subscription.Receipt)
		if errors.Is(err, ErrInvalidReceipt) {
			err = db.Model(&subscription).Updates(map[string]any{"status": apitypes.SubscriptionStatusCancelled, "ends_at": now}).Error
		}
		failures = append(failures, err)
	}
	return errors.Join(failures...)
}

// WarnOfLapses sends one push on a failed payment, and one three days before Plus ends.
func (s *Service) WarnOfLapses(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	var subscriptions []model.Subscription
	err := db.Find(&subscriptions, "ends_at > ? AND (ends_at <= ? OR status = 'past_due')", now, now.Add(warningPeriod)).Error
	if err != nil {
		return err
	}
	for _, subscription := range subscriptions {
		warning := getWarningKey(subscription, now)
		if warning == subscription.LastWarning {
			continue
		}
		if err := db.Model(&subscription).Update("last_warning", warning).Error; err != nil {
			return err
		}
		s.Tasks.EnqueuePush(ctx, tasks.PushPayload{Kind: push.KindPlan, RecipientID: subscription.UserID, ActorID: subscription.UserID})
	}
	return nil
}

func getWarningKey(subscription model.Subscription, now time.Time) string {
	cause := "payment_failed"
	if isEndingSoon(subscription, now) {
		cause = "ending_soon"
	}
	return fmt.Sprintf("%s %s", cause, subscription.EndsAt.Format(time.DateOnly))
}
