package materials_test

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

const labourKobo = 10_000 * money.Naira

// jobOrder is an artisan's quote of labourKobo whose attached supplier is paid from escrow.
type jobOrder struct {
	*testserver.Purchase
	jobID    uuid.UUID
	payer    *testserver.User
	artisan  *testserver.User
	jobQuote api.Quote
	// jobEscrow is set once the quote is paid.
	jobEscrow api.Escrow
}

func quoteWithSupplier(t *testing.T, server *testserver.Server, options testserver.JobOptions) *jobOrder {
	t.Helper()
	job := server.CreateOpenJob(t, options)
	purchase := createJobPurchase(t, server, job.ID)
	request := purchase.Buyer.BuildQuoteRequest(t, job.ID, testserver.BuildLabourItem(labourKobo))
	request.SupplierQuoteID, request.PaySupplier = &purchase.Quote.ID, new(true)
	jobQuote := testserver.DecodeBody[api.Quote](t, purchase.Buyer.PostJobAction(t, job.ID, "quotes", request))
	return &jobOrder{Purchase: purchase, jobID: job.ID, payer: job.Payer, artisan: purchase.Buyer, jobQuote: jobQuote}
}

func createJobOrder(t *testing.T, server *testserver.Server, options testserver.JobOptions) *jobOrder {
	t.Helper()
	funded := quoteWithSupplier(t, server, options)
	funded.jobEscrow = server.PayEscrow(t, funded.payer.AcceptQuote(t, funded.jobQuote.ID))
	funded.OrderID = funded.payer.GetJob(t, funded.jobID).SupplierOrder.ID
	funded.Escrow = funded.payer.GetOrder(t, funded.OrderID).Escrow
	return funded
}

func TestOnePaymentFundsJobAndOrderInSeparateEscrows(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	funded := createJobOrder(t, server, testserver.JobOptions{})

	require.Equal(t, labourKobo, funded.jobEscrow.BalanceKobo)
	require.Equal(t, defaultTotalKobo, funded.Escrow.BalanceKobo)
	server.RequireLedgerAuditPasses(t)
}

func TestSupplierGetsJobAddressOnceOrderIsFunded(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	funded := createJobOrder(t, server, testserver.JobOptions{})

	require.Equal(t, *funded.payer.GetJob(t, funded.jobID).Address, *funded.Supplier.GetOrder(t, funded.OrderID).Address)
}

func TestArtisanFollowsJobOrderAndCanOnlyChat(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := createJobOrder(t, server, testserver.JobOptions{})

	funded.DeliverOrder(t)

	require.Equal(t, []uuid.UUID{funded.OrderID}, listIDs(t, funded.artisan, "/orders"))
	require.Contains(t, listNotificationTitles(t, funded.artisan), "Materials delivered")
	require.Equal(t, []api.OrderAction{api.OrderActionChat}, funded.artisan.GetOrder(t, funded.OrderID).AllowedActions)
}

func TestTenantCannotReleaseLandlordsOrder(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)
	funded := createJobOrder(t, server, testserver.BuildTenantJobOptions(tenancy))
	funded.DeliverOrder(t)

	require.Equal(t, http.StatusForbidden, postOrderAction(t, tenancy.Tenant, funded.OrderID, api.OrderActionConfirm).Status)
}

func TestAnyCurrentApproverConfirmsOrderPaidByApprover(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)
	funded := createJobOrder(t, server, testserver.BuildTenantJobOptions(tenancy))
	funded.DeliverOrder(t)
	manager, _ := server.HireManager(t, tenancy.Landlord, tenancy.Property.ID)

	postOrderAction(t, manager, funded.OrderID, api.OrderActionConfirm).RequireSuccess(t)

	require.Equal(t, defaultTotalKobo, getBalance(t, funded.Supplier))
}

func TestRemovedManagerLosesOrderThatTheyPaidFor(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	landlord := server.CreateUser(t, api.RoleLandlord)
	propertyID := server.CreateProperty(t, landlord).ID
	manager, org := server.HireManager(t, landlord, propertyID)
	funded := createJobOrder(t, server, testserver.JobOptions{Client: manager, PropertyID: &propertyID})

	landlord.Delete(t, fmt.Sprintf("/managers/%s", org.ID)).RequireSuccess(t)

	require.Empty(t, listIDs(t, manager, "/orders"))
	require.Equal(t, http.StatusNotFound, manager.Get(t, fmt.Sprintf("/orders/%s", funded.OrderID)).Status)
	require.Equal(t, []uuid.UUID{funded.OrderID}, listIDs(t, landlord, "/orders"))
}

