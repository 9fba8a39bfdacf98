package admin

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/money"
)

// Action names a kind of decision in the audit log.
type Action string

// The subject is the user for a verification, the job for an advance, the escrow for a dispute
// or a release, and otherwise the bank credit or the payout.
const (
	ActionVerifyProfessional Action = "verify_professional"
	ActionRejectProfessional Action = "reject_professional"
	ActionRevokeProfessional Action = "revoke_professional"
	ActionApproveAdvance     Action = "approve_advance"
	ActionRejectAdvance      Action = "reject_advance"
	ActionOpenDispute        Action = "open_dispute"
	ActionResolveDispute     Action = "resolve_dispute"
	ActionReleaseEscrow      Action = "release_escrow"
	ActionRecordBankCredit   Action = "record_bank_credit"
	ActionMatchBankCredit    Action = "match_bank_credit"
	ActionVoidBankCredit     Action = "void_bank_credit"
	ActionClaimPayout        Action = "claim_payout"
	ActionReleasePayoutClaim Action = "release_payout_claim"
	ActionMarkPayoutPaid     Action = "mark_payout_paid"
	ActionMarkPayoutFailed   Action = "mark_payout_failed"
)

// auditEntry holds ids and an amount only, because the log is append-only and outlives erasure.
type auditEntry struct {
	ID         uuid.UUID
	AdminID    uuid.UUID
	Admin      *Admin
	Action     Action
	SubjectID  uuid.UUID
	AmountKobo *money.Kobo
	CreatedAt  time.Time
}

// RecordDecision appends to the audit log, in the transaction that carries out the decision.
func RecordDecision(tx *database.Session, adminID uuid.UUID, action Action, subjectID uuid.UUID, amountKobo *money.Kobo) error {
	entry := auditEntry{ID: database.NewID(), AdminID: adminID, Action: action, SubjectID: subjectID, AmountKobo: amountKobo, CreatedAt: tx.Now}
	if err := tx.Create(&entry).Error; err != nil {
		return fmt.Errorf("record %s of subject %s: %w", action, subjectID, err)
	}
	return nil
}

// ListAuditEntries returns decisions, newest first. The search matches the admin, the action or the subject's id.
func (s *Service) ListAuditEntries(ctx context.Context, params api.ListAuditEntriesParams) (api.AuditEntryPage, error) {
	query := s.DB.NewSession(ctx).InnerJoins("Admin")
	search := strings.TrimSpace(lo.FromPtr(params.Search))
	if subjectID, err := uuid.Parse(search); err == nil {
		query = query.Where("subject_id = ?", subjectID)
	} else if search != "" {
		query = query.Where(`concat_ws(' ', "Admin".name, "Admin".email, action, replace(action, '_', ' ')) ILIKE ?`,
			database.BuildContainsPattern(search))
	}
	entries, nextCursor, err := database.FindPage(query, database.NewPageRequest(params.Cursor, params.Limit), database.Keyset[auditEntry, time.Time]{
		KeyColumn:   "audit_entries.created_at",
		IDColumn:    "audit_entries.id",
		Descending:  true,
		GetPosition: func(entry auditEntry) (time.Time, uuid.UUID) { return entry.CreatedAt, entry.ID },
	})
	items := lo.Map(entries, func(entry auditEntry, _ int) api.AuditEntry {
		return api.AuditEntry{
			ID:         entry.ID,
			Admin:      entry.Admin.ToAPI(),
			Action:     string(entry.Action),
			SubjectID:  entry.SubjectID,
			AmountKobo: entry.AmountKobo,
			CreatedAt:  entry.CreatedAt,
		}
	})
	return api.AuditEntryPage{Items: items, NextCursor: nextCursor}, err
}
