package backoffice

import (
	"context"
	"fmt"

	"ulofix/server/api"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/payment/banktransfer"
)

// One statement reads one snapshot, so money in transit between two totals is counted once.
const dashboardSQL = `SELECT
	(SELECT count(*) FROM professional_profiles WHERE verification = 'pending'),
	(SELECT count(*) FROM advances WHERE status = 'requested'),
	(SELECT count(*) FROM disputes WHERE status = 'open'),
	(SELECT count(*) FROM escrows WHERE confirmation_requested_at <= ?),
	(SELECT count(*) FROM bank_credits WHERE status = 'unmatched'),
	(SELECT count(*) FROM bank_payouts WHERE status = 'pending'),
	(SELECT coalesce(sum(balance_kobo), 0) FROM ledger_accounts WHERE kind = 'escrow' AND balance_kobo > 0),
	(SELECT coalesce(sum(balance_kobo), 0) FROM ledger_accounts WHERE kind = 'wallet' AND balance_kobo > 0),
	(SELECT coalesce(sum(amount_kobo), 0) FROM pending_payouts)`

// GetDashboard returns queue sizes, funds held and the latest ledger audit.
func (s *Service) GetDashboard(ctx context.Context) (api.Dashboard, error) {
	session := s.DB.NewSession(ctx)
	var dashboard api.Dashboard
	_, dashboard.HasBankTransferGateway = s.Gateway.(*banktransfer.Gateway)
	err := session.Raw(dashboardSQL, session.Now.Add(-escrow.ConfirmationPeriod)).Row().Scan(
		&dashboard.VerificationCount,
		&dashboard.AdvanceCount,
		&dashboard.DisputeCount,
		&dashboard.UnconfirmedCount,
		&dashboard.UnmatchedCreditCount,
		&dashboard.PayoutCount,
		&dashboard.EscrowKobo,
		&dashboard.WalletKobo,
		&dashboard.PendingWithdrawalKobo)
	if err != nil {
		return api.Dashboard{}, fmt.Errorf("read dashboard totals: %w", err)
	}

	audit, found, err := findLatestLedgerAudit(session)
	if found {
		dashboard.LedgerAudit = &api.LedgerAudit{FinishedAt: audit.FinishedAt, Problems: audit.Problems}
	}
	return dashboard, err
}
