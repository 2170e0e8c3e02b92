// Package apperror defines the errors that are reported to API clients.
package apperror

import (
	"errors"
	"time"

	"biblefamilytree/server/api"
)

// Error is a failure with an API error code. Clients receive Code and Message; Cause is only logged.
type Error struct {
	Code    api.ErrorCode
	Message string
	Cause   error
	// RetryAfter becomes the Retry-After header when it is positive.
	RetryAfter time.Duration
}

// New returns an Error without a cause.
func New(code api.ErrorCode, message string) *Error {
	return &Error{Code: code, Message: message}
}

// Wrap returns an Error that records cause.
func Wrap(code api.ErrorCode, message string, cause error) *Error {
	return &Error{Code: code, Message: message, Cause: cause}
}

// GetCode returns the code of the first Error in the chain of err, or internal_error.
func GetCode(err error) api.ErrorCode {
	if coded, ok := errors.AsType[*Error](err); ok {
		return coded.Code
	}
	return api.ErrorCodeInternalError
}

func (e *Error) Error() string {
	if e.Cause == nil {
		return e.Message
	}
	return e.Message + ": " + e.Cause.Error()
}

func (e *Error) Unwrap() error {
	return e.Cause
}

// Is reports whether target is an Error with the same code.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}
