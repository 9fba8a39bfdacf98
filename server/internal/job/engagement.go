package job

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/money"
	"ulofix/server/internal/property"
)

// engagement is a job together with one of its escrows, funded or not.
type engagement struct {
	*Job
	payment *escrow.Escrow
}

// LockEngagement locks the property, the job and then the escrow of unlocked.
func LockEngagement(tx *database.Session, unlocked *escrow.Escrow) (escrow.Engagement, error) {
	locked, err := LockJob(tx, unlocked.RefID)
	if err != nil {
		return nil, err
	}
	payment, err := escrow.LockEscrow(tx, unlocked.ID)
	if err != nil {
		return nil, err
	}
	return &engagement{Job: locked, payment: payment}, nil
}

// LoadEngagement returns the job of payment for reading.
func LoadEngagement(session *database.Session, payment *escrow.Escrow) (escrow.Engagement, error) {
	loaded, err := GetJob(session, payment.RefID)
	if err != nil {
		return nil, err
	}
	return &engagement{Job: loaded, payment: payment}, nil
}

func (e *engagement) GetEscrow() *escrow.Escrow { return e.payment }

func (e *engagement) GetPropertyID() *uuid.UUID { return e.PropertyID }

func (e *engagement) GetPermissions(session *database.Session, userID uuid.UUID) (escrow.Permissions, error) {
	view, err := LoadView(session, userID, e.ID)
	switch {
	case errors.Is(err, ErrNotFound):
		return escrow.Permissions{}, escrow.ErrNotFound
	case err != nil:
		return escrow.Permissions{}, err
	case !view.isClientSide() && userID != e.payment.PayeeID:
		return escrow.Permissions{}, escrow.ErrNotFound
	case !isSameID(view.EscrowID, e.payment.ID):
		return escrow.Permissions{Side: view.getSide()}, nil
	}
	return escrow.Permissions{
		Side:            view.getSide(),
		CanRaiseDispute: view.isAllowed(api.JobActionRaiseDispute),
		CanRespond:      view.canDispute() && view.isDisputed(),
		CanRate:         view.isAllowed(api.JobActionRate),
		CanViewReceipt:  view.isAllowed(api.JobActionViewReceipt),
	}, nil
}

func (e *engagement) ListClientIDs(session *database.Session) ([]uuid.UUID, error) {
	members, err := e.loadAudience(session)
	return members.clientIDs, err
}

func (e *engagement) ListConfirmerIDs(session *database.Session) ([]uuid.UUID, error) {
	members, err := e.loadAudience(session)
	if e.payment.IsPaidByApprover {
		return members.approverIDs, err
	}
	return lo.Intersect(members.viewerIDs, []uuid.UUID{e.payment.PayerID}), err
}

func (e *engagement) GetScope(session *database.Session) (escrow.Scope, error) {
	scope := escrow.Scope{Description: e.Description, Address: e.Address, PhotoIDs: e.PhotoIDs, Items: []api.QuoteItem{}}
	if e.UnitID != nil {
		unit, err := property.GetUnit(session, *e.UnitID)
		if err != nil {
			return scope, err
		}
		scope.Address = unit.Label + ", " + e.Address
	}
	if !isSameID(e.EscrowID, e.payment.ID) {
		return scope, nil
	}
	var err error
	scope.Items, err = e.listEscrowedItems(session)
	return scope, err
}

// listEscrowedItems returns the lines that the artisan's escrow pays for.
func (j *Job) listEscrowedItems(session *database.Session) ([]api.QuoteItem, error) {
	quote, err := database.GetRow[Quote](session.Where("id = ?", j.AcceptedQuoteID), quoteKind.notFoundError)
	if err != nil {
		return nil, err
	}
	var changeOrders []ChangeOrder
	if err := session.Where("job_id = ? AND status = 'accepted'", j.ID).Order("created_at").Find(&changeOrders).Error; err != nil {
		return nil, fmt.Errorf("list paid change orders of job %s: %w", j.ID, err)
	}
	items := lo.Ternary(quote.PaySupplier, quote.listOwnItems(), quote.Items)
	for _, changeOrder := range changeOrders {
		items = append(items, changeOrder.Items...)
	}
	return items, nil
}

func (e *engagement) CloseCheckout(tx *database.Session, checkout *escrow.Checkout) error {
	if err := closeCheckout(tx, checkout); err != nil {
		return err
	}
	return e.publishChange(tx, uuid.Nil)
}

func (e *engagement) MarkDisputed(tx *database.Session, actorID *uuid.UUID) error {
	if err := e.closeOpenRequests(tx, "A dispute was raised on this job."); err != nil {
		return err
	}
	if err := e.payment.MarkDisputed(tx); err != nil {
		return err
	}
	return e.recordEvent(tx, Event{Kind: api.JobEventKindDisputed, ActorID: actorID})
}

func (e *engagement) SettleByAdmin(tx *database.Session, refundKobo money.Kobo) error {
	event := Event{Kind: api.JobEventKindCompleted, AmountKobo: new(e.payment.GetBalance() - refundKobo)}
	if e.payment.Status == api.EscrowStatusDisputed {
		event = Event{Kind: api.JobEventKindDisputeResolved, AmountKobo: &refundKobo}
	}
	if err := e.settleEscrow(tx, e.payment, refundKobo); err != nil {
		return err
	}
	return e.recordEvent(tx, event)
}

func (e *engagement) MarkRated(tx *database.Session, side api.Side) error {
	if side == api.SideClient {
		if err := e.changeStatus(tx, api.JobStatusRated); err != nil {
			return err
		}
	}
	return e.publishChange(tx, uuid.Nil)
}
