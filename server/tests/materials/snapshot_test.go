package materials_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/engagement"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

func editAndDeleteItem(t *testing.T, purchase *testserver.Purchase) {
	t.Helper()
	changes := api.UpdateCatalogItemRequest{Name: new("Granite"), Unit: new("tonne"), PriceKobo: new(money.Naira)}
	updateItem(t, purchase.Supplier, purchase.Item.ID, changes).RequireSuccess(t)
	deleteItem(t, purchase.Supplier, purchase.Item.ID).RequireSuccess(t)
}

// getReceiptScope returns the lines and address that the order's receipt is rendered from.
func getReceiptScope(t *testing.T, server *testserver.Server, escrowID uuid.UUID) escrow.Scope {
	t.Helper()
	session := server.NewSession(t)
	loaded, err := engagement.LoadEngagement(session, escrowID)
	require.NoError(t, err)
	scope, err := loaded.GetScope(session)
	require.NoError(t, err)
	return scope
}

func TestEditingAndDeletingItemChangesNoQuote(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{})
	expected := getRequest(t, purchase.Buyer, purchase.Request.ID)

	editAndDeleteItem(t, purchase)

	require.Equal(t, expected, getRequest(t, purchase.Buyer, purchase.Request.ID))
	require.Equal(t, defaultTotalKobo, openCheckout(t, purchase).AmountKobo)
}

func TestEditingAndDeletingItemChangesNoOrder(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreatePaidOrder(t, testserver.RequestOptions{})
	expected := purchase.Buyer.GetOrder(t, purchase.OrderID)

	editAndDeleteItem(t, purchase)

	require.Equal(t, expected, purchase.Buyer.GetOrder(t, purchase.OrderID))
}

func TestEditingAndDeletingItemChangesNoReceipt(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreatePaidOrder(t, testserver.RequestOptions{})

	editAndDeleteItem(t, purchase)

	require.Equal(t, []api.QuoteItem{
		{Desc: "Dangote cement 50kg (bag)", Type: api.LineTypeMaterial, Qty: 5_000, UnitKobo: 950_000, TotalKobo: 4_750_000, FromSupplier: true},
		{Desc: "Delivery", Type: api.LineTypeMaterial, Qty: 1_000, UnitKobo: 250_000, TotalKobo: 250_000, FromSupplier: true},
	}, getReceiptScope(t, server, purchase.Escrow.ID).Items)
}
