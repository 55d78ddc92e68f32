package validation

import (
	"encoding/json"
	"errors"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"kurinji/server/api"
	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
)

// ErrMalformedBody is the answer to a body that cannot be parsed.
var ErrMalformedBody = apperror.ForField("body", apitypes.ErrorCodeInvalidValue, "request body is malformed")

// The library checks neither UUIDs nor that a date exists in the calendar.
var formatValidators = openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
	"uuid": openapi3.NewCallbackValidator(uuid.Validate),
	"date": openapi3.NewCallbackValidator(func(value string) error {
		_, err := time.Parse(time.DateOnly, value)
		return err
	}),
})

// NormalizeJSON applies NormalizeText to every string in data and validates the result against schema.
func NormalizeJSON(data []byte, schema *openapi3.Schema) ([]byte, error) {
	var value any
	if err := json.Unmarshal(data, &value); err != nil {
		return nil, ErrMalformedBody
	}
	value, err := normalizeValue(value, nil)
	if err != nil {
		return nil, err
	}
	if err := schema.VisitJSON(value, formatValidators); err != nil {
		return nil, convertSchemaError(err)
	}
	return json.Marshal(value)
}

// ValidateField checks one string against the component schema named schemaName.
func ValidateField(field, value, schemaName string) error {
	if err := api.GetSchema(schemaName).VisitJSON(value); err != nil {
		return convertSchemaError(err, field)
	}
	return nil
}

func normalizeValue(value any, path []string) (any, error) {
	var err error
	switch typed := value.(type) {
	case string:
		if strings.ContainsRune(typed, 0) {
			return nil, apperror.ForField(formatPath(path), apitypes.ErrorCodeInvalidValue, "text contains NUL")
		}
		return NormalizeText(typed), nil
	case []any:
		for index, element := range typed {
			if typed[index], err = normalizeValue(element, append(path, strconv.Itoa(index))); err != nil {
				return nil, err
			}
		}
	case map[string]any:
		for key, property := range typed {
			if typed[key], err = normalizeValue(property, append(path, key)); err != nil {
				return nil, err
			}
		}
	}
	return value, nil
}

// convertSchemaError keeps the field and the violated keyword. The validator's own text quotes values.
func convertSchemaError(err error, parentPath ...string) error {
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return ErrMalformedBody
	}
	field := formatPath(append(parentPath, schemaError.JSONPointer()...))
	return apperror.ForField(field, getErrorCode(schemaError), fmt.Sprintf("%s violates the schema's %q", field, schemaError.SchemaField))
}

func getErrorCode(schemaError *openapi3.SchemaError) apitypes.ErrorCode {
	switch keyword := schemaError.SchemaField; {
	case keyword == "required" || keyword == "minItems" || schemaError.Value == "":
		return apitypes.ErrorCodeRequired
	case keyword == "minLength":
		return apitypes.ErrorCodeTooShort
	case keyword == "maxLength" || keyword == "maxItems":
		return apitypes.ErrorCodeTooLong
	default:
		return apitypes.ErrorCodeInvalidValue
	}
}

func formatPath(path []string) string {
	if len(path) == 0 {
		return "body"
	}
	return strings.Join(path, ".")
}
