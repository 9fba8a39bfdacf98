package accounts_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

func createRatedArtisan(t *testing.T, server *testserver.Server, ratings ...int) *testserver.User {
	t.Helper()
	artisan := server.CreateArtisan(t)
	for _, stars := range ratings {
		job := server.CreateCompletedJob(t, testserver.JobOptions{Artisan: artisan})
		job.Client.PostJobAction(t, job.ID, "reviews", api.CreateReviewRequest{Stars: stars}).RequireSuccess(t)
	}
	return artisan
}

func listReviews(t *testing.T, artisan *testserver.User, query string) api.ReviewPage {
	t.Helper()
	return testserver.DecodeBody[api.ReviewPage](t, artisan.Get(t, fmt.Sprintf("/professionals/%s/artisan/reviews%s", artisan.ID, query)))
}

func TestPublicProfileShowsRatingAverageAndCompletedCount(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := createRatedArtisan(t, server, 4, 5)

	response := server.CreateUser(t, api.RoleClient).Get(t, fmt.Sprintf("/professionals/%s/artisan", artisan.ID))

	actual := testserver.DecodeBody[api.ProfessionalDetail](t, response)
	require.Equal(t, 4.5, actual.Professional.RatingAvg)
	require.Equal(t, 2, actual.Professional.CompletedCount)
}

func TestReviewsArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := createRatedArtisan(t, server, 2, 5)

	firstPage := listReviews(t, artisan, "?limit=1")
	secondPage := listReviews(t, artisan, "?cursor="+*firstPage.NextCursor)

	require.Equal(t, []int{5, 2}, []int{firstPage.Items[0].Stars, secondPage.Items[0].Stars})
}

func TestListReviewsStatementCountIsIndependentOfPageSize(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := createRatedArtisan(t, server, 2, 5)

	expected := server.CountStatements(func() { listReviews(t, artisan, "?limit=1") })
	actual := server.CountStatements(func() { listReviews(t, artisan, "?limit=100") })

	require.Equal(t, expected, actual)
}
