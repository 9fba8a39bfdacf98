package payments_test

import (
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"ulofix/server/api"
	"ulofix/server/dev/fakepush"
	"ulofix/server/internal/escrow"
	"ulofix/server/tests/testserver"
)

func countReminders(server *testserver.Server, recipient *testserver.User) int {
	return lo.CountBy(server.Push.ListMessages(recipient.ID), func(message fakepush.Message) bool {
		return strings.HasPrefix(message.Title, "Reminder: confirm")
	})
}

func TestNoReminderIsSentBeforeSevenDays(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateDoneJob(t, testserver.JobOptions{})

	server.AdvanceClock(t, escrow.ConfirmationPeriod-time.Hour)

	require.Zero(t, countReminders(server, job.Client))
}

func TestConcurrentAndLaterSweepsRemindOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateDoneJob(t, testserver.JobOptions{})
	server.Clock.Advance(escrow.ConfirmationPeriod)

	var sweeps errgroup.Group
	for range 3 {
		sweeps.Go(func() error { return server.Server.RunTasks(t.Context()) })
	}
	require.NoError(t, sweeps.Wait())
	server.AdvanceClock(t, escrow.ConfirmationPeriod)

	require.Equal(t, 1, countReminders(server, job.Client))
}

func TestUnconfirmedEscrowIsNeverReleasedAutomatically(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateDoneJob(t, testserver.JobOptions{})

	server.AdvanceClock(t, 10*escrow.ConfirmationPeriod)

	require.Equal(t, api.EscrowStatusHeld, job.Client.GetEscrow(t, job.Escrow.ID).Status)
}

func TestReworkRequestCancelsReminder(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateDoneJob(t, testserver.JobOptions{})
	job.Client.PostJobAction(t, job.ID, "request-rework", api.ReworkRequest{Note: "It still drips."}).RequireSuccess(t)

	server.AdvanceClock(t, escrow.ConfirmationPeriod)

	require.Zero(t, countReminders(server, job.Client))
}

func TestReminderGoesToLandlordWhoPaidAndNotToTenant(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)
	server.CreateDoneJob(t, testserver.BuildTenantJobOptions(tenancy))

	server.AdvanceClock(t, escrow.ConfirmationPeriod)

	require.Equal(t, 1, countReminders(server, tenancy.Landlord))
	require.Zero(t, countReminders(server, tenancy.Tenant))
}

func TestBuyerIsRemindedOfDeliveredOrder(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateDeliveredOrder(t, testserver.RequestOptions{})

	server.AdvanceClock(t, escrow.ConfirmationPeriod)

	require.Equal(t, 1, countReminders(server, purchase.Buyer))
}
