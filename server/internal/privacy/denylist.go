package privacy

import (
	"bytes"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/database"
	"kurinji/server/internal/model"
	"kurinji/server/internal/pagination"
)

const (
	maxDenylistEntryCount = 1000
	insertBatchSize       = 1000
)

var errDenylistFull = apperror.ForField("entries", apitypes.ErrorCodeDenylistLimit,
	fmt.Sprintf("the denylist holds at most %d entries", maxDenylistEntryCount))

// AddDenylistEntries hides the member from whoever holds one of the identifiers, now or later.
// It reads no other account, so it cannot tell the member who has one.
func (s *Service) AddDenylistEntries(ctx context.Context, userID uuid.UUID, inputs []apitypes.DenylistEntryInput) error {
	return database.UpdateUser(s.DB.WithContext(ctx), userID, func(tx *gorm.DB) error {
		var fingerprints [][]byte
		if err := tx.Model(&model.DenylistEntry{}).Where("user_id = ?", userID).Pluck("fingerprint", &fingerprints).Error; err != nil {
			return err
		}
		var entries []model.DenylistEntry
		var entryHashes []model.DenylistHash
		for _, input := range inputs {
			hashes, err := s.hashDigests(input.Hashes)
			if err != nil {
				return err
			}
			entry := s.newDenylistEntry(userID, input.Label, hashes)
			if slices.ContainsFunc(fingerprints, func(other []byte) bool { return bytes.Equal(other, entry.Fingerprint) }) {
				continue
			}
			fingerprints = append(fingerprints, entry.Fingerprint)
			entries = append(entries, entry)
			for _, hash := range hashes {
				entryHashes = append(entryHashes, model.DenylistHash{UserID: userID, Hash: hash, EntryID: entry.ID})
			}
		}
		if len(fingerprints) > maxDenylistEntryCount {
			return errDenylistFull
		}
		if err := tx.CreateInBatches(entries, insertBatchSize).Error; err != nil {
			return err
		}
		return tx.CreateInBatches(entryHashes, insertBatchSize).Error
	})
}

// ListDenylistEntries returns a page of the member's entries, newest first.
func (s *Service) ListDenylistEntries(ctx context.Context, userID uuid.UUID, cursor *string) (apitypes.DenylistPage, error) {
	items, nextCursor, err := pagination.List[model.DenylistEntry, apitypes.DenylistEntry]{
		Query:      s.DB.WithContext(ctx).Where("user_id = ?", userID),
		TimeColumn: "created_at",
		IDColumn:   "id",
		GetKey: func(entry model.DenylistEntry) pagination.Key {
			return pagination.Key{Time: entry.CreatedAt, ID: entry.ID}
		},
		Convert: s.decryptEntries,
	}.ReadPage(s.Keyring, cursor)
	return apitypes.DenylistPage{Items: items, NextCursor: nextCursor}, err
}

// ListAllDenylistEntries returns every entry of the member, for their export.
func (s *Service) ListAllDenylistEntries(ctx context.Context, userID uuid.UUID) ([]*apitypes.DenylistEntry, error) {
	var entries []model.DenylistEntry
	if err := s.DB.WithContext(ctx).Order("created_at").Find(&entries, "user_id = ?", userID).Error; err != nil {
		return nil, err
	}
	return s.decryptEntries(entries)
}

// RemoveDenylistEntry removes one of the member's entries.
func (s *Service) RemoveDenylistEntry(ctx context.Context, userID, entryID uuid.UUID) error {
	return database.RequireAffectedRow(s.DB.WithContext(ctx).Delete(&model.DenylistEntry{}, "id = ? AND user_id = ?", entryID, userID))
}

func (s *Service) newDenylistEntry(userID uuid.UUID, label string, hashes [][]byte) model.DenylistEntry {
	return model.DenylistEntry{
		ID:             uuid.New(),
		UserID:         userID,
		Fingerprint:    s.Keyring.Hash(slices.Concat(hashes...)),
		EncryptedLabel: s.Keyring.Encrypt([]byte(label)),
		CreatedAt:      s.Clock.Now(),
	}
}

func (s *Service) decryptEntries(entries []model.DenylistEntry) ([]*apitypes.DenylistEntry, error) {
	items := make([]*apitypes.DenylistEntry, len(entries))
	for index, entry := range entries {
		label, err := s.Keyring.Decrypt(entry.EncryptedLabel)
		if err != nil {
			return nil, fmt.Errorf("decrypt denylist label: %w", err)
		}
		items[index] = &apitypes.DenylistEntry{ID: entry.ID, Label: string(label)}
	}
	return items, nil
}
