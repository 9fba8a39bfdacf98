package messaging_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

func TestThreadIsAbsentUntilTheJobIsFunded(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateQuotedJob(t, testserver.JobOptions{})

	job.Client.AcceptQuote(t, job.Quote.ID)

	require.Empty(t, listThreads(t, job.Client))
}

func TestEachSideOfAJobSeesTheOtherAsCounterpart(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)

	require.Equal(t, fixture.Artisan.ID, listThreads(t, fixture.Client)[0].Counterpart.ID)
	require.Equal(t, fixture.Client.ID, listThreads(t, fixture.Artisan)[0].Counterpart.ID)
}

func TestPropertyThreadHasTenantLandlordManagerAndArtisan(t *testing.T) {
	t.Parallel()
	fixture := createPropertyChat(t)

	for _, member := range []*testserver.User{fixture.tenancy.Tenant, fixture.tenancy.Landlord, fixture.manager, fixture.Artisan} {
		require.Equal(t, []uuid.UUID{fixture.threadID}, listThreadIDs(t, member))
	}
}

func TestPlainMemberIsOnlyInThreadsOfJobsThatTheyReported(t *testing.T) {
	t.Parallel()
	fixture := createPropertyChat(t)
	member := fixture.addPlainMember(t)

	reported := fixture.server.CreateFundedJob(t, testserver.JobOptions{Client: member, Payer: fixture.tenancy.Landlord, PropertyID: &fixture.tenancy.Property.ID})

	require.Equal(t, []uuid.UUID{reported.Escrow.ID}, listThreadIDs(t, member))
}

func TestRemovedManagerLosesEvenTheThreadOfAJobThatTheyReportedAndPaid(t *testing.T) {
	t.Parallel()
	fixture := createPropertyChat(t)
	paid := fixture.server.CreateFundedJob(t, testserver.JobOptions{Client: fixture.manager, PropertyID: &fixture.tenancy.Property.ID})
	paid.Artisan.SendMessage(t, paid.Escrow.ID, "I am at the gate")

	fixture.removeMember(t, fixture.manager)

	require.Empty(t, listThreads(t, fixture.manager))
	require.Zero(t, getUnreadCounts(t, fixture.manager).MessageCount)
}

func TestPayerLosesTheThreadWithTheirOccupancyOfTheJob(t *testing.T) {
	t.Parallel()
	fixture := createPropertyChat(t)
	payer := fixture.manager
	job := fixture.server.CreateQuotedJob(t, testserver.JobOptions{Client: fixture.tenancy.Landlord, PropertyID: &fixture.tenancy.Property.ID})
	setOccupant := func(occupantID *uuid.UUID) {
		require.NoError(t, fixture.server.NewSession(t).Exec("UPDATE jobs SET occupant_id = ? WHERE id = ?", occupantID, job.ID).Error)
	}
	setOccupant(&payer.ID)
	fixture.server.PayEscrow(t, payer.AcceptQuote(t, job.Quote.ID))
	fixture.removeMember(t, payer)
	require.Len(t, listThreads(t, payer), 1)

	setOccupant(nil)

	require.Empty(t, listThreads(t, payer))
}

func TestNonMemberGetsNotFoundFromEveryThreadRoute(t *testing.T) {
	t.Parallel()
	fixture := createChat(t)
	outsider := fixture.server.CreateUser(t, api.RoleClient)
	threadPath := fmt.Sprintf("/threads/%s", fixture.threadID)

	responses := []*testserver.Response{
		outsider.Get(t, threadPath),
		outsider.Get(t, threadPath+"/messages"),
		outsider.PostMessage(t, fixture.threadID, api.CreateMessageRequest{ID: uuid.New(), Body: new("Hello")}),
		outsider.Post(t, threadPath+"/read", api.MarkThreadReadRequest{SequenceNumber: 1}),
	}

	for _, response := range responses {
		require.Equal(t, "thread_not_found", response.Error.Code)
	}
}

func TestOrderThreadShowsTheBuyerTheBusinessName(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{})

	server.PayEscrow(t, testserver.DecodeBody[api.Escrow](t, purchase.AcceptQuote(t)))

	require.Equal(t, purchase.Quote.Supplier.Name, listThreads(t, purchase.Buyer)[0].Counterpart.Name)
	require.Equal(t, purchase.Buyer.Name, listThreads(t, purchase.Supplier)[0].Counterpart.Name)
}

func TestJobFundedOrderThreadHasSupplierArtisanAndClient(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateOpenJob(t, testserver.JobOptions{})
	purchase := server.CreateQuotedRequest(t, testserver.RequestOptions{Buyer: job.Artisan, JobID: &job.ID})
	quote := testserver.DecodeBody[api.Quote](t, job.Artisan.Post(t, fmt.Sprintf("/jobs/%s/quotes", job.ID), api.CreateQuoteRequest{
		ID:              uuid.New(),
		Items:           testserver.BuildQuoteItems(),
		Days:            2,
		ValidUntil:      server.NewSession(t).GetToday(),
		SupplierQuoteID: &purchase.Quote.ID,
		PaySupplier:     new(true),
	}))

	server.PayEscrow(t, job.Client.AcceptQuote(t, quote.ID))

	supplierThreadIDs := listThreadIDs(t, purchase.Supplier)
	require.Len(t, supplierThreadIDs, 1)
	require.Contains(t, listThreadIDs(t, job.Artisan), supplierThreadIDs[0])
	require.Contains(t, listThreadIDs(t, job.Client), supplierThreadIDs[0])
}
