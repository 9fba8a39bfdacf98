package lease

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/database"
	"ulofix/server/internal/property"
	"ulofix/server/internal/user"
)

var errEndTooLate = apperror.NewInvalidField("end_after_term", "end_date", "Choose a day within the lease. To extend it, renew it.")

// EndLease makes request.EndDate the last day of leaseID, and cancels the tenant's renewals that have
// not begun. Rent that fell due earlier stays owed in full. A date before its start cancels a lease
// that has not begun, or one that nobody was invited to and that has no rent recorded.
func (s *Service) EndLease(ctx context.Context, userID, leaseID uuid.UUID, request api.EndLeaseRequest) (api.Lease, error) {
	return s.runAction(ctx, userID, leaseID, api.LeaseActionEnd, func(tx *database.Session, row *leaseRow) (uuid.UUID, error) {
		if request.EndDate.After(row.EndDate) {
			return uuid.Nil, errEndTooLate
		}
		if request.EndDate.Before(row.StartDate) && !row.isCancellable(tx.GetToday()) {
			return uuid.Nil, errEndBeforeStart
		}
		var renewals []*leaseRow
		err := selectRows(tx, userID).Where(isOpenSQL, tx.GetToday()).
			Where("unit_id = ? AND start_date > ?", row.UnitID, row.EndDate).
			Where("coalesce(nullif(invite_email, ''), nullif(offplatform_tenant_name, '')) = ?", cmp.Or(row.InviteEmail, row.OffplatformTenantName)).
			Find(&renewals).Error
		if err != nil {
			return uuid.Nil, err
		}
		return leaseID, endLeases(tx, append(renewals, row), request.EndDate)
	})
}

// isCancellable lets a lease entered by mistake be undone when it has no invitation to revoke.
// An erased tenant's lease has no name either, so it keeps its arrears.
func (row *leaseRow) isCancellable(today calendar.Date) bool {
	hasOnlyName := row.InviteEmail == "" && row.OffplatformTenantName != ""
	return row.StartDate.After(today) || (hasOnlyName && row.PaidKobo == 0)
}

func endLeases(tx *database.Session, rows []*leaseRow, lastDay calendar.Date) error {
	for _, row := range rows {
		title := "Your lease was cancelled"
		if lastDay.Before(row.StartDate) {
			row.markCancelled()
		} else {
			title = "Your lease's last day is " + lastDay.FormatLong()
			row.shortenTerm(lastDay, tx.GetToday())
		}
		if err := saveLease(tx, &row.Lease); err != nil {
			return err
		}
		if err := row.notifyTenant(tx, title, row.formatUnit()); err != nil {
			return err
		}
	}
	return nil
}

func (l *Lease) markCancelled() { l.Status, l.IsCancelled = api.LeaseStatusEnded, true }

// shortenTerm ends the lease at once when lastDay is today, so that the next tenant's can start today.
func (l *Lease) shortenTerm(lastDay, today calendar.Date) {
	l.EndDate = lastDay
	if !lastDay.After(today) {
		l.Status = api.LeaseStatusEnded
	}
}

// CancelInvitedLease revokes the invitation to leaseID. The lease then owes nothing and frees its unit.
func CancelInvitedLease(tx *database.Session, userID, leaseID uuid.UUID) error {
	row, err := lockAuthorizedLease(tx, userID, leaseID, api.LeaseActionRevokeInvitation)
	if err != nil {
		return err
	}
	row.markCancelled()
	return saveLease(tx, &row.Lease)
}

// An erased tenant's lease continues like that of a tenant who never joined.
const eraseTenantSQL = `
	UPDATE leases SET invite_email = '', offplatform_tenant_name = '', tenant_user_id = NULL,
		status = CASE status WHEN 'active' THEN 'invited' ELSE status END
	WHERE tenant_user_id = ? OR invite_email = ?`

// EraseUser takes account off its leases, and ends the leases on the properties that its erasure archives.
func EraseUser(tx *database.Session, account *user.User) error {
	orphanedIDs, err := property.LockOrphanedProperties(tx, account.ID)
	if err != nil {
		return err
	}
	err = tx.Exec(`SELECT FROM properties WHERE id IN (SELECT property_id FROM leases WHERE invite_email = ?)
		ORDER BY id FOR NO KEY UPDATE`, account.Email).Error
	if err != nil {
		return err
	}
	if err := tx.Exec(eraseTenantSQL, account.ID, account.Email).Error; err != nil {
		return err
	}
	var rows []*leaseRow
	err = selectRows(tx, account.ID).Where("leases.property_id = ANY(?)", orphanedIDs).Where(isOpenSQL, tx.GetToday()).Find(&rows).Error
	if err != nil {
		return err
	}
	return endLeases(tx, rows, tx.GetToday())
}
