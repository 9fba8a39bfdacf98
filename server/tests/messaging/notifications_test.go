package messaging_test

import (
	"fmt"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/deeplink"
	"ulofix/server/internal/notification"
	"ulofix/server/tests/testserver"
)

func TestInboxListsTheNewestNotificationFirst(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	recipient := server.CreateUser(t, api.RoleClient)

	notifyUser(t, server, recipient, notification.Content{Title: "Older"})
	notifyUser(t, server, recipient, notification.Content{Title: "Newer"})

	require.Equal(t, []string{"Newer", "Older"}, listNotificationTitles(t, recipient))
}

func TestNewNotificationReachesTheRecipientsSocket(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	recipient := server.CreateUser(t, api.RoleClient)
	waitForSubscriberCount(t, server, 1)
	socket := recipient.ConnectSocket(t)

	notifyUser(t, server, recipient, notification.Content{Title: "Paid"})

	expected := map[string]string{"kind": "payment", "link": deeplink.Wallet}
	require.Equal(t, expected, testserver.WaitForEvent[map[string]string](t, socket, "notification:new"))
}

func TestMarkingOneNotificationReadLeavesTheOthersUnread(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	recipient := server.CreateUser(t, api.RoleClient)
	notifyUser(t, server, recipient, notification.Content{Title: "Older"})
	notifyUser(t, server, recipient, notification.Content{Title: "Newer"})

	recipient.Post(t, fmt.Sprintf("/notifications/%s/read", listNotifications(t, recipient)[0].ID), nil).RequireSuccess(t)

	require.True(t, listNotifications(t, recipient)[0].IsRead)
	require.Equal(t, 1, getUnreadCounts(t, recipient).NotificationCount)
}

func TestMarkingAllReadChangesOnlyTheCallersInbox(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	caller, otherUser := server.CreateUser(t, api.RoleClient), server.CreateUser(t, api.RoleClient)
	notifyUser(t, server, caller, notification.Content{Title: "Paid"})
	notifyUser(t, server, otherUser, notification.Content{Title: "Paid"})

	caller.Post(t, "/notifications/read", nil).RequireSuccess(t)

	require.Zero(t, getUnreadCounts(t, caller).NotificationCount)
	require.Equal(t, 1, getUnreadCounts(t, otherUser).NotificationCount)
}

func TestAnotherUsersNotificationCannotBeMarkedRead(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	recipient := server.CreateUser(t, api.RoleClient)
	notifyUser(t, server, recipient, notification.Content{Title: "Paid"})

	response := server.CreateUser(t, api.RoleClient).Post(t, fmt.Sprintf("/notifications/%s/read", listNotifications(t, recipient)[0].ID), nil)

	require.Equal(t, "notification_not_found", response.Error.Code)
}

func TestNotificationsOfAPropertyVanishWithAccess(t *testing.T) {
	t.Parallel()
	fixture := createPropertyChat(t)
	isAboutJob := func(item api.Notification) bool { return item.Link == deeplink.BuildLink(deeplink.Job, fixture.ID) }
	require.NotZero(t, lo.CountBy(listNotifications(t, fixture.manager), isAboutJob))

	fixture.removeMember(t, fixture.manager)

	remaining := listNotifications(t, fixture.manager)
	require.Zero(t, lo.CountBy(remaining, isAboutJob))
	require.Equal(t, len(remaining), getUnreadCounts(t, fixture.manager).NotificationCount)
}

func TestTenantSeesNotificationsOfAPropertyWithoutHavingAccessToIt(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)

	notifyUser(t, server, tenancy.Tenant, notification.Content{Title: "Rent is due", PropertyID: &tenancy.Property.ID})

	require.Contains(t, listNotificationTitles(t, tenancy.Tenant), "Rent is due")
}

func listNotificationTitles(t *testing.T, recipient *testserver.User) []string {
	t.Helper()
	return lo.Map(listNotifications(t, recipient), func(item api.Notification, _ int) string { return item.Title })
}
