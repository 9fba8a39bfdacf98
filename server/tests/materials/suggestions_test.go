package materials_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

func listSuggestions(t *testing.T, fixture *quoteFixture) []api.CatalogSuggestion {
	t.Helper()
	return listItems[api.CatalogSuggestion](t, fixture.supplier, fmt.Sprintf("/material-requests/%s/suggestions", fixture.requestID))
}

func TestSuggestionsMatchEachLineToSimilarCatalogNames(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	fixture := createQuoteFixture(t, server, 5)
	sand := fixture.supplier.CreateCatalogItem(t, "Sand", 2)
	fixture.supplier.CreateCatalogItem(t, "Emulsion paint", 2)

	require.Equal(t, []api.CatalogSuggestion{
		{RequestItemIndex: 0, CatalogItems: []api.CatalogItem{fixture.cement}},
		{RequestItemIndex: 1, CatalogItems: []api.CatalogItem{sand}},
	}, listSuggestions(t, fixture))
}

func TestSuggestionsStartWithTheItemLastQuoted(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	fixture := createQuoteFixture(t, server, 5)
	quotedItem := fixture.supplier.CreateCatalogItem(t, "Elephant Supaset", 5)
	fixture.input = testserver.BuildSupplierQuote(quotedItem, 5)

	fixture.createQuote(t)

	require.Equal(t, []api.CatalogItem{quotedItem, fixture.cement}, listSuggestions(t, fixture)[0].CatalogItems)
}

func TestSuggestionsExcludeDeletedItems(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	fixture := createQuoteFixture(t, server, 5)
	fixture.createQuote(t)

	deleteItem(t, fixture.supplier, fixture.cement.ID).RequireSuccess(t)

	require.Empty(t, listSuggestions(t, fixture)[0].CatalogItems)
}
