// Package apperror defines the errors that a client may see.
package apperror

import (
	"errors"
	"fmt"
	"log/slog"

	"gorm.io/gorm"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/database"
)

// Error is an error that is safe to send to the client. Its message never quotes the client's input.
type Error apitypes.APIError

// ErrNotFound is the one answer for anything hidden, blocked or missing.
var ErrNotFound = New(apitypes.ErrorCodeNotFound, "resource not found")

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// New returns an error that concerns the whole request.
func New(code apitypes.ErrorCode, message string) *Error {
	return &Error{Code: code, Message: message}
}

// ForField returns an error that concerns one field of the request.
func ForField(field string, code apitypes.ErrorCode, message string) *Error {
	return &Error{Code: code, Message: message, Field: &field}
}

// Resolve converts any error into one for the client, and logs it when the fault is the server's.
func Resolve(err error, logger *slog.Logger, operation string) *Error {
	if clientError, ok := errors.AsType[*Error](err); ok {
		return clientError
	}
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return ErrNotFound
	}
	if database.IsUnavailable(err) {
		logger.Warn("dependency unavailable", "operation", operation, "error", database.RedactError(err))
		return New(apitypes.ErrorCodeUnavailable, "service temporarily unavailable")
	}
	logger.Error("operation failed", "operation", operation, "error", database.RedactError(err))
	return New(apitypes.ErrorCodeInternal, "internal server error")
}
