package auth

import (
	"database/sql"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kurinji/server/internal/database"
	"kurinji/server/internal/model"
)

// linkedAccounts selects an account and those that share an identifier with it: a deleted account and
// its successor. A suspension applies to all of them, so deleting an account does not escape it.
const linkedAccounts = `id IN (
	SELECT linked.id FROM users account
	JOIN users linked ON linked.email_hash = account.email_hash OR linked.phone_hash = account.phone_hash
	WHERE account.id = @id)`

// ListLinkedAccountIDs returns the accounts that a suspension of the user applies to, the user's among them.
func ListLinkedAccountIDs(db *gorm.DB, userID uuid.UUID) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	err := db.Model(&model.User{}).Where(linkedAccounts, sql.Named("id", userID)).Pluck("id", &userIDs).Error
	return userIDs, err
}

// Suspend suspends an account until the given time, or permanently when it is nil. It never shortens a suspension.
func (s *Service) Suspend(tx *gorm.DB, userID uuid.UUID, until *time.Time) error {
	return tx.Exec(`
		UPDATE users SET suspended_at = @now, suspended_until = @until,
			status = CASE status WHEN 'deleted' THEN status ELSE 'suspended' END
		WHERE (suspended_at IS NULL OR suspended_until < COALESCE(CAST(@until AS timestamptz), 'infinity')) AND `+linkedAccounts,
		map[string]any{"id": userID, "now": s.Clock.Now(), "until": until}).Error
}

// LiftSuspension ends a suspension, or returns gorm.ErrRecordNotFound when there is none.
func LiftSuspension(tx *gorm.DB, userID uuid.UUID) error {
	err := tx.Exec(`
		DELETE FROM carried_suspensions USING users
		WHERE users.id = ? AND identifier_hash IN (users.email_hash, users.phone_hash)`, userID).Error
	if err != nil {
		return err
	}
	return database.RequireAffectedRow(tx.Exec(`
		UPDATE users SET suspended_at = NULL, suspended_until = NULL,
			status = CASE status WHEN 'deleted' THEN status ELSE 'active' END
		WHERE suspended_at IS NOT NULL AND `+linkedAccounts, map[string]any{"id": userID}))
}

// inheritSuspension suspends an account that takes over the identifier of a suspended one, deleted or purged.
func (s *Service) inheritSuspension(tx *gorm.DB, userID uuid.UUID, identifierHash []byte) error {
	var longest struct{ SuspendedUntil *time.Time }
	result := tx.Raw(`
		SELECT suspended_until FROM (
			SELECT suspended_until FROM users WHERE suspended_at IS NOT NULL AND (email_hash = @hash OR phone_hash = @hash)
			UNION ALL
			SELECT suspended_until FROM carried_suspensions WHERE identifier_hash = @hash
		) suspensions
		WHERE suspended_until IS NULL OR suspended_until > @now
		ORDER BY suspended_until DESC NULLS FIRST LIMIT 1`,
		map[string]any{"hash": identifierHash, "now": s.Clock.Now()}).Find(&longest)
	if result.RowsAffected == 0 {
		return result.Error
	}
	return s.Suspend(tx, userID, longest.SuspendedUntil)
}
