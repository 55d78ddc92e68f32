package privacy

import (
	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/geo"
	"kurinji/server/internal/model"
)

// suburbRadiusKm makes Scarborough count as Toronto, and Harrow as London.
const suburbRadiusKm = 25

// isInsideGeoShield treats every unknown position as inside.
func isInsideGeoShield(viewer, owner Member) bool {
	if owner.Settings.GeoShield == apitypes.GeoShieldOff {
		return false
	}
	viewerCoordinates := viewer.GetCoordinates()
	if viewerCoordinates == nil {
		return true
	}
	if owner.Settings.GeoShield == apitypes.GeoShieldCity {
		return isSameCity(viewer.Location, owner.Location)
	}
	center := owner.GetPosition()
	return center == nil || center.DistanceKm(*viewerCoordinates) <= float64(owner.Settings.GeoRadiusKm)+geo.RoundingErrorKm
}

func isSameCity(first, second model.Location) bool {
	if first.Country != second.Country {
		return false
	}
	for _, firstPoint := range []*geo.Point{first.GetCoordinates(), first.GetCityCenter()} {
		for _, secondPoint := range []*geo.Point{second.GetCoordinates(), second.GetCityCenter()} {
			if firstPoint != nil && secondPoint != nil && firstPoint.DistanceKm(*secondPoint) <= suburbRadiusKm {
				return true
			}
		}
	}
	return geo.NormalizeName(first.City) == geo.NormalizeName(second.City)
}
