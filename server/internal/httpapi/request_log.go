package httpapi

import (
	"fmt"
	"log/slog"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ulofix/server/internal/telemetry"
)

// recordRequest logs and measures each request under a new id, which the response carries.
// It records the route's pattern and never the URL, whose query can hold an address or a signature.
func recordRequest(c fiber.Ctx) error {
	startedAt := time.Now()
	requestID := uuid.NewString()
	c.Set(fiber.HeaderXRequestID, requestID)
	c.SetContext(telemetry.WithRequestID(c.Context(), requestID))

	var writeErr error
	handlerErr := c.Next()
	if handlerErr != nil {
		writeErr = writeError(c, handlerErr)
	}

	status, duration := c.Response().StatusCode(), time.Since(startedAt)
	telemetry.RequestDuration.WithLabelValues(c.Method(), c.Route().Path, strconv.Itoa(status)).Observe(duration.Seconds())
	level, attributes := slog.LevelInfo, []slog.Attr{
		slog.String("method", c.Method()),
		slog.String("route", c.Route().Path),
		slog.Int("status", status),
		slog.Int64("duration_us", duration.Microseconds()),
	}
	if status >= fiber.StatusInternalServerError {
		level, attributes = slog.LevelError, append(attributes, slog.Any("error", handlerErr))
	}
	slog.LogAttrs(c.Context(), level, "request", attributes...)
	return writeErr
}

// describePanic returns the error that recordRequest logs for a recovered panic.
func describePanic(_ fiber.Ctx, recovered any) error {
	return fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
}
