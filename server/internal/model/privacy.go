package model

import (
	"time"

	"github.com/google/uuid"

	"kurinji/server/internal/apitypes"
)

// PrivacySettings are a member's stored choices. The privacy package applies the plan to them.
type PrivacySettings struct {
	UserID          uuid.UUID `gorm:"primaryKey"`
	ContactRule     apitypes.ContactRule
	FirstMove       bool
	MessageApproval bool
	GeoShield       apitypes.GeoShield
	// PreviousGeoShield is the free mode that a radius returns to when Plus ends.
	PreviousGeoShield apitypes.GeoShield
	GeoRadiusKm       int
	GhostMode         bool
	Incognito         bool
	HideOnline        bool
	AutoRelease       apitypes.AutoRelease
	AutoReleaseN      int
	Paused            bool
	PauseOnLapse      bool
}

// DenylistEntry is one person from whom a member is hidden.
type DenylistEntry struct {
	ID     uuid.UUID
	UserID uuid.UUID
	// Fingerprint covers the entry's hashes, so adding the same person twice makes one entry.
	Fingerprint    []byte
	EncryptedLabel []byte
	CreatedAt      time.Time
}

// DenylistHash is the keyed hash of one identifier of a DenylistEntry.
type DenylistHash struct {
	UserID  uuid.UUID
	Hash    []byte
	EntryID uuid.UUID
}
