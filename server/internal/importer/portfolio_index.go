package importer

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/internal/database"
	"ulofix/server/internal/lease"
	"ulofix/server/internal/property"
	"ulofix/server/internal/spreadsheet"
	"ulofix/server/internal/team"
)

// portfolioIndex holds the stored records at a file's addresses, and those that its earlier rows add.
type portfolioIndex struct {
	// properties is keyed by folded address, and then by folded name.
	properties     map[string]map[string]*indexedProperty
	units          map[unitKey]property.Unit
	leasesByUnitID map[uuid.UUID][]indexedLease
}

type indexedProperty struct {
	property.Property
	// placement is set for a property that the file adds.
	placement placement
}

type unitKey struct {
	propertyID uuid.UUID
	label      string
}

type indexedLease struct {
	lease.Lease
	// rowNumber is 0 for a stored lease.
	rowNumber int
}

// lockPortfolioIndex locks and loads the properties of userID that are at an address in table.
func lockPortfolioIndex(tx *database.Session, userID uuid.UUID, table *spreadsheet.Table) (*portfolioIndex, error) {
	properties, err := lockMatchingProperties(tx, userID, table)
	if err != nil {
		return nil, fmt.Errorf("lock properties of user %s: %w", userID, err)
	}
	var units []property.Unit
	var leases []lease.Lease
	propertyIDs := listPropertyIDs(properties)
	err = errors.Join(
		tx.Where("property_id = ANY(?)", propertyIDs).Find(&units).Error,
		tx.Where("property_id = ANY(?)", propertyIDs).Find(&leases).Error)
	if err != nil {
		return nil, fmt.Errorf("load units and leases of user %s: %w", userID, err)
	}

	index := &portfolioIndex{
		properties: map[string]map[string]*indexedProperty{},
		units:      lo.KeyBy(units, buildUnitKey),
		leasesByUnitID: lo.GroupByMap(leases, func(stored lease.Lease) (uuid.UUID, indexedLease) {
			return stored.UnitID, indexedLease{Lease: stored}
		}),
	}
	for _, stored := range properties {
		index.getPropertiesByName(stored.Address)[spreadsheet.FoldWords(lo.FromPtr(stored.Name))] = &indexedProperty{Property: stored}
	}
	return index, nil
}

// lockMatchingProperties reads the properties again after locking them, because access may have ended meanwhile.
// Archived ones come first, so that an active one with the same address and name replaces them in the index.
func lockMatchingProperties(tx *database.Session, userID uuid.UUID, table *spreadsheet.Table) ([]property.Property, error) {
	const isVisibleSQL = "id IN (SELECT property_id FROM property_access WHERE user_id = ?)"
	var visible, locked []property.Property
	if err := tx.Select("id, address").Where(isVisibleSQL, userID).Find(&visible).Error; err != nil {
		return nil, err
	}
	isInFile := lo.SliceToMap(table.Rows, func(row spreadsheet.Row) (string, bool) {
		return spreadsheet.FoldWords(row.GetCell(addressColumn).Text), true
	})
	matchingIDs := listPropertyIDs(lo.Filter(visible, func(stored property.Property, _ int) bool {
		return isInFile[spreadsheet.FoldWords(stored.Address)]
	}))
	if err := team.LockProperties(tx, matchingIDs); err != nil {
		return nil, err
	}
	err := tx.Where(isVisibleSQL, userID).Where("id = ANY(?)", matchingIDs).Order("archived_at NULLS LAST, id DESC").Find(&locked).Error
	return locked, err
}

func listPropertyIDs(properties []property.Property) database.UUIDArray {
	return lo.Map(properties, func(listed property.Property, _ int) uuid.UUID { return listed.ID })
}

func buildUnitKey(unit property.Unit) unitKey {
	return unitKey{unit.PropertyID, spreadsheet.FoldText(unit.Label)}
}

// getPropertiesByName returns the properties at address. Adding to the result adds to the index.
func (i *portfolioIndex) getPropertiesByName(address string) map[string]*indexedProperty {
	key := spreadsheet.FoldWords(address)
	if i.properties[key] == nil {
		i.properties[key] = map[string]*indexedProperty{}
	}
	return i.properties[key]
}
