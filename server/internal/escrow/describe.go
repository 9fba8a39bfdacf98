package escrow

import (
	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/database"
)

const describeEscrowSQL = `
	SELECT ` + SummaryColumns + `, latest.checkout, latest.charge_reference
	FROM escrows` + SummaryJoins + `
	LEFT JOIN LATERAL (
		SELECT charges.reference AS charge_reference, json_build_object(
			'id', checkouts.id, 'purpose', checkouts.purpose, 'source_id', checkouts.source_id,
			'status', CASE WHEN checkouts.status = 'open' AND checkouts.expires_at <= @now THEN 'closed' ELSE checkouts.status END,
			'amount_kobo', checkouts.amount_kobo, 'expires_at', checkouts.expires_at,
			'charge_status', charges.status, 'checkout_url', charges.checkout_url, 'bank_transfer', charges.bank_transfer
		) AS checkout
		FROM checkouts LEFT JOIN charges ON charges.checkout_id = checkouts.id
		WHERE checkouts.escrow_id = escrows.id AND escrows.payer_id = @viewer_id
		ORDER BY checkouts.status = 'open' DESC, checkouts.created_at DESC, charges.attempt_number DESC
		LIMIT 1
	) AS latest ON true
	WHERE escrows.id = @escrow_id`

type summaryWithCheckout struct {
	Summary
	Checkout        *api.Checkout `gorm:"serializer:json"`
	ChargeReference *string
}

// DescribeEscrow returns escrowID without checking who may see it. Only the payer gets the latest
// checkout, which shows as closed from its expiry, ahead of the sweep. For an admin, viewerID is uuid.Nil.
func DescribeEscrow(session *database.Session, escrowID, viewerID uuid.UUID) (api.Escrow, error) {
	query := session.Raw(describeEscrowSQL, map[string]any{"escrow_id": escrowID, "viewer_id": viewerID, "now": session.Now})
	row, err := database.GetRow[summaryWithCheckout](query, ErrNotFound)
	if err != nil {
		return api.Escrow{}, err
	}
	described := row.ToAPI()
	described.Checkout = row.Checkout
	if row.Checkout != nil && (row.Checkout.Status == api.CheckoutStatusOpen || row.GatewayRef == nil) {
		described.GatewayRef = row.ChargeReference
	}
	return described, nil
}
