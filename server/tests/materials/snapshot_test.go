package materials_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

func editAndDeleteItem(t *testing.T, purchase *testserver.Purchase) {
	t.Helper()
	changes := api.UpdateCatalogItemRequest{Name: new("Granite"), Unit: new("tonne"), PriceKobo: new(money.Naira)}
	updateItem(t, purchase.Supplier, purchase.Item.ID, changes).RequireSuccess(t)
	deleteItem(t, purchase.Supplier, purchase.Item.ID).RequireSuccess(t)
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

	receiptText := purchase.Buyer.Get(t, fmt.Sprintf("/receipts/%s.pdf", purchase.Escrow.ID)).ReadPDFText(t)
	require.Contains(t, receiptText, "Dangote cement 50kg (bag)")
	require.Contains(t, receiptText, "₦9,500.00")
}
