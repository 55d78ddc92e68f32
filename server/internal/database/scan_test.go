package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kurinji/server/internal/database"
	"kurinji/server/internal/model"
	"kurinji/server/internal/testutil"
)

type scannedRow struct {
	IsSet bool
	Count *int
	Tags  model.TextArray[string]
}

func TestScanRowsCarriesNothingOverFromTheRowBefore(t *testing.T) {
	db := testutil.OpenDatabase(t, testutil.CreateDatabase(t))
	query := db.Raw("SELECT * FROM (VALUES (true, 1, ARRAY['a']), (true, 2, ARRAY['b']), (NULL, NULL, NULL)) result (is_set, count, tags)")

	actual, err := database.ScanRows[scannedRow](query)

	require.NoError(t, err)
	assert.Equal(t, []scannedRow{{true, new(1), []string{"a"}}, {true, new(2), []string{"b"}}, {}}, actual)
}

func TestScanRowsRefusesAColumnWithoutAField(t *testing.T) {
	db := testutil.OpenDatabase(t, testutil.CreateDatabase(t))

	_, err := database.ScanRows[scannedRow](db.Raw("SELECT true AS is_misspelled"))

	require.ErrorContains(t, err, "no field for column is_misspelled")
}
