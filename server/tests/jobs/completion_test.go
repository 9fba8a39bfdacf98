package jobs_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

func rateJob(t *testing.T, reviewer *testserver.User, jobID uuid.UUID) {
	t.Helper()
	reviewer.PostJobAction(t, jobID, "reviews", api.CreateReviewRequest{Stars: 5}).RequireSuccess(t)
}

func TestFirstProgressUpdateStartsTheWork(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})

	update := funded.Artisan.PostProgress(t, funded.ID)

	actual := funded.Client.GetJob(t, funded.ID)
	require.Equal(t, api.JobStatusInProgress, actual.Status)
	require.Equal(t, update.Photo.ID, lo.LastOrEmpty(actual.Timeline).Photo.ID)
}

func TestProgressReplaySucceedsAfterTheJobIsMarkedDone(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})
	request := funded.Artisan.BuildProgressRequest(t)
	expected := testserver.DecodeBody[api.ProgressUpdate](t, funded.Artisan.PostJobAction(t, funded.ID, "progress-updates", request))
	funded.MarkDone(t)

	actual := testserver.DecodeBody[api.ProgressUpdate](t, funded.Artisan.PostJobAction(t, funded.ID, "progress-updates", request))

	require.True(t, expected.At.Equal(actual.At))
}

func TestOnlyTheHiredArtisanPostsProgress(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})

	response := funded.Client.PostJobAction(t, funded.ID, "progress-updates", funded.Client.BuildProgressRequest(t))

	requireFailure(t, response, http.StatusForbidden, "not_permitted")
}

func TestMarkDoneNeedsAProgressUpdate(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})

	requireFailure(t, funded.Artisan.PostJobAction(t, funded.ID, "mark-done", nil), http.StatusConflict, "job_not_in_progress")
}

func TestConfirmNeedsTheJobMarkedDone(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})

	requireFailure(t, funded.Client.PostJobAction(t, funded.ID, "confirm", nil), http.StatusConflict, "wrong_job_status")
}

func TestArtisanCannotConfirmTheirOwnWork(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	done := server.CreateDoneJob(t, testserver.JobOptions{})

	requireFailure(t, done.Artisan.PostJobAction(t, done.ID, "confirm", nil), http.StatusForbidden, "not_confirmer")
}

func TestFiftyConcurrentConfirmationsReleaseOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	done := server.CreateDoneJob(t, testserver.JobOptions{})

	responses := testserver.SendConcurrently(50, func(int) *testserver.Response { return done.Client.PostJobAction(t, done.ID, "confirm", nil) })

	require.Equal(t, 1, testserver.CountSuccesses(responses))
	require.Equal(t, testserver.QuoteTotalKobo, done.Artisan.GetWallet(t).BalanceKobo)
	server.RequireLedgerAuditPasses(t)
}

func TestReworkReturnsTheJobToTheArtisanWithItsNote(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	done := server.CreateDoneJob(t, testserver.JobOptions{})

	done.Client.PostJobAction(t, done.ID, "request-rework", api.ReworkRequest{Note: "It still drips."}).RequireSuccess(t)

	actual := done.Artisan.GetJob(t, done.ID)
	require.Equal(t, api.JobStatusInProgress, actual.Status)
	require.Equal(t, "It still drips.", *lo.LastOrEmpty(actual.Timeline).Note)
}

func TestReworkKeepsTheJobOutOfTheAdminsReviewQueue(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	done := server.CreateDoneJob(t, testserver.JobOptions{})
	done.Client.PostJobAction(t, done.ID, "request-rework", api.ReworkRequest{Note: "It still drips."}).RequireSuccess(t)

	server.AdvanceClock(t, 8*day)

	require.Empty(t, testserver.DecodeBody[api.UnconfirmedEscrowPage](t, server.SignInAdmin(t).Get(t, "/admin/unconfirmed")).Items)
}

func TestDisputeFreezesConfirmationWithoutChangingTheJobStatus(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	done := server.CreateDoneJob(t, testserver.JobOptions{})

	done.Client.RaiseDispute(t, done.Escrow.ID).RequireSuccess(t)

	require.Equal(t, api.JobStatusAwaitingConfirmation, done.Client.GetJob(t, done.ID).Status)
	requireFailure(t, done.Client.PostJobAction(t, done.ID, "confirm", nil), http.StatusConflict, "escrow_disputed")
}

func TestDisputeLeavesTheArtisanOnlyChatAndReceipt(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})

	funded.Client.RaiseDispute(t, funded.Escrow.ID).RequireSuccess(t)

	expected := []api.JobAction{api.JobActionChat, api.JobActionViewReceipt}
	require.ElementsMatch(t, expected, funded.Artisan.GetJob(t, funded.ID).AllowedActions)
}

func TestFullRefundCancelsTheJob(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})

	settleByDispute(t, server, funded, testserver.QuoteTotalKobo)

	require.Equal(t, api.JobStatusCancelled, funded.Client.GetJob(t, funded.ID).Status)
}

func TestOnlyTheClientsReviewMakesTheJobRated(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	completed := server.CreateCompletedJob(t, testserver.JobOptions{})

	rateJob(t, completed.Artisan, completed.ID)
	require.Equal(t, api.JobStatusCompleted, completed.Client.GetJob(t, completed.ID).Status)

	rateJob(t, completed.Client, completed.ID)
	actual := completed.Client.GetJob(t, completed.ID)
	require.Equal(t, api.JobStatusRated, actual.Status)
	require.Len(t, actual.Reviews, 2)
	require.NotContains(t, actual.AllowedActions, api.JobActionRate)
}
