package lease

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/internal/database"
	"ulofix/server/internal/deeplink"
	"ulofix/server/internal/invitation"
	"ulofix/server/internal/money"
	"ulofix/server/internal/notification"
	"ulofix/server/internal/property"
	"ulofix/server/internal/task"
)

// ListTasks returns the background tasks of this package.
func (s *Service) ListTasks() []task.Definition {
	return []task.Definition{
		s.defineSweep("end_expired_leases", "leases.status <> 'ended' AND end_date < ?", endExpiredLeases),
		s.defineSweep("remind_rent_due", "rent_reminder_date <= ?", remindRentDue),
		s.defineSweep("remind_lease_expiry", "NOT is_expiry_reminded AND is_lease_expiring(leases, ?)", remindLeaseExpiry),
	}
}

// defineSweep passes command the leases that match isDueSQL for today's date, one property at a time,
// so that a block of flats whose rent falls due together is one notification for its team.
func (s *Service) defineSweep(name task.Name, isDueSQL string, command func(*database.Session, []*leaseRow) error) task.Definition {
	sweepProperty := func(tx *database.Session, propertyID uuid.UUID) error {
		if _, err := property.LockPropertyForUpdate(tx, propertyID); err != nil {
			return err
		}
		var rows []*leaseRow
		err := selectRows(tx, uuid.Nil).Where("leases.property_id = ?", propertyID).Where(isDueSQL, tx.GetToday()).Find(&rows).Error
		if err != nil {
			return err
		}
		return command(tx, rows)
	}
	return task.Definition{Name: name, Interval: 15 * time.Minute, Run: func(ctx context.Context) error {
		session := s.DB.NewSession(ctx)
		return task.SweepRows(ctx, s.DB, session.Table("leases").Where(isDueSQL, session.GetToday()).Distinct(), "property_id", sweepProperty)
	}}
}

func endExpiredLeases(tx *database.Session, rows []*leaseRow) error {
	if err := tx.Exec("UPDATE leases SET status = 'ended' WHERE id = ANY(?)", listRowIDs(rows)).Error; err != nil {
		return err
	}
	return invitation.RevokeLeaseInvitations(tx, listRowIDs(rows)...)
}

func remindRentDue(tx *database.Session, rows []*leaseRow) error {
	if err := tx.Exec("UPDATE leases SET rent_reminded_through = ? WHERE id = ANY(?)", tx.GetToday(), listRowIDs(rows)).Error; err != nil {
		return err
	}
	owingRows := lo.Filter(rows, func(row *leaseRow, _ int) bool { return row.ArrearsKobo > 0 })
	return sendReminders(tx, owingRows, reminder{
		title:            "Rent is due",
		groupTitleFormat: "Rent is due on %d units",
		formatBody: func(row *leaseRow) string {
			return fmt.Sprintf("%s is due for %s.", money.FormatNaira(row.ArrearsKobo), row.formatUnit())
		},
	})
}

func remindLeaseExpiry(tx *database.Session, rows []*leaseRow) error {
	if err := tx.Exec("UPDATE leases SET is_expiry_reminded = true WHERE id = ANY(?)", listRowIDs(rows)).Error; err != nil {
		return err
	}
	return sendReminders(tx, rows, reminder{
		title:            "Lease ends soon",
		groupTitleFormat: "%d leases end soon",
		formatBody: func(row *leaseRow) string {
			return fmt.Sprintf("The lease for %s ends on %s.", row.formatUnit(), row.EndDate.FormatLong())
		},
	})
}

type reminder struct {
	title            string
	groupTitleFormat string
	formatBody       func(*leaseRow) string
}

// sendReminders notifies each tenant of rows, which are on one property, and that property's team once.
func sendReminders(tx *database.Session, rows []*leaseRow, text reminder) error {
	if len(rows) == 0 {
		return nil
	}
	for _, row := range rows {
		if err := row.notifyTenant(tx, text.title, text.formatBody(row)); err != nil {
			return err
		}
	}
	first := rows[0]
	viewerIDs, err := property.ListViewerIDs(tx, first.PropertyID)
	if err != nil {
		return err
	}
	content := buildNotification(fmt.Sprintf(text.groupTitleFormat, len(rows)), first.Address, deeplink.BuildLink(deeplink.Property, first.PropertyID))
	if len(rows) == 1 {
		content = buildNotification(text.title, text.formatBody(first), deeplink.BuildLink(deeplink.Lease, first.ID))
		// A caretaker may be the tenant too.
		viewerIDs = lo.Without(viewerIDs, lo.FromPtr(first.TenantUserID))
	}
	content.PropertyID = &first.PropertyID
	return notification.NotifyUsers(tx, content, viewerIDs...)
}

func listRowIDs(rows []*leaseRow) database.UUIDArray {
	return lo.Map(rows, func(row *leaseRow, _ int) uuid.UUID { return row.ID })
}
