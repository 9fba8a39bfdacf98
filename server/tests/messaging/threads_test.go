package messaging_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

func TestThreadWithTheLatestMessageIsListedFirst(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)
	fixture.server.CreateFundedJob(t, testserver.JobOptions{Client: fixture.Client})

	expected := fixture.Artisan.SendMessage(t, fixture.threadID, "I am at the gate")

	require.Equal(t, &expected, listThreads(t, fixture.Client)[0].LastMessage)
}

func TestSecondPageOfThreadsContinuesAfterTheFirst(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	older := server.CreateFundedJob(t, testserver.JobOptions{})
	server.CreateFundedJob(t, testserver.JobOptions{Client: older.Client})

	firstPage := testserver.DecodeBody[api.ThreadPage](t, older.Client.Get(t, "/threads?limit=1"))
	secondPage := testserver.DecodeBody[api.ThreadPage](t, older.Client.Get(t, "/threads?cursor="+*firstPage.NextCursor))

	require.Len(t, secondPage.Items, 1)
	require.Equal(t, older.Escrow.ID, secondPage.Items[0].ID)
}

func TestUnreadCountExcludesOwnAndReadMessages(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)
	fixture.Artisan.SendMessage(t, fixture.threadID, "Read")
	fixture.Artisan.SendMessage(t, fixture.threadID, "Unread")
	fixture.Client.SendMessage(t, fixture.threadID, "Own")

	fixture.markRead(t, fixture.Client, 1)

	thread := testserver.DecodeBody[api.Thread](t, fixture.Client.Get(t, fmt.Sprintf("/threads/%s", fixture.threadID)))
	require.Equal(t, 1, thread.UnreadCount)
	require.Equal(t, 1, getUnreadCounts(t, fixture.Client).MessageCount)
}

func TestReadPositionNeverMovesBack(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)
	fixture.Artisan.SendMessage(t, fixture.threadID, "Hello")
	fixture.markRead(t, fixture.Client, 1)

	fixture.markRead(t, fixture.Client, 0)

	require.Zero(t, getUnreadCounts(t, fixture.Client).MessageCount)
}

func TestReadPositionCannotCoverFutureMessages(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)
	fixture.markRead(t, fixture.Client, 50)

	fixture.Artisan.SendMessage(t, fixture.threadID, "Hello")

	require.Equal(t, 1, getUnreadCounts(t, fixture.Client).MessageCount)
}

func TestStatementCountOfEachListIsIndependentOfPageSize(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)
	for range 3 {
		fixture.server.CreateFundedJob(t, testserver.JobOptions{Client: fixture.Client, Artisan: fixture.Artisan})
		fixture.Artisan.SendMessage(t, fixture.threadID, "Hello")
	}

	for _, path := range []string{"/threads", "/notifications", fmt.Sprintf("/threads/%s/messages", fixture.threadID)} {
		expected := fixture.server.CountStatements(func() { fixture.Client.Get(t, path+"?limit=1").RequireSuccess(t) })
		actual := fixture.server.CountStatements(func() { fixture.Client.Get(t, path+"?limit=100").RequireSuccess(t) })
		require.Equal(t, expected, actual, path)
	}
}
