package foundation_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

func buildQuoteBody(quantity float64) map[string]any {
	return map[string]any{
		"id":          uuid.New(),
		"items":       []map[string]any{{"desc": "Pipe", "type": "material", "qty": quantity, "unit_kobo": 100}},
		"days":        1,
		"valid_until": "2030-01-01",
	}
}

func TestReadinessSucceedsWhileDatabaseAnswers(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	require.Equal(t, http.StatusOK, server.Anonymous.Get(t, "/readyz").Status)
}

func TestReadinessFailsWithoutDatabase(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	require.NoError(t, server.DB.Close())

	require.Equal(t, http.StatusServiceUnavailable, server.Anonymous.Get(t, "/readyz").Status)
}

func TestUnknownRouteReturnsErrorBody(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	require.Equal(t, "route_not_found", server.Anonymous.Get(t, "/absent").Error.Code)
}

func TestAdminTokenOpensNoUserRoute(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	require.Equal(t, http.StatusUnauthorized, server.SignInAdmin(t).Get(t, "/me").Status)
}

func TestValidationNamesNestedFieldByPath(t *testing.T) {
	t.Parallel()
	artisan := testserver.New(t).CreateUser(t, api.RoleArtisan)

	response := artisan.Post(t, "/jobs/"+uuid.NewString()+"/quotes", buildQuoteBody(1.0005))

	require.Contains(t, response.GetFieldError("items.0.qty"), "up to 3 decimals")
}

func TestValidationNamesEachMissingField(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	response := server.Anonymous.Post(t, "/auth/login", map[string]any{})

	require.Equal(t, &map[string]string{"email": "This is required.", "password": "This is required."}, response.Error.Fields)
}

func TestValidationRejectsFieldNameInOtherCase(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	body := map[string]any{"email": "ada@ulofix.test", "password": "long enough", "roles": []string{"client"}, "ROLES": []string{"admin"}}

	require.Equal(t, "invalid_input", server.Anonymous.Post(t, "/auth/signup", body).Error.Code)
}

func TestValidationRejectsLimitAboveMaximum(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).CreateUser(t, api.RoleClient)

	require.Equal(t, "Enter 100 or less.", client.Get(t, "/jobs?limit=101").GetFieldError("limit"))
}

func TestValidationRejectsOversizedJSONBody(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	response := server.Anonymous.Post(t, "/auth/login", map[string]any{"email": strings.Repeat("a", 300_000)})

	require.Equal(t, http.StatusRequestEntityTooLarge, response.Status)
}

func TestValidationMessageNamesItsField(t *testing.T) {
	t.Parallel()
	artisan := testserver.New(t).CreateUser(t, api.RoleArtisan)

	response := artisan.Put(t, "/me/professional-profiles/artisan", api.SaveProfessionalProfileRequest{RadiusKm: 51})

	require.Equal(t, "Radius: Enter 50 or less.", response.Error.Message)
}

func TestNullOptionalFieldCountsAsAbsent(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).CreateUser(t, api.RoleClient)

	updated := testserver.DecodeBody[api.User](t, client.Patch(t, "/me", map[string]any{"name": nil}))

	require.Equal(t, client.Name, updated.Name)
}

func TestNilUUIDInPathIsNotFound(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).CreateUser(t, api.RoleClient)

	require.Equal(t, http.StatusNotFound, client.Get(t, "/jobs/"+uuid.Nil.String()).Status)
}
