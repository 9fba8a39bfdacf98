package testserver

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/dev/devserver"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/ledgeraudit"
	"ulofix/server/internal/money"
)

// PayEscrow settles the charge of accepted, which an /accept route returned, and delivers its webhook.
// It returns the escrow as its payer then sees it.
func (s *Server) PayEscrow(t testing.TB, accepted api.Escrow) api.Escrow {
	t.Helper()
	require.NotNil(t, accepted.GatewayRef, "escrow %s has no charge", accepted.ID)
	require.NoError(t, s.Gateway.SucceedCharge(t.Context(), *accepted.GatewayRef))
	s.RequireWebhooksProcessed(t, *accepted.GatewayRef)
	paid, err := escrow.DescribeEscrow(s.NewSession(t), accepted.ID, accepted.Payer.ID)
	require.NoError(t, err)
	return paid
}

// RequireWebhooksProcessed fails the test if every webhook about reference was left for a retry.
func (s *Server) RequireWebhooksProcessed(t testing.TB, reference string) {
	t.Helper()
	var processedCount int64
	require.NoError(t, s.NewSession(t).Table("payment_webhooks").Where("reference = ? AND due_at IS NULL", reference).Count(&processedCount).Error)
	require.Positive(t, processedCount, "the webhook for reference %s failed; the log has its error", reference)
}

// RequireLedgerAuditPasses fails the test if the ledger audit finds a problem.
func (s *Server) RequireLedgerAuditPasses(t testing.TB) {
	t.Helper()
	problems, err := ledgeraudit.AuditLedger(t.Context(), s.DB)
	require.NoError(t, err)
	require.Empty(t, problems)
}

// GetEscrow returns escrowID as the caller sees it.
func (c *Client) GetEscrow(t testing.TB, escrowID uuid.UUID) api.Escrow {
	t.Helper()
	return DecodeBody[api.Escrow](t, c.Get(t, fmt.Sprintf("/escrows/%s", escrowID)))
}

// GetWallet returns the caller's balances.
func (c *Client) GetWallet(t testing.TB) api.Wallet {
	t.Helper()
	return DecodeBody[api.Wallet](t, c.Get(t, "/wallet"))
}

// SaveBankAccount saves a GTBank account with accountNumber.
func (c *Client) SaveBankAccount(t testing.TB, accountNumber string) *Response {
	t.Helper()
	return c.Put(t, "/me/bank-account", api.SaveBankAccountRequest{
		BankCode: "058", AccountNumber: accountNumber, AccountName: "Chinedu Okafor", Password: devserver.Password,
	})
}

// RequestWithdrawal requests a new withdrawal of amountKobo.
func (c *Client) RequestWithdrawal(t testing.TB, amountKobo money.Kobo) *Response {
	t.Helper()
	return c.Post(t, "/wallet/withdrawals", api.CreateWithdrawalRequest{ID: uuid.New(), AmountKobo: amountKobo})
}

// RaiseDispute disputes escrowID, with no evidence.
func (c *Client) RaiseDispute(t testing.TB, escrowID uuid.UUID) *Response {
	t.Helper()
	return c.Post(t, fmt.Sprintf("/escrows/%s/disputes", escrowID), api.CreateDisputeRequest{Reason: "This is not what we agreed."})
}
