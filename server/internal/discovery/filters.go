package discovery

import (
	"math"
	"strings"
	"time"

	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/geo"
	"kurinji/server/internal/model"
)

func (s search) validateFilters() error {
	if s.filters.MinAge != nil && s.filters.MaxAge != nil && *s.filters.MinAge > *s.filters.MaxAge {
		return apperror.ForField("minAge", apitypes.ErrorCodeInvalidValue, "minAge exceeds maxAge")
	}
	if s.filters.MaxDistanceKm != nil && s.viewer.GetPosition() == nil {
		return apperror.ForField("maxDistanceKm", apitypes.ErrorCodeLocationRequired, "maxDistanceKm needs coordinates or a city from the gazetteer")
	}
	return nil
}

func (s search) applyFilters(query *gorm.DB) *gorm.DB {
	filters := s.filters
	if filters.MinAge != nil {
		query = query.Where("birth_date <= ?", getLatestBirthDate(*filters.MinAge, s.now))
	}
	if filters.MaxAge != nil {
		query = query.Where("birth_date > ?", getLatestBirthDate(*filters.MaxAge+1, s.now))
	}
	if filters.Country != nil {
		query = query.Where("country = ?", strings.ToUpper(*filters.Country))
	}
	if filters.CityID != nil {
		query = query.Where("city_id = ?", *filters.CityID)
	}
	if filters.VerifiedOnly != nil && *filters.VerifiedOnly {
		query = query.Where("verified")
	}
	query = requireAnyTrait(query, "language_bits", filters.Languages)
	query = requireAnyTrait(query, "heritage_bits", filters.HeritageRegions)
	query = requireAnyTrait(query, "trait_bits", filters.Religions)
	query = requireAnyTrait(query, "trait_bits", filters.Diets)
	query = requireAnyTrait(query, "trait_bits", filters.TamilFluencies)
	query = requireAnyTrait(query, "trait_bits", filters.Relocations)
	query = requireAnyTrait(query, "trait_bits", filters.Intents)
	// Among a profile's traits, a gender is one that the member is interested in.
	return requireAnyTrait(query, "trait_bits", &[]apitypes.Gender{s.viewer.Gender})
}

// requireAnyTrait keeps the profiles whose column has one of values. The comparison with the lowest of their bits
// is redundant, but an index can test it, and for a rare value it discards nearly everyone.
func requireAnyTrait[Value ~string](query *gorm.DB, column string, values *[]Value) *gorm.DB {
	if values == nil {
		return query
	}
	traits := model.TextArray[Value](*values)
	return query.
		Where(column+" & (SELECT encode_traits(?::text[])) <> 0", traits).
		Where(column+" >= (SELECT bits & -bits FROM encode_traits(?::text[]) bits)", traits)
}

// requireDistance keeps the profiles within radiusKm of center. The bounding box is redundant,
// but an index can test it, which matters when a large city shares a grid cell with the circle.
func requireDistance(query *gorm.DB, center geo.Point, radiusKm float64) *gorm.DB {
	x, y, z := center.UnitVector()
	minDotProduct := geo.GetMinDotProduct(radiusKm)
	chord := math.Sqrt(2 - 2*minDotProduct)
	return query.
		Where("position_x * ? + position_y * ? + position_z * ? > ?", x, y, z, minDotProduct).
		Where("position_x BETWEEN ? AND ?", x-chord, x+chord).
		Where("position_y BETWEEN ? AND ?", y-chord, y+chord).
		Where("position_z BETWEEN ? AND ?", z-chord, z+chord)
}

// getLatestBirthDate returns the date of birth of the youngest person who is age years old.
func getLatestBirthDate(age int, now time.Time) time.Time {
	birthDate := now.Truncate(24*time.Hour).AddDate(-age, 0, 0)
	// On 29 February, AddDate lands on 1 March of a common year.
	if model.CalculateAge(birthDate, now) < age {
		return birthDate.AddDate(0, 0, -1)
	}
	return birthDate
}
