package httpapi_test

import (
	"bytes"
	"encoding/json"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/require"

	"ulofix/server/internal/config"
	"ulofix/server/internal/httpapi"
	"ulofix/server/internal/telemetry"
)

func TestPanicIsLoggedWithItsStackAndRequestID(t *testing.T) {
	var output bytes.Buffer
	slog.SetDefault(telemetry.NewLogger(&output))
	server, err := httpapi.NewServer(&httpapi.Handler{}, config.HTTP{})
	require.NoError(t, err)
	server.Get("/panic", func(fiber.Ctx) error { panic("deliberate") })

	response, err := server.Test(httptest.NewRequest(http.MethodGet, "/panic", nil), fiber.TestConfig{Timeout: 0})

	require.NoError(t, err)
	defer response.Body.Close()
	var record map[string]any
	require.NoError(t, json.Unmarshal(output.Bytes(), &record))
	require.Equal(t, response.Header.Get(fiber.HeaderXRequestID), record["request_id"])
	require.Regexp(t, `(?s)^panic: deliberate.*request_log_test\.go.*fiber/v3@v3`, record["error"])
}
