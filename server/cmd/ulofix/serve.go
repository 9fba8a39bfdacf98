package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"strconv"
	"syscall"

	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/errgroup"

	"ulofix/server/internal/app"
	"ulofix/server/internal/config"
	"ulofix/server/internal/database"
	"ulofix/server/internal/monitoring"
	"ulofix/server/internal/payment/banktransfer"
	"ulofix/server/internal/telemetry"
)

type processKind int

const (
	apiProcess processKind = iota
	workerProcess
)

func serveAPI(ctx context.Context) error {
	return runApplication(ctx, apiProcess, func(ctx context.Context, application *app.App, settings config.Config) error {
		listener, err := net.Listen("tcp", net.JoinHostPort(settings.HTTP.Host, strconv.Itoa(settings.HTTP.Port)))
		if err != nil {
			return fmt.Errorf("listen on HOST and PORT: %w", err)
		}
		slog.InfoContext(ctx, "API listening", "address", listener.Addr().String())
		return application.ServeAPI(ctx, listener)
	})
}

func runWorker(ctx context.Context) error {
	return runApplication(ctx, workerProcess, func(ctx context.Context, application *app.App, settings config.Config) error {
		slog.InfoContext(ctx, "worker started", "queue", settings.RedisNamespace)
		return application.RunWorker(ctx)
	})
}

// runApplication serves metrics and calls run, until SIGINT or SIGTERM.
func runApplication(ctx context.Context, kind processKind, run func(context.Context, *app.App, config.Config) error) error {
	settings, settingsError := config.Load()
	bankAccount, bankAccountError := banktransfer.LoadAccount()
	if err := errors.Join(settingsError, bankAccountError); err != nil {
		return err
	}

	clock := clockwork.NewRealClock()
	settings.Database.ShouldReusePlans = kind == apiProcess
	db, err := database.Open(settings.Database, clock)
	if err != nil {
		return err
	}
	defer db.Close()
	application, err := app.New(db, settings, app.Dependencies{
		Gateway:    &banktransfer.Gateway{DB: db, Account: bankAccount},
		PushSender: &emailPushSender{db: db},
		Clock:      clock,
	})
	if err != nil {
		return err
	}
	defer application.Close()
	monitoring.RegisterMetrics(db, application.Sockets.CountSockets)

	ctx, stop := signal.NotifyContext(ctx, os.Interrupt, syscall.SIGTERM)
	defer stop()
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return telemetry.ServeMetrics(ctx, settings.MetricsAddress) })
	group.Go(func() error { return run(ctx, application, settings) })
	<-ctx.Done()
	slog.InfoContext(ctx, "shutting down")
	return group.Wait()
}
