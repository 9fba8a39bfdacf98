package backoffice_test

import (
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

// openPendingCase returns the query that ties a decision to the pending case as it is now.
func openPendingCase(t *testing.T, server *testserver.Server) string {
	t.Helper()
	return "?submitted_at=" + url.QueryEscape(listPendingProfessionals(t, server)[0].SubmittedAt.Format(time.RFC3339Nano))
}

func changeName(t *testing.T, account *testserver.User, name string) {
	t.Helper()
	account.Patch(t, "/me", api.UpdateUserRequest{Name: &name}).RequireSuccess(t)
}

func TestUnchangedCaseIsVerified(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := server.CreateUnverifiedProfessional(t, api.ProfessionalKindArtisan)

	decideArtisan(t, server, artisan, "verify"+openPendingCase(t, server)).RequireSuccess(t)
}

func TestVerificationIsRefusedAfterDocumentsWereReplaced(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := server.CreateUnverifiedProfessional(t, api.ProfessionalKindArtisan)
	query := openPendingCase(t, server)

	artisan.SubmitProfile(t, api.ProfessionalKindArtisan)

	require.Equal(t, "verification_changed", decideArtisan(t, server, artisan, "verify"+query).Error.Code)
}

func TestVerificationIsRefusedAfterNameWasChanged(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := server.CreateUnverifiedProfessional(t, api.ProfessionalKindArtisan)
	query := openPendingCase(t, server)

	changeName(t, artisan, "Musa Bello")

	require.Equal(t, "verification_changed", decideArtisan(t, server, artisan, "verify"+query).Error.Code)
}

func TestNewPersonalNameReturnsVerifiedArtisanToQueue(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	changeName(t, server.CreateArtisan(t), "Musa Bello")

	require.Len(t, listPendingProfessionals(t, server), 1)
}

func TestNewBusinessNameReturnsVerifiedSupplierToQueue(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	request := api.SaveProfessionalProfileRequest{BusinessName: new("Dangote Depot"), Lat: testserver.YabaLat, Lng: testserver.YabaLng, RadiusKm: 10}

	server.CreateSupplier(t).Put(t, "/me/professional-profiles/supplier", request).RequireSuccess(t)

	require.Len(t, listPendingProfessionals(t, server), 1)
}

func TestNameInAnotherCaseKeepsVerification(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := server.CreateArtisan(t)

	changeName(t, artisan, strings.ToUpper(artisan.Name))

	require.Empty(t, listPendingProfessionals(t, server))
}

func TestNameSetForTheFirstTimeKeepsVerification(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := server.CreateArtisan(t)
	require.NoError(t, server.NewSession(t).Exec("UPDATE users SET name = ''").Error)

	changeName(t, artisan, "Musa Bello")

	require.Empty(t, listPendingProfessionals(t, server))
}

func TestRejectionWithdrawsQuoteSentUnderEarlierVerification(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	job := server.CreateQuotedJob(t, testserver.JobOptions{})
	job.Artisan.SubmitProfile(t, api.ProfessionalKindArtisan)

	decideArtisan(t, server, job.Artisan, "reject").RequireSuccess(t)

	require.Equal(t, api.QuoteStatusWithdrawn, job.Client.GetJob(t, job.ID).Quotes[0].Status)
}
