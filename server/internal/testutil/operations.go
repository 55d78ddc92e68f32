package testutil

import (
	"encoding/json"
	"net/http"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"kurinji/server/api"
)

// Operation is one operation of the OpenAPI document.
type Operation struct {
	*openapi3.Operation
	Method string
	Path   string
}

// GetOperations returns every operation by its operationId.
var GetOperations = sync.OnceValue(func() map[string]Operation {
	operations := map[string]Operation{}
	for path, pathItem := range api.GetDocument().Paths.Map() {
		for method, operation := range pathItem.Operations() {
			operations[operation.OperationID] = Operation{Operation: operation, Method: method, Path: path}
		}
	}
	return operations
})

// validateResponse fails on an undeclared status, content type or property, so every test also checks the contract.
func (o Operation) validateResponse(t require.TestingT, response Response) {
	declared := o.Responses.Status(response.Status)
	if response.Status >= http.StatusBadRequest {
		declared = o.Responses.Default()
	}
	require.NotNil(t, declared, "%s does not declare status %d", o.OperationID, response.Status)
	if response.Status == http.StatusNoContent {
		return
	}
	content := declared.Value.Content.Get(response.Header.Get("Content-Type"))
	require.NotNil(t, content, "%s does not declare content type %q", o.OperationID, response.Header.Get("Content-Type"))
	if content.Schema.Value.Format != "binary" {
		validateJSON(t, content.Schema.Value, response.Body)
	}
}

func validateJSON(t require.TestingT, schema *openapi3.Schema, data []byte) {
	var value any
	require.NoError(t, json.Unmarshal(data, &value))
	require.NoError(t, schema.VisitJSON(value))
}
