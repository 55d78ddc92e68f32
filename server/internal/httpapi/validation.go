package httpapi

import (
	"bytes"
	"errors"
	"io"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/validation"
)

// validateRequest enforces the operation's schemas, which the generated code does not.
func validateRequest(c *gin.Context) error {
	route := findRoute(c)
	// Every path parameter is a UUID.
	for _, parameter := range c.Params {
		if uuid.Validate(parameter.Value) != nil {
			return newParameterError(parameter.Key)
		}
	}
	input := &openapi3filter.RequestValidationInput{Request: c.Request, Route: route, Options: &openapi3filter.Options{SkipSettingDefaults: true}}
	for _, parameter := range route.Operation.Parameters {
		if openapi3filter.ValidateParameter(c.Request.Context(), input, parameter.Value) != nil {
			return newParameterError(parameter.Value.Name)
		}
	}
	if route.Operation.RequestBody == nil || isUpload(route) {
		return nil
	}

	body, err := io.ReadAll(c.Request.Body)
	if err != nil {
		return convertBodyError(err)
	}
	normalized, err := validation.NormalizeJSON(body, route.Operation.RequestBody.Value.Content["application/json"].Schema.Value)
	c.Request.Body = io.NopCloser(bytes.NewReader(normalized))
	return err
}

func newParameterError(name string) error {
	return apperror.ForField(name, apitypes.ErrorCodeInvalidValue, "parameter "+name+" violates its schema")
}

func convertBodyError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return apperror.ForField("body", apitypes.ErrorCodePayloadTooLarge, "request body exceeds the size limit")
	}
	return validation.ErrMalformedBody
}
