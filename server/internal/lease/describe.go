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
	"ulofix/server/internal/money"
	"ulofix/server/internal/user"
)

// leaseRow is a lease as one user sees it today.
type leaseRow struct {
	Lease
	UnitLabel         string
	Address           string
	IsArchived        bool
	LandlordName      string
	ContactID         uuid.UUID
	ContactName       string
	ContactPhone      string
	TenantName        string
	TenantPhone       string
	InvitationID      *uuid.UUID
	InvitationStatus  *api.InvitationStatus
	IsCurrent         bool
	IsExpiring        bool
	DueKobo           money.Kobo
	ArrearsKobo       money.Kobo
	NextDueDate       *calendar.Date
	IsTenant          bool
	HasPropertyAccess bool
}

// next_due_date skips the periods that are paid in advance.
const leaseColumnsSQL = `leases.*, units.label AS unit_label, address,
	coalesce(units.archived_at, properties.archived_at) IS NOT NULL AS is_archived,
	coalesce(offplatform_owner_name, (SELECT name FROM users WHERE id = properties.owner_user_id)) AS landlord_name,
	contacts.id AS contact_id, contacts.name AS contact_name, contacts.phone AS contact_phone,
	tenants.name AS tenant_name, tenants.phone AS tenant_phone,
	invitations.id AS invitation_id, invitations.status AS invitation_status,
	is_lease_current(leases, @today) AS is_current, is_lease_expiring(leases, @today) AS is_expiring,
	calculate_rent_due(leases, @today) AS due_kobo, calculate_arrears(leases, @today) AS arrears_kobo,
	CASE WHEN unpaid_from <= @today THEN find_next_rent_due_date(start_date, end_date, rent_cycle, @today) ELSE unpaid_from END AS next_due_date,
	tenant_user_id IS NOT DISTINCT FROM @viewer_id AS is_tenant,
	(SELECT true FROM property_access WHERE user_id = @viewer_id AND property_id = leases.property_id) AS has_property_access`

// selectRows does not authorize: the caller adds a scope or checks each row.
func selectRows(session *database.Session, viewerID uuid.UUID) *gorm.DB {
	return session.Table("leases").
		Select(leaseColumnsSQL, sql.Named("today", session.GetToday()), sql.Named("viewer_id", viewerID)).
		Joins(`JOIN units ON units.id = unit_id
			JOIN properties ON properties.id = leases.property_id
			JOIN users AS contacts ON contacts.id = coalesce((SELECT owner_user_id FROM orgs WHERE id = manager_org_id), owner_user_id)
			LEFT JOIN users AS tenants ON tenants.id = tenant_user_id
			LEFT JOIN invitations ON lease_id = leases.id AND is_open`)
}

func getVisibleRow(session *database.Session, userID, leaseID uuid.UUID) (*leaseRow, error) {
	row, err := database.GetRow[leaseRow](selectRows(session, userID).Where("leases.id = ?", leaseID), ErrNotFound)
	if err == nil && !row.IsTenant && !row.HasPropertyAccess {
		return nil, ErrNotFound
	}
	return row, err
}

func (row *leaseRow) toAPI(today calendar.Date) api.Lease {
	described := api.Lease{
		ID:                    row.ID,
		UnitID:                row.UnitID,
		UnitLabel:             row.UnitLabel,
		PropertyID:            row.PropertyID,
		Address:               row.Address,
		LandlordName:          user.NewPerson(uuid.Nil, row.LandlordName).Name,
		LandlordContact:       new(user.NewContact(row.ContactID, row.ContactName, row.ContactPhone)),
		OffplatformTenantName: lo.EmptyableToPtr(row.OffplatformTenantName),
		TenantUserID:          row.TenantUserID,
		InviteEmail:           row.InviteEmail,
		InvitationID:          row.InvitationID,
		InvitationStatus:      row.InvitationStatus,
		RentKobo:              row.RentKobo,
		RentCycle:             row.RentCycle,
		StartDate:             row.StartDate,
		EndDate:               row.EndDate,
		Status:                lo.Ternary(row.hasEnded(today), api.LeaseStatusEnded, row.Status),
		IsCancelled:           row.IsCancelled,
		IsExpiring:            row.IsExpiring,
		DueKobo:               row.DueKobo,
		PaidKobo:              row.PaidKobo,
		ArrearsKobo:           row.ArrearsKobo,
		NextDueDate:           row.NextDueDate,
		AllowedActions:        row.listAllowedActions(today),
	}
	// The contact is whoever manages the property now, whom a former tenant needs only to settle arrears.
	if row.hasEnded(today) && row.ArrearsKobo == 0 {
		described.LandlordContact.Phone = nil
	}
	if row.TenantUserID != nil {
		described.Tenant = new(user.NewContact(*row.TenantUserID, row.TenantName, row.TenantPhone))
	}
	return described
}

func (row *leaseRow) formatUnit() string { return row.UnitLabel + ", " + row.Address }

// findLeases runs a query that selectRows started.
func findLeases(session *database.Session, query *gorm.DB) ([]api.Lease, error) {
	var rows []*leaseRow
	err := query.Find(&rows).Error
	return lo.Map(rows, func(row *leaseRow, _ int) api.Lease { return row.toAPI(session.GetToday()) }), err
}

// DescribeLease returns leaseID to its tenant or to a user with access to its property, and ErrNotFound to others.
func DescribeLease(session *database.Session, userID, leaseID uuid.UUID) (api.Lease, error) {
	row, err := getVisibleRow(session, userID, leaseID)
	if err != nil {
		return api.Lease{}, err
	}
	return row.toAPI(session.GetToday()), nil
}

const listDueDatesSQL = `
	SELECT add_rent_periods(start_date, rent_cycle, period_index) AS due_date
	FROM leases, generate_series(0, count_rent_periods(start_date, end_date, rent_cycle, end_date) - 1) AS period_index
	WHERE id = ? AND NOT is_cancelled
	ORDER BY period_index`

// GetLease returns leaseID with every due date and payment.
func (s *Service) GetLease(ctx context.Context, userID, leaseID uuid.UUID) (detail api.LeaseDetail, err error) {
	session := s.DB.NewSession(ctx)
	if detail.Lease, err = DescribeLease(session, userID, leaseID); err != nil {
		return detail, err
	}
	if detail.DueDates, err = listDueDates(session, leaseID); err != nil {
		return detail, err
	}
	detail.Payments, err = findPayments(session.Where("lease_id = ?", leaseID))
	return detail, err
}

func listDueDates(session *database.Session, leaseID uuid.UUID) ([]calendar.Date, error) {
	type dueDateRow struct{ DueDate calendar.Date }
	var rows []dueDateRow
	err := session.Raw(listDueDatesSQL, leaseID).Find(&rows).Error
	return lo.Map(rows, func(row dueDateRow, _ int) calendar.Date { return row.DueDate }), err
}
