package photo

import (
	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"kurinji/server/internal/model"
)

// MarkReviewed records that a reviewer matched photos to an approved selfie, which earns the badge.
func MarkReviewed(tx *gorm.DB, ownerID uuid.UUID, photoIDs []uuid.UUID) error {
	err := tx.Model(&model.Photo{}).Where("user_id = ? AND id = ANY (?)", ownerID, pq.Array(photoIDs)).Update("is_reviewed", true).Error
	if err != nil {
		return err
	}
	return updateBadge(tx, ownerID)
}

// updateBadge keeps the badge only while a reviewed photo remains, however slowly the photos are replaced.
func updateBadge(tx *gorm.DB, ownerID uuid.UUID) error {
	return tx.Exec(`
		UPDATE profiles SET verified = EXISTS (SELECT FROM photos WHERE user_id = profiles.user_id AND is_reviewed)
		WHERE user_id = ?`, ownerID).Error
}
