package wallet

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/deeplink"
	"ulofix/server/internal/money"
)

// Transaction is one line of a user's wallet history.
type Transaction struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	Kind       api.WalletTransactionKind
	AmountKobo money.Kobo
	Status     api.PayoutStatus
	// EscrowID is nil for a withdrawal.
	EscrowID *uuid.UUID
	// Destination names a withdrawal's bank and the last digits of its account.
	Destination   *string
	FailureReason *string
	CreatedAt     time.Time
}

// TableName implements GORM's Tabler.
func (Transaction) TableName() string { return "wallet_transactions" }

type historyRow struct {
	Transaction
	EscrowTitle    string
	RefType        api.RefType
	RefID          uuid.UUID
	IsEscrowFunded bool
}

var newestFirst = database.Keyset[historyRow, time.Time]{
	KeyColumn:   "wallet_transactions.created_at",
	IDColumn:    "wallet_transactions.id",
	Descending:  true,
	GetPosition: func(row historyRow) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
}

// ListTransactions returns the wallet history of userID.
func (s *Service) ListTransactions(ctx context.Context, userID uuid.UUID, params api.ListWalletTransactionsParams) (api.WalletTransactionPage, error) {
	query := s.DB.NewSession(ctx).
		Select(`wallet_transactions.*, escrows.title AS escrow_title, escrows.ref_type, escrows.ref_id,
			escrows.funded_at IS NOT NULL AS is_escrow_funded`).
		Joins("LEFT JOIN escrows ON escrows.id = wallet_transactions.escrow_id").
		Where("wallet_transactions.user_id = ?", userID)
	rows, nextCursor, err := database.FindPage(query, database.NewPageRequest(params.Cursor, params.Limit), newestFirst)
	items := lo.Map(rows, func(row historyRow, _ int) api.WalletTransaction { return row.toAPI() })
	return api.WalletTransactionPage{Items: items, NextCursor: nextCursor}, err
}

func (t Transaction) toAPI() api.WalletTransaction {
	return api.WalletTransaction{
		ID:            t.ID,
		Kind:          t.Kind,
		AmountKobo:    t.AmountKobo,
		Status:        t.Status,
		Title:         lo.FromPtr(t.Destination),
		FailureReason: t.FailureReason,
		At:            t.CreatedAt,
	}
}

func (r historyRow) toAPI() api.WalletTransaction {
	line := r.Transaction.toAPI()
	if r.EscrowID == nil {
		return line
	}
	line.Title = r.EscrowTitle
	line.Link = new(deeplink.BuildRefLink(r.RefType, r.RefID))
	if !r.IsEscrowFunded {
		line.Link = new(deeplink.BuildLink(deeplink.Checkout, *r.EscrowID))
	}
	return line
}
