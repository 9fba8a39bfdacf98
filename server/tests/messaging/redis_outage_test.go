package messaging_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/realtime"
	"ulofix/server/tests/testserver"
)

func TestSocketIsAskedToSyncWhenItsInstanceRegainsRedis(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)
	isolatedInstance, proxy := startIsolatedInstance(t, fixture.server)
	socket := fixture.connectToRoom(t, isolatedInstance.Anonymous.WithToken(fixture.Artisan.Token))
	expected := fixture.Client.SendMessage(t, fixture.threadID, "Sent during the outage")

	proxy.EndOutage()

	testserver.WaitForEvent[any](t, socket, "sync:required")
	require.Equal(t, []api.Message{expected}, fixture.listMessages(t, "after=0").Items)
}

func TestMessageIsSavedWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)
	isolatedInstance, _ := startIsolatedInstance(t, fixture.server)

	expected := isolatedInstance.Anonymous.WithToken(fixture.Client.Token).SendMessage(t, fixture.threadID, "Sent during the outage")

	require.Equal(t, []api.Message{expected}, fixture.listMessages(t, "after=0").Items)
}

func TestSocketIsAskedToSyncAfterAnEventQueueOverflowed(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	waitForSubscriberCount(t, server, 1)
	socket := connectAfterEarlierEvents(t, server.CreateUser(t, api.RoleClient))
	overflowedBroker := realtime.NewBroker(server.Redis, server.Worker.QueueName)
	for range 5000 {
		overflowedBroker.EnqueueEvent(realtime.Event{Name: realtime.JobStatusEvent})
	}

	go overflowedBroker.RunPublisher(t.Context())

	testserver.WaitForEvent[any](t, socket, "sync:required")
	require.Empty(t, socket.ListSkippedEventNames(t))
}

func TestSocketIsAskedToSyncAfterAnotherProcessFailedToPublish(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	isolatedInstance, proxy := startIsolatedInstance(t, server)
	socket := connectAfterEarlierEvents(t, server.CreateUser(t, api.RoleClient))
	isolatedBroker := realtime.NewBroker(isolatedInstance.Redis, server.Worker.QueueName)
	publishAndWait(t, isolatedBroker, realtime.Event{Name: realtime.JobStatusEvent})

	proxy.EndOutage()
	go isolatedBroker.RunPublisher(t.Context())

	testserver.WaitForEvent[any](t, socket, "sync:required")
	require.Empty(t, socket.ListSkippedEventNames(t))
}

// publishAndWait relies on a stopped publisher trying its remaining events before it returns.
func publishAndWait(t *testing.T, broker *realtime.Broker, event realtime.Event) {
	t.Helper()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	broker.EnqueueEvent(event)
	broker.RunPublisher(ctx)
}

// startIsolatedInstance returns a second instance that had reached Redis and has now lost it.
func startIsolatedInstance(t *testing.T, server *testserver.Server) (*testserver.Server, *testserver.Proxy) {
	t.Helper()
	instance, proxy := server.StartInstanceBehindRedisProxy(t)
	waitForSubscriberCount(t, server, 2)
	proxy.StartOutage()
	waitForSubscriberCount(t, server, 1)
	return instance, proxy
}
