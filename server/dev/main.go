// Command dev runs the API and the worker with stand-ins, on a local database that it creates and seeds.
package main

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"flag"
	"fmt"
	"os"
	"os/signal"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"

	"golang.org/x/sync/errgroup"

	"ulofix/server/dev/devdatabase"
	"ulofix/server/dev/devserver"
	"ulofix/server/dev/seed"
	"ulofix/server/dev/smtpsink"
	"ulofix/server/internal/config"
	"ulofix/server/internal/database"
)

const maxDatabaseConnections = 16

type flagValues struct {
	shouldSeed, isEphemeral, usesBankTransfer bool
}

func main() {
	var flags flagValues
	flag.BoolVar(&flags.shouldSeed, "seed", true, "add the sample data if it is absent")
	flag.BoolVar(&flags.isEphemeral, "ephemeral", false, "use a new database and media directory, and remove them on exit")
	flag.BoolVar(&flags.usesBankTransfer, "bank-transfer", false, "use the production gateway; implies -seed=false")
	flag.Parse()
	if err := run(flags); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(flags flagValues) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	address, err := devdatabase.ParseAddress(devdatabase.GetPostgresURL())
	if err != nil {
		return err
	}
	if flags.isEphemeral {
		address = address.WithName(address.GetName() + "_" + strings.ToLower(rand.Text()[:8]))
	}
	if err := address.CreateIfAbsent(ctx); err != nil {
		return err
	}

	err = runServer(ctx, address, flags)
	if flags.isEphemeral {
		return errors.Join(err, address.DropIfPresent(context.Background()), os.RemoveAll(getMediaDirectory(address)))
	}
	return err
}

func runServer(ctx context.Context, address devdatabase.Address, flags flagValues) error {
	server, err := createServer(address, flags.usesBankTransfer)
	if err != nil {
		return err
	}
	defer server.Close()
	if err := server.Redis.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("the Redis server is unreachable at %s; start it or set REDIS_URL: %w", server.Redis.Options().Addr, err)
	}
	for _, email := range []string{devserver.AdminEmail, devserver.SecondAdminEmail} {
		if _, err := server.OpenAdminSession(ctx, email); err != nil {
			return err
		}
	}
	if flags.shouldSeed && !flags.usesBankTransfer {
		// Ctrl-C must not leave half of the sample data behind.
		seed.SeedIfEmpty(context.WithoutCancel(ctx), server)
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.ServeAPI(ctx, server.Listener) })
	group.Go(func() error { return server.RunWorker(ctx) })
	fmt.Println("API listening on", server.URL)
	return group.Wait()
}

func createServer(address devdatabase.Address, usesBankTransfer bool) (*devserver.Server, error) {
	port, err := strconv.Atoi(cmp.Or(os.Getenv("PORT"), "4000"))
	if err != nil {
		return nil, fmt.Errorf("parse PORT: %w", err)
	}
	if err := database.MigrateUp(address.String()); err != nil {
		return nil, err
	}
	return devserver.New(devserver.Options{
		Database:         config.Database{URL: address.String(), MaxConnections: maxDatabaseConnections, ShouldReusePlans: true},
		RedisURL:         devdatabase.GetRedisURL(),
		RedisNamespace:   address.GetName(),
		Port:             port,
		MediaDirectory:   getMediaDirectory(address),
		OnEmail:          printEmail,
		UsesBankTransfer: usesBankTransfer,
	})
}

func getMediaDirectory(address devdatabase.Address) string {
	return filepath.Join(".data", address.GetName())
}

func printEmail(email smtpsink.Email) {
	fmt.Printf("Email to %s: %s\n", email.To, email.Subject)
}
