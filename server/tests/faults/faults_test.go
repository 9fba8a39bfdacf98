//go:build faults

package faults_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/dev/devserver"
)

const (
	killCount           = 20
	connectionDropCount = 10
	writesBetweenFaults = 15
	outageDuration      = 10 * time.Second
	// redisOutageDuration outlasts the 30-second lease of a running task.
	redisOutageDuration = 35 * time.Second
)

// terminateConnectionsSQL ends the other sessions of the test's own database, as a restart of PostgreSQL would.
const terminateConnectionsSQL = `
	SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity
	WHERE datname = current_database() AND pid <> pg_backend_pid() AND backend_type = 'client backend'`

const countUnfinishedWorkSQL = `SELECT
	(SELECT count(*) FROM outgoing_emails)
	+ (SELECT count(*) FROM notifications WHERE push_due_at IS NOT NULL)
	+ (SELECT count(*) FROM pending_payouts)
	+ (SELECT count(*) FROM bank_credits WHERE is_sync_due)
	+ (SELECT count(*) FROM bank_payouts WHERE is_sync_due)
	+ (SELECT count(*) FROM jobs WHERE is_matching_due)
	+ (SELECT count(*) FROM escrows WHERE confirmation_requested_at IS NOT NULL AND reminded_at IS NULL)`

// killProcesses kills the four processes in turn, and restarts each as a supervisor would.
func (c *cluster) killProcesses(t *testing.T) {
	for round := range killCount / 2 {
		index := round % instanceCount
		c.balancer.waitForWrites(t, writesBetweenFaults)
		c.servers[index].Kill()
		c.startServer(t, index)

		c.balancer.waitForWrites(t, writesBetweenFaults)
		c.workers[index].Kill()
		c.startWorker(t, index)
	}
}

func (c *cluster) stopSMTP(t *testing.T) {
	c.smtpProxy.StartOutage()
	defer c.smtpProxy.EndOutage()
	waitUntil(t, "an email of the outbox has failed", func() bool {
		return c.queryInteger(t, "SELECT count(*) FROM outgoing_emails WHERE attempt_count > 0") > 0
	})
	time.Sleep(outageDuration)

	request := api.SignUpRequest{Email: "ada@ulofix.test", Password: devserver.Password, Roles: []api.Role{api.RoleClient}}
	require.Equal(t, "email_unavailable", c.servers[0].Anonymous.Post(t, "/auth/signup", request).Error.Code)
}

// dropDatabaseConnections ends them from the network and from the server in turn, then refuses new ones.
func (c *cluster) dropDatabaseConnections(t *testing.T) {
	attempts := c.balancer.captureAttempts(func() {
		for range connectionDropCount / 2 {
			c.databaseProxy.StartOutage()
			c.databaseProxy.EndOutage()
			c.balancer.waitForWrites(t, writesBetweenFaults)
			require.Positive(t, c.queryInteger(t, terminateConnectionsSQL))
			c.balancer.waitForWrites(t, writesBetweenFaults)
		}
		c.databaseProxy.StartOutage()
		time.Sleep(outageDuration)
		c.databaseProxy.EndOutage()
	})
	c.balancer.waitForWrites(t, writesBetweenFaults)

	durations := listSortedDurations(t, attempts, http.StatusServiceUnavailable)
	t.Logf("503 responses: %d, median %s, slowest %s", len(durations), getMedian(durations), lo.Max(durations))
	require.Less(t, lo.Max(durations), 5*time.Second)
}

// blockMediaDirectory puts a file in the directory's place, because root ignores permission bits.
func (c *cluster) blockMediaDirectory(t *testing.T) {
	directory := c.Environment["MEDIA_DIRECTORY"]
	filePath := filepath.Join(t.TempDir(), "file")
	require.NoError(t, os.WriteFile(filePath, nil, 0o600))

	attempts := c.balancer.captureAttempts(func() {
		setSymbolicLink(t, directory, filePath)
		time.Sleep(outageDuration)
		setSymbolicLink(t, directory, c.mediaVolume)
	})
	c.balancer.waitForWrites(t, writesBetweenFaults)

	require.True(t, lo.SomeBy(attempts, func(sent attempt) bool { return sent.body.Code == "media_unavailable" }))
}

// setSymbolicLink replaces linkPath atomically, so that no upload finds it absent and creates a directory there.
func setSymbolicLink(t *testing.T, linkPath, targetPath string) {
	t.Helper()
	require.NoError(t, os.Symlink(targetPath, linkPath+".new"))
	require.NoError(t, os.Rename(linkPath+".new", linkPath))
}

func (c *cluster) flushAndStopRedis(t *testing.T) {
	attemptsBefore := c.balancer.captureAttempts(func() { c.balancer.waitForWrites(t, 10*writesBetweenFaults) })
	require.NoError(t, c.redis.client.FlushAll(t.Context()).Err())
	c.balancer.waitForWrites(t, writesBetweenFaults)

	c.redis.killProcess()
	attemptsDuring := c.balancer.captureAttempts(func() { time.Sleep(redisOutageDuration) })
	c.redis.startProcess(t)

	medianBefore := getMedian(listSortedDurations(t, attemptsBefore, http.StatusCreated))
	medianDuring := getMedian(listSortedDurations(t, attemptsDuring, http.StatusCreated))
	t.Logf("median write: %s with Redis, %s without", medianBefore, medianDuring)
	require.Zero(t, countByStatus(attemptsDuring)[http.StatusServiceUnavailable])
	require.Less(t, medianDuring, 2*medianBefore+20*time.Millisecond)
}

func (c *cluster) waitForBackgroundWork(t *testing.T) {
	startedAt := time.Now()
	waitUntil(t, "background work has finished", func() bool { return c.queryInteger(t, countUnfinishedWorkSQL) == 0 })
	t.Logf("background work finished %s after the load", time.Since(startedAt).Round(time.Second))
}

func getMedian(sortedDurations []time.Duration) time.Duration {
	return sortedDurations[len(sortedDurations)/2]
}
