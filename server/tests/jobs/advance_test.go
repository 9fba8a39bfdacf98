package jobs_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

func TestRequestAdvanceRejectsAnAmountAboveThirtyPercentOfLabour(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})

	response := funded.Artisan.RequestAdvance(t, funded.ID, 3_000*money.Naira+1)

	requireFailure(t, response, http.StatusBadRequest, "advance_limit_exceeded")
	require.Contains(t, response.GetFieldError("amount_kobo"), "₦3,000.00")
}

func TestAdvanceLimitIsRoundedDown(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	funded := server.CreateFundedJob(t, testserver.JobOptions{LabourKobo: 109})

	require.Equal(t, money.Kobo(32), *funded.Artisan.GetJob(t, funded.ID).AdvanceAvailableKobo)
}

func TestPaidAdvancesCountTowardsTheLimit(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})

	payAdvance(t, server, funded, 2_000*money.Naira)

	requireFailure(t, funded.Artisan.RequestAdvance(t, funded.ID, 1_000*money.Naira+1), http.StatusBadRequest, "advance_limit_exceeded")
}

func TestRejectedAdvanceFreesItsAmount(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})
	advance := requestAdvance(t, funded, 3_000*money.Naira)

	server.SignInAdmin(t).Post(t, fmt.Sprintf("/admin/advances/%s/reject", advance.ID), reasonRequest).RequireSuccess(t)

	require.Equal(t, 3_000*money.Naira, *funded.Artisan.GetJob(t, funded.ID).AdvanceAvailableKobo)
}

func TestJobHasOneOpenAdvanceRequest(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})

	requestAdvance(t, funded, 1_000*money.Naira)

	requireFailure(t, funded.Artisan.RequestAdvance(t, funded.ID, 1_000*money.Naira), http.StatusConflict, "advance_already_open")
}

func TestFirstProgressUpdateEndsAdvanceRequests(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})

	funded.Artisan.PostProgress(t, funded.ID)

	requireFailure(t, funded.Artisan.RequestAdvance(t, funded.ID, 1_000*money.Naira), http.StatusConflict, "advances_ended")
}

func TestTwoAdminsApprovingOneAdvanceCreditItOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})
	advance := requestAdvance(t, funded, 3_000*money.Naira)
	admins := []*testserver.Client{server.SignInAdmin(t), server.SignInSecondAdmin(t)}

	responses := testserver.SendConcurrently(2, func(index int) *testserver.Response { return approveAdvance(t, admins[index], advance.ID) })

	require.Equal(t, 1, testserver.CountSuccesses(responses))
	require.Equal(t, 3_000*money.Naira, funded.Artisan.GetWallet(t).BalanceKobo)
	require.Equal(t, api.EscrowStatusPartiallyReleased, funded.Client.GetJob(t, funded.ID).Escrow.Status)
}

func TestConfirmationReleasesTheTotalLessPaidAdvances(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})
	payAdvance(t, server, funded, 3_000*money.Naira)
	funded.MarkDone(t)

	confirmed := testserver.DecodeBody[api.JobDetail](t, funded.Client.PostJobAction(t, funded.ID, "confirm", nil))

	require.Equal(t, 10_000*money.Naira, *lo.LastOrEmpty(confirmed.Timeline).AmountKobo)
	require.Equal(t, testserver.QuoteTotalKobo, funded.Artisan.GetWallet(t).BalanceKobo)
}

func TestDisputeRejectsTheOpenAdvanceRequest(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})
	advance := requestAdvance(t, funded, 3_000*money.Naira)

	funded.Client.RaiseDispute(t, funded.Escrow.ID).RequireSuccess(t)

	requireFailure(t, approveAdvance(t, server.SignInAdmin(t), advance.ID), http.StatusConflict, "advance_not_open")
}

func TestCompletionRejectsTheOpenAdvanceRequest(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})
	requestAdvance(t, funded, 3_000*money.Naira)
	funded.MarkDone(t)

	funded.Client.PostJobAction(t, funded.ID, "confirm", nil).RequireSuccess(t)

	require.Equal(t, api.AdvanceStatusRejected, funded.Artisan.GetJob(t, funded.ID).Advances[0].Status)
}
