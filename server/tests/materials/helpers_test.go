package materials_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

// defaultTotalKobo is the total of the quote from testserver.CreateQuotedRequest.
const defaultTotalKobo = 50_000 * money.Naira

func getRequest(t *testing.T, viewer *testserver.User, requestID uuid.UUID) api.MaterialRequestDetail {
	t.Helper()
	return testserver.DecodeBody[api.MaterialRequestDetail](t, viewer.Get(t, fmt.Sprintf("/material-requests/%s", requestID)))
}

func listItems[Item any](t *testing.T, viewer *testserver.User, path string) []Item {
	t.Helper()
	return testserver.DecodeBody[struct{ Items []Item }](t, viewer.Get(t, path)).Items
}

func listIDs(t *testing.T, viewer *testserver.User, path string) []uuid.UUID {
	t.Helper()
	type record struct{ ID uuid.UUID }
	return lo.Map(listItems[record](t, viewer, path), func(item record, _ int) uuid.UUID { return item.ID })
}

func listNotificationTitles(t *testing.T, recipient *testserver.User) []string {
	t.Helper()
	return lo.Map(listItems[api.Notification](t, recipient, "/notifications"), func(item api.Notification, _ int) string { return item.Title })
}

// buildAbujaRequest returns a request that is out of every default supplier's range.
func buildAbujaRequest() api.CreateMaterialRequestRequest {
	request := testserver.BuildMaterialRequest(5)
	request.Address, request.Lat, request.Lng = new("4 Aminu Kano Crescent, Wuse 2, Abuja"), nil, nil
	return request
}

// addCompetingQuote returns purchase with the quote of a second supplier.
func addCompetingQuote(t *testing.T, server *testserver.Server, purchase *testserver.Purchase, bagCount int) *testserver.Purchase {
	t.Helper()
	competing := *purchase
	competing.Supplier = server.CreateSupplier(t)
	competing.Item = competing.Supplier.CreateCatalogItem(t, "BUA cement", 20)
	response := competing.Supplier.SendSupplierQuote(t, purchase.Request.ID, testserver.BuildSupplierQuote(competing.Item, bagCount))
	competing.Quote = testserver.DecodeBody[api.SupplierQuote](t, response)
	return &competing
}

func withdrawQuote(t *testing.T, purchase *testserver.Purchase) *testserver.Response {
	t.Helper()
	return purchase.Supplier.Post(t, fmt.Sprintf("/supplier-quotes/%s/withdraw", purchase.Quote.ID), nil)
}

func cancelRequest(t *testing.T, caller *testserver.User, requestID uuid.UUID) *testserver.Response {
	t.Helper()
	return caller.Post(t, fmt.Sprintf("/material-requests/%s/cancel", requestID), nil)
}

func requireConstantStatementCount(t *testing.T, server *testserver.Server, viewer *testserver.User, pathWithQuery string) {
	t.Helper()
	expected := server.CountStatements(func() { require.Len(t, listIDs(t, viewer, pathWithQuery+"limit=1"), 1) })
	actual := server.CountStatements(func() { require.Len(t, listIDs(t, viewer, pathWithQuery+"limit=3"), 3) })
	require.Equal(t, expected, actual, pathWithQuery)
}
