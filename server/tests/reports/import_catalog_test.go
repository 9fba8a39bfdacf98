package reports_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

const (
	catalogHeadings = "Item;Unit;Price;Qty\n"
	cementFile      = catalogHeadings + "CEMENT;Bags;₦10,250.50;1,200\n"
)

func listCatalogItems(t *testing.T, supplier *testserver.User) []api.CatalogItem {
	return testserver.DecodeBody[api.CatalogItemPage](t, supplier.Get(t, "/catalog-items")).Items
}

func TestCatalogImportUpdatesThePriceAndStockOfAKnownItem(t *testing.T) {
	t.Parallel()
	supplier := testserver.New(t).CreateSupplier(t)
	expected := supplier.CreateCatalogItem(t, "Cement", 20)
	expected.PriceKobo, expected.Stock = 1_025_050, 1_200

	postImport(t, supplier, "catalog", cementFile).RequireSuccess(t)

	require.Equal(t, []api.CatalogItem{expected}, listCatalogItems(t, supplier))
}

func TestCatalogImportSentTwiceAtOnceAddsOnce(t *testing.T) {
	t.Parallel()
	supplier := testserver.New(t).CreateSupplier(t)

	responses := testserver.SendConcurrently(2, func(int) *testserver.Response { return postImport(t, supplier, "catalog", cementFile) })

	require.Equal(t, 2, testserver.CountSuccesses(responses))
	require.Len(t, listCatalogItems(t, supplier), 1)
}

func TestCatalogPreviewGivesEachRowItsStatus(t *testing.T) {
	t.Parallel()
	supplier := testserver.New(t).CreateSupplier(t)
	supplier.CreateCatalogItem(t, "Cement", 20)
	supplier.CreateCatalogItem(t, "Grout", 5)

	response := postImport(t, supplier, "catalog/preview", cementFile+"Grout;bag;9500;5\nSand;tonne;30000;0\nSand;tonne;35000;0")

	expected := []api.ImportRowStatus{api.ImportRowStatusUpdated, api.ImportRowStatusUnchanged, api.ImportRowStatusNew, api.ImportRowStatusInvalid}
	require.Equal(t, expected, listStatuses(testserver.DecodeBody[api.ImportResult](t, response)))
}

func TestCatalogImportReadsTheHeadingsOfAPriceList(t *testing.T) {
	t.Parallel()
	supplier := testserver.New(t).CreateSupplier(t)

	postImport(t, supplier, "catalog", "S/N;ITEM DESCRIPTION;UNIT;PRICE (N);QTY AVAILABLE\n1;Cement;bag;9,500;20").RequireSuccess(t)

	require.Len(t, listCatalogItems(t, supplier), 1)
}

func TestCatalogImportNeedsASupplierProfile(t *testing.T) {
	t.Parallel()
	_, landlord := createLandlord(t)

	require.Equal(t, "not_supplier", postImport(t, landlord, "catalog", cementFile).Error.Code)
}
