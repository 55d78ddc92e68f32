package database

import (
	"database/sql"
	"fmt"
	"reflect"

	"gorm.io/gorm"
)

// ScanRows is GORM's Find for a query that returns thousands of values for one request. It maps columns to fields
// in the same way, but once and not for each row. It does not apply serializers.
func ScanRows[Row any](query *gorm.DB) ([]Row, error) {
	cursor, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer cursor.Close()
	var row Row
	targets, err := listScanTargets(query.Statement, cursor, &row)
	if err != nil {
		return nil, err
	}
	var rows []Row
	for cursor.Next() {
		if err := cursor.Scan(targets...); err != nil {
			return nil, err
		}
		rows = append(rows, row)
	}
	return rows, cursor.Err()
}

func listScanTargets(statement *gorm.Statement, cursor *sql.Rows, row any) ([]any, error) {
	columns, err := cursor.Columns()
	if err != nil {
		return nil, err
	}
	if err := statement.Parse(row); err != nil {
		return nil, err
	}
	targets := make([]any, len(columns))
	for index, column := range columns {
		field := statement.Schema.FieldsByDBName[column]
		if field == nil {
			return nil, fmt.Errorf("%T has no field for column %s", row, column)
		}
		targets[index] = fieldScanner{field.ReflectValueOf(statement.Context, reflect.ValueOf(row))}
	}
	return targets, nil
}

type fieldScanner struct{ field reflect.Value }

// Scan implements sql.Scanner. It clears the field first, so NULL gives the zero value and no two rows share memory.
func (s fieldScanner) Scan(source any) error {
	field := s.field
	field.SetZero()
	if source == nil {
		return nil
	}
	if field.Kind() == reflect.Pointer {
		field.Set(reflect.New(field.Type().Elem()))
		field = field.Elem()
	}
	if scanner, isScanner := reflect.TypeAssert[sql.Scanner](field.Addr()); isScanner {
		return scanner.Scan(source)
	}
	field.Set(reflect.ValueOf(source).Convert(field.Type()))
	return nil
}
