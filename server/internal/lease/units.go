package lease

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/property"
)

const matchesUnitSQL = `(remove_accents(label)` + database.ContainsWordsSQL + `
	OR (SELECT bool_or(` + property.MatchesTenantSQL + `) FROM leases WHERE unit_id = units.id AND status <> 'ended'))`

// ListUnits returns the units of propertyID by label, each with its current or else its next lease.
func (s *Service) ListUnits(ctx context.Context, userID, propertyID uuid.UUID, params api.ListUnitsParams) (api.UnitPage, error) {
	session := s.DB.NewSession(ctx)
	_, hasAccess, err := property.FindAccess(session, userID, propertyID)
	if err != nil {
		return api.UnitPage{}, err
	}
	if !hasAccess {
		return api.UnitPage{}, property.ErrNotFound
	}
	units, nextCursor, err := findUnitPage(session, propertyID, params)
	if err != nil {
		return api.UnitPage{}, err
	}
	unitIDs := database.UUIDArray(lo.Map(units, func(unit property.Unit, _ int) uuid.UUID { return unit.ID }))
	leases, err := findLeases(session, selectRows(session, userID).Where("unit_id = ANY(?)", unitIDs).Where(isOpenSQL, session.GetToday()))
	leasesByUnit := lo.GroupBy(leases, getUnitID)
	items := lo.Map(units, func(unit property.Unit, _ int) api.Unit { return describeUnit(&unit, leasesByUnit[unit.ID]) })
	return api.UnitPage{Items: items, NextCursor: nextCursor}, err
}

func findUnitPage(session *database.Session, propertyID uuid.UUID, params api.ListUnitsParams) ([]property.Unit, *string, error) {
	query := session.Where("property_id = ?", propertyID).
		Where(lo.Ternary(lo.FromPtr(params.Archived), "archived_at IS NOT NULL", "archived_at IS NULL"))
	if params.Search != nil {
		query = query.Where(matchesUnitSQL, database.BindSearchWords(*params.Search))
	}
	return database.FindPage(query, database.NewPageRequest(params.Cursor, params.Limit), database.Keyset[property.Unit, string]{
		KeyColumn:   "label COLLATE natural_order",
		IDColumn:    "id",
		GetPosition: func(unit property.Unit) (string, uuid.UUID) { return unit.Label, unit.ID },
	})
}

// GetUnit returns unitID with its property and its leases, latest first. A tenant cannot see it,
// because it lists the other tenants.
func (s *Service) GetUnit(ctx context.Context, userID, unitID uuid.UUID) (api.UnitDetail, error) {
	session := s.DB.NewSession(ctx)
	unit, err := database.GetRow[property.Unit](session.Joins("JOIN property_access USING (property_id)").
		Where("id = ? AND user_id = ?", unitID, userID), property.ErrUnitNotFound)
	if err != nil {
		return api.UnitDetail{}, err
	}
	parent, err := property.DescribeProperty(session, userID, unit.PropertyID)
	if err != nil {
		return api.UnitDetail{}, err
	}
	leases, err := findLeases(session, selectRows(session, userID).Where("unit_id = ?", unitID).Order("start_date DESC, leases.created_at DESC"))
	return api.UnitDetail{Unit: describeUnit(unit, leases), Property: parent, Leases: leases}, err
}

func describeUnit(unit *property.Unit, leases []api.Lease) api.Unit {
	described := unit.ToAPI()
	for _, lease := range leases {
		isEarliest := described.CurrentLease == nil || lease.StartDate.Before(described.CurrentLease.StartDate)
		if lease.Status != api.LeaseStatusEnded && isEarliest {
			described.CurrentLease = &lease
		}
	}
	return described
}

func getUnitID(lease api.Lease) uuid.UUID { return lease.UnitID }
