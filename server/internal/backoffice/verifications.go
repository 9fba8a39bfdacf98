package backoffice

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/admin"
	"ulofix/server/internal/database"
	"ulofix/server/internal/job"
	"ulofix/server/internal/order"
	"ulofix/server/internal/professional"
)

type verificationRow struct {
	professional.Profile
	UserRow
}

// ListVerificationCases returns professionals, oldest submission first.
func (s *Service) ListVerificationCases(ctx context.Context, params api.ListVerificationCasesParams) (api.VerificationCasePage, error) {
	query := selectVerificationRows(s.DB.NewSession(ctx)).
		Where("verification = ?", lo.FromPtrOr(params.Verification, api.VerificationPending))
	if params.Search != nil {
		query = query.Where(`user_id IN (
			SELECT id FROM users WHERE `+userSearchText+` ILIKE remove_accents(?)
			UNION SELECT user_id FROM professional_profiles WHERE business_name ILIKE ?)`,
			buildUserPattern(*params.Search), database.BuildContainsPattern(*params.Search))
	}
	rows, nextCursor, err := database.FindPage(query, database.NewPageRequest(params.Cursor, params.Limit), database.Keyset[verificationRow, time.Time]{
		KeyColumn:   "submitted_at",
		IDColumn:    "user_id",
		GetPosition: func(row verificationRow) (time.Time, uuid.UUID) { return row.SubmittedAt, row.UserID },
	})
	items := lo.Map(rows, func(row verificationRow, _ int) api.VerificationCase { return s.buildVerificationCase(row) })
	return api.VerificationCasePage{Items: items, NextCursor: nextCursor}, err
}

// VerifyProfessional lets a professional see requests and quote.
// It returns a conflict if submittedAt is given and the documents or the name have changed since.
func (s *Service) VerifyProfessional(ctx context.Context, adminID, userID uuid.UUID, kind api.ProfessionalKind, submittedAt *time.Time) (api.VerificationCase, error) {
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.VerificationCase, error) {
		if err := professional.ApplyDecision(tx, userID, kind, professional.DecisionVerify, "", submittedAt); err != nil {
			return api.VerificationCase{}, err
		}
		return s.recordVerificationDecision(tx, adminID, admin.ActionVerifyProfessional, userID, kind)
	})
}

// RejectProfessional rejects a pending verification. The professional sees reason and may resubmit.
// It withdraws the quotes that they sent under an earlier verification.
func (s *Service) RejectProfessional(ctx context.Context, adminID, userID uuid.UUID, kind api.ProfessionalKind, reason string, submittedAt *time.Time) (api.VerificationCase, error) {
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.VerificationCase, error) {
		if err := professional.ApplyDecision(tx, userID, kind, professional.DecisionReject, reason, submittedAt); err != nil {
			return api.VerificationCase{}, err
		}
		if err := withdrawQuotes(tx, userID, kind); err != nil {
			return api.VerificationCase{}, err
		}
		return s.recordVerificationDecision(tx, adminID, admin.ActionRejectProfessional, userID, kind)
	})
}

// RevokeProfessional ends a verification, withdraws the sent quotes and closes their checkouts. Funded work continues.
func (s *Service) RevokeProfessional(ctx context.Context, adminID, userID uuid.UUID, kind api.ProfessionalKind, reason string) (api.VerificationCase, error) {
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (api.VerificationCase, error) {
		if err := professional.ApplyDecision(tx, userID, kind, professional.DecisionRevoke, reason, nil); err != nil {
			return api.VerificationCase{}, err
		}
		if err := withdrawQuotes(tx, userID, kind); err != nil {
			return api.VerificationCase{}, err
		}
		return s.recordVerificationDecision(tx, adminID, admin.ActionRevokeProfessional, userID, kind)
	})
}

func withdrawQuotes(tx *database.Session, userID uuid.UUID, kind api.ProfessionalKind) error {
	if kind == api.ProfessionalKindArtisan {
		return job.WithdrawArtisanQuotes(tx, userID)
	}
	return order.WithdrawSupplierQuotes(tx, userID)
}

func (s *Service) recordVerificationDecision(tx *database.Session, adminID uuid.UUID, action admin.Action, userID uuid.UUID, kind api.ProfessionalKind) (api.VerificationCase, error) {
	query := selectVerificationRows(tx).Where("user_id = ? AND kind = ?", userID, kind)
	row, err := database.GetRow[verificationRow](query, professional.ErrNotFound)
	if err != nil {
		return api.VerificationCase{}, err
	}
	return s.buildVerificationCase(*row), admin.RecordDecision(tx, adminID, action, userID, nil)
}

func selectVerificationRows(session *database.Session) *gorm.DB {
	return session.Table("professional_profiles").
		Select("professional_profiles.*, " + userRecordColumns).
		Joins("JOIN users ON users.id = user_id AND users.erased_at IS NULL")
}

func (s *Service) buildVerificationCase(row verificationRow) api.VerificationCase {
	return api.VerificationCase{User: row.toUserRecord(), Profile: row.ToAPI(s.Signer), SubmittedAt: row.SubmittedAt}
}
