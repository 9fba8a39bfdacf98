package access_test

import (
	"net/http"
	"os"
	"regexp"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/internal/realtime"
	"ulofix/server/internal/socketapi"
	"ulofix/server/tests/testserver"
)

var statusesByClientEvent = map[string]statuses{
	"thread:join":  partiesOnly.with(http.StatusOK, landlord, tenant, hiredArtisan),
	"message:send": partiesOnly.with(http.StatusOK, landlord, tenant, hiredArtisan),
	"thread:leave": anyUser,
}

var (
	// recipientsByServerEvent names a party who gets each event in TestOnlyPartiesReceiveServerEvents.
	recipientsByServerEvent = map[string]actor{
		realtime.JobStatusEvent:         landlord,
		realtime.OrderStatusEvent:       hiredSupplier,
		realtime.MessageEvent:           tenant,
		realtime.ThreadUpdatedEvent:     landlord,
		realtime.NotificationEvent:      tenant,
		realtime.NotificationsReadEvent: landlord,
	}
	// These two have no payload, and the first never reaches a client.
	controlEvents = []string{realtime.SessionsRevokedEvent, realtime.SyncRequiredEvent}

	eventConstantPattern = regexp.MustCompile(`Event += "(.+)"`)
)

func TestEveryClientEventHasAnEntry(t *testing.T) {
	t.Parallel()

	require.ElementsMatch(t, socketapi.ListEventNames(), lo.Keys(statusesByClientEvent))
}

func TestEveryServerEventHasAnEntry(t *testing.T) {
	t.Parallel()
	source, err := os.ReadFile("../../internal/realtime/event.go")
	require.NoError(t, err)

	expected := lo.Map(eventConstantPattern.FindAllStringSubmatch(string(source), -1), func(match []string, _ int) string { return match[1] })

	require.ElementsMatch(t, expected, slices.Concat(lo.Keys(recipientsByServerEvent), controlEvents))
}

func TestClientEventAnswersEachActorWithTheExpectedStatus(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testserver.New(t))

	for eventName, expected := range statusesByClientEvent {
		actual := statuses{}
		for sender := range expected {
			actual[sender] = f.emitEvent(sender, eventName, f.buildEventPayload())
		}
		require.Equal(t, expected, actual, eventName)
	}
}

func (f *fixture) buildEventPayload() object {
	return object{"thread_id": f.disputedJob.escrowID, "id": uuid.New(), "body": "Hello"}
}

// emitEvent returns the status with which the server refuses the connection or answers the event.
func (f *fixture) emitEvent(sender actor, eventName string, payload object) int {
	socket, failure := f.users[sender].TryConnectSocket(f.t)
	if failure == nil {
		failure = socket.EmitEvent(f.t, eventName, payload).Error
	}
	return lo.FromPtrOr(failure, testserver.SocketError{Status: http.StatusOK}).Status
}

func TestOnlyPartiesReceiveServerEvents(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testserver.New(t))
	job, purchase := f.createStartedJob(), f.createPaidOrder()
	sockets := map[actor]*testserver.Socket{}
	for _, listener := range slices.Concat(parties, outsiders) {
		sockets[listener] = f.connectAfterPendingEvents(listener)
		sockets[listener].EmitEvent(t, "thread:join", object{"thread_id": job.escrowID})
	}
	sockets[landlord].EmitEvent(t, "thread:leave", object{"thread_id": job.escrowID})

	f.postAction(hiredArtisan, "jobs", job.jobID, "mark-done", nil)
	f.users[hiredArtisan].SendMessage(t, job.escrowID, "Done")
	purchase.DispatchOrder(t)
	f.users[landlord].Post(t, "/notifications/read", nil).RequireSuccess(t)

	for eventName, recipient := range recipientsByServerEvent {
		testserver.WaitForEvent[any](t, sockets[recipient], eventName)
	}
	for _, outsider := range outsiders {
		f.waitForPendingEvents(outsider, sockets[outsider])
		require.Empty(t, lo.Without(sockets[outsider].ListSkippedEventNames(t), controlEvents...), outsider)
	}
}

// connectAfterPendingEvents returns a socket that gets no event of an earlier command.
func (f *fixture) connectAfterPendingEvents(listener actor) *testserver.Socket {
	f.waitForPendingEvents(listener, f.users[listener].ConnectSocket(f.t))
	return f.users[listener].ConnectSocket(f.t)
}

// waitForPendingEvents causes an event for listener and waits for it. One instance delivers events in order.
func (f *fixture) waitForPendingEvents(listener actor, socket *testserver.Socket) {
	f.users[listener].Post(f.t, "/notifications/read", nil).RequireSuccess(f.t)
	testserver.WaitForEvent[any](f.t, socket, realtime.NotificationsReadEvent)
}
