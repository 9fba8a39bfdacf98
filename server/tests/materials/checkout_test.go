package materials_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

const pastCheckoutExpiry = 31 * time.Minute

func openCheckout(t *testing.T, purchase *testserver.Purchase) api.Escrow {
	t.Helper()
	return testserver.DecodeBody[api.Escrow](t, purchase.AcceptQuote(t))
}

func revokeSupplier(t *testing.T, server *testserver.Server, supplier *testserver.User) {
	t.Helper()
	path := fmt.Sprintf("/admin/professionals/%s/supplier/revoke", supplier.ID)
	server.SignInAdmin(t).Post(t, path, api.ReasonRequest{Reason: "Forged ID."}).RequireSuccess(t)
}

func getStock(t *testing.T, purchase *testserver.Purchase) int {
	t.Helper()
	return purchase.Supplier.GetStock(t, purchase.Item.ID)
}

func TestCheckoutReservesStockOnceAcrossRetries(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{})

	first, retry := openCheckout(t, purchase), openCheckout(t, purchase)

	require.Equal(t, first.ID, retry.ID)
	require.Equal(t, 15, getStock(t, purchase))
}

func TestPartOfUnitReservesWholeUnit(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{})
	withdrawQuote(t, purchase).RequireSuccess(t)
	revision := testserver.BuildSupplierQuote(purchase.Item, 5)
	revision.Items[0].Qty = 2_500
	purchase.Quote = testserver.DecodeBody[api.SupplierQuote](t, purchase.Supplier.SendSupplierQuote(t, purchase.Request.ID, revision))

	openCheckout(t, purchase)

	require.Equal(t, 17, getStock(t, purchase))
}

func TestTwoBuyersAcceptingLastTwoBagsGiveOneCheckoutAndOneRefusal(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	supplier := server.CreateSupplier(t)
	options := testserver.RequestOptions{Supplier: supplier, Item: new(supplier.CreateCatalogItem(t, "Cement", 2)), BagCount: 2}
	purchases := []*testserver.Purchase{server.CreateQuotedRequest(t, options), server.CreateQuotedRequest(t, options)}

	responses := testserver.SendConcurrently(2, func(index int) *testserver.Response { return purchases[index].AcceptQuote(t) })

	failures := lo.Reject(responses, func(response *testserver.Response, _ int) bool { return response.IsSuccess() })
	require.Len(t, failures, 1)
	require.Equal(t, "out_of_stock", failures[0].Error.Code)
	require.Contains(t, failures[0].Error.Message, "no longer has enough Cement")
	require.Zero(t, getStock(t, purchases[0]))
}

func TestExpiredCheckoutReturnsItsStock(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{})
	pending := openCheckout(t, purchase)

	server.AdvanceClock(t, pastCheckoutExpiry)

	require.Equal(t, api.OrderStatusExpired, purchase.Buyer.GetOrder(t, pending.RefID).Status)
	require.Equal(t, 20, getStock(t, purchase))
}

func TestAcceptingAgainAfterExpiryReplacesTheReservation(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{})
	expired := openCheckout(t, purchase)
	server.Clock.Advance(pastCheckoutExpiry)

	renewed := openCheckout(t, purchase)

	require.NotEqual(t, expired.ID, renewed.ID)
	require.Equal(t, 15, getStock(t, purchase))
}

func TestPaymentAfterExpiryGoesToTheWallet(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{})
	pending := openCheckout(t, purchase)
	server.AdvanceClock(t, pastCheckoutExpiry)

	server.Anonymous.Post(t, fmt.Sprintf("/dev/gateway/charges/%s/succeed", *pending.GatewayRef), nil).RequireSuccess(t)

	require.Equal(t, defaultTotalKobo, getBalance(t, purchase.Buyer))
	require.Empty(t, listIDs(t, purchase.Supplier, "/orders?side=professional"))
	server.RequireLedgerAuditPasses(t)
}

