package geo

import (
	"cmp"
	"maps"
	"slices"
)

const (
	maxSearchResultCount = 8
	// A town in the member's own country outranks a foreign city up to this many times its size.
	preferredCountryWeight = 20
	// Aliases include airport codes and historical names, so a prefix of one counts for less.
	aliasPrefixDivisor = 20
	exactMatchWeight   = 50
)

// City is a gazetteer entry.
type City struct {
	ID         int32
	Name       string
	TamilName  string
	Region     string
	Country    string
	Center     Point
	Population int
}

// FindCity returns the city with the given id, or nil.
func FindCity(id int32) *City {
	return loadGazetteer().citiesByID[id]
}

// FindCityByName returns the largest city in country with exactly that name or alias, or nil.
func FindCityByName(name, country string) *City {
	key := NormalizeName(name)
	var largest *City
	for _, entry := range loadGazetteer().listByPrefix(key) {
		if entry.key == key && entry.city.Country == country && (largest == nil || entry.city.Population > largest.Population) {
			largest = entry.city
		}
	}
	return largest
}

// SearchCities returns the best cities whose name or alias starts with query.
func SearchCities(query, preferredCountry string) []*City {
	key := NormalizeName(query)
	scores := map[*City]int{}
	for _, entry := range loadGazetteer().listByPrefix(key) {
		scores[entry.city] = max(scores[entry.city], scoreEntry(entry, key, preferredCountry))
	}
	cities := slices.SortedFunc(maps.Keys(scores), func(first, second *City) int {
		return cmp.Or(cmp.Compare(scores[second], scores[first]), cmp.Compare(first.ID, second.ID))
	})
	return cities[:min(len(cities), maxSearchResultCount)]
}

func scoreEntry(entry nameEntry, key, preferredCountry string) int {
	score := entry.city.Population + 1000
	if entry.key == key {
		score *= exactMatchWeight
	}
	if entry.isAlias {
		score /= aliasPrefixDivisor
	}
	if entry.city.Country == preferredCountry {
		score *= preferredCountryWeight
	}
	return score
}
