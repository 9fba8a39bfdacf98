package lease

import (
	"time"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/database"
	"ulofix/server/internal/money"
)

// ErrNotFound reports a lease that is absent or not visible to the caller.
var ErrNotFound = apperror.NewNotFound("lease_not_found", "We could not find that lease.")

// Terms are the rent and the dates of a lease. Both dates are inclusive.
type Terms struct {
	RentKobo  money.Kobo
	RentCycle api.RentCycle
	StartDate calendar.Date
	EndDate   calendar.Date
}

// Lease lets a unit to a tenant. Its rent falls due whether or not the tenant has accepted.
type Lease struct {
	ID           uuid.UUID
	UnitID       uuid.UUID
	PropertyID   uuid.UUID
	TenantUserID *uuid.UUID
	// InviteEmail is empty after the tenant's erasure.
	InviteEmail string
	Terms
	Status api.LeaseStatus
	// IsCancelled marks an ended lease that never took effect, and so owes nothing.
	IsCancelled bool
	// PaidKobo is the sum of the payments that are not voided.
	PaidKobo money.Kobo
	// RentReminderDate and ExpiryReminderDate are nil when no such reminder is left to send.
	RentReminderDate   *calendar.Date
	ExpiryReminderDate *calendar.Date
	CreatedAt          time.Time
}

// FindCurrentTenantID returns the user whose accepted lease on unitID covers today, or nil.
func FindCurrentTenantID(session *database.Session, unitID uuid.UUID) (*uuid.UUID, error) {
	current, found, err := database.FindRow[Lease](session.Select("tenant_user_id").
		Where("unit_id = ? AND status = 'active' AND ? BETWEEN start_date AND end_date", unitID, session.GetToday()))
	if !found {
		return nil, err
	}
	return current.TenantUserID, nil
}
