package database

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// LockUser serialises the transactions that write about one user.
func LockUser(tx *gorm.DB, userID uuid.UUID) error {
	return LockPair(tx, userID, userID)
}

// LockPair serialises the transactions that write about either user. The fixed order prevents deadlocks.
func LockPair(tx *gorm.DB, firstID, secondID uuid.UUID) error {
	return tx.Exec("SELECT FROM users WHERE id IN (?, ?) ORDER BY id FOR NO KEY UPDATE", firstID, secondID).Error
}

// UpdateUser runs update in a transaction that holds the user's lock.
func UpdateUser(db *gorm.DB, userID uuid.UUID, update func(tx *gorm.DB) error) error {
	return db.Transaction(func(tx *gorm.DB) error {
		if err := LockUser(tx, userID); err != nil {
			return err
		}
		return update(tx)
	})
}

// ForUpdate makes the next query of tx lock the rows that it reads.
func ForUpdate(tx *gorm.DB) *gorm.DB {
	return tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate})
}
