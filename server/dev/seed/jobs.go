package seed

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/money"
)

func (s *seeder) createFinishedJobs(monthIndex int, flats []api.Unit) {
	faults := []repair{leakingSink, leakingRoof, faultyGenerator, burntSocket, drippingAirConditioner}
	s.completeJob(s.reportJob(s.users.manager, faults[monthIndex], &flats[monthIndex%len(flats)]), 5)
	if monthIndex%2 == 0 {
		s.completeJob(s.reportJob(s.users.client, faults[len(faults)-1-monthIndex], nil), 4)
	}
}

// createUnconfirmedJob leaves a job that reaches the admin's review queue by the end of the seed.
func (s *seeder) createUnconfirmedJob() {
	job := s.reportJob(s.users.client, burntSocket, nil)
	s.fundJob(job)
	s.markJobDone(job)
}

func (s *seeder) createDisputedJob() {
	job := s.reportJob(s.users.client, drippingAirConditioner.withTitle("Guest room air conditioner"), nil)
	escrowID := s.fundJob(job)
	s.markJobDone(job)
	s.sendMessage(job.clientID, escrowID, "It is dripping again this morning.")
	s.sendMessage(job.artisanID, escrowID, "It was cooling when I left, ma.")
	dispute := lo.Must(s.Disputes.CreateDispute(s.ctx, job.clientID, escrowID, api.CreateDisputeRequest{
		Reason:      "The unit cooled for one night and is dripping again.",
		EvidenceIDs: &[]uuid.UUID{s.uploadPhoto(job.clientID, job.photoName)},
	}))
	lo.Must(s.Disputes.CreateStatement(s.ctx, job.artisanID, dispute.ID, api.CreateDisputeStatementRequest{
		Text: "I refilled the gas and cleared the drain. The tray is cracked, and that was not in my quote.",
	}))
}

func (s *seeder) createJobWithChangeOrder() {
	job := s.reportJob(s.users.client, leakingSink.withTitle("Leak behind the laundry sink"), nil)
	escrowID := s.fundJob(job)
	s.postProgress(job, "The new trap is in, but the pipe in the wall is rusted.")
	s.sendMessage(job.artisanID, escrowID, "Good afternoon ma. I have sent a price for the pipe inside the wall.")
	lo.Must(s.Jobs.CreateChangeOrder(s.ctx, job.artisanID, job.id, api.CreateChangeOrderRequest{
		ID:      uuid.New(),
		Items:   buildQuoteItems("Open the wall and replace the pipe", 8_000, "PPR pipe and elbows", 5_500),
		Reason:  "The pipe inside the wall has rusted through.",
		PhotoID: s.uploadPhoto(job.artisanID, job.photoName),
	}))

	visitID, startsAt := uuid.New(), s.getToday().AddDays(3).GetStartInstant().Add(10*time.Hour)
	lo.Must0(s.Jobs.ProposeVisit(s.ctx, job.artisanID, job.id, api.ProposeVisitRequest{ID: &visitID, StartsAt: startsAt, EndsAt: startsAt.Add(2 * time.Hour)}))
	lo.Must(s.Jobs.AcceptVisit(s.ctx, job.clientID, visitID))
}

func (s *seeder) createJobWithSupplierPayment(items catalogItems) {
	job := s.reportJob(s.users.client, leakingRoof, nil)
	lines := []orderLine{{items.roofingSheet, 8}, {items.sealant, 2}}
	supplierQuote := s.quoteMaterials(s.requestMaterials(job.artisanID, &job.id, lines), lines)

	request := s.buildQuoteRequest(job.items[:1], 3)
	request.SupplierQuoteID, request.PaySupplier = &supplierQuote.ID, new(true)
	quote := lo.Must(s.Jobs.CreateQuote(s.ctx, job.artisanID, job.id, request))
	s.payCheckout(job.clientID, api.CheckoutPurposeQuote, quote.ID)
	lo.Must(s.Jobs.RequestAdvance(s.ctx, job.artisanID, job.id, 12_000*money.Naira))
}

func (s *seeder) createQuotedJob() {
	job := s.reportJob(s.users.client, leakingSink.withTitle("Bathroom basin is leaking"), nil)
	questionID := uuid.New()
	lo.Must0(s.Jobs.AskQuestion(s.ctx, job.artisanID, job.id, api.CreateQuestionRequest{ID: &questionID, Text: "Is the pipe plastic or metal?"}))
	lo.Must(s.Jobs.AnswerQuestion(s.ctx, job.clientID, questionID, api.AnswerQuestionRequest{Answer: "Plastic, with a metal ring at the top."}))
	s.sendQuote(job)
	fasterQuote := s.buildQuoteRequest(buildQuoteItems("Fit a new trap", 9_000, "Chrome bottle trap", 7_500), 1)
	lo.Must(s.Jobs.CreateQuote(s.ctx, s.users.secondPlumber, job.id, fasterQuote))
}

// createTenantJobs leaves an issue that awaits approval, an open job, and a quote above the spending limit.
func (s *seeder) createTenantJobs(flat api.Unit) {
	s.reportJob(s.users.tenant, burntSocket, &flat)
	openJob := s.reportJob(s.users.tenant, leakingSink, &flat)
	lo.Must0(s.Jobs.ApproveJob(s.ctx, s.users.manager, openJob.id))
	costlyJob := s.reportJob(s.users.tenant, leakingRoof, &flat)
	lo.Must0(s.Jobs.ApproveJob(s.ctx, s.users.manager, costlyJob.id))
	s.sendQuote(costlyJob)
}
