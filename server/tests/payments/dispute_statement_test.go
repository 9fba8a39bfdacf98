package payments_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

type disputeFixture struct {
	*testserver.Job
	server    *testserver.Server
	disputeID uuid.UUID
}

func createDispute(t *testing.T) disputeFixture {
	t.Helper()
	server := testserver.New(t)
	job := server.CreateFundedJob(t, testserver.JobOptions{})
	return disputeFixture{Job: job, server: server, disputeID: raiseDispute(t, job.Client, job.Escrow.ID).ID}
}

func (f disputeFixture) sendStatement(t *testing.T, author *testserver.User, statementID uuid.UUID, text string) *testserver.Response {
	t.Helper()
	return author.Post(t, fmt.Sprintf("/disputes/%s/statements", f.disputeID), api.CreateDisputeStatementRequest{ID: &statementID, Text: text})
}

func TestStatementIsRecordedWithItsSide(t *testing.T) {
	t.Parallel()
	fixture := createDispute(t)

	actual := testserver.DecodeBody[api.Dispute](t, fixture.sendStatement(t, fixture.Artisan, uuid.New(), "I fixed it."))

	require.Len(t, actual.Statements, 1)
	require.Equal(t, api.SideProfessional, actual.Statements[0].Side)
	require.Equal(t, fixture.Artisan.Name, actual.Statements[0].Author.Name)
	require.Equal(t, 1, countNotifications(t, fixture.Client, "New dispute response"))
}

func TestStatementReplayAfterResolutionAddsNothing(t *testing.T) {
	t.Parallel()
	fixture := createDispute(t)
	statementID := uuid.New()
	fixture.sendStatement(t, fixture.Artisan, statementID, "I fixed it.").RequireSuccess(t)
	resolveDispute(t, fixture.server, fixture.disputeID, 0).RequireSuccess(t)

	replayed := testserver.DecodeBody[api.Dispute](t, fixture.sendStatement(t, fixture.Artisan, statementID, "I fixed it."))

	require.Len(t, replayed.Statements, 1)
}

func TestStatementRefusesReusedID(t *testing.T) {
	t.Parallel()
	fixture := createDispute(t)
	statementID := uuid.New()
	fixture.sendStatement(t, fixture.Artisan, statementID, "I fixed it.").RequireSuccess(t)

	require.Equal(t, "id_conflict", fixture.sendStatement(t, fixture.Artisan, statementID, "Other text.").Error.Code)
}

func TestResolvedDisputeRefusesStatement(t *testing.T) {
	t.Parallel()
	fixture := createDispute(t)
	resolveDispute(t, fixture.server, fixture.disputeID, 0).RequireSuccess(t)

	require.Equal(t, "dispute_resolved", fixture.sendStatement(t, fixture.Client, uuid.New(), "One more thing.").Error.Code)
}

func TestStatementLimitAppliesToEachSideSeparately(t *testing.T) {
	t.Parallel()
	fixture := createDispute(t)
	for range 20 {
		fixture.sendStatement(t, fixture.Client, uuid.New(), "It still leaks.").RequireSuccess(t)
	}

	require.Equal(t, "too_many_statements", fixture.sendStatement(t, fixture.Client, uuid.New(), "It still leaks.").Error.Code)
	fixture.sendStatement(t, fixture.Artisan, uuid.New(), "I fixed it.").RequireSuccess(t)
}
