package backoffice_test

import (
	"fmt"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

func lookUpRecords(t *testing.T, server *testserver.Server, search string) api.LookupResult {
	t.Helper()
	return testserver.DecodeBody[api.LookupResult](t, server.SignInAdmin(t).Get(t, "/admin/lookup?search="+url.QueryEscape(search)))
}

func TestLookupFindsUserByAnyIdentifier(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.CreateUser(t, api.RoleClient)
	supplier := server.CreateSupplier(t)
	localPhone := "0" + supplier.Phone[4:7] + " " + supplier.Phone[7:]

	for _, search := range []string{supplier.ID.String(), supplier.Name, strings.ToUpper(supplier.Email), localPhone, "building supplies"} {
		users := lookUpRecords(t, server, search).Users
		require.Len(t, users, 1, search)
		require.Equal(t, supplier.ID, users[0].ID, search)
	}
}

func TestLookupFindsPaymentByAnyIdentifier(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.CreateFundedJob(t, testserver.JobOptions{})
	job := server.CreateFundedJob(t, testserver.JobOptions{Title: "Borehole pump"})
	searches := []string{
		job.Escrow.ID.String(), job.ID.String(), strings.ToLower(*job.Escrow.GatewayRef), *job.Escrow.ReceiptNumber, "borehole", job.Artisan.Email,
	}

	for _, search := range searches {
		escrows := lookUpRecords(t, server, search).Escrows
		require.Len(t, escrows, 1, search)
		require.Equal(t, job.Escrow.ID, escrows[0].ID, search)
	}
}

func TestLookupFindsUnfundedJobByAnyIdentifier(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.CreateOpenJob(t, testserver.JobOptions{})
	job := server.CreateOpenJob(t, testserver.JobOptions{Title: "Borehole pump"})

	for _, search := range []string{job.ID.String(), "borehole", job.Client.Email} {
		jobs := lookUpRecords(t, server, search).Jobs
		require.Len(t, jobs, 1, search)
		require.Equal(t, job.ID, jobs[0].ID, search)
	}
}

func TestLedgerTransfersOfEscrowNameBothAccountsNewestFirst(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateCompletedJob(t, testserver.JobOptions{Title: "Borehole pump"})

	transfers := listItems[api.LedgerTransfer](t, server.SignInAdmin(t), "/admin/ledger-transfers?account_id="+job.Escrow.ID.String())

	actual := lo.Map(transfers, func(transfer api.LedgerTransfer, _ int) string {
		return fmt.Sprintf("%s: %s to %s", transfer.Kind, transfer.Source.Name, transfer.Destination.Name)
	})
	require.Equal(t, []string{"release: Borehole pump to " + job.Artisan.Name, "deposit: Payment gateway to Borehole pump"}, actual)
}

func TestDashboardTotalsQueuesAndFunds(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.CreateUnverifiedProfessional(t, api.ProfessionalKindSupplier)
	server.CreateCompletedJob(t, testserver.JobOptions{})
	createRequestedAdvance(t, server, "")
	createDisputedJob(t, server, "")
	createUnconfirmedJob(t, server, "")

	expected := api.Dashboard{
		VerificationCount: 1, AdvanceCount: 1, DisputeCount: 1, UnconfirmedCount: 1,
		EscrowKobo: 3 * testserver.QuoteTotalKobo, WalletKobo: testserver.QuoteTotalKobo,
	}
	require.Equal(t, expected, getDashboard(t, server))
}

func TestDashboardTotalsBankTransferQueues(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	createPendingPayout(t, server)
	recordCredit(t, server, "no reference", money.Naira)

	expected := api.Dashboard{
		HasBankTransferGateway: true, UnmatchedCreditCount: 1, PayoutCount: 1,
		WalletKobo: 8_000 * money.Naira, PendingWithdrawalKobo: 5_000 * money.Naira,
	}
	require.Equal(t, expected, getDashboard(t, server))
}

func TestDailyLedgerAuditShowsCorruptedBalanceOnDashboard(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.CreateFundedJob(t, testserver.JobOptions{})
	server.RunTasks(t)
	require.NoError(t, server.NewSession(t).Exec("UPDATE ledger_accounts SET balance_kobo = balance_kobo + 1").Error)
	server.AdvanceClock(t, 23*time.Hour)
	require.Empty(t, getDashboard(t, server).LedgerAudit.Problems)

	server.AdvanceClock(t, time.Hour)

	require.NotEmpty(t, getDashboard(t, server).LedgerAudit.Problems)
}

func TestLookupIgnoresToneMarks(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.CreateUser(t, api.RoleClient).Patch(t, "/me", api.UpdateUserRequest{Name: new("Ọlá Adébáyọ̀ Ṣadé")}).RequireSuccess(t)

	for _, search := range []string{"OLA ADEBAYO SADE", "Adébáyọ̀"} {
		require.Len(t, lookUpRecords(t, server, search).Users, 1, search)
	}
}

func TestRecordListStatementCountIsIndependentOfPageSize(t *testing.T) {
	t.Parallel()
	server := newBankTransferServer(t)
	createPendingPayout(t, server)
	artisan, _ := createPendingPayout(t, server)
	operator := server.SignInAdmin(t)

	for _, path := range []string{"audit-entries?", "bank-credits?", "payouts?", "ledger-transfers?account_id=" + artisan.ID.String()} {
		expected := server.CountStatements(func() { require.Len(t, listItems[any](t, operator, "/admin/"+path+"&limit=1"), 1) })
		actual := server.CountStatements(func() { require.Len(t, listItems[any](t, operator, "/admin/"+path+"&limit=2"), 2) })
		require.Equal(t, expected, actual, path)
	}
}
