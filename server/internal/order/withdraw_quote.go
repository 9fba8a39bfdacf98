package order

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/database"
)

// WithdrawQuote withdraws a sent quote of supplierID, unless a checkout is open on it.
func (s *Service) WithdrawQuote(ctx context.Context, supplierID, quoteID uuid.UUID) (api.SupplierQuote, error) {
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.SupplierQuote, error) {
		locked, err := lockQuote(tx, quoteID)
		if err != nil {
			return api.SupplierQuote{}, err
		}
		if err := locked.authorizeWithdrawal(supplierID, tx.Now); err != nil {
			return api.SupplierQuote{}, err
		}
		if err := locked.removeQuote(tx, api.QuoteStatusWithdrawn); err != nil {
			return api.SupplierQuote{}, err
		}
		return describeOwnQuote(tx, locked.quote, pendingOrder{})
	})
}

func (l *lockedQuote) authorizeWithdrawal(userID uuid.UUID, now time.Time) error {
	if userID == l.request.BuyerID {
		return errNotQuoteAuthor
	}
	if userID != l.quote.SupplierID {
		return errQuoteNotFound
	}
	return l.quote.checkWithdrawable(l.pending, now)
}

func (q *Quote) checkWithdrawable(pending pendingOrder, now time.Time) error {
	if pending.isPayableForQuote(q.ID, now) {
		return errPaymentInProgress
	}
	if q.Status != api.QuoteStatusSent || q.hasLapsed(calendar.GetLagosDate(now)) {
		return errQuoteUnavailable
	}
	return nil
}

// WithdrawSupplierQuotes withdraws every sent quote of supplierID and closes the checkouts open on them.
func WithdrawSupplierQuotes(tx *database.Session, supplierID uuid.UUID) error {
	var quoteIDs []uuid.UUID
	err := tx.Model(&Quote{}).Where("supplier_id = ? AND status = 'sent'", supplierID).Order("request_id").Pluck("id", &quoteIDs).Error
	if err != nil {
		return fmt.Errorf("list sent quotes of supplier %s: %w", supplierID, err)
	}
	for _, quoteID := range quoteIDs {
		locked, err := lockQuote(tx, quoteID)
		if err != nil {
			return err
		}
		if locked.quote.Status != api.QuoteStatusSent {
			continue
		}
		if err := locked.removeQuote(tx, api.QuoteStatusWithdrawn); err != nil {
			return err
		}
	}
	return nil
}

// removeQuote ends a sent quote as withdrawn or expired, with any checkout that is open on it.
func (l *lockedQuote) removeQuote(tx *database.Session, status api.QuoteStatus) error {
	if l.pending.isForQuote(l.quote.ID) {
		if err := l.pending.closeCheckout(tx); err != nil {
			return err
		}
	}
	if err := endQuote(tx, l.quote.ID, status); err != nil {
		return err
	}
	if err := l.request.setQuoteCount(tx, l.request.QuoteCount-1); err != nil {
		return err
	}
	return l.request.notifyUsers(tx, buildQuoteEndedMessage(l.request, status), l.request.BuyerID)
}
