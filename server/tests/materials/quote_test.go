package materials_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

// quoteFixture is a request for 5 bags of cement and 2 of sand, and a supplier with cement in stock.
type quoteFixture struct {
	supplier  *testserver.User
	cement    api.CatalogItem
	requestID uuid.UUID
	// input quotes the 5 bags of cement.
	input api.CreateSupplierQuoteRequest
}

func createQuoteFixture(t *testing.T, server *testserver.Server, cementStock int) *quoteFixture {
	t.Helper()
	supplier := server.CreateSupplier(t)
	cement := supplier.CreateCatalogItem(t, "Dangote cement 50kg", cementStock)
	request := testserver.BuildMaterialRequest(5)
	request.Items = append(request.Items, api.MaterialItemInput{Name: "Sharp sand, washed", Qty: 2 * money.WholeUnit, Unit: "bag"})
	server.CreateUser(t, api.RoleClient).RequestMaterials(t, request)
	return &quoteFixture{supplier: supplier, cement: cement, requestID: *request.ID, input: testserver.BuildSupplierQuote(cement, 5)}
}

func (f *quoteFixture) addSecondLine(item api.CatalogItem) {
	line := api.SupplierQuoteItemInput{RequestItemIndex: 1, CatalogItemID: item.ID, Qty: 2 * money.WholeUnit, UnitKobo: item.PriceKobo}
	f.input.Items = append(f.input.Items, line)
}

func (f *quoteFixture) sendQuote(t *testing.T) *testserver.Response {
	t.Helper()
	return f.supplier.SendSupplierQuote(t, f.requestID, f.input)
}

func (f *quoteFixture) createQuote(t *testing.T) api.SupplierQuote {
	t.Helper()
	return testserver.DecodeBody[api.SupplierQuote](t, f.sendQuote(t))
}

func TestQuantityAboveStockIsOutOfStockAndNotCharged(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	fixture := createQuoteFixture(t, server, 2)
	fixture.addSecondLine(fixture.supplier.CreateCatalogItem(t, "Sand", 2))

	quote := fixture.createQuote(t)

	require.False(t, quote.Items[0].InStock)
	require.False(t, quote.IsComplete)
	require.Equal(t, (2*9_500+2_500)*money.Naira, quote.TotalKobo)
}

func TestQuoteWithEveryLineInStockIsComplete(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	fixture := createQuoteFixture(t, server, 5)
	fixture.addSecondLine(fixture.supplier.CreateCatalogItem(t, "Sand", 2))

	require.True(t, fixture.createQuote(t).IsComplete)
}

func TestQuoteWithMissingLineIsIncomplete(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	require.False(t, createQuoteFixture(t, server, 5).createQuote(t).IsComplete)
}

func TestQuoteIsCompleteOnlyInTheRequestedUnit(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	for unit, expectedIsComplete := range map[string]bool{"Bags": true, "kg": false} {
		fixture := createQuoteFixture(t, server, 7)
		fixture.addSecondLine(fixture.cement)
		updateItem(t, fixture.supplier, fixture.cement.ID, api.UpdateCatalogItemRequest{Unit: &unit}).RequireSuccess(t)

		require.Equal(t, expectedIsComplete, fixture.createQuote(t).IsComplete, unit)
	}
}

func TestQuoteIsCompleteWhenBuyerAndSupplierSpellUnitDifferently(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	supplier := server.CreateSupplier(t)
	elbow := supplier.CreateCatalogItem(t, "PVC elbow", 5)
	updateItem(t, supplier, elbow.ID, api.UpdateCatalogItemRequest{Unit: new("Nos")}).RequireSuccess(t)
	request := testserver.BuildMaterialRequest(5)
	request.Items[0].Unit = "pcs"
	server.CreateUser(t, api.RoleClient).RequestMaterials(t, request)

	response := supplier.SendSupplierQuote(t, *request.ID, testserver.BuildSupplierQuote(elbow, 5))

	require.True(t, testserver.DecodeBody[api.SupplierQuote](t, response).IsComplete)
}

func TestLinesOfOneItemShareItsStock(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	fixture := createQuoteFixture(t, server, 6)
	fixture.addSecondLine(fixture.cement)

	quote := fixture.createQuote(t)

	require.True(t, quote.Items[0].InStock)
	require.False(t, quote.Items[1].InStock)
}

func TestLineTotalIsRoundedHalfUp(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	fixture := createQuoteFixture(t, server, 5)
	fixture.input.Items[0].Qty, fixture.input.Items[0].UnitKobo = 2_500, 33_333

	require.Equal(t, money.Kobo(83_333), fixture.createQuote(t).Items[0].TotalKobo)
}

func TestCheaperShortQuoteSortsAfterCompleteQuote(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	complete := server.CreateQuotedRequest(t, testserver.RequestOptions{})
	short := addCompetingQuote(t, server, complete, 3)

	quotes := getRequest(t, complete.Buyer, complete.Request.ID).Quotes

	require.Equal(t, complete.Quote.ID, quotes[0].ID)
	require.Equal(t, short.Quote.ID, quotes[1].ID)
	require.False(t, quotes[1].IsComplete)
}

func TestSupplierSeesNoCompetingQuote(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{})
	competing := addCompetingQuote(t, server, purchase, 5)

	quotes := getRequest(t, competing.Supplier, purchase.Request.ID).Quotes

	require.Len(t, quotes, 1)
	require.Equal(t, competing.Quote.ID, quotes[0].ID)
}

