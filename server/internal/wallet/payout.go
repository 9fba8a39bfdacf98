package wallet

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/deeplink"
	"ulofix/server/internal/ledger"
	"ulofix/server/internal/money"
	"ulofix/server/internal/notification"
	"ulofix/server/internal/payment"
	"ulofix/server/internal/task"
)

const maxPayoutPollDelay = time.Hour

// pendingPayout is what the gateway must be told about the pending withdrawal with the same ID.
type pendingPayout struct {
	ID         uuid.UUID
	AmountKobo money.Kobo
	api.BankAccount
	DueAt     time.Time
	CreatedAt time.Time
}

// SyncWithdrawal applies the gateway's record of withdrawalID. It does nothing unless that withdrawal is pending.
func (s *Service) SyncWithdrawal(ctx context.Context, withdrawalID uuid.UUID) error {
	payout, found, err := database.FindRow[pendingPayout](s.DB.NewSession(ctx).Where("id = ?", withdrawalID))
	if err != nil || !found {
		return err
	}
	return s.syncPayout(ctx, payout)
}

// syncPayout repeats a payout of which the gateway has no record. The first call may still
// be on its way there, so that is never treated as a failure.
func (s *Service) syncPayout(ctx context.Context, payout *pendingPayout) error {
	result, err := payment.VerifyReference(ctx, s.Gateway, payout.ID.String())
	if err != nil {
		return err
	}
	if result.Status == payment.StatusUnknown {
		return s.sendPayout(ctx, payout)
	}
	return s.applyPayoutResult(ctx, payout, result)
}

func (s *Service) sendPayout(ctx context.Context, payout *pendingPayout) error {
	callContext, cancel := context.WithTimeout(ctx, payment.CallTimeout)
	defer cancel()
	result, err := s.Gateway.Payout(callContext, payout.ID.String(), payout.BankAccount, payout.AmountKobo)
	if err != nil {
		return fmt.Errorf("send payout %s: %w", payout.ID, err)
	}
	return s.applyPayoutResult(ctx, payout, result)
}

func (s *Service) applyPayoutResult(ctx context.Context, payout *pendingPayout, result payment.Result) error {
	return s.DB.RunTransaction(ctx, func(tx *database.Session) error {
		switch result.Status {
		case payment.StatusSucceeded:
			return markWithdrawalPaid(tx, payout.ID)
		case payment.StatusFailed:
			return reverseWithdrawal(tx, payout.ID, result.FailureReason)
		default:
			delay := lo.Clamp(tx.Now.Sub(payout.CreatedAt)/2, task.RetryDelay, maxPayoutPollDelay)
			return tx.Model(payout).Update("due_at", tx.Now.Add(delay)).Error
		}
	})
}

func markWithdrawalPaid(tx *database.Session, withdrawalID uuid.UUID) error {
	withdrawal, wasPending, err := endWithdrawal(tx, withdrawalID, api.PayoutStatusPaid, "")
	if err != nil || !wasPending {
		return err
	}
	return notifyOwner(tx, withdrawal, "Withdrawal sent", "%s was sent to your bank account.")
}

func reverseWithdrawal(tx *database.Session, withdrawalID uuid.UUID, failureReason string) error {
	withdrawal, wasPending, err := endWithdrawal(tx, withdrawalID, api.PayoutStatusFailed, failureReason)
	if err != nil || !wasPending {
		return err
	}
	err = ledger.PostTransfer(tx, ledger.Transfer{
		Kind:           api.TransferKindWithdrawalReversal,
		Source:         ledger.GatewayAccount,
		Destination:    ledger.NewWalletAccount(withdrawal.UserID),
		AmountKobo:     withdrawal.AmountKobo,
		IdempotencyKey: "withdrawal_reversal:" + withdrawalID.String(),
	})
	if err != nil {
		return err
	}
	return notifyOwner(tx, withdrawal, "Withdrawal failed", "%s is back in your wallet. Check your bank account details and try again.")
}

// endWithdrawal reports wasPending to exactly one of any number of concurrent callers.
func endWithdrawal(tx *database.Session, withdrawalID uuid.UUID, status api.PayoutStatus, failureReason string) (withdrawal *Transaction, wasPending bool, err error) {
	return database.FindRow[Transaction](tx.Raw(`
		WITH ended AS (DELETE FROM pending_payouts WHERE id = ? RETURNING id)
		UPDATE wallet_transactions SET status = ?, failure_reason = ? WHERE id = (SELECT id FROM ended) RETURNING *`,
		withdrawalID, status, lo.EmptyableToPtr(failureReason)))
}

func notifyOwner(tx *database.Session, withdrawal *Transaction, title, bodyFormat string) error {
	return notification.NotifyUsers(tx, notification.Content{
		Kind:     api.NotificationKindPayment,
		Title:    title,
		Body:     fmt.Sprintf(bodyFormat, money.FormatNaira(withdrawal.AmountKobo)),
		Link:     deeplink.Wallet,
		SendPush: true,
	}, withdrawal.UserID)
}
