package job

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/money"
	"ulofix/server/internal/order"
	"ulofix/server/internal/professional"
	"ulofix/server/internal/user"
)

const (
	maxSentQuotesPerJob = 10
	// maxQuotesPerArtisan counts an artisan's quotes on one job in every status.
	maxQuotesPerArtisan = 20
)

var (
	errClosedToQuotes = apperror.NewConflict("job_not_open", "This job is no longer open for quotes.")
	errAlreadyQuoted  = apperror.NewConflict("quote_already_sent", "You have already quoted on this job. Withdraw that quote to send another.")
	errQuoteLimit     = apperror.NewConflict("quote_limit_reached",
		fmt.Sprintf("This job already has %d quotes.", maxSentQuotesPerJob))
	errRevisionLimit = apperror.NewConflict("revision_limit_reached",
		fmt.Sprintf("You can send up to %d quotes on one job.", maxQuotesPerArtisan))

	errValidUntilPast        = apperror.NewInvalidField("valid_until_past", "valid_until", "Choose today or a later date.")
	errSupplierQuoteRequired = apperror.NewInvalidField("supplier_quote_required", "pay_supplier", "Attach a supplier's quote to have them paid from escrow.")
)

// CreateQuote sends a quote from a verified artisan who is matched to jobID. A replay returns the stored quote.
func (s *Service) CreateQuote(ctx context.Context, artisanID, jobID uuid.UUID, request api.CreateQuoteRequest) (api.Quote, error) {
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.Quote, error) {
		if _, err := user.LockActiveUser(tx, artisanID); err != nil {
			return api.Quote{}, err
		}
		if _, err := professional.LockVerifiedProfile(tx, artisanID, api.ProfessionalKindArtisan); err != nil {
			return api.Quote{}, err
		}
		view, err := lockView(tx, artisanID, jobID)
		if err != nil {
			return api.Quote{}, err
		}
		if err := view.sendQuote(tx, request); err != nil {
			return api.Quote{}, err
		}
		return view.getQuote(tx, request.ID)
	})
}

func (v *View) sendQuote(tx *database.Session, request api.CreateQuoteRequest) error {
	offer, err := v.buildOffer(request.ID, request.Items, tx.Now)
	if err != nil {
		return err
	}
	quote := &Quote{
		Offer:           offer,
		Days:            request.Days,
		ValidUntil:      request.ValidUntil,
		SupplierQuoteID: request.SupplierQuoteID,
		PaySupplier:     lo.FromPtr(request.PaySupplier),
	}
	if _, isReplay, err := findReplay(tx, quote.ID, quote.isReplayOf); err != nil || isReplay {
		return err
	}
	if err := v.authorizeAction(api.JobActionSendQuote); err != nil {
		return err
	}
	if quote.isPastValidity(tx.GetToday()) {
		return errValidUntilPast
	}
	if err := quote.attachSupplierQuote(tx); err != nil {
		return err
	}
	return v.insertQuote(tx, quote)
}

func (j *Job) insertQuote(tx *database.Session, quote *Quote) error {
	if err := insertRow(tx, quote); err != nil {
		return err
	}
	if err := j.addToQuoteCount(tx, 1); err != nil {
		return err
	}
	return j.publishChange(tx, quote.ArtisanID, notice{
		selectRecipients: selectHirers,
		kind:             api.NotificationKindQuote,
		title:            "New quote",
		body:             "an artisan quoted " + money.FormatNaira(quote.TotalKobo) + ".",
		sendPush:         true,
	})
}

// isReplayOf ignores the validity of a quote that pays its supplier, which attachSupplierQuote may shorten.
func (q *Quote) isReplayOf(stored *Quote) bool {
	return q.hasSameInput(&stored.Offer) && q.Days == stored.Days && q.PaySupplier == stored.PaySupplier &&
		lo.FromPtr(q.SupplierQuoteID) == lo.FromPtr(stored.SupplierQuoteID) &&
		(q.PaySupplier || q.ValidUntil == stored.ValidUntil)
}

func (q *Quote) attachSupplierQuote(session *database.Session) error {
	if q.SupplierQuoteID == nil {
		if q.PaySupplier {
			return errSupplierQuoteRequired
		}
		return nil
	}
	attached, err := order.GetAttachableQuote(session, q.ArtisanID, q.JobID, *q.SupplierQuoteID)
	if err != nil {
		return err
	}
	q.SupplierID = &attached.SupplierID
	// Acceptance places the order, so it must come while the supplier's price still holds.
	if q.PaySupplier && attached.ValidUntil.Before(q.ValidUntil) {
		q.ValidUntil = attached.ValidUntil
	}
	return q.appendItems(attached.Items)
}

func (v *View) checkQuoteLimits() error {
	switch {
	case slices.Contains(v.OwnQuoteStatuses, api.QuoteStatusSent):
		return errAlreadyQuoted
	case v.QuoteCount >= maxSentQuotesPerJob:
		return errQuoteLimit
	case len(v.OwnQuoteStatuses) >= maxQuotesPerArtisan:
		return errRevisionLimit
	default:
		return nil
	}
}
