package model

import (
	"time"

	"github.com/google/uuid"

	"kurinji/server/internal/apitypes"
)

// AccountState is the stored status of a user.
type AccountState struct {
	Status apitypes.AccountStatus
	// SuspendedUntil is nil for a permanent suspension.
	SuspendedUntil *time.Time
}

// GetStatus returns the status at the given time, so a suspension ends without a write.
func (s AccountState) GetStatus(now time.Time) apitypes.AccountStatus {
	if s.Status == apitypes.AccountStatusSuspended && s.SuspendedUntil != nil && !now.Before(*s.SuspendedUntil) {
		return apitypes.AccountStatusActive
	}
	return s.Status
}

// User is an account. After deletion it keeps the identifiers' hashes until the purge.
type User struct {
	ID   uuid.UUID
	Role apitypes.Role
	AccountState
	Email         *string
	Phone         *string
	EmailHash     []byte
	PhoneHash     []byte
	BirthDate     *time.Time
	Locale        apitypes.Locale
	IsPushEnabled bool
	SuspendedAt   *time.Time
	// CreatedAt is also when the member accepted the terms and consented.
	CreatedAt time.Time
	DeletedAt *time.Time
}

// CalculateAge returns the completed years on the UTC date of now. 29 February counts as 1 March.
func CalculateAge(birthDate, now time.Time) int {
	age := now.UTC().Year() - birthDate.Year()
	if now.Before(birthDate.AddDate(age, 0, 0)) {
		return age - 1
	}
	return age
}

// UserActivity holds the columns of a user that change constantly.
type UserActivity struct {
	UserID                uuid.UUID `gorm:"primaryKey"`
	LastActiveAt          time.Time
	DeliveredMessageCount int64
}

// SignInCode is the outstanding one-time code of an identifier.
type SignInCode struct {
	IdentifierHash []byte `gorm:"primaryKey"`
	CodeHash       []byte
	AttemptCount   int
	ExpiresAt      time.Time
}

// Session is one signed-in device.
type Session struct {
	ID                uuid.UUID
	UserID            uuid.UUID
	LastUsedTokenHash []byte
	PushToken         *string
	RefreshedAt       time.Time
}

// RefreshToken is one link in a session's chain of tokens.
type RefreshToken struct {
	Hash       []byte `gorm:"primaryKey"`
	ParentHash []byte
	SessionID  uuid.UUID
	CreatedAt  time.Time
}

// Subscription is a validated store receipt.
type Subscription struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	// Plan stays plus after EndsAt, until the member's settings have been reset.
	Plan             apitypes.Plan
	Status           apitypes.SubscriptionStatus
	ProviderSubID    string
	Receipt          string
	CurrentPeriodEnd time.Time
	// EndsAt is when Plus ends, grace period included.
	EndsAt      time.Time
	VerifiedAt  time.Time
	LastWarning string
}
