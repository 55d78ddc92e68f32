package auth

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/model"
)

// MarkDeleted closes an account, revokes its sessions and frees its identifiers for a new account.
func (s *Service) MarkDeleted(tx *gorm.DB, userID uuid.UUID) error {
	err := tx.Model(&model.User{ID: userID}).
		Updates(map[string]any{"status": apitypes.AccountStatusDeleted, "deleted_at": s.Clock.Now(), "email": nil, "phone": nil}).Error
	if err != nil {
		return err
	}
	return revokeSessions(tx, userID)
}

// PurgeUser removes a deleted account and, by cascade, its data. A suspension stays behind under the identifiers' hashes.
func (s *Service) PurgeUser(tx *gorm.DB, userID uuid.UUID) error {
	err := tx.Exec(`
		INSERT INTO carried_suspensions (identifier_hash, suspended_until)
		SELECT hash, suspended_until FROM users, unnest(ARRAY[email_hash, phone_hash]) hash
		WHERE id = ? AND hash IS NOT NULL AND suspended_at IS NOT NULL AND (suspended_until IS NULL OR suspended_until > ?)
		ON CONFLICT (identifier_hash) DO UPDATE SET suspended_until = excluded.suspended_until`, userID, s.Clock.Now()).Error
	if err != nil {
		return err
	}
	return tx.Delete(&model.User{ID: userID}).Error
}
