package discovery_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kurinji/server/api"
	"kurinji/server/internal/model"
	"kurinji/server/internal/testutil"
)

func TestEveryFilterValueHasABitOfItsOwn(t *testing.T) {
	db := testutil.OpenDatabase(t, testutil.CreateDatabase(t))
	traits := listFilterValues()

	var actual int
	err := db.Raw("SELECT bit_count(GREATEST(encode_traits(?::text[]), 0)::bit(64))", traits).Scan(&actual).Error

	require.NoError(t, err)
	assert.Len(t, traits, actual)
}

func TestEveryGenderHasAFirstLetterOfItsOwn(t *testing.T) {
	genders := api.GetSchema("Gender").Enum

	firstLetters := map[byte]bool{}
	for _, gender := range genders {
		firstLetters[gender.(string)[0]] = true
	}

	assert.Len(t, firstLetters, len(genders))
}

func listFilterValues() model.TextArray[string] {
	enums := [][]any{api.GetSchema("Gender").Enum}
	for _, parameter := range api.GetDocument().Paths.Find("/discover").Get.Parameters {
		if items := parameter.Value.Schema.Value.Items; items != nil {
			enums = append(enums, items.Value.Enum)
		}
	}
	var values model.TextArray[string]
	for _, enum := range enums {
		for _, value := range enum {
			values = append(values, value.(string))
		}
	}
	return values
}
