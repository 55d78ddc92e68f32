package test

import (
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"kurinji/server/internal/lists"
	"kurinji/server/internal/testutil"
)

var badStrings = []string{
	"", " ", "a\x00", "\xff\xfe", "-1", "1e3", "99999999999999999999", ",", `'"\{}%?@id`, "வணக்கம்\u202e", "0000-00-00",
	uuid.Nil.String(), "urn:uuid:" + uuid.Max.String(), strings.Repeat("a", 3000),
}

var badValues = append(
	[]any{nil, true, -1, 0.5, 1 << 31, 1e300, []any{}, []any{nil}, testutil.JSON{}, testutil.JSON{"unknown": 1}},
	lists.Map(badStrings, func(text string) any { return text })...)

var malformedBodies = []any{
	testutil.RawBody(""), testutil.RawBody("{"), testutil.RawBody("{} {}"), testutil.RawBody("1e999"), testutil.RawBody(strings.Repeat("[", 20_000)),
}

// buildExample returns a value that satisfies schema and has every optional property. Each UUID in it is id.
func buildExample(t require.TestingT, schema *openapi3.Schema, id uuid.UUID) any {
	switch {
	case schema.Type.Is(openapi3.TypeObject):
		object := testutil.JSON{}
		for name, property := range schema.Properties {
			object[name] = buildExample(t, property.Value, id)
		}
		return object
	case schema.Type.Is(openapi3.TypeArray):
		return []any{buildExample(t, schema.Items.Value, id)}
	case schema.Format == "uuid":
		return id
	}
	candidates := slices.Concat(schema.Enum, []any{
		true, 20.0, 160.0, "yalini@example.com", "IN", testutil.HashContact(""), "2000-01-01", "2000-01-01T00:00:00Z",
	})
	index := slices.IndexFunc(candidates, func(candidate any) bool { return schema.VisitJSON(candidate) == nil })
	require.GreaterOrEqual(t, index, 0, "no example satisfies the schema %+v", schema)
	return candidates[index]
}

// listMutations returns copies of value in which one node is missing or replaced by a bad value.
func listMutations(value any) []any {
	mutations := slices.Clone(badValues)
	switch typed := value.(type) {
	case testutil.JSON:
		for name, property := range typed {
			without := maps.Clone(typed)
			delete(without, name)
			mutations = append(mutations, without)
			for _, mutation := range listMutations(property) {
				changed := maps.Clone(typed)
				changed[name] = mutation
				mutations = append(mutations, changed)
			}
		}
	case []any:
		for _, mutation := range listMutations(typed[0]) {
			mutations = append(mutations, []any{mutation})
		}
	}
	return mutations
}

// listBadCalls returns the arguments of calls that each spoil one part of a valid request about id.
func listBadCalls(t require.TestingT, operation testutil.Operation, id uuid.UUID) [][]any {
	query, body := testutil.Query{}, any(testutil.RawBody(""))
	for _, parameter := range operation.Parameters {
		if parameter.Value.Required {
			query[parameter.Value.Name] = buildExample(t, parameter.Value.Schema.Value, id)
		}
	}
	var badParts []any
	if operation.RequestBody != nil {
		body, badParts = buildBodies(t, operation.RequestBody.Value.Content, id)
	}
	var calls [][]any
	for _, text := range badStrings {
		if badPath := repeatForPath(operation, testutil.PathValue(text)); len(badPath) > 0 && text != "" {
			calls = append(calls, append(badPath, query, body))
		}
		for _, parameter := range operation.Parameters {
			badParts = append(badParts, testutil.Query{parameter.Value.Name: text})
		}
	}
	for _, badPart := range slices.Concat(badParts, malformedBodies) {
		calls = append(calls, append(repeatForPath(operation, id), query, body, badPart))
	}
	return calls
}

func buildBodies(t require.TestingT, content openapi3.Content, id uuid.UUID) (validBody any, badBodies []any) {
	if jsonContent := content["application/json"]; jsonContent != nil {
		validBody = buildExample(t, jsonContent.Schema.Value, id)
		return validBody, listMutations(validBody)
	}
	form := testutil.Form{"image": testutil.NewJPEG(t)}
	for name := range content["multipart/form-data"].Schema.Value.Properties {
		for _, text := range badStrings {
			changed := maps.Clone(form)
			changed[name] = []byte(text)
			badBodies = append(badBodies, changed)
		}
	}
	return form, append(badBodies, testutil.Form{})
}
