package jobs_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

const day = 24 * time.Hour

var reasonRequest = api.ReasonRequest{Reason: " Too expensive. "}

// managedTenancy is a tenancy whose landlord has hired a manager.
type managedTenancy struct {
	testserver.Tenancy
	Manager *testserver.User
	Org     api.Org
}

func createManagedTenancy(t *testing.T, server *testserver.Server) managedTenancy {
	t.Helper()
	managed := managedTenancy{Tenancy: server.CreateTenancy(t)}
	managed.Manager, managed.Org = server.HireManager(t, managed.Landlord, managed.Property.ID)
	return managed
}

// buildJobOptions describes an issue that the tenant reports and the manager approves and pays for.
func (m managedTenancy) buildJobOptions() testserver.JobOptions {
	options := testserver.BuildTenantJobOptions(m.Tenancy)
	options.Payer = m.Manager
	return options
}

func (m managedTenancy) removeManager(t *testing.T) {
	t.Helper()
	m.Landlord.Delete(t, "/managers/"+m.Org.ID.String()).RequireSuccess(t)
}

func (m managedTenancy) setSpendingLimit(t *testing.T, limitKobo money.Kobo) {
	t.Helper()
	path := fmt.Sprintf("/properties/%s/spending-limit", m.Property.ID)
	m.Landlord.Put(t, path, api.SpendingLimitRequest{SpendingLimitKobo: &limitKobo}).RequireSuccess(t)
}

func requireFailure(t *testing.T, response *testserver.Response, expectedStatus int, expectedCode string) {
	t.Helper()
	require.Equal(t, expectedCode, response.Error.Code, string(response.Body))
	require.Equal(t, expectedStatus, response.Status)
}

func listJobs(t *testing.T, caller *testserver.User, path string) []api.JobSummary {
	t.Helper()
	return testserver.DecodeBody[api.JobSummaryPage](t, caller.Get(t, path)).Items
}

func listJobIDs(t *testing.T, caller *testserver.User, path string) []uuid.UUID {
	t.Helper()
	return lo.Map(listJobs(t, caller, path), func(summary api.JobSummary, _ int) uuid.UUID { return summary.ID })
}

func listApprovalIDs(t *testing.T, caller *testserver.User) []uuid.UUID {
	t.Helper()
	page := testserver.DecodeBody[api.ApprovalPage](t, caller.Get(t, "/approvals"))
	return lo.Map(page.Items, func(approval api.Approval, _ int) uuid.UUID { return approval.ID })
}

func countNotifications(t *testing.T, recipient *testserver.User, title string) int {
	t.Helper()
	page := testserver.DecodeBody[api.NotificationPage](t, recipient.Get(t, "/notifications?limit=100"))
	return lo.CountBy(page.Items, func(item api.Notification) bool { return item.Title == title })
}

func getQuote(t *testing.T, caller *testserver.User, sent api.Quote) api.Quote {
	t.Helper()
	quote, found := lo.Find(caller.GetJob(t, sent.JobID).Quotes, func(quote api.Quote) bool { return quote.ID == sent.ID })
	require.True(t, found, "quote %s is not visible", sent.ID)
	return quote
}

func requestAdvance(t *testing.T, funded *testserver.Job, amountKobo money.Kobo) api.Advance {
	t.Helper()
	return testserver.DecodeBody[api.Advance](t, funded.Artisan.RequestAdvance(t, funded.ID, amountKobo))
}

func approveAdvance(t *testing.T, admin *testserver.Client, advanceID uuid.UUID) *testserver.Response {
	t.Helper()
	return admin.Post(t, fmt.Sprintf("/admin/advances/%s/approve", advanceID), nil)
}

func payAdvance(t *testing.T, server *testserver.Server, funded *testserver.Job, amountKobo money.Kobo) {
	t.Helper()
	approveAdvance(t, server.SignInAdmin(t), requestAdvance(t, funded, amountKobo).ID).RequireSuccess(t)
}

func payChangeOrder(t *testing.T, server *testserver.Server, funded *testserver.Job, labourKobo money.Kobo) {
	t.Helper()
	changeOrder := funded.Artisan.SendChangeOrder(t, funded.ID, labourKobo)
	server.PayEscrow(t, funded.Payer.AcceptChangeOrder(t, changeOrder.ID))
}

// settleByDispute raises a dispute as the client and has an admin refund refundKobo.
func settleByDispute(t *testing.T, server *testserver.Server, funded *testserver.Job, refundKobo money.Kobo) {
	t.Helper()
	raised := testserver.DecodeBody[api.Dispute](t, funded.Client.RaiseDispute(t, funded.Escrow.ID))
	request := api.ResolveDisputeRequest{ResolutionKoboToClient: refundKobo, Note: "Decided on the photos."}
	server.SignInAdmin(t).Post(t, fmt.Sprintf("/admin/disputes/%s/resolve", raised.ID), request).RequireSuccess(t)
}
