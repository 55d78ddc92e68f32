package model

import (
	"time"

	"github.com/google/uuid"

	"kurinji/server/internal/apitypes"
)

// GestureChallenge is the gesture that a member's next selfie must show.
type GestureChallenge struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	Gesture   apitypes.Gesture
	ExpiresAt time.Time
}

// Verification is a submitted gesture selfie. ImageKey is nil once the selfie is queued for deletion.
type Verification struct {
	ID            uuid.UUID
	CaseNumber    int `gorm:"->"`
	UserID        uuid.UUID
	Gesture       apitypes.Gesture
	ImageKey      *string
	AttemptNumber int
	// PhotoIDs are the photos at submission. A photo added later is neither shown nor counted as reviewed.
	PhotoIDs   []uuid.UUID `gorm:"column:photo_ids;serializer:json"`
	State      apitypes.VerificationState
	Reason     *apitypes.RejectionReason
	ReviewerID *uuid.UUID
	CreatedAt  time.Time
	ReviewedAt *time.Time
}

// Report is a complaint about a member. The purge of either account clears its id, Note and Evidence.
type Report struct {
	ID                    uuid.UUID
	CaseNumber            int `gorm:"->"`
	ReporterID            *uuid.UUID
	TargetID              *uuid.UUID
	Reason                apitypes.ReportReason
	IsUrgent              bool
	Note                  string
	Evidence              *apitypes.ReportEvidence `gorm:"serializer:json"`
	IncludesPrivatePhotos bool
	State                 apitypes.ReportState
	HasRemovedPhoto       bool
	CreatedAt             time.Time
	DecidedAt             *time.Time
}

// StaffLogEntry records one view or decision by staff.
type StaffLogEntry struct {
	StaffID   uuid.UUID
	Action    string
	ItemID    uuid.UUID
	Detail    string
	CreatedAt time.Time
}
