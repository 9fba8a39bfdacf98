package lease

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/deeplink"
)

// ListTenancies returns, for at most limit units, the current or else the next lease of the tenant userID.
func ListTenancies(session *database.Session, userID uuid.UUID, limit int) ([]api.Lease, error) {
	leases, err := findLeases(session, selectRows(session, userID).
		Where("tenant_user_id = ?", userID).Where(isOpenSQL, session.GetToday()).Order("start_date, leases.id").Limit(limit))
	return lo.UniqBy(leases, getUnitID), err
}

// ListTenantTasks returns the rent_due and lease_expiring tasks of at most limit leases of the tenant userID.
func ListTenantTasks(session *database.Session, userID uuid.UUID, limit int) ([]api.HomeTask, error) {
	today := session.GetToday()
	leases, err := findLeases(session, selectRows(session, userID).Where("tenant_user_id = ?", userID).
		Where("unpaid_from <= ? OR is_lease_expiring(leases, ?)", today, today).Order("start_date, leases.id").Limit(limit))
	return buildTasks(leases), err
}

// ListPortfolioTasks returns those tasks for the limit longest-owing and the limit soonest-ending
// leases in the portfolio of userID.
func ListPortfolioTasks(session *database.Session, userID uuid.UUID, limit int) ([]api.HomeTask, error) {
	var leases []api.Lease
	for _, filter := range []api.LeaseFilter{api.LeaseFilterRentDue, api.LeaseFilterExpiring} {
		page, err := listLeases(session, userID, filter, database.PageRequest{Limit: limit})
		if err != nil {
			return nil, err
		}
		leases = append(leases, page.Items...)
	}
	return buildTasks(lo.UniqBy(leases, func(lease api.Lease) uuid.UUID { return lease.ID })), nil
}

func buildTasks(leases []api.Lease) []api.HomeTask {
	rentTasks, expiryTasks := []api.HomeTask{}, []api.HomeTask{}
	for _, lease := range leases {
		title, link := lease.UnitLabel+", "+lease.Address, deeplink.BuildLink(deeplink.Lease, lease.ID)
		if lease.ArrearsKobo > 0 {
			rentTasks = append(rentTasks, api.HomeTask{Kind: api.HomeTaskKindRentDue, Title: title, Link: link, AmountKobo: &lease.ArrearsKobo})
		}
		if lease.IsExpiring {
			expiryTasks = append(expiryTasks, api.HomeTask{Kind: api.HomeTaskKindLeaseExpiring, Title: title, Link: link, Date: &lease.EndDate})
		}
	}
	return append(rentTasks, expiryTasks...)
}
