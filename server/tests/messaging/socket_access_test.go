package messaging_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/realtime"
	"ulofix/server/tests/testserver"
)

func TestSocketIsRefusedWithoutAUserSession(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	for _, client := range []*testserver.Client{server.Anonymous, server.Anonymous.WithToken("invalid"), server.SignInAdmin(t)} {
		_, connectError := client.TryConnectSocket(t)
		require.Equal(t, http.StatusUnauthorized, connectError.Status)
	}
}

func TestNonMemberCanNeitherJoinNorSend(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)
	socket := fixture.server.CreateUser(t, api.RoleClient).ConnectSocket(t)

	joinAnswer := socket.EmitEvent(t, "thread:join", map[string]any{"thread_id": fixture.threadID})
	sendAnswer := socket.EmitEvent(t, "message:send", fixture.buildMessageEvent("Hello"))

	require.Equal(t, "thread_not_found", joinAnswer.Error.Code)
	require.Equal(t, "thread_not_found", sendAnswer.Error.Code)
}

func TestNonMemberReceivesNothing(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)
	outsider := fixture.server.CreateUser(t, api.RoleClient)
	socket := connectAfterEarlierEvents(t, outsider)
	socket.EmitEvent(t, "thread:join", map[string]any{"thread_id": fixture.threadID})

	fixture.Client.SendMessage(t, fixture.threadID, "The key is under the mat")
	fixture.Artisan.PostProgress(t, fixture.ID)

	require.Empty(t, listDeliveredEventNames(t, outsider, socket))
}

func TestMemberRemovedWhileInTheRoomReceivesNothing(t *testing.T) {
	t.Parallel()
	fixture := createPropertyChat(t)
	socket := fixture.connectToRoom(t, fixture.manager.Client)
	fixture.removeMember(t, fixture.manager)
	expected := listDeliveredEventNames(t, fixture.manager, socket)

	fixture.Client.SendMessage(t, fixture.threadID, "The key is under the mat")
	fixture.Artisan.PostProgress(t, fixture.ID)

	require.Equal(t, expected, listDeliveredEventNames(t, fixture.manager, socket))
}

func TestMessageInTransitIsWithheldFromAMemberRemovedMeanwhile(t *testing.T) {
	t.Parallel()
	fixture := createPropertyChat(t)
	socket := fixture.connectToRoom(t, fixture.manager.Client)
	inTransit := realtime.Event{Name: realtime.MessageEvent, UserIDs: []uuid.UUID{fixture.manager.ID}, ThreadID: &fixture.threadID}
	fixture.removeMember(t, fixture.manager)

	fixture.server.Sockets.DeliverEvents(t.Context(), []realtime.Event{inTransit})

	require.NotContains(t, listDeliveredEventNames(t, fixture.manager, socket), "message:new")
}

func TestSignOutClosesOnlyTheSocketOfThatSession(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)
	firstPhone := fixture.Artisan.Client
	fixture.server.RenewSession(t, fixture.Artisan)
	firstSocket := fixture.connectToRoom(t, firstPhone)
	secondSocket := fixture.connectToRoom(t, fixture.Artisan.Client)

	firstPhone.Post(t, "/auth/logout", nil).RequireSuccess(t)

	firstSocket.WaitForClose(t)
	expected := fixture.Client.SendMessage(t, fixture.threadID, "Hello")
	require.Equal(t, expected, testserver.WaitForEvent[api.Message](t, secondSocket, "message:new"))
}

func TestRevokedSessionReceivesNothingEvenIfTheRevocationEventWasLost(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)
	socket := fixture.connectToRoom(t, fixture.Artisan.Client)
	require.NoError(t, fixture.server.NewSession(t).Exec("DELETE FROM sessions WHERE user_id = ?", fixture.Artisan.ID).Error)

	fixture.Client.SendMessage(t, fixture.threadID, "The key is under the mat")

	socket.WaitForClose(t)
	require.NotContains(t, socket.ListSkippedEventNames(t), "message:new")
}

func TestExpiredSessionCannotSendOnItsOpenSocket(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)
	socket := connectAfterEarlierEvents(t, fixture.Client)
	fixture.server.Clock.Advance(91 * 24 * time.Hour)

	answer := socket.EmitEvent(t, "message:send", fixture.buildMessageEvent("Hello"))

	require.Equal(t, "invalid_session", answer.Error.Code)
}
