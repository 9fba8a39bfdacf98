package lease

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/database"
	"ulofix/server/internal/deeplink"
	"ulofix/server/internal/notification"
	"ulofix/server/internal/property"
	"ulofix/server/internal/user"
)

var (
	errNotPermitted   = apperror.NewForbidden("lease_action_not_permitted", "Only the landlord or their team can do that.")
	errNotResident    = apperror.NewForbidden("not_current_tenant", "Only the current tenant can do that.")
	errCancelled      = apperror.NewConflict("lease_cancelled", "This lease was cancelled.")
	errEnded          = apperror.NewConflict("lease_ended", "This lease has already ended.")
	errAlreadyRenewed = apperror.NewConflict("lease_has_successor", "Another lease already follows this one.")
	errNoInvitation   = apperror.NewConflict("no_open_invitation", "This invitation has already been answered or withdrawn.")
	errHasPayments    = apperror.NewConflict("lease_has_payments", "Rent has been recorded on this lease. End the lease instead.")
)

var allActions = []api.LeaseAction{
	api.LeaseActionReportIssue, api.LeaseActionRecordPayment, api.LeaseActionResendInvitation,
	api.LeaseActionRevokeInvitation, api.LeaseActionEdit, api.LeaseActionRenew, api.LeaseActionEnd,
}

func (row *leaseRow) listAllowedActions(today calendar.Date) []api.LeaseAction {
	return lo.Filter(allActions, func(action api.LeaseAction, _ int) bool { return row.authorizeAction(action, today) == nil })
}

func (row *leaseRow) authorizeAction(action api.LeaseAction, today calendar.Date) error {
	switch {
	case action == api.LeaseActionReportIssue:
		return lo.Ternary[error](row.IsTenant && row.IsCurrent, nil, errNotResident)
	case !row.HasPropertyAccess:
		return errNotPermitted
	case row.IsCancelled:
		return errCancelled
	default:
		return row.checkState(action, today)
	}
}

func (row *leaseRow) checkState(action api.LeaseAction, today calendar.Date) error {
	concernsInvitation := action == api.LeaseActionResendInvitation || action == api.LeaseActionRevokeInvitation
	mayExtendLease := action == api.LeaseActionEdit || action == api.LeaseActionRenew
	switch {
	case concernsInvitation && row.InvitationID == nil:
		return errNoInvitation
	case (concernsInvitation || action == api.LeaseActionEnd) && row.hasEnded(today):
		return errEnded
	case action == api.LeaseActionRevokeInvitation && row.PaidKobo > 0:
		return errHasPayments
	case mayExtendLease && row.IsArchived:
		return property.ErrUnitArchived
	case action == api.LeaseActionRenew && row.HasSuccessor:
		return errAlreadyRenewed
	default:
		return nil
	}
}

// lockAuthorizedLease locks the property of leaseID, which serializes every change to its leases,
// and checks that userID may take action.
func lockAuthorizedLease(tx *database.Session, userID, leaseID uuid.UUID, action api.LeaseAction) (*leaseRow, error) {
	unlockedLease, err := database.GetRow[Lease](tx.Select("property_id").Where("id = ?", leaseID), ErrNotFound)
	if err != nil {
		return nil, err
	}
	if _, err := property.LockPropertyForUpdate(tx, unlockedLease.PropertyID); err != nil {
		return nil, err
	}
	row, err := getVisibleRow(tx, userID, leaseID)
	if err != nil {
		return nil, err
	}
	return row, row.authorizeAction(action, tx.GetToday())
}

// runAction locks and authorizes, runs command, and describes the lease whose id command returns.
func (s *Service) runAction(ctx context.Context, userID, leaseID uuid.UUID, action api.LeaseAction, command func(*database.Session, *leaseRow) (uuid.UUID, error)) (api.Lease, error) {
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.Lease, error) {
		// The command may send an invitation, which needs this lock, and users are locked before properties.
		if _, err := user.LockUser(tx, userID); err != nil {
			return api.Lease{}, err
		}
		row, err := lockAuthorizedLease(tx, userID, leaseID, action)
		if err != nil {
			return api.Lease{}, err
		}
		resultID, err := command(tx, row)
		if err != nil {
			return api.Lease{}, err
		}
		return DescribeLease(tx, userID, resultID)
	})
}

// notifyTenant does nothing until the tenant has accepted.
func (l *Lease) notifyTenant(tx *database.Session, title, body string) error {
	if l.TenantUserID == nil {
		return nil
	}
	return notification.NotifyUsers(tx, buildNotification(title, body, deeplink.BuildLink(deeplink.Lease, l.ID)), *l.TenantUserID)
}

func buildNotification(title, body, link string) notification.Content {
	return notification.Content{Kind: api.NotificationKindLease, Title: title, Body: body, Link: link, SendPush: true}
}
