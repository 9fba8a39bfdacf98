package payments_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

func rateJob(t *testing.T, reviewer *testserver.User, job *testserver.Job, stars int) *testserver.Response {
	t.Helper()
	return reviewer.PostJobAction(t, job.ID, "reviews", api.CreateReviewRequest{Stars: stars})
}

func getProfessional(t *testing.T, subject *testserver.User, kind api.ProfessionalKind) api.ProfessionalSummary {
	t.Helper()
	return testserver.DecodeBody[api.ProfessionalDetail](t, subject.Get(t, fmt.Sprintf("/professionals/%s/%s", subject.ID, kind))).Professional
}

func TestClientReviewRatesJobAndArtisan(t *testing.T) {
	t.Parallel()
	job := testserver.New(t).CreateCompletedJob(t, testserver.JobOptions{})

	rateJob(t, job.Client, job, 4).RequireSuccess(t)

	require.Equal(t, api.JobStatusRated, job.Client.GetJob(t, job.ID).Status)
	require.EqualValues(t, 4, getProfessional(t, job.Artisan, api.ProfessionalKindArtisan).RatingAvg)
	require.Equal(t, 1, countNotifications(t, job.Artisan, "You have a new rating"))
}

func TestArtisanReviewRatesOnlyClient(t *testing.T) {
	t.Parallel()
	job := testserver.New(t).CreateCompletedJob(t, testserver.JobOptions{})

	review := testserver.DecodeBody[api.Review](t, rateJob(t, job.Artisan, job, 5))

	require.Equal(t, job.Client.ID, review.SubjectID)
	require.Equal(t, api.JobStatusCompleted, job.Client.GetJob(t, job.ID).Status)
	require.Zero(t, getProfessional(t, job.Artisan, api.ProfessionalKindArtisan).RatingCount)
}

func TestConcurrentReviewsFromOneSideCountOnce(t *testing.T) {
	t.Parallel()
	job := testserver.New(t).CreateCompletedJob(t, testserver.JobOptions{})

	responses := testserver.SendConcurrently(2, func(int) *testserver.Response { return rateJob(t, job.Client, job, 5) })

	require.ElementsMatch(t, []string{"", "already_rated"}, []string{responses[0].Error.Code, responses[1].Error.Code})
	require.Equal(t, 1, getProfessional(t, job.Artisan, api.ProfessionalKindArtisan).RatingCount)
}

func TestReviewBeforeCompletionIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for _, job := range []*testserver.Job{server.CreateOpenJob(t, testserver.JobOptions{}), server.CreateDoneJob(t, testserver.JobOptions{})} {
		require.Equal(t, "not_completed", rateJob(t, job.Client, job, 5).Error.Code)
	}
}

func TestUnrelatedUserCannotReview(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateCompletedJob(t, testserver.JobOptions{})

	require.Equal(t, http.StatusNotFound, rateJob(t, server.CreateUser(t, api.RoleClient), job, 1).Status)
}

func TestBuyerReviewRatesSupplier(t *testing.T) {
	t.Parallel()
	purchase := testserver.New(t).CreateDeliveredOrder(t, testserver.RequestOptions{})
	purchase.Buyer.Post(t, fmt.Sprintf("/orders/%s/confirm", purchase.OrderID), nil).RequireSuccess(t)

	purchase.Buyer.Post(t, fmt.Sprintf("/orders/%s/reviews", purchase.OrderID), api.CreateReviewRequest{Stars: 3}).RequireSuccess(t)

	require.EqualValues(t, 3, getProfessional(t, purchase.Supplier, api.ProfessionalKindSupplier).RatingAvg)
}
