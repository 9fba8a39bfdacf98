package telemetry_test

import (
	"errors"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/internal/telemetry"
)

func TestLoggerAddsRequestIDOfContext(t *testing.T) {
	var output strings.Builder

	telemetry.NewLogger(&output).WarnContext(telemetry.WithRequestID(t.Context(), "request-1"), "payout left pending")

	require.Contains(t, output.String(), `"request_id":"request-1"`)
}

func TestLoggerMasksEmailAddressInError(t *testing.T) {
	var output strings.Builder

	telemetry.NewLogger(&output).Error("task failed", "error", errors.New("550 <ada@example.com>: no such user"))

	require.Contains(t, output.String(), `"error":"550 <[email]>: no such user"`)
}
