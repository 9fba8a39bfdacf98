package messaging_test

import (
	"context"
	"errors"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/dev/fakepush"
	"ulofix/server/internal/notification"
	"ulofix/server/tests/testserver"
)

type failingPushSender struct{}

func (failingPushSender) Send(context.Context, uuid.UUID, string, string, uuid.UUID) error {
	return errors.New("push service is unavailable")
}

func TestNotificationWithoutSendPushIsNotPushed(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	recipient := server.CreateUser(t, api.RoleClient)
	notifyUser(t, server, recipient, notification.Content{Title: "Progress"})

	server.RunTasks(t)

	require.Empty(t, server.Push.ListMessages(recipient.ID))
}

func TestConcurrentAndRepeatedSweepsPushEachNotificationOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	recipient := server.CreateUser(t, api.RoleClient)
	for range 10 {
		notifyUser(t, server, recipient, notification.Content{Title: "Paid", SendPush: true})
	}

	var group sync.WaitGroup
	for range 3 {
		group.Go(func() { assert.NoError(t, sweepOutbox(t, server.Services.Notifications)) })
	}
	group.Wait()
	server.AdvanceClock(t, time.Hour)

	require.Len(t, server.Push.ListMessages(recipient.ID), 10)
}

func TestRefusedPushIsRetried(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	recipient := server.CreateUser(t, api.RoleClient)
	notifyUser(t, server, recipient, notification.Content{Title: "Paid", SendPush: true})
	require.Error(t, sweepOutbox(t, &notification.Service{DB: server.DB, Push: failingPushSender{}}))

	server.AdvanceClock(t, 5*time.Minute)

	require.Len(t, server.Push.ListMessages(recipient.ID), 1)
}

func TestPushRefusedAfterADayIsAbandoned(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	recipient := server.CreateUser(t, api.RoleClient)
	notifyUser(t, server, recipient, notification.Content{Title: "Paid", SendPush: true})
	server.Clock.Advance(25 * time.Hour)
	require.Error(t, sweepOutbox(t, &notification.Service{DB: server.DB, Push: failingPushSender{}}))

	server.AdvanceClock(t, 5*time.Minute)

	require.Empty(t, server.Push.ListMessages(recipient.ID))
}

func TestPushAboutAPropertyIsDroppedOnceAccessHasEnded(t *testing.T) {
	t.Parallel()
	fixture := createPropertyChat(t)
	notifyUser(t, fixture.server, fixture.manager, notification.Content{Title: "Private", PropertyID: &fixture.tenancy.Property.ID, SendPush: true})
	fixture.removeMember(t, fixture.manager)

	fixture.server.RunTasks(t)

	require.NotContains(t, fixture.server.Push.ListMessages(fixture.manager.ID), fakepush.Message{Title: "Private"})
}

func sweepOutbox(t *testing.T, service *notification.Service) error {
	t.Helper()
	return service.ListTasks()[0].Run(t.Context())
}
