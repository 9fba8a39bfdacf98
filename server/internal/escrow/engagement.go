package escrow

import (
	"errors"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/money"
)

// ErrCannotFund reports a deposit that its job or order can no longer take. It is refunded.
var ErrCannotFund = errors.New("job or order cannot take the deposit")

// Engagement is a job or an order together with one of its escrows. Checkout, disputes, reviews,
// receipts and reminders are written once against it. Methods that take tx need it locked.
type Engagement interface {
	GetEscrow() *Escrow
	// GetPropertyID returns the property whose team takes part, or nil.
	GetPropertyID() *uuid.UUID
	// GetPermissions returns what userID may do, from the same rules as allowed_actions.
	// It returns ErrNotFound unless they are the payee or can now see the client's side.
	GetPermissions(session *database.Session, userID uuid.UUID) (Permissions, error)
	// ListClientIDs returns the users on the client's side who are told of events.
	ListClientIDs(session *database.Session) ([]uuid.UUID, error)
	// ListConfirmerIDs returns the users who may release the escrow.
	ListConfirmerIDs(session *database.Session) ([]uuid.UUID, error)
	// GetScope returns what the escrow pays for.
	GetScope(session *database.Session) (Scope, error)

	// ApplyDeposit holds the funds, marks deposit.Checkout paid, starts the work and notifies
	// the parties. It returns ErrCannotFund before writing anything if the state forbids it.
	ApplyDeposit(tx *database.Session, deposit Deposit) error
	// CloseCheckout ends an unpaid checkout and returns whatever it reserved.
	CloseCheckout(tx *database.Session, checkout *Checkout) error
	// MarkDisputed freezes the escrow and the work. A nil actorID is an admin.
	// The caller notifies the parties.
	MarkDisputed(tx *database.Session, actorID *uuid.UUID) error
	// SettleByAdmin refunds refundKobo, releases the rest, and completes or cancels the work.
	// The caller notifies the parties.
	SettleByAdmin(tx *database.Session, refundKobo money.Kobo) error
	// MarkRated records that side has left its review.
	MarkRated(tx *database.Session, side api.Side) error
}

// Permissions is one user's part in an Engagement.
type Permissions struct {
	Side            api.Side
	CanRaiseDispute bool
	// CanRespond allows statements in an open dispute.
	CanRespond bool
	// CanRate is false once this side has left its review.
	CanRate        bool
	CanViewReceipt bool
}

// Scope is the work or the goods that an escrow pays for.
type Scope struct {
	Description string
	// Address includes the unit's label.
	Address  string
	PhotoIDs []uuid.UUID
	// Items sum to the escrow's AmountKobo, with paid change orders and delivery fees.
	Items []api.QuoteItem
}
