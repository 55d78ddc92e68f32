package geo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kurinji/server/internal/geo"
)

func TestSearchCitiesIgnoresAliasScriptCaseAndAccents(t *testing.T) {
	for query, expected := range map[string]string{
		"Madras": "Chennai", "சென்னை": "Chennai", "CHENN": "Chennai", "Trichy": "Tiruchirappalli", "கோவை": "Coimbatore",
		"யாழ்ப்பாணம்": "Jaffna", "மட்டக்களப்பு": "Batticaloa", "கொழும்பு": "Colombo", "மதுரை": "Madurai", "Pondicherry": "Puducherry",
		"zurich": "Zürich", "montreal": "Montréal", "kuala-lumpur": "Kuala Lumpur", "tromso": "Tromsø",
	} {
		cities := geo.SearchCities(query, "")

		require.NotEmpty(t, cities, query)
		assert.Equal(t, expected, cities[0].Name, query)
	}
}

func TestSearchCitiesPrefersTheMembersCountry(t *testing.T) {
	for _, country := range []string{"CA", "GB"} {
		assert.Equal(t, country, geo.SearchCities("Scarborough", country)[0].Country)
	}
}

func TestSearchCitiesFindsNothingForPunctuation(t *testing.T) {
	assert.Empty(t, geo.SearchCities(" %. ", "IN"))
}

func TestFindCityByNameNeedsTheWholeNameAndTheCountry(t *testing.T) {
	assert.NotNil(t, geo.FindCityByName("jaffna", "LK"))
	assert.Nil(t, geo.FindCityByName("jaff", "LK"))
	assert.Nil(t, geo.FindCityByName("jaffna", "IN"))
}
