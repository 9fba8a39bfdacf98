package foundation_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ulofix/server/internal/database"
	"ulofix/server/internal/mail"
	"ulofix/server/tests/testserver"
)

var welcomeMessage = mail.Message{Recipient: "ada@ulofix.test", Subject: "₦13,000.00 for Ọlá", Body: "Welcome."}

func enqueueWelcomeMessage(t *testing.T, server *testserver.Server) {
	t.Helper()
	require.NoError(t, server.DB.RunTransaction(t.Context(), func(tx *database.Session) error {
		return mail.EnqueueMessages(tx, welcomeMessage)
	}))
}

func TestOutboxSendsEachEmailOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	enqueueWelcomeMessage(t, server)

	server.RunTasks(t)
	server.AdvanceClock(t, time.Hour)

	emails := server.Emails.ListEmails(welcomeMessage.Recipient)
	require.Len(t, emails, 1)
	require.Equal(t, welcomeMessage.Subject, emails[0].Subject)
}

func TestOutboxSendsNothingFromRolledBackTransaction(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	commandError := errors.New("command failed")
	err := server.DB.RunTransaction(t.Context(), func(tx *database.Session) error {
		return errors.Join(mail.EnqueueMessages(tx, welcomeMessage), commandError)
	})
	require.ErrorIs(t, err, commandError)

	server.RunTasks(t)

	require.Empty(t, server.Emails.ListEmails(welcomeMessage.Recipient))
}

func TestOutboxRetriesEmailAfterSMTPFailure(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	enqueueWelcomeMessage(t, server)
	server.Emails.Close()
	require.Error(t, server.Server.RunTasks(t.Context()))
	recoveredServer := server.StartSecondInstance(t)

	recoveredServer.AdvanceClock(t, 6*time.Minute)

	require.Len(t, recoveredServer.Emails.ListEmails(welcomeMessage.Recipient), 1)
}

func TestWorkerRunsTaskTriggeredByCommit(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	ctx, stopWorker := context.WithCancel(t.Context())
	workerResult := make(chan error, 1)
	go func() { workerResult <- server.Worker.Run(ctx) }()

	// The first email may be sent by the run at start-up.
	for expectedCount := 1; expectedCount <= 2; expectedCount++ {
		enqueueWelcomeMessage(t, server)
		require.Eventually(t, func() bool { return len(server.Emails.ListEmails(welcomeMessage.Recipient)) == expectedCount }, 30*time.Second, 20*time.Millisecond)
	}

	stopWorker()
	require.NoError(t, <-workerResult)
}
