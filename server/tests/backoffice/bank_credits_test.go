package backoffice_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/dev/devserver"
	"ulofix/server/internal/money"
	"ulofix/server/internal/payment"
	"ulofix/server/internal/payment/banktransfer"
	"ulofix/server/tests/testserver"
)

func matchCredit(t *testing.T, operator *testserver.Client, creditID uuid.UUID, reference string) *testserver.Response {
	t.Helper()
	return postDecision(t, operator, "bank-credits", creditID, "match", api.MatchBankCreditRequest{Reference: reference})
}

func requireFunds(t *testing.T, job *testserver.Job, expectedEscrowKobo, expectedWalletKobo money.Kobo) {
	t.Helper()
	require.Equal(t, expectedEscrowKobo, job.Client.GetEscrow(t, job.Escrow.ID).BalanceKobo, "escrow balance")
	require.Equal(t, expectedWalletKobo, job.Client.GetWallet(t).BalanceKobo, "payer's wallet balance")
}

func TestCheckoutShowsOperatorAccountForOneDay(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)

	job, _ := createCheckout(t, server)

	require.Equal(t, "0001112223", job.Escrow.Checkout.BankTransfer.AccountNumber)
	require.WithinDuration(t, server.DB.Now().Add(24*time.Hour), job.Escrow.Checkout.ExpiresAt, time.Minute)
}

func TestCreditWithReferenceAndAmountFundsEscrow(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	job, reference := createCheckout(t, server)

	recordCredit(t, server, reference, testserver.QuoteTotalKobo)

	requireFunds(t, job, testserver.QuoteTotalKobo, 0)
}

func TestCreditFindsReferenceAsPayersTypeIt(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	const reference = "UFX7K3M8QPA5D"
	_, err := server.Services.Checkouts.Gateway.StartCharge(t.Context(), reference, uuid.New(), money.Naira)
	require.NoError(t, err)
	narrations := []string{
		"ufx7k3m8qpa5d", "UFX 7K3M-8QPA 5D", "7K3M8QPA5D", "UFX7K3MBQPASD", "NIP/GTB/ADA OBI/UFX7K3M8QPA5DTO ULOFIX/000013",
	}

	for _, narration := range narrations {
		credit := recordCredit(t, server, narration, money.Naira)
		require.Equal(t, api.BankCreditStatusMatched, credit.Status, narration)
		require.Equal(t, reference, credit.Reference, narration)
	}
}

func TestCreditThatNamesTwoReferencesIsUnmatched(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	_, firstReference := createCheckout(t, server)
	_, secondReference := createCheckout(t, server)

	credit := recordCredit(t, server, firstReference+" "+secondReference, testserver.QuoteTotalKobo)

	require.Equal(t, api.BankCreditStatusUnmatched, credit.Status)
}

func TestBankTransactionIsRecordedOnceHoweverItIsTyped(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	job, reference := createCheckout(t, server)
	transactionIDs := []string{"NIP0001", "nip0001", " NIP-0001 "}

	responses := testserver.SendConcurrently(3, func(index int) *testserver.Response {
		return postCredit(t, server, transactionIDs[index], reference, testserver.QuoteTotalKobo)
	})

	require.Equal(t, 1, testserver.CountSuccesses(responses))
	requireFunds(t, job, testserver.QuoteTotalKobo, 0)
}

func TestSecondTransferWithSameReferenceGoesToPayersWallet(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	job, reference := createCheckout(t, server)

	recordCredit(t, server, reference, testserver.QuoteTotalKobo)
	recordCredit(t, server, reference, testserver.QuoteTotalKobo)

	requireFunds(t, job, testserver.QuoteTotalKobo, testserver.QuoteTotalKobo)
}

func TestLateTransferGoesToPayersWallet(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	job, reference := createCheckout(t, server)
	server.AdvanceClock(t, 30*24*time.Hour)

	recordCredit(t, server, reference, testserver.QuoteTotalKobo)

	requireFunds(t, job, 0, testserver.QuoteTotalKobo)
}

func TestCreditWithWrongAmountCreditsNobody(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	job, reference := createCheckout(t, server)

	credit := recordCredit(t, server, reference, 12_000*money.Naira)
	server.AdvanceClock(t, time.Hour)

	require.Equal(t, testserver.QuoteTotalKobo, *credit.ExpectedKobo)
	requireFunds(t, job, 0, 0)
}

