package messaging_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

func TestSocketMessageIsAcknowledgedWithTheSavedMessage(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)

	answer := fixture.Client.ConnectSocket(t).EmitEvent(t, "message:send", fixture.buildMessageEvent("Hello"))

	var actual api.Message
	require.NoError(t, json.Unmarshal(answer.Data, &actual))
	require.Equal(t, fixture.listMessages(t, "").Items, []api.Message{actual})
}

func TestMessageSentToOneInstanceReachesASocketOnAnother(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)
	secondInstance := fixture.server.StartSecondInstance(t)
	waitForSubscriberCount(t, fixture.server, 2)
	socket := fixture.connectToRoom(t, secondInstance.Anonymous.WithToken(fixture.Artisan.Token))

	fixture.Client.ConnectSocket(t).EmitEvent(t, "message:send", fixture.buildMessageEvent("The gate is open"))

	require.Equal(t, "The gate is open", testserver.WaitForEvent[api.Message](t, socket, "message:new").Body)
}

func TestMemberOutsideTheRoomIsToldOnlyThatTheThreadChanged(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)
	socket := fixture.connectToRoom(t, fixture.Artisan.Client)
	socket.EmitEvent(t, "thread:leave", map[string]any{"thread_id": fixture.threadID})

	fixture.Client.SendMessage(t, fixture.threadID, "Hello")

	actual := listDeliveredEventNames(t, fixture.Artisan, socket)
	require.Contains(t, actual, "thread:updated")
	require.NotContains(t, actual, "message:new")
}

func TestReplayedMessageIsDeliveredOnce(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)
	socket := fixture.connectToRoom(t, fixture.Artisan.Client)
	event := fixture.buildMessageEvent("Hello")

	socket.EmitEvent(t, "message:send", event)
	socket.EmitEvent(t, "message:send", event)

	require.Equal(t, 1, lo.Count(listDeliveredEventNames(t, fixture.Artisan, socket), "message:new"))
}

func TestClientIsToldWhenTheJobChangesStatus(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)
	socket := connectAfterEarlierEvents(t, fixture.Client)

	fixture.Artisan.PostProgress(t, fixture.ID)

	expected := map[string]string{"job_id": fixture.ID.String(), "status": "in_progress"}
	require.Equal(t, expected, testserver.WaitForEvent[map[string]string](t, socket, "job:status"))
}

func TestSocketAndHTTPGiveTheSameErrorForAnInvalidMessage(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)
	socket := fixture.Client.ConnectSocket(t)
	invalidBodies := []map[string]any{
		{"body": "No id"},
		{"id": uuid.New(), "body": strings.Repeat("a", 4001)},
		{"id": uuid.New(), "body": "NUL \x00"},
		{"id": uuid.New(), "body": "Hello", "BODY": "Unknown field"},
	}

	for _, body := range invalidBodies {
		expected := fixture.Client.Post(t, fmt.Sprintf("/threads/%s/messages", fixture.threadID), body)
		actual := socket.EmitEvent(t, "message:send", lo.Assign(body, map[string]any{"thread_id": fixture.threadID}))
		require.Equal(t, &testserver.SocketError{Error: expected.Error, Status: http.StatusBadRequest}, actual.Error)
	}
}

func TestEventWithoutAThreadIDIsRejected(t *testing.T) {
	t.Parallel()
	socket := testserver.New(t).CreateUser(t, api.RoleClient).ConnectSocket(t)

	for _, payload := range []any{nil, 7, "text", map[string]any{"thread_id": []int{1}}} {
		require.Equal(t, "invalid_input", socket.EmitEvent(t, "thread:join", payload).Error.Code)
	}
}

func TestMalformedOrOversizedPacketClosesTheSocket(t *testing.T) {
	t.Parallel()
	account := testserver.New(t).CreateUser(t, api.RoleClient)
	oversizedEvent := `42["thread:join",{"thread_id":"` + strings.Repeat("a", 64<<10) + `"}]`

	for _, packet := range []string{"", "42", `42{"a":1}`, "hello", oversizedEvent} {
		socket := account.ConnectSocket(t)
		socket.SendPacket(t, packet)
		socket.WaitForClose(t)
	}
}

func TestUserIsLimitedTo20SocketsAnInstance(t *testing.T) {
	t.Parallel()
	account := testserver.New(t).CreateUser(t, api.RoleClient)
	for range 20 {
		account.ConnectSocket(t)
	}

	_, connectError := account.TryConnectSocket(t)

	require.Equal(t, "too_many_sockets", connectError.Code)
}

func TestDroppedSocketIsUnregistered(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	socket := server.CreateUser(t, api.RoleClient).ConnectSocket(t)
	require.Equal(t, 1, server.Sockets.CountSockets())

	socket.Close()

	require.Eventually(t, func() bool { return server.Sockets.CountSockets() == 0 }, waitTimeout, pollInterval)
}
