// Package model holds the GORM structs. They are never serialised to a client.
package model

import (
	"database/sql/driver"

	"github.com/lib/pq"
)

// TextArray is a slice of strings or enum values in a PostgreSQL array column. It is never NULL or nil once read.
type TextArray[Element ~string] []Element

// GormDataType tells GORM that the field is a column and not an association.
func (TextArray[Element]) GormDataType() string {
	return "text[]"
}

// Value implements driver.Valuer.
func (a TextArray[Element]) Value() (driver.Value, error) {
	return pq.StringArray(convertStrings[string](a)).Value()
}

// Scan implements sql.Scanner.
func (a *TextArray[Element]) Scan(source any) error {
	var values pq.StringArray
	err := values.Scan(source)
	*a = convertStrings[Element](values)
	return err
}

func convertStrings[To, From ~string](values []From) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = To(value)
	}
	return converted
}
