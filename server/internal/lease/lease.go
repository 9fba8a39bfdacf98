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

// Lease lets a unit to a tenant. Its rent falls due whether or not the tenant has accepted.
type Lease struct {
	ID           uuid.UUID
	UnitID       uuid.UUID
	PropertyID   uuid.UUID
	TenantUserID *uuid.UUID
	// InviteEmail is empty for a tenant who was not invited, and after the tenant's erasure.
	InviteEmail string
	// OffplatformTenantName is optional. It is cleared on acceptance, when the account supplies the name.
	OffplatformTenantName string
	Terms
	Status api.LeaseStatus
	// IsCancelled marks an ended lease that never took effect, and so owes nothing.
	IsCancelled bool
	// HasSuccessor marks a lease that a later one on its unit follows.
	HasSuccessor bool
	// PaidKobo is the sum of the payments that are not voided.
	PaidKobo money.Kobo
	// UnpaidFrom is the first due date that PaidKobo does not cover. PostgreSQL generates it.
	UnpaidFrom *calendar.Date `gorm:"->"`
	// RentRemindedThrough is the last day whose due date needs no more reminder.
	RentRemindedThrough calendar.Date
	IsExpiryReminded    bool
	CreatedAt           time.Time
}

// deriveStatus returns the status of a lease that has not been ended early.
func (l *Lease) deriveStatus(today calendar.Date) api.LeaseStatus {
	switch {
	case l.EndDate.Before(today):
		return api.LeaseStatusEnded
	case l.TenantUserID != nil:
		return api.LeaseStatusActive
	default:
		return api.LeaseStatusInvited
	}
}

// hasEnded does not wait for the background task to store the status.
func (l *Lease) hasEnded(today calendar.Date) bool {
	return l.Status == api.LeaseStatusEnded || l.EndDate.Before(today)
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
