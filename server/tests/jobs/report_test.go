package jobs_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/dev/devserver"
	"ulofix/server/tests/testserver"
)

func TestCreateJobOpensAnIssueAtATypedAddress(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	reported := server.CreateUser(t, api.RoleClient).ReportJob(t, testserver.JobOptions{Title: "  Burst pipe "})

	require.Equal(t, api.JobStatusOpen, reported.Status)
	require.Equal(t, "Burst pipe", reported.Title)
	require.Len(t, reported.Photos, 1)
}

func TestCreateJobGeocodesAnAddressWithoutAPoint(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client := server.CreateUser(t, api.RoleClient)
	request := client.BuildJobRequest(t, testserver.JobOptions{})
	request.Address, request.Lat, request.Lng = new("opposite UBA, Bodija, Ibadan"), nil, nil

	reported := testserver.DecodeBody[api.JobDetail](t, client.Post(t, "/jobs", request))

	require.Contains(t, reported.AreaName, "Bodija")
}

func TestCreateJobNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client := server.CreateUser(t, api.RoleClient)
	otherPhotoID := server.CreateUser(t, api.RoleClient).UploadPhoto(t)
	changeByField := map[string]func(*api.CreateJobRequest){
		"description": func(request *api.CreateJobRequest) { request.Description = "It leaks." + strings.Repeat(" ", 20) },
		"address":     func(request *api.CreateJobRequest) { request.Address = nil },
		"property_id": func(request *api.CreateJobRequest) { request.UnitID = new(uuid.New()) },
		"photo_ids.1": func(request *api.CreateJobRequest) { request.PhotoIDs = append(request.PhotoIDs, otherPhotoID) },
	}

	for field, changeRequest := range changeByField {
		request := client.BuildJobRequest(t, testserver.JobOptions{})
		changeRequest(&request)

		require.NotEmpty(t, client.Post(t, "/jobs", request).GetFieldError(field), field)
	}
}

func TestConcurrentReplaysCreateOneJob(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client := server.CreateUser(t, api.RoleClient)
	request := client.BuildJobRequest(t, testserver.JobOptions{})

	responses := testserver.SendConcurrently(5, func(int) *testserver.Response { return client.Post(t, "/jobs", request) })

	require.Equal(t, 5, testserver.CountSuccesses(responses))
	require.Len(t, client.GetJob(t, request.ID).Timeline, 1)
}

func TestCreateJobRejectsAnIDReusedWithOtherContent(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client := server.CreateUser(t, api.RoleClient)
	request := client.BuildJobRequest(t, testserver.JobOptions{})
	client.Post(t, "/jobs", request).RequireSuccess(t)

	request.Address = new("2 Commercial Avenue, Yaba")

	requireFailure(t, client.Post(t, "/jobs", request), http.StatusConflict, "id_conflict")
}

func TestCreateJobRejectsAnIDReusedByAnotherUser(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client := server.CreateUser(t, api.RoleClient)
	request := client.BuildJobRequest(t, testserver.JobOptions{})
	client.Post(t, "/jobs", request).RequireSuccess(t)

	requireFailure(t, server.CreateUser(t, api.RoleClient).Post(t, "/jobs", request), http.StatusConflict, "id_conflict")
}

func TestTenantCannotReportOnAnotherUnit(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	tenancy := server.CreateTenancy(t)
	otherUnit := server.CreateUnit(t, tenancy.Landlord, tenancy.Property.ID)
	request := tenancy.Tenant.BuildJobRequest(t, testserver.JobOptions{PropertyID: &tenancy.Property.ID, UnitID: &otherUnit.ID})

	require.Equal(t, http.StatusNotFound, tenancy.Tenant.Post(t, "/jobs", request).Status)
}

func TestCreateJobRejectsAUnitOfAnotherProperty(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	own, other := server.CreateTenancy(t), server.CreateTenancy(t)
	request := own.Landlord.BuildJobRequest(t, testserver.JobOptions{PropertyID: &own.Property.ID, UnitID: &other.Unit.ID})

	require.Equal(t, http.StatusNotFound, own.Landlord.Post(t, "/jobs", request).Status)
}

func TestCreateJobRejectsAnArchivedProperty(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.CreateUser(t, api.RoleLandlord)
	home := server.CreateProperty(t, owner)
	owner.Post(t, fmt.Sprintf("/properties/%s/archive", home.ID), nil).RequireSuccess(t)

	response := owner.Post(t, "/jobs", owner.BuildJobRequest(t, testserver.JobOptions{PropertyID: &home.ID}))

	requireFailure(t, response, http.StatusConflict, "property_archived")
}

func TestCancelJobDeclinesItsQuotesAndClosesItsCheckout(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	quoted := server.CreateQuotedJob(t, testserver.JobOptions{})
	accepted := quoted.Client.AcceptQuote(t, quoted.Quote.ID)

	cancelled := testserver.DecodeBody[api.JobDetail](t, quoted.Client.PostJobAction(t, quoted.ID, "cancel", nil))

	require.Equal(t, api.JobStatusCancelled, cancelled.Status)
	require.Equal(t, api.QuoteStatusDeclined, cancelled.Quotes[0].Status)
	require.Equal(t, api.EscrowStatusExpired, quoted.Client.GetEscrow(t, accepted.ID).Status)
	require.Equal(t, 1, countNotifications(t, quoted.Artisan, "Job cancelled"))
}

func TestFundedJobCannotBeCancelled(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	funded := server.CreateFundedJob(t, testserver.JobOptions{})

	requireFailure(t, funded.Client.PostJobAction(t, funded.ID, "cancel", nil), http.StatusConflict, "job_not_cancellable")
}

func TestDeletionRequestCancelsOnlyJobsThatTheRequesterStillSees(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	managed := createManagedTenancy(t, server)
	own := managed.Manager.ReportJob(t, testserver.JobOptions{})
	onProperty := managed.Manager.ReportJob(t, testserver.JobOptions{PropertyID: &managed.Property.ID})
	managed.removeManager(t)

	managed.Manager.Post(t, "/me/deletion-request", api.PasswordRequest{Password: devserver.Password}).RequireSuccess(t)

	require.Equal(t, api.JobStatusCancelled, managed.Manager.GetJob(t, own.ID).Status)
	require.Equal(t, api.JobStatusOpen, managed.Landlord.GetJob(t, onProperty.ID).Status)
}
