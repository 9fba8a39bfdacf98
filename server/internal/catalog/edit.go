package catalog

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/media"
	"ulofix/server/internal/professional"
	"ulofix/server/internal/user"
)

var errDuplicateItem = apperror.NewInvalidField("duplicate_catalog_item", "name", "You already have an item with this name and unit.")

// LockCatalog serializes additions to the catalogue of supplierID, and returns its number of items.
// A supplier can fill their catalogue before they are verified.
func LockCatalog(tx *database.Session, supplierID uuid.UUID) (itemCount int64, err error) {
	if _, err := user.LockActiveUser(tx, supplierID); err != nil {
		return 0, err
	}
	if _, err := database.GetRow[professional.Profile](tx.Where("user_id = ? AND kind = 'supplier'", supplierID), ErrNotSupplier); err != nil {
		return 0, err
	}
	err = QueryItems(tx, supplierID).Count(&itemCount).Error
	return itemCount, err
}

// CreateItem adds an item to the catalogue of supplierID. A replay of input.ID returns the stored item.
func (s *Service) CreateItem(ctx context.Context, supplierID uuid.UUID, input api.CreateCatalogItemRequest) (api.CatalogItem, error) {
	item := Item{
		ID:         database.ResolveID(input.ID),
		SupplierID: supplierID,
		Name:       normalizeName(input.Name),
		Unit:       NormalizeUnit(input.Unit),
		PriceKobo:  input.PriceKobo,
		Stock:      input.Stock,
		PhotoID:    input.PhotoID,
	}
	stored, err := database.RunCommand(ctx, s.DB, func(tx *database.Session) (Item, error) { return insertItem(tx, item) })
	return stored.ToAPI(s.Signer), err
}

func insertItem(tx *database.Session, item Item) (Item, error) {
	itemCount, err := LockCatalog(tx, item.SupplierID)
	if err != nil {
		return Item{}, err
	}
	if err := attachPhoto(tx, item.SupplierID, item.PhotoID); err != nil {
		return Item{}, err
	}
	inserted, err := database.InsertIfAbsent(tx, &item)
	switch {
	case err != nil:
		return Item{}, convertWriteError(err, item.ID)
	case !inserted:
		return getReplayedItem(tx, item)
	case itemCount >= MaxItemCount:
		return Item{}, ErrCatalogFull
	}
	return item, nil
}

// getReplayedItem does not compare Stock, which a checkout may have changed since the first attempt.
func getReplayedItem(session *database.Session, replay Item) (Item, error) {
	query := QueryItems(session, replay.SupplierID).
		Where("id = ? AND name = ? AND unit = ? AND price_kobo = ?", replay.ID, replay.Name, replay.Unit, replay.PriceKobo)
	stored, err := database.GetRow[Item](query, apperror.ErrIDConflict)
	return lo.FromPtr(stored), err
}

// UpdateItem changes the fields that input gives, on an item of supplierID.
func (s *Service) UpdateItem(ctx context.Context, supplierID, itemID uuid.UUID, input api.UpdateCatalogItemRequest) (api.CatalogItem, error) {
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.CatalogItem, error) {
		item, err := database.GetRow[Item](QueryItems(tx, supplierID).Clauses(database.ForUpdate).Where("id = ?", itemID), ErrItemNotFound)
		if err != nil {
			return api.CatalogItem{}, err
		}
		if err := attachPhoto(tx, supplierID, input.PhotoID); err != nil {
			return api.CatalogItem{}, err
		}
		item.applyChanges(input)
		if err := tx.Select("name", "unit", "price_kobo", "stock", "photo_id").Updates(item).Error; err != nil {
			return api.CatalogItem{}, convertWriteError(err, itemID)
		}
		return item.ToAPI(s.Signer), nil
	})
}

func (i *Item) applyChanges(input api.UpdateCatalogItemRequest) {
	i.Name = normalizeName(lo.FromPtrOr(input.Name, i.Name))
	i.Unit = NormalizeUnit(lo.FromPtrOr(input.Unit, i.Unit))
	i.PriceKobo = lo.FromPtrOr(input.PriceKobo, i.PriceKobo)
	i.Stock = lo.FromPtrOr(input.Stock, i.Stock)
	if input.PhotoID != nil || lo.FromPtr(input.RemovePhoto) {
		i.PhotoID = input.PhotoID
	}
}

// DeleteItem removes an item from the catalogue of supplierID. Deleting it again changes nothing.
func (s *Service) DeleteItem(ctx context.Context, supplierID, itemID uuid.UUID) error {
	result := s.DB.NewSession(ctx).Model(&Item{}).Where("id = ? AND supplier_id = ?", itemID, supplierID).Update("is_deleted", true)
	if result.Error == nil && result.RowsAffected == 0 {
		return ErrItemNotFound
	}
	return result.Error
}

func attachPhoto(tx *database.Session, supplierID uuid.UUID, photoID *uuid.UUID) error {
	if photoID == nil {
		return nil
	}
	return media.AttachMedia(tx, supplierID, api.MediaPurposePhoto, "photo_id", *photoID)
}

func convertWriteError(err error, itemID uuid.UUID) error {
	if database.IsConstraintViolation(err, "catalog_items_name_key") {
		return errDuplicateItem
	}
	return fmt.Errorf("write catalog item %s: %w", itemID, err)
}

func normalizeName(name string) string { return strings.Join(strings.Fields(name), " ") }
