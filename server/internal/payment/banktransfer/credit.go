package banktransfer

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/money"
)

var (
	// ErrCreditNotFound reports an id with no bank credit.
	ErrCreditNotFound = apperror.NewNotFound("bank_credit_not_found", "We could not find that bank credit.")

	errInvalidTransactionID = apperror.NewInvalidField("invalid_transaction_id", "bank_transaction_id", "Enter the transaction ID from the bank statement.")
	errUnknownReference     = apperror.NewInvalidField("unknown_reference", "reference", "Enter the reference of exactly one payment.")
	errDuplicateTransaction = apperror.NewConflict("duplicate_bank_transaction", "This bank transaction has already been recorded.")
	errCreditDecided        = apperror.NewConflict("bank_credit_decided", "This credit has already been matched or voided.")
	errSecondAdminRequired  = apperror.NewForbidden("second_admin_required", "You recorded this credit, so another admin must match it.")
)

// Credit is money that an admin saw arrive. Only a matched one is reported by Gateway.Verify.
type Credit struct {
	ID                uuid.UUID
	BankTransactionID string
	// Narration is empty once the credit is matched or voided, because it often names the payer.
	Narration    string
	Reference    *string
	AmountKobo   money.Kobo
	Status       api.BankCreditStatus
	RecordedByID uuid.UUID
	DecidedByID  *uuid.UUID
	// IsSyncDue is true from the match until the caller has confirmed the charge.
	IsSyncDue bool
	CreatedAt time.Time
}

// TableName implements GORM's Tabler.
func (Credit) TableName() string { return "bank_credits" }

// RecordCredit stores a line of the bank statement. It is matched only if it names one charge and has its amount.
func RecordCredit(tx *database.Session, adminID uuid.UUID, request api.RecordBankCreditRequest) (*Credit, error) {
	credit := &Credit{
		ID:                database.NewID(),
		BankTransactionID: NormalizeIdentifier(request.BankTransactionID),
		Narration:         strings.TrimSpace(request.Reference),
		AmountKobo:        request.AmountKobo,
		Status:            api.BankCreditStatusUnmatched,
		RecordedByID:      adminID,
		CreatedAt:         tx.Now,
	}
	if credit.BankTransactionID == "" {
		return nil, errInvalidTransactionID
	}
	charge, found, err := findCharge(tx, credit.Narration)
	if err != nil {
		return nil, err
	}
	if found {
		credit.Reference = &charge.Reference
	}
	if found && charge.AmountKobo == credit.AmountKobo {
		credit.setStatus(api.BankCreditStatusMatched)
	}

	err = tx.Create(credit).Error
	if database.IsConstraintViolation(err, "bank_credits_transaction_key") {
		return nil, errDuplicateTransaction
	}
	return credit, err
}

// MatchCredit assigns an unmatched credit to the charge with reference, whatever its amount.
// adminID must not be the admin who recorded it.
func MatchCredit(tx *database.Session, adminID, creditID uuid.UUID, reference string) (*Credit, error) {
	credit, err := lockUnmatchedCredit(tx, creditID)
	if err != nil {
		return nil, err
	}
	if credit.RecordedByID == adminID {
		return nil, errSecondAdminRequired
	}
	charge, found, err := findCharge(tx, reference)
	if err != nil {
		return nil, err
	}
	if !found {
		return nil, errUnknownReference
	}
	credit.Reference = &charge.Reference
	return credit, credit.saveDecision(tx, adminID, api.BankCreditStatusMatched)
}

// VoidCredit cancels an unmatched credit, after which its transaction id can be recorded again.
func VoidCredit(tx *database.Session, adminID, creditID uuid.UUID) (*Credit, error) {
	credit, err := lockUnmatchedCredit(tx, creditID)
	if err != nil {
		return nil, err
	}
	return credit, credit.saveDecision(tx, adminID, api.BankCreditStatusVoided)
}

func lockUnmatchedCredit(tx *database.Session, creditID uuid.UUID) (*Credit, error) {
	credit, err := database.GetRow[Credit](tx.Clauses(database.ForUpdate).Where("id = ?", creditID), ErrCreditNotFound)
	if err == nil && credit.Status != api.BankCreditStatusUnmatched {
		return nil, errCreditDecided
	}
	return credit, err
}

func (c *Credit) setStatus(status api.BankCreditStatus) {
	c.Status, c.Narration, c.IsSyncDue = status, "", status == api.BankCreditStatusMatched
}

func (c *Credit) saveDecision(tx *database.Session, adminID uuid.UUID, status api.BankCreditStatus) error {
	c.setStatus(status)
	c.DecidedByID = &adminID
	if err := tx.Select("status", "narration", "reference", "is_sync_due", "decided_by_id").Updates(c).Error; err != nil {
		return fmt.Errorf("mark bank credit %s as %s: %w", c.ID, status, err)
	}
	return nil
}
