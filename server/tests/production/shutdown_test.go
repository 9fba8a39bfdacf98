package production_test

import (
	"regexp"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/mail"
	"ulofix/server/tests/deployment"
	"ulofix/server/tests/testserver"
)

const isLockAwaitedSQL = `SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))`

var (
	welcomeMessage  = mail.Message{Recipient: "ada@ulofix.test", Subject: "Welcome", Body: "Welcome."}
	stoppingPattern = regexp.MustCompile(`"msg":"shutting down"`)
)

// stopDuringWrite sends SIGTERM to the process that startWrite returns, while that process waits to write to tableName.
func stopDuringWrite(t *testing.T, site *deployment.Deployment, tableName string, startWrite func() *deployment.Process) {
	t.Helper()
	tx := site.OpenSession(t).Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Exec("LOCK TABLE "+tableName+" IN SHARE MODE").Error)
	process := startWrite()
	require.Eventually(t, func() (isAwaited bool) {
		return tx.Raw(isLockAwaitedSQL).Scan(&isAwaited).Error == nil && isAwaited
	}, time.Minute, 20*time.Millisecond)

	exitError := lo.Async(process.Stop)
	process.WaitForLog(t, stoppingPattern)
	require.NoError(t, tx.Commit().Error)
	require.NoError(t, <-exitError)
}

func TestServeFinishesARequestInFlightOnSIGTERM(t *testing.T) {
	t.Parallel()
	site := deployment.New(t)
	server := site.StartAPI(t)
	client := site.CreateUser(t, server, api.RoleClient)
	request := client.BuildJobRequest(t, testserver.JobOptions{})
	var response <-chan *testserver.Response

	stopDuringWrite(t, site, "jobs", func() *deployment.Process {
		response = lo.Async(func() *testserver.Response { return client.Post(t, "/jobs", request) })
		return server
	})

	require.Eventually(t, func() bool { return len(response) == 1 }, time.Minute, 20*time.Millisecond)
	(<-response).RequireSuccess(t)
}

func TestServeClosesItsSocketsOnSIGTERM(t *testing.T) {
	t.Parallel()
	site := deployment.New(t)
	server := site.StartAPI(t)
	socket := site.CreateUser(t, server, api.RoleClient).ConnectSocket(t)

	require.NoError(t, server.Stop())

	socket.WaitForClose(t)
}

func TestWorkerFinishesARunningTaskOnSIGTERM(t *testing.T) {
	t.Parallel()
	site := deployment.New(t)
	require.NoError(t, mail.EnqueueMessages(site.OpenSession(t), welcomeMessage))

	stopDuringWrite(t, site, "outgoing_emails", func() *deployment.Process { return site.StartWorker(t) })

	require.Len(t, site.Emails.ListEmails(welcomeMessage.Recipient), 1)
}
