package production_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/mail"
	"ulofix/server/tests/deployment"
)

func startMonitoredAPI(t *testing.T) (*deployment.Deployment, *deployment.Process) {
	t.Helper()
	site := deployment.New(t)
	site.Environment["METRICS_ADDRESS"] = "127.0.0.1:0"
	return site, site.StartAPI(t)
}

func TestMetricsAreAbsentFromThePublicPort(t *testing.T) {
	t.Parallel()
	_, server := startMonitoredAPI(t)

	require.Equal(t, http.StatusNotFound, server.Anonymous.Get(t, "/metrics").Status)
}

func TestMetricsCountOpenSockets(t *testing.T) {
	t.Parallel()
	site, server := startMonitoredAPI(t)

	site.CreateUser(t, server, api.RoleClient).ConnectSocket(t)

	require.EqualValues(t, 1, server.ReadMetric(t, "ulofix_open_sockets"))
}

func TestMetricsReportWorkThatNoWorkerHasTaken(t *testing.T) {
	t.Parallel()
	site, server := startMonitoredAPI(t)
	session := site.OpenSession(t)
	session.Now = session.Now.Add(-time.Hour)

	require.NoError(t, mail.EnqueueMessages(session, welcomeMessage))

	require.Greater(t, server.ReadMetric(t, `ulofix_overdue_work_seconds{work="emails"}`), time.Hour.Seconds())
	require.NotContains(t, server.ReadLog(t), "SQLSTATE", "the query of another gauge failed")
}

func TestMetricsReportAFailedLedgerAudit(t *testing.T) {
	t.Parallel()
	site, server := startMonitoredAPI(t)
	require.NoError(t, site.OpenSession(t).Exec("INSERT INTO ledger_accounts VALUES (gen_random_uuid(), 'wallet', 1)").Error)

	_, err := site.RunCommand("", "audit-ledger")

	require.Error(t, err)
	require.Positive(t, server.ReadMetric(t, "ulofix_ledger_audit_problems"))
}
