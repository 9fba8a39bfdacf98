package production_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/deployment"
	"ulofix/server/tests/testserver"
)

type paidJob struct {
	site     *deployment.Deployment
	operator *testserver.Client
	*testserver.Job
}

// createPaidJob returns a ₦13,000 job whose transfer an admin has recorded.
func createPaidJob(t *testing.T) paidJob {
	t.Helper()
	site := deployment.New(t)
	server := site.StartAPI(t)
	operator := site.CreateAdmin(t, server)
	client := site.CreateUser(t, server, api.RoleClient)
	artisan := site.CreateProfessional(t, server, operator, api.ProfessionalKindArtisan)

	jobID := client.ReportJob(t, testserver.JobOptions{}).ID
	accepted := client.AcceptQuote(t, artisan.SendQuote(t, jobID).ID)
	operator.Post(t, "/admin/bank-credits", api.RecordBankCreditRequest{
		BankTransactionID: "NIP0001",
		Reference:         "TRF FROM ADA OBI/" + accepted.Checkout.BankTransfer.Reference,
		AmountKobo:        testserver.QuoteTotalKobo,
	}).RequireSuccess(t)
	return paidJob{site: site, operator: operator, Job: &testserver.Job{ID: jobID, Client: client, Artisan: artisan}}
}

func TestJobGoesFromPaymentToWithdrawalByBankTransfer(t *testing.T) {
	t.Parallel()
	job := createPaidJob(t)
	job.MarkDone(t)
	job.Client.PostJobAction(t, job.ID, "confirm", nil).RequireSuccess(t)
	job.Artisan.SaveBankAccount(t, "0123456789").RequireSuccess(t)
	withdrawal := testserver.DecodeBody[api.WalletTransaction](t, job.Artisan.RequestWithdrawal(t, testserver.QuoteTotalKobo))

	job.operator.Post(t, fmt.Sprintf("/admin/payouts/%s/claim", withdrawal.ID), nil).RequireSuccess(t)
	job.operator.Post(t, fmt.Sprintf("/admin/payouts/%s/mark-paid", withdrawal.ID), api.MarkPayoutPaidRequest{BankTransactionID: "NIP0002"}).RequireSuccess(t)

	latest := testserver.DecodeBody[api.WalletTransactionPage](t, job.Artisan.Get(t, "/wallet/transactions")).Items[0]
	require.Equal(t, withdrawal.ID, latest.ID)
	require.Equal(t, api.PayoutStatusPaid, latest.Status)
	output, err := job.site.RunCommand("", "audit-ledger")
	require.NoError(t, err, output)
}

func TestAuditLedgerFailsOnCorruptedBalance(t *testing.T) {
	t.Parallel()
	job := createPaidJob(t)
	require.NoError(t, job.site.OpenSession(t).Exec("UPDATE ledger_accounts SET balance_kobo = balance_kobo + 1").Error)

	output, err := job.site.RunCommand("", "audit-ledger")

	require.Error(t, err)
	require.Contains(t, output, job.Client.GetJob(t, job.ID).Escrow.ID.String())
}

func TestWorkerSendsPushMessageAsEmail(t *testing.T) {
	t.Parallel()
	job := createPaidJob(t)

	job.site.StartWorker(t)

	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		assert.Contains(collect, fmt.Sprint(job.site.Emails.ListEmails(job.Artisan.Email)), "₦13,000.00")
	}, 2*time.Minute, 50*time.Millisecond)
}
