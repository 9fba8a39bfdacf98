package jobs_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

const (
	supplierTotalKobo = 50_000 * money.Naira
	ownLabourKobo     = 10_000 * money.Naira
)

// createSuppliedQuote returns a job quoted at ownLabourKobo plus an attached supplierTotalKobo.
func createSuppliedQuote(t *testing.T, server *testserver.Server, paySupplier bool) (*testserver.Job, *testserver.Purchase) {
	t.Helper()
	quoted := server.CreateOpenJob(t, testserver.JobOptions{})
	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{Buyer: quoted.Artisan, JobID: &quoted.ID})
	request := quoted.Artisan.BuildQuoteRequest(t, quoted.ID, testserver.BuildLabourItem(ownLabourKobo))
	request.SupplierQuoteID, request.PaySupplier = &purchase.Quote.ID, &paySupplier
	quoted.Quote = testserver.DecodeBody[api.Quote](t, quoted.Artisan.PostJobAction(t, quoted.ID, "quotes", request))
	return quoted, purchase
}

func createJobWithFundedOrder(t *testing.T, server *testserver.Server) (*testserver.Job, *testserver.Purchase) {
	t.Helper()
	funded, purchase := createSuppliedQuote(t, server, true)
	funded.Escrow = server.PayEscrow(t, funded.Client.AcceptQuote(t, funded.Quote.ID))
	purchase.OrderID = funded.Client.GetJob(t, funded.ID).SupplierOrder.ID
	return funded, purchase
}

func TestAttachedSupplierQuoteFillsInTheMaterialLines(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	quoted, purchase := createSuppliedQuote(t, server, false)

	actual := getQuote(t, quoted.Client, quoted.Quote)
	require.Equal(t, supplierTotalKobo, actual.MaterialsKobo)
	require.Equal(t, purchase.Quote.Supplier.Name, actual.SupplierQuote.Supplier.Name)
}

func TestAttachingASupplierQuoteAlonePlacesNoOrder(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted, _ := createSuppliedQuote(t, server, false)

	paid := server.PayEscrow(t, quoted.Client.AcceptQuote(t, quoted.Quote.ID))

	require.Equal(t, ownLabourKobo+supplierTotalKobo, paid.AmountKobo)
	require.Nil(t, quoted.Client.GetJob(t, quoted.ID).SupplierOrder)
}

func TestArtisanCannotAttachACompetitorsSupplierQuote(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted, purchase := createSuppliedQuote(t, server, false)
	competitor := server.CreateArtisan(t)
	request := competitor.BuildQuoteRequest(t, quoted.ID)
	request.SupplierQuoteID = &purchase.Quote.ID

	require.NotEmpty(t, competitor.PostJobAction(t, quoted.ID, "quotes", request).GetFieldError("supplier_quote_id"))
}

func TestQuoteThatPaysTheSupplierExpiresWithTheSuppliersQuote(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	quoted, purchase := createSuppliedQuote(t, server, true)

	require.Equal(t, purchase.Quote.ValidUntil, quoted.Quote.ValidUntil)
}

func TestOnePaymentPaysTheSupplierAndTheArtisanSeparately(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded, purchase := createJobWithFundedOrder(t, server)
	purchase.DeliverOrder(t)
	funded.MarkDone(t)

	funded.Client.Post(t, fmt.Sprintf("/orders/%s/confirm", purchase.OrderID), nil).RequireSuccess(t)
	funded.Client.PostJobAction(t, funded.ID, "confirm", nil).RequireSuccess(t)

	require.Equal(t, supplierTotalKobo, purchase.Supplier.GetWallet(t).BalanceKobo)
	require.Equal(t, ownLabourKobo, funded.Artisan.GetWallet(t).BalanceKobo)
	server.RequireLedgerAuditPasses(t)
}

func TestExpiredJobCheckoutReturnsTheSuppliersStock(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted, purchase := createSuppliedQuote(t, server, true)
	quoted.Client.AcceptQuote(t, quoted.Quote.ID)
	require.Less(t, purchase.Supplier.GetStock(t, purchase.Item.ID), purchase.Item.Stock)

	server.AdvanceClock(t, time.Hour)

	require.Equal(t, purchase.Item.Stock, purchase.Supplier.GetStock(t, purchase.Item.ID))
}

func TestSupplierCancellationRefundsThePayerAndPromptsTheArtisan(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded, purchase := createJobWithFundedOrder(t, server)

	purchase.CancelOrder(t).RequireSuccess(t)

	require.Equal(t, supplierTotalKobo, funded.Client.GetWallet(t).BalanceKobo)
	require.Equal(t, ownLabourKobo, funded.Client.GetJob(t, funded.ID).Escrow.BalanceKobo)
	require.Equal(t, 1, countNotifications(t, funded.Artisan, "Materials were refunded"))
	server.RequireLedgerAuditPasses(t)
}

func TestDisputeOnTheJobDoesNotFreezeAnOrderInTransit(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded, purchase := createJobWithFundedOrder(t, server)
	purchase.DispatchOrder(t)
	funded.Client.RaiseDispute(t, funded.Escrow.ID).RequireSuccess(t)
	server.RequireLedgerAuditPasses(t)

	delivery := api.DeliverOrderRequest{PhotoID: purchase.Supplier.UploadPhoto(t)}
	purchase.Supplier.Post(t, fmt.Sprintf("/orders/%s/deliver", purchase.OrderID), delivery).RequireSuccess(t)
	funded.Client.Post(t, fmt.Sprintf("/orders/%s/confirm", purchase.OrderID), nil).RequireSuccess(t)

	require.Equal(t, supplierTotalKobo, purchase.Supplier.GetWallet(t).BalanceKobo)
	server.RequireLedgerAuditPasses(t)
}
