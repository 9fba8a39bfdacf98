package importer

import (
	"bytes"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"ulofix/server/api"
	"ulofix/server/internal/catalog"
	"ulofix/server/internal/database"
	"ulofix/server/internal/money"
	"ulofix/server/internal/spreadsheet"
)

const upsertBatchSize = 1000

var (
	itemNameColumn = &spreadsheet.Column{Name: "Name", IsRequired: true, Aliases: []string{
		"Item", "Items", "Item name", "Item description", "Description of goods", "Product", "Product name", "Material",
	}}
	itemUnitColumn = &spreadsheet.Column{Name: "Unit", IsRequired: true, Aliases: []string{"Units", "Unit of measure", "UOM", "Sold per", "Sold by"}}
	priceColumn    = &spreadsheet.Column{Name: "Price", IsRequired: true, Aliases: []string{"Unit price", "Price per unit", "Selling price", "Rate"}}
	stockColumn    = &spreadsheet.Column{Name: "Stock", IsRequired: true, Aliases: []string{
		"In stock", "Quantity", "Qty", "Quantity in stock", "Qty in stock", "Quantity available", "Qty available", "Stock quantity", "Stock qty",
	}}

	catalogDefinition = definition{
		columns:     []*spreadsheet.Column{itemNameColumn, itemUnitColumn, priceColumn, stockColumn},
		exampleRows: [][]string{{"Cement 50kg", "bag", "₦9,500", "120"}, {"PVC pipe 4 inch", "length", "₦6,200.50", "45"}},
		buildPlan:   buildCatalogPlan,
	}
)

type itemKey struct {
	name, unit string
}

type plannedItem struct {
	catalog.Item
	rowNumber int
}

type catalogPlanner struct {
	supplierID   uuid.UUID
	storedItems  map[itemKey]catalog.Item
	plannedItems map[itemKey]plannedItem
	changedItems []catalog.Item
	addedCount   int64
}

func buildCatalogPlan(tx *database.Session, supplierID uuid.UUID, table *spreadsheet.Table, _ pinsByAddress) (*plan, error) {
	storedCount, err := catalog.LockCatalog(tx, supplierID)
	if err != nil {
		return nil, err
	}
	var storedItems []catalog.Item
	if err := catalog.QueryItems(tx, supplierID).Find(&storedItems).Error; err != nil {
		return nil, fmt.Errorf("list catalog items of supplier %s: %w", supplierID, err)
	}
	planner := &catalogPlanner{supplierID: supplierID, storedItems: lo.KeyBy(storedItems, buildItemKey), plannedItems: map[itemKey]plannedItem{}}
	rows := planRows(table, planner.planRow)
	if storedCount+planner.addedCount > catalog.MaxItemCount {
		return nil, catalog.ErrCatalogFull
	}
	return &plan{
		result:       api.ImportResult{Rows: rows, CatalogItemCount: len(planner.changedItems)},
		writeRecords: func() error { return upsertItems(tx, planner.changedItems) },
	}, nil
}

func (p *catalogPlanner) planRow(reader *rowReader) api.ImportRow {
	item := catalog.Item{
		SupplierID: p.supplierID,
		Name:       readRequired(reader, itemNameColumn, newTextParser(maxNameLength)),
		Unit:       catalog.NormalizeUnit(readRequired(reader, itemUnitColumn, newTextParser(maxItemUnitLength))),
		PriceKobo:  readRequired(reader, priceColumn, parsePrice),
		Stock:      readRequired(reader, stockColumn, parseStock),
	}
	if !reader.isValid() {
		return reader.buildResult(api.ImportRowStatusInvalid, item.Name, "")
	}
	if earlier, isRepeat := p.plannedItems[buildItemKey(item)]; isRepeat {
		if !hasSameOffer(earlier.Item, item) {
			reader.addProblem(itemNameColumn, fmt.Sprintf("Row %d has this item with another price or stock. Keep one of them.", earlier.rowNumber))
		}
		return reader.buildResult(api.ImportRowStatusUnchanged, item.Name, formatOffer(item))
	}
	p.plannedItems[buildItemKey(item)] = plannedItem{item, reader.Number}
	status, summary := p.planItem(item)
	return reader.buildResult(status, item.Name, summary)
}

func (p *catalogPlanner) planItem(item catalog.Item) (status api.ImportRowStatus, summary string) {
	stored, isStored := p.storedItems[buildItemKey(item)]
	switch {
	case !isStored:
		item.ID = database.NewID()
		p.changedItems = append(p.changedItems, item)
		p.addedCount++
		return api.ImportRowStatusNew, formatOffer(item)
	case hasSameOffer(stored, item):
		return api.ImportRowStatusUnchanged, formatOffer(item)
	default:
		item.ID = stored.ID
		p.changedItems = append(p.changedItems, item)
		return api.ImportRowStatusUpdated, formatOffer(item) + "\nWas " + formatOffer(stored)
	}
}

func upsertItems(tx *database.Session, items []catalog.Item) error {
	// Checkouts lock items in id order too.
	slices.SortFunc(items, func(a, b catalog.Item) int { return bytes.Compare(a.ID[:], b.ID[:]) })
	updateOffer := clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoUpdates: clause.AssignmentColumns([]string{"price_kobo", "stock"})}
	return tx.Clauses(updateOffer).CreateInBatches(items, upsertBatchSize).Error
}

func buildItemKey(item catalog.Item) itemKey {
	return itemKey{spreadsheet.FoldText(item.Name), spreadsheet.FoldText(item.Unit)}
}

func hasSameOffer(a, b catalog.Item) bool { return a.PriceKobo == b.PriceKobo && a.Stock == b.Stock }

func formatOffer(item catalog.Item) string {
	return fmt.Sprintf("%s per %s · %d in stock", money.FormatNaira(item.PriceKobo), item.Unit, item.Stock)
}

func parseStock(cell spreadsheet.Cell) (int, error) {
	stock, err := cell.ParseCount()
	if stock > maxStock {
		return 0, cell.NewError("is above the limit of 1,000,000.")
	}
	return stock, err
}
