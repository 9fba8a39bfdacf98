package backoffice

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"ulofix/server/internal/database"
	"ulofix/server/internal/ledgeraudit"
)

const ledgerAuditInterval = 24 * time.Hour

type ledgerAudit struct {
	ID         uuid.UUID
	Problems   database.TextArray[string]
	FinishedAt time.Time
}

// RunLedgerAudit audits the ledger, stores the result for the dashboard and returns its problems.
func RunLedgerAudit(ctx context.Context, db *database.DB) ([]string, error) {
	problems, err := ledgeraudit.AuditLedger(ctx, db)
	if err != nil {
		return nil, err
	}
	audit := ledgerAudit{ID: database.NewID(), Problems: problems, FinishedAt: db.Now()}
	if err := db.NewSession(ctx).Create(&audit).Error; err != nil {
		return nil, fmt.Errorf("store ledger audit with %d problems: %w", len(problems), err)
	}
	return problems, nil
}

// runDueLedgerAudit goes by the stored result, because every worker runs the task, and again at each restart.
func (s *Service) runDueLedgerAudit(ctx context.Context) error {
	session := s.DB.NewSession(ctx)
	latest, found, err := findLatestLedgerAudit(session)
	if err != nil {
		return err
	}
	if found && session.Now.Sub(latest.FinishedAt) < ledgerAuditInterval {
		return nil
	}
	problems, err := RunLedgerAudit(ctx, s.DB)
	if len(problems) > 0 {
		slog.ErrorContext(ctx, "ledger audit failed", "problem_count", len(problems))
	}
	return err
}

func findLatestLedgerAudit(session *database.Session) (*ledgerAudit, bool, error) {
	return database.FindRow[ledgerAudit](session.Order("finished_at DESC"))
}
