// Package profile owns a member's profile, and builds everything that other members see of it.
package profile

import (
	"cmp"
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/database"
	"kurinji/server/internal/events"
	"kurinji/server/internal/keyring"
	"kurinji/server/internal/model"
	"kurinji/server/internal/privacy"
)

// Service owns the profiles.
type Service struct {
	DB      *gorm.DB
	Clock   clockwork.Clock
	Keyring *keyring.Keyring
	Privacy *privacy.Service
	Events  *events.Bus
}

// FindOwnProfile returns the member's profile, or nil before onboarding has saved one.
func (s *Service) FindOwnProfile(ctx context.Context, userID uuid.UUID) (*apitypes.OwnProfile, error) {
	var profiles []model.Profile
	if err := s.DB.WithContext(ctx).Find(&profiles, "user_id = ?", userID).Error; err != nil || len(profiles) == 0 {
		return nil, err
	}
	profile := profiles[0]
	return &apitypes.OwnProfile{
		Fields:         toProfileInput(profile),
		Age:            model.CalculateAge(profile.BirthDate, s.Clock.Now()),
		IsVerified:     profile.Verified,
		IsPublished:    profile.IsPublished,
		HasCoordinates: profile.GetCoordinates() != nil,
	}, nil
}

// Save creates or replaces the member's profile.
func (s *Service) Save(ctx context.Context, userID uuid.UUID, input apitypes.ProfileInput) error {
	if err := validateInput(input); err != nil {
		return err
	}
	return database.UpdateUser(s.DB.WithContext(ctx), userID, func(tx *gorm.DB) error {
		previous, err := s.loadOrInitialize(tx, userID)
		if err != nil {
			return err
		}
		profile := applyInput(previous, input)
		if profile.Location, err = applyCity(previous.Location, input.City); err != nil {
			return err
		}
		return s.storeProfile(tx, previous, profile)
	})
}

// Publish ends onboarding. Until then nobody sees the member, and the member sees nobody.
func (s *Service) Publish(ctx context.Context, userID uuid.UUID) error {
	return s.updateProfile(ctx, userID, func(tx *gorm.DB, profile *model.Profile) error {
		member, err := s.Privacy.LoadMember(tx, userID)
		if err != nil {
			return err
		}
		if !member.HasVisiblePhoto {
			return privacy.ErrPhotoRequired
		}
		profile.IsPublished = true
		return nil
	})
}

func (s *Service) loadOrInitialize(tx *gorm.DB, userID uuid.UUID) (model.Profile, error) {
	var profile model.Profile
	if err := tx.Take(&profile, "user_id = ?", userID).Error; !errors.Is(err, gorm.ErrRecordNotFound) {
		return profile, err
	}
	var user model.User
	if err := tx.Take(&user, "id = ?", userID).Error; err != nil {
		return profile, err
	}
	return model.Profile{UserID: userID, BirthDate: *user.BirthDate, ActivityRank: model.NewActivityRank(s.Clock.Now())}, nil
}

func (s *Service) updateProfile(ctx context.Context, userID uuid.UUID, update func(tx *gorm.DB, profile *model.Profile) error) error {
	return database.UpdateUser(s.DB.WithContext(ctx), userID, func(tx *gorm.DB) error {
		var previous model.Profile
		if result := tx.Find(&previous, "user_id = ?", userID); result.RowsAffected == 0 {
			return cmp.Or[error](result.Error, privacy.ErrProfileRequired)
		}
		profile := previous
		if err := update(tx, &profile); err != nil {
			return err
		}
		return s.storeProfile(tx, previous, profile)
	})
}

func (s *Service) storeProfile(tx *gorm.DB, previous, profile model.Profile) error {
	if err := s.checkLocationChange(tx, previous, profile); err != nil {
		return err
	}
	profile.SearchPosition = profile.GetSearchPosition()
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&profile).Error
}
