package model_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kurinji/server/internal/model"
)

func TestCalculateAge(t *testing.T) {
	for name, test := range map[string]struct {
		birthDate, now string
		expected       int
	}{
		"the last second before the birthday":    {"2012-06-15", "2030-06-14T23:59:59Z", 17},
		"the first second of the birthday":       {"2012-06-15", "2030-06-15T00:00:00Z", 18},
		"the birthday in Chennai but not in UTC": {"2012-06-15", "2030-06-15T03:00:00+05:30", 17},
		"29 February on 28 February":             {"2012-02-29", "2030-02-28T23:59:59Z", 17},
		"29 February on 1 March":                 {"2012-02-29", "2030-03-01T00:00:00Z", 18},
	} {
		birthDate, birthDateErr := time.Parse(time.DateOnly, test.birthDate)
		now, nowErr := time.Parse(time.RFC3339, test.now)
		require.NoError(t, errors.Join(birthDateErr, nowErr))

		assert.Equal(t, test.expected, model.CalculateAge(birthDate, now), name)
	}
}
