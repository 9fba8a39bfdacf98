package jobs_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

func buildVisitRequest(server *testserver.Server, delay, duration time.Duration) api.ProposeVisitRequest {
	startsAt := server.Clock.Now().Add(delay)
	return api.ProposeVisitRequest{ID: new(uuid.New()), StartsAt: startsAt, EndsAt: startsAt.Add(duration)}
}

// proposeVisit proposes two hours, three days from now.
func proposeVisit(t *testing.T, server *testserver.Server, proposer *testserver.User, jobID uuid.UUID) uuid.UUID {
	t.Helper()
	request := buildVisitRequest(server, 3*day, 2*time.Hour)
	proposer.PostJobAction(t, jobID, "visits", request).RequireSuccess(t)
	return *request.ID
}

func postVisitAction(t *testing.T, caller *testserver.User, visitID uuid.UUID, action string) *testserver.Response {
	t.Helper()
	return caller.Post(t, fmt.Sprintf("/visits/%s/%s", visitID, action), nil)
}

func agreeVisit(t *testing.T, server *testserver.Server, funded *testserver.Job) uuid.UUID {
	t.Helper()
	visitID := proposeVisit(t, server, funded.Artisan, funded.ID)
	postVisitAction(t, funded.Client, visitID, "accept").RequireSuccess(t)
	return visitID
}

func TestVisitNeedsAFundedJob(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := server.CreateQuotedJob(t, testserver.JobOptions{})

	response := quoted.Client.PostJobAction(t, quoted.ID, "visits", buildVisitRequest(server, day, time.Hour))

	requireFailure(t, response, http.StatusConflict, "wrong_job_status")
}

func TestProposeVisitRejectsAnInvalidWindow(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})

	for _, request := range []api.ProposeVisitRequest{
		buildVisitRequest(server, -time.Hour, 2*time.Hour),
		buildVisitRequest(server, 91*day, time.Hour),
		buildVisitRequest(server, day, 0),
		buildVisitRequest(server, day, 13*time.Hour),
	} {
		requireFailure(t, funded.Artisan.PostJobAction(t, funded.ID, "visits", request), http.StatusBadRequest, "invalid_visit_window")
	}
}

func TestProposersSideCannotAcceptItsOwnVisit(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.BuildTenantJobOptions(server.CreateTenancy(t)))

	visitID := proposeVisit(t, server, funded.Client, funded.ID)

	requireFailure(t, postVisitAction(t, funded.Payer, visitID, "accept"), http.StatusForbidden, "own_visit")
}

func TestCounterProposalReplacesTheOpenProposal(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})
	replacedID := proposeVisit(t, server, funded.Artisan, funded.ID)

	proposeVisit(t, server, funded.Client, funded.ID)

	requireFailure(t, postVisitAction(t, funded.Client, replacedID, "accept"), http.StatusConflict, "visit_not_proposed")
}

func TestTenantAcceptsAVisitOnTheLandlordsJob(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{Client: tenancy.Landlord, PropertyID: &tenancy.Property.ID, UnitID: &tenancy.Unit.ID})

	response := postVisitAction(t, tenancy.Tenant, proposeVisit(t, server, funded.Artisan, funded.ID), "accept")

	require.Equal(t, api.VisitStatusAccepted, testserver.DecodeBody[api.JobDetail](t, response).Visits[0].Status)
}

func TestBothSidesAreRemindedOnceOnTheDayBefore(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})
	agreeVisit(t, server, funded)

	server.AdvanceClock(t, 2*day-time.Hour)
	require.Zero(t, countNotifications(t, funded.Client, "Visit reminder"))

	server.AdvanceClock(t, 2*time.Hour)
	server.AdvanceClock(t, time.Hour)
	require.Equal(t, 1, countNotifications(t, funded.Client, "Visit reminder"))
	require.Equal(t, 1, countNotifications(t, funded.Artisan, "Visit reminder"))
}

func TestCancelledVisitSendsNoReminder(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})
	postVisitAction(t, funded.Client, agreeVisit(t, server, funded), "cancel").RequireSuccess(t)

	server.AdvanceClock(t, 2*day+time.Hour)

	require.Zero(t, countNotifications(t, funded.Artisan, "Visit reminder"))
}

func TestStartedVisitCannotBeCancelled(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})
	visitID := agreeVisit(t, server, funded)

	server.Clock.Advance(3*day + time.Minute)

	requireFailure(t, postVisitAction(t, funded.Client, visitID, "cancel"), http.StatusConflict, "visit_not_cancellable")
}

func TestCompletionCancelsTheRemainingVisits(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	done := server.CreateDoneJob(t, testserver.JobOptions{})
	agreeVisit(t, server, done)

	confirmed := testserver.DecodeBody[api.JobDetail](t, done.Client.PostJobAction(t, done.ID, "confirm", nil))

	require.Equal(t, api.VisitStatusCancelled, confirmed.Visits[0].Status)
}
