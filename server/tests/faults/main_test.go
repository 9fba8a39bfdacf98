//go:build faults

// Package faults_test runs the production binary under load while its processes and dependencies fail.
// It takes minutes and starts a redis-server of its own, so it runs only with a build tag:
//
//	go test -tags faults -v -count 1 -timeout 30m ./tests/faults
package faults_test

import (
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ulofix/server/tests/deployment"
)

const (
	// recoveryTimeout covers an email's second retry and the sweep after it.
	recoveryTimeout = 5 * time.Minute
	pollInterval    = 250 * time.Millisecond
)

func TestMain(m *testing.M) { os.Exit(deployment.RunTests(m)) }

func TestDeploymentSurvivesFaultsUnderLoad(t *testing.T) {
	cluster := startCluster(t)
	load := startLoad(t, cluster)

	// The kills come first, so that no restart helps a process to recover from a later fault.
	cluster.killProcesses(t)
	t.Run("killed workers leave no Redis keys", cluster.checkRedisKeys)
	t.Run("sign-up is unavailable while SMTP is down", cluster.stopSMTP)
	t.Run("lost database connections give a quick 503", cluster.dropDatabaseConnections)
	t.Run("uploads are unavailable while the media directory is unwritable", cluster.blockMediaDirectory)
	t.Run("API keeps its speed while Redis is down", cluster.flushAndStopRedis)
	load.stopJourneys()
	cluster.waitForBackgroundWork(t)
	load.stopPayouts()
	cluster.balancer.logTotals(t)

	t.Run("no acknowledged record is lost", cluster.checkAcknowledgedRecords)
	t.Run("every acknowledged upload can be downloaded", cluster.checkAcknowledgedUploads)
	t.Run("every payment is made once", load.checkPayments)
	t.Run("every reminder and payment is announced once", load.checkAnnouncements)
	t.Run("only an interrupted email is repeated", load.checkRepeatedEmails)
	t.Run("ledger audit passes", cluster.checkLedgerAudit)
	t.Run("no request gets a 500", cluster.checkStatuses)
	t.Run("socket events cross instances again", load.checkSocketDelivery)
	t.Run("logs are structured", cluster.checkLogFormat)
	t.Run("logs hold no secret or personal data", load.checkLogPrivacy)
}

// waitUntil differs from require.Eventually in that isMet may fail t, and a failure elsewhere ends the wait.
func waitUntil(t *testing.T, description string, isMet func() bool) {
	t.Helper()
	for deadline := time.Now().Add(recoveryTimeout); !isMet(); time.Sleep(pollInterval) {
		require.False(t, t.Failed(), "stopped waiting until %s", description)
		require.True(t, time.Now().Before(deadline), "timeout %s passed before %s", recoveryTimeout, description)
	}
}
