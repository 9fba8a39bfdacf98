package seed

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
)

const clientAddress = "14 Herbert Macaulay Way, Yaba"

type seededJob struct {
	repair
	id, clientID, artisanID uuid.UUID
}

// reportJob reports fault on flat, or at clientAddress when flat is nil.
func (s *seeder) reportJob(clientID uuid.UUID, fault repair, flat *api.Unit) seededJob {
	request := api.CreateJobRequest{
		ID:          uuid.New(),
		Category:    fault.category,
		Title:       fault.title,
		Description: fault.description,
		PhotoIDs:    []uuid.UUID{s.uploadPhoto(clientID, fault.photoName)},
		Urgency:     lo.Ternary(fault.category == api.TradeElectrical, api.UrgencyUrgent, api.UrgencyNormal),
		Address:     new(clientAddress),
	}
	if flat != nil {
		request.Address, request.PropertyID, request.UnitID = nil, &flat.PropertyID, &flat.ID
	}
	lo.Must0(s.Jobs.CreateJob(s.ctx, clientID, request))

	isForPlumber := fault.category == api.TradePlumbing || fault.category == api.TradeRoofing
	return seededJob{repair: fault, id: request.ID, clientID: clientID, artisanID: lo.Ternary(isForPlumber, s.users.plumber, s.users.electrician)}
}

func (s *seeder) buildQuoteRequest(items []api.QuoteItemInput, dayCount int) api.CreateQuoteRequest {
	return api.CreateQuoteRequest{ID: uuid.New(), Items: items, Days: dayCount, ValidUntil: s.getToday().AddDays(30)}
}

func (s *seeder) sendQuote(job seededJob) api.Quote {
	return lo.Must(s.Jobs.CreateQuote(s.ctx, job.artisanID, job.id, s.buildQuoteRequest(job.items, 2)))
}

func (s *seeder) fundJob(job seededJob) (escrowID uuid.UUID) {
	return s.payCheckout(job.clientID, api.CheckoutPurposeQuote, s.sendQuote(job).ID)
}

func (s *seeder) postProgress(job seededJob, note string) {
	photoID := s.uploadPhoto(job.artisanID, lo.Ternary(job.category == api.TradePlumbing, "repaired-sink", job.photoName))
	lo.Must(s.Jobs.CreateProgressUpdate(s.ctx, job.artisanID, job.id, api.CreateProgressUpdateRequest{ID: uuid.New(), PhotoID: photoID, Note: &note}))
}

func (s *seeder) markJobDone(job seededJob) {
	s.postProgress(job, "Finished and tested.")
	lo.Must0(s.Jobs.MarkJobDone(s.ctx, job.artisanID, job.id))
}

func (s *seeder) completeJob(job seededJob, stars int) {
	s.fundJob(job)
	s.markJobDone(job)
	lo.Must0(s.Jobs.ConfirmJob(s.ctx, job.clientID, job.id))
	lo.Must(s.Reviews.CreateReview(s.ctx, job.clientID, api.RefTypeJob, job.id, api.CreateReviewRequest{Stars: stars, Text: &job.reviewText}))
}

func (s *seeder) sendMessage(senderID, threadID uuid.UUID, body string) {
	lo.Must(s.Chat.SendMessage(s.ctx, senderID, threadID, api.CreateMessageRequest{ID: uuid.New(), Body: &body}))
}
