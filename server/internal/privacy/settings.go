package privacy

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/billing"
	"kurinji/server/internal/database"
	"kurinji/server/internal/model"
)

// ErrLocationRequired refuses a radius that would have no centre.
var ErrLocationRequired = apperror.ForField("geoShield", apitypes.ErrorCodeLocationRequired,
	"a radius needs coordinates or a city from the gazetteer")

// NewDefaultSettings returns the settings of a new member.
func NewDefaultSettings(userID uuid.UUID) model.PrivacySettings {
	return model.PrivacySettings{
		UserID:            userID,
		ContactRule:       apitypes.ContactRuleMatches,
		GeoShield:         apitypes.GeoShieldOff,
		PreviousGeoShield: apitypes.GeoShieldOff,
		GeoRadiusKm:       25,
		AutoRelease:       apitypes.AutoReleaseNever,
		AutoReleaseN:      10,
	}
}

// CreateSettings stores the defaults for a new user.
func CreateSettings(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Create(new(NewDefaultSettings(userID))).Error
}

// GetSettings returns the member's settings in effect.
func (s *Service) GetSettings(ctx context.Context, userID uuid.UUID) (apitypes.PrivacySettings, error) {
	db := s.DB.WithContext(ctx)
	member, err := s.LoadMember(db, userID)
	if err != nil {
		return apitypes.PrivacySettings{}, err
	}
	var counts struct{ ContactHashCount, DenylistEntryCount int }
	err = db.Raw(`SELECT
		(SELECT count(*) FROM contact_hashes WHERE user_id = ?) AS contact_hash_count,
		(SELECT count(*) FROM denylist_entries WHERE user_id = ?) AS denylist_entry_count`, userID, userID).Scan(&counts).Error

	settings := member.Settings
	return apitypes.PrivacySettings{
		ContactRule:        settings.ContactRule,
		FirstMove:          settings.FirstMove,
		MessageApproval:    settings.MessageApproval,
		GeoShield:          settings.GeoShield,
		GeoRadiusKm:        settings.GeoRadiusKm,
		GhostMode:          settings.GhostMode,
		Incognito:          settings.Incognito,
		HideOnline:         settings.HideOnline,
		AutoRelease:        settings.AutoRelease,
		AutoReleaseN:       settings.AutoReleaseN,
		Paused:             settings.Paused,
		PauseOnLapse:       settings.PauseOnLapse,
		ContactHashCount:   counts.ContactHashCount,
		DenylistEntryCount: counts.DenylistEntryCount,
	}, err
}

// UpdateSettings changes the settings that update names. Turning a Plus setting off works on any plan.
func (s *Service) UpdateSettings(ctx context.Context, userID uuid.UUID, update apitypes.PrivacyUpdate) error {
	err := database.UpdateUser(s.DB.WithContext(ctx), userID, func(tx *gorm.DB) error {
		member, err := s.LoadMember(tx, userID)
		if err != nil {
			return err
		}
		if field := findPlusField(update); field != "" && !member.HasPlus {
			return apperror.ForField(field, apitypes.ErrorCodePlanRequired, field+" requires Plus")
		}
		settings := applyUpdate(member.Settings, update)
		if update.GeoShield != nil && settings.GeoShield == apitypes.GeoShieldRadius && member.GetPosition() == nil {
			return ErrLocationRequired
		}
		return storeSettings(tx, settings)
	})
	if err != nil || update.HideOnline == nil && update.ContactRule == nil {
		return err
	}
	return s.NotifyAudience(ctx, userID)
}

// ResetLapsedSettings stores the settings that have been in effect since the member's Plus ended.
func (s *Service) ResetLapsedSettings(ctx context.Context, userID uuid.UUID) error {
	return database.UpdateUser(s.DB.WithContext(ctx), userID, func(tx *gorm.DB) error {
		member, err := s.LoadMember(tx, userID)
		if err != nil {
			return err
		}
		if err := storeSettings(tx, member.Settings); err != nil {
			return err
		}
		return billing.MarkLapseApplied(tx, userID, s.Clock.Now())
	})
}

func storeSettings(tx *gorm.DB, settings model.PrivacySettings) error {
	// Without Select, GORM skips the false values.
	return tx.Select("*").Updates(&settings).Error
}

func applyUpdate(settings model.PrivacySettings, update apitypes.PrivacyUpdate) model.PrivacySettings {
	assignIfPresent(&settings.ContactRule, update.ContactRule)
	assignIfPresent(&settings.FirstMove, update.FirstMove)
	assignIfPresent(&settings.MessageApproval, update.MessageApproval)
	assignIfPresent(&settings.GeoShield, update.GeoShield)
	assignIfPresent(&settings.GeoRadiusKm, update.GeoRadiusKm)
	assignIfPresent(&settings.GhostMode, update.GhostMode)
	assignIfPresent(&settings.Incognito, update.Incognito)
	assignIfPresent(&settings.HideOnline, update.HideOnline)
	assignIfPresent(&settings.AutoRelease, update.AutoRelease)
	assignIfPresent(&settings.AutoReleaseN, update.AutoReleaseN)
	assignIfPresent(&settings.Paused, update.Paused)
	assignIfPresent(&settings.PauseOnLapse, update.PauseOnLapse)
	if settings.GeoShield != apitypes.GeoShieldRadius {
		settings.PreviousGeoShield = settings.GeoShield
	}
	return settings
}

func assignIfPresent[Value any](target, value *Value) {
	if value != nil {
		*target = *value
	}
}
