package materials_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/catalog"
	"ulofix/server/tests/testserver"
)

func listItemNames(t *testing.T, viewer *testserver.User, query string) []string {
	t.Helper()
	return lo.Map(listItems[api.CatalogItem](t, viewer, "/catalog-items?"+query), func(item api.CatalogItem, _ int) string { return item.Name })
}

func updateItem(t *testing.T, caller *testserver.User, itemID uuid.UUID, changes api.UpdateCatalogItemRequest) *testserver.Response {
	t.Helper()
	return caller.Patch(t, fmt.Sprintf("/catalog-items/%s", itemID), changes)
}

func deleteItem(t *testing.T, caller *testserver.User, itemID uuid.UUID) *testserver.Response {
	t.Helper()
	return caller.Delete(t, fmt.Sprintf("/catalog-items/%s", itemID))
}

func createSupplierWithItems(t *testing.T, server *testserver.Server, names ...string) *testserver.User {
	t.Helper()
	supplier := server.CreateSupplier(t)
	for _, name := range names {
		supplier.CreateCatalogItem(t, name, 20)
	}
	return supplier
}

func TestCatalogPagesByNameIgnoringCase(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	supplier := createSupplierWithItems(t, server, "Sand", "granite", "Cement")

	firstPage := testserver.DecodeBody[api.CatalogItemPage](t, supplier.Get(t, "/catalog-items?limit=1"))

	require.Equal(t, "Cement", firstPage.Items[0].Name)
	require.Equal(t, []string{"granite", "Sand"}, listItemNames(t, supplier, "cursor="+*firstPage.NextCursor))
}

func TestCatalogStatementCountIsIndependentOfPageSize(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	supplier := createSupplierWithItems(t, server, "Sand", "Granite", "Cement")

	requireConstantStatementCount(t, server, supplier, "/catalog-items?")
}

func TestCatalogSearchMatchesWordsInAnyOrder(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	supplier := createSupplierWithItems(t, server, "PVC pipe 4 inch", "PVC elbow", "Steel pipe")

	require.Equal(t, []string{"PVC pipe 4 inch"}, listItemNames(t, supplier, "search=pipe+pvc"))
}

func TestCatalogSearchTreatsWildcardsAsText(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	supplier := createSupplierWithItems(t, server, "Paint 50%_off'", "Paint 50 litres off'")

	require.Equal(t, []string{"Paint 50%_off'"}, listItemNames(t, supplier, "search="+url.QueryEscape("50%_off'")))
}

func TestBuyerSeesOnlyTheRequestedSuppliersCatalog(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	supplier := createSupplierWithItems(t, server, "Cement")
	createSupplierWithItems(t, server, "Sand")

	require.Equal(t, []string{"Cement"}, listItemNames(t, server.CreateUser(t, api.RoleClient), "supplier_id="+supplier.ID.String()))
}

func TestUnverifiedSuppliersCatalogIsVisibleOnlyToThem(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	supplier := server.CreateUnverifiedProfessional(t, api.ProfessionalKindSupplier)
	item := supplier.CreateCatalogItem(t, "Cement", 20)
	buyer := server.CreateUser(t, api.RoleClient)

	require.Equal(t, []string{"Cement"}, listItemNames(t, supplier, ""))
	require.Empty(t, listItemNames(t, buyer, "supplier_id="+supplier.ID.String()))
	require.Equal(t, http.StatusNotFound, buyer.Get(t, fmt.Sprintf("/catalog-items/%s", item.ID)).Status)
}

func TestCreateItemRequiresSupplierProfile(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client := server.CreateUser(t, api.RoleClient)

	response := client.Post(t, "/catalog-items", api.CreateCatalogItemRequest{Name: "Cement", Unit: "bag", PriceKobo: 100})

	require.Equal(t, "not_supplier", response.Error.Code)
}

func TestCreateItemRejectsSameNameAndUnit(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	supplier := createSupplierWithItems(t, server, "White cement")

	response := supplier.Post(t, "/catalog-items", api.CreateCatalogItemRequest{Name: " WHITE  CEMENT ", Unit: "Bag", PriceKobo: 100})

	require.Equal(t, "You already have an item with this name and unit.", response.GetFieldError("name"))
}

