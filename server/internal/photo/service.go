// Package photo owns profile photos: upload, serving, access to private ones, and the verified badge.
package photo

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/database"
	"kurinji/server/internal/lists"
	"kurinji/server/internal/media"
	"kurinji/server/internal/model"
	"kurinji/server/internal/privacy"
	"kurinji/server/internal/tasks"
)

// Service owns the photos and photo access.
type Service struct {
	DB      *gorm.DB
	Clock   clockwork.Clock
	Privacy *privacy.Service
	Store   *media.Store
	Tasks   *tasks.Queue
}

// ListPhotos returns a member's photos in order.
func ListPhotos(db *gorm.DB, userID uuid.UUID) ([]model.Photo, error) {
	var photos []model.Photo
	err := db.Order("sort_order").Find(&photos, "user_id = ?", userID).Error
	return photos, err
}

// ListOwnPhotos returns the member's photos as the member sees them.
func (s *Service) ListOwnPhotos(ctx context.Context, userID uuid.UUID) ([]apitypes.OwnPhoto, error) {
	photos, err := ListPhotos(s.DB.WithContext(ctx), userID)
	return lists.Map(photos, toOwnPhoto), err
}

// ListIDs returns the ids of photos.
func ListIDs(photos []model.Photo) []uuid.UUID {
	return lists.Map(photos, func(photo model.Photo) uuid.UUID { return photo.ID })
}

// FindByID returns the photo with the given id, or apperror.ErrNotFound.
func FindByID(photos []model.Photo, photoID uuid.UUID) (model.Photo, error) {
	index := slices.Index(ListIDs(photos), photoID)
	if index < 0 {
		return model.Photo{}, apperror.ErrNotFound
	}
	return photos[index], nil
}

// IsPrivate reports whether a photo needs its owner's approval.
func IsPrivate(photo model.Photo) bool {
	return photo.Visibility == apitypes.PhotoVisibilityPrivateApproval
}

// SetVisibility changes who sees one of the member's photos.
func (s *Service) SetVisibility(ctx context.Context, userID, photoID uuid.UUID, visibility apitypes.PhotoVisibility) error {
	result := s.DB.WithContext(ctx).Model(&model.Photo{}).Where("id = ? AND user_id = ?", photoID, userID).Update("visibility", visibility)
	if err := database.RequireAffectedRow(result); err != nil {
		return err
	}
	return s.Privacy.NotifyAudience(ctx, userID)
}

// Reorder puts the member's photos in the order of photoIDs, which must name each of them once.
func (s *Service) Reorder(ctx context.Context, userID uuid.UUID, photoIDs []uuid.UUID) error {
	return database.UpdateUser(s.DB.WithContext(ctx), userID, func(tx *gorm.DB) error {
		photos, err := ListPhotos(tx, userID)
		if err != nil {
			return err
		}
		isOmitted := func(photo model.Photo) bool { return !slices.Contains(photoIDs, photo.ID) }
		if len(photos) != len(photoIDs) || slices.ContainsFunc(photos, isOmitted) {
			return apperror.ForField("photoIds", apitypes.ErrorCodeInvalidValue, "photoIds must list every photo of the caller once")
		}
		return tx.Exec("UPDATE photos SET sort_order = array_position(?::uuid[], id) - 1 WHERE user_id = ?", pq.Array(photoIDs), userID).Error
	})
}

func toOwnPhoto(photo model.Photo) apitypes.OwnPhoto {
	return apitypes.OwnPhoto{ID: photo.ID, Visibility: photo.Visibility}
}
