// Package ledgeraudit checks the ledger against itself and against every record that moves money.
package ledgeraudit

import (
	"context"
	"embed"
	"fmt"
	"io/fs"

	"ulofix/server/internal/database"
)

// maxProblemsPerCheck keeps the report readable when one fault affects many rows.
const maxProblemsPerCheck = 50

// Each file is a query that returns one row, in the column problem, for each violation.
//
//go:embed checks/*.sql
var checkFiles embed.FS

// AuditLedger returns a description of each disagreement, and an empty list when the ledger is sound.
// It reads one snapshot and blocks no writer, so it can run while money moves.
func AuditLedger(ctx context.Context, db *database.DB) ([]string, error) {
	fileNames, err := fs.Glob(checkFiles, "checks/*.sql")
	if err != nil {
		return nil, err
	}
	return database.RunCommand(ctx, db, func(tx *database.Session) ([]string, error) {
		if err := tx.Exec("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY").Error; err != nil {
			return nil, fmt.Errorf("open ledger snapshot: %w", err)
		}
		problems := []string{}
		for _, fileName := range fileNames {
			checkProblems, err := runCheck(tx, fileName)
			if err != nil {
				return nil, fmt.Errorf("run ledger check %s: %w", fileName, err)
			}
			problems = append(problems, checkProblems...)
		}
		return problems, nil
	})
}

func runCheck(tx *database.Session, fileName string) ([]string, error) {
	query, err := checkFiles.ReadFile(fileName)
	if err != nil {
		return nil, err
	}
	var problems []string
	// Sorting makes the planner read every row, as it must for a sound ledger, and not plan for an early match.
	err = tx.Raw("SELECT problem FROM ("+string(query)+") AS violations ORDER BY problem LIMIT ?", maxProblemsPerCheck+1).
		Scan(&problems).Error
	if len(problems) > maxProblemsPerCheck {
		problems[maxProblemsPerCheck] = fmt.Sprintf("%s: more than %d problems; the rest are omitted", fileName, maxProblemsPerCheck)
	}
	return problems, err
}
