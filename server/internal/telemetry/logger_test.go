package telemetry_test

import (
	"errors"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/internal/telemetry"
)

func TestLoggerMasksEmailAddressInError(t *testing.T) {
	var output strings.Builder

	telemetry.NewLogger(&output).Error("task failed", "error", errors.New("550 <ada@example.com>: no such user"))

	require.Contains(t, output.String(), `"error":"550 <[email]>: no such user"`)
}
