package messaging_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/deeplink"
	"ulofix/server/internal/notification"
	"ulofix/server/tests/testserver"
)

const (
	waitTimeout  = 20 * time.Second
	pollInterval = 10 * time.Millisecond
)

// chatFixture is a funded job on a server of its own.
type chatFixture struct {
	*testserver.Job
	server   *testserver.Server
	threadID uuid.UUID
}

func createChat(t *testing.T) chatFixture {
	t.Helper()
	server := testserver.New(t)
	job := server.CreateFundedJob(t, testserver.JobOptions{})
	return chatFixture{Job: job, server: server, threadID: job.Escrow.ID}
}

// propertyChatFixture is a tenant's job, paid by a landlord whose org has one manager.
type propertyChatFixture struct {
	chatFixture
	tenancy testserver.Tenancy
	org     api.Org
	manager *testserver.User
}

func createPropertyChat(t *testing.T) propertyChatFixture {
	t.Helper()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)
	org := server.CreateOrg(t, tenancy.Landlord)
	manager := server.AddMember(t, tenancy.Landlord, org.ID, api.OrgRoleManager, tenancy.Property.ID)
	job := server.CreateFundedJob(t, testserver.BuildTenantJobOptions(tenancy))
	return propertyChatFixture{chatFixture: chatFixture{Job: job, server: server, threadID: job.Escrow.ID}, tenancy: tenancy, org: org, manager: manager}
}

func (f propertyChatFixture) addPlainMember(t *testing.T) *testserver.User {
	t.Helper()
	return f.server.AddMember(t, f.tenancy.Landlord, f.org.ID, api.OrgRoleMember, f.tenancy.Property.ID)
}

func (f propertyChatFixture) removeMember(t *testing.T, member *testserver.User) {
	t.Helper()
	f.tenancy.Landlord.Delete(t, fmt.Sprintf("/orgs/%s/members/%s", f.org.ID, member.ID)).RequireSuccess(t)
}

func (f chatFixture) connectToRoom(t *testing.T, client *testserver.Client) *testserver.Socket {
	t.Helper()
	socket := client.ConnectSocket(t)
	socket.JoinThread(t, f.threadID)
	return socket
}

func (f chatFixture) buildMessageEvent(body string) map[string]any {
	return map[string]any{"thread_id": f.threadID, "id": uuid.New(), "body": body}
}

func (f chatFixture) listMessages(t *testing.T, query string) api.MessagePage {
	t.Helper()
	return testserver.DecodeBody[api.MessagePage](t, f.Artisan.Get(t, fmt.Sprintf("/threads/%s/messages?%s", f.threadID, query)))
}

func (f chatFixture) markRead(t *testing.T, reader *testserver.User, sequenceNumber int64) {
	t.Helper()
	reader.Post(t, fmt.Sprintf("/threads/%s/read", f.threadID), api.MarkThreadReadRequest{SequenceNumber: sequenceNumber}).RequireSuccess(t)
}

// listDeliveredEventNames returns every event that socket has been sent so far. It causes one more
// event and waits for that, since the events of one instance arrive in order.
func listDeliveredEventNames(t *testing.T, owner *testserver.User, socket *testserver.Socket) []string {
	t.Helper()
	owner.Post(t, "/notifications/read", nil).RequireSuccess(t)
	testserver.WaitForEvent[any](t, socket, "notifications:read")
	return socket.ListSkippedEventNames(t)
}

func listThreads(t *testing.T, viewer *testserver.User) []api.Thread {
	t.Helper()
	return testserver.DecodeBody[api.ThreadPage](t, viewer.Get(t, "/threads")).Items
}

func listThreadIDs(t *testing.T, viewer *testserver.User) []uuid.UUID {
	t.Helper()
	return lo.Map(listThreads(t, viewer), func(thread api.Thread, _ int) uuid.UUID { return thread.ID })
}

func listNotifications(t *testing.T, recipient *testserver.User) []api.Notification {
	t.Helper()
	return testserver.DecodeBody[api.NotificationPage](t, recipient.Get(t, "/notifications")).Items
}

func getUnreadCounts(t *testing.T, viewer *testserver.User) api.UnreadCounts {
	t.Helper()
	return testserver.DecodeBody[api.UnreadCounts](t, viewer.Get(t, "/me/unread-counts"))
}

func getSequenceNumbers(page api.MessagePage) []int64 {
	return lo.Map(page.Items, func(message api.Message, _ int) int64 { return message.SequenceNumber })
}

func notifyUser(t *testing.T, server *testserver.Server, recipient *testserver.User, content notification.Content) {
	t.Helper()
	content.Kind, content.Link = api.NotificationKindPayment, deeplink.Wallet
	require.NoError(t, server.DB.RunTransaction(t.Context(), func(tx *database.Session) error {
		return notification.NotifyUsers(tx, content, recipient.ID)
	}))
}

// connectAfterEarlierEvents returns a socket that receives no event from the test's set-up.
func connectAfterEarlierEvents(t *testing.T, owner *testserver.User) *testserver.Socket {
	t.Helper()
	listDeliveredEventNames(t, owner, owner.ConnectSocket(t))
	return owner.ConnectSocket(t)
}

// waitForSubscriberCount waits until expectedCount instances listen for the events of server.
func waitForSubscriberCount(t *testing.T, server *testserver.Server, expectedCount int64) {
	t.Helper()
	channelName := server.Worker.QueueName + ":events"
	require.Eventually(t, func() bool {
		return server.Redis.PubSubNumSub(t.Context(), channelName).Val()[channelName] == expectedCount
	}, waitTimeout, pollInterval)
}
