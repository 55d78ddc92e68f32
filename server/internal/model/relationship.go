package model

import (
	"bytes"
	"time"

	"github.com/google/uuid"

	"kurinji/server/internal/apitypes"
)

// Like is one member's answer to another's profile. With Passed set it is not a like.
type Like struct {
	ID        uuid.UUID
	FromID    uuid.UUID
	ToID      uuid.UUID
	Passed    bool
	CreatedAt time.Time
}

// Match joins two members who liked each other. UserA is the lower id.
type Match struct {
	ID           uuid.UUID
	UserA        uuid.UUID
	UserB        uuid.UUID
	FirstMoverID *uuid.UUID
	CreatedAt    time.Time
	UnmatchedAt  *time.Time
}

// SortUserIDs returns the two ids in PostgreSQL's order.
func SortUserIDs(firstID, secondID uuid.UUID) (lowerID, higherID uuid.UUID) {
	if bytes.Compare(firstID[:], secondID[:]) < 0 {
		return firstID, secondID
	}
	return secondID, firstID
}

// PhotoAccessSource tells whether the owner or their auto-release rule decided.
type PhotoAccessSource string

// The values of PhotoAccessSource.
const (
	PhotoAccessSourceRequest PhotoAccessSource = "request"
	PhotoAccessSourceAuto    PhotoAccessSource = "auto"
)

// PhotoAccess is a viewer's access to an owner's private photos.
type PhotoAccess struct {
	OwnerID  uuid.UUID `gorm:"primaryKey"`
	ViewerID uuid.UUID `gorm:"primaryKey"`
	State    apitypes.PhotoAccessState
	Source   PhotoAccessSource
	// IsRequested is set once the viewer has asked, which shows their profile to the owner.
	IsRequested bool
	// WasGranted is set once the viewer has had access, which lets a moderator see the photos in their report.
	WasGranted bool
	// WasDenied is set once the owner has refused, so that asking again cannot trigger an auto-release.
	WasDenied bool
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`
}

// Block hides two members from each other. BlockedID is nil once that account is purged.
type Block struct {
	ID          uuid.UUID
	BlockerID   uuid.UUID
	BlockedID   *uuid.UUID
	DisplayName *string
	CreatedAt   time.Time
}
