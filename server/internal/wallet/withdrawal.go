package wallet

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/database"
	"ulofix/server/internal/ledger"
	"ulofix/server/internal/money"
	"ulofix/server/internal/task"
	"ulofix/server/internal/user"
)

var (
	// ErrNoBankAccount reports a withdrawal by a user who has saved no bank account.
	ErrNoBankAccount = apperror.NewConflict("bank_account_required", "Add a bank account to receive your money.")
	// ErrWithdrawalNotFound reports an id with no withdrawal.
	ErrWithdrawalNotFound = apperror.NewNotFound("withdrawal_not_found", "We could not find that withdrawal.")
)

// CreateWithdrawal debits the wallet of userID, then asks the gateway to pay their bank account.
// If the gateway gives no answer, the withdrawal stays pending and a background task settles it.
// A replay of request.ID returns the existing withdrawal.
func (s *Service) CreateWithdrawal(ctx context.Context, userID uuid.UUID, request api.CreateWithdrawalRequest) (api.WalletTransaction, error) {
	payout, err := database.RunCommand(ctx, s.DB, func(tx *database.Session) (*pendingPayout, error) {
		return requestWithdrawal(tx, userID, request)
	})
	if err != nil {
		return api.WalletTransaction{}, err
	}
	if payout != nil {
		if err := s.sendPayout(ctx, payout); err != nil {
			slog.WarnContext(ctx, "payout left pending", "withdrawal_id", payout.ID, "error", err)
		}
	}
	withdrawal, err := database.GetRow[Transaction](s.DB.NewSession(ctx).Where("id = ?", request.ID), ErrWithdrawalNotFound)
	if err != nil {
		return api.WalletTransaction{}, err
	}
	return withdrawal.toAPI(), nil
}

// WithdrawClosingBalance pays out the whole balance of userID, whose account is being deleted, with no minimum.
// It does nothing for an empty wallet, and otherwise fails as CheckPayoutAllowed does. The caller holds the user's lock.
func WithdrawClosingBalance(tx *database.Session, userID uuid.UUID) error {
	wallet, err := DescribeWallet(tx, userID)
	if err != nil || wallet.BalanceKobo == 0 {
		return err
	}
	if err := CheckPayoutAllowed(wallet); err != nil {
		return err
	}
	task.TriggerAfterCommit(tx, syncPayoutsTask)
	return debitWallet(tx, userID, &pendingPayout{
		ID: database.NewID(), AmountKobo: wallet.BalanceKobo, BankAccount: *wallet.BankAccount, DueAt: tx.Now,
	})
}

// CheckPayoutAllowed returns the reason why wallet cannot pay out any amount, if there is one.
func CheckPayoutAllowed(wallet api.Wallet) error {
	if wallet.BankAccount == nil {
		return ErrNoBankAccount
	}
	if wallet.WithdrawalsBlockedUntil != nil {
		return newBlockedError(*wallet.WithdrawalsBlockedUntil)
	}
	return nil
}

// requestWithdrawal returns the payout to send, or nil for a replay.
func requestWithdrawal(tx *database.Session, userID uuid.UUID, request api.CreateWithdrawalRequest) (*pendingPayout, error) {
	// Only a withdrawal lowers a wallet's balance, so under this lock the checks below stay true.
	if _, err := user.LockUser(tx, userID); err != nil {
		return nil, err
	}
	existing, isReplay, err := database.FindRow[Transaction](tx.Where("id = ?", request.ID))
	if err != nil {
		return nil, err
	}
	if isReplay {
		return nil, checkReplay(existing, userID, request.AmountKobo)
	}

	wallet, err := DescribeWallet(tx, userID)
	if err != nil {
		return nil, err
	}
	if err := checkWithdrawal(wallet, request.AmountKobo); err != nil {
		return nil, err
	}
	payout := &pendingPayout{ID: request.ID, AmountKobo: request.AmountKobo, BankAccount: *wallet.BankAccount, DueAt: tx.Now.Add(task.RetryDelay)}
	return payout, debitWallet(tx, userID, payout)
}

func checkReplay(existing *Transaction, userID uuid.UUID, amountKobo money.Kobo) error {
	if existing.Kind != api.WalletTransactionKindWithdrawal || existing.UserID != userID || existing.AmountKobo != amountKobo {
		return apperror.ErrIDConflict
	}
	return nil
}

func checkWithdrawal(wallet api.Wallet, amountKobo money.Kobo) error {
	if amountKobo < wallet.MinimumWithdrawalKobo {
		return apperror.NewInvalidField("withdrawal_below_minimum", "amount_kobo",
			fmt.Sprintf("The minimum withdrawal is %s.", money.FormatNaira(wallet.MinimumWithdrawalKobo)))
	}
	if amountKobo > wallet.BalanceKobo {
		return apperror.NewInvalidField("insufficient_balance", "amount_kobo",
			fmt.Sprintf("You have only %s to withdraw.", money.FormatNaira(wallet.BalanceKobo)))
	}
	return CheckPayoutAllowed(wallet)
}

func debitWallet(tx *database.Session, userID uuid.UUID, payout *pendingPayout) error {
	inserted, err := database.InsertIfAbsent(tx, &Transaction{
		ID:          payout.ID,
		UserID:      userID,
		Kind:        api.WalletTransactionKindWithdrawal,
		AmountKobo:  payout.AmountKobo,
		Status:      api.PayoutStatusPending,
		Destination: new(describeDestination(payout.BankAccount)),
		CreatedAt:   tx.Now,
	})
	if err != nil {
		return fmt.Errorf("create withdrawal %s: %w", payout.ID, err)
	}
	if !inserted {
		return apperror.ErrIDConflict
	}
	if err := tx.Create(payout).Error; err != nil {
		return fmt.Errorf("queue payout %s: %w", payout.ID, err)
	}
	return ledger.PostTransfer(tx, ledger.Transfer{
		Kind:           api.TransferKindWithdrawal,
		Source:         ledger.NewWalletAccount(userID),
		Destination:    ledger.GatewayAccount,
		AmountKobo:     payout.AmountKobo,
		IdempotencyKey: "withdrawal:" + payout.ID.String(),
	})
}

func newBlockedError(blockedUntil time.Time) error {
	return apperror.NewConflict("withdrawals_blocked", fmt.Sprintf(
		"Your bank account or password changed recently, so withdrawals are paused until %s.",
		blockedUntil.In(calendar.Lagos).Format("3:04 pm on 2 January")))
}
