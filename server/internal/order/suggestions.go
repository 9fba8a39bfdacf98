package order

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/catalog"
	"ulofix/server/internal/database"
)

// ListSuggestions returns items in the catalogue of supplierID for each line of a request that they can see:
// the item that they last quoted for that line, then those with a similar name.
func (s *Service) ListSuggestions(ctx context.Context, supplierID, requestID uuid.UUID) (api.CatalogSuggestionPage, error) {
	itemsByLine, err := suggestItems(s.DB.NewSession(ctx), supplierID, requestID)
	return api.CatalogSuggestionPage{Items: lo.Map(itemsByLine, s.buildSuggestion)}, err
}

func suggestItems(session *database.Session, supplierID, requestID uuid.UUID) ([][]catalog.Item, error) {
	request, err := getRequest(session, requestID)
	if err != nil {
		return nil, err
	}
	if _, err := request.getSupplierAccess(session, supplierID); err != nil {
		return nil, err
	}
	names := lo.Map(request.Items, func(item api.MaterialItemInput, _ int) string { return item.Name })
	itemsByLine, err := catalog.SuggestItems(session, supplierID, names)
	if err != nil {
		return nil, err
	}
	lastQuote, hasQuoted, err := database.FindRow[Quote](session.Where("request_id = ? AND supplier_id = ?", requestID, supplierID).Order("created_at DESC"))
	if !hasQuoted {
		return itemsByLine, err
	}
	return itemsByLine, prependQuotedItems(session, itemsByLine, lastQuote)
}

func prependQuotedItems(session *database.Session, itemsByLine [][]catalog.Item, quote *Quote) error {
	itemIDs := lo.Map(quote.Items, func(line api.SupplierQuoteItem, _ int) uuid.UUID { return line.CatalogItemID })
	quotedItems, err := catalog.FindItems(session, quote.SupplierID, itemIDs)
	for _, line := range quote.Items {
		if item, isInCatalog := quotedItems[line.CatalogItemID]; isInCatalog {
			items := append([]catalog.Item{item}, itemsByLine[line.RequestItemIndex]...)
			itemsByLine[line.RequestItemIndex] = lo.UniqBy(items, func(item catalog.Item) uuid.UUID { return item.ID })
		}
	}
	return err
}

func (s *Service) buildSuggestion(items []catalog.Item, requestItemIndex int) api.CatalogSuggestion {
	return api.CatalogSuggestion{
		RequestItemIndex: requestItemIndex,
		CatalogItems:     lo.Map(items, func(item catalog.Item, _ int) api.CatalogItem { return item.ToAPI(s.Signer) }),
	}
}
