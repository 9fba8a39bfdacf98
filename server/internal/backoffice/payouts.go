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
	"ulofix/server/internal/database"
	"ulofix/server/internal/payment/banktransfer"
)

type payoutRow struct {
	banktransfer.Payout
	Claimant api.Admin `gorm:"embedded;embeddedPrefix:claimant_"`
}

// ListBankPayouts returns pending payouts oldest first, and decided ones newest first.
func (s *Service) ListBankPayouts(ctx context.Context, adminID uuid.UUID, params api.ListBankPayoutsParams) (api.BankPayoutPage, error) {
	status := lo.FromPtrOr(params.Status, api.PayoutStatusPending)
	query := filterBySearch(selectPayoutRows(s.DB.NewSession(ctx)).Where("status = ?", status), params.Search, "bank_transaction_id",
		"account_name, account_number, bank_name, bank_transaction_id, bank_payouts.id")
	rows, nextCursor, err := database.FindPage(query, database.NewPageRequest(params.Cursor, params.Limit), database.Keyset[payoutRow, time.Time]{
		KeyColumn:   "bank_payouts.created_at",
		IDColumn:    "bank_payouts.id",
		Descending:  status != api.PayoutStatusPending,
		GetPosition: func(row payoutRow) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
	})
	items := lo.Map(rows, func(row payoutRow, _ int) api.BankPayout { return row.toAPI(adminID) })
	return api.BankPayoutPage{Items: items, NextCursor: nextCursor}, err
}

// ClaimPayout gives payoutID to adminID, who then sends it.
func (s *Service) ClaimPayout(ctx context.Context, adminID, payoutID uuid.UUID) (api.BankPayout, error) {
	return s.decidePayout(ctx, adminID, admin.ActionClaimPayout, func(tx *database.Session) (*banktransfer.Payout, error) {
		return banktransfer.ClaimPayout(tx, adminID, payoutID)
	})
}

// ReleasePayoutClaim returns the unsent payoutID to the queue.
func (s *Service) ReleasePayoutClaim(ctx context.Context, adminID, payoutID uuid.UUID) (api.BankPayout, error) {
	return s.decidePayout(ctx, adminID, admin.ActionReleasePayoutClaim, func(tx *database.Session) (*banktransfer.Payout, error) {
		return banktransfer.ReleasePayoutClaim(tx, adminID, payoutID)
	})
}

// MarkPayoutPaid completes the withdrawal payoutID.
func (s *Service) MarkPayoutPaid(ctx context.Context, adminID, payoutID uuid.UUID, bankTransactionID string) (api.BankPayout, error) {
	return s.decidePayout(ctx, adminID, admin.ActionMarkPayoutPaid, func(tx *database.Session) (*banktransfer.Payout, error) {
		return banktransfer.MarkPayoutPaid(tx, adminID, payoutID, bankTransactionID)
	})
}

// MarkPayoutFailed returns the withdrawal payoutID to its wallet.
func (s *Service) MarkPayoutFailed(ctx context.Context, adminID, payoutID uuid.UUID, reason string) (api.BankPayout, error) {
	return s.decidePayout(ctx, adminID, admin.ActionMarkPayoutFailed, func(tx *database.Session) (*banktransfer.Payout, error) {
		return banktransfer.MarkPayoutFailed(tx, adminID, payoutID, reason)
	})
}

func (s *Service) decidePayout(ctx context.Context, adminID uuid.UUID, action admin.Action, command func(*database.Session) (*banktransfer.Payout, error)) (api.BankPayout, error) {
	row, err := database.RunCommand(ctx, s.DB, func(tx *database.Session) (*payoutRow, error) {
		decided, err := command(tx)
		if err != nil {
			return nil, err
		}
		if err := admin.RecordDecision(tx, adminID, action, decided.ID, &decided.AmountKobo); err != nil {
			return nil, err
		}
		return database.GetRow[payoutRow](selectPayoutRows(tx).Where("bank_payouts.id = ?", decided.ID), banktransfer.ErrPayoutNotFound)
	})
	if err != nil {
		return api.BankPayout{}, err
	}
	if !row.IsSyncDue {
		return row.toAPI(adminID), nil
	}
	if err := s.syncPayout(ctx, row.ID); err != nil {
		slog.WarnContext(ctx, "payout decision not applied; the next sweep retries it", "error", err)
	}
	return row.toAPI(adminID), nil
}

func (s *Service) syncPayout(ctx context.Context, payoutID uuid.UUID) error {
	if err := s.Wallets.SyncWithdrawal(ctx, payoutID); err != nil {
		return fmt.Errorf("sync withdrawal %s: %w", payoutID, err)
	}
	return s.DB.NewSession(ctx).Model(&banktransfer.Payout{ID: payoutID}).Update("is_sync_due", false).Error
}

// syncDuePayouts covers a process that died between a decision and the change to its withdrawal.
func (s *Service) syncDuePayouts(ctx context.Context) error {
	var payoutIDs []uuid.UUID
	if err := s.DB.NewSession(ctx).Model(&banktransfer.Payout{}).Where("is_sync_due").Pluck("id", &payoutIDs).Error; err != nil {
		return fmt.Errorf("list due payouts: %w", err)
	}
	return errors.Join(lo.Map(payoutIDs, func(payoutID uuid.UUID, _ int) error { return s.syncPayout(ctx, payoutID) })...)
}

func selectPayoutRows(session *database.Session) *gorm.DB {
	return session.Table("bank_payouts").
		Select("bank_payouts.*, admins.id AS claimant_id, admins.name AS claimant_name, admins.email AS claimant_email").
		Joins("LEFT JOIN admins ON admins.id = claimed_by_id")
}

// toAPI gives the full account number only to the claimant, so that nobody can send a payout without claiming it.
func (r payoutRow) toAPI(viewerID uuid.UUID) api.BankPayout {
	if !r.IsClaimedBy(viewerID) {
		r.AccountNumber = banktransfer.MaskAccountNumber(r.AccountNumber)
	}
	return api.BankPayout{
		ID:                r.ID,
		AmountKobo:        r.AmountKobo,
		BankAccount:       r.BankAccount,
		Status:            r.Status,
		ClaimedBy:         lo.EmptyableToPtr(r.Claimant),
		ClaimedAt:         r.ClaimedAt,
		BankTransactionID: r.BankTransactionID,
		FailureReason:     r.FailureReason,
		CreatedAt:         r.CreatedAt,
	}
}
