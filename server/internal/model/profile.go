package model

import (
	"cmp"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/geo"
)

// Location is where a member lives. A typed town has no id and no centre.
type Location struct {
	Country       string
	City          string
	CityID        *int32
	CityLatitude  *float64
	CityLongitude *float64
	Latitude      *float64
	Longitude     *float64
}

// GetCoordinates returns the rounded device position, or nil.
func (l Location) GetCoordinates() *geo.Point {
	return geo.NewOptionalPoint(l.Latitude, l.Longitude)
}

// GetCityCenter returns the centre of the city, or nil.
func (l Location) GetCityCenter() *geo.Point {
	return geo.NewOptionalPoint(l.CityLatitude, l.CityLongitude)
}

// GetPosition returns the point that distances are measured from, or nil.
func (l Location) GetPosition() *geo.Point {
	return cmp.Or(l.GetCoordinates(), l.GetCityCenter())
}

// SearchPosition is a Location's position in the form that the distance filter reads.
type SearchPosition struct {
	GridCell  *int
	PositionX *float64
	PositionY *float64
	PositionZ *float64
}

// GetSearchPosition derives the columns for the distance filter.
func (l Location) GetSearchPosition() SearchPosition {
	position := l.GetPosition()
	if position == nil {
		return SearchPosition{}
	}
	x, y, z := position.UnitVector()
	return SearchPosition{GridCell: new(position.GridCell()), PositionX: &x, PositionY: &y, PositionZ: &z}
}

// Traits are the fields that compatibility is computed from.
type Traits struct {
	Intent            apitypes.Intent
	Languages         TextArray[apitypes.Language]
	HeritageRegions   TextArray[apitypes.HeritageRegion]
	Religion          *apitypes.Religion
	Diet              *apitypes.Diet
	MarriageTimeline  *apitypes.MarriageTimeline
	FamilyInvolvement *apitypes.FamilyInvolvement
}

// Profile is a member's dating profile.
type Profile struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	// ActivityRank orders Discover's candidates. See NewActivityRank.
	ActivityRank int64
	// BirthDate repeats the user's, so that the age filter needs no join.
	BirthDate    time.Time
	IsPublished  bool
	Verified     bool
	Gender       apitypes.Gender
	InterestedIn TextArray[apitypes.Gender]
	DisplayName  string
	Location
	SearchPosition
	Traits
	TamilFluency  *apitypes.TamilFluency
	Relocation    *apitypes.Relocation
	MaritalStatus *apitypes.MaritalStatus
	Children      *apitypes.Children
	Education     *apitypes.Education
	Occupation    *string
	HeightCm      *int
	FamilyValues  string
	About         string
	Prompts       []apitypes.Prompt `gorm:"serializer:json"`
}

// ActivityRanksPerDay is the size of the random part of an activity rank.
const ActivityRanksPerDay int64 = 1 << 32

// NewActivityRank returns the day of activeAt in the high bits and random low bits,
// so the order of Discover does not show when a member came online.
func NewActivityRank(activeAt time.Time) int64 {
	const secondsPerDay = 24 * 60 * 60
	return activeAt.Unix()/secondsPerDay*ActivityRanksPerDay + rand.Int64N(ActivityRanksPerDay)
}

// Photo is a profile photo.
type Photo struct {
	ID       uuid.UUID
	UserID   uuid.UUID
	ClientID string
	// StorageKey is the prefix of the keys of the clear sizes.
	StorageKey string
	BlurKey    string
	Visibility apitypes.PhotoVisibility
	SortOrder  int
	// IsReviewed is set when a reviewer matched the photo to an approved selfie.
	IsReviewed bool
	CreatedAt  time.Time
}

// StorageDeletion is a stored object that must be deleted once DueAt has passed.
type StorageDeletion struct {
	Bucket string `gorm:"primaryKey"`
	Key    string `gorm:"primaryKey"`
	DueAt  time.Time
}