func TestChatIsOfferedToExactlyTheThreadsMembers(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)
	manager, org := server.HireManager(t, tenancy.Landlord, tenancy.Property.ID)
	member := server.AddMember(t, manager, org.ID, api.OrgRoleMember, tenancy.Property.ID)
	funded := createJobOrder(t, server, testserver.BuildTenantJobOptions(tenancy))

	for _, viewer := range []*testserver.User{tenancy.Tenant, tenancy.Landlord, manager, member, funded.artisan, funded.Supplier} {
		isThreadMember := viewer.Get(t, fmt.Sprintf("/threads/%s", funded.Escrow.ID)).IsSuccess()

		require.Equal(t, isThreadMember, viewer.GetOrder(t, funded.OrderID).ThreadID != nil)
	}
}

func TestSupplierCancellationRefundsPayerAndPromptsArtisan(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := createJobOrder(t, server, testserver.JobOptions{})

	funded.CancelOrder(t).RequireSuccess(t)

	require.Equal(t, defaultTotalKobo, getBalance(t, funded.payer))
	require.Contains(t, listNotificationTitles(t, funded.artisan), "Materials were refunded")
	server.RequireLedgerAuditPasses(t)
}

func TestRefundedOrderDisputePromptsArtisanAndLeavesJobEscrowHeld(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := createJobOrder(t, server, testserver.JobOptions{})

	disputeAndResolve(t, server, funded.payer, funded.Escrow.ID, defaultTotalKobo)

	require.Contains(t, listNotificationTitles(t, funded.artisan), "Materials were refunded")
	require.Equal(t, api.EscrowStatusHeld, funded.payer.GetJob(t, funded.jobID).Escrow.Status)
}

func TestJobDisputeDoesNotFreezeItsOrder(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := createJobOrder(t, server, testserver.JobOptions{})
	raiseDispute(t, funded.payer, funded.jobEscrow.ID).RequireSuccess(t)

	funded.DeliverOrder(t)
	postOrderAction(t, funded.payer, funded.OrderID, api.OrderActionConfirm).RequireSuccess(t)

	require.Equal(t, defaultTotalKobo, getBalance(t, funded.Supplier))
	server.RequireLedgerAuditPasses(t)
}

func TestExpiredJobCheckoutReturnsSuppliersStock(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := quoteWithSupplier(t, server, testserver.JobOptions{})
	quoted.payer.AcceptQuote(t, quoted.jobQuote.ID)
	require.Equal(t, 15, getStock(t, quoted.Purchase))

	server.AdvanceClock(t, pastCheckoutExpiry)

	require.Equal(t, 20, getStock(t, quoted.Purchase))
}

func TestJobCheckoutKeepsRequestAndQuoteFromEnding(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := quoteWithSupplier(t, server, testserver.JobOptions{})

	quoted.payer.AcceptQuote(t, quoted.jobQuote.ID)

	require.Equal(t, "payment_in_progress", cancelRequest(t, quoted.artisan, quoted.Request.ID).Error.Code)
	require.Equal(t, "payment_in_progress", withdrawQuote(t, quoted.Purchase).Error.Code)
}

func TestRevokingSupplierClosesJobCheckout(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := quoteWithSupplier(t, server, testserver.JobOptions{})
	pending := quoted.payer.AcceptQuote(t, quoted.jobQuote.ID)

	revokeSupplier(t, server, quoted.Supplier)

	closed := testserver.DecodeBody[api.Escrow](t, quoted.payer.Get(t, fmt.Sprintf("/escrows/%s", pending.ID)))
	require.Equal(t, api.EscrowStatusExpired, closed.Status)
	require.Equal(t, 20, getStock(t, quoted.Purchase))
}

func TestJobQuoteCannotBeAcceptedAfterSupplierWithdraws(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := quoteWithSupplier(t, server, testserver.JobOptions{})
	withdrawQuote(t, quoted.Purchase).RequireSuccess(t)

	response := quoted.payer.PostQuoteAction(t, quoted.jobQuote.ID, api.QuoteActionAccept, nil)

	require.Equal(t, "supplier_quote_unavailable", response.Error.Code)
}

func TestJobQuoteExpiresAfterItsSupplierWithdraws(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := quoteWithSupplier(t, server, testserver.JobOptions{})
	withdrawQuote(t, quoted.Purchase).RequireSuccess(t)

	server.RunTasks(t)

	require.Equal(t, api.QuoteStatusExpired, quoted.payer.GetJob(t, quoted.jobQuote.JobID).Quotes[0].Status)
}
