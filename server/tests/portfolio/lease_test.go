package portfolio_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

func TestConcurrentOverlappingLeasesCreateOne(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)

	responses := testserver.SendConcurrently(2, func(int) *testserver.Response { return fixture.postLease(t, fixture.buildMonthlyRequest(t)) })

	require.ElementsMatch(t, []string{"", "lease_overlap"}, []string{responses[0].Error.Code, responses[1].Error.Code})
}

func TestCreateLeaseReplaySendsNoSecondEmail(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	request := fixture.buildMonthlyRequest(t)
	request.ID = new(uuid.New())
	expected := fixture.createLease(t, request)

	actual := fixture.createLease(t, request)
	fixture.server.RunTasks(t)

	require.Equal(t, expected, actual)
	require.Len(t, fixture.server.Emails.ListEmails(request.InviteEmail), 1)
}

func TestCreateLeaseRejectsImplausibleDates(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	today := fixture.getToday(t)

	for expectedCode, dates := range map[string][2]calendar.Date{
		"end_before_start":   {today, today.AddDays(-1)},
		"lease_too_long":     {today, calendar.NewDate(9999, time.December, 31)},
		"start_out_of_range": {calendar.NewDate(27, time.March, 1), today},
	} {
		request := fixture.buildMonthlyRequest(t)
		request.StartDate, request.EndDate = dates[0], dates[1]

		require.Equal(t, expectedCode, fixture.postLease(t, request).Error.Code)
	}
}

func TestPastLeaseIsStoredAsEndedWithoutInvitation(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	request := fixture.buildMonthlyRequest(t)
	request.StartDate, request.EndDate = request.StartDate.AddMonths(-12), request.StartDate.AddDays(-1)

	actual := fixture.createLease(t, request)

	require.Equal(t, api.LeaseStatusEnded, actual.Status)
	require.Nil(t, actual.InvitationID)
}

func TestRenewalStartsTheNextDayForTheSameTenant(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	tenant, current := fixture.createAcceptedLease(t, fixture.buildMonthlyRequest(t))

	renewal := testserver.DecodeBody[api.Lease](t, fixture.renewLease(t, current))

	require.Equal(t, current.EndDate.AddDays(1), renewal.StartDate)
	require.Equal(t, []uuid.UUID{renewal.ID, current.ID}, listIDs(t, tenant, "/leases?filter=own"))
}

func TestLeaseCannotBeRenewedTwice(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	current := fixture.inviteTenant(t, "ada@ulofix.test")
	fixture.renewLease(t, current).RequireSuccess(t)

	require.Equal(t, "lease_has_successor", fixture.renewLease(t, current).Error.Code)
}

func TestEndingTodayFreesTheUnit(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	_, current := fixture.createAcceptedLease(t, fixture.buildMonthlyRequest(t))

	fixture.endLease(t, current.ID, fixture.getToday(t)).RequireSuccess(t)

	require.Zero(t, getSummary(t, fixture.landlord).OccupiedUnitCount)
	fixture.postLease(t, fixture.buildMonthlyRequest(t)).RequireSuccess(t)
}

func TestEndingEarlyCancelsTheTenantsRenewal(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	_, current := fixture.createAcceptedLease(t, fixture.buildMonthlyRequest(t))
	renewal := testserver.DecodeBody[api.Lease](t, fixture.renewLease(t, current))

	fixture.endLease(t, current.ID, fixture.getToday(t).AddDays(30)).RequireSuccess(t)

	require.True(t, getLeaseDetail(t, fixture.landlord, renewal.ID).Lease.IsCancelled)
}

func TestEndingCannotEraseRentOfLeaseThatHasBegun(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	current := fixture.inviteTenant(t, "ada@ulofix.test")

	require.Equal(t, "end_before_start", fixture.endLease(t, current.ID, current.StartDate.AddDays(-1)).Error.Code)
}

func (v vacancy) createUninvitedLease(t *testing.T) api.Lease {
	t.Helper()
	request := v.buildMonthlyRequest(t)
	request.InviteEmail, request.OffplatformTenantName = "", new("Mama Nkechi")
	return v.createLease(t, request)
}

func TestCancellingUninvitedLeaseClearsItsRent(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	current := fixture.createUninvitedLease(t)

	actual := testserver.DecodeBody[api.Lease](t, fixture.endLease(t, current.ID, current.StartDate.AddDays(-1)))

	require.Zero(t, actual.ArrearsKobo)
}

func TestUninvitedLeaseWithRecordedRentCannotBeCancelled(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	current := fixture.createUninvitedLease(t)
	fixture.recordRent(t, current.ID, money.Naira)

	require.Equal(t, "end_before_start", fixture.endLease(t, current.ID, current.StartDate.AddDays(-1)).Error.Code)
}

