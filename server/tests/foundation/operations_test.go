package foundation_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

func countTableRows(t *testing.T, server *testserver.Server, tableName string) int64 {
	t.Helper()
	var rowCount int64
	require.NoError(t, server.NewSession(t).Table(tableName).Count(&rowCount).Error)
	return rowCount
}

func TestDatabaseOutageIsUnavailableUntilItEnds(t *testing.T) {
	t.Parallel()
	server, proxy := testserver.New(t).StartInstanceBehindDatabaseProxy(t)
	client := server.CreateUser(t, api.RoleClient)

	proxy.StartOutage()
	statusDuringOutage := client.Get(t, "/jobs").Status
	proxy.EndOutage()

	require.Equal(t, http.StatusServiceUnavailable, statusDuringOutage)
	require.Equal(t, http.StatusOK, client.Get(t, "/jobs").Status)
}

func TestResponsesAreNeitherCachedNorSniffed(t *testing.T) {
	t.Parallel()
	job := testserver.New(t).CreateFundedJob(t, testserver.JobOptions{})

	for _, path := range []string{"/me", fmt.Sprintf("/receipts/%s.pdf", job.Escrow.ID), "/absent"} {
		header := job.Client.Get(t, path).Header

		require.Equal(t, "no-store", header.Get("Cache-Control"), path)
		require.Equal(t, "nosniff", header.Get("X-Content-Type-Options"), path)
	}
}

func TestRowsAreDeletedOnlyAfterTheirRetention(t *testing.T) {
	t.Parallel()

	for tableName, retentionDays := range map[string]time.Duration{"payment_webhooks": 30, "notifications": 180} {
		server := testserver.New(t)
		server.CreateFundedJob(t, testserver.JobOptions{})
		server.RunTasks(t)

		server.AdvanceClock(t, (retentionDays-1)*24*time.Hour)
		require.Positive(t, countTableRows(t, server, tableName), tableName)

		server.AdvanceClock(t, 24*time.Hour)
		require.Zero(t, countTableRows(t, server, tableName), tableName)
	}
}
