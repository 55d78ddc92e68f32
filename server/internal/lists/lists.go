// Package lists holds the one slice operation that the standard library lacks.
package lists

// Map returns the result of convert for each item. It is never nil, so it encodes as a JSON array.
func Map[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}
