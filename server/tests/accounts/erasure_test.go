package accounts_test

import (
	"fmt"
	"io/fs"
	"net/http"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/dev/devserver"
	"ulofix/server/dev/fakegateway"
	"ulofix/server/tests/testserver"
)

func eraseAccount(t *testing.T, server *testserver.Server, account *testserver.User) {
	t.Helper()
	server.Gateway.SetMode(fakegateway.ModeSucceed)
	requestDeletion(t, account).RequireSuccess(t)
	server.AdvanceClock(t, deletionGracePeriod)
	require.Equal(t, http.StatusUnauthorized, account.Get(t, "/me").Status)
}

// listTablesContaining searches every column of every table for each of terms.
func listTablesContaining(t *testing.T, server *testserver.Server, terms ...string) []string {
	t.Helper()
	session := server.NewSession(t)
	var tableNames, matches []string
	require.NoError(t, session.Raw("SELECT tablename FROM pg_tables WHERE schemaname = 'public'").Scan(&tableNames).Error)
	for _, tableName := range tableNames {
		var rows []string
		require.NoError(t, session.Raw("SELECT CAST(stored AS text) FROM "+tableName+" AS stored").Scan(&rows).Error)
		for _, term := range terms {
			if strings.Contains(strings.Join(rows, "\n"), term) {
				matches = append(matches, tableName+": "+term)
			}
		}
	}
	return matches
}

// createJobWithPersonalText returns a completed job in which each party typed their name and phone.
func createJobWithPersonalText(t *testing.T, server *testserver.Server, options testserver.JobOptions) *testserver.Job {
	t.Helper()
	job := server.CreateCompletedJob(t, options)
	for _, party := range []*testserver.User{job.Payer, job.Artisan} {
		text := fmt.Sprintf("This is %s, on %s", party.Name, party.Phone)
		party.Post(t, fmt.Sprintf("/threads/%s/messages", job.Escrow.ID), api.CreateMessageRequest{ID: uuid.New(), Body: &text}).RequireSuccess(t)
		party.PostJobAction(t, job.ID, "reviews", api.CreateReviewRequest{Stars: 5, Text: &text}).RequireSuccess(t)
		party.Put(t, "/me/bank-account", api.SaveBankAccountRequest{
			BankCode: "058", AccountNumber: "0987654321", AccountName: party.Name, Password: devserver.Password,
		}).RequireSuccess(t)
	}
	return job
}

func TestErasureRemovesPersonalDataFromEveryTable(t *testing.T) {
	t.Parallel()
	createAccountByRole := map[string]func(*testing.T, *testserver.Server) *testserver.User{
		"homeowner": func(t *testing.T, server *testserver.Server) *testserver.User {
			return createJobWithPersonalText(t, server, testserver.JobOptions{}).Client
		},
		"artisan": func(t *testing.T, server *testserver.Server) *testserver.User {
			return createJobWithPersonalText(t, server, testserver.JobOptions{}).Artisan
		},
		"tenant": func(t *testing.T, server *testserver.Server) *testserver.User {
			return createJobWithPersonalText(t, server, testserver.BuildTenantJobOptions(server.CreateTenancy(t))).Client
		},
		"landlord": func(t *testing.T, server *testserver.Server) *testserver.User {
			tenancy := server.CreateTenancy(t)
			server.HireManager(t, tenancy.Landlord, tenancy.Property.ID)
			return createJobWithPersonalText(t, server, testserver.BuildTenantJobOptions(tenancy)).Payer
		},
		"manager": func(t *testing.T, server *testserver.Server) *testserver.User {
			tenancy := server.CreateTenancy(t)
			manager, _ := server.HireManager(t, tenancy.Landlord, tenancy.Property.ID)
			return manager
		},
		"supplier": func(t *testing.T, server *testserver.Server) *testserver.User {
			return server.CreateQuotedRequest(t, testserver.RequestOptions{}).Supplier
		},
	}
	for role, createAccount := range createAccountByRole {
		t.Run(role, func(t *testing.T) {
			t.Parallel()
			server := testserver.New(t)
			account := createAccount(t, server)
			require.NotEmpty(t, listTablesContaining(t, server, account.Name))

			eraseAccount(t, server, account)

			require.Empty(t, listTablesContaining(t, server, account.Name, account.Email, account.Phone))
		})
	}
}

