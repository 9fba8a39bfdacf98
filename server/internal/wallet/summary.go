package wallet

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/money"
	"ulofix/server/internal/user"
)

const minimumWithdrawal = 1000 * money.Naira

// One statement is one snapshot, so money in transit is never shown twice.
const describeWalletSQL = `
	SELECT bank_accounts.*, users.deletion_requested_at IS NOT NULL AS is_closing,
		CASE WHEN users.withdrawals_blocked_until > ? THEN users.withdrawals_blocked_until END AS blocked_until,
		(SELECT balance_kobo FROM ledger_accounts WHERE id = users.id),
		(SELECT sum(amount_kobo - released_kobo)::bigint FROM escrows
			WHERE payee_id = users.id AND funded_at IS NOT NULL AND settled_at IS NULL) AS incoming_escrow_kobo,
		(SELECT sum(amount_kobo - released_kobo)::bigint FROM escrows
			WHERE payer_id = users.id AND funded_at IS NOT NULL AND settled_at IS NULL) AS outgoing_escrow_kobo,
		history.*
	FROM users
	LEFT JOIN bank_accounts ON bank_accounts.user_id = users.id
	CROSS JOIN LATERAL (
		SELECT sum(amount_kobo) FILTER (WHERE kind IN ('credit', 'advance'))::bigint AS earned_kobo,
			sum(amount_kobo) FILTER (WHERE status = 'pending')::bigint AS pending_withdrawal_kobo
		FROM wallet_transactions WHERE user_id = users.id
	) AS history
	WHERE users.id = ?`

type walletRow struct {
	api.BankAccount
	IsClosing             bool
	BlockedUntil          *time.Time
	BalanceKobo           money.Kobo
	IncomingEscrowKobo    money.Kobo
	OutgoingEscrowKobo    money.Kobo
	EarnedKobo            money.Kobo
	PendingWithdrawalKobo money.Kobo
}

// GetWallet returns the balances of userID.
func (s *Service) GetWallet(ctx context.Context, userID uuid.UUID) (api.Wallet, error) {
	return DescribeWallet(s.DB.NewSession(ctx), userID)
}

// DescribeWallet returns the balances of userID and the conditions on a withdrawal.
func DescribeWallet(session *database.Session, userID uuid.UUID) (api.Wallet, error) {
	row, err := database.GetRow[walletRow](session.Raw(describeWalletSQL, session.Now, userID), user.ErrNotFound)
	if err != nil {
		return api.Wallet{}, err
	}
	return api.Wallet{
		BalanceKobo:             row.BalanceKobo,
		IncomingEscrowKobo:      row.IncomingEscrowKobo,
		OutgoingEscrowKobo:      row.OutgoingEscrowKobo,
		EarnedKobo:              row.EarnedKobo,
		PendingWithdrawalKobo:   row.PendingWithdrawalKobo,
		MinimumWithdrawalKobo:   row.getMinimumWithdrawal(),
		BankAccount:             lo.EmptyableToPtr(row.BankAccount),
		WithdrawalsBlockedUntil: row.BlockedUntil,
	}, nil
}

// getMinimumWithdrawal lets a user who has requested deletion withdraw a whole balance of any size.
func (r walletRow) getMinimumWithdrawal() money.Kobo {
	if r.IsClosing && r.BalanceKobo > 0 {
		return min(r.BalanceKobo, minimumWithdrawal)
	}
	return minimumWithdrawal
}
