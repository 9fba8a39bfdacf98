package httpapi

import (
	"errors"

	"github.com/gofiber/fiber/v3"

	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
)

var (
	errMalformedRequest = apperror.NewInvalid("malformed_request", "We could not read that request. Please try again.")
	errUnstorableText   = apperror.NewInvalid("invalid_characters", "Your text has a character that we cannot save. Please retype it.")
	errRouteNotFound    = apperror.NewNotFound("route_not_found", "We could not find what you asked for.")
	errRequestTooLarge  = apperror.NewTooLarge("request_too_large", "That is too large to send.")
)

// writeError is the one place where an error becomes a response.
func writeError(c fiber.Ctx, err error) error {
	status, body := DescribeError(err)
	return c.Status(status).JSON(body)
}

func newDatabaseUnavailableError(cause error) *apperror.Error {
	return apperror.NewUnavailable("database_unavailable", "Ulofix is not available right now. Please try again.", cause)
}

func classifyError(err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	if database.IsUnstorableText(err) {
		return errUnstorableText
	}
	if database.IsUnavailable(err) {
		return newDatabaseUnavailableError(err)
	}
	if fiberError, ok := errors.AsType[*fiber.Error](err); ok && fiberError.Code < fiber.StatusInternalServerError {
		switch fiberError.Code {
		case fiber.StatusNotFound, fiber.StatusMethodNotAllowed:
			return errRouteNotFound
		case fiber.StatusRequestEntityTooLarge:
			return errRequestTooLarge
		default:
			return errMalformedRequest
		}
	}
	return &apperror.Error{
		Status:  fiber.StatusInternalServerError,
		Code:    "internal_error",
		Message: "Something went wrong on our side. Please try again.",
	}
}
