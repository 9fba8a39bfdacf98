package property

import (
	"context"
	"database/sql"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/invitation"
	"ulofix/server/internal/money"
	"ulofix/server/internal/user"
)

// maxListedIDs is the most properties that one invitation or assignment can hold.
const maxListedIDs = 5000

type propertyRow struct {
	Property
	NameOrAddress      string
	Role               api.PropertyRole
	OwnerName          string
	ManagerOrgName     *string
	UnitCount          int
	OccupiedUnitCount  int
	ActiveJobCount     int
	ExpiringLeaseCount int
	ArrearsKobo        money.Kobo
}

const (
	isActiveJobSQL = "jobs.status IN ('awaiting_owner_approval', 'open', 'quoted', 'accepted', 'in_progress', 'awaiting_confirmation')"
	ownerNameSQL   = "coalesce(offplatform_owner_name, (SELECT name FROM users WHERE id = properties.owner_user_id))"
)

// These are subqueries and not joins, because PostgreSQL then runs them only for the rows of the page.
const propertyColumnsSQL = `properties.*, ` + ownerNameSQL + ` AS owner_name,
	(SELECT role FROM property_access WHERE user_id = @user_id AND property_id = properties.id LIMIT 1) AS role,
	(SELECT name FROM named_orgs WHERE id = manager_org_id AND owner_user_id IS DISTINCT FROM properties.owner_user_id) AS manager_org_name,
	(SELECT count(*) FROM units WHERE property_id = properties.id AND archived_at IS NULL) AS unit_count,
	(SELECT count(*) FROM jobs WHERE property_id = properties.id AND ` + isActiveJobSQL + `) AS active_job_count,
	(SELECT count(*) FROM leases WHERE property_id = properties.id AND is_lease_current(leases, @today)) AS occupied_unit_count,
	(SELECT count(*) FROM leases WHERE property_id = properties.id AND is_lease_expiring(leases, @today)) AS expiring_lease_count,
	(SELECT CAST(sum(calculate_arrears(leases, @today)) AS bigint) FROM leases
		WHERE property_id = properties.id AND unpaid_from <= @today) AS arrears_kobo`

const matchesSearchSQL = `remove_accents(concat_ws(' ', properties.name, address, area_name, ` + ownerNameSQL + `))` + database.ContainsWordsSQL + `
	OR (SELECT bool_or(` + MatchesTenantSQL + `) FROM leases WHERE property_id = properties.id AND status <> 'ended')`

// MatchesTenantSQL is true for a row of leases whose tenant's email and name have the words of database.BindSearchWords.
const MatchesTenantSQL = `remove_accents(concat_ws(' ', invite_email, offplatform_tenant_name,
	(SELECT name FROM users WHERE id = tenant_user_id)))` + database.ContainsWordsSQL

// selectRows does not authorize: a row that userID may not see has an empty Role.
func selectRows(session *database.Session, userID uuid.UUID) *gorm.DB {
	return session.Table("properties").Select(propertyColumnsSQL, sql.Named("user_id", userID), sql.Named("today", session.GetToday()))
}

func selectMatching(session *database.Session, userID uuid.UUID, params api.ListPropertiesParams) *gorm.DB {
	query := selectRows(session, userID).Where("id = ANY("+VisibleIDsSQL+")", sql.Named("user_id", userID)).
		Where(lo.Ternary(lo.FromPtr(params.Archived), "archived_at IS NOT NULL", "archived_at IS NULL"))
	if lo.FromPtr(params.Owned) {
		query = query.Where("owner_user_id = ?", userID)
	}
	if params.OrgID != nil {
		query = query.Where("manager_org_id = ?", params.OrgID)
	}
	if params.Search != nil {
		query = query.Where("("+matchesSearchSQL+")", database.BindSearchWords(*params.Search))
	}
	return query
}

func (row propertyRow) toAPI() api.Property {
	return api.Property{
		ID:                   row.ID,
		Name:                 row.Name,
		Address:              row.Address,
		AreaName:             row.AreaName,
		Lat:                  row.Lat,
		Lng:                  row.Lng,
		OwnerUserID:          row.OwnerUserID,
		OwnerName:            user.NewPerson(lo.FromPtr(row.OwnerUserID), row.OwnerName).Name,
		OffplatformOwnerName: row.OffplatformOwnerName,
		ManagerOrgID:         row.ManagerOrgID,
		ManagerOrgName:       row.ManagerOrgName,
		SpendingLimitKobo:    row.SpendingLimitKobo,
		UnitCount:            row.UnitCount,
		OccupiedUnitCount:    row.OccupiedUnitCount,
		ActiveJobCount:       row.ActiveJobCount,
		ExpiringLeaseCount:   row.ExpiringLeaseCount,
		ArrearsKobo:          row.ArrearsKobo,
		ViewerRole:           row.Role,
		AllowedActions:       row.listAllowedActions(row.Role),
		IsArchived:           row.ArchivedAt != nil,
	}
}

// ListProperties returns the properties that userID may see, by name or else by address.
func (s *Service) ListProperties(ctx context.Context, userID uuid.UUID, params api.ListPropertiesParams) (api.PropertyPage, error) {
	session := s.DB.NewSession(ctx)
	query := selectMatching(session, userID, params)
	rows, nextCursor, err := database.FindPage(query, database.NewPageRequest(params.Cursor, params.Limit), database.Keyset[propertyRow, string]{
		KeyColumn:   "name_or_address",
		IDColumn:    "properties.id",
		GetPosition: func(row propertyRow) (string, uuid.UUID) { return row.NameOrAddress, row.ID },
	})
	items := lo.Map(rows, func(row propertyRow, _ int) api.Property { return row.toAPI() })
	return api.PropertyPage{Items: items, NextCursor: nextCursor}, err
}

// ListPropertyIDs returns the ids of the first maxListedIDs properties that ListProperties would list.
func (s *Service) ListPropertyIDs(ctx context.Context, userID uuid.UUID, params api.ListPropertyIDsParams) (api.PropertyIDs, error) {
	filters := api.ListPropertiesParams{Search: params.Search, Owned: params.Owned, OrgID: params.OrgID}
	propertyIDs := []uuid.UUID{}
	err := selectMatching(s.DB.NewSession(ctx), userID, filters).Select("id").
		Order("name_or_address, id").Limit(maxListedIDs).Pluck("id", &propertyIDs).Error
	return api.PropertyIDs{IDs: propertyIDs}, err
}

// GetProperty is DescribeProperty in a session of its own.
func (s *Service) GetProperty(ctx context.Context, userID, propertyID uuid.UUID) (api.Property, error) {
	return DescribeProperty(s.DB.NewSession(ctx), userID, propertyID)
}

// DescribeProperty returns propertyID as userID sees it, or ErrNotFound.
func DescribeProperty(session *database.Session, userID, propertyID uuid.UUID) (api.Property, error) {
	row, err := database.GetRow[propertyRow](selectRows(session, userID).Where("id = ?", propertyID), ErrNotFound)
	if err != nil {
		return api.Property{}, err
	}
	if row.Role == "" {
		return api.Property{}, ErrNotFound
	}
	described := row.toAPI()
	if slices.Contains(described.AllowedActions, api.PropertyActionInviteOwner) {
		described.OwnerInvitation, err = invitation.FindOwnerInvitation(session, propertyID)
	}
	return described, err
}