func TestInvalidLineIsRefusedOnItsField(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	fixture := createQuoteFixture(t, server, 5)
	competitorsItem := server.CreateSupplier(t).CreateCatalogItem(t, "Sand", 2)
	firstLine := fixture.input.Items[0]
	testCases := []struct {
		line          api.SupplierQuoteItemInput
		expectedCode  string
		expectedField string
	}{
		{api.SupplierQuoteItemInput{RequestItemIndex: 2, CatalogItemID: fixture.cement.ID, Qty: 1000, UnitKobo: 100}, "unknown_request_item", "items.1.request_item_index"},
		{firstLine, "duplicate_request_item", "items.1.request_item_index"},
		{api.SupplierQuoteItemInput{RequestItemIndex: 1, CatalogItemID: competitorsItem.ID, Qty: 1000, UnitKobo: 100}, "catalog_item_not_found", "items.1.catalog_item_id"},
		{api.SupplierQuoteItemInput{RequestItemIndex: 1, CatalogItemID: fixture.cement.ID, Qty: 1, UnitKobo: 100}, "line_total_too_small", "items.1.qty"},
	}

	for _, testCase := range testCases {
		fixture.input.Items = []api.SupplierQuoteItemInput{firstLine, testCase.line}

		response := fixture.sendQuote(t)

		require.Equal(t, testCase.expectedCode, response.Error.Code)
		require.NotEmpty(t, response.GetFieldError(testCase.expectedField))
	}
}

func TestQuoteTotalAboveLimitIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	fixture := createQuoteFixture(t, server, 5)
	fixture.input.Items[0].UnitKobo = money.MaxQuoteTotal / 5

	require.Equal(t, "quote_total_too_large", fixture.sendQuote(t).Error.Code)
}

func TestValidityOutsideRangeIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	fixture := createQuoteFixture(t, server, 5)

	for _, dayCount := range []int{-1, 91} {
		fixture.input.ValidUntil = new(server.NewSession(t).GetToday().AddDays(dayCount))

		require.NotEmpty(t, fixture.sendQuote(t).GetFieldError("valid_until"))
	}
}

func TestQuoteIsValidForThreeDaysByDefault(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	require.Equal(t, server.NewSession(t).GetToday().AddDays(3), createQuoteFixture(t, server, 5).createQuote(t).ValidUntil)
}

func TestExpiryOfLastQuoteReopensRequest(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{})

	server.AdvanceClock(t, 4*24*time.Hour)

	request := getRequest(t, purchase.Buyer, purchase.Request.ID)
	require.Equal(t, api.MaterialRequestStatusOpen, request.Status)
	require.Equal(t, api.QuoteStatusExpired, request.Quotes[0].Status)
}

func TestConcurrentReplaysCreateOneQuote(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	fixture := createQuoteFixture(t, server, 5)

	responses := testserver.SendConcurrently(3, func(int) *testserver.Response { return fixture.sendQuote(t) })

	require.Equal(t, 3, testserver.CountSuccesses(responses))
	require.Equal(t, 1, listItems[api.MaterialRequestSummary](t, fixture.supplier, nearbyPath)[0].QuoteCount)
}

func TestQuoteIDCannotBeReusedWithOtherContent(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	fixture := createQuoteFixture(t, server, 5)
	fixture.createQuote(t)
	fixture.input.DeliveryKobo = 0

	require.Equal(t, "id_conflict", fixture.sendQuote(t).Error.Code)
}

func TestSupplierHasOneSentQuoteOnRequest(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	fixture := createQuoteFixture(t, server, 5)
	fixture.createQuote(t)
	fixture.input.ID = nil

	require.Equal(t, "already_quoted", fixture.sendQuote(t).Error.Code)
}

func TestRevisedQuoteReplacesWithdrawnOne(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{})
	withdrawQuote(t, purchase).RequireSuccess(t)
	revision := testserver.BuildSupplierQuote(purchase.Item, 4)

	purchase.Supplier.SendSupplierQuote(t, purchase.Request.ID, revision).RequireSuccess(t)

	quotes := getRequest(t, purchase.Buyer, purchase.Request.ID).Quotes
	require.Len(t, quotes, 1)
	require.Equal(t, *revision.ID, quotes[0].ID)
	require.Len(t, listIDs(t, purchase.Supplier, "/material-requests?side=professional"), 1)
}

func TestRequestTakesAtMostTenQuotes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{})
	for range 9 {
		addCompetingQuote(t, server, purchase, 5)
	}
	fixture := createQuoteFixture(t, server, 5)
	fixture.requestID = purchase.Request.ID

	require.Equal(t, "quote_limit_reached", fixture.sendQuote(t).Error.Code)
}

func TestSupplierCannotQuoteOwnRequest(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	fixture := createQuoteFixture(t, server, 5)
	fixture.requestID = fixture.supplier.RequestMaterials(t, testserver.BuildMaterialRequest(5)).ID

	require.Equal(t, "own_request", fixture.sendQuote(t).Error.Code)
}

func TestUnverifiedSupplierCannotQuote(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	fixture := createQuoteFixture(t, server, 5)
	fixture.supplier = server.CreateUnverifiedProfessional(t, api.ProfessionalKindSupplier)

	require.Equal(t, "not_verified", fixture.sendQuote(t).Error.Code)
}

func TestCompetitorCannotWithdrawQuote(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{})
	purchase.Supplier = server.CreateSupplier(t)

	require.Equal(t, http.StatusNotFound, withdrawQuote(t, purchase).Status)
}
