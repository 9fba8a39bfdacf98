package job

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/database"
	"ulofix/server/internal/media"
	"ulofix/server/internal/money"
)

const maxChangeOrdersPerJob = 20

var (
	errChangeOrderAlreadyOpen = apperror.NewConflict("change_order_already_open", "A request for extra work is already waiting for the client. Withdraw it to send another.")
	errPayerUnavailable       = apperror.NewConflict("payer_unavailable", "The person who paid no longer handles this property, so extra work needs a new job.")
	errChangeOrderLimit       = apperror.NewConflict("change_order_limit_reached",
		fmt.Sprintf("A job can have up to %d requests for extra work.", maxChangeOrdersPerJob))
)

var changeOrderKind = offerKind{
	label:         "Extra work",
	approvedEvent: api.JobEventKindChangeOrderApproved,
	rejectedEvent: api.JobEventKindChangeOrderRejected,
	notFoundError: apperror.NewNotFound("change_order_not_found", "We could not find that extra work."),
}

// ChangeOrder is extra work on a funded job. It takes effect when it is paid into the job's escrow.
type ChangeOrder struct {
	Offer
	Reason  string
	PhotoID *uuid.UUID
}

func (*ChangeOrder) getKind() offerKind { return changeOrderKind }

func (*ChangeOrder) isPastValidity(calendar.Date) bool { return false }

// CreateChangeOrder proposes extra work as the hired artisan. A replay returns the stored change order.
func (s *Service) CreateChangeOrder(ctx context.Context, artisanID, jobID uuid.UUID, request api.CreateChangeOrderRequest) (api.ChangeOrder, error) {
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.ChangeOrder, error) {
		view, err := lockView(tx, artisanID, jobID)
		if err != nil {
			return api.ChangeOrder{}, err
		}
		changeOrder, err := view.proposeChangeOrder(tx, request)
		if err != nil {
			return api.ChangeOrder{}, err
		}
		return view.describeChangeOrder(changeOrder, s.Signer, tx.GetToday()), nil
	})
}

// ApproveChangeOrder lets the job's payer pay changeOrderID. It needs the same approval as a quote.
func (s *Service) ApproveChangeOrder(ctx context.Context, userID, changeOrderID uuid.UUID) (api.ChangeOrder, error) {
	return s.runChangeOrderCommand(ctx, userID, changeOrderID, api.QuoteActionApprove, approveOffer)
}

// RejectChangeOrder declines changeOrderID with reason and closes its checkout.
func (s *Service) RejectChangeOrder(ctx context.Context, userID, changeOrderID uuid.UUID, reason string) (api.ChangeOrder, error) {
	return s.runChangeOrderCommand(ctx, userID, changeOrderID, api.QuoteActionReject, buildRejectCommand(reason))
}

// WithdrawChangeOrder withdraws the caller's own change order, unless it is being paid.
func (s *Service) WithdrawChangeOrder(ctx context.Context, userID, changeOrderID uuid.UUID) (api.ChangeOrder, error) {
	return s.runChangeOrderCommand(ctx, userID, changeOrderID, api.QuoteActionWithdraw, withdrawOffer)
}

func (s *Service) runChangeOrderCommand(ctx context.Context, userID, changeOrderID uuid.UUID, action api.QuoteAction, command offerCommand) (api.ChangeOrder, error) {
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.ChangeOrder, error) {
		var changeOrder ChangeOrder
		view, err := lockOffer(tx, userID, changeOrderID, action, &changeOrder)
		if err != nil {
			return api.ChangeOrder{}, err
		}
		if err := command(tx, view, &changeOrder); err != nil {
			return api.ChangeOrder{}, err
		}
		return view.describeChangeOrder(&changeOrder, s.Signer, tx.GetToday()), nil
	})
}

func (v *View) proposeChangeOrder(tx *database.Session, request api.CreateChangeOrderRequest) (*ChangeOrder, error) {
	offer, err := v.buildOffer(request.ID, request.Items, tx.Now)
	if err != nil {
		return nil, err
	}
	changeOrder := &ChangeOrder{Offer: offer, Reason: strings.TrimSpace(request.Reason), PhotoID: &request.PhotoID}
	if stored, isReplay, err := findReplay(tx, request.ID, changeOrder.isReplayOf); err != nil || isReplay {
		return stored, err
	}
	if err := v.authorizeAction(api.JobActionProposeChangeOrder); err != nil {
		return nil, err
	}
	if err := media.AttachMedia(tx, v.UserID, api.MediaPurposePhoto, "photo_id", request.PhotoID); err != nil {
		return nil, err
	}
	if err := insertRow(tx, changeOrder); err != nil {
		return nil, err
	}
	event := Event{Kind: api.JobEventKindChangeOrderProposed, ActorID: &v.UserID, AmountKobo: &offer.TotalKobo}
	return changeOrder, v.recordEvent(tx, event, notice{
		selectRecipients: selectHirers,
		kind:             api.NotificationKindQuote,
		title:            "Extra work proposed",
		body:             "the artisan asks for " + money.FormatNaira(offer.TotalKobo) + " more. Open the job to see why.",
		sendPush:         true,
	})
}

func (c *ChangeOrder) isReplayOf(stored *ChangeOrder) bool {
	return c.hasSameInput(&stored.Offer) && c.Reason == stored.Reason && isSameID(stored.PhotoID, *c.PhotoID)
}

func (v *View) checkChangeOrderAvailable() error {
	switch {
	case v.funding.HasOpenChangeOrder:
		return errChangeOrderAlreadyOpen
	case !v.funding.PayerHasAccess:
		return errPayerUnavailable
	case v.funding.ChangeOrderCount >= maxChangeOrdersPerJob:
		return errChangeOrderLimit
	default:
		return nil
	}
}

func (j *Job) closeOpenChangeOrder(tx *database.Session, status api.QuoteStatus) error {
	changeOrder, found, err := database.FindRow[ChangeOrder](tx.Where("job_id = ? AND status = 'sent'", j.ID))
	if !found {
		return err
	}
	return j.closeOffer(tx, changeOrder, status)
}

func (v *View) listChangeOrders(session *database.Session, signer *media.Signer) ([]api.ChangeOrder, error) {
	if v.funding == nil || v.funding.ChangeOrderCount == 0 {
		return []api.ChangeOrder{}, nil
	}
	var changeOrders []*ChangeOrder
	err := session.Where("job_id = ?", v.ID).Order("created_at").Find(&changeOrders).Error
	return lo.Map(changeOrders, func(changeOrder *ChangeOrder, _ int) api.ChangeOrder {
		return v.describeChangeOrder(changeOrder, signer, session.GetToday())
	}), err
}

func (v *View) describeChangeOrder(changeOrder *ChangeOrder, signer *media.Signer, today calendar.Date) api.ChangeOrder {
	return api.ChangeOrder{
		ID:              changeOrder.ID,
		JobID:           changeOrder.JobID,
		Items:           changeOrder.Items,
		LabourKobo:      changeOrder.LabourKobo,
		MaterialsKobo:   changeOrder.TotalKobo - changeOrder.LabourKobo,
		TotalKobo:       changeOrder.TotalKobo,
		Reason:          changeOrder.Reason,
		Photo:           signer.SignOptionalMedia(changeOrder.PhotoID),
		Status:          changeOrder.Status,
		ApprovalState:   v.getVisibleApprovalState(&changeOrder.Offer),
		RejectionReason: changeOrder.RejectionReason,
		AllowedActions:  v.listOfferActions(changeOrder, today),
		CreatedAt:       changeOrder.CreatedAt,
	}
}
