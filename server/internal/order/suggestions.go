package order

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/catalog"
)

// ListSuggestions returns, for each line of a request that supplierID can see, the similar items in their catalogue.
func (s *Service) ListSuggestions(ctx context.Context, supplierID, requestID uuid.UUID) (api.CatalogSuggestionPage, error) {
	session := s.DB.NewSession(ctx)
	request, err := getRequest(session, requestID)
	if err != nil {
		return api.CatalogSuggestionPage{}, err
	}
	if _, err := request.getSupplierAccess(session, supplierID); err != nil {
		return api.CatalogSuggestionPage{}, err
	}
	names := lo.Map(request.Items, func(item api.MaterialItemInput, _ int) string { return item.Name })
	itemsByLine, err := catalog.SuggestItems(session, supplierID, names)
	return api.CatalogSuggestionPage{Items: lo.Map(itemsByLine, s.buildSuggestion)}, err
}

func (s *Service) buildSuggestion(items []catalog.Item, requestItemIndex int) api.CatalogSuggestion {
	return api.CatalogSuggestion{
		RequestItemIndex: requestItemIndex,
		CatalogItems:     lo.Map(items, func(item catalog.Item, _ int) api.CatalogItem { return item.ToAPI(s.Signer) }),
	}
}
