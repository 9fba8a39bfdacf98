package lease

import (
	"context"
	"database/sql"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/database"
	"ulofix/server/internal/property"
)

const isOpenSQL = "leases.status <> 'ended' AND end_date >= ?"

type leaseKeyset = database.Keyset[Lease, calendar.Date]

var (
	latestStartFirst = leaseKeyset{KeyColumn: "start_date", IDColumn: "id", Descending: true,
		GetPosition: func(lease Lease) (calendar.Date, uuid.UUID) { return lease.StartDate, lease.ID }}
	earliestEndFirst = leaseKeyset{KeyColumn: "end_date", IDColumn: "id",
		GetPosition: func(lease Lease) (calendar.Date, uuid.UUID) { return lease.EndDate, lease.ID }}
	oldestArrearsFirst = leaseKeyset{KeyColumn: "unpaid_from", IDColumn: "id",
		GetPosition: func(lease Lease) (calendar.Date, uuid.UUID) { return *lease.UnpaidFrom, lease.ID }}
)

// ListLeases lists the leases that params.Filter selects, or without it every open lease in the portfolio of userID.
func (s *Service) ListLeases(ctx context.Context, userID uuid.UUID, params api.ListLeasesParams) (api.LeasePage, error) {
	return listLeases(s.DB.NewSession(ctx), userID, lo.FromPtr(params.Filter), database.NewPageRequest(params.Cursor, params.Limit))
}

// listLeases pages the bare table first, so that the joins run for one page and not for the whole portfolio.
func listLeases(session *database.Session, userID uuid.UUID, filter api.LeaseFilter, page database.PageRequest) (api.LeasePage, error) {
	query, keyset := selectFiltered(session, userID, filter)
	leases, nextCursor, err := database.FindPage(query.Table("leases").Select("id", keyset.KeyColumn), page, keyset)
	if err != nil || len(leases) == 0 {
		return api.LeasePage{Items: []api.Lease{}}, err
	}
	items, err := findLeases(session, selectRows(session, userID).
		Joins("JOIN unnest(CAST(? AS uuid[])) WITH ORDINALITY AS page (id, row_index) ON page.id = leases.id", listIDs(leases)).
		Order("row_index"))
	return api.LeasePage{Items: items, NextCursor: nextCursor}, err
}

func selectFiltered(session *database.Session, userID uuid.UUID, filter api.LeaseFilter) (*gorm.DB, leaseKeyset) {
	inPortfolio := session.Where("property_id = ANY("+property.VisibleIDsSQL+")", sql.Named("user_id", userID))
	switch filter {
	case api.LeaseFilterOwn:
		return session.Where("tenant_user_id = ?", userID), latestStartFirst
	case api.LeaseFilterExpiring:
		return inPortfolio.Where("is_lease_expiring(leases, ?)", session.GetToday()), earliestEndFirst
	case api.LeaseFilterRentDue:
		return inPortfolio.Where("unpaid_from <= ?", session.GetToday()), oldestArrearsFirst
	default:
		return inPortfolio.Where(isOpenSQL, session.GetToday()), earliestEndFirst
	}
}

func listIDs(leases []Lease) database.UUIDArray {
	return lo.Map(leases, func(lease Lease, _ int) uuid.UUID { return lease.ID })
}
