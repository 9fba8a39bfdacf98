package catalog

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/media"
	"ulofix/server/internal/money"
)

// MaxItemCount is the size limit of one supplier's catalogue.
const MaxItemCount = 10_000

var (
	// ErrItemNotFound reports an item that is absent, deleted or not visible to the caller.
	ErrItemNotFound = apperror.NewNotFound("catalog_item_not_found", "We could not find that item.")
	// ErrNotSupplier reports a caller with no supplier profile.
	ErrNotSupplier = apperror.NewForbidden("not_supplier", "Set up your supplier profile before you add items.")
	// ErrCatalogFull reports a catalogue that would exceed MaxItemCount.
	ErrCatalogFull = apperror.NewConflict("catalog_full", "A catalogue holds up to 10,000 items. Delete some first.")
)

// Item is a product that a supplier sells. Its name and unit are unique in the catalogue, ignoring case.
type Item struct {
	ID         uuid.UUID
	SupplierID uuid.UUID
	Name       string
	Unit       string
	PriceKobo  money.Kobo
	// Stock excludes what checkouts and orders have reserved.
	Stock     int
	PhotoID   *uuid.UUID
	IsDeleted bool
	CreatedAt time.Time
}

// TableName implements GORM's schema.Tabler.
func (Item) TableName() string { return "catalog_items" }

// ToAPI returns the item with a signed photo.
func (i Item) ToAPI(signer *media.Signer) api.CatalogItem {
	return api.CatalogItem{
		ID:         i.ID,
		SupplierID: i.SupplierID,
		Name:       i.Name,
		Unit:       i.Unit,
		PriceKobo:  i.PriceKobo,
		Stock:      i.Stock,
		Photo:      signer.SignOptionalMedia(i.PhotoID),
	}
}

// QueryItems selects the items of supplierID that are not deleted.
func QueryItems(session *database.Session, supplierID uuid.UUID) *gorm.DB {
	return session.Model(&Item{}).Where("supplier_id = ? AND NOT is_deleted", supplierID)
}

// FindItems returns, by id, those of itemIDs that are in the catalogue of supplierID.
func FindItems(session *database.Session, supplierID uuid.UUID, itemIDs []uuid.UUID) (map[uuid.UUID]Item, error) {
	var items []Item
	if err := QueryItems(session, supplierID).Where("id = ANY(?)", database.UUIDArray(itemIDs)).Find(&items).Error; err != nil {
		return nil, fmt.Errorf("find catalog items of supplier %s: %w", supplierID, err)
	}
	return lo.KeyBy(items, func(item Item) uuid.UUID { return item.ID }), nil
}

// EraseCatalog removes every row of supplierID, deleted items included.
func EraseCatalog(tx *database.Session, supplierID uuid.UUID) error {
	return tx.Where("supplier_id = ?", supplierID).Delete(&Item{}).Error
}
