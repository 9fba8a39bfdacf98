package payments_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

func TestDisputeFreezesEscrowAndNotifiesOtherSide(t *testing.T) {
	t.Parallel()
	job := testserver.New(t).CreateDoneJob(t, testserver.JobOptions{})

	dispute := raiseDispute(t, job.Client, job.Escrow.ID)

	require.Equal(t, api.EscrowStatusDisputed, dispute.Escrow.Status)
	require.Equal(t, http.StatusConflict, job.Client.PostJobAction(t, job.ID, "confirm", nil).Status)
	require.Equal(t, 1, countNotifications(t, job.Artisan, "Dispute raised"))
	require.Zero(t, countNotifications(t, job.Client, "Dispute raised"))
}

func TestOtherSideSeesClaimWithEvidence(t *testing.T) {
	t.Parallel()
	job := testserver.New(t).CreateFundedJob(t, testserver.JobOptions{})
	photoID := job.Artisan.UploadPhoto(t)
	request := api.CreateDisputeRequest{Reason: " The gate was locked. ", EvidenceIDs: &[]uuid.UUID{photoID}}
	created := testserver.DecodeBody[api.Dispute](t, job.Artisan.Post(t, fmt.Sprintf("/escrows/%s/disputes", job.Escrow.ID), request))

	actual := testserver.DecodeBody[api.Dispute](t, job.Client.Get(t, fmt.Sprintf("/disputes/%s", created.ID)))

	require.Equal(t, "The gate was locked.", actual.Reason)
	require.Equal(t, api.SideProfessional, *actual.RaisedBySide)
	require.Equal(t, photoID, actual.Evidence[0].ID)
	require.True(t, actual.CanRespond)
}

func TestDisputeRefusesAnotherUsersPhoto(t *testing.T) {
	t.Parallel()
	job := testserver.New(t).CreateFundedJob(t, testserver.JobOptions{})
	request := api.CreateDisputeRequest{Reason: "Poor work.", EvidenceIDs: &[]uuid.UUID{job.Artisan.UploadPhoto(t)}}

	response := job.Client.Post(t, fmt.Sprintf("/escrows/%s/disputes", job.Escrow.ID), request)

	require.Equal(t, "media_not_found", response.Error.Code)
	require.Equal(t, api.EscrowStatusHeld, job.Client.GetEscrow(t, job.Escrow.ID).Status)
}

func TestDisputeIsHiddenFromUnrelatedUser(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateFundedJob(t, testserver.JobOptions{})
	dispute := raiseDispute(t, job.Client, job.Escrow.ID)
	outsider := server.CreateUser(t, api.RoleClient)

	require.Equal(t, "escrow_not_found", outsider.RaiseDispute(t, job.Escrow.ID).Error.Code)
	require.Equal(t, "dispute_not_found", outsider.Get(t, fmt.Sprintf("/disputes/%s", dispute.ID)).Error.Code)
}

func TestTenantCanDisputeLandlordsPayment(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateFundedJob(t, testserver.BuildTenantJobOptions(server.CreateTenancy(t)))

	raiseDispute(t, job.Client, job.Escrow.ID)

	require.Equal(t, 1, countNotifications(t, job.Payer, "Dispute raised"))
}

func TestSecondDisputeIsRefused(t *testing.T) {
	t.Parallel()
	job := testserver.New(t).CreateFundedJob(t, testserver.JobOptions{})
	raiseDispute(t, job.Client, job.Escrow.ID)

	require.Equal(t, "already_disputed", job.Artisan.RaiseDispute(t, job.Escrow.ID).Error.Code)
}

func TestReleasedEscrowCannotBeDisputed(t *testing.T) {
	t.Parallel()
	job := testserver.New(t).CreateCompletedJob(t, testserver.JobOptions{})

	require.Equal(t, "escrow_not_held", job.Client.RaiseDispute(t, job.Escrow.ID).Error.Code)
}

func TestConcurrentConfirmationAndDisputeHaveOneSuccess(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	options := testserver.JobOptions{Client: server.CreateUser(t, api.RoleClient), Artisan: server.CreateArtisan(t)}
	for range 5 {
		job := server.CreateDoneJob(t, options)

		responses := testserver.SendConcurrently(2, func(index int) *testserver.Response {
			if index == 0 {
				return job.Client.PostJobAction(t, job.ID, "confirm", nil)
			}
			return job.Artisan.RaiseDispute(t, job.Escrow.ID)
		})

		require.Equal(t, 1, testserver.CountSuccesses(responses))
	}
	server.RequireLedgerAuditPasses(t)
}

func TestAwardAboveUnreleasedBalanceIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateFundedJob(t, testserver.JobOptions{})
	payMaximumAdvance(t, server, job)
	dispute := raiseDispute(t, job.Client, job.Escrow.ID)

	response := resolveDispute(t, server, dispute.ID, 10_000*money.Naira+1)

	require.Equal(t, "You can award the client up to ₦10,000.00.", response.GetFieldError("resolution_kobo_to_client"))
}

func TestResolutionSplitsBalanceLeftAfterAdvance(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	cases := map[string]struct {
		awardKobo            money.Kobo
		expectedEscrowStatus api.EscrowStatus
		expectedJobStatus    api.JobStatus
	}{
		"nothing to the client":       {0, api.EscrowStatusReleased, api.JobStatusCompleted},
		"part to the client":          {4_000 * money.Naira, api.EscrowStatusReleased, api.JobStatusCompleted},
		"whole balance to the client": {10_000 * money.Naira, api.EscrowStatusRefunded, api.JobStatusCancelled},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			job := server.CreateFundedJob(t, testserver.JobOptions{})
			payMaximumAdvance(t, server, job)
			dispute := raiseDispute(t, job.Client, job.Escrow.ID)

			resolved := testserver.DecodeBody[api.Dispute](t, resolveDispute(t, server, dispute.ID, testCase.awardKobo))

			require.Equal(t, 10_000*money.Naira-testCase.awardKobo, *resolved.ResolutionKoboToProfessional)
			require.Equal(t, testCase.expectedEscrowStatus, resolved.Escrow.Status)
			require.Equal(t, testCase.expectedJobStatus, job.Client.GetJob(t, job.ID).Status)
			require.Equal(t, testCase.awardKobo, job.Client.GetWallet(t).BalanceKobo)
			require.Equal(t, totalKobo-testCase.awardKobo, job.Artisan.GetWallet(t).BalanceKobo)
			server.RequireLedgerAuditPasses(t)
		})
	}
}

func TestConcurrentResolutionsSettleOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateFundedJob(t, testserver.JobOptions{})
	dispute := raiseDispute(t, job.Client, job.Escrow.ID)

	responses := testserver.SendConcurrently(4, func(int) *testserver.Response { return resolveDispute(t, server, dispute.ID, 5_000*money.Naira) })

	require.Equal(t, 1, testserver.CountSuccesses(responses))
	require.Equal(t, 5_000*money.Naira, job.Client.GetWallet(t).BalanceKobo)
	require.Equal(t, 1, countNotifications(t, job.Client, "Dispute decided"))
}

func TestRemovedManagerIsToldOnlyOfTheirRefund(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	options, removeManager := hireManager(t, server)
	job := server.CreateFundedJob(t, options)
	removeManager()

	resolveDispute(t, server, raiseDispute(t, job.Artisan, job.Escrow.ID).ID, totalKobo).RequireSuccess(t)

	require.Equal(t, 1, countNotifications(t, job.Payer, "Payment refunded to your wallet"))
	require.Zero(t, countNotifications(t, job.Payer, "Dispute decided"))
}
