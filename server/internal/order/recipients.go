package order

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/deeplink"
	"ulofix/server/internal/notification"
	"ulofix/server/internal/property"
	"ulofix/server/internal/realtime"
)

const jobClientIDsSQL = `
	SELECT occupant_id FROM jobs WHERE id = @job_id AND occupant_id IS NOT NULL
	UNION
	SELECT user_id FROM jobs JOIN property_access USING (property_id)
	WHERE jobs.id = @job_id AND (is_approver OR user_id = jobs.requester_id OR user_id = @payer_id)`

func (e *engagement) ListClientIDs(session *database.Session) ([]uuid.UUID, error) {
	if e.order.JobID == nil {
		return []uuid.UUID{e.order.BuyerID}, nil
	}
	var userIDs []uuid.UUID
	err := session.Raw(jobClientIDsSQL, map[string]any{"job_id": *e.order.JobID, "payer_id": e.order.BuyerID}).Find(&userIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list clients of order %s: %w", e.order.ID, err)
	}
	return userIDs, nil
}

func (e *engagement) ListConfirmerIDs(session *database.Session) ([]uuid.UUID, error) {
	if !e.escrow.IsPaidByApprover {
		return []uuid.UUID{e.order.BuyerID}, nil
	}
	return property.ListApproverIDs(session, *e.order.PropertyID)
}

// listRecipientIDs returns the clients, the supplier, and the artisan of an order that a job funded.
func (e *engagement) listRecipientIDs(session *database.Session) ([]uuid.UUID, error) {
	clientIDs, err := e.ListClientIDs(session)
	return lo.Uniq(append(clientIDs, e.order.SupplierID, e.request.BuyerID)), err
}

// publishStatus emits order:status to every recipient.
func (e *engagement) publishStatus(tx *database.Session) error {
	recipientIDs, err := e.listRecipientIDs(tx)
	realtime.PublishOrderStatus(tx, recipientIDs, e.order.ID, e.order.Status)
	return err
}

// announceChange emits order:status, and notifies the recipients on the buying side other than excludedIDs.
func (e *engagement) announceChange(tx *database.Session, content notification.Content, excludedIDs ...uuid.UUID) error {
	recipientIDs, err := e.listRecipientIDs(tx)
	if err != nil {
		return err
	}
	realtime.PublishOrderStatus(tx, recipientIDs, e.order.ID, e.order.Status)
	return e.notifyUsers(tx, content, lo.Without(lo.Without(recipientIDs, e.order.SupplierID), excludedIDs...)...)
}

// notifyUsers sends content to userIDs with a link to the order.
func (e *engagement) notifyUsers(tx *database.Session, content notification.Content, userIDs ...uuid.UUID) error {
	content.Kind = api.NotificationKindOrder
	content.Link = deeplink.BuildLink(deeplink.Order, e.order.ID)
	content.PropertyID = e.order.PropertyID
	return notification.NotifyUsers(tx, content, userIDs...)
}

// notifyUsers sends content to userIDs with a link to the request.
func (r *Request) notifyUsers(tx *database.Session, content notification.Content, userIDs ...uuid.UUID) error {
	content.Kind = api.NotificationKindOrder
	content.Link = deeplink.BuildLink(deeplink.MaterialRequest, r.ID)
	return notification.NotifyUsers(tx, content, userIDs...)
}
