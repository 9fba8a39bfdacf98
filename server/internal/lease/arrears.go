package lease

import (
	"github.com/google/uuid"

	"ulofix/server/internal/calendar"
	"ulofix/server/internal/database"
	"ulofix/server/internal/money"
)

// Arrears is what one lease owed at the end of a day.
type Arrears struct {
	LeaseID    uuid.UUID
	PropertyID uuid.UUID
	UnitLabel  string
	// TenantName is the invited email if no name is known, and empty after the tenant's erasure.
	TenantName  string
	ArrearsKobo money.Kobo
}

const listArrearsSQL = `
	SELECT leases.id AS lease_id, leases.property_id, label AS unit_label,
		coalesce(nullif(users.name, ''), nullif(offplatform_tenant_name, ''), invite_email) AS tenant_name, arrears_kobo
	FROM leases
	JOIN units ON units.id = unit_id
	LEFT JOIN users ON users.id = tenant_user_id
	CROSS JOIN LATERAL (
		SELECT CAST(calculate_rent_due(leases, @as_of) - coalesce(sum(amount_kobo), 0) AS bigint) AS arrears_kobo
		FROM rent_payments WHERE lease_id = leases.id AND voided_at IS NULL AND paid_on <= @as_of
	) AS balance
	WHERE leases.property_id = ANY(@property_ids) AND arrears_kobo > 0
	ORDER BY leases.property_id, label COLLATE natural_order, start_date`

// ListArrears returns, without authorization, the leases on propertyIDs that owed rent at the end of asOf.
func ListArrears(session *database.Session, propertyIDs database.UUIDArray, asOf calendar.Date) ([]Arrears, error) {
	var arrears []Arrears
	err := session.Raw(listArrearsSQL, map[string]any{"property_ids": propertyIDs, "as_of": asOf}).Find(&arrears).Error
	return arrears, err
}
