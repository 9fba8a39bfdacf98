package escrow

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/money"
)

// ConfirmationPeriod is how long a client has before they are reminded and an admin may review.
const ConfirmationPeriod = 7 * 24 * time.Hour

// ErrNotFound reports an escrow that is absent or not visible to the caller.
var ErrNotFound = apperror.NewNotFound("escrow_not_found", "We could not find that payment.")

// Escrow holds the payment for one job or order.
type Escrow struct {
	ID      uuid.UUID
	RefType api.RefType
	RefID   uuid.UUID
	// JobID is the job itself, or the job whose payment funds this order.
	JobID   *uuid.UUID
	Title   string
	PayerID uuid.UUID
	PayeeID uuid.UUID
	// IsPaidByApprover means that any current approver confirms, rather than the payer.
	IsPaidByApprover bool
	AmountKobo       money.Kobo
	ReleasedKobo     money.Kobo
	RefundedKobo     money.Kobo
	Status           api.EscrowStatus
	GatewayRef       *string
	ReceiptNumber    *int64
	// ConfirmationRequestedAt is set only while the escrow awaits the client's confirmation.
	ConfirmationRequestedAt *time.Time
	RemindedAt              *time.Time
	FundedAt                *time.Time
	SettledAt               *time.Time
	CreatedAt               time.Time
}

var allowedTransitions = map[api.EscrowStatus][]api.EscrowStatus{
	api.EscrowStatusPendingPayment:    {api.EscrowStatusHeld, api.EscrowStatusExpired},
	api.EscrowStatusHeld:              {api.EscrowStatusPartiallyReleased, api.EscrowStatusDisputed, api.EscrowStatusReleased, api.EscrowStatusRefunded},
	api.EscrowStatusPartiallyReleased: {api.EscrowStatusPartiallyReleased, api.EscrowStatusDisputed, api.EscrowStatusReleased},
	api.EscrowStatusDisputed:          {api.EscrowStatusReleased, api.EscrowStatusRefunded},
}

// GetEscrow returns escrowID without checking who may see it.
func GetEscrow(session *database.Session, escrowID uuid.UUID) (*Escrow, error) {
	return database.GetRow[Escrow](session.Where("id = ?", escrowID), ErrNotFound)
}

// LockEscrow locks escrowID. Lock its job or order first. Every method that takes tx needs this lock.
func LockEscrow(tx *database.Session, escrowID uuid.UUID) (*Escrow, error) {
	return database.GetRow[Escrow](tx.Clauses(database.ForUpdate).Where("id = ?", escrowID), ErrNotFound)
}

// CreateEscrow stores terms as a new escrow that awaits payment.
func CreateEscrow(tx *database.Session, terms Escrow) (*Escrow, error) {
	terms.ID = database.NewID()
	terms.Status = api.EscrowStatusPendingPayment
	terms.CreatedAt = tx.Now
	if err := tx.Create(&terms).Error; err != nil {
		return nil, fmt.Errorf("create escrow for %s %s: %w", terms.RefType, terms.RefID, err)
	}
	return &terms, nil
}

// GetBalance returns the amount that is still held.
func (e *Escrow) GetBalance() money.Kobo {
	if e.FundedAt == nil {
		return 0
	}
	return e.AmountKobo - e.ReleasedKobo - e.RefundedKobo
}

// IsHeld reports whether the escrow has funds and no dispute.
func (e *Escrow) IsHeld() bool {
	return e.Status == api.EscrowStatusHeld || e.Status == api.EscrowStatusPartiallyReleased
}

// IsAwaitingReview reports whether the escrow is still unconfirmed at now, after ConfirmationPeriod.
func (e *Escrow) IsAwaitingReview(now time.Time) bool {
	return e.ConfirmationRequestedAt != nil && !now.Before(e.ConfirmationRequestedAt.Add(ConfirmationPeriod))
}

// FormatReceiptNumber returns the receipt number as users see it, or "" before the escrow is funded.
func (e *Escrow) FormatReceiptNumber() string {
	if e.ReceiptNumber == nil {
		return ""
	}
	return fmt.Sprintf("UF-%06d", *e.ReceiptNumber)
}

// RequestConfirmation starts ConfirmationPeriod.
func (e *Escrow) RequestConfirmation(tx *database.Session) error {
	return e.updateColumns(tx, map[string]any{"confirmation_requested_at": tx.Now, "reminded_at": nil})
}

// CancelConfirmationRequest reverses RequestConfirmation.
func (e *Escrow) CancelConfirmationRequest(tx *database.Session) error {
	return e.updateColumns(tx, map[string]any{"confirmation_requested_at": nil})
}

// MarkReminded records that the client was reminded of this confirmation request.
func (e *Escrow) MarkReminded(tx *database.Session) error {
	return e.updateColumns(tx, map[string]any{"reminded_at": tx.Now})
}

// MarkDisputed freezes the escrow until SettleFunds.
func (e *Escrow) MarkDisputed(tx *database.Session) error {
	return e.changeStatus(tx, api.EscrowStatusDisputed, map[string]any{"confirmation_requested_at": nil})
}

func (e *Escrow) changeStatus(tx *database.Session, status api.EscrowStatus, columns map[string]any) error {
	if !slices.Contains(allowedTransitions[e.Status], status) {
		return fmt.Errorf("escrow %s: status cannot change from %s to %s", e.ID, e.Status, status)
	}
	columns["status"] = status
	return e.updateColumns(tx, columns)
}

// updateColumns writes columns and reloads e from the updated row.
func (e *Escrow) updateColumns(tx *database.Session, columns map[string]any) error {
	var updated Escrow
	if err := tx.Model(&updated).Clauses(clause.Returning{}).Where("id = ?", e.ID).Updates(columns).Error; err != nil {
		return fmt.Errorf("update escrow %s: %w", e.ID, err)
	}
	*e = updated
	return nil
}
