package profile

import (
	"context"
	"reflect"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/geo"
	"kurinji/server/internal/model"
	"kurinji/server/internal/privacy"
	"kurinji/server/internal/ratelimit"
)

// The limit slows down anyone who moves about to locate another member or to probe a Geo-Shield.
var locationQuota = ratelimit.Quota{Name: "location_change", Limit: 10, ErrorCode: apitypes.ErrorCodeLocationLimit}

// UpdateCoordinates stores the member's position. Exact coordinates are never stored.
func (s *Service) UpdateCoordinates(ctx context.Context, userID uuid.UUID, coordinates apitypes.Coordinates) error {
	rounded := geo.Point(coordinates).Round()
	return s.updateProfile(ctx, userID, func(_ *gorm.DB, profile *model.Profile) error {
		profile.Latitude, profile.Longitude = &rounded.Latitude, &rounded.Longitude
		return nil
	})
}

// ClearCoordinates removes the member's position, which never counts against the daily limit.
func (s *Service) ClearCoordinates(ctx context.Context, userID uuid.UUID) error {
	return s.updateProfile(ctx, userID, func(_ *gorm.DB, profile *model.Profile) error {
		profile.Latitude, profile.Longitude = nil, nil
		return nil
	})
}

// Unpublish removes a deleted account's profile from Discover's indexes, with its coordinates.
func Unpublish(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Exec(`
		UPDATE profiles SET is_published = false, latitude = NULL, longitude = NULL,
			grid_cell = NULL, position_x = NULL, position_y = NULL, position_z = NULL
		WHERE user_id = ?`, userID).Error
}

func (s *Service) checkLocationChange(tx *gorm.DB, previous, profile model.Profile) error {
	if profile.GetPosition() == nil {
		member, err := s.Privacy.LoadMember(tx, profile.UserID)
		if err != nil {
			return err
		}
		if member.Settings.GeoShield == apitypes.GeoShieldRadius {
			return privacy.ErrLocationRequired
		}
	}
	hasNewCity := !reflect.DeepEqual(getCity(previous.Location), getCity(profile.Location))
	hasNewCoordinates := profile.GetCoordinates() != nil && !reflect.DeepEqual(previous.GetCoordinates(), profile.GetCoordinates())
	// An unpublished member sees nobody, so corrections during onboarding are free.
	if previous.IsPublished && (hasNewCity || hasNewCoordinates) {
		return locationQuota.Consume(tx, profile.UserID, s.Clock.Now())
	}
	return nil
}
