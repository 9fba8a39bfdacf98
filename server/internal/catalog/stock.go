package catalog

import (
	"bytes"
	"fmt"
	"slices"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/money"
)

// CountStockUnits returns the stock that quantity uses. Stock is whole units, so a part uses a whole one.
func CountStockUnits(quantity money.Quantity) int {
	return int((quantity + money.WholeUnit - 1) / money.WholeUnit)
}

// ReserveStock subtracts lines from their items' stock.
// If an item has too little, the error has the code "out_of_stock" and names it.
func ReserveStock(tx *database.Session, lines []api.SupplierQuoteItem) error {
	for _, line := range sortInLockOrder(lines) {
		unitCount := CountStockUnits(line.Qty)
		result := tx.Exec("UPDATE catalog_items SET stock = stock - ? WHERE id = ? AND stock >= ?", unitCount, line.CatalogItemID, unitCount)
		if result.Error != nil {
			return fmt.Errorf("reserve %d of catalog item %s: %w", unitCount, line.CatalogItemID, result.Error)
		}
		if result.RowsAffected == 0 {
			return apperror.NewConflict("out_of_stock",
				fmt.Sprintf("The supplier no longer has enough %s in stock. You have not been charged. Choose another quote.", line.Name))
		}
	}
	return nil
}

// RestoreStock reverses ReserveStock.
func RestoreStock(tx *database.Session, lines []api.SupplierQuoteItem) error {
	for _, line := range sortInLockOrder(lines) {
		unitCount := CountStockUnits(line.Qty)
		if err := tx.Exec("UPDATE catalog_items SET stock = stock + ? WHERE id = ?", unitCount, line.CatalogItemID).Error; err != nil {
			return fmt.Errorf("restore %d of catalog item %s: %w", unitCount, line.CatalogItemID, err)
		}
	}
	return nil
}

func sortInLockOrder(lines []api.SupplierQuoteItem) []api.SupplierQuoteItem {
	return slices.SortedFunc(slices.Values(lines), func(a, b api.SupplierQuoteItem) int {
		return bytes.Compare(a.CatalogItemID[:], b.CatalogItemID[:])
	})
}
