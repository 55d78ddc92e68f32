// Package api embeds the OpenAPI document, which the server validates requests against.
package api

import (
	_ "embed"
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config types.yaml openapi.yaml
//go:generate go tool oapi-codegen -config server.yaml openapi.yaml

//go:embed openapi.yaml
var source []byte

// GetDocument returns the parsed document. Callers share it and must not modify it.
var GetDocument = sync.OnceValue(func() *openapi3.T {
	document, err := openapi3.NewLoader().LoadFromData(source)
	if err != nil {
		panic(fmt.Errorf("parse embedded openapi.yaml: %w", err))
	}
	// The router authenticates. With a security requirement, the validator buffers every body.
	document.Security = nil
	// encoding/json ignores the case of keys, so an unknown "ABOUT" would set "about" unvalidated.
	for _, schema := range document.Components.Schemas {
		if schema.Value.Type.Is(openapi3.TypeObject) {
			schema.Value.WithoutAdditionalProperties()
		}
	}
	return document
})

// GetSchema returns the component schema with the given name.
func GetSchema(name string) *openapi3.Schema {
	return GetDocument().Components.Schemas[name].Value
}
