// Package devserver builds the real server around stand-ins for everything outside it.
package devserver

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"

	"github.com/jonboulle/clockwork"
	"golang.org/x/crypto/bcrypt"

	"ulofix/server/dev/fakegateway"
	"ulofix/server/dev/fakepush"
	"ulofix/server/dev/smtpsink"
	"ulofix/server/internal/app"
	"ulofix/server/internal/config"
	"ulofix/server/internal/database"
	"ulofix/server/internal/payment/banktransfer"
)

// Options are the settings that differ between dev servers.
type Options struct {
	// Database must already be migrated.
	Database       config.Database
	RedisURL       string
	RedisNamespace string
	// Port zero takes a free port.
	Port           int
	MediaDirectory string
	OnEmail        func(smtpsink.Email)
	// UsesBankTransfer takes payments with the production gateway instead of the fake.
	UsesBankTransfer bool
}

// Server is an App with its stand-ins. It listens on loopback only.
type Server struct {
	*app.App
	URL      string
	Listener net.Listener
	DB       *database.DB
	Clock    *OffsetClock
	Gateway  *fakegateway.Gateway
	Push     *fakepush.Sender
	Emails   *smtpsink.Sink
}

// New builds a Server. Call ServeAPI with its Listener to answer requests.
func New(options Options) (*Server, error) {
	// A line for each request would bury the emailed codes and the test failures.
	slog.SetLogLoggerLevel(slog.LevelWarn)

	listener, err := net.Listen("tcp", fmt.Sprintf("127.0.0.1:%d", options.Port))
	if err != nil {
		return nil, fmt.Errorf("port %d is unavailable; free it or set PORT: %w", options.Port, err)
	}
	server := &Server{
		URL:      "http://" + listener.Addr().String(),
		Listener: listener,
		Clock:    &OffsetClock{Clock: clockwork.NewRealClock()},
		Push:     fakepush.NewSender(),
	}
	server.Gateway = fakegateway.New(server.URL + "/webhooks/payments")
	if server.Emails, err = smtpsink.Start(options.OnEmail); err != nil {
		return nil, err
	}
	if server.DB, err = database.Open(options.Database, server.Clock); err != nil {
		return nil, err
	}
	dependencies := app.Dependencies{Gateway: server.Gateway, PushSender: server.Push, Clock: server.Clock}
	if options.UsesBankTransfer {
		account := banktransfer.Account{BankName: "Test Bank", Name: "Ulofix Escrow", Number: "0001112223"}
		dependencies.Gateway = &banktransfer.Gateway{DB: server.DB, Account: account}
	}
	if server.App, err = app.New(server.DB, server.buildConfig(options), dependencies); err != nil {
		return nil, err
	}
	server.registerControlRoutes()
	return server, nil
}

// RunTasks runs every background task once, in order.
func (s *Server) RunTasks(ctx context.Context) error {
	var taskErrors []error
	for _, definition := range s.Worker.Tasks {
		if err := definition.Run(ctx); err != nil {
			taskErrors = append(taskErrors, fmt.Errorf("run task %s: %w", definition.Name, err))
		}
	}
	return errors.Join(taskErrors...)
}

// Close releases the server's connections. Call it after ServeAPI has returned.
func (s *Server) Close() error {
	s.Gateway.WaitForWebhooks()
	s.Emails.Close()
	return errors.Join(s.App.Close(), s.DB.Close())
}

func (s *Server) buildConfig(options Options) config.Config {
	return config.Config{
		SMTP:           config.SMTP{Host: "127.0.0.1", Port: s.Emails.GetPort(), From: "Ulofix <no-reply@ulofix.test>"},
		HTTP:           config.HTTP{PublicURL: s.URL, AllowedOrigins: []string{"*"}},
		RedisURL:       options.RedisURL,
		RedisNamespace: options.RedisNamespace,
		TokenSecret:    "development-token-secret",
		MediaURLSecret: "development-media-url-secret",
		MediaDirectory: options.MediaDirectory,
		BcryptCost:     bcrypt.MinCost,
	}
}
