package escrow

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/money"
)

const (
	maxOpenCheckouts = 20
	// A checkout for materials reserves a supplier's stock, so fewer are allowed.
	maxOpenMaterialCheckouts = 3
)

// ErrTooManyCheckouts reports a payer at either limit of open checkouts.
var ErrTooManyCheckouts = apperror.NewConflict("too_many_checkouts", "You have too many unfinished payments. Finish or cancel one first.")

// Checkout is the period in which a payer can pay AmountKobo into an escrow.
// The lock on its parent guards every change to it.
type Checkout struct {
	ID       uuid.UUID
	EscrowID uuid.UUID
	// SupplierEscrowID is the escrow of an order that the same payment funds.
	SupplierEscrowID *uuid.UUID
	// ParentID is the job or the material request, which has at most one open checkout.
	ParentID uuid.UUID
	Purpose  api.CheckoutPurpose
	// SourceID is the quote, change order or supplier quote.
	SourceID    uuid.UUID
	PayerID     uuid.UUID
	AmountKobo  money.Kobo
	Status      api.CheckoutStatus
	IsRestarted bool
	ExpiresAt   time.Time
	CreatedAt   time.Time
}

// GetCheckout returns checkoutID without checking who may see it.
func GetCheckout(session *database.Session, checkoutID uuid.UUID) (*Checkout, error) {
	return database.GetRow[Checkout](session.Where("id = ?", checkoutID), ErrNotFound)
}

// FindOpenCheckout returns the checkout with status open of a job (RefTypeJob) or a material
// request (RefTypeOrder). It may have expired since the last sweep: check IsPayable.
func FindOpenCheckout(session *database.Session, refType api.RefType, parentID uuid.UUID) (*Checkout, bool, error) {
	return database.FindRow[Checkout](session.Where(
		"parent_id = ? AND status = 'open' AND (purpose = 'supplier_quote') = ?", parentID, refType == api.RefTypeOrder))
}

// OpenCheckout stores terms as a checkout that lasts for duration.
// The caller holds the locks of the payer and the parent.
func OpenCheckout(tx *database.Session, terms Checkout, duration time.Duration) (*Checkout, error) {
	var openCheckouts []*Checkout
	err := tx.Where("payer_id = ? AND status = 'open' AND expires_at > ?", terms.PayerID, tx.Now).Find(&openCheckouts).Error
	if err != nil {
		return nil, fmt.Errorf("list open checkouts of user %s: %w", terms.PayerID, err)
	}
	openCheckouts = append(openCheckouts, &terms)
	if len(openCheckouts) > maxOpenCheckouts || lo.CountBy(openCheckouts, (*Checkout).reservesStock) > maxOpenMaterialCheckouts {
		return nil, ErrTooManyCheckouts
	}

	terms.ID = database.NewID()
	terms.Status = api.CheckoutStatusOpen
	terms.ExpiresAt = tx.Now.Add(duration)
	terms.CreatedAt = tx.Now
	if err := tx.Create(&terms).Error; err != nil {
		return nil, fmt.Errorf("open checkout for escrow %s: %w", terms.EscrowID, err)
	}
	return &terms, nil
}

// IsPayable reports whether a payment at now can fund the checkout.
func (c *Checkout) IsPayable(now time.Time) bool {
	return c.Status == api.CheckoutStatusOpen && now.Before(c.ExpiresAt)
}

// RestartOnce gives a payable checkout duration from now, unless it was restarted before.
func (c *Checkout) RestartOnce(tx *database.Session, duration time.Duration) error {
	if c.IsRestarted {
		return nil
	}
	return tx.Model(c).Updates(map[string]any{"is_restarted": true, "expires_at": tx.Now.Add(duration)}).Error
}

// MarkPaid ends the checkout after its deposit.
func (c *Checkout) MarkPaid(tx *database.Session) error {
	return c.endCheckout(tx, api.CheckoutStatusPaid)
}

// MarkClosed ends the checkout unpaid, and expires those of its escrows that were never funded.
func (c *Checkout) MarkClosed(tx *database.Session) error {
	if err := c.endCheckout(tx, api.CheckoutStatusClosed); err != nil {
		return err
	}
	return tx.Exec("UPDATE escrows SET status = 'expired' WHERE id IN (?, ?) AND status = 'pending_payment'",
		c.EscrowID, c.SupplierEscrowID).Error
}

func (c *Checkout) endCheckout(tx *database.Session, status api.CheckoutStatus) error {
	result := tx.Model(c).Where("status = 'open'").Update("status", status)
	if result.Error == nil && result.RowsAffected == 0 {
		return fmt.Errorf("mark checkout %s as %s: it is not open", c.ID, status)
	}
	return result.Error
}

func (c *Checkout) reservesStock() bool {
	return c.Purpose == api.CheckoutPurposeSupplierQuote || c.SupplierEscrowID != nil
}
