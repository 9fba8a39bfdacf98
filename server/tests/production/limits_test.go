package production_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/tests/deployment"
)

func TestAuthRoutesAreLimitedByIPAddress(t *testing.T) {
	t.Parallel()
	site := deployment.New(t)
	site.Environment["AUTH_REQUESTS_PER_MINUTE"] = "2"
	client := site.StartAPI(t).Anonymous
	credentials := api.SignInRequest{Email: "ada@ulofix.test", Password: "wrong password"}
	client.Post(t, "/auth/login", credentials)
	client.Post(t, "/admin/login", credentials)

	require.Equal(t, "too_many_requests", client.Post(t, "/auth/login", credentials).Error.Code)
}
