package lease

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/invitation"
	"ulofix/server/internal/property"
	"ulofix/server/internal/user"
)

const (
	maxLeasesPerUnit = 200
	insertBatchSize  = 1000
)

var errTooManyLeases = apperror.NewConflict("too_many_leases", fmt.Sprintf("A unit can have up to %d leases. Add a new unit to continue.", maxLeasesPerUnit))

// CreateLease lets unitID and invites its tenant, if they have an email.
// A lease whose dates have passed is stored as ended, with no invitation.
func (s *Service) CreateLease(ctx context.Context, userID, unitID uuid.UUID, request api.CreateLeaseRequest) (api.Lease, error) {
	lease := Lease{
		ID:     database.ResolveID(request.ID),
		UnitID: unitID,
		Terms:  Terms{RentKobo: request.RentKobo, RentCycle: request.RentCycle, StartDate: request.StartDate, EndDate: request.EndDate},
	}
	if err := lease.setTenantDetails(lo.EmptyableToPtr(request.InviteEmail), request.OffplatformTenantName); err != nil {
		return api.Lease{}, err
	}
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.Lease, error) {
		if _, err := user.LockActiveUser(tx, userID); err != nil {
			return api.Lease{}, err
		}
		unit, err := property.LockManagedUnit(tx, userID, unitID)
		if err != nil {
			return api.Lease{}, err
		}
		if unit.ArchivedAt != nil {
			return api.Lease{}, property.ErrUnitArchived
		}
		lease.PropertyID = unit.PropertyID
		if err := createUnlessReplayed(tx, userID, lease); err != nil {
			return api.Lease{}, err
		}
		return DescribeLease(tx, userID, lease.ID)
	})
}

func createUnlessReplayed(tx *database.Session, userID uuid.UUID, lease Lease) error {
	stored, isReplay, err := database.FindRow[Lease](tx.Where("id = ?", lease.ID))
	switch {
	case err != nil:
		return err
	case !isReplay:
		return createLease(tx, userID, lease)
	case stored.UnitID != lease.UnitID || stored.InviteEmail != lease.InviteEmail || stored.Terms != lease.Terms:
		return apperror.ErrIDConflict
	default:
		return nil
	}
}

func createLease(tx *database.Session, userID uuid.UUID, lease Lease) error {
	leases := []Lease{lease}
	if err := insertLeases(tx, leases); err != nil {
		return err
	}
	if err := inviteTenant(tx, userID, &leases[0]); err != nil {
		return err
	}
	return syncJobOccupants(tx, &leases[0])
}

// RenewLease creates the lease that follows leaseID, for the same tenant. One who has accepted need not accept again.
func (s *Service) RenewLease(ctx context.Context, userID, leaseID uuid.UUID, request api.RenewLeaseRequest) (api.Lease, error) {
	return s.runAction(ctx, userID, leaseID, api.LeaseActionRenew, func(tx *database.Session, previous *leaseRow) (uuid.UUID, error) {
		renewal := Lease{
			ID:                    database.NewID(),
			UnitID:                previous.UnitID,
			PropertyID:            previous.PropertyID,
			TenantUserID:          previous.TenantUserID,
			InviteEmail:           previous.InviteEmail,
			OffplatformTenantName: previous.OffplatformTenantName,
			Terms:                 Terms{RentKobo: request.RentKobo, RentCycle: request.RentCycle, StartDate: previous.EndDate.AddDays(1), EndDate: request.EndDate},
		}
		if err := createLease(tx, userID, renewal); err != nil {
			return uuid.Nil, err
		}
		return renewal.ID, renewal.notifyTenant(tx, "Your lease has been renewed", previous.formatUnit()+": "+renewal.formatSummary()+".")
	})
}

// ImportLeases stores leases and invites their tenants, in a few statements for each thousand.
// The caller locks userID and the properties, authorizes, and sets ID, UnitID, PropertyID, Terms and
// optionally InviteEmail (normalized), OffplatformTenantName and PaidKobo, which becomes one payment.
func ImportLeases(tx *database.Session, userID uuid.UUID, leases []Lease) error {
	if err := insertLeases(tx, leases); err != nil {
		return err
	}
	// Whoever imports a lease knows that it is about to end, so it is flagged without a reminder.
	err := tx.Exec("UPDATE leases SET is_expiry_reminded = true WHERE id = ANY(?) AND is_lease_expiring(leases, ?)", listIDs(leases), tx.GetToday()).Error
	if err != nil {
		return err
	}
	if err := insertOpeningPayments(tx, userID, leases); err != nil {
		return err
	}
	invitations := lo.FilterMap(leases, func(lease Lease, _ int) (invitation.Invitation, bool) {
		return lease.buildInvitation(userID), lease.needsInvitation()
	})
	return invitation.SendImportedInvitations(tx, userID, invitations)
}

// insertLeases sets the status of each lease and stores it. Rent that is already due gets no reminder.
func insertLeases(tx *database.Session, leases []Lease) error {
	today := tx.GetToday()
	unitIDs := make(database.UUIDArray, len(leases))
	for index := range leases {
		lease := &leases[index]
		if err := lease.ValidateDates(today); err != nil {
			return err
		}
		lease.Status, lease.RentRemindedThrough = lease.deriveStatus(today), today
		unitIDs[index] = lease.UnitID
	}
	if err := tx.CreateInBatches(leases, insertBatchSize).Error; err != nil {
		return translateConstraintError(err)
	}
	_, isOverLimit, err := database.FindRow[Lease](tx.Select("unit_id").
		Where("unit_id = ANY(?)", unitIDs).Group("unit_id").Having("count(*) > ?", maxLeasesPerUnit))
	if err != nil {
		return err
	}
	if isOverLimit {
		return errTooManyLeases
	}
	return markSuccessors(tx, unitIDs)
}

const markSuccessorsSQL = `
	UPDATE leases SET has_successor = NOT has_successor
	WHERE unit_id = ANY(?) AND has_successor <> EXISTS (
		SELECT FROM leases AS later
		WHERE later.unit_id = leases.unit_id AND NOT later.is_cancelled
			AND (later.start_date, later.end_date) > (leases.start_date, leases.end_date))`

// markSuccessors brings HasSuccessor up to date after any change to the leases of unitIDs.
func markSuccessors(tx *database.Session, unitIDs database.UUIDArray) error {
	return tx.Exec(markSuccessorsSQL, unitIDs).Error
}
