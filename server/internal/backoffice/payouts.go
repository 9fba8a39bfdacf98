package backoffice

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/admin"
	"ulofix/server/internal/database"
	"ulofix/server/internal/payment/banktransfer"
)

// ListBankPayouts returns pending payouts oldest first, and decided ones newest first.
func (s *Service) ListBankPayouts(ctx context.Context, params api.ListBankPayoutsParams) (api.BankPayoutPage, error) {
	status := lo.FromPtrOr(params.Status, api.PayoutStatusPending)
	query := filterBySearch(s.DB.NewSession(ctx).Where("status = ?", status), params.Search, "bank_transaction_id",
		"account_name, account_number, bank_name, bank_transaction_id, id")
	payouts, nextCursor, err := database.FindPage(query, database.NewPageRequest(params.Cursor, params.Limit), database.Keyset[banktransfer.Payout, time.Time]{
		KeyColumn:   "created_at",
		IDColumn:    "id",
		Descending:  status != api.PayoutStatusPending,
		GetPosition: func(payout banktransfer.Payout) (time.Time, uuid.UUID) { return payout.CreatedAt, payout.ID },
	})
	items := lo.Map(payouts, func(payout banktransfer.Payout, _ int) api.BankPayout { return payout.ToAPI() })
	return api.BankPayoutPage{Items: items, NextCursor: nextCursor}, err
}

// MarkPayoutPaid completes the withdrawal payoutID.
func (s *Service) MarkPayoutPaid(ctx context.Context, adminID, payoutID uuid.UUID, bankTransactionID string) (api.BankPayout, error) {
	return s.decidePayout(ctx, adminID, admin.ActionMarkPayoutPaid, func(tx *database.Session) (*banktransfer.Payout, error) {
		return banktransfer.MarkPayoutPaid(tx, payoutID, bankTransactionID)
	})
}

// MarkPayoutFailed returns the withdrawal payoutID to its wallet.
func (s *Service) MarkPayoutFailed(ctx context.Context, adminID, payoutID uuid.UUID, reason string) (api.BankPayout, error) {
	return s.decidePayout(ctx, adminID, admin.ActionMarkPayoutFailed, func(tx *database.Session) (*banktransfer.Payout, error) {
		return banktransfer.MarkPayoutFailed(tx, payoutID, reason)
	})
}

func (s *Service) decidePayout(ctx context.Context, adminID uuid.UUID, action admin.Action, command func(*database.Session) (*banktransfer.Payout, error)) (api.BankPayout, error) {
	payout, err := database.RunCommand(ctx, s.DB, func(tx *database.Session) (*banktransfer.Payout, error) {
		decided, err := command(tx)
		if err != nil {
			return nil, err
		}
		return decided, admin.RecordDecision(tx, adminID, action, decided.ID, &decided.AmountKobo)
	})
	if err != nil {
		return api.BankPayout{}, err
	}
	if err := s.syncPayout(ctx, payout.ID); err != nil {
		slog.WarnContext(ctx, "payout decision not applied; the next sweep retries it", "error", err)
	}
	return payout.ToAPI(), nil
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
