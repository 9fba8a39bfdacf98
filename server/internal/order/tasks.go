package order

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/professional"
	"ulofix/server/internal/task"
)

const (
	notifySuppliersTask task.Name = "notify_nearby_suppliers"

	maxNotifiedSuppliers = 50
	// requestLifetime is how long a request with no sent quote stays in suppliers' feeds.
	requestLifetime = 30 * 24 * time.Hour

	// A request for delivery to a job that its buyer did not win can be neither attached nor ordered.
	isJobLostCondition = `is_delivered_to_job AND EXISTS (
		SELECT FROM jobs WHERE jobs.id = job_id AND jobs.status NOT IN ('open', 'quoted')
			AND buyer_id IS DISTINCT FROM artisan_id AND buyer_id IS DISTINCT FROM occupant_id
			AND NOT EXISTS (SELECT FROM property_access WHERE property_id = jobs.property_id AND user_id = buyer_id))`
)

// ListTasks returns the background tasks of this package.
func (s *Service) ListTasks() []task.Definition {
	return []task.Definition{
		s.defineSweep(notifySuppliersTask, time.Minute, queryUnannouncedRequests, notifyNearbySuppliers),
		s.defineSweep("expire_supplier_quotes", time.Minute, queryLapsedQuotes, expireQuote),
		s.defineSweep("close_stale_material_requests", 10*time.Minute, queryStaleRequests, closeStaleRequest),
	}
}

func (s *Service) defineSweep(name task.Name, interval time.Duration, queryDueRows func(*database.Session) *gorm.DB, command func(*database.Session, uuid.UUID) error) task.Definition {
	return task.Definition{Name: name, Interval: interval, Run: func(ctx context.Context) error {
		return task.SweepRows(ctx, s.DB, queryDueRows(s.DB.NewSession(ctx)), "id", command)
	}}
}

func queryUnannouncedRequests(session *database.Session) *gorm.DB {
	return session.Model(&Request{}).Where("NOT are_suppliers_notified")
}

func notifyNearbySuppliers(tx *database.Session, requestID uuid.UUID) error {
	claim := queryUnannouncedRequests(tx).Where("id = ?", requestID).Update("are_suppliers_notified", true)
	if claim.RowsAffected == 0 {
		return claim.Error
	}
	request, err := getRequest(tx, requestID)
	if err != nil || !request.isOpen() {
		return err
	}
	supplierIDs, err := professional.ListNearestIDs(tx, api.ProfessionalKindSupplier, nil, request.getMatchingPoint(), maxNotifiedSuppliers)
	if err != nil {
		return err
	}
	invitedIDs, err := request.listInvitedIDs(tx)
	if err != nil {
		return err
	}
	return request.notifyUsers(tx, buildNearbyRequestMessage(request), lo.Without(supplierIDs, append(invitedIDs, request.BuyerID)...)...)
}

func queryLapsedQuotes(session *database.Session) *gorm.DB {
	return session.Model(&Quote{}).Where("status = 'sent' AND valid_until < ?", session.GetToday())
}

func expireQuote(tx *database.Session, quoteID uuid.UUID) error {
	locked, err := lockQuote(tx, quoteID)
	if err != nil {
		return err
	}
	if !locked.quote.hasLapsed(tx.GetToday()) || locked.pending.isPayableForQuote(quoteID, tx.Now) {
		return nil
	}
	return locked.removeQuote(tx, api.QuoteStatusExpired)
}

func queryStaleRequests(session *database.Session) *gorm.DB {
	return session.Model(&Request{}).Where(isOpenCondition).
		Where("(quote_count = 0 AND created_at < ?) OR ("+isJobLostCondition+")", session.Now.Add(-requestLifetime))
}

func closeStaleRequest(tx *database.Session, requestID uuid.UUID) error {
	if _, err := lockRequest(tx, requestID); err != nil {
		return err
	}
	request, isStale, err := database.FindRow[Request](queryStaleRequests(tx).Where("id = ?", requestID))
	if !isStale {
		return err
	}
	if err := request.cancelRequest(tx); err != nil {
		return err
	}
	return request.notifyUsers(tx, buildStaleRequestMessage(request), request.BuyerID)
}
