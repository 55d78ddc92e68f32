package validation_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kurinji/server/api"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/validation"
)

func TestNormalizeText(t *testing.T) {
	for name, test := range map[string]struct{ input, expected string }{
		"trims the ends and keeps the inside": {"\n a \n b\u00a0", "a \n b"},
		"composes a Tamil vowel sign":         {"க\u0bc6\u0bbe", "க\u0bca"},
		"keeps the joiners of an emoji":       {"👩\u200d🍳", "👩\u200d🍳"},
		"empties zero-width characters":       {"\u200b\u200d\ufeff\u2060 ", ""},
		"empties invisible fillers":           {"\u3164\ufe0f", ""},
	} {
		assert.Equal(t, test.expected, validation.NormalizeText(test.input), name)
	}
}

func TestNormalizeJSONNormalizesNestedStrings(t *testing.T) {
	actual, err := validation.NormalizeJSON([]byte(`[{"key": "home", "answer": " Jaffna "}]`), api.GetSchema("Prompts"))

	require.NoError(t, err)
	assert.JSONEq(t, `[{"key": "home", "answer": "Jaffna"}]`, string(actual))
}

func TestNormalizeJSONNamesTheFieldAndQuotesNoValue(t *testing.T) {
	for body, expectedField := range map[string]string{
		`[{"key": "secret", "answer": "Jaffna"}]`:                   "0.key",
		`[{"key": "home"}]`:                                         "0.answer",
		`[{"key": "home", "answer": "secret\u0000"}]`:               "0.answer",
		`[{"key": "home", "answer": "Jaffna", "ANSWER": "secret"}]`: "0",
		`[{"key": "secret`:                                          "body",
	} {
		_, err := validation.NormalizeJSON([]byte(body), api.GetSchema("Prompts"))

		var actual *apperror.Error
		require.ErrorAs(t, err, &actual, body)
		assert.Equal(t, expectedField, *actual.Field, body)
		assert.NotContains(t, actual.Message, "secret", body)
	}
}
