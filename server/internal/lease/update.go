package lease

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/database"
	"ulofix/server/internal/invitation"
)

// UpdateLease corrects the terms of leaseID for its whole length, or the details of a tenant who has not accepted.
func (s *Service) UpdateLease(ctx context.Context, userID, leaseID uuid.UUID, request api.UpdateLeaseRequest) (api.Lease, error) {
	return s.runAction(ctx, userID, leaseID, api.LeaseActionEdit, func(tx *database.Session, stored *leaseRow) (uuid.UUID, error) {
		lease, err := applyCorrections(stored.Lease, request, tx.GetToday())
		if err != nil {
			return uuid.Nil, err
		}
		if err := saveLease(tx, &lease); err != nil {
			return uuid.Nil, err
		}
		if lease.needsInvitation() && (lease.InviteEmail != stored.InviteEmail || stored.InvitationID == nil) {
			return leaseID, inviteTenant(tx, userID, &lease)
		}
		if lease.Terms != stored.Terms {
			return leaseID, lease.notifyTenant(tx, "Your lease has changed", stored.formatUnit()+": "+lease.formatSummary()+".")
		}
		return leaseID, nil
	})
}

func applyCorrections(lease Lease, request api.UpdateLeaseRequest, today calendar.Date) (Lease, error) {
	if err := lease.setTenantDetails(request.InviteEmail, request.OffplatformTenantName); err != nil {
		return lease, err
	}
	lease.RentKobo = lo.FromPtrOr(request.RentKobo, lease.RentKobo)
	lease.RentCycle = lo.FromPtrOr(request.RentCycle, lease.RentCycle)
	lease.StartDate = lo.FromPtrOr(request.StartDate, lease.StartDate)
	if request.EndDate != nil && *request.EndDate != lease.EndDate {
		lease.EndDate = *request.EndDate
		lease.Status, lease.IsExpiryReminded = lease.deriveStatus(today), false
	}
	return lease, lease.ValidateDates(today)
}

// saveLease stores a change to lease, whose property must be locked, and updates what depends on it.
func saveLease(tx *database.Session, lease *Lease) error {
	err := tx.Model(lease).
		Select("tenant_user_id", "invite_email", "offplatform_tenant_name",
			"rent_kobo", "rent_cycle", "start_date", "end_date", "status", "is_cancelled", "is_expiry_reminded").
		Updates(lease).Error
	if err != nil {
		return translateConstraintError(err)
	}
	if lease.Status == api.LeaseStatusEnded {
		if err := invitation.RevokeLeaseInvitations(tx, lease.ID); err != nil {
			return err
		}
	}
	if err := markSuccessors(tx, database.UUIDArray{lease.UnitID}); err != nil {
		return err
	}
	return syncJobOccupants(tx, lease)
}
