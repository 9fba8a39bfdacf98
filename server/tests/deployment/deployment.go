// Package deployment runs the production binary as real processes on loopback,
// with a database, a Redis namespace, a media directory and an SMTP sink of their own.
package deployment

import (
	"crypto/rand"
	"strconv"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"ulofix/server/dev/devdatabase"
	"ulofix/server/dev/smtpsink"
	"ulofix/server/internal/config"
	"ulofix/server/internal/database"
	"ulofix/server/tests/testserver"
)

// Deployment is what the processes of one test share.
type Deployment struct {
	// Environment is read when a process starts, so a test can change it first.
	Environment map[string]string
	Emails      *smtpsink.Sink
}

// New returns a Deployment on an empty, migrated database. No process runs yet.
func New(t testing.TB) *Deployment {
	t.Helper()
	return NewOnDatabase(t, testserver.AcquireDatabase(t).String())
}

// NewOnDatabase is New for a database that the caller prepared.
func NewOnDatabase(t testing.TB, databaseURL string) *Deployment {
	t.Helper()
	emails, err := smtpsink.Start(func(smtpsink.Email) {})
	require.NoError(t, err)
	t.Cleanup(emails.Close)

	return &Deployment{Emails: emails, Environment: map[string]string{
		"DATABASE_URL":             databaseURL,
		"DATABASE_MAX_CONNECTIONS": "4",
		"REDIS_URL":                devdatabase.GetRedisURL(),
		"REDIS_NAMESPACE":          "test-" + rand.Text(),
		"PORT":                     "0",
		"PUBLIC_URL":               "http://127.0.0.1",
		"TOKEN_SECRET":             rand.Text() + rand.Text(),
		"MEDIA_URL_SECRET":         rand.Text() + rand.Text(),
		"MEDIA_DIRECTORY":          t.TempDir(),
		"BCRYPT_COST":              "4",
		"SMTP_HOST":                "127.0.0.1",
		"SMTP_PORT":                strconv.Itoa(emails.GetPort()),
		"SMTP_FROM":                "Ulofix <no-reply@ulofix.test>",
		"SMTP_REQUIRE_TLS":         "false",
		"BANK_NAME":                "Test Bank",
		"BANK_ACCOUNT_NAME":        "Ulofix Escrow",
		"BANK_ACCOUNT_NUMBER":      "0001112223",
	}}
}

// OpenSession returns direct access to the database, for what no route shows or does.
func (d *Deployment) OpenSession(t testing.TB) *database.Session {
	t.Helper()
	db, err := database.Open(config.Database{URL: d.Environment["DATABASE_URL"], MaxConnections: 1}, clockwork.NewRealClock())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, db.Close()) })
	return db.NewSession(t.Context())
}
