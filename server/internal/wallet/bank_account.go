package wallet

import (
	"context"
	_ "embed"
	"encoding/json"
	"fmt"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/auth"
	"ulofix/server/internal/database"
	"ulofix/server/internal/mail"
	"ulofix/server/internal/user"
)

// replacementHold gives the owner time to act on the email before money can reach a new account.
const replacementHold = 24 * time.Hour

var (
	errUnknownBank          = apperror.NewInvalidField("unknown_bank", "bank_code", "Choose your bank from the list.")
	errInvalidAccountNumber = apperror.NewInvalidField("invalid_account_number", "account_number", "An account number has exactly 10 digits.")
	errMissingAccountName   = apperror.NewInvalidField("invalid_input", "account_name", "Enter the name on the account.")

	// Besides spaces and dashes, a pasted number can carry invisible formatting characters.
	separatorPattern = regexp.MustCompile(`[\s\p{Z}\p{Pd}\p{Cf}]`)
	// The NUBAN check digit is not enforced: OPay and PalmPay numbers are phone numbers.
	accountNumberPattern = regexp.MustCompile(`^[0-9]{10}$`)

	//go:embed data/banks.json
	banksJSON []byte
	banks     = parseBanks()
)

type bankAccount struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	api.BankAccount
}

// ListBanks returns the banks that can receive a withdrawal, by name.
func (*Service) ListBanks() []api.Bank { return banks }

// SaveBankAccount stores where the withdrawals of userID go, and emails them.
// Replacing an account blocks withdrawals for 24 hours. Saving the same one again changes nothing.
func (s *Service) SaveBankAccount(ctx context.Context, userID uuid.UUID, request api.SaveBankAccountRequest) (api.BankAccount, error) {
	details, err := parseBankAccount(request)
	if err != nil {
		return api.BankAccount{}, err
	}
	if err := auth.ConfirmPassword(ctx, s.DB, userID, "password", request.Password); err != nil {
		return api.BankAccount{}, err
	}
	return details, s.DB.RunTransaction(ctx, func(tx *database.Session) error {
		return storeBankAccount(tx, bankAccount{UserID: userID, BankAccount: details})
	})
}

// EraseBankDetails removes what this package knows of the bank of userID, who has no pending withdrawal.
func EraseBankDetails(tx *database.Session, userID uuid.UUID) error {
	return tx.Exec(`
		WITH deleted AS (DELETE FROM bank_accounts WHERE user_id = ?)
		UPDATE wallet_transactions SET destination = NULL, failure_reason = NULL WHERE user_id = ? AND kind = 'withdrawal'`,
		userID, userID).Error
}

func storeBankAccount(tx *database.Session, account bankAccount) error {
	owner, err := user.LockUser(tx, account.UserID)
	if err != nil {
		return err
	}
	previous, isReplacement, err := database.FindRow[bankAccount](tx.Where("user_id = ?", owner.ID))
	if err != nil || (isReplacement && *previous == account) {
		return err
	}
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&account).Error; err != nil {
		return fmt.Errorf("store bank account of user %s: %w", owner.ID, err)
	}

	body := fmt.Sprintf("Your Ulofix withdrawals now go to %s.", describeDestination(account.BankAccount))
	if isReplacement {
		body += " For your safety, withdrawals are paused for 24 hours."
		if err := tx.Model(owner).Update("withdrawals_blocked_until", tx.Now.Add(replacementHold)).Error; err != nil {
			return fmt.Errorf("block withdrawals of user %s: %w", owner.ID, err)
		}
	}
	body += "\n\nIf this was not you, reset your password in the Ulofix app now, then check your bank account in Wallet."
	return mail.EnqueueMessages(tx, mail.Message{Recipient: owner.Email, Subject: "Your Ulofix bank account was saved", Body: body})
}

func parseBankAccount(request api.SaveBankAccountRequest) (api.BankAccount, error) {
	bank, found := lo.Find(banks, func(bank api.Bank) bool { return bank.Code == request.BankCode })
	if !found {
		return api.BankAccount{}, errUnknownBank
	}
	accountNumber := separatorPattern.ReplaceAllString(request.AccountNumber, "")
	if !accountNumberPattern.MatchString(accountNumber) {
		return api.BankAccount{}, errInvalidAccountNumber
	}
	accountName := strings.Join(strings.Fields(request.AccountName), " ")
	if accountName == "" {
		return api.BankAccount{}, errMissingAccountName
	}
	return api.BankAccount{BankCode: bank.Code, BankName: bank.Name, AccountNumber: accountNumber, AccountName: accountName}, nil
}

func describeDestination(account api.BankAccount) string {
	return fmt.Sprintf("%s ending %s", account.BankName, lo.Substring(account.AccountNumber, -4, 4))
}

func parseBanks() []api.Bank {
	var parsed []api.Bank
	lo.Must0(json.Unmarshal(banksJSON, &parsed))
	return parsed
}
