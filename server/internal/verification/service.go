// Package verification owns gesture selfies: the challenge, the submission, the review and the deletion.
package verification

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/database"
	"kurinji/server/internal/events"
	"kurinji/server/internal/keyring"
	"kurinji/server/internal/media"
	"kurinji/server/internal/model"
	"kurinji/server/internal/photo"
	"kurinji/server/internal/ratelimit"
	"kurinji/server/internal/stafflog"
	"kurinji/server/internal/tasks"
)

// UnreviewedRetention is how long a selfie waits for a reviewer before it is deleted.
const UnreviewedRetention = 7 * 24 * time.Hour

var submissionQuota = ratelimit.Quota{Name: "verification", Limit: 3, ErrorCode: apitypes.ErrorCodeVerificationLimit}

// Service owns the verifications.
type Service struct {
	DB       *gorm.DB
	Clock    clockwork.Clock
	Keyring  *keyring.Keyring
	Photos   *photo.Service
	Selfies  *media.Store
	StaffLog stafflog.Log
	Events   *events.Bus
	Tasks    *tasks.Queue
}

// GetStatus returns the state of the member's latest verification and what is left of the daily limit.
func (s *Service) GetStatus(ctx context.Context, userID uuid.UUID) (apitypes.VerificationStatus, error) {
	db := s.DB.WithContext(ctx)
	usageTimes, err := submissionQuota.ListUsageTimes(db, userID, s.Clock.Now())
	if err != nil {
		return apitypes.VerificationStatus{}, err
	}
	status := apitypes.VerificationStatus{State: apitypes.VerificationStateNone, RemainingSubmissionCount: submissionQuota.Limit - len(usageTimes)}
	if status.RemainingSubmissionCount == 0 {
		status.NextSubmissionAt = new(usageTimes[0].Add(ratelimit.QuotaWindow))
	}

	var latest model.Verification
	err = db.Order("case_number DESC").Take(&latest, "user_id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return status, nil
	}
	var isVerified bool
	err = errors.Join(err, db.Model(&model.Profile{}).Select("verified").Where("user_id = ?", userID).Find(&isVerified).Error)
	// An approval no longer counts once its photos have been replaced.
	if latest.State != apitypes.VerificationStateApproved || isVerified {
		status.State, status.Reason = latest.State, latest.Reason
	}
	return status, err
}

// ExpireUnreviewed deletes the selfies that nobody has reviewed within a week.
func (s *Service) ExpireUnreviewed(ctx context.Context) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return s.expireWhere(tx, "created_at <= ?", s.Clock.Now().Add(-UnreviewedRetention))
	})
}

// WithdrawPending removes the member's pending verification from the queue, and deletes its selfie.
func (s *Service) WithdrawPending(tx *gorm.DB, userID uuid.UUID) error {
	return s.expireWhere(tx, "user_id = ?", userID)
}

func (s *Service) expireWhere(tx *gorm.DB, condition string, value any) error {
	var verifications []model.Verification
	if err := database.ForUpdate(tx).Where("state = 'submitted'").Find(&verifications, condition, value).Error; err != nil {
		return err
	}
	for _, verification := range verifications {
		verification.State = apitypes.VerificationStateExpired
		if err := s.closeVerification(tx, verification); err != nil {
			return err
		}
	}
	return nil
}

// closeVerification stores the outcome and, in the same transaction, makes the selfie due for deletion.
func (s *Service) closeVerification(tx *gorm.DB, verification model.Verification) error {
	if err := s.Selfies.ScheduleDeletion(tx, *verification.ImageKey); err != nil {
		return err
	}
	verification.ImageKey = nil
	return tx.Select("state", "reason", "image_key", "reviewer_id", "reviewed_at").Updates(&verification).Error
}
