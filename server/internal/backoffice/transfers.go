package backoffice

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/money"
	"ulofix/server/internal/user"
)

const (
	// A union merges two index scans. "source_id = ? OR destination_id = ?" would sort every row.
	transfersByAccountSQL = `(
		SELECT source_id AS account_id, * FROM ledger_transfers
		UNION ALL
		SELECT destination_id, * FROM ledger_transfers) AS transfers`
	transferColumns = `transfers.*,
		(SELECT name FROM users WHERE users.id = source_id) AS source_user_name,
		(SELECT title FROM escrows WHERE escrows.id = source_id) AS source_escrow_title,
		(SELECT name FROM users WHERE users.id = destination_id) AS destination_user_name,
		(SELECT title FROM escrows WHERE escrows.id = destination_id) AS destination_escrow_title`
)

type accountRow struct {
	ID          *uuid.UUID
	UserName    string
	EscrowTitle *string
}

type transferRow struct {
	ID             uuid.UUID
	Kind           api.TransferKind
	Source         accountRow `gorm:"embedded;embeddedPrefix:source_"`
	Destination    accountRow `gorm:"embedded;embeddedPrefix:destination_"`
	AmountKobo     money.Kobo
	IdempotencyKey string
	CreatedAt      time.Time
}

// ListLedgerTransfers returns the transfers into and out of a wallet or an escrow, newest first.
func (s *Service) ListLedgerTransfers(ctx context.Context, params api.ListLedgerTransfersParams) (api.LedgerTransferPage, error) {
	query := s.DB.NewSession(ctx).Table(transfersByAccountSQL).Select(transferColumns).Where("account_id = ?", params.AccountID)
	rows, nextCursor, err := database.FindPage(query, database.NewPageRequest(params.Cursor, params.Limit), database.Keyset[transferRow, time.Time]{
		KeyColumn:   "created_at",
		IDColumn:    "id",
		Descending:  true,
		GetPosition: func(row transferRow) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
	})
	items := lo.Map(rows, func(row transferRow, _ int) api.LedgerTransfer {
		return api.LedgerTransfer{
			ID:             row.ID,
			Kind:           row.Kind,
			Source:         row.Source.toAPI(),
			Destination:    row.Destination.toAPI(),
			AmountKobo:     row.AmountKobo,
			IdempotencyKey: row.IdempotencyKey,
			CreatedAt:      row.CreatedAt,
		}
	})
	return api.LedgerTransferPage{Items: items, NextCursor: nextCursor}, err
}

func (r accountRow) toAPI() api.LedgerAccount {
	switch {
	case r.ID == nil:
		return api.LedgerAccount{Kind: api.LedgerAccountKindGateway, Name: "Payment gateway"}
	case r.EscrowTitle != nil:
		return api.LedgerAccount{Kind: api.LedgerAccountKindEscrow, ID: r.ID, Name: *r.EscrowTitle}
	default:
		return api.LedgerAccount{Kind: api.LedgerAccountKindWallet, ID: r.ID, Name: user.NewPerson(*r.ID, r.UserName).Name}
	}
}