func TestMatchedWrongAmountGoesToPayersWallet(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	job, reference := createCheckout(t, server)
	credit := recordCredit(t, server, reference, 12_000*money.Naira)

	matchCredit(t, server.SignInSecondAdmin(t), credit.ID, reference).RequireSuccess(t)

	requireFunds(t, job, 0, 12_000*money.Naira)
	server.RequireLedgerAuditPasses(t)
}

func TestSecondAdminMatchesCreditWithUnknownReference(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	job, reference := createCheckout(t, server)
	credit := recordCredit(t, server, "for the plumber", testserver.QuoteTotalKobo)

	matchCredit(t, server.SignInSecondAdmin(t), credit.ID, reference).RequireSuccess(t)

	requireFunds(t, job, testserver.QuoteTotalKobo, 0)
}

func TestRecordingAdminCannotMatchOwnCredit(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	_, reference := createCheckout(t, server)
	credit := recordCredit(t, server, "for the plumber", testserver.QuoteTotalKobo)

	require.Equal(t, "second_admin_required", matchCredit(t, server.SignInAdmin(t), credit.ID, reference).Error.Code)
}

func TestMatchRejectsUnknownReference(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	credit := recordCredit(t, server, "for the plumber", testserver.QuoteTotalKobo)

	require.Equal(t, "unknown_reference", matchCredit(t, server.SignInSecondAdmin(t), credit.ID, payment.NewReference()).Error.Code)
}

func TestMatchedCreditCannotBeVoided(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	_, reference := createCheckout(t, server)
	credit := recordCredit(t, server, reference, testserver.QuoteTotalKobo)

	require.Equal(t, http.StatusConflict, postDecision(t, server.SignInAdmin(t), "bank-credits", credit.ID, "void", nil).Status)
}

func TestVoidedTransactionCanBeRecordedAgain(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	job, reference := createCheckout(t, server)
	mistyped := testserver.DecodeBody[api.BankCredit](t, postCredit(t, server, "NIP0001", reference, 1_300*money.Naira))
	postDecision(t, server.SignInAdmin(t), "bank-credits", mistyped.ID, "void", nil).RequireSuccess(t)

	postCredit(t, server, "NIP0001", reference, testserver.QuoteTotalKobo).RequireSuccess(t)

	requireFunds(t, job, testserver.QuoteTotalKobo, 0)
}

func TestDecidedCreditKeepsNoNarration(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	operator := server.SignInAdmin(t)
	credit := recordCredit(t, server, "TRF FROM ADA OBI", money.Naira)
	require.Len(t, listItems[api.BankCredit](t, operator, "/admin/bank-credits?search=ada+obi"), 1)

	postDecision(t, operator, "bank-credits", credit.ID, "void", nil).RequireSuccess(t)

	require.Empty(t, listItems[api.BankCredit](t, operator, "/admin/bank-credits?search=ada+obi"))
}

func TestSweepAppliesCreditThatWasStoredButNotConfirmed(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	job, reference := createCheckout(t, server)
	// Charge polling has ended by now, so only the sweep of bank credits can apply it.
	server.AdvanceClock(t, 60*24*time.Hour)
	adminID := testserver.DecodeBody[api.Admin](t, server.SignInAdmin(t).Get(t, "/admin/me")).ID
	_, err := banktransfer.RecordCredit(server.NewSession(t), adminID,
		api.RecordBankCreditRequest{BankTransactionID: "NIP0001", Reference: reference, AmountKobo: testserver.QuoteTotalKobo})
	require.NoError(t, err)

	server.RunTasks(t)

	requireFunds(t, job, 0, testserver.QuoteTotalKobo)
}

func TestCreditSearchIgnoresPunctuationAndKeepsStatusFilter(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	postCredit(t, server, "nip/0001", "for the plumber", money.Naira).RequireSuccess(t)
	operator := server.SignInAdmin(t)

	require.Len(t, listItems[api.BankCredit](t, operator, "/admin/bank-credits?search=nip/0001&status=unmatched"), 1)
	require.Empty(t, listItems[api.BankCredit](t, operator, "/admin/bank-credits?search=NIP0001&status=matched"))
}

func TestCreditFromErasedPayerIsRefused(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	job, reference := createCheckout(t, server)
	server.AdvanceClock(t, 25*time.Hour)
	job.Client.Post(t, "/me/deletion-request", api.PasswordRequest{Password: devserver.Password}).RequireSuccess(t)
	server.AdvanceClock(t, 14*24*time.Hour)

	response := postCredit(t, server, uuid.NewString(), reference, testserver.QuoteTotalKobo)

	require.Equal(t, "payer_erased", response.Error.Code)
}
