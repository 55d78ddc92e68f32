package identifier_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kurinji/server/internal/identifier"
)

func TestParseAgreesWithTheSharedVectors(t *testing.T) {
	data, err := os.ReadFile("testdata/vectors.json")
	require.NoError(t, err)
	var vectors []struct{ Input, Country, Expected string }
	require.NoError(t, json.Unmarshal(data, &vectors))
	require.NotEmpty(t, vectors)

	for _, vector := range vectors {
		actual, err := identifier.Parse(vector.Input, vector.Country)

		assert.Equal(t, vector.Expected, actual.Value, vector.Input)
		assert.Equal(t, vector.Expected == "", err != nil, vector.Input)
	}
}