func TestCreateItemRejectsFullCatalog(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	supplier := server.CreateSupplier(t)
	require.NoError(t, server.NewSession(t).Exec(`
		INSERT INTO catalog_items (id, supplier_id, name, unit, price_kobo, stock, created_at)
		SELECT gen_random_uuid(), ?, number, 'bag', 100, 0, now() FROM generate_series(1, ?) AS number`, supplier.ID, catalog.MaxItemCount).Error)

	response := supplier.Post(t, "/catalog-items", api.CreateCatalogItemRequest{Name: "Cement", Unit: "bag", PriceKobo: 100})

	require.Equal(t, "catalog_full", response.Error.Code)
}

func TestConcurrentReplaysCreateOneItem(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	supplier := server.CreateSupplier(t)
	request := api.CreateCatalogItemRequest{ID: new(uuid.New()), Name: "Cement", Unit: "bag", PriceKobo: 100}

	responses := testserver.SendConcurrently(3, func(int) *testserver.Response { return supplier.Post(t, "/catalog-items", request) })

	require.Equal(t, 3, testserver.CountSuccesses(responses))
	require.Equal(t, []string{"Cement"}, listItemNames(t, supplier, ""))
}

func TestUpdateItemChangesOnlyTheGivenField(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	supplier := server.CreateSupplier(t)
	expected := supplier.CreateCatalogItem(t, "Cement", 20)
	expected.Stock = 0

	response := updateItem(t, supplier, expected.ID, api.UpdateCatalogItemRequest{Stock: new(0)})

	require.Equal(t, expected, testserver.DecodeBody[api.CatalogItem](t, response))
}

func TestUpdateItemWithNoFieldChangesNothing(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	supplier := server.CreateSupplier(t)
	expected := supplier.CreateCatalogItem(t, "Cement", 20)

	response := updateItem(t, supplier, expected.ID, api.UpdateCatalogItemRequest{})

	require.Equal(t, expected, testserver.DecodeBody[api.CatalogItem](t, response))
}

func TestUpdateItemAddsAndRemovesPhoto(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	supplier := server.CreateSupplier(t)
	item := supplier.CreateCatalogItem(t, "Cement", 20)
	photoID := supplier.UploadPhoto(t)

	added := updateItem(t, supplier, item.ID, api.UpdateCatalogItemRequest{PhotoID: &photoID})
	removed := updateItem(t, supplier, item.ID, api.UpdateCatalogItemRequest{RemovePhoto: new(true)})

	require.Equal(t, photoID, testserver.DecodeBody[api.CatalogItem](t, added).Photo.ID)
	require.Nil(t, testserver.DecodeBody[api.CatalogItem](t, removed).Photo)
}

func TestUpdateItemRejectsAnotherUsersPhoto(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	supplier := server.CreateSupplier(t)
	item := supplier.CreateCatalogItem(t, "Cement", 20)
	photoID := server.CreateUser(t, api.RoleClient).UploadPhoto(t)

	response := updateItem(t, supplier, item.ID, api.UpdateCatalogItemRequest{PhotoID: &photoID})

	require.Equal(t, "media_not_found", response.Error.Code)
}

func TestSupplierCannotChangeAnotherSuppliersItem(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	item := server.CreateSupplier(t).CreateCatalogItem(t, "Cement", 20)
	competitor := server.CreateSupplier(t)

	require.Equal(t, http.StatusNotFound, updateItem(t, competitor, item.ID, api.UpdateCatalogItemRequest{Stock: new(0)}).Status)
	require.Equal(t, http.StatusNotFound, deleteItem(t, competitor, item.ID).Status)
}

func TestDeletedItemsNameCanBeUsedAgain(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	supplier := server.CreateSupplier(t)
	deleteItem(t, supplier, supplier.CreateCatalogItem(t, "Cement", 20).ID).RequireSuccess(t)

	replacement := supplier.CreateCatalogItem(t, "Cement", 5)

	require.Equal(t, []uuid.UUID{replacement.ID}, listIDs(t, supplier, "/catalog-items"))
}
