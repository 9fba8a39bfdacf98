package escrow

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/user"
)

// SummaryColumns and SummaryJoins fill a Summary in a query that has the table escrows.
const (
	SummaryColumns = `escrows.*, payers.name AS payer_name,
		COALESCE(payee_shops.business_name, payees.name) AS payee_name, escrow_disputes.id AS dispute_id`
	SummaryJoins = `
		JOIN users AS payers ON payers.id = escrows.payer_id
		JOIN users AS payees ON payees.id = escrows.payee_id
		LEFT JOIN professional_profiles AS payee_shops
			ON escrows.ref_type = 'order' AND payee_shops.user_id = escrows.payee_id AND payee_shops.kind = 'supplier'
		LEFT JOIN disputes AS escrow_disputes ON escrow_disputes.escrow_id = escrows.id`
)

// Summary is an escrow with its parties' names and its dispute.
type Summary struct {
	Escrow
	PayerName string
	PayeeName string
	DisputeID *uuid.UUID
}

// ToAPI returns the escrow without its checkout.
func (s Summary) ToAPI() api.Escrow {
	return api.Escrow{
		ID:            s.ID,
		RefType:       s.RefType,
		RefID:         s.RefID,
		Title:         s.Title,
		Status:        s.Status,
		AmountKobo:    s.AmountKobo,
		ReleasedKobo:  s.ReleasedKobo,
		RefundedKobo:  s.RefundedKobo,
		BalanceKobo:   s.GetBalance(),
		Payer:         user.NewPerson(s.PayerID, s.PayerName),
		Payee:         user.NewPerson(s.PayeeID, s.PayeeName),
		GatewayRef:    s.GatewayRef,
		DisputeID:     s.DisputeID,
		ReceiptNumber: lo.EmptyableToPtr(s.FormatReceiptNumber()),
		FundedAt:      s.FundedAt,
		SettledAt:     s.SettledAt,
		CreatedAt:     s.CreatedAt,
	}
}

// A union lets a list of both sides merge two index scans. "payer_id = ? OR payee_id = ?" would sort every row.
const escrowsByPartySQL = `(
	SELECT payer_id AS party_id, 'client' AS side, * FROM escrows
	UNION ALL
	SELECT payee_id, 'professional', * FROM escrows) AS escrows`

var newestFundedFirst = database.Keyset[Summary, time.Time]{
	KeyColumn:   "escrows.funded_at",
	IDColumn:    "escrows.id",
	Descending:  true,
	GetPosition: func(row Summary) (time.Time, uuid.UUID) { return *row.FundedAt, row.ID },
}

// ListEscrows returns the funded escrows that userID paid or is paid from.
func (s *Service) ListEscrows(ctx context.Context, userID uuid.UUID, params api.ListEscrowsParams) (api.EscrowPage, error) {
	query := s.DB.NewSession(ctx).Table(escrowsByPartySQL).Select(SummaryColumns).Joins(SummaryJoins).
		Where("escrows.party_id = ? AND escrows.funded_at IS NOT NULL", userID)
	if params.Side != nil {
		query = query.Where("escrows.side = ?", *params.Side)
	}
	rows, nextCursor, err := database.FindPage(query, database.NewPageRequest(params.Cursor, params.Limit), newestFundedFirst)
	items := lo.Map(rows, func(row Summary, _ int) api.Escrow { return row.ToAPI() })
	return api.EscrowPage{Items: items, NextCursor: nextCursor}, err
}
