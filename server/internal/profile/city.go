package profile

import (
	"cmp"
	"strings"

	"golang.org/x/text/language"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/geo"
	"kurinji/server/internal/lists"
	"kurinji/server/internal/model"
)

// SearchCities returns the gazetteer's best matches for what the member has typed so far.
func SearchCities(params apitypes.SearchCitiesParams) apitypes.CityList {
	preferredCountry := strings.ToUpper(*cmp.Or(params.PreferredCountry, new("")))
	return apitypes.CityList{Items: lists.Map(geo.SearchCities(params.Query, preferredCountry), toCity)}
}

// applyCity sets the city of location. A typed name that the gazetteer knows becomes that city.
func applyCity(location model.Location, input apitypes.City) (model.Location, error) {
	location = model.Location{
		Country: strings.ToUpper(input.Country), City: collapseSpaces(input.Name),
		Latitude: location.Latitude, Longitude: location.Longitude,
	}
	if region, err := language.ParseRegion(location.Country); err != nil || !region.IsCountry() {
		return location, apperror.ForField("city.country", apitypes.ErrorCodeInvalidValue, "city.country is not an ISO 3166 country code")
	}
	city := geo.FindCityByName(location.City, location.Country)
	if input.ID != nil {
		if city = geo.FindCity(*input.ID); city == nil {
			return location, apperror.ForField("city.id", apitypes.ErrorCodeInvalidValue, "city.id is not in the gazetteer")
		}
	}
	if city != nil {
		location.Country, location.City, location.CityID = city.Country, city.Name, new(city.ID)
		location.CityLatitude, location.CityLongitude = new(city.Center.Latitude), new(city.Center.Longitude)
	}
	return location, nil
}

func getCity(location model.Location) apitypes.City {
	if location.CityID != nil {
		if city := geo.FindCity(*location.CityID); city != nil {
			return toCity(city)
		}
	}
	return apitypes.City{Name: location.City, Country: location.Country}
}

func toCity(city *geo.City) apitypes.City {
	result := apitypes.City{ID: new(city.ID), Name: city.Name, Country: city.Country}
	if city.TamilName != "" {
		result.TamilName = new(city.TamilName)
	}
	if city.Region != "" {
		result.Region = new(city.Region)
	}
	return result
}
