// Package engagement finds the job or the order behind an escrow, for the workflows that both share.
package engagement

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/job"
	"ulofix/server/internal/money"
	"ulofix/server/internal/notification"
	"ulofix/server/internal/order"
)

// LoadEngagement returns the job or order of escrowID for reading.
func LoadEngagement(session *database.Session, escrowID uuid.UUID) (escrow.Engagement, error) {
	target, err := escrow.GetEscrow(session, escrowID)
	if err != nil {
		return nil, err
	}
	if target.RefType == api.RefTypeJob {
		return job.LoadEngagement(session, target)
	}
	return order.LoadEngagement(session, target)
}

// LockEngagement locks escrowID and everything above it in the lock order, except users.
func LockEngagement(tx *database.Session, escrowID uuid.UUID) (escrow.Engagement, error) {
	target, err := escrow.GetEscrow(tx, escrowID)
	if err != nil {
		return nil, err
	}
	if target.RefType == api.RefTypeJob {
		return job.LockEngagement(tx, target)
	}
	locked, err := order.LockEngagement(tx, target)
	if err != nil || target.JobID == nil {
		return locked, err
	}
	return jobFundedOrder{locked}, nil
}

// NotifyParties sends content to both sides, except to actorID. A nil actorID is an admin.
func NotifyParties(tx *database.Session, work escrow.Engagement, content notification.Content, actorID *uuid.UUID) error {
	clientIDs, err := work.ListClientIDs(tx)
	if err != nil {
		return err
	}
	content.PropertyID = work.GetPropertyID()
	partyIDs := append([]uuid.UUID{work.GetEscrow().PayeeID}, clientIDs...)
	return notification.NotifyUsers(tx, content, lo.Without(partyIDs, lo.FromPtr(actorID))...)
}

// jobFundedOrder is an order that a job's payment funded. Package order cannot import
// package job, so the job is told of a full refund here.
type jobFundedOrder struct {
	escrow.Engagement
}

func (o jobFundedOrder) SettleByAdmin(tx *database.Session, refundKobo money.Kobo) error {
	if err := o.Engagement.SettleByAdmin(tx, refundKobo); err != nil {
		return err
	}
	if o.GetEscrow().Status != api.EscrowStatusRefunded {
		return nil
	}
	return job.RecordMaterialsRefund(tx, *o.GetEscrow().JobID, refundKobo)
}
