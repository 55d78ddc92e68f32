package photo

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kurinji/server/internal/database"
	"kurinji/server/internal/model"
)

// Delete removes one of the owner's photos.
func (s *Service) Delete(ctx context.Context, ownerID, photoID uuid.UUID) error {
	err := database.UpdateUser(s.DB.WithContext(ctx), ownerID, func(tx *gorm.DB) error {
		var photo model.Photo
		if err := tx.Take(&photo, "id = ? AND user_id = ?", photoID, ownerID).Error; err != nil {
			return err
		}
		if err := s.deletePhoto(tx, photo); err != nil {
			return err
		}
		err := tx.Exec("UPDATE photos SET sort_order = sort_order - 1 WHERE user_id = ? AND sort_order > ?", ownerID, photo.SortOrder).Error
		if err != nil {
			return err
		}
		return updateBadge(tx, ownerID)
	})
	if err != nil {
		return err
	}
	s.Tasks.EnqueueObjectDeletion(ctx)
	return s.Privacy.NotifyAudience(ctx, ownerID)
}

// DeleteAll removes every photo of a member whose account is being deleted.
func (s *Service) DeleteAll(tx *gorm.DB, ownerID uuid.UUID) error {
	photos, err := ListPhotos(tx, ownerID)
	if err != nil {
		return err
	}
	for _, photo := range photos {
		if err := s.deletePhoto(tx, photo); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) deletePhoto(tx *gorm.DB, photo model.Photo) error {
	if err := tx.Delete(&photo).Error; err != nil {
		return err
	}
	return s.Store.ScheduleDeletion(tx, listKeys(photo)...)
}
