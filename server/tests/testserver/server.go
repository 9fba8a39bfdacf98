// Package testserver runs the dev server on a database of its own for each test,
// and builds test data through its HTTP API.
package testserver

import (
	"context"
	"crypto/rand"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm/logger"

	"ulofix/server/dev/devdatabase"
	"ulofix/server/dev/devserver"
	"ulofix/server/dev/fakegateway"
	"ulofix/server/dev/smtpsink"
	"ulofix/server/internal/config"
	"ulofix/server/internal/database"
)

// maxDatabaseConnections keeps a parallel run within PostgreSQL's default limit of 100.
const maxDatabaseConnections = 4

// Server answers on a free loopback port until its test ends. So that a test decides when things
// happen, no worker runs (see RunTasks) and the gateway starts in ModeHang (see PayEscrow).
type Server struct {
	*devserver.Server
	// Anonymous sends no token.
	Anonymous *Client

	options          devserver.Options
	statementCounter *statementCounter
}

// New starts a Server on an empty database.
func New(t testing.TB) *Server {
	t.Helper()
	return startServer(t, devserver.Options{
		Database:       config.Database{URL: AcquireDatabase(t).String(), MaxConnections: maxDatabaseConnections, ShouldReusePlans: true},
		RedisURL:       devdatabase.GetRedisURL(),
		RedisNamespace: "test-" + rand.Text(),
		MediaDirectory: t.TempDir(),
		OnEmail:        func(smtpsink.Email) {},
	})
}

// StartSecondInstance starts another Server on the same database, Redis namespace and media directory.
func (s *Server) StartSecondInstance(t testing.TB) *Server {
	t.Helper()
	return startServer(t, s.options)
}

func startServer(t testing.TB, options devserver.Options) *Server {
	t.Helper()
	devServer, err := devserver.New(options)
	require.NoError(t, err)
	devServer.Gateway.SetMode(fakegateway.ModeHang)
	counter := &statementCounter{Interface: logger.Discard}
	devServer.DB.SetLogger(counter)

	ctx, stop := context.WithCancel(context.Background())
	serveResult := make(chan error, 1)
	go func() { serveResult <- devServer.ServeAPI(ctx, devServer.Listener) }()
	t.Cleanup(func() {
		devServer.Gateway.WaitForWebhooks()
		stop()
		require.NoError(t, <-serveResult)
		require.NoError(t, devServer.Close())
	})
	return &Server{Server: devServer, Anonymous: NewClient(t, devServer.URL), options: options, statementCounter: counter}
}

// GetMediaDirectory returns where the server stores images.
func (s *Server) GetMediaDirectory() string { return s.options.MediaDirectory }

// NewSession returns direct access to the database, for what no route shows or does.
func (s *Server) NewSession(t testing.TB) *database.Session { return s.DB.NewSession(t.Context()) }

// RunTasks runs every background task once.
func (s *Server) RunTasks(t testing.TB) {
	t.Helper()
	require.NoError(t, s.Server.RunTasks(t.Context()))
}

// AdvanceClock moves the clock forward, then runs every background task once.
// Use Clock.Advance to move it without running them.
func (s *Server) AdvanceClock(t testing.TB, duration time.Duration) {
	t.Helper()
	s.Clock.Advance(duration)
	s.RunTasks(t)
}
