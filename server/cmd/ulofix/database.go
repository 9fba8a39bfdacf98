package main

import (
	"context"
	"fmt"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"

	"ulofix/server/internal/backoffice"
	"ulofix/server/internal/config"
	"ulofix/server/internal/database"
)

func migrateDatabase(context.Context) error {
	settings, err := env.ParseAs[config.Database]()
	if err != nil {
		return err
	}
	return database.MigrateUp(settings.URL)
}

func auditLedger(ctx context.Context) error {
	db, err := openDatabase()
	if err != nil {
		return err
	}
	defer db.Close()

	problems, err := backoffice.RunLedgerAudit(ctx, db)
	if err != nil {
		return err
	}
	for _, problem := range problems {
		fmt.Println(problem)
	}
	if len(problems) > 0 {
		return fmt.Errorf("ledger audit failed: problem_count %d", len(problems))
	}
	fmt.Println("Ledger audit passed.")
	return nil
}

// openDatabase needs DATABASE_URL and no other setting.
func openDatabase() (*database.DB, error) {
	settings, err := env.ParseAs[config.Database]()
	if err != nil {
		return nil, err
	}
	return database.Open(settings, clockwork.NewRealClock())
}
