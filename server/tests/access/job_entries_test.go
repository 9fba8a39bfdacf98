package access_test

import (
	"net/http"
	"time"

	"github.com/google/uuid"
)

var (
	// An artisan who has quoted can see the job, and so is refused with a 403.
	jobPartiesOnly    = partiesOnly.with(http.StatusForbidden, competingArtisan)
	hiredArtisanOnly  = jobPartiesOnly.with(http.StatusForbidden, landlord, tenant)
	offerAuthorOnly   = partiesOnly.with(http.StatusForbidden, landlord, tenant)
	offerApproverOnly = partiesOnly.with(http.StatusForbidden, tenant, hiredArtisan)
	issueApproverOnly = partiesOnly.with(http.StatusForbidden, tenant)
)

var jobEntries = []entry{
	{"createJob", partiesOnly, func(f *fixture) request {
		return f.callAs(landlord).withBody(f.buildJobBody(landlord)).withField("invited_artisan_id", f.users[hiredArtisan].ID)
	}},
	{"listJobs", anyUser, func(f *fixture) request { return f.callAs(landlord) }},
	{"listJobs", anyUser, func(f *fixture) request { return f.callAs(landlord).withQuery("property_id=%s", f.propertyID) }},
	{"listJobs", anyUser, func(f *fixture) request { return f.callAs(landlord).withQuery("unit_id=%s", f.unitID) }},
	{"listNearbyJobs", anyUser, func(f *fixture) request { return f.callAs(hiredArtisan) }},
	{"listApprovals", anyUser, func(f *fixture) request { return f.callAs(landlord) }},
	{"getJob", partiesOnly, func(f *fixture) request { return f.callAs(tenant, f.createIssue()) }},
	{"getJob", partiesOnly.with(http.StatusOK, competingArtisan), func(f *fixture) request { return f.callAs(tenant, f.createQuotedJob().jobID) }},
	{"getJob", partiesOnly.with(http.StatusOK, competingArtisan), func(f *fixture) request { return f.callAs(tenant, f.disputedJob.jobID) }},
	{"approveJob", issueApproverOnly, func(f *fixture) request { return f.callAs(landlord, f.createIssue()) }},
	{"rejectJob", issueApproverOnly, func(f *fixture) request { return f.callAs(landlord, f.createIssue()).withBody(reasonBody) }},
	{"cancelJob", jobPartiesOnly, func(f *fixture) request { return f.callAs(tenant, f.createQuotedJob().jobID) }},
	{"inviteArtisan", jobPartiesOnly, func(f *fixture) request {
		return f.callAs(landlord, f.createOpenJob()).withBody(object{"user_id": f.users[hiredArtisan].ID})
	}},
	{"askQuestion", partiesOnly.without(competingArtisan), func(f *fixture) request {
		return f.callAs(hiredArtisan, f.createOpenJob()).withBody(buildQuestionBody())
	}},
	{"answerQuestion", jobPartiesOnly, func(f *fixture) request {
		questionID := f.createJobChild(f.createOpenJob(), "questions", buildQuestionBody())
		return f.callAs(tenant, questionID).withBody(object{"answer": "It is PVC.", "photo_id": f.photoIDs[tenant]})
	}},

	{"createQuote", rolesOnly.without(competingArtisan), func(f *fixture) request {
		jobID := f.createOpenJob()
		return f.callAs(hiredArtisan, jobID).withBody(f.buildQuoteBody(artisanPriceKobo)).withField("supplier_quote_id", f.createAttachableQuote(jobID))
	}},
	{"approveQuote", offerApproverOnly, func(f *fixture) request { return f.callAs(landlord, f.createQuotedJob().quoteID) }},
	{"rejectQuote", offerApproverOnly, func(f *fixture) request { return f.callAs(landlord, f.createQuotedJob().quoteID).withBody(reasonBody) }},
	{"acceptQuote", offerApproverOnly, func(f *fixture) request { return f.callAs(landlord, f.createQuotedJob().quoteID) }},
	{"withdrawQuote", offerAuthorOnly, func(f *fixture) request { return f.callAs(hiredArtisan, f.createQuotedJob().quoteID) }},

	{"requestAdvance", hiredArtisanOnly, func(f *fixture) request {
		return f.callAs(hiredArtisan, f.createFundedJob().jobID).withBody(object{"amount_kobo": 100})
	}},
	{"proposeVisit", jobPartiesOnly, func(f *fixture) request {
		return f.callAs(tenant, f.createFundedJob().jobID).withBody(f.buildVisitBody())
	}},
	{"acceptVisit", partiesOnly.with(http.StatusForbidden, hiredArtisan), func(f *fixture) request { return f.callAs(tenant, f.createVisit()) }},
	{"cancelVisit", partiesOnly, func(f *fixture) request { return f.callAs(tenant, f.createVisit()) }},
	{"createChangeOrder", hiredArtisanOnly, func(f *fixture) request {
		return f.callAs(hiredArtisan, f.createFundedJob().jobID).withBody(f.buildChangeOrderBody())
	}},
	{"approveChangeOrder", offerApproverOnly, func(f *fixture) request { return f.callAs(landlord, f.createChangeOrder()) }},
	{"rejectChangeOrder", offerApproverOnly, func(f *fixture) request { return f.callAs(landlord, f.createChangeOrder()).withBody(reasonBody) }},
	{"acceptChangeOrder", offerApproverOnly, func(f *fixture) request { return f.callAs(landlord, f.createChangeOrder()) }},
	{"withdrawChangeOrder", offerAuthorOnly, func(f *fixture) request { return f.callAs(hiredArtisan, f.createChangeOrder()) }},

	{"createProgressUpdate", hiredArtisanOnly, func(f *fixture) request {
		return f.callAs(hiredArtisan, f.createFundedJob().jobID).withBody(f.buildProgressBody())
	}},
	{"markJobDone", hiredArtisanOnly, func(f *fixture) request { return f.callAs(hiredArtisan, f.createStartedJob().jobID) }},
	{"requestRework", jobPartiesOnly.with(http.StatusForbidden, hiredArtisan), func(f *fixture) request {
		return f.callAs(tenant, f.createDoneJob().jobID).withBody(object{"note": "It still drips."})
	}},
	{"confirmJob", jobPartiesOnly.with(http.StatusForbidden, tenant, hiredArtisan), func(f *fixture) request { return f.callAs(landlord, f.createDoneJob().jobID) }},
	{"createJobReview", partiesOnly, func(f *fixture) request { return f.callAs(landlord, f.createCompletedJob()).withBody(reviewBody) }},
}

// createJobChild posts body as the hired artisan, and returns the id in body.
func (f *fixture) createJobChild(jobID uuid.UUID, collection string, body object) uuid.UUID {
	f.postAction(hiredArtisan, "jobs", jobID, collection, body)
	return body["id"].(uuid.UUID)
}

func buildQuestionBody() object { return object{"id": uuid.New(), "text": "What is the pipe made of?"} }

func (f *fixture) buildVisitBody() object {
	startsAt := f.today.AddDays(2).GetStartInstant()
	return object{"id": uuid.New(), "starts_at": startsAt, "ends_at": startsAt.Add(time.Hour)}
}

func (f *fixture) createVisit() uuid.UUID {
	return f.createJobChild(f.createFundedJob().jobID, "visits", f.buildVisitBody())
}

func (f *fixture) buildChangeOrderBody() object {
	return object{"id": uuid.New(), "items": buildLabourLines(500_000), "reason": "The pipe has rusted.", "photo_id": f.photoIDs[hiredArtisan]}
}

func (f *fixture) createChangeOrder() uuid.UUID {
	return f.createJobChild(f.createFundedJob().jobID, "change-orders", f.buildChangeOrderBody())
}
