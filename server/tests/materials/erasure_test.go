package materials_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/order"
	"ulofix/server/tests/testserver"
)

func eraseUserData(t *testing.T, server *testserver.Server, account *testserver.User) {
	t.Helper()
	require.NoError(t, server.DB.RunTransaction(t.Context(), func(tx *database.Session) error { return order.EraseUserData(tx, account.ID) }))
}

func TestErasureRemovesBuyersAddressFromOrder(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := createReceivedOrder(t, server)

	eraseUserData(t, server, purchase.Buyer)

	erased := purchase.Supplier.GetOrder(t, purchase.OrderID)
	require.Nil(t, erased.Address)
	require.Equal(t, []float64{6.5, 3.4}, []float64{*erased.Lat, *erased.Lng})
}

func TestErasureRemovesClientsAddressFromJobOrder(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := createJobOrder(t, server, testserver.JobOptions{})

	eraseUserData(t, server, funded.payer)

	require.Nil(t, funded.Supplier.GetOrder(t, funded.OrderID).Address)
}

func TestErasureRemovesSuppliersCatalogAndKeepsBuyersOrder(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := createReceivedOrder(t, server)
	expected := purchase.Buyer.GetOrder(t, purchase.OrderID)

	eraseUserData(t, server, purchase.Supplier)

	require.Empty(t, listIDs(t, purchase.Supplier, "/catalog-items"))
	require.Equal(t, expected, purchase.Buyer.GetOrder(t, purchase.OrderID))
}

func TestCancelOpenRequestsLeavesOrderedRequest(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	ordered := server.CreatePaidOrder(t, testserver.RequestOptions{})
	quoted := server.CreateQuotedRequest(t, testserver.RequestOptions{Buyer: ordered.Buyer})

	err := server.DB.RunTransaction(t.Context(), func(tx *database.Session) error { return order.CancelOpenRequests(tx, ordered.Buyer.ID) })

	require.NoError(t, err)
	require.Equal(t, api.MaterialRequestStatusOrdered, getRequest(t, ordered.Buyer, ordered.Request.ID).Status)
	require.Equal(t, api.MaterialRequestStatusCancelled, getRequest(t, ordered.Buyer, quoted.Request.ID).Status)
}
