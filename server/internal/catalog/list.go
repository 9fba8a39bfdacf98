package catalog

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/professional"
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
	session := s.DB.NewSession(ctx)
	supplierID := lo.FromPtrOr(params.SupplierID, viewerID)
	if isVisible, err := canViewCatalog(session, viewerID, supplierID); !isVisible {
		return api.CatalogItemPage{Items: []api.CatalogItem{}}, err
	}
	query := QueryItems(session, supplierID).Select("*, lower(name) AS lowercase_name")
	if params.Search != nil {
		query = query.Where("remove_accents(name)"+database.ContainsWordsSQL, database.BindSearchWords(*params.Search))
	}
	rows, nextCursor, err := database.FindPage(query, database.NewPageRequest(params.Cursor, params.Limit), itemKeyset)
	items := lo.Map(rows, func(row sortedItemRow, _ int) api.CatalogItem { return row.ToAPI(s.Signer) })
	return api.CatalogItemPage{Items: items, NextCursor: nextCursor}, err
}

// GetItem returns an item of viewerID or of a verified supplier.
func (s *Service) GetItem(ctx context.Context, viewerID, itemID uuid.UUID) (api.CatalogItem, error) {
	session := s.DB.NewSession(ctx)
	item, err := database.GetRow[Item](session.Where("id = ? AND NOT is_deleted", itemID), ErrItemNotFound)
	if err != nil {
		return api.CatalogItem{}, err
	}
	if isVisible, err := canViewCatalog(session, viewerID, item.SupplierID); !isVisible {
		return api.CatalogItem{}, cmp.Or[error](err, ErrItemNotFound)
	}
	return item.ToAPI(s.Signer), nil
}

func canViewCatalog(session *database.Session, viewerID, supplierID uuid.UUID) (bool, error) {
	if viewerID == supplierID {
		return true, nil
	}
	_, isVerified, err := professional.FindVerifiedProfile(session, supplierID, api.ProfessionalKindSupplier)
	return isVerified, err
}
