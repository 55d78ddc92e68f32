package discovery

import (
	"strings"
	"time"

	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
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
	query = applyListFilter(query, "languages && ?", filters.Languages)
	query = applyListFilter(query, "heritage_regions && ?", filters.HeritageRegions)
	query = applyListFilter(query, "intent = ANY (?)", filters.Intents)
	query = applyListFilter(query, "religion = ANY (?)", filters.Religions)
	query = applyListFilter(query, "tamil_fluency = ANY (?)", filters.TamilFluencies)
	query = applyListFilter(query, "diet = ANY (?)", filters.Diets)
	return applyListFilter(query, "relocation = ANY (?)", filters.Relocations)
}

func applyListFilter[Value ~string](query *gorm.DB, condition string, values *[]Value) *gorm.DB {
	if values == nil {
		return query
	}
	return query.Where(condition, model.TextArray[Value](*values))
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
