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

func postOrderAction(t *testing.T, caller *testserver.User, orderID uuid.UUID, action api.OrderAction) *testserver.Response {
	t.Helper()
	return caller.Post(t, fmt.Sprintf("/orders/%s/%s", orderID, action), nil)
}

func getBalance(t *testing.T, owner *testserver.User) money.Kobo {
	t.Helper()
	return owner.GetWallet(t).BalanceKobo
}

func createReceivedOrder(t *testing.T, server *testserver.Server) *testserver.Purchase {
	t.Helper()
	purchase := server.CreateDeliveredOrder(t, testserver.RequestOptions{})
	postOrderAction(t, purchase.Buyer, purchase.OrderID, api.OrderActionConfirm).RequireSuccess(t)
	return purchase
}

func TestSupplierGetsAddressAndPhoneOnlyOnceFunded(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{})
	pending := openCheckout(t, purchase)
	require.Equal(t, http.StatusNotFound, purchase.Supplier.Get(t, fmt.Sprintf("/orders/%s", pending.RefID)).Status)

	server.PayEscrow(t, pending)

	funded := purchase.Supplier.GetOrder(t, pending.RefID)
	require.Equal(t, purchase.Request.Address, funded.Address)
	require.Equal(t, &purchase.Buyer.Phone, funded.Buyer.Phone)
}

func TestOrderIsHiddenFromOtherSuppliers(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreatePaidOrder(t, testserver.RequestOptions{})
	competitor := server.CreateSupplier(t)

	require.Equal(t, http.StatusNotFound, competitor.Get(t, fmt.Sprintf("/orders/%s", purchase.OrderID)).Status)
	require.Equal(t, http.StatusNotFound, postOrderAction(t, competitor, purchase.OrderID, api.OrderActionDispatch).Status)
}

func TestPaidOrderOpensThreadForBothSides(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreatePaidOrder(t, testserver.RequestOptions{})

	for _, party := range []*testserver.User{purchase.Buyer, purchase.Supplier} {
		require.Equal(t, []uuid.UUID{*party.GetOrder(t, purchase.OrderID).ThreadID}, listIDs(t, party, "/threads"))
	}
}

func TestDeliveredOrderShowsPhotoAndAllowsConfirmation(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateDeliveredOrder(t, testserver.RequestOptions{})

	delivered := purchase.Buyer.GetOrder(t, purchase.OrderID)

	require.NotNil(t, delivered.DeliveryPhoto)
	require.Contains(t, delivered.AllowedActions, api.OrderActionConfirm)
}

func TestConcurrentConfirmationsPaySupplierOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateDeliveredOrder(t, testserver.RequestOptions{})

	responses := testserver.SendConcurrently(3, func(int) *testserver.Response {
		return postOrderAction(t, purchase.Buyer, purchase.OrderID, api.OrderActionConfirm)
	})

	require.Equal(t, 1, testserver.CountSuccesses(responses))
	require.Equal(t, defaultTotalKobo, getBalance(t, purchase.Supplier))
	server.RequireLedgerAuditPasses(t)
}

func TestOrderCannotBeConfirmedBeforeDelivery(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreatePaidOrder(t, testserver.RequestOptions{})
	purchase.DispatchOrder(t)

	require.Equal(t, "wrong_order_status", postOrderAction(t, purchase.Buyer, purchase.OrderID, api.OrderActionConfirm).Error.Code)
}

func TestSupplierCannotConfirmReceipt(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateDeliveredOrder(t, testserver.RequestOptions{})

	require.Equal(t, http.StatusForbidden, postOrderAction(t, purchase.Supplier, purchase.OrderID, api.OrderActionConfirm).Status)
}

func TestSupplierCancellationRefundsBuyerAndRestoresStock(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreatePaidOrder(t, testserver.RequestOptions{})

	cancelled := testserver.DecodeBody[api.OrderDetail](t, purchase.CancelOrder(t))

	require.Equal(t, api.OrderStatusCancelled, cancelled.Status)
	require.Equal(t, defaultTotalKobo, getBalance(t, purchase.Buyer))
	require.Equal(t, 20, getStock(t, purchase))
	server.RequireLedgerAuditPasses(t)
}

