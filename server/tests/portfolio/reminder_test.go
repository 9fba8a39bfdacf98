package portfolio_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/internal/money"
)

func TestEachRentDueDateNotifiesBothSidesOnce(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	tenant, _ := fixture.createAcceptedLease(t, fixture.buildMonthlyRequest(t))

	for _, expectedCount := range []int{1, 2} {
		fixture.server.AdvanceClock(t, 31*day)
		fixture.server.AdvanceClock(t, day)

		require.Equal(t, expectedCount, countNotifications(t, tenant, "Rent is due"))
		require.Equal(t, expectedCount, countNotifications(t, fixture.landlord, "Rent is due"))
	}
}

func TestPrepaidRentSendsNoReminder(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	tenant, current := fixture.createAcceptedLease(t, fixture.buildMonthlyRequest(t))
	fixture.recordRent(t, current.ID, 200_000*money.Naira)

	fixture.server.AdvanceClock(t, 32*day)

	require.Zero(t, countNotifications(t, tenant, "Rent is due"))
}

func TestRentDueTogetherOnOnePropertyIsOneNotification(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	for range 3 {
		fixture.unit = fixture.server.CreateUnit(t, fixture.landlord, fixture.property.ID)
		fixture.createLease(t, fixture.buildMonthlyRequest(t))
	}

	fixture.server.AdvanceClock(t, 32*day)

	require.Len(t, listIDs(t, fixture.landlord, "/notifications"), 1)
	require.Equal(t, 1, countNotifications(t, fixture.landlord, "Rent is due on 3 units"))
}

func TestExpiryNotifiesOnceAt60Days(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	request := fixture.buildMonthlyRequest(t)
	request.EndDate = request.StartDate.AddDays(61)
	tenant, _ := fixture.createAcceptedLease(t, request)
	fixture.server.RunTasks(t)
	require.Zero(t, countNotifications(t, tenant, "Lease ends soon"))

	for range 2 {
		fixture.server.AdvanceClock(t, day)

		require.Equal(t, 1, countNotifications(t, tenant, "Lease ends soon"))
		require.Equal(t, 1, countNotifications(t, fixture.landlord, "Lease ends soon"))
	}
}

func TestRenewalClearsTheExpiryFlag(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	request := fixture.buildMonthlyRequest(t)
	request.EndDate = request.StartDate.AddDays(60)
	expiring := fixture.createLease(t, request)
	require.True(t, expiring.IsExpiring)

	fixture.renewLease(t, expiring).RequireSuccess(t)

	require.Empty(t, listIDs(t, fixture.landlord, "/leases?filter=expiring"))
}

func TestImportOfOldLeasesSendsNoReminders(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	importPortfolio(t, fixture.server, fixture.landlord, 3, buildOldTerms(fixture.getToday(t)))

	fixture.server.RunTasks(t)

	require.Empty(t, listIDs(t, fixture.landlord, "/notifications"))
}
