package escrow

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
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
