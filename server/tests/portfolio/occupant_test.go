package portfolio_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

func (v vacancy) reportUnitJob(t *testing.T) uuid.UUID {
	t.Helper()
	return v.landlord.ReportJob(t, testserver.JobOptions{PropertyID: &v.property.ID, UnitID: &v.unit.ID}).ID
}

func TestLateTenantSeesOnlyJobsRaisedDuringTheirLease(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	fixture.reportUnitJob(t)
	fixture.server.Clock.Advance(day)
	tenant := fixture.server.CreateUser(t, api.RoleClient)
	invited := fixture.inviteTenant(t, tenant.Email)
	expectedID := fixture.reportUnitJob(t)
	fixture.server.Clock.Advance(day)

	tenant.AcceptInvitation(t, *invited.InvitationID).RequireSuccess(t)

	require.Equal(t, []uuid.UUID{expectedID}, listIDs(t, tenant, "/jobs"))
}

func TestBackdatedLeaseDoesNotRevealJobsOfTenantWhoNeverJoined(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	backdatedRequest := fixture.buildMonthlyRequest(t)
	earlier := fixture.inviteTenant(t, "earlier@ulofix.test")
	fixture.reportUnitJob(t)
	fixture.server.Clock.Advance(5 * day)
	fixture.endLease(t, earlier.ID, fixture.getToday(t)).RequireSuccess(t)

	tenant, _ := fixture.createAcceptedLease(t, backdatedRequest)

	require.Empty(t, listIDs(t, tenant, "/jobs"))
}

func TestBackdatedEndHidesJobsRaisedAfterIt(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	tenant, current := fixture.createAcceptedLease(t, fixture.buildMonthlyRequest(t))
	expectedID := fixture.reportUnitJob(t)
	fixture.server.Clock.Advance(5 * day)
	fixture.reportUnitJob(t)

	fixture.endLease(t, current.ID, fixture.getToday(t).AddDays(-2)).RequireSuccess(t)

	require.Equal(t, []uuid.UUID{expectedID}, listIDs(t, tenant, "/jobs"))
}

func TestArchiveIsRefusedWhileRepairIsActive(t *testing.T) {
	t.Parallel()
	fixture := createVacancy(t)
	fixture.reportUnitJob(t)

	response := fixture.landlord.Post(t, fmt.Sprintf("/properties/%s/archive", fixture.property.ID), nil)

	require.Equal(t, "has_active_jobs", response.Error.Code)
}
