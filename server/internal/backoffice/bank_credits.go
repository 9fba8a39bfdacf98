package backoffice

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/admin"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/money"
	"ulofix/server/internal/payment/banktransfer"
)

var errPayerErased = apperror.NewConflict("payer_erased",
	"The payer has deleted their account, so nobody could withdraw this money. Send it back from the bank.")

type creditRow struct {
	banktransfer.Credit
	ExpectedKobo *money.Kobo
	Recorder     api.Admin `gorm:"embedded;embeddedPrefix:recorder_"`
	Decider      api.Admin `gorm:"embedded;embeddedPrefix:decider_"`
}

// The statuses are literals because nearly every credit is matched, so each needs a plan of its own.
var creditStatusConditions = map[api.BankCreditStatus]string{
	api.BankCreditStatusMatched:   "status = 'matched'",
	api.BankCreditStatusUnmatched: "status = 'unmatched'",
	api.BankCreditStatusVoided:    "status = 'voided'",
}

// ListBankCredits returns unmatched credits oldest first, and any other selection newest first.
func (s *Service) ListBankCredits(ctx context.Context, params api.ListBankCreditsParams) (api.BankCreditPage, error) {
	query := filterBySearch(selectCreditRows(s.DB.NewSession(ctx)), params.Search, "bank_transaction_id",
		"bank_transaction_id, reference, narration, bank_credits.id")
	if params.Status != nil {
		query = query.Where(creditStatusConditions[*params.Status])
	}
	rows, nextCursor, err := database.FindPage(query, database.NewPageRequest(params.Cursor, params.Limit), database.Keyset[creditRow, time.Time]{
		KeyColumn:   "bank_credits.created_at",
		IDColumn:    "bank_credits.id",
		Descending:  lo.FromPtr(params.Status) != api.BankCreditStatusUnmatched,
		GetPosition: func(row creditRow) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
	})
	items := lo.Map(rows, func(row creditRow, _ int) api.BankCredit { return row.toAPI() })
	return api.BankCreditPage{Items: items, NextCursor: nextCursor}, err
}

// RecordBankCredit stores money that arrived, and confirms its charge if the reference and the amount agree.
func (s *Service) RecordBankCredit(ctx context.Context, adminID uuid.UUID, request api.RecordBankCreditRequest) (api.BankCredit, error) {
	return s.decideCredit(ctx, adminID, admin.ActionRecordBankCredit, func(tx *database.Session) (*banktransfer.Credit, error) {
		return banktransfer.RecordCredit(tx, adminID, request)
	})
}

// MatchBankCredit assigns another admin's unmatched credit to reference, and confirms that charge.
func (s *Service) MatchBankCredit(ctx context.Context, adminID, creditID uuid.UUID, reference string) (api.BankCredit, error) {
	return s.decideCredit(ctx, adminID, admin.ActionMatchBankCredit, func(tx *database.Session) (*banktransfer.Credit, error) {
		return banktransfer.MatchCredit(tx, adminID, creditID, reference)
	})
}

// VoidBankCredit cancels an unmatched credit.
func (s *Service) VoidBankCredit(ctx context.Context, adminID, creditID uuid.UUID) (api.BankCredit, error) {
	return s.decideCredit(ctx, adminID, admin.ActionVoidBankCredit, func(tx *database.Session) (*banktransfer.Credit, error) {
		return banktransfer.VoidCredit(tx, adminID, creditID)
	})
}

func (s *Service) decideCredit(ctx context.Context, adminID uuid.UUID, action admin.Action, command func(*database.Session) (*banktransfer.Credit, error)) (api.BankCredit, error) {
	row, err := database.RunCommand(ctx, s.DB, func(tx *database.Session) (*creditRow, error) {
		credit, err := command(tx)
		if err != nil {
			return nil, err
		}
		if err := checkPayerNotErased(tx, credit); err != nil {
			return nil, err
		}
		if err := admin.RecordDecision(tx, adminID, action, credit.ID, &credit.AmountKobo); err != nil {
			return nil, err
		}
		return database.GetRow[creditRow](selectCreditRows(tx).Where("bank_credits.id = ?", credit.ID), banktransfer.ErrCreditNotFound)
	})
	if err != nil {
		return api.BankCredit{}, err
	}
	if err := s.syncCredit(ctx, row.Credit); err != nil {
		slog.WarnContext(ctx, "bank credit not applied; the next sweep retries it", "error", err)
	}
	return row.toAPI(), nil
}

// checkPayerNotErased refuses a match that would be refunded to a wallet whose owner can no longer sign in.
func checkPayerNotErased(tx *database.Session, credit *banktransfer.Credit) error {
	if credit.Status != api.BankCreditStatusMatched {
		return nil
	}
	var isErased bool
	err := tx.Raw(`
		SELECT users.erased_at IS NOT NULL FROM charges
		JOIN checkouts ON checkouts.id = checkout_id JOIN users ON users.id = checkouts.payer_id
		WHERE reference = ?`, credit.Reference).Find(&isErased).Error
	if err != nil {
		return fmt.Errorf("find payer of bank credit %s: %w", credit.ID, err)
	}
	if isErased {
		return errPayerErased
	}
	return nil
}

// syncCredit takes the path of a gateway's webhook.
func (s *Service) syncCredit(ctx context.Context, credit banktransfer.Credit) error {
	if !credit.IsSyncDue {
		return nil
	}
	if err := s.Checkouts.ConfirmCharge(ctx, *credit.Reference); err != nil {
		return fmt.Errorf("confirm charge of bank credit %s: %w", credit.ID, err)
	}
	return s.DB.NewSession(ctx).Model(&credit).Update("is_sync_due", false).Error
}

// syncDueCredits covers a process that died between a match and its confirmation.
func (s *Service) syncDueCredits(ctx context.Context) error {
	var credits []banktransfer.Credit
	if err := s.DB.NewSession(ctx).Where("is_sync_due").Find(&credits).Error; err != nil {
		return fmt.Errorf("list due bank credits: %w", err)
	}
	return errors.Join(lo.Map(credits, func(credit banktransfer.Credit, _ int) error { return s.syncCredit(ctx, credit) })...)
}

func selectCreditRows(session *database.Session) *gorm.DB {
	return session.Table("bank_credits").
		Select(`bank_credits.*, bank_charges.amount_kobo AS expected_kobo,
			recorders.id AS recorder_id, recorders.name AS recorder_name, recorders.email AS recorder_email,
			deciders.id AS decider_id, deciders.name AS decider_name, deciders.email AS decider_email`).
		Joins(`LEFT JOIN bank_charges USING (reference)
			JOIN admins AS recorders ON recorders.id = recorded_by_id
			LEFT JOIN admins AS deciders ON deciders.id = decided_by_id`)
}

func (r creditRow) toAPI() api.BankCredit {
	return api.BankCredit{
		ID:                r.ID,
		BankTransactionID: r.BankTransactionID,
		Reference:         lo.FromPtrOr(r.Reference, r.Narration),
		AmountKobo:        r.AmountKobo,
		ExpectedKobo:      r.ExpectedKobo,
		Status:            r.Status,
		RecordedBy:        r.Recorder,
		DecidedBy:         lo.EmptyableToPtr(r.Decider),
		CreatedAt:         r.CreatedAt,
	}
}
