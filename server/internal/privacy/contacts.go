package privacy

import (
	"bytes"
	"context"
	"encoding/hex"
	"slices"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"kurinji/server/internal/database"
	"kurinji/server/internal/model"
)

// ReplaceContactHashes stores the phone numbers that the contacts rule admits. It never reports which are members.
func (s *Service) ReplaceContactHashes(ctx context.Context, userID uuid.UUID, digests []string) error {
	hashes, err := s.hashDigests(digests)
	if err != nil {
		return err
	}
	return database.UpdateUser(s.DB.WithContext(ctx), userID, func(tx *gorm.DB) error {
		if err := deleteContactHashes(tx, userID); err != nil {
			return err
		}
		return tx.Exec("INSERT INTO contact_hashes (user_id, hash) SELECT ?, unnest(?::bytea[])", userID, pq.ByteaArray(hashes)).Error
	})
}

// DeleteContacts removes everything that the member uploaded about other people.
func DeleteContacts(tx *gorm.DB, userID uuid.UUID) error {
	if err := deleteContactHashes(tx, userID); err != nil {
		return err
	}
	return tx.Delete(&model.DenylistEntry{}, "user_id = ?", userID).Error
}

func deleteContactHashes(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Exec("DELETE FROM contact_hashes WHERE user_id = ?", userID).Error
}

// hashDigests converts the app's SHA-256 digests to keyed hashes, sorted and without repeats.
func (s *Service) hashDigests(digests []string) ([][]byte, error) {
	hashes := make([][]byte, len(digests))
	for index, digest := range digests {
		decoded, err := hex.DecodeString(digest)
		if err != nil {
			return nil, err
		}
		hashes[index] = s.Keyring.Hash(decoded)
	}
	slices.SortFunc(hashes, bytes.Compare)
	return slices.CompactFunc(hashes, bytes.Equal), nil
}
