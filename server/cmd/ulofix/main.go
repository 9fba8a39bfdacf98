// Command ulofix is the production entry point. It reads its settings from environment variables.
package main

import (
	"context"
	"log/slog"
	"os"

	redislogging "github.com/redis/go-redis/v9/logging"
	"github.com/spf13/cobra"

	"ulofix/server/internal/telemetry"
)

func main() {
	slog.SetDefault(telemetry.NewLogger(os.Stderr))
	// go-redis would print plain text about failures that its callers already log.
	redislogging.Disable()

	root := &cobra.Command{
		Use:               "ulofix",
		Short:             "The Ulofix server",
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	root.AddCommand(
		newCommand("serve", "Serve the HTTP API and the socket", serveAPI),
		newCommand("worker", "Run background tasks", runWorker),
		newCommand("migrate", "Apply pending database migrations", migrateDatabase),
		newCommand("audit-ledger", "Check the ledger, and exit with status 1 on any disagreement", auditLedger),
		newCreateAdminCommand(),
		newAdminCommand("set-admin-password", "Replace an admin's password, read from standard input", setAdminPassword),
		newAdminCommand("disable-admin", "End an admin's access until their password is set again", disableAdmin),
	)
	if root.Execute() != nil {
		os.Exit(1)
	}
}

func newCommand(name, description string, run func(context.Context) error) *cobra.Command {
	return &cobra.Command{
		Use:   name,
		Short: description,
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return run(command.Context()) },
	}
}
