// Package banktransfer is a payment gateway with no vendor. Payers transfer to the operator's bank
// account, and admins record what arrived and what they paid out.
package banktransfer

import (
	"context"
	"fmt"
	"net/http"
	"regexp"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/money"
	"ulofix/server/internal/payment"
)

// checkoutDuration is long, because a person confirms each transfer.
const checkoutDuration = 24 * time.Hour

var accountNumberPattern = regexp.MustCompile(`^[0-9]{10}$`)

// Account is the operator's bank account, which checkout shows to payers.
type Account struct {
	BankName string `env:"BANK_NAME,notEmpty"`
	Name     string `env:"BANK_ACCOUNT_NAME,notEmpty"`
	Number   string `env:"BANK_ACCOUNT_NUMBER,notEmpty"`
}

// LoadAccount reads Account from the environment. The error names each missing or invalid variable.
func LoadAccount() (Account, error) {
	account, err := env.ParseAs[Account]()
	if err != nil {
		return Account{}, fmt.Errorf("load bank account: %w", err)
	}
	if !accountNumberPattern.MatchString(account.Number) {
		return Account{}, fmt.Errorf("load bank account: BANK_ACCOUNT_NUMBER %q is not 10 digits", account.Number)
	}
	return account, nil
}

// Gateway implements payment.Gateway.
type Gateway struct {
	DB      *database.DB
	Account Account
}

type bankCharge struct {
	Reference  string `gorm:"primaryKey"`
	MatchKey   string
	AmountKobo money.Kobo
}

// GetCheckoutDuration implements payment.Gateway.
func (*Gateway) GetCheckoutDuration() time.Duration { return checkoutDuration }

// ParseWebhook implements payment.Gateway. This gateway sends no webhook, so every one is invalid.
func (*Gateway) ParseWebhook(http.Header, []byte) (string, error) {
	return "", payment.ErrInvalidWebhook
}

// StartCharge implements payment.Gateway.
func (g *Gateway) StartCharge(ctx context.Context, reference string, _ uuid.UUID, amountKobo money.Kobo) (payment.Charge, error) {
	charge := bankCharge{Reference: reference, MatchKey: buildMatchKey(reference), AmountKobo: amountKobo}
	if err := g.DB.NewSession(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&charge).Error; err != nil {
		return payment.Charge{}, fmt.Errorf("create bank charge %s: %w", reference, err)
	}
	return payment.Charge{BankTransfer: &api.BankTransferInstructions{
		BankName:      g.Account.BankName,
		AccountName:   g.Account.Name,
		AccountNumber: g.Account.Number,
		Reference:     reference,
	}}, nil
}

// Verify implements payment.Gateway. A payout's reference is a UUID, and a charge's never is.
func (g *Gateway) Verify(ctx context.Context, reference string) (payment.Result, error) {
	session := g.DB.NewSession(ctx)
	if payoutID, err := uuid.Parse(reference); err == nil {
		return verifyPayout(session, payoutID)
	}
	return verifyCharge(session, reference)
}

func verifyCharge(session *database.Session, reference string) (payment.Result, error) {
	_, found, err := database.FindRow[bankCharge](session.Where("reference = ?", reference))
	if err != nil || !found {
		return payment.Result{Status: payment.StatusUnknown}, err
	}
	var credits []Credit
	if err := session.Where("reference = ? AND status = 'matched'", reference).Order("id").Find(&credits).Error; err != nil {
		return payment.Result{}, fmt.Errorf("list credits of bank charge %s: %w", reference, err)
	}
	if len(credits) == 0 {
		return payment.Result{Status: payment.StatusPending}, nil
	}
	transactions := lo.Map(credits, func(credit Credit, _ int) payment.Transaction {
		return payment.Transaction{ID: credit.BankTransactionID, AmountKobo: credit.AmountKobo}
	})
	return payment.Result{Status: payment.StatusSucceeded, Transactions: transactions}, nil
}