func TestAcceptingAnotherQuoteReturnsTheFirstReservation(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	first := server.CreateQuotedRequest(t, testserver.RequestOptions{})
	second := addCompetingQuote(t, server, first, 5)
	openCheckout(t, first)

	pending := openCheckout(t, second)

	require.Equal(t, pending.ID, getRequest(t, first.Buyer, first.Request.ID).Escrow.ID)
	require.Equal(t, 20, getStock(t, first))
}

func TestCancellingRequestReturnsItsReservation(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{})
	openCheckout(t, purchase)

	cancelRequest(t, purchase.Buyer, purchase.Request.ID).RequireSuccess(t)

	require.Equal(t, 20, getStock(t, purchase))
}

func TestQuoteWithNothingInStockCannotBeAccepted(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{BagCount: 21})

	require.Empty(t, getRequest(t, purchase.Buyer, purchase.Request.ID).Quotes[0].AllowedActions)
	require.Equal(t, "nothing_in_stock", purchase.AcceptQuote(t).Error.Code)
}

func TestExpiryIsCheckedAtAcceptance(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{})

	server.Clock.Advance(4 * 24 * time.Hour)

	require.Equal(t, "supplier_quote_expired", purchase.AcceptQuote(t).Error.Code)
}

func TestQuoteDoesNotExpireDuringCheckout(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{})
	server.Clock.Advance(purchase.Quote.ValidUntil.AddDays(1).GetStartInstant().Sub(server.Clock.Now()) - 10*time.Minute)
	openCheckout(t, purchase)

	server.AdvanceClock(t, 15*time.Minute)

	require.Equal(t, api.EscrowStatusHeld, server.PayEscrow(t, openCheckout(t, purchase)).Status)
}

func TestQuoteCannotBeWithdrawnDuringCheckout(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{})
	openCheckout(t, purchase)

	require.Equal(t, "payment_in_progress", withdrawQuote(t, purchase).Error.Code)
}

func TestOnlyBuyerAcceptsQuote(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{})
	path := fmt.Sprintf("/supplier-quotes/%s/accept", purchase.Quote.ID)

	require.Equal(t, http.StatusForbidden, purchase.Supplier.Post(t, path, nil).Status)
	require.Equal(t, http.StatusNotFound, server.CreateSupplier(t).Post(t, path, nil).Status)
}

func TestFourthOpenCheckoutIsRefusedAndReservesNothing(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{})
	for range 3 {
		openCheckout(t, server.CreateQuotedRequest(t, testserver.RequestOptions{Buyer: purchase.Buyer, Supplier: purchase.Supplier, Item: &purchase.Item}))
	}

	require.Equal(t, "too_many_checkouts", purchase.AcceptQuote(t).Error.Code)
	require.Equal(t, 5, getStock(t, purchase))
}

func TestRevocationWithdrawsQuoteAndClosesItsCheckout(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{})
	openCheckout(t, purchase)

	revokeSupplier(t, server, purchase.Supplier)

	request := getRequest(t, purchase.Buyer, purchase.Request.ID)
	require.Equal(t, api.QuoteStatusWithdrawn, request.Quotes[0].Status)
	require.Nil(t, request.Escrow)
	require.Equal(t, 20, getStock(t, purchase))
}

func TestFundingDeclinesTheOtherQuotes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	chosen := server.CreateQuotedRequest(t, testserver.RequestOptions{})
	competing := addCompetingQuote(t, server, chosen, 5)

	funded := server.PayEscrow(t, openCheckout(t, chosen))

	require.Equal(t, &funded.RefID, getRequest(t, chosen.Supplier, chosen.Request.ID).OrderID)
	competitorsView := getRequest(t, competing.Supplier, chosen.Request.ID)
	require.Equal(t, api.QuoteStatusDeclined, competitorsView.Quotes[0].Status)
	require.Nil(t, competitorsView.OrderID)
}
