package accounts_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/testserver"
)

func TestPhoneIsStoredAsE164(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	account := server.CreateUser(t, api.RoleClient)
	expectedByInput := map[string]string{
		"0912 000 0001":                 "+2349120000001",
		"+234 (0) 912-000-0001":         "+2349120000001",
		"2349120000001":                 "+2349120000001",
		"912 000 0001":                  "+2349120000001",
		"002349120000001":               "+2349120000001",
		"\u202a+234 912 000 0001\u202c": "+2349120000001",
		"+44 20 7946 0958":              "+442079460958",
	}

	for input, expected := range expectedByInput {
		actual := testserver.DecodeBody[api.User](t, account.Patch(t, "/me", api.UpdateUserRequest{Phone: &input}))
		require.Equal(t, expected, actual.Phone, input)
	}
}

func TestInvalidPhoneIsRejected(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	account := server.CreateUser(t, api.RoleClient)

	for _, input := range []string{"0912 000", "0912 OOO 0001", "09120000001 / 08031234567", "+"} {
		requireFieldError(t, account.Patch(t, "/me", api.UpdateUserRequest{Phone: &input}), "phone")
	}
}

func TestUpdateNameNormalizesSpacesAndKeepsPhone(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	account := server.CreateUser(t, api.RoleClient)

	actual := testserver.DecodeBody[api.User](t, account.Patch(t, "/me", api.UpdateUserRequest{Name: new("  Ọlá   Ṣadé\n")}))

	require.Equal(t, "Ọlá Ṣadé", actual.Name)
	require.Equal(t, account.Phone, actual.Phone)
}

func TestEmptyUpdateChangesNothing(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	account := server.CreateUser(t, api.RoleClient)
	expected := getCurrentUser(t, account.Client)

	actual := testserver.DecodeBody[api.User](t, account.Patch(t, "/me", api.UpdateUserRequest{}))

	require.Equal(t, expected, actual)
}

func TestAddRoleTwiceAddsItOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	account := server.CreateUser(t, api.RoleClient)

	for range 2 {
		account.Post(t, "/me/roles", api.AddRoleRequest{Role: api.RoleLandlord}).RequireSuccess(t)
	}

	require.Equal(t, []api.Role{api.RoleClient, api.RoleLandlord}, getCurrentUser(t, account.Client).Roles)
}