func TestLeaseEndsByItselfAndWithdrawsItsInvitation(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	invitee := fixture.server.CreateUser(t, api.RoleClient)
	request := fixture.server.BuildLeaseRequest(t, invitee.Email)
	request.EndDate = request.StartDate.AddDays(10)
	invited := fixture.createLease(t, request)

	fixture.server.AdvanceClock(t, 11*day)

	require.Equal(t, api.LeaseStatusEnded, getLeaseDetail(t, fixture.landlord, invited.ID).Lease.Status)
	require.Empty(t, listIDs(t, invitee, "/invitations"))
}

func TestCorrectingRentRecalculatesArrears(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	_, current := fixture.createAcceptedLease(t, fixture.buildMonthlyRequest(t))

	response := fixture.landlord.Patch(t, fmt.Sprintf("/leases/%s", current.ID), api.UpdateLeaseRequest{RentKobo: new(10_000 * money.Naira)})

	require.Equal(t, 10_000*money.Naira, testserver.DecodeBody[api.Lease](t, response).ArrearsKobo)
}

func TestCorrectingEmailMovesTheInvitation(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	stranger, tenant := fixture.server.CreateUser(t, api.RoleClient), fixture.server.CreateUser(t, api.RoleClient)
	mistyped := fixture.inviteTenant(t, stranger.Email)

	fixture.landlord.Patch(t, fmt.Sprintf("/leases/%s", mistyped.ID), api.UpdateLeaseRequest{InviteEmail: &tenant.Email}).RequireSuccess(t)

	require.Equal(t, "invitation_closed", stranger.AcceptInvitation(t, *mistyped.InvitationID).Error.Code)
	require.Len(t, listIDs(t, tenant, "/invitations"), 1)
}

func TestTenantMayOnlyReportIssuesOnTheirLease(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	tenant, current := fixture.createAcceptedLease(t, fixture.buildMonthlyRequest(t))

	response := postPayment(t, tenant, current.ID, fixture.buildPaymentRequest(t, money.Naira))

	require.Equal(t, http.StatusForbidden, response.Status)
	require.Equal(t, []api.LeaseAction{api.LeaseActionReportIssue}, getLeaseDetail(t, tenant, current.ID).Lease.AllowedActions)
}

func TestTenantCannotSeeThePropertyOrItsOtherTenants(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)
	neighbour, _ := server.AddTenant(t, tenancy.Landlord, server.CreateUnit(t, tenancy.Landlord, tenancy.Property.ID).ID)

	requireNoAccess(t, neighbour, tenancy)
}

func TestTenantWithoutEmailIsKnownByName(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	request := fixture.server.BuildLeaseRequest(t, "")
	request.OffplatformTenantName = new(" Mama Nkechi ")

	actual := fixture.createLease(t, request)

	require.Equal(t, new("Mama Nkechi"), actual.OffplatformTenantName)
	require.Nil(t, actual.InvitationID)
}

func TestCreateLeaseRequiresTenantNameOrEmail(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)

	require.Equal(t, "tenant_required", fixture.postLease(t, fixture.server.BuildLeaseRequest(t, "")).Error.Code)
}

func TestAcceptanceClearsTheTypedTenantName(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	request := fixture.buildMonthlyRequest(t)
	request.OffplatformTenantName = new("Mama Nkechi")

	tenant, accepted := fixture.createAcceptedLease(t, request)

	require.Nil(t, getLeaseDetail(t, tenant, accepted.ID).Lease.OffplatformTenantName)
}

func TestTenantsContactIsTheHiredManagerOrElseTheOwner(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)
	require.Equal(t, &tenancy.Landlord.Phone, getLeaseDetail(t, tenancy.Tenant, tenancy.Lease.ID).Lease.LandlordContact.Phone)

	manager, _ := server.HireManager(t, tenancy.Landlord, tenancy.Property.ID)

	require.Equal(t, &manager.Phone, getLeaseDetail(t, tenancy.Tenant, tenancy.Lease.ID).Lease.LandlordContact.Phone)
}

func TestFormerTenantWithoutArrearsGetsNoPhoneNumber(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	tenant, current := fixture.createAcceptedLease(t, fixture.buildMonthlyRequest(t))
	fixture.recordRent(t, current.ID, current.RentKobo)

	fixture.endLease(t, current.ID, fixture.getToday(t)).RequireSuccess(t)

	require.Nil(t, getLeaseDetail(t, tenant, current.ID).Lease.LandlordContact.Phone)
}
