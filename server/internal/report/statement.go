package report

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/database"
	"ulofix/server/internal/lease"
	"ulofix/server/internal/money"
)

var errFutureMonth = apperror.NewInvalidField("future_month", "month", "Choose this month or an earlier one.")

// ownerScopeSQL defines scope as @property_ids, which getOwner has authorized.
const ownerScopeSQL = `WITH scope AS (SELECT id AS property_id FROM properties WHERE id = ANY(@property_ids))`

const listPropertySpendSQL = ownerScopeSQL + escrowMonthsSQL + `
	SELECT scope.property_id, properties.name_or_address AS name, coalesce(named_orgs.name, '') AS manager_name,
		job_count, released_kobo, held_kobo, refunded_kobo
	FROM scope
	JOIN properties ON properties.id = scope.property_id
	LEFT JOIN named_orgs ON named_orgs.id = properties.manager_org_id
	LEFT JOIN (SELECT property_id, ` + spendColumnsSQL + ` FROM escrow_months GROUP BY property_id) AS spend USING (property_id)
	ORDER BY properties.name_or_address, properties.id`

const listRentPaymentsSQL = ownerScopeSQL + `
	SELECT scope.property_id, units.label AS unit_label, receipt_number, paid_on, amount_kobo,
		coalesce(nullif(users.name, ''), nullif(offplatform_tenant_name, ''), invite_email) AS tenant_name
	FROM scope
	JOIN leases USING (property_id)
	JOIN rent_payments ON lease_id = leases.id
	JOIN units ON units.id = unit_id
	LEFT JOIN users ON users.id = tenant_user_id
	WHERE voided_at IS NULL AND paid_on BETWEEN @first_day AND @last_day
	ORDER BY paid_on, receipt_number`

// statement is one month of an owner's properties.
type statement struct {
	ownerName string
	// lastDay is today while the month is in progress.
	firstDay, lastDay calendar.Date
	properties        []propertySpend
	rentPayments      []rentPayment
	arrears           []lease.Arrears
	repairs           []repair
}

type propertySpend struct {
	PropertyID        uuid.UUID
	Name, ManagerName string
	api.Spend
}

type rentPayment struct {
	PropertyID            uuid.UUID
	UnitLabel, TenantName string
	ReceiptNumber         int64
	PaidOn                calendar.Date
	AmountKobo            money.Kobo
}

// RenderOwnerStatement returns one month's PDF for the owner of propertyID, over their properties that userID may see.
func (s *Service) RenderOwnerStatement(ctx context.Context, userID, propertyID uuid.UUID, month api.Month) ([]byte, error) {
	session := s.DB.NewSession(ctx)
	months, err := parsePeriod(month, month)
	if err != nil {
		return nil, err
	}
	subject, err := getOwner(session, userID, propertyID)
	if err != nil {
		return nil, err
	}
	if months[0].After(session.GetToday()) {
		return nil, errFutureMonth
	}
	loaded, err := s.loadStatement(session, subject, months)
	if err != nil {
		return nil, fmt.Errorf("load statement of property %s for %s: %w", propertyID, month, err)
	}
	return loaded.buildDocument(session.Now).Render()
}

func (s *Service) loadStatement(session *database.Session, subject *owner, months period) (loaded statement, err error) {
	loaded = statement{ownerName: formatUserName(subject.Name), firstDay: months[0], lastDay: months.getLastDay()}
	if today := session.GetToday(); today.Before(loaded.lastDay) {
		loaded.lastDay = today
	}
	parameters := months.buildParameters("property_ids", subject.PropertyIDs)
	if err := session.Raw(listPropertySpendSQL, parameters).Scan(&loaded.properties).Error; err != nil {
		return loaded, err
	}
	if err := session.Raw(listRentPaymentsSQL, parameters).Scan(&loaded.rentPayments).Error; err != nil {
		return loaded, err
	}
	if loaded.arrears, err = lease.ListArrears(session, subject.PropertyIDs, loaded.lastDay); err != nil {
		return loaded, err
	}
	loaded.repairs, err = s.listRepairs(session, parameters)
	return loaded, err
}
