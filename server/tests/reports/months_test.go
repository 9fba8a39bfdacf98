package reports_test

import (
	"fmt"
	"testing"
	"time"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

// testYear is in the future, because the server's clock only moves forward.
var testYear = time.Now().Year() + 1

func startServerInJanuary(t *testing.T) *testserver.Server {
	server := testserver.New(t)
	advanceToMonth(server, time.January)
	return server
}

func advanceToMonth(server *testserver.Server, month time.Month) {
	advanceToInstant(server, time.Date(testYear, month, 10, 12, 0, 0, 0, time.UTC))
}

func advanceToInstant(server *testserver.Server, instant time.Time) {
	server.Clock.Advance(instant.Sub(server.Clock.Now()))
}

func formatMonth(month time.Month) string { return fmt.Sprintf("%d-%02d", testYear, month) }

func requestReport(t *testing.T, reader *testserver.User, name string, from, to time.Month) *testserver.Response {
	return reader.Get(t, fmt.Sprintf("/reports/%s?from=%s&to=%s", name, formatMonth(from), formatMonth(to)))
}

func getPortfolioReport(t *testing.T, reader *testserver.User, from, to time.Month) api.PortfolioReport {
	return testserver.DecodeBody[api.PortfolioReport](t, requestReport(t, reader, "portfolio", from, to))
}
