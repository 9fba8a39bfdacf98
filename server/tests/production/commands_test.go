package production_test

import (
	"net/http"
	"os"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/tests/deployment"
	"ulofix/server/tests/testserver"
)

func TestMain(m *testing.M) { os.Exit(deployment.RunTests(m)) }

func TestServeAndWorkerNameEveryMissingSecret(t *testing.T) {
	t.Parallel()

	for _, commandName := range []string{"serve", "worker"} {
		output, err := new(deployment.Deployment).RunCommand("", commandName)

		require.Error(t, err)
		for _, variable := range []string{"TOKEN_SECRET", "MEDIA_URL_SECRET", "DATABASE_URL", "BANK_ACCOUNT_NUMBER"} {
			require.Contains(t, output, variable)
		}
	}
}

func TestServeRefusesInvalidSetting(t *testing.T) {
	t.Parallel()

	for variable, value := range map[string]string{"TOKEN_SECRET": "short", "BANK_ACCOUNT_NUMBER": "123456789"} {
		site := deployment.New(t)
		site.Environment[variable] = value

		output, err := site.RunCommand("", "serve")

		require.Error(t, err)
		require.Contains(t, output, variable)
	}
}

func TestProductionBinaryLinksNoDevOrTestPackage(t *testing.T) {
	t.Parallel()

	dependencies, err := exec.Command("go", "list", "-deps", deployment.CommandPackage).Output()

	require.NoError(t, err)
	require.NotRegexp(t, `ulofix/server/(dev|tests)`, string(dependencies))
}

func TestBinaryMigratesEmptyDatabaseAndServesSignUp(t *testing.T) {
	t.Parallel()
	databaseURL := testserver.AcquireDatabase(t).String()
	require.NoError(t, database.MigrateDown(databaseURL))
	t.Cleanup(func() { require.NoError(t, database.MigrateUp(databaseURL)) })
	migrator := &deployment.Deployment{Environment: map[string]string{"DATABASE_URL": databaseURL}}

	output, err := migrator.RunCommand("", "migrate")

	require.NoError(t, err, output)
	site := deployment.NewOnDatabase(t, databaseURL)
	site.CreateUser(t, site.StartAPI(t), api.RoleClient).Get(t, "/me").RequireSuccess(t)
}

func TestCreateAdminRefusesShortPassword(t *testing.T) {
	t.Parallel()

	output, err := deployment.New(t).RunCommand("short\n", "create-admin", "--email", "amina@ulofix.test", "--name", "Amina Yusuf")

	require.Error(t, err)
	require.Contains(t, output, "at least 8 characters")
}

func TestDisableAdminEndsTheirSession(t *testing.T) {
	t.Parallel()
	site := deployment.New(t)
	operator := site.CreateAdmin(t, site.StartAPI(t))
	email := testserver.DecodeBody[api.Admin](t, operator.Get(t, "/admin/me")).Email

	output, err := site.RunCommand("", "disable-admin", "--email", email)

	require.NoError(t, err, output)
	require.Equal(t, http.StatusUnauthorized, operator.Get(t, "/admin/me").Status)
}
