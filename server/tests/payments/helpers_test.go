package payments_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

const (
	totalKobo     = testserver.QuoteTotalKobo
	accountNumber = "0123456789"
)

// checkoutFixture is a ₦13,000 quote that its client has accepted and not paid.
type checkoutFixture struct {
	*testserver.Server
	*testserver.Job
	Reference string
}

func createCheckout(t *testing.T) checkoutFixture {
	t.Helper()
	server := testserver.New(t)
	return acceptQuote(t, server, server.CreateQuotedJob(t, testserver.JobOptions{}))
}

func acceptQuote(t *testing.T, server *testserver.Server, job *testserver.Job) checkoutFixture {
	t.Helper()
	job.Escrow = job.Payer.AcceptQuote(t, job.Quote.ID)
	return checkoutFixture{Server: server, Job: job, Reference: *job.Escrow.GatewayRef}
}

func (f checkoutFixture) getEscrow(t *testing.T) api.Escrow {
	t.Helper()
	return f.Payer.GetEscrow(t, f.Escrow.ID)
}

func (f checkoutFixture) retryPayment(t *testing.T) api.Escrow {
	t.Helper()
	return f.Payer.AcceptQuote(t, f.Quote.ID)
}

func (f checkoutFixture) failCharge(t *testing.T, reference string) {
	t.Helper()
	require.NoError(t, f.Gateway.MarkFailed(reference))
	require.NoError(t, f.Gateway.SendWebhook(t.Context(), reference))
}

func (f checkoutFixture) sendPayment(t *testing.T, amountKobo money.Kobo) {
	t.Helper()
	require.NoError(t, f.Gateway.AddPayment(f.Reference, amountKobo))
	require.NoError(t, f.Gateway.SendWebhook(t.Context(), f.Reference))
}

// createPaidArtisan returns an artisan with balanceKobo in their wallet and a saved bank account.
func createPaidArtisan(t *testing.T, server *testserver.Server, balanceKobo money.Kobo) *testserver.User {
	t.Helper()
	artisan := server.CreateCompletedJob(t, testserver.JobOptions{LabourKobo: balanceKobo}).Artisan
	artisan.SaveBankAccount(t, accountNumber).RequireSuccess(t)
	return artisan
}

// payMaximumAdvance pays ₦3,000, which is 30% of the default quote's labour.
func payMaximumAdvance(t *testing.T, server *testserver.Server, job *testserver.Job) {
	t.Helper()
	advance := testserver.DecodeBody[api.Advance](t, job.Artisan.RequestAdvance(t, job.ID, 3_000*money.Naira))
	server.SignInAdmin(t).Post(t, fmt.Sprintf("/admin/advances/%s/approve", advance.ID), nil).RequireSuccess(t)
}

func raiseDispute(t *testing.T, claimant *testserver.User, escrowID uuid.UUID) api.Dispute {
	t.Helper()
	return testserver.DecodeBody[api.Dispute](t, claimant.RaiseDispute(t, escrowID))
}

func resolveDispute(t *testing.T, server *testserver.Server, disputeID uuid.UUID, awardKobo money.Kobo) *testserver.Response {
	t.Helper()
	decision := api.ResolveDisputeRequest{ResolutionKoboToClient: awardKobo, Note: "Part of the work was done."}
	return server.SignInAdmin(t).Post(t, fmt.Sprintf("/admin/disputes/%s/resolve", disputeID), decision)
}

func listWalletTransactions(t *testing.T, owner *testserver.User) []api.WalletTransaction {
	t.Helper()
	return testserver.DecodeBody[api.WalletTransactionPage](t, owner.Get(t, "/wallet/transactions")).Items
}

func countNotifications(t *testing.T, recipient *testserver.User, title string) int {
	t.Helper()
	page := testserver.DecodeBody[api.NotificationPage](t, recipient.Get(t, "/notifications?limit=100"))
	return lo.CountBy(page.Items, func(item api.Notification) bool { return item.Title == title })
}

// hireManager describes a job that a hired manager reports and pays for.
func hireManager(t *testing.T, server *testserver.Server) (options testserver.JobOptions, removeManager func()) {
	t.Helper()
	owner := server.CreateUser(t, api.RoleLandlord)
	property := server.CreateProperty(t, owner)
	manager, org := server.HireManager(t, owner, property.ID)
	return testserver.JobOptions{Client: manager, PropertyID: &property.ID}, func() {
		owner.Delete(t, fmt.Sprintf("/managers/%s", org.ID)).RequireSuccess(t)
	}
}
