package catalog

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/database"
)

type sortedItemRow struct {
	Item
	LowercaseName string
}

var itemKeyset = database.Keyset[sortedItemRow, string]{
	KeyColumn:   "lower(name)",
	IDColumn:    "id",
	GetPosition: func(row sortedItemRow) (string, uuid.UUID) { return row.LowercaseName, row.ID },
}

// ListItems returns a catalogue by name: that of viewerID, or a verified supplier's.
// A search matches the items whose name contains each of its words, in any order.
func (s *Service) ListItems(ctx context.Context, viewerID uuid.UUID, params api.ListCatalogItemsParams) (api.CatalogItemPage, error) {
	query := QueryItems(s.DB.NewSession(ctx), lo.FromPtrOr(params.SupplierID, viewerID)).Select("*, lower(name) AS lowercase_name")
	for word := range strings.FieldsSeq(lo.FromPtr(params.Search)) {
		query = query.Where("name ILIKE ?", database.BuildContainsPattern(word))
	}
	rows, nextCursor, err := database.FindPage(filterByViewer(query, viewerID), database.NewPageRequest(params.Cursor, params.Limit), itemKeyset)
	items := lo.Map(rows, func(row sortedItemRow, _ int) api.CatalogItem { return row.ToAPI(s.Signer) })
	return api.CatalogItemPage{Items: items, NextCursor: nextCursor}, err
}

// GetItem returns an item of viewerID or of a verified supplier.
func (s *Service) GetItem(ctx context.Context, viewerID, itemID uuid.UUID) (api.CatalogItem, error) {
	query := filterByViewer(s.DB.NewSession(ctx).Where("id = ? AND NOT is_deleted", itemID), viewerID)
	item, err := database.GetRow[Item](query, ErrItemNotFound)
	if err != nil {
		return api.CatalogItem{}, err
	}
	return item.ToAPI(s.Signer), nil
}

func filterByViewer(items *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return items.Where(`supplier_id = ? OR EXISTS (
		SELECT FROM professional_profiles WHERE user_id = supplier_id AND kind = 'supplier' AND verification = 'verified')`, viewerID)
}
