package privacy

import (
	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/model"
)

// removePlusSettings returns the settings that apply on Free.
func removePlusSettings(settings model.PrivacySettings) model.PrivacySettings {
	wasHiding := settings.GhostMode || settings.Incognito || settings.GeoShield == apitypes.GeoShieldRadius
	if wasHiding && settings.PauseOnLapse {
		settings.Paused = true
	}
	if settings.GeoShield == apitypes.GeoShieldRadius {
		settings.GeoShield = settings.PreviousGeoShield
	}
	settings.GhostMode = false
	settings.Incognito = false
	settings.HideOnline = false
	settings.AutoRelease = apitypes.AutoReleaseNever
	return settings
}

// findPlusField returns the name of a field of update that turns on a Plus setting, or "".
func findPlusField(update apitypes.PrivacyUpdate) string {
	switch requested := applyUpdate(model.PrivacySettings{}, update); {
	case requested.GeoShield == apitypes.GeoShieldRadius:
		return "geoShield"
	case requested.GhostMode:
		return "ghostMode"
	case requested.Incognito:
		return "incognito"
	case requested.HideOnline:
		return "hideOnline"
	case requested.AutoRelease == apitypes.AutoReleaseOnMatch, requested.AutoRelease == apitypes.AutoReleaseAfterMessages:
		return "autoRelease"
	default:
		return ""
	}
}
