package importer

import (
	"fmt"

	"github.com/samber/lo"

	"ulofix/server/internal/database"
	"ulofix/server/internal/property"
	"ulofix/server/internal/spreadsheet"
)

// planProperty returns the property that row describes, adding it if needed. It may return nil after adding a problem.
func (p *portfolioPlanner) planProperty(reader *rowReader, row portfolioRow) *indexedProperty {
	candidates, nameKey := p.index.getPropertiesByName(row.address), spreadsheet.FoldWords(row.propertyName)
	target := matchProperty(candidates, nameKey)
	switch {
	case target == nil && nameKey == "" && len(candidates) > 0:
		reader.addProblem(propertyNameColumn, "More than one property has this address. Say which one this is.")
	case target == nil:
		target = p.addProperty(row)
		candidates[nameKey] = target
	case target.ArchivedAt != nil:
		reader.addError(addressColumn, property.ErrArchived)
	case !p.matchesOwner(target, row.ownerName):
		reader.addProblem(ownerColumn, fmt.Sprintf("This property already belongs to %s. Correct the owner, or give this part its own property name.",
			lo.FromPtrOr(target.OffplatformOwnerName, "you")))
	}
	return target
}

// matchProperty returns the candidate with nameKey. Failing that, a row with no name matches the only
// candidate, and a named row takes over an unnamed one, so that the next new name is another property.
func matchProperty(candidates map[string]*indexedProperty, nameKey string) *indexedProperty {
	if nameKey == "" && len(candidates) == 1 {
		return lo.Values(candidates)[0]
	}
	if unnamed := candidates[""]; unnamed != nil && candidates[nameKey] == nil {
		delete(candidates, "")
		candidates[nameKey] = unnamed
	}
	return candidates[nameKey]
}

func (p *portfolioPlanner) addProperty(row portfolioRow) *indexedProperty {
	placed := p.pins.placeAddress(row.address)
	added := property.Property{ID: database.NewID(), Name: lo.EmptyableToPtr(row.propertyName), Location: placed.location}
	added.Address = row.address
	if !p.isOwnName(row.ownerName) {
		added.OffplatformOwnerName = lo.EmptyableToPtr(row.ownerName)
	}
	p.newProperties = append(p.newProperties, added)
	return &indexedProperty{Property: added, placement: placed}
}

// matchesOwner accepts any name for another user's property, since a file may know them by a different one.
func (p *portfolioPlanner) matchesOwner(target *indexedProperty, ownerName string) bool {
	isOwnedByOtherUser := lo.FromPtrOr(target.OwnerUserID, p.account.ID) != p.account.ID
	switch {
	case ownerName == "" || isOwnedByOtherUser:
		return true
	case target.OffplatformOwnerName != nil:
		return isSameName(ownerName, *target.OffplatformOwnerName)
	default:
		return p.isOwnName(ownerName)
	}
}

func (p *portfolioPlanner) isOwnName(ownerName string) bool {
	return lo.SomeBy([]string{p.account.Name, "self", "myself", "me"}, func(name string) bool { return isSameName(ownerName, name) })
}

func isSameName(a, b string) bool { return spreadsheet.FoldWords(a) == spreadsheet.FoldWords(b) }
