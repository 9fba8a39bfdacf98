package materials_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

func postJobRequest(t *testing.T, buyer *testserver.User, jobID uuid.UUID) *testserver.Response {
	t.Helper()
	return buyer.Post(t, "/material-requests", api.CreateMaterialRequestRequest{Items: testserver.BuildMaterialRequest(5).Items, JobID: &jobID})
}

// createJobPurchase returns a quoted request by a new artisan who is only matched to jobID.
func createJobPurchase(t *testing.T, server *testserver.Server, jobID uuid.UUID) *testserver.Purchase {
	t.Helper()
	return server.CreateQuotedRequest(t, testserver.RequestOptions{Buyer: server.CreateArtisan(t), JobID: &jobID})
}

func TestMatchedArtisanRequestsMaterialsWithoutLearningJobAddress(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateOpenJob(t, testserver.JobOptions{})

	request := createJobPurchase(t, server, job.ID).Request

	require.Contains(t, request.AreaName, "Yaba")
	require.Nil(t, request.Address)
	require.Nil(t, request.Lat)
	require.Nil(t, request.Lng)
}

func TestMatchedArtisanCannotOrderToJobAddress(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := createJobPurchase(t, server, server.CreateOpenJob(t, testserver.JobOptions{}).ID)

	require.Empty(t, getRequest(t, purchase.Buyer, purchase.Request.ID).Quotes[0].AllowedActions)
	require.Equal(t, "job_not_awarded", purchase.AcceptQuote(t).Error.Code)
}

func TestHiredArtisansOwnOrderIsHiddenFromClient(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateFundedJob(t, testserver.JobOptions{})

	purchase := server.CreatePaidOrder(t, testserver.RequestOptions{Buyer: job.Artisan, JobID: &job.ID})

	require.Equal(t, []uuid.UUID{purchase.OrderID}, listIDs(t, job.Artisan, "/orders"))
	require.Equal(t, http.StatusNotFound, job.Client.Get(t, fmt.Sprintf("/orders/%s", purchase.OrderID)).Status)
}

func TestUnmatchedUserCannotRequestMaterialsForJob(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateOpenJob(t, testserver.JobOptions{})

	response := postJobRequest(t, server.CreateUnverifiedProfessional(t, api.ProfessionalKindArtisan), job.ID)

	require.Equal(t, "job_not_found", response.Error.Code)
}

func TestArtisanCannotRequestMaterialsForAnotherArtisansJob(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateFundedJob(t, testserver.JobOptions{})

	require.Equal(t, "job_not_found", postJobRequest(t, server.CreateArtisan(t), job.ID).Error.Code)
}

func TestSupplierCannotQuoteOnMaterialsForOwnJob(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	supplier := server.CreateSupplier(t)
	purchase := createJobPurchase(t, server, server.CreateOpenJob(t, testserver.JobOptions{Client: supplier}).ID)

	response := supplier.SendSupplierQuote(t, purchase.Request.ID, testserver.BuildSupplierQuote(supplier.CreateCatalogItem(t, "Cement", 20), 5))

	require.Equal(t, "own_request", response.Error.Code)
}

func TestAttachableQuotesAreOnlyThoseOfTheArtisansOwnRequests(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateOpenJob(t, testserver.JobOptions{})
	own := createJobPurchase(t, server, job.ID)
	createJobPurchase(t, server, job.ID)

	require.Equal(t, []uuid.UUID{own.Quote.ID}, listIDs(t, own.Buyer, fmt.Sprintf("/jobs/%s/supplier-quotes", job.ID)))
}

func TestAttachableQuoteStatementCountIsIndependentOfPageSize(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateOpenJob(t, testserver.JobOptions{})
	own := createJobPurchase(t, server, job.ID)
	addCompetingQuote(t, server, own, 1)
	addCompetingQuote(t, server, own, 1)

	requireConstantStatementCount(t, server, own.Buyer, fmt.Sprintf("/jobs/%s/supplier-quotes?", job.ID))
}

func TestAwardingJobClosesOnlyTheOtherArtisansRequests(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateQuotedJob(t, testserver.JobOptions{})
	hired := server.CreateQuotedRequest(t, testserver.RequestOptions{Buyer: job.Artisan, JobID: &job.ID})
	declined := createJobPurchase(t, server, job.ID)

	server.PayEscrow(t, job.Client.AcceptQuote(t, job.Quote.ID))
	server.RunTasks(t)

	require.Equal(t, api.MaterialRequestStatusQuoted, getRequest(t, hired.Buyer, hired.Request.ID).Status)
	require.Equal(t, api.MaterialRequestStatusCancelled, getRequest(t, declined.Buyer, declined.Request.ID).Status)
}
