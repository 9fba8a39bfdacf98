package reports_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/money"
	"ulofix/server/tests/testserver"
)

// buildPropertyJobOptions describes a job that approver reports and pays for.
func buildPropertyJobOptions(approver *testserver.User, property api.Property) testserver.JobOptions {
	return testserver.JobOptions{Client: approver, PropertyID: &property.ID}
}

// buildLandlordJobOptions describes a job on the one property of a new landlord.
func buildLandlordJobOptions(t *testing.T, server *testserver.Server) testserver.JobOptions {
	landlord := server.CreateUser(t, api.RoleLandlord)
	return buildPropertyJobOptions(landlord, server.CreateProperty(t, landlord))
}

func payAdvance(t *testing.T, server *testserver.Server, job *testserver.Job, amountKobo money.Kobo) {
	advance := testserver.DecodeBody[api.Advance](t, job.Artisan.RequestAdvance(t, job.ID, amountKobo))
	server.SignInAdmin(t).Post(t, fmt.Sprintf("/admin/advances/%s/approve", advance.ID), nil).RequireSuccess(t)
}

func payChangeOrder(t *testing.T, server *testserver.Server, job *testserver.Job, amountKobo money.Kobo) {
	server.PayEscrow(t, job.Payer.AcceptChangeOrder(t, job.Artisan.SendChangeOrder(t, job.ID, amountKobo).ID))
}

func settleByDispute(t *testing.T, server *testserver.Server, job *testserver.Job, refundKobo money.Kobo) {
	dispute := testserver.DecodeBody[api.Dispute](t, job.Payer.RaiseDispute(t, job.Escrow.ID))
	resolution := api.ResolveDisputeRequest{ResolutionKoboToClient: refundKobo, Note: "Part of the work was done."}
	server.SignInAdmin(t).Post(t, fmt.Sprintf("/admin/disputes/%s/resolve", dispute.ID), resolution).RequireSuccess(t)
}

// createSplitJob returns a ₦13,000 job with a ₦3,000 advance and a ₦5,000 change order,
// of which a dispute refunded ₦4,000 and released the remaining ₦11,000.
func createSplitJob(t *testing.T, server *testserver.Server, options testserver.JobOptions) *testserver.Job {
	job := server.CreateFundedJob(t, options)
	payAdvance(t, server, job, 3_000*money.Naira)
	payChangeOrder(t, server, job, 5_000*money.Naira)
	settleByDispute(t, server, job, 4_000*money.Naira)
	return job
}

// createJobWithSupplierOrder returns a job whose one payment holds ₦13,000 for the artisan and ₦50,000 for a supplier.
func createJobWithSupplierOrder(t *testing.T, server *testserver.Server, options testserver.JobOptions) (*testserver.Job, *testserver.User) {
	job := server.CreateOpenJob(t, options)
	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{Buyer: job.Artisan, JobID: &job.ID})
	request := job.Artisan.BuildQuoteRequest(t, job.ID)
	request.SupplierQuoteID, request.PaySupplier = &purchase.Quote.ID, new(true)
	quote := testserver.DecodeBody[api.Quote](t, job.Artisan.PostJobAction(t, job.ID, "quotes", request))
	job.Escrow = server.PayEscrow(t, job.Payer.AcceptQuote(t, quote.ID))
	require.Equal(t, api.EscrowStatusHeld, job.Escrow.Status)
	return job, purchase.Supplier
}
