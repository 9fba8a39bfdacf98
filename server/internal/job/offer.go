package job

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/money"
)

var (
	errApprovalRequired      = apperror.NewForbidden("approval_required", "Your landlord or property manager must approve this before it is paid.")
	errOwnerApprovalRequired = apperror.NewForbidden("owner_approval_required", "This is above the property's spending limit, so the owner must approve it.")
	errNotPayer              = apperror.NewForbidden("not_payer", "Someone else pays for this job.")

	errApprovalNotNeeded = apperror.NewConflict("approval_not_needed", "This needs no further approval.")
	errCheckoutOpen      = apperror.NewConflict("checkout_open", "The client is paying for this now, so it cannot be withdrawn.")

	errorByOfferStatus = map[api.QuoteStatus]error{
		api.QuoteStatusAccepted:  apperror.NewConflict("quote_already_accepted", "This has already been paid for."),
		api.QuoteStatusDeclined:  apperror.NewConflict("quote_declined", "This has been declined."),
		api.QuoteStatusExpired:   apperror.NewConflict("quote_expired", "This has expired. The artisan can send a new one."),
		api.QuoteStatusWithdrawn: apperror.NewConflict("quote_withdrawn", "This has been withdrawn."),
	}
)

var offerActions = []api.QuoteAction{api.QuoteActionAccept, api.QuoteActionApprove, api.QuoteActionReject, api.QuoteActionWithdraw}

// Offer is what a quote and a change order share: priced lines that the client's side approves and pays for.
type Offer struct {
	ID         uuid.UUID
	JobID      uuid.UUID
	ArtisanID  uuid.UUID
	Items      []api.QuoteItem `gorm:"serializer:json"`
	LabourKobo money.Kobo
	TotalKobo  money.Kobo
	// Status is accepted only once the offer is paid.
	Status          api.QuoteStatus
	ApprovedBy      *uuid.UUID
	RejectionReason *string
	CreatedAt       time.Time
}

// offerModel is a *Quote or a *ChangeOrder.
type offerModel interface {
	getOffer() *Offer
	getKind() offerKind
	isPastValidity(today calendar.Date) bool
}

// offerKind is how the timeline and users name one kind of offer.
type offerKind struct {
	label         string
	approvedEvent api.JobEventKind
	rejectedEvent api.JobEventKind
	notFoundError error
}

func (o *Offer) getOffer() *Offer { return o }

// getOfferStatus reports a quote past its validity as expired, without waiting for the sweep.
func (v *View) getOfferStatus(model offerModel, today calendar.Date) api.QuoteStatus {
	offer := model.getOffer()
	if offer.Status == api.QuoteStatusSent && model.isPastValidity(today) && !v.isInCheckout(offer) {
		return api.QuoteStatusExpired
	}
	return offer.Status
}

func (v *View) isInCheckout(offer *Offer) bool { return isSameID(v.CheckoutSourceID, offer.ID) }

// getApprovalState applies the current spending limit, so lowering it voids a manager's unpaid approval.
func (v *View) getApprovalState(offer *Offer) api.ApprovalState {
	switch {
	case v.OwnerID == nil:
		return api.ApprovalStateNotRequired
	case v.exceedsSpendingLimit(offer) && !isSameID(offer.ApprovedBy, *v.OwnerID):
		return api.ApprovalStateAwaitingOwner
	case offer.ApprovedBy == nil:
		return api.ApprovalStateAwaitingApprover
	default:
		return api.ApprovalStateApproved
	}
}

func (v *View) exceedsSpendingLimit(offer *Offer) bool {
	if v.SpendingLimitKobo == nil || offer.Status != api.QuoteStatusSent {
		return false
	}
	totalKobo := offer.TotalKobo
	if v.funding != nil {
		totalKobo += v.funding.JobTotalKobo
	}
	return totalKobo > *v.SpendingLimitKobo
}

// getVisibleApprovalState keeps an artisan from finding the spending limit by trying totals.
func (v *View) getVisibleApprovalState(offer *Offer) api.ApprovalState {
	state := v.getApprovalState(offer)
	if state == api.ApprovalStateAwaitingOwner && !v.isClientSide() {
		return api.ApprovalStateAwaitingApprover
	}
	return state
}

func (v *View) isAwaitingApproval(offer *Offer) bool {
	state := v.getApprovalState(offer)
	return state == api.ApprovalStateAwaitingApprover || state == api.ApprovalStateAwaitingOwner
}

// authorizeOfferAction returns a 403 if the user may not take action on model, or a 409 if not now.
func (v *View) authorizeOfferAction(model offerModel, action api.QuoteAction, today calendar.Date) error {
	offer := model.getOffer()
	if err := v.checkOfferPermission(offer, action); err != nil {
		return err
	}
	if status := v.getOfferStatus(model, today); status != api.QuoteStatusSent {
		return errorByOfferStatus[status]
	}
	switch {
	case action == api.QuoteActionWithdraw && v.isInCheckout(offer):
		return errCheckoutOpen
	case action == api.QuoteActionApprove && !v.isAwaitingApproval(offer):
		return errApprovalNotNeeded
	case action == api.QuoteActionApprove || action == api.QuoteActionAccept:
		return v.checkApprovalAuthority(offer)
	default:
		return nil
	}
}

func (v *View) checkOfferPermission(offer *Offer, action api.QuoteAction) error {
	isAuthor := offer.ArtisanID == v.UserID
	switch {
	// Its author may withdraw an offer and do nothing else, even after joining the property's team.
	case isAuthor != (action == api.QuoteActionWithdraw):
		return errNotPermitted
	case action == api.QuoteActionAccept && !v.canPay():
		return errNotPayer
	case action == api.QuoteActionApprove && !v.IsApprover:
		return errNotApprover
	case action == api.QuoteActionReject && !v.canRejectOffer():
		return errNotApprover
	default:
		return nil
	}
}

// checkApprovalAuthority passes if offer needs no approval, or one that the user can give.
func (v *View) checkApprovalAuthority(offer *Offer) error {
	switch state := v.getApprovalState(offer); {
	case state == api.ApprovalStateAwaitingOwner && !v.isOwner():
		return errOwnerApprovalRequired
	case state == api.ApprovalStateAwaitingApprover && !v.IsApprover:
		return errApprovalRequired
	default:
		return nil
	}
}

func (v *View) listOfferActions(model offerModel, today calendar.Date) []api.QuoteAction {
	return lo.Filter(offerActions, func(action api.QuoteAction, _ int) bool {
		return v.authorizeOfferAction(model, action, today) == nil
	})
}
