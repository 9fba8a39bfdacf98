package job

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/money"
)

// offerCommand changes an offer whose job is locked and whose action is authorized.
type offerCommand func(tx *database.Session, view *View, model offerModel) error

// lockOffer locks the job of offerID, reads the offer into model, and authorizes action on it.
// An artisan sees only their own offers.
func lockOffer(tx *database.Session, userID, offerID uuid.UUID, action api.QuoteAction, model offerModel) (*View, error) {
	notFoundError := model.getKind().notFoundError
	view, err := lockViewOfRow(tx, userID, offerID, model, notFoundError)
	if err != nil {
		return nil, err
	}
	if !view.isClientSide() && model.getOffer().ArtisanID != userID {
		return nil, notFoundError
	}
	return view, view.authorizeOfferAction(model, action, tx.GetToday())
}

func approveOffer(tx *database.Session, view *View, model offerModel) error {
	payerID := view.RequesterID
	if view.funding != nil {
		payerID = view.funding.PayerID
	}
	return recordApproval(tx, view, model, notice{
		selectRecipients: func(members audience) []uuid.UUID { return lo.Intersect(members.viewerIDs, []uuid.UUID{payerID}) },
		kind:             api.NotificationKindApproval,
		title:            model.getKind().label + " approved",
		body:             money.FormatNaira(model.getOffer().TotalKobo) + " can now be paid into escrow.",
		sendPush:         true,
	})
}

func recordApproval(tx *database.Session, view *View, model offerModel, notices ...notice) error {
	offer := model.getOffer()
	offer.ApprovedBy = &view.UserID
	if err := tx.Select("approved_by").Updates(model).Error; err != nil {
		return fmt.Errorf("approve offer %s: %w", offer.ID, err)
	}
	return view.recordEvent(tx, Event{Kind: model.getKind().approvedEvent, ActorID: &view.UserID, AmountKobo: &offer.TotalKobo}, notices...)
}

func buildRejectCommand(reason string) offerCommand {
	return func(tx *database.Session, view *View, model offerModel) error {
		offer, kind := model.getOffer(), model.getKind()
		offer.RejectionReason = trimOptionalText(&reason)
		if err := view.closeOffer(tx, model, api.QuoteStatusDeclined); err != nil {
			return err
		}
		event := Event{Kind: kind.rejectedEvent, ActorID: &view.UserID, Note: offer.RejectionReason, AmountKobo: &offer.TotalKobo}
		return view.recordEvent(tx, event, notice{
			selectRecipients: selectUsers(offer.ArtisanID),
			kind:             api.NotificationKindQuote,
			title:            kind.label + " declined",
			body:             "open the job to see why.",
			sendPush:         true,
		})
	}
}

func withdrawOffer(tx *database.Session, view *View, model offerModel) error {
	return view.recordWithdrawal(tx, model)
}

func (j *Job) recordWithdrawal(tx *database.Session, model offerModel) error {
	if err := j.closeOffer(tx, model, api.QuoteStatusWithdrawn); err != nil {
		return err
	}
	return j.publishChange(tx, model.getOffer().ArtisanID, notice{
		selectRecipients: selectHirers,
		kind:             api.NotificationKindQuote,
		title:            model.getKind().label + " withdrawn",
		body:             "the price of " + money.FormatNaira(model.getOffer().TotalKobo) + " is no longer on offer.",
	})
}

// closeOffer ends a sent offer unpaid, together with its checkout.
func (j *Job) closeOffer(tx *database.Session, model offerModel, status api.QuoteStatus) error {
	offer := model.getOffer()
	checkout, found, err := escrow.FindOpenCheckout(tx, api.RefTypeJob, j.ID)
	if err != nil {
		return err
	}
	if found && checkout.SourceID == offer.ID {
		if err := closeCheckout(tx, checkout); err != nil {
			return err
		}
	}
	offer.Status = status
	if err := tx.Select("status", "rejection_reason").Updates(model).Error; err != nil {
		return fmt.Errorf("mark offer %s as %s: %w", offer.ID, status, err)
	}
	if _, isQuote := model.(*Quote); isQuote {
		return j.addToQuoteCount(tx, -1)
	}
	return nil
}
