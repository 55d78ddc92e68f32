package verification

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/database"
	"kurinji/server/internal/events"
	"kurinji/server/internal/model"
	"kurinji/server/internal/pagination"
	"kurinji/server/internal/photo"
	"kurinji/server/internal/stafflog"
)

// ListQueue returns a page of the pending verifications, oldest first.
func (s *Service) ListQueue(ctx context.Context, reviewerID uuid.UUID, cursor *string) (apitypes.VerificationQueue, error) {
	db := s.DB.WithContext(ctx)
	pending := db.Model(&model.Verification{}).Where("state = 'submitted'").Session(&gorm.Session{})
	summary, err := s.StaffLog.ViewQueue(db, reviewerID, "verifications", pending)
	if err != nil {
		return apitypes.VerificationQueue{}, err
	}
	items, nextCursor, err := pagination.List[model.Verification, apitypes.VerificationQueueItem]{
		Query:         pending,
		TimeColumn:    "created_at",
		IDColumn:      "id",
		IsOldestFirst: true,
		GetKey:        func(row model.Verification) pagination.Key { return pagination.Key{Time: row.CreatedAt, ID: row.ID} },
		Convert: pagination.ConvertEach(func(row model.Verification) apitypes.VerificationQueueItem {
			return apitypes.VerificationQueueItem{
				ID: row.ID, CaseNumber: row.CaseNumber, Gesture: row.Gesture, CreatedAt: row.CreatedAt,
				IsOpenedByColleague: slices.Contains(summary.ColleagueCaseIDs, row.ID),
			}
		}),
	}.ReadPage(s.Keyring, cursor)
	return apitypes.VerificationQueue{Items: items, NextCursor: nextCursor, TotalCount: summary.TotalCount, DecidedTodayCount: summary.DecidedTodayCount}, err
}

// GetCase returns what a reviewer needs to decide. It holds no name or user id.
func (s *Service) GetCase(ctx context.Context, reviewerID, verificationID uuid.UUID) (apitypes.VerificationCase, error) {
	verification, photos, err := s.openCase(ctx, reviewerID, verificationID, stafflog.ActionViewCase, "")
	return apitypes.VerificationCase{
		ID: verification.ID, CaseNumber: verification.CaseNumber, Gesture: verification.Gesture,
		CreatedAt: verification.CreatedAt, AttemptNumber: verification.AttemptNumber, PhotoIds: photo.ListIDs(photos),
	}, err
}

// ReadSelfie returns the selfie of a pending verification.
func (s *Service) ReadSelfie(ctx context.Context, reviewerID, verificationID uuid.UUID) ([]byte, error) {
	verification, _, err := s.openCase(ctx, reviewerID, verificationID, stafflog.ActionViewImage, "selfie")
	if err != nil {
		return nil, err
	}
	return s.Selfies.Read(ctx, *verification.ImageKey)
}

// ReadCasePhoto returns a profile photo of a pending verification in clear.
func (s *Service) ReadCasePhoto(ctx context.Context, reviewerID, verificationID, photoID uuid.UUID) ([]byte, error) {
	_, photos, err := s.openCase(ctx, reviewerID, verificationID, stafflog.ActionViewImage, photoID.String())
	if err != nil {
		return nil, err
	}
	casePhoto, err := photo.FindByID(photos, photoID)
	if err != nil {
		return nil, err
	}
	return s.Photos.ReadClearImage(ctx, casePhoto)
}

// Decide approves or rejects a pending verification, and deletes its selfie.
func (s *Service) Decide(ctx context.Context, reviewerID, verificationID uuid.UUID, decision apitypes.VerificationDecision) error {
	if !decision.IsApproved && decision.Reason == nil {
		return apperror.ForField("reason", apitypes.ErrorCodeRequired, "a rejection needs a reason")
	}
	db := s.DB.WithContext(ctx)
	var verification model.Verification
	if err := db.Take(&verification, "id = ?", verificationID).Error; err != nil {
		return err
	}
	err := database.UpdateUser(db, verification.UserID, func(tx *gorm.DB) error {
		if err := database.ForUpdate(tx).Take(&verification).Error; err != nil {
			return err
		}
		if verification.State != apitypes.VerificationStateSubmitted {
			return stafflog.ErrAlreadyDecided
		}
		return s.storeDecision(tx, reviewerID, verification, decision)
	})
	if err != nil {
		return err
	}
	s.Tasks.EnqueueObjectDeletion(ctx)
	var batch events.Batch
	batch.AddResourceChanged(verification.UserID, apitypes.ResourceMe)
	s.Events.Publish(&batch)
	return nil
}

func (s *Service) storeDecision(tx *gorm.DB, reviewerID uuid.UUID, verification model.Verification, decision apitypes.VerificationDecision) error {
	verification.ReviewerID, verification.ReviewedAt = &reviewerID, new(s.Clock.Now())
	verification.State, verification.Reason = apitypes.VerificationStateRejected, decision.Reason
	if decision.IsApproved {
		verification.State, verification.Reason = apitypes.VerificationStateApproved, nil
		photos, err := listCasePhotos(tx, verification)
		if err != nil {
			return err
		}
		if err := photo.MarkReviewed(tx, verification.UserID, photo.ListIDs(photos)); err != nil {
			return err
		}
	}
	if err := s.closeVerification(tx, verification); err != nil {
		return err
	}
	return s.StaffLog.Record(tx, reviewerID, stafflog.ActionDecide, verification.ID, string(verification.State))
}

// openCase loads a pending verification and logs the view.
func (s *Service) openCase(ctx context.Context, reviewerID, verificationID uuid.UUID, action stafflog.Action, detail string) (model.Verification, []model.Photo, error) {
	db := s.DB.WithContext(ctx)
	var verification model.Verification
	if err := db.Take(&verification, "id = ? AND state = 'submitted'", verificationID).Error; err != nil {
		return verification, nil, err
	}
	if err := s.StaffLog.Record(db, reviewerID, action, verificationID, detail); err != nil {
		return verification, nil, err
	}
	photos, err := listCasePhotos(db, verification)
	return verification, photos, err
}

// listCasePhotos returns the photos from the submission that still exist and are not private.
func listCasePhotos(db *gorm.DB, verification model.Verification) ([]model.Photo, error) {
	photos, err := photo.ListPhotos(db, verification.UserID)
	return slices.DeleteFunc(photos, func(candidate model.Photo) bool {
		return photo.IsPrivate(candidate) || !slices.Contains(verification.PhotoIDs, candidate.ID)
	}), err
}
