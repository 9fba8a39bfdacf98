package materials_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

func raiseDispute(t *testing.T, caller *testserver.User, escrowID uuid.UUID) *testserver.Response {
	t.Helper()
	return caller.Post(t, fmt.Sprintf("/escrows/%s/disputes", escrowID), api.CreateDisputeRequest{Reason: "Two bags were wet."})
}

func disputeAndResolve(t *testing.T, server *testserver.Server, client *testserver.User, escrowID uuid.UUID, refundKobo money.Kobo) {
	t.Helper()
	dispute := testserver.DecodeBody[api.Dispute](t, raiseDispute(t, client, escrowID))
	resolution := api.ResolveDisputeRequest{ResolutionKoboToClient: refundKobo, Note: "Decided from the photos."}
	server.SignInAdmin(t).Post(t, fmt.Sprintf("/admin/disputes/%s/resolve", dispute.ID), resolution).RequireSuccess(t)
}

func TestDisputeFreezesConfirmation(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateDeliveredOrder(t, testserver.RequestOptions{})

	raiseDispute(t, purchase.Buyer, purchase.Escrow.ID).RequireSuccess(t)

	require.Equal(t, api.OrderStatusDisputed, purchase.Buyer.GetOrder(t, purchase.OrderID).Status)
	require.Equal(t, "escrow_disputed", postOrderAction(t, purchase.Buyer, purchase.OrderID, api.OrderActionConfirm).Error.Code)
}

func TestConcurrentConfirmationAndDisputeHaveOneWinner(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateDeliveredOrder(t, testserver.RequestOptions{})

	responses := testserver.SendConcurrently(2, func(index int) *testserver.Response {
		if index == 0 {
			return postOrderAction(t, purchase.Buyer, purchase.OrderID, api.OrderActionConfirm)
		}
		return raiseDispute(t, purchase.Supplier, purchase.Escrow.ID)
	})

	require.Equal(t, 1, testserver.CountSuccesses(responses))
}

func TestSplitDisputePaysBothSidesAndCompletesOrder(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateDeliveredOrder(t, testserver.RequestOptions{})

	disputeAndResolve(t, server, purchase.Buyer, purchase.Escrow.ID, 19_000*money.Naira)

	require.Equal(t, api.OrderStatusReceived, purchase.Buyer.GetOrder(t, purchase.OrderID).Status)
	require.Equal(t, 19_000*money.Naira, getBalance(t, purchase.Buyer))
	require.Equal(t, 31_000*money.Naira, getBalance(t, purchase.Supplier))
	server.RequireLedgerAuditPasses(t)
}

func TestFullRefundBeforeDispatchCancelsOrderAndRestoresStock(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreatePaidOrder(t, testserver.RequestOptions{})

	disputeAndResolve(t, server, purchase.Buyer, purchase.Escrow.ID, defaultTotalKobo)

	require.Equal(t, api.OrderStatusCancelled, purchase.Buyer.GetOrder(t, purchase.OrderID).Status)
	require.Equal(t, 20, getStock(t, purchase))
}

func TestFullRefundAfterDispatchLeavesStockUnchanged(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateDeliveredOrder(t, testserver.RequestOptions{})

	disputeAndResolve(t, server, purchase.Buyer, purchase.Escrow.ID, defaultTotalKobo)

	require.Equal(t, 15, getStock(t, purchase))
}

func TestOnlyAdminReleasesOrderUnconfirmedAfterSevenDays(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateDeliveredOrder(t, testserver.RequestOptions{})
	server.AdvanceClock(t, 8*24*time.Hour)
	require.Zero(t, getBalance(t, purchase.Supplier))

	server.SignInAdmin(t).Post(t, fmt.Sprintf("/admin/escrows/%s/release", purchase.Escrow.ID), nil).RequireSuccess(t)

	require.Equal(t, api.OrderStatusReceived, purchase.Buyer.GetOrder(t, purchase.OrderID).Status)
	require.Equal(t, defaultTotalKobo, getBalance(t, purchase.Supplier))
}