func TestErasureRemovesHomeAddress(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateCompletedJob(t, testserver.JobOptions{})
	address := *job.Client.GetJob(t, job.ID).Address

	eraseAccount(t, server, job.Client)

	require.Empty(t, listTablesContaining(t, server, address))
}

func TestErasureRemovesNameTypedInJobTitle(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client := server.CreateUser(t, api.RoleClient)
	server.CreateCompletedJob(t, testserver.JobOptions{Client: client, Title: "Sink for " + client.Name})

	eraseAccount(t, server, client)

	require.Empty(t, listTablesContaining(t, server, client.Name))
}

func TestErasureRemovesDocumentsAndPhotosFromDisk(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := server.CreateArtisan(t)
	artisan.ReportJob(t, testserver.JobOptions{})

	eraseAccount(t, server, artisan)

	require.NoError(t, filepath.WalkDir(server.GetMediaDirectory(), func(path string, entry fs.DirEntry, err error) error {
		require.True(t, entry.IsDir(), "file %s remains", path)
		return err
	}))
}

func TestErasureKeepsOtherPartysReceipt(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := createJobWithPersonalText(t, server, testserver.JobOptions{})

	eraseAccount(t, server, job.Artisan)

	require.Equal(t, http.StatusOK, job.Client.Get(t, fmt.Sprintf("/receipts/%s.pdf", job.Escrow.ID)).Status)
}

func TestErasureKeepsLedgerBalanced(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	eraseAccount(t, server, createJobWithPersonalText(t, server, testserver.JobOptions{}).Artisan)

	server.RequireLedgerAuditPasses(t)
}

func TestErasureRemovesAddressOfSavedHomeFromItsMaterialRequests(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	homeowner := server.CreateUser(t, api.RoleClient)
	home := server.CreateProperty(t, homeowner)
	job := homeowner.ReportJob(t, testserver.JobOptions{PropertyID: &home.ID})
	server.CreateQuotedRequest(t, testserver.RequestOptions{Buyer: homeowner, JobID: &job.ID})

	eraseAccount(t, server, homeowner)

	require.Empty(t, listTablesContaining(t, server, home.Address))
}

func TestErasureRemovesPhoneTypedInQuoteRejection(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateQuotedJob(t, testserver.JobOptions{})
	job.Client.PostQuoteAction(t, job.Quote.ID, api.QuoteActionReject, api.ReasonRequest{Reason: "Call " + job.Client.Phone}).RequireSuccess(t)

	eraseAccount(t, server, job.Client)

	require.Empty(t, listTablesContaining(t, server, job.Client.Phone))
}

func TestErasureRemovesJobTitleFromDisputeNotifications(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client := server.CreateUser(t, api.RoleClient)
	job := server.CreateFundedJob(t, testserver.JobOptions{Client: client, Title: "Sink for " + client.Name})
	dispute := testserver.DecodeBody[api.Dispute](t, client.RaiseDispute(t, job.Escrow.ID))
	server.SignInAdmin(t).Post(t, fmt.Sprintf("/admin/disputes/%s/resolve", dispute.ID), api.ResolveDisputeRequest{Note: "The work is sound."}).RequireSuccess(t)

	eraseAccount(t, server, client)

	require.Empty(t, listTablesContaining(t, server, client.Name))
}

func TestErasureRemovesTenantsNameFromRentNotes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)
	payment := api.CreateRentPaymentRequest{ID: uuid.New(), AmountKobo: 100, PaidOn: tenancy.Lease.StartDate, Note: new("Transfer from " + tenancy.Tenant.Name)}
	tenancy.Landlord.Post(t, fmt.Sprintf("/leases/%s/rent-payments", tenancy.Lease.ID), payment).RequireSuccess(t)

	eraseAccount(t, server, tenancy.Tenant)

	require.Empty(t, listTablesContaining(t, server, tenancy.Tenant.Name))
}

func TestErasureOfLandlordCancelsIssueThatNobodyCanApprove(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)
	issue := tenancy.Tenant.ReportJob(t, testserver.BuildTenantJobOptions(tenancy))

	eraseAccount(t, server, tenancy.Landlord)

	require.Equal(t, api.JobStatusCancelled, tenancy.Tenant.GetJob(t, issue.ID).Status)
}
