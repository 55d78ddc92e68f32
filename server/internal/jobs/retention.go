package jobs

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kurinji/server/internal/account"
	"kurinji/server/internal/auth"
	"kurinji/server/internal/billing"
	"kurinji/server/internal/database"
	"kurinji/server/internal/media"
	"kurinji/server/internal/profile"
	"kurinji/server/internal/ratelimit"
	"kurinji/server/internal/verification"
)

const (
	retentionInterval = 5 * time.Minute
	// retentionTimeout keeps a stalled call from holding the lock until a selfie has outlived its hour.
	retentionTimeout = 20 * time.Minute
	retentionLockID  = 1
)

// Retention does all time-driven work from PostgreSQL alone, so its promises hold when Redis loses a task.
type Retention struct {
	DB            *gorm.DB
	Clock         clockwork.Clock
	Logger        *slog.Logger
	Accounts      *account.Service
	Auth          *auth.Service
	Verifications *verification.Service
	Profiles      *profile.Service
	Billing       *billing.Service
	Stores        media.Stores
}

// Run calls RunOnce at start and then every five minutes, until ctx is cancelled.
func (r *Retention) Run(ctx context.Context) {
	for {
		if err := r.RunOnce(ctx); err != nil && ctx.Err() == nil {
			r.Logger.Error("retention run failed", "error", database.RedactError(err))
		}
		select {
		case <-time.After(retentionInterval):
		case <-ctx.Done():
			return
		}
	}
}

// RunOnce does everything that is due, unless another instance is doing so. A failed step does not stop the others.
func (r *Retention) RunOnce(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, retentionTimeout)
	defer cancel()
	db := r.DB.WithContext(ctx)
	return db.Transaction(func(lockHolder *gorm.DB) error {
		var hasLock bool
		if err := lockHolder.Raw("SELECT pg_try_advisory_xact_lock(?)", retentionLockID).Find(&hasLock).Error; err != nil || !hasLock {
			return err
		}
		return errors.Join(
			r.Verifications.ExpireUnreviewed(ctx),
			r.Stores.DeleteDue(ctx),
			r.Accounts.PurgeDeleted(ctx),
			r.Auth.DeleteExpired(ctx),
			ratelimit.DeleteExpiredUsages(db, r.Clock.Now()),
			r.Billing.ReverifyReceipts(ctx),
			r.Billing.WarnOfLapses(ctx),
			r.Profiles.UpdateActivityRanks(ctx))
	})
}

// GetOldestOverdueAge returns how long the longest-overdue file or account has been waiting for deletion.
func (r *Retention) GetOldestOverdueAge(ctx context.Context) (time.Duration, error) {
	now := r.Clock.Now()
	var oldestDueAt time.Time
	err := r.DB.WithContext(ctx).Raw(`SELECT LEAST(
		?::timestamptz,
		(SELECT min(due_at) FROM storage_deletions),
		(SELECT min(created_at) FROM verifications WHERE state = 'submitted') + make_interval(secs => ?),
		(SELECT min(deleted_at) FROM users) + make_interval(secs => ?))`,
		now, verification.UnreviewedRetention.Seconds(), account.PurgeDelay.Seconds()).Find(&oldestDueAt).Error
	return now.Sub(oldestDueAt), err
}
