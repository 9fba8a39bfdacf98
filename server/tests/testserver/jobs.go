package testserver

import (
	"cmp"
	"testing"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/money"
)

// QuoteTotalKobo is the total of BuildQuoteItems.
const QuoteTotalKobo = 13_000 * money.Naira

// Job is a job together with its parties. Quote and Escrow are as they were when sent and when paid.
type Job struct {
	ID      uuid.UUID
	Client  *User
	Artisan *User
	Payer   *User
	Quote   api.Quote
	Escrow  api.Escrow
}

// BuildTenantJobOptions describes an issue that the tenant reports and the landlord approves and pays for.
func BuildTenantJobOptions(tenancy Tenancy) JobOptions {
	return JobOptions{Client: tenancy.Tenant, Payer: tenancy.Landlord, PropertyID: &tenancy.Property.ID, UnitID: &tenancy.Unit.ID}
}

// CreateOpenJob returns an open job and a matched artisan who has not quoted.
func (s *Server) CreateOpenJob(t testing.TB, options JobOptions) *Job {
	t.Helper()
	created := &Job{Client: options.Client, Artisan: options.Artisan}
	if created.Client == nil {
		created.Client = s.CreateUser(t, api.RoleClient)
	}
	if created.Artisan == nil {
		created.Artisan = s.CreateArtisan(t)
	}
	created.Payer = cmp.Or(options.Payer, created.Client)
	reported := created.Client.ReportJob(t, options)
	created.ID = reported.ID
	if reported.Status == api.JobStatusAwaitingOwnerApproval {
		created.Payer.PostJobAction(t, created.ID, "approve", nil).RequireSuccess(t)
	}
	return created
}

// CreateQuotedJob returns a job with one sent quote.
func (s *Server) CreateQuotedJob(t testing.TB, options JobOptions) *Job {
	t.Helper()
	created := s.CreateOpenJob(t, options)
	if options.LabourKobo != 0 {
		options.Items = []api.QuoteItemInput{BuildLabourItem(options.LabourKobo)}
	}
	created.Quote = created.Artisan.SendQuote(t, created.ID, options.Items...)
	return created
}

// CreateFundedJob returns an accepted job whose escrow is held.
func (s *Server) CreateFundedJob(t testing.TB, options JobOptions) *Job {
	t.Helper()
	created := s.CreateQuotedJob(t, options)
	created.Escrow = s.PayEscrow(t, created.Payer.AcceptQuote(t, created.Quote.ID))
	return created
}

// CreateDoneJob returns a job that awaits confirmation.
func (s *Server) CreateDoneJob(t testing.TB, options JobOptions) *Job {
	t.Helper()
	created := s.CreateFundedJob(t, options)
	created.MarkDone(t)
	return created
}

// CreateCompletedJob returns a confirmed job that nobody has rated.
func (s *Server) CreateCompletedJob(t testing.TB, options JobOptions) *Job {
	t.Helper()
	created := s.CreateDoneJob(t, options)
	created.Payer.PostJobAction(t, created.ID, "confirm", nil).RequireSuccess(t)
	return created
}

// MarkDone posts a progress update, then marks the job done.
func (j *Job) MarkDone(t testing.TB) {
	t.Helper()
	j.Artisan.PostProgress(t, j.ID)
	j.Artisan.PostJobAction(t, j.ID, "mark-done", nil).RequireSuccess(t)
}
