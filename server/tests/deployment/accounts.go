package deployment

import (
	"crypto/rand"
	"fmt"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/api"
	"ulofix/server/dev/devserver"
	"ulofix/server/tests/testserver"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// CreateAdmin runs "ulofix create-admin" and signs the admin in at server.
func (d *Deployment) CreateAdmin(t testing.TB, server *Process) *testserver.Client {
	t.Helper()
	email := generateEmail()
	output, err := d.RunCommand(devserver.Password+"\n", "create-admin", "--email", email, "--name", "Amina Yusuf")
	require.NoError(t, err, output)
	response := server.Anonymous.Post(t, "/admin/login", api.SignInRequest{Email: email, Password: devserver.Password})
	return server.Anonymous.WithToken(testserver.DecodeBody[api.AdminSession](t, response).Token)
}

// CreateUser signs up at server with the emailed code and finishes profile setup.
func (d *Deployment) CreateUser(t testing.TB, server *Process, roles ...api.Role) *testserver.User {
	t.Helper()
	email := generateEmail()
	signup := testserver.DecodeBody[api.Signup](t,
		server.Anonymous.Post(t, "/auth/signup", api.SignUpRequest{Email: email, Password: devserver.Password, Roles: roles}))
	code := codePattern.FindString(d.Emails.ListEmails(email)[0].Text)
	session := testserver.DecodeBody[api.Session](t,
		server.Anonymous.Post(t, "/auth/verify", api.VerifySignupRequest{SignupID: signup.SignupID, Code: code}))

	client := server.Anonymous.WithToken(session.Token)
	account := testserver.DecodeBody[api.User](t, client.Patch(t, "/me", api.UpdateUserRequest{Name: new("Ada Obi"), Phone: new("0803 123 4567")}))
	return &testserver.User{Client: client, ID: account.ID, Email: email, Name: account.Name, Phone: account.Phone}
}

// CreateProfessional returns a plumber or a supplier in Yaba whom admin has verified.
func (d *Deployment) CreateProfessional(t testing.TB, server *Process, admin *testserver.Client, kind api.ProfessionalKind) *testserver.User {
	t.Helper()
	account := d.CreateUser(t, server, api.Role(kind))
	account.SubmitProfile(t, kind)
	admin.Post(t, fmt.Sprintf("/admin/professionals/%s/%s/verify", account.ID, kind), nil).RequireSuccess(t)
	return account
}

func generateEmail() string { return strings.ToLower(rand.Text()) + "@ulofix.test" }
