package backoffice_test

import (
	"fmt"
	"net/url"
	"testing"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/money"
	"ulofix/server/internal/payment/banktransfer"
	"ulofix/server/tests/testserver"
)

var reason = api.ReasonRequest{Reason: "The photo is not readable."}

// listItems returns the items of the list at path.
func listItems[Item any](t *testing.T, client *testserver.Client, path string) []Item {
	t.Helper()
	return testserver.DecodeBody[struct{ Items []Item }](t, client.Get(t, path)).Items
}

func getDashboard(t *testing.T, server *testserver.Server) api.Dashboard {
	t.Helper()
	return testserver.DecodeBody[api.Dashboard](t, server.SignInAdmin(t).Get(t, "/admin/dashboard"))
}

func listAuditEntries(t *testing.T, server *testserver.Server, search string) []api.AuditEntry {
	t.Helper()
	return listItems[api.AuditEntry](t, server.SignInAdmin(t), "/admin/audit-entries?search="+url.QueryEscape(search))
}

// postDecision posts body to /admin/{resource}/{id}/{decision}.
func postDecision(t *testing.T, operator *testserver.Client, resource string, id uuid.UUID, decision string, body any) *testserver.Response {
	t.Helper()
	return operator.Post(t, fmt.Sprintf("/admin/%s/%s/%s", resource, id, decision), body)
}

func createRequestedAdvance(t *testing.T, server *testserver.Server, title string) (*testserver.Job, api.Advance) {
	t.Helper()
	job := server.CreateFundedJob(t, testserver.JobOptions{Title: title})
	return job, testserver.DecodeBody[api.Advance](t, job.Artisan.RequestAdvance(t, job.ID, 3_000*money.Naira))
}

func createDisputedJob(t *testing.T, server *testserver.Server, title string) (*testserver.Job, api.Dispute) {
	t.Helper()
	job := server.CreateDoneJob(t, testserver.JobOptions{Title: title})
	return job, testserver.DecodeBody[api.Dispute](t, job.Client.RaiseDispute(t, job.Escrow.ID))
}

func createUnconfirmedJob(t *testing.T, server *testserver.Server, title string) *testserver.Job {
	t.Helper()
	job := server.CreateDoneJob(t, testserver.JobOptions{Title: title})
	server.Clock.Advance(escrow.ConfirmationPeriod)
	return job
}

// newBankTransferServer returns a server that uses the production gateway in place of the fake.
func newBankTransferServer(t *testing.T) *testserver.Server {
	t.Helper()
	server := testserver.New(t)
	gateway := &banktransfer.Gateway{DB: server.DB, Account: banktransfer.Account{BankName: "Test Bank", Name: "Ulofix Escrow", Number: "0001112223"}}
	server.Services.Checkouts.Gateway, server.Services.Wallets.Gateway, server.Services.BackOffice.Gateway = gateway, gateway, gateway
	return server
}

// createCheckout returns a ₦13,000 job that awaits payment, and its reference.
func createCheckout(t *testing.T, server *testserver.Server) (job *testserver.Job, reference string) {
	t.Helper()
	job = server.CreateQuotedJob(t, testserver.JobOptions{})
	job.Escrow = job.Client.AcceptQuote(t, job.Quote.ID)
	return job, job.Escrow.Checkout.BankTransfer.Reference
}

func postCredit(t *testing.T, server *testserver.Server, transactionID, narration string, amountKobo money.Kobo) *testserver.Response {
	t.Helper()
	request := api.RecordBankCreditRequest{BankTransactionID: transactionID, Reference: narration, AmountKobo: amountKobo}
	return server.SignInAdmin(t).Post(t, "/admin/bank-credits", request)
}

func recordCredit(t *testing.T, server *testserver.Server, narration string, amountKobo money.Kobo) api.BankCredit {
	t.Helper()
	return testserver.DecodeBody[api.BankCredit](t, postCredit(t, server, uuid.NewString(), narration, amountKobo))
}

// createPendingPayout returns an artisan who has earned ₦13,000 and asked to withdraw ₦5,000.
func createPendingPayout(t *testing.T, server *testserver.Server) (artisan *testserver.User, payoutID uuid.UUID) {
	t.Helper()
	job, reference := createCheckout(t, server)
	recordCredit(t, server, reference, testserver.QuoteTotalKobo)
	job.MarkDone(t)
	job.Client.PostJobAction(t, job.ID, "confirm", nil).RequireSuccess(t)
	job.Artisan.SaveBankAccount(t, "0123456789").RequireSuccess(t)
	return job.Artisan, testserver.DecodeBody[api.WalletTransaction](t, job.Artisan.RequestWithdrawal(t, 5_000*money.Naira)).ID
}

// createClaimedPayout is createPendingPayout with the payout claimed by the first admin.
func createClaimedPayout(t *testing.T, server *testserver.Server) (artisan *testserver.User, payoutID uuid.UUID) {
	t.Helper()
	artisan, payoutID = createPendingPayout(t, server)
	claimPayout(t, server.SignInAdmin(t), payoutID).RequireSuccess(t)
	return artisan, payoutID
}

func claimPayout(t *testing.T, operator *testserver.Client, payoutID uuid.UUID) *testserver.Response {
	t.Helper()
	return postDecision(t, operator, "payouts", payoutID, "claim", nil)
}
