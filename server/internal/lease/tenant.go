package lease

import (
	"strings"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/invitation"
	"ulofix/server/internal/user"
)

var (
	errTenantAccepted = apperror.NewConflict("tenant_has_accepted", "The tenant has accepted, so their name and email cannot change.")
	errTenantUnknown  = apperror.NewInvalidField("tenant_required", "offplatform_tenant_name", "Enter the tenant's name or email.")
)

// setTenantDetails changes whichever of email and name is not nil.
func (l *Lease) setTenantDetails(email, name *string) (err error) {
	if l.TenantUserID != nil && (email != nil || name != nil) {
		return errTenantAccepted
	}
	if name != nil {
		l.OffplatformTenantName = strings.TrimSpace(*name)
	}
	if email != nil {
		if l.InviteEmail, err = user.NormalizeEmail("invite_email", *email); err != nil {
			return err
		}
	}
	if l.InviteEmail == "" && l.OffplatformTenantName == "" {
		return errTenantUnknown
	}
	return nil
}

func (l *Lease) needsInvitation() bool {
	return l.Status == api.LeaseStatusInvited && l.InviteEmail != ""
}

func (l *Lease) buildInvitation(inviterID uuid.UUID) invitation.Invitation {
	return invitation.Invitation{
		Kind:        api.InvitationKindTenant,
		Email:       l.InviteEmail,
		InviterID:   inviterID,
		PropertyIDs: database.UUIDArray{l.PropertyID},
		LeaseID:     &l.ID,
	}
}

func inviteTenant(tx *database.Session, inviterID uuid.UUID, lease *Lease) error {
	if !lease.needsInvitation() {
		return nil
	}
	if _, err := user.LockActiveUser(tx, inviterID); err != nil {
		return err
	}
	_, err := invitation.SendInvitation(tx, lease.buildInvitation(inviterID))
	return err
}

// ActivateLease makes userID the tenant of leaseID, whose property must be locked.
func ActivateLease(tx *database.Session, userID, leaseID uuid.UUID) error {
	lease, err := database.GetRow[Lease](tx.Where("id = ?", leaseID), ErrNotFound)
	if err != nil {
		return err
	}
	if lease.hasEnded(tx.GetToday()) {
		return errEnded
	}
	lease.TenantUserID, lease.OffplatformTenantName, lease.Status = &userID, "", api.LeaseStatusActive
	return saveLease(tx, lease)
}

// coversJobSQL selects the leases on a job's unit that were in force on the day when it was raised.
const coversJobSQL = `SELECT FROM leases WHERE leases.unit_id = jobs.unit_id AND NOT is_cancelled
	AND CAST(jobs.created_at AT TIME ZONE 'Africa/Lagos' AS date) BETWEEN start_date AND end_date`

// A day that two tenants' leases share, as at a handover, gives the job to neither.
const linkJobsSQL = `
	UPDATE jobs SET occupant_id = @tenant_id
	WHERE property_id = @property_id AND unit_id = @unit_id AND occupant_id IS NULL
		AND EXISTS (` + coversJobSQL + ` AND tenant_user_id = @tenant_id)
		AND NOT EXISTS (` + coversJobSQL + ` AND tenant_user_id IS DISTINCT FROM @tenant_id)`

// A tenant keeps the jobs that they raised, because they may have paid for them.
const unlinkJobsSQL = `
	UPDATE jobs SET occupant_id = NULL
	WHERE occupant_id = @tenant_id AND unit_id = @unit_id AND requester_id <> @tenant_id
		AND NOT EXISTS (` + coversJobSQL + ` AND tenant_user_id = @tenant_id)`

// syncJobOccupants shows the tenant of lease the jobs raised during their leases on its unit and no
// others, after a late acceptance or a change of dates.
func syncJobOccupants(tx *database.Session, lease *Lease) error {
	if lease.TenantUserID == nil {
		return nil
	}
	parameters := map[string]any{"tenant_id": *lease.TenantUserID, "property_id": lease.PropertyID, "unit_id": lease.UnitID}
	if err := tx.Exec(unlinkJobsSQL, parameters).Error; err != nil {
		return err
	}
	return tx.Exec(linkJobsSQL, parameters).Error
}
