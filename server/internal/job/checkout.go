package job

import (
	"time"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/order"
	"ulofix/server/internal/property"
	"ulofix/server/internal/user"
)

var errArtisanIsApprover = apperror.NewConflict("artisan_is_approver", "This artisan now manages the property, so their quote cannot be accepted.")

// OpenQuoteCheckout accepts quoteID for userID. On a retry it returns their checkout while that is
// still payable. Otherwise it closes the job's open checkout, and creates an escrow and a checkout
// that lasts for duration.
func OpenQuoteCheckout(tx *database.Session, userID, quoteID uuid.UUID, duration time.Duration) (*escrow.Checkout, error) {
	var quote Quote
	return openOfferCheckout(tx, userID, quoteID, duration, &quote, func(view *View) (escrow.Checkout, error) {
		return view.createQuoteEscrows(tx, &quote)
	})
}

// OpenChangeOrderCheckout is OpenQuoteCheckout for a change order, which only the job's payer
// may accept and which pays into the job's existing escrow.
func OpenChangeOrderCheckout(tx *database.Session, userID, changeOrderID uuid.UUID, duration time.Duration) (*escrow.Checkout, error) {
	return openOfferCheckout(tx, userID, changeOrderID, duration, &ChangeOrder{}, func(view *View) (escrow.Checkout, error) {
		return escrow.Checkout{Purpose: api.CheckoutPurposeChangeOrder, EscrowID: view.funding.ID}, nil
	})
}

// openOfferCheckout calls prepareTerms for the purpose and the escrows of a new checkout.
func openOfferCheckout(
	tx *database.Session, userID, offerID uuid.UUID, duration time.Duration,
	model offerModel, prepareTerms func(*View) (escrow.Checkout, error),
) (*escrow.Checkout, error) {
	view, err := acceptOffer(tx, userID, offerID, model)
	if err != nil {
		return nil, err
	}
	current, found, err := escrow.FindOpenCheckout(tx, api.RefTypeJob, view.ID)
	if err != nil {
		return nil, err
	}
	if found {
		if current.IsPayable(tx.Now) && current.SourceID == offerID && current.PayerID == userID {
			return current, nil
		}
		if err := closeCheckout(tx, current); err != nil {
			return nil, err
		}
	}

	terms, err := prepareTerms(view)
	if err != nil {
		return nil, err
	}
	terms.ParentID, terms.SourceID, terms.PayerID, terms.AmountKobo = view.ID, offerID, userID, model.getOffer().TotalKobo
	if err := view.publishChange(tx, userID); err != nil {
		return nil, err
	}
	return escrow.OpenCheckout(tx, terms, duration)
}

// acceptOffer locks and authorizes an acceptance. An approver's own acceptance is their approval.
func acceptOffer(tx *database.Session, userID, offerID uuid.UUID, model offerModel) (*View, error) {
	if _, err := user.LockActiveUser(tx, userID); err != nil {
		return nil, err
	}
	view, err := lockOffer(tx, userID, offerID, api.QuoteActionAccept, model)
	if err != nil {
		return nil, err
	}
	if offer := model.getOffer(); view.IsApprover && (offer.ApprovedBy == nil || view.isAwaitingApproval(offer)) {
		return view, recordApproval(tx, view, model)
	}
	return view, nil
}

// createQuoteEscrows creates the artisan's escrow and, for a supplier paid from escrow, the order's.
func (v *View) createQuoteEscrows(tx *database.Session, quote *Quote) (escrow.Checkout, error) {
	terms := escrow.Checkout{Purpose: api.CheckoutPurposeQuote}
	if err := v.checkArtisanIsNotApprover(tx, quote.ArtisanID); err != nil {
		return terms, err
	}
	artisanKobo := quote.TotalKobo
	if quote.PaySupplier {
		supplierEscrow, err := order.ReserveJobOrder(tx, order.JobOrderTerms{
			JobID:            v.ID,
			SupplierQuoteID:  *quote.SupplierQuoteID,
			PayerID:          v.UserID,
			IsPaidByApprover: v.IsApprover,
		})
		if err != nil {
			return terms, err
		}
		terms.SupplierEscrowID = &supplierEscrow.ID
		artisanKobo -= supplierEscrow.AmountKobo
	}
	created, err := escrow.CreateEscrow(tx, escrow.Escrow{
		RefType:          api.RefTypeJob,
		RefID:            v.ID,
		JobID:            &v.ID,
		Title:            v.Title,
		PayerID:          v.UserID,
		PayeeID:          quote.ArtisanID,
		IsPaidByApprover: v.IsApprover,
		AmountKobo:       artisanKobo,
	})
	if err != nil {
		return terms, err
	}
	terms.EscrowID = created.ID
	return terms, nil
}

// checkArtisanIsNotApprover covers an artisan who joined the property's team after quoting.
func (j *Job) checkArtisanIsNotApprover(session *database.Session, artisanID uuid.UUID) error {
	if j.PropertyID == nil {
		return nil
	}
	access, _, err := property.FindAccess(session, artisanID, *j.PropertyID)
	if access.IsApprover {
		return errArtisanIsApprover
	}
	return err
}

func (j *Job) closeOpenCheckout(tx *database.Session) error {
	checkout, found, err := escrow.FindOpenCheckout(tx, api.RefTypeJob, j.ID)
	if !found {
		return err
	}
	return closeCheckout(tx, checkout)
}

// closeCheckout ends checkout unpaid and returns the stock that it reserved.
func closeCheckout(tx *database.Session, checkout *escrow.Checkout) error {
	if checkout.SupplierEscrowID != nil {
		if err := order.ExpireJobOrder(tx, *checkout.SupplierEscrowID); err != nil {
			return err
		}
	}
	return checkout.MarkClosed(tx)
}
