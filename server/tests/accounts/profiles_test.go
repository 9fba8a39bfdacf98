package accounts_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/geo"
	"ulofix/server/internal/media"
	"ulofix/server/internal/professional"
	"ulofix/server/tests/testserver"
)

func buildArtisanRequest(documentIDs ...uuid.UUID) api.SaveProfessionalProfileRequest {
	return api.SaveProfessionalProfileRequest{
		Trades:      &[]api.Trade{api.TradePlumbing},
		Lat:         testserver.YabaLat,
		Lng:         testserver.YabaLng,
		RadiusKm:    10,
		DocumentIDs: lo.EmptyableToPtr(documentIDs),
	}
}

func saveArtisanProfile(t *testing.T, account *testserver.User, request api.SaveProfessionalProfileRequest) *testserver.Response {
	t.Helper()
	return account.Put(t, "/me/professional-profiles/artisan", request)
}

func changeServiceArea(t *testing.T, artisan *testserver.User, latOffset float64, radiusKm int) *testserver.Response {
	t.Helper()
	request := buildArtisanRequest()
	request.Lat += latOffset
	request.RadiusKm = radiusKm
	return saveArtisanProfile(t, artisan, request)
}

func uploadDocument(t *testing.T, account *testserver.User) uuid.UUID {
	t.Helper()
	return account.UploadImage(t, api.MediaPurposeIDDocument).ID
}

func getOwnProfile(t *testing.T, account *testserver.User) api.ProfessionalProfile {
	t.Helper()
	return getCurrentUser(t, account.Client).ProfessionalProfiles[0]
}

func TestNewProfileIsPending(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	artisan := server.CreateUnverifiedProfessional(t, api.ProfessionalKindArtisan)

	require.Equal(t, api.VerificationPending, getOwnProfile(t, artisan).Verification)
}

func TestNewProfileAddsItsRole(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	account := server.CreateUser(t, api.RoleClient)

	saveArtisanProfile(t, account, buildArtisanRequest(uploadDocument(t, account))).RequireSuccess(t)

	require.Equal(t, []api.Role{api.RoleClient, api.RoleArtisan}, getCurrentUser(t, account.Client).Roles)
}

func TestNewProfileRequiresOwnIDDocument(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	account := server.CreateUser(t, api.RoleArtisan)
	otherUserDocumentID := uploadDocument(t, server.CreateUser(t, api.RoleArtisan))

	for _, documentIDs := range [][]uuid.UUID{nil, {account.UploadPhoto(t)}, {otherUserDocumentID}} {
		requireFieldError(t, saveArtisanProfile(t, account, buildArtisanRequest(documentIDs...)), "document_ids")
	}
}

func TestArtisanProfileRequiresTrade(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	request := buildArtisanRequest()
	request.Trades = nil

	requireFieldError(t, saveArtisanProfile(t, server.CreateArtisan(t), request), "trades")
}

func TestSupplierProfileRequiresBusinessName(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	request := buildArtisanRequest()
	request.BusinessName = new("  ")

	requireFieldError(t, server.CreateSupplier(t).Put(t, "/me/professional-profiles/supplier", request), "business_name")
}

func TestProfileRejectsBaseOutsideNigeria(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	require.Equal(t, "location_outside_nigeria", changeServiceArea(t, server.CreateArtisan(t), 45, 10).Error.Code)
}

func TestServiceAreaChangeKeepsVerification(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	profile := testserver.DecodeBody[api.ProfessionalProfile](t, changeServiceArea(t, server.CreateArtisan(t), 0, 25))

	require.Equal(t, 25, profile.RadiusKm)
	require.Equal(t, api.VerificationVerified, profile.Verification)
}

func TestServiceAreaMayChangeTenTimesADay(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := server.CreateArtisan(t)
	for radiusKm := 11; radiusKm <= 20; radiusKm++ {
		changeServiceArea(t, artisan, 0, radiusKm).RequireSuccess(t)
	}

	require.Equal(t, http.StatusTooManyRequests, changeServiceArea(t, artisan, 0, 21).Status)
	changeServiceArea(t, artisan, 0, 20).RequireSuccess(t)
}

func TestSameDocumentsKeepVerification(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := server.CreateArtisan(t)

	saveArtisanProfile(t, artisan, buildArtisanRequest(getOwnProfile(t, artisan).Documents[0].ID)).RequireSuccess(t)

	require.Equal(t, api.VerificationVerified, getOwnProfile(t, artisan).Verification)
}

func TestNewDocumentsNeedNewVerification(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := server.CreateArtisan(t)

	saveArtisanProfile(t, artisan, buildArtisanRequest(uploadDocument(t, artisan))).RequireSuccess(t)

	require.Equal(t, api.VerificationPending, getOwnProfile(t, artisan).Verification)
}

func TestReplacedDocumentIsRemoved(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := server.CreateArtisan(t)
	saveArtisanProfile(t, artisan, buildArtisanRequest(uploadDocument(t, artisan))).RequireSuccess(t)

	server.AdvanceClock(t, media.UnattachedLifetime)

	require.Equal(t, 1, countRows(t, server, "media"))
	downloadImage(t, server, getOwnProfile(t, artisan).Documents[0].URL).RequireSuccess(t)
}

func TestReplacedDocumentIsKeptWhileOtherProfileUsesIt(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	account := server.CreateSupplier(t)
	saveArtisanProfile(t, account, buildArtisanRequest(getOwnProfile(t, account).Documents[0].ID)).RequireSuccess(t)
	saveArtisanProfile(t, account, buildArtisanRequest(uploadDocument(t, account))).RequireSuccess(t)

	server.AdvanceClock(t, media.UnattachedLifetime)

	require.Equal(t, 2, countRows(t, server, "media"))
}

func TestPublicProfileHasNoContactDetailPointOrDocument(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	artisan := server.CreateArtisan(t)

	response := server.CreateUser(t, api.RoleClient).Get(t, fmt.Sprintf("/professionals/%s/artisan", artisan.ID))

	require.Equal(t, artisan.Name, testserver.DecodeBody[api.ProfessionalDetail](t, response).Professional.Name)
	for _, privateText := range []string{artisan.Email, artisan.Phone, `"lat"`, "/media/"} {
		require.NotContains(t, string(response.Body), privateText)
	}
}

func TestListNearestIDsReturnsVerifiedArtisansInRangeNearestFirst(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	farther, outOfRange, nearest := server.CreateArtisan(t), server.CreateArtisan(t), server.CreateArtisan(t)
	server.CreateUnverifiedProfessional(t, api.ProfessionalKindArtisan)
	changeServiceArea(t, farther, 0.05, 6).RequireSuccess(t)
	changeServiceArea(t, outOfRange, 0.05, 5).RequireSuccess(t)
	yaba := geo.Point{Lat: testserver.YabaLat, Lng: testserver.YabaLng}

	actual, err := professional.ListNearestIDs(server.NewSession(t), api.ProfessionalKindArtisan, new(api.TradePlumbing), yaba, 50)

	require.NoError(t, err)
	require.Equal(t, []uuid.UUID{nearest.ID, farther.ID}, actual)
}
