package verification

import (
	"context"
	"math/rand/v2"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/database"
	"kurinji/server/internal/media"
	"kurinji/server/internal/model"
	"kurinji/server/internal/photo"
	"kurinji/server/internal/privacy"
)

const gestureLifetime = 10 * time.Minute

var (
	gestures = []apitypes.Gesture{
		apitypes.GestureLeftTwoFingers, apitypes.GestureRightThreeFingers, apitypes.GestureLeftThumbUp, apitypes.GestureRightThumbUp,
		apitypes.GestureLeftOpenPalm, apitypes.GestureRightFist, apitypes.GestureLeftHandOnEar, apitypes.GestureRightHandUnderChin,
	}

	errGestureExpired = apperror.New(apitypes.ErrorCodeGestureExpired, "no gesture was issued in the last 10 minutes")
)

// IssueGesture picks a random gesture. It repeats one that is still valid, so that nobody can ask until
// the gesture matches a photo that they already have.
func (s *Service) IssueGesture(ctx context.Context, userID uuid.UUID) (apitypes.IssuedGesture, error) {
	now := s.Clock.Now()
	var challenge model.GestureChallenge
	err := database.UpdateUser(s.DB.WithContext(ctx), userID, func(tx *gorm.DB) error {
		if _, err := submissionQuota.Check(tx, userID, now); err != nil {
			return err
		}
		if err := tx.Find(&challenge, "user_id = ?", userID).Error; err != nil || now.Before(challenge.ExpiresAt) {
			return err
		}
		challenge = model.GestureChallenge{UserID: userID, Gesture: gestures[rand.IntN(len(gestures))], ExpiresAt: now.Add(gestureLifetime)}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&challenge).Error
	})
	return apitypes.IssuedGesture{Gesture: challenge.Gesture, ExpiresAt: challenge.ExpiresAt}, err
}

// Submit queues a selfie for review, in place of any pending one.
func (s *Service) Submit(ctx context.Context, userID uuid.UUID, upload []byte) (apitypes.VerificationStatus, error) {
	selfie, err := media.ConvertToJPEG(ctx, upload)
	if err != nil {
		return apitypes.VerificationStatus{}, err
	}
	imageKey := media.NewKey()
	if err := s.Selfies.Stage(ctx, map[string][]byte{imageKey: selfie}); err != nil {
		return apitypes.VerificationStatus{}, err
	}
	err = database.UpdateUser(s.DB.WithContext(ctx), userID, func(tx *gorm.DB) error {
		if err := s.WithdrawPending(tx, userID); err != nil {
			return err
		}
		if err := s.insertVerification(tx, userID, imageKey); err != nil {
			return err
		}
		return s.Selfies.Keep(tx, imageKey)
	})
	if err != nil {
		return apitypes.VerificationStatus{}, err
	}
	s.Tasks.EnqueueObjectDeletion(ctx)
	return s.GetStatus(ctx, userID)
}

func (s *Service) insertVerification(tx *gorm.DB, userID uuid.UUID, imageKey string) error {
	now := s.Clock.Now()
	usageCount, err := submissionQuota.Check(tx, userID, now)
	if err != nil {
		return err
	}
	var challenge model.GestureChallenge
	if err := tx.Clauses(clause.Returning{}).Delete(&challenge, "user_id = ?", userID).Error; err != nil {
		return err
	}
	if !now.Before(challenge.ExpiresAt) {
		return errGestureExpired
	}
	photos, err := photo.ListPhotos(tx, userID)
	if err != nil {
		return err
	}
	if photos = slices.DeleteFunc(photos, photo.IsPrivate); len(photos) == 0 {
		return privacy.ErrPhotoRequired
	}
	if err := submissionQuota.Consume(tx, userID, now); err != nil {
		return err
	}
	return tx.Create(&model.Verification{
		ID: uuid.New(), UserID: userID, Gesture: challenge.Gesture, ImageKey: &imageKey, AttemptNumber: usageCount + 1,
		PhotoIDs: photo.ListIDs(photos), State: apitypes.VerificationStateSubmitted, CreatedAt: now,
	}).Error
}