func TestDispatchedOrderCannotBeCancelled(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreatePaidOrder(t, testserver.RequestOptions{})
	purchase.DispatchOrder(t)

	require.Equal(t, http.StatusConflict, purchase.CancelOrder(t).Status)
}

func TestBuyerCannotCancelPaidOrder(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreatePaidOrder(t, testserver.RequestOptions{})

	response := purchase.Buyer.Post(t, fmt.Sprintf("/orders/%s/cancel", purchase.OrderID), api.ReasonRequest{Reason: "Changed my mind."})

	require.Equal(t, http.StatusForbidden, response.Status)
}

func TestRevokedSupplierStillFulfilsFundedOrder(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreatePaidOrder(t, testserver.RequestOptions{})
	revokeSupplier(t, server, purchase.Supplier)

	purchase.DeliverOrder(t)

	require.Equal(t, api.OrderStatusDelivered, purchase.Buyer.GetOrder(t, purchase.OrderID).Status)
}

func TestEachStepNotifiesTheOtherSide(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	purchase := createReceivedOrder(t, server)

	require.Equal(t, []string{"Confirm receipt", "Materials on the way", "Order placed", "New supplier quote"}, listNotificationTitles(t, purchase.Buyer))
	require.Subset(t, listNotificationTitles(t, purchase.Supplier), []string{"You have been paid", "New order to dispatch"})
}

func TestDispatchEmitsOrderStatusToBuyer(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreatePaidOrder(t, testserver.RequestOptions{})
	socket := purchase.Buyer.ConnectSocket(t)

	purchase.DispatchOrder(t)

	// The event of the payment can still be in transit when the socket connects.
	actual := testserver.WaitForEvent[map[string]string](t, socket, "order:status")
	if actual["status"] == "paid" {
		actual = testserver.WaitForEvent[map[string]string](t, socket, "order:status")
	}
	require.Equal(t, map[string]string{"order_id": purchase.OrderID.String(), "status": "dispatched"}, actual)
}

func TestBuyersRatingCountsOnceTowardsSuppliersProfile(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := createReceivedOrder(t, server)

	purchase.Buyer.Post(t, fmt.Sprintf("/orders/%s/reviews", purchase.OrderID), api.CreateReviewRequest{Stars: 4}).RequireSuccess(t)

	supplier := getRequest(t, purchase.Buyer, purchase.Request.ID).Quotes[0].Supplier
	require.InDelta(t, 4, supplier.RatingAvg, 0)
	require.Equal(t, 1, supplier.CompletedCount)
	require.NotContains(t, purchase.Buyer.GetOrder(t, purchase.OrderID).AllowedActions, api.OrderActionRate)
}

func TestOrderListsSeparateActiveFromFinished(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	finished := createReceivedOrder(t, server)
	active := server.CreatePaidOrder(t, testserver.RequestOptions{Buyer: finished.Buyer, Supplier: finished.Supplier, Item: &finished.Item})

	for side, viewer := range map[string]*testserver.User{"client": active.Buyer, "professional": active.Supplier} {
		require.Equal(t, []uuid.UUID{active.OrderID}, listIDs(t, viewer, "/orders?state=active&side="+side))
		require.Equal(t, []uuid.UUID{finished.OrderID}, listIDs(t, viewer, "/orders?state=finished&side="+side))
	}
}

func TestOrderListStatementCountIsIndependentOfPageSize(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	first := server.CreatePaidOrder(t, testserver.RequestOptions{})
	for range 2 {
		server.CreatePaidOrder(t, testserver.RequestOptions{Buyer: first.Buyer, Supplier: first.Supplier, Item: &first.Item})
	}

	requireConstantStatementCount(t, server, first.Buyer, "/orders?")
	requireConstantStatementCount(t, server, first.Supplier, "/orders?side=professional&")
}
