package jobs_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

func TestPaidChangeOrderIsReleasedWithTheSameEscrow(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})
	payChangeOrder(t, server, funded, 5_000*money.Naira)
	funded.MarkDone(t)

	confirmed := testserver.DecodeBody[api.JobDetail](t, funded.Client.PostJobAction(t, funded.ID, "confirm", nil))

	require.Equal(t, funded.Escrow.ID, confirmed.Escrow.ID)
	require.Equal(t, api.QuoteStatusAccepted, confirmed.ChangeOrders[0].Status)
	require.Equal(t, 18_000*money.Naira, funded.Artisan.GetWallet(t).BalanceKobo)
}

func TestOnlyAPaidChangeOrderRaisesTheAdvanceLimit(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})

	payChangeOrder(t, server, funded, 10_000*money.Naira)
	funded.Artisan.SendChangeOrder(t, funded.ID, 50_000*money.Naira)

	require.Equal(t, 6_000*money.Naira, *funded.Artisan.GetJob(t, funded.ID).AdvanceAvailableKobo)
}

func TestJobHasOneOpenChangeOrder(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})
	funded.Artisan.SendChangeOrder(t, funded.ID, 5_000*money.Naira)

	response := funded.Artisan.PostJobAction(t, funded.ID, "change-orders", funded.Artisan.BuildChangeOrderRequest(t, 1_000*money.Naira))

	requireFailure(t, response, http.StatusConflict, "change_order_already_open")
}

func TestChangeOrderReplayAddsNothing(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})
	request := funded.Artisan.BuildChangeOrderRequest(t, 5_000*money.Naira)

	for range 2 {
		funded.Artisan.PostJobAction(t, funded.ID, "change-orders", request).RequireSuccess(t)
	}

	require.Len(t, funded.Client.GetJob(t, funded.ID).ChangeOrders, 1)
}

func TestOnlyTheJobsPayerPaysAChangeOrder(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	managed := createManagedTenancy(t, server)
	funded := server.CreateFundedJob(t, managed.buildJobOptions())
	changeOrder := funded.Artisan.SendChangeOrder(t, funded.ID, 5_000*money.Naira)

	for _, caller := range []*testserver.User{managed.Landlord, managed.Tenant} {
		requireFailure(t, caller.PostChangeOrderAction(t, changeOrder.ID, api.QuoteActionAccept, nil), http.StatusForbidden, "not_payer")
	}
}

func TestTenantPaysAChangeOrderOnlyAfterApproval(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)
	done := createTenantPaidJob(t, server, tenancy)
	tenancy.Tenant.PostJobAction(t, done.ID, "request-rework", api.ReworkRequest{Note: "The wall is damp."}).RequireSuccess(t)
	changeOrder := done.Artisan.SendChangeOrder(t, done.ID, 5_000*money.Naira)

	response := tenancy.Tenant.PostChangeOrderAction(t, changeOrder.ID, api.QuoteActionAccept, nil)
	requireFailure(t, response, http.StatusForbidden, "approval_required")

	tenancy.Landlord.PostChangeOrderAction(t, changeOrder.ID, api.QuoteActionApprove, nil).RequireSuccess(t)
	require.Equal(t, 18_000*money.Naira, server.PayEscrow(t, tenancy.Tenant.AcceptChangeOrder(t, changeOrder.ID)).AmountKobo)
}

func TestChangeOrderIsRefusedOnceThePayerHasLostAccess(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	managed := createManagedTenancy(t, server)
	funded := server.CreateFundedJob(t, managed.buildJobOptions())
	managed.removeManager(t)

	response := funded.Artisan.PostJobAction(t, funded.ID, "change-orders", funded.Artisan.BuildChangeOrderRequest(t, 5_000*money.Naira))

	requireFailure(t, response, http.StatusConflict, "payer_unavailable")
}

func TestDecliningAChangeOrderClosesItsCheckoutAndKeepsTheEscrow(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})
	changeOrder := funded.Artisan.SendChangeOrder(t, funded.ID, 5_000*money.Naira)
	funded.Client.AcceptChangeOrder(t, changeOrder.ID)

	funded.Client.PostChangeOrderAction(t, changeOrder.ID, api.QuoteActionReject, reasonRequest).RequireSuccess(t)

	actual := funded.Client.GetEscrow(t, funded.Escrow.ID)
	require.Equal(t, api.CheckoutStatusClosed, actual.Checkout.Status)
	require.Equal(t, api.EscrowStatusHeld, actual.Status)
}

func TestMarkingDoneWithdrawsAnUnpaidChangeOrder(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})
	funded.Artisan.SendChangeOrder(t, funded.ID, 5_000*money.Naira)

	funded.MarkDone(t)

	require.Equal(t, api.QuoteStatusWithdrawn, funded.Client.GetJob(t, funded.ID).ChangeOrders[0].Status)
}

func TestChangeOrderPaidAfterMarkingDoneResumesTheWork(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})
	accepted := funded.Client.AcceptChangeOrder(t, funded.Artisan.SendChangeOrder(t, funded.ID, 5_000*money.Naira).ID)
	funded.MarkDone(t)

	server.PayEscrow(t, accepted)

	actual := funded.Client.GetJob(t, funded.ID)
	require.Equal(t, api.JobStatusInProgress, actual.Status)
	require.Equal(t, 18_000*money.Naira, actual.Escrow.BalanceKobo)
}

func TestChangeOrderPaidAfterConfirmationIsRefundedToTheWallet(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})
	accepted := funded.Client.AcceptChangeOrder(t, funded.Artisan.SendChangeOrder(t, funded.ID, 5_000*money.Naira).ID)
	funded.MarkDone(t)
	funded.Client.PostJobAction(t, funded.ID, "confirm", nil).RequireSuccess(t)

	server.PayEscrow(t, accepted)

	require.Equal(t, 5_000*money.Naira, funded.Client.GetWallet(t).BalanceKobo)
	require.Equal(t, testserver.QuoteTotalKobo, funded.Artisan.GetWallet(t).BalanceKobo)
	server.RequireLedgerAuditPasses(t)
}

func TestDisputeAfterAChangeOrderAndAnAdvanceSplitsTheBalance(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})
	payChangeOrder(t, server, funded, 5_000*money.Naira)
	payAdvance(t, server, funded, 4_500*money.Naira)

	settleByDispute(t, server, funded, 13_000*money.Naira)

	require.Equal(t, 13_000*money.Naira, funded.Client.GetWallet(t).BalanceKobo)
	require.Equal(t, 5_000*money.Naira, funded.Artisan.GetWallet(t).BalanceKobo)
	server.RequireLedgerAuditPasses(t)
}
