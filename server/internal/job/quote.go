package job

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/database"
)

var quoteKind = offerKind{
	label:         "Quote",
	approvedEvent: api.JobEventKindQuoteApproved,
	rejectedEvent: api.JobEventKindQuoteRejected,
	notFoundError: apperror.NewNotFound("quote_not_found", "We could not find that quote."),
}

// Quote is an artisan's price for a job. Its lines never change: to revise it, withdraw and send again.
type Quote struct {
	Offer
	Days int
	// ValidUntil is the last day, in Africa/Lagos, on which the quote can be accepted.
	ValidUntil      calendar.Date
	SupplierQuoteID *uuid.UUID
	SupplierID      *uuid.UUID
	// PaySupplier means that the supplier's lines are paid into an order's escrow, not the artisan's.
	PaySupplier bool
}

func (*Quote) getKind() offerKind { return quoteKind }

func (q *Quote) isPastValidity(today calendar.Date) bool { return today.After(q.ValidUntil) }

// ApproveQuote lets the requester pay quoteID. Above the spending limit only the owner may approve.
func (s *Service) ApproveQuote(ctx context.Context, userID, quoteID uuid.UUID) (api.Quote, error) {
	return s.runQuoteCommand(ctx, userID, quoteID, api.QuoteActionApprove, approveOffer)
}

// RejectQuote declines quoteID with reason and closes its checkout.
func (s *Service) RejectQuote(ctx context.Context, userID, quoteID uuid.UUID, reason string) (api.Quote, error) {
	return s.runQuoteCommand(ctx, userID, quoteID, api.QuoteActionReject, buildRejectCommand(reason))
}

// WithdrawQuote withdraws the caller's own quote, unless it is being paid.
func (s *Service) WithdrawQuote(ctx context.Context, userID, quoteID uuid.UUID) (api.Quote, error) {
	return s.runQuoteCommand(ctx, userID, quoteID, api.QuoteActionWithdraw, withdrawOffer)
}

func (s *Service) runQuoteCommand(ctx context.Context, userID, quoteID uuid.UUID, action api.QuoteAction, command offerCommand) (api.Quote, error) {
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.Quote, error) {
		var quote Quote
		view, err := lockOffer(tx, userID, quoteID, action, &quote)
		if err != nil {
			return api.Quote{}, err
		}
		if err := command(tx, view, &quote); err != nil {
			return api.Quote{}, err
		}
		return view.getQuote(tx, quoteID)
	})
}

// WithdrawArtisanQuotes withdraws every sent quote of artisanID and closes their checkouts.
func WithdrawArtisanQuotes(tx *database.Session, artisanID uuid.UUID) error {
	var jobIDs []uuid.UUID
	err := tx.Model(&Quote{}).Where("artisan_id = ? AND status = 'sent'", artisanID).Order("job_id").Pluck("job_id", &jobIDs).Error
	if err != nil {
		return fmt.Errorf("list sent quotes of artisan %s: %w", artisanID, err)
	}
	for _, jobID := range jobIDs {
		if err := withdrawSentQuote(tx, jobID, artisanID); err != nil {
			return err
		}
	}
	return nil
}

func withdrawSentQuote(tx *database.Session, jobID, artisanID uuid.UUID) error {
	locked, err := LockJob(tx, jobID)
	if err != nil {
		return err
	}
	quote, found, err := database.FindRow[Quote](tx.Where("job_id = ? AND artisan_id = ? AND status = 'sent'", jobID, artisanID))
	if !found {
		return err
	}
	return locked.recordWithdrawal(tx, quote)
}

// expireQuotes expires the sent quotes of jobID that can no longer be accepted and are not being paid:
// those past their validity, and those that would pay a supplier whose own quote has ended.
func expireQuotes(tx *database.Session, jobID uuid.UUID) error {
	locked, err := LockJob(tx, jobID)
	if err != nil {
		return err
	}
	var quotes []*Quote
	if err := selectLapsedQuotes(tx).Where("job_id = ?", jobID).Find(&quotes).Error; err != nil || len(quotes) == 0 {
		return err
	}
	for _, quote := range quotes {
		if err := locked.closeOffer(tx, quote, api.QuoteStatusExpired); err != nil {
			return err
		}
	}
	return locked.publishChange(tx, uuid.Nil, notice{
		selectRecipients: selectUsers(lo.Map(quotes, func(quote *Quote, _ int) uuid.UUID { return quote.ArtisanID })...),
		kind:             api.NotificationKindQuote,
		title:            "Your quote expired",
		body:             "the job is still open, so you can send a new one.",
	})
}

func selectLapsedQuotes(session *database.Session) *gorm.DB {
	return session.Model(&Quote{}).Where(`status = 'sent'
		AND (valid_until < ? OR pay_supplier AND (SELECT status FROM supplier_quotes WHERE id = supplier_quote_id) <> 'sent')
		AND NOT EXISTS (
			SELECT FROM checkouts
			WHERE parent_id = quotes.job_id AND source_id = quotes.id AND checkouts.status = 'open' AND expires_at > ?)`,
		session.GetToday(), session.Now)
}

// declineSentQuotes returns the artisans whose quotes it declined. The caller resets QuoteCount.
func (j *Job) declineSentQuotes(tx *database.Session) ([]uuid.UUID, error) {
	var artisanIDs []uuid.UUID
	err := tx.Raw("UPDATE quotes SET status = 'declined' WHERE job_id = ? AND status = 'sent' RETURNING artisan_id", j.ID).
		Find(&artisanIDs).Error
	if err != nil {
		return nil, fmt.Errorf("decline quotes of job %s: %w", j.ID, err)
	}
	return artisanIDs, nil
}
