package messaging_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/chat"
	"ulofix/server/tests/testserver"
)

func TestMessageKeepsItsTrimmedTextImageAndSender(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)
	imageID := fixture.Client.UploadPhoto(t)

	fixture.Client.PostMessage(t, fixture.threadID, api.CreateMessageRequest{ID: uuid.New(), Body: new(" Ẹ ṣé 🙏 @Body ?\n"), ImageID: &imageID}).RequireSuccess(t)

	actual := fixture.listMessages(t, "").Items[0]
	require.Equal(t, "Ẹ ṣé 🙏 @Body ?", actual.Body)
	require.Equal(t, imageID, actual.Image.ID)
	require.Equal(t, fixture.Client.Name, actual.SenderName)
}

func TestBlankMessageIsRejected(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)

	response := fixture.Client.PostMessage(t, fixture.threadID, api.CreateMessageRequest{ID: uuid.New(), Body: new(" \n ")})

	require.Equal(t, "empty_message", response.Error.Code)
}

func TestMessageCannotAttachAnotherUsersUpload(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)

	response := fixture.Client.PostMessage(t, fixture.threadID, api.CreateMessageRequest{ID: uuid.New(), ImageID: new(fixture.Artisan.UploadPhoto(t))})

	require.Equal(t, "media_not_found", response.Error.Code)
}

func TestConcurrentReplaysSaveOneMessageAndLeaveNoGap(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)
	request := api.CreateMessageRequest{ID: uuid.New(), Body: new("On my way")}

	responses := testserver.SendConcurrently(5, func(int) *testserver.Response { return fixture.Artisan.PostMessage(t, fixture.threadID, request) })
	fixture.Client.SendMessage(t, fixture.threadID, "Thank you")

	require.Equal(t, 5, testserver.CountSuccesses(responses))
	require.Equal(t, []int64{1, 2}, getSequenceNumbers(fixture.listMessages(t, "after=0")))
}

func TestMessageIDWithOtherTextIsAConflict(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)
	sent := fixture.Client.SendMessage(t, fixture.threadID, "Come at 9")

	response := fixture.Client.PostMessage(t, fixture.threadID, api.CreateMessageRequest{ID: sent.ID, Body: new("Come at 10")})

	require.Equal(t, "id_conflict", response.Error.Code)
}

func TestMessageIDOfAnotherSenderIsAConflict(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)
	sent := fixture.Client.SendMessage(t, fixture.threadID, "OK")

	response := fixture.Artisan.PostMessage(t, fixture.threadID, api.CreateMessageRequest{ID: sent.ID, Body: new("OK")})

	require.Equal(t, "id_conflict", response.Error.Code)
}

func TestReaderSeesNoGapWhileTwoSendersCommitAtOnce(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)
	senders := []*testserver.User{fixture.Client, fixture.Artisan}

	reads := testserver.SendConcurrently(20, func(index int) *testserver.Response {
		senders[index%2].SendMessage(t, fixture.threadID, "Hello")
		return fixture.Client.Get(t, fmt.Sprintf("/threads/%s/messages?after=0", fixture.threadID))
	})

	for _, read := range reads {
		actual := getSequenceNumbers(testserver.DecodeBody[api.MessagePage](t, read))
		require.Equal(t, lo.RangeFrom[int64](1, len(actual)), actual)
	}
	require.Len(t, fixture.listMessages(t, "after=0").Items, 20)
}

func TestHistoryPagesFromTheNewestMessage(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)
	for range 3 {
		fixture.Client.SendMessage(t, fixture.threadID, "Hello")
	}

	firstPage := fixture.listMessages(t, "limit=2")
	secondPage := fixture.listMessages(t, "limit=2&cursor="+*firstPage.NextCursor)

	require.Equal(t, []int64{3, 2}, getSequenceNumbers(firstPage))
	require.Equal(t, []int64{1}, getSequenceNumbers(secondPage))
}

func TestBlankAfterParameterCountsAsAbsent(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)
	fixture.Client.SendMessage(t, fixture.threadID, "Hello")
	fixture.Client.SendMessage(t, fixture.threadID, "Are you there?")

	require.Equal(t, []int64{2}, getSequenceNumbers(fixture.listMessages(t, "after=&limit=1")))
}

func TestCatchUpPagesFromTheOldestMissedMessage(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)
	for range 4 {
		fixture.Client.SendMessage(t, fixture.threadID, "Hello")
	}

	firstPage := fixture.listMessages(t, "after=1&limit=2")
	secondPage := fixture.listMessages(t, "after=1&limit=2&cursor="+*firstPage.NextCursor)

	require.Equal(t, []int64{2, 3}, getSequenceNumbers(firstPage))
	require.Equal(t, []int64{4}, getSequenceNumbers(secondPage))
}

func TestSenderIsLimitedTo120MessagesUntilAMinuteHasPassed(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)
	for range 120 {
		fixture.Client.SendMessage(t, fixture.threadID, "Hello")
	}
	request := api.CreateMessageRequest{ID: uuid.New(), Body: new("One more")}

	limited := fixture.Client.PostMessage(t, fixture.threadID, request)
	fixture.server.Clock.Advance(time.Minute)
	retried := fixture.Client.PostMessage(t, fixture.threadID, request)

	require.Equal(t, "message_rate_exceeded", limited.Error.Code)
	require.EqualValues(t, 121, testserver.DecodeBody[api.Message](t, retried).SequenceNumber)
}

func TestErasedMessageKeepsOnlyItsSequenceNumber(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)
	fixture.Client.SendMessage(t, fixture.threadID, "Call me on "+fixture.Client.Phone)

	require.NoError(t, chat.EraseUserMessages(fixture.server.NewSession(t), fixture.Client.ID))

	page := fixture.listMessages(t, "")
	require.Equal(t, []int64{1}, getSequenceNumbers(page))
	require.Empty(t, page.Items[0].Body)
}
