package jobs_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

func TestManagerPaysAQuoteEqualToTheSpendingLimit(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	managed := createManagedTenancy(t, server)
	managed.setSpendingLimit(t, testserver.QuoteTotalKobo)

	funded := server.CreateFundedJob(t, managed.buildJobOptions())

	require.Equal(t, api.EscrowStatusHeld, funded.Escrow.Status)
}

func TestManagerCanNeitherApproveNorPayAboveTheSpendingLimit(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	managed := createManagedTenancy(t, server)
	managed.setSpendingLimit(t, testserver.QuoteTotalKobo-1)
	quoted := server.CreateQuotedJob(t, managed.buildJobOptions())

	for _, action := range []api.QuoteAction{api.QuoteActionApprove, api.QuoteActionAccept} {
		requireFailure(t, managed.Manager.PostQuoteAction(t, quoted.Quote.ID, action, nil), http.StatusForbidden, "owner_approval_required")
	}
}

func TestQuoteAboveTheSpendingLimitIsOnlyInTheOwnersInbox(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	managed := createManagedTenancy(t, server)
	managed.setSpendingLimit(t, 10_000*money.Naira)

	quoted := server.CreateQuotedJob(t, managed.buildJobOptions())

	require.Equal(t, []uuid.UUID{quoted.Quote.ID}, listApprovalIDs(t, managed.Landlord))
	require.Empty(t, listApprovalIDs(t, managed.Manager))
}

func TestManagerPaysAboveTheSpendingLimitOnceTheOwnerApproves(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	managed := createManagedTenancy(t, server)
	managed.setSpendingLimit(t, 10_000*money.Naira)
	quoted := server.CreateQuotedJob(t, managed.buildJobOptions())

	managed.Landlord.PostQuoteAction(t, quoted.Quote.ID, api.QuoteActionApprove, nil).RequireSuccess(t)

	require.Equal(t, api.EscrowStatusHeld, server.PayEscrow(t, managed.Manager.AcceptQuote(t, quoted.Quote.ID)).Status)
}

func TestLoweringTheSpendingLimitVoidsAManagersApproval(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	managed := createManagedTenancy(t, server)
	quoted := server.CreateQuotedJob(t, managed.buildJobOptions())
	managed.Manager.PostQuoteAction(t, quoted.Quote.ID, api.QuoteActionApprove, nil).RequireSuccess(t)

	managed.setSpendingLimit(t, 10_000*money.Naira)

	require.Equal(t, api.ApprovalStateAwaitingOwner, getQuote(t, managed.Tenant, quoted.Quote).ApprovalState)
}

func TestArtisanIsNotToldThatAQuoteExceedsTheSpendingLimit(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	managed := createManagedTenancy(t, server)
	managed.setSpendingLimit(t, 10_000*money.Naira)

	quoted := server.CreateQuotedJob(t, managed.buildJobOptions())

	require.Equal(t, api.ApprovalStateAwaitingApprover, quoted.Quote.ApprovalState)
}

func TestChangeOrdersCountTowardsTheSpendingLimit(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	managed := createManagedTenancy(t, server)
	managed.setSpendingLimit(t, 15_000*money.Naira)
	funded := server.CreateFundedJob(t, managed.buildJobOptions())
	payChangeOrder(t, server, funded, 2_000*money.Naira)

	changeOrder := funded.Artisan.SendChangeOrder(t, funded.ID, money.Naira)

	response := managed.Manager.PostChangeOrderAction(t, changeOrder.ID, api.QuoteActionAccept, nil)
	requireFailure(t, response, http.StatusForbidden, "owner_approval_required")
	require.Equal(t, []uuid.UUID{changeOrder.ID}, listApprovalIDs(t, managed.Landlord))
}
