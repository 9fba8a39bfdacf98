// Package apperror defines the errors whose message may be shown to a user.
// Any other error is internal: it is logged, and the user gets a generic message.
package apperror

import (
	"errors"
	"net/http"
)

// Error has a stable Code for programs and a Message in the user's words.
type Error struct {
	Status  int
	Code    string
	Message string
	// Fields holds a message for each invalid request field, by path, such as "items.0.qty".
	Fields map[string]string
	// Cause is logged and never shown.
	Cause error
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return e.Code + ": " + e.Cause.Error()
	}
	return e.Code + ": " + e.Message
}

func (e *Error) Unwrap() error { return e.Cause }

// Is matches errors by Code, so a message can name the values of one call.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}

// IsNotFound reports whether err was made by NewNotFound.
func IsNotFound(err error) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Status == http.StatusNotFound
}

// NewInvalid returns a 400 for input that is wrong as a whole.
func NewInvalid(code, message string) *Error {
	return &Error{Status: http.StatusBadRequest, Code: code, Message: message}
}

// NewInvalidField returns a 400 that the app shows beside field.
func NewInvalidField(code, field, message string) *Error {
	appError := NewInvalid(code, message)
	appError.Fields = map[string]string{field: message}
	return appError
}

// NewUnauthenticated returns a 401. On a signed-in request it makes the app end its session.
func NewUnauthenticated(code, message string) *Error {
	return &Error{Status: http.StatusUnauthorized, Code: code, Message: message}
}

// NewForbidden returns a 403 for a record that the caller can see but not act on.
func NewForbidden(code, message string) *Error {
	return &Error{Status: http.StatusForbidden, Code: code, Message: message}
}

// NewNotFound returns a 404 for a record that is absent or not visible to the caller.
func NewNotFound(code, message string) *Error {
	return &Error{Status: http.StatusNotFound, Code: code, Message: message}
}

// NewConflict returns a 409 for a record in the wrong state.
func NewConflict(code, message string) *Error {
	return &Error{Status: http.StatusConflict, Code: code, Message: message}
}

// NewTooLarge returns a 413.
func NewTooLarge(code, message string) *Error {
	return &Error{Status: http.StatusRequestEntityTooLarge, Code: code, Message: message}
}

// NewRateLimited returns a 429.
func NewRateLimited(code, message string) *Error {
	return &Error{Status: http.StatusTooManyRequests, Code: code, Message: message}
}

// NewUnavailable returns a 503 for a dependency that failed with cause.
func NewUnavailable(code, message string, cause error) *Error {
	return &Error{Status: http.StatusServiceUnavailable, Code: code, Message: message, Cause: cause}
}

// ErrIDConflict reports a client-generated id that was reused with other content or by another user.
var ErrIDConflict = NewConflict("id_conflict", "This was already sent with different details. Check whether it went through.")
