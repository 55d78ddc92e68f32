package geo

import (
	"cmp"
	"slices"

	"kurinji/server/internal/lists"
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
	var best []cityMatch
	for _, entry := range loadGazetteer().listByPrefix(key) {
		best = insertMatch(best, cityMatch{entry.city, scoreEntry(entry, key, preferredCountry)})
	}
	return lists.Map(best, func(match cityMatch) *City { return match.city })
}

type cityMatch struct {
	city  *City
	score int
}

// insertMatch keeps best sorted and short, with each city once. One letter matches too many names to sort them all.
func insertMatch(best []cityMatch, match cityMatch) []cityMatch {
	index, _ := slices.BinarySearchFunc(best, match, func(first, second cityMatch) int {
		return cmp.Or(cmp.Compare(second.score, first.score), cmp.Compare(first.city.ID, second.city.ID))
	})
	isSameCity := func(other cityMatch) bool { return other.city == match.city }
	if index == maxSearchResultCount || slices.ContainsFunc(best[:index], isSameCity) {
		return best
	}
	best = slices.Insert(slices.DeleteFunc(best, isSameCity), index, match)
	return best[:min(len(best), maxSearchResultCount)]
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
