package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
)

var connectionErrors = []error{
	context.DeadlineExceeded, context.Canceled, driver.ErrBadConn, sql.ErrConnDone, sql.ErrTxDone,
	pgconn.ErrConnClosed, io.EOF, io.ErrUnexpectedEOF,
}

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
var unavailableClasses = []string{"08", "53", "57"}

// IsUnavailable reports whether err is a lost connection or a timeout, after which a retry can succeed.
func IsUnavailable(err error) bool {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.Contains(unavailableClasses, postgresError.Code[:2])
	}
	if _, ok := errors.AsType[*net.OpError](err); ok {
		return true
	}
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	return slices.ContainsFunc(connectionErrors, func(target error) bool { return errors.Is(err, target) })
}

// RedactError describes err for the log. PostgreSQL's messages can quote values, so they are left out.
func RedactError(err error) string {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return fmt.Sprintf("SQLSTATE %s in %s (table %q, column %q, constraint %q)", postgresError.Code,
			postgresError.Routine, postgresError.TableName, postgresError.ColumnName, postgresError.ConstraintName)
	}
	return err.Error()
}

// RequireAffectedRow returns the statement's error, or gorm.ErrRecordNotFound when it changed no row.
func RequireAffectedRow(result *gorm.DB) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return gorm.ErrRecordNotFound
	}
	return result.Error
}
