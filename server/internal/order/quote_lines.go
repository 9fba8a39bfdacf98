package order

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/catalog"
	"ulofix/server/internal/money"
)

func validateLines(lines []api.SupplierQuoteItemInput, requestedItems []api.MaterialItemInput, catalogItems map[uuid.UUID]catalog.Item) error {
	isQuoted := make([]bool, len(requestedItems))
	for index, line := range lines {
		switch {
		case line.RequestItemIndex >= len(requestedItems):
			return newLineError("unknown_request_item", index, "request_item_index", "This item is not on the buyer's list.")
		case isQuoted[line.RequestItemIndex]:
			return newLineError("duplicate_request_item", index, "request_item_index", "Quote each of the buyer's items once.")
		case !lo.HasKey(catalogItems, line.CatalogItemID):
			return newLineError("catalog_item_not_found", index, "catalog_item_id", "This item is not in your catalogue. Choose another.")
		case money.CalculateLineTotal(line.Qty, line.UnitKobo) == 0:
			return newLineError("line_total_too_small", index, "qty", "This quantity is too small to charge for.")
		}
		isQuoted[line.RequestItemIndex] = true
	}
	return nil
}

func newLineError(code string, index int, field, message string) error {
	return apperror.NewInvalidField(code, fmt.Sprintf("items.%d.%s", index, field), message)
}

// priceLines copies each line's catalogue item, and charges only the lines that its stock covers.
// Lines that name the same item share its stock, in order.
func priceLines(inputs []api.SupplierQuoteItemInput, catalogItems map[uuid.UUID]catalog.Item) []api.SupplierQuoteItem {
	usedStock := map[uuid.UUID]int{}
	lines := make([]api.SupplierQuoteItem, 0, len(inputs))
	for _, input := range inputs {
		item := catalogItems[input.CatalogItemID]
		unitCount := catalog.CountStockUnits(input.Qty)
		line := api.SupplierQuoteItem{
			RequestItemIndex: input.RequestItemIndex,
			CatalogItemID:    item.ID,
			Name:             item.Name,
			Unit:             item.Unit,
			Qty:              input.Qty,
			UnitKobo:         input.UnitKobo,
			InStock:          usedStock[item.ID]+unitCount <= item.Stock,
		}
		if line.InStock {
			usedStock[item.ID] += unitCount
			line.TotalKobo = money.CalculateLineTotal(input.Qty, input.UnitKobo)
		}
		lines = append(lines, line)
	}
	return lines
}

// coversRequest reports whether every requested item is quoted in full and in stock.
// Quantities in different units cannot be compared: 2 bags do not cover 2 tonnes.
func coversRequest(lines []api.SupplierQuoteItem, requestedItems []api.MaterialItemInput) bool {
	return len(lines) == len(requestedItems) && lo.EveryBy(lines, func(line api.SupplierQuoteItem) bool {
		requested := requestedItems[line.RequestItemIndex]
		return line.InStock && line.Qty >= requested.Qty && isSameUnit(line.Unit, requested.Unit)
	})
}

// isSameUnit ignores case and a plural "s", which an uncommon unit keeps when it is stored.
func isSameUnit(unit, otherUnit string) bool {
	return strings.TrimSuffix(strings.ToLower(unit), "s") == strings.TrimSuffix(strings.ToLower(otherUnit), "s")
}
