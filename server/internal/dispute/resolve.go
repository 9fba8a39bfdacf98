package dispute

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/deeplink"
	"ulofix/server/internal/engagement"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/money"
	"ulofix/server/internal/notification"
)

// ResolveDispute carries out an admin's decision: the client gets the award, which is at most
// the unreleased balance, and the professional gets the rest. Both sides are notified.
func ResolveDispute(tx *database.Session, disputeID uuid.UUID, decision api.ResolveDisputeRequest) (*Dispute, error) {
	work, resolved, err := lockDispute(tx, disputeID)
	if err != nil {
		return nil, err
	}
	if resolved.Status != api.DisputeStatusOpen {
		return nil, errAlreadyResolved
	}
	clientKobo, balanceKobo := decision.ResolutionKoboToClient, work.GetEscrow().GetBalance()
	if clientKobo > balanceKobo {
		return nil, apperror.NewInvalidField("award_exceeds_balance", "resolution_kobo_to_client",
			fmt.Sprintf("You can award the client up to %s.", money.FormatNaira(balanceKobo)))
	}
	if err := work.SettleByAdmin(tx, clientKobo); err != nil {
		return nil, err
	}

	professionalKobo := balanceKobo - clientKobo
	err = tx.Model(resolved).Updates(map[string]any{
		"status":                          api.DisputeStatusResolved,
		"resolution_kobo_to_client":       &clientKobo,
		"resolution_kobo_to_professional": &professionalKobo,
		"resolution_note":                 strings.TrimSpace(decision.Note),
		"resolved_at":                     tx.Now,
	}).Error
	if err != nil {
		return nil, fmt.Errorf("resolve dispute %s: %w", disputeID, err)
	}
	return resolved, announceDecision(tx, work, resolved)
}

func announceDecision(tx *database.Session, work escrow.Engagement, resolved *Dispute) error {
	settled, refund := work.GetEscrow(), money.FormatNaira(*resolved.ResolutionKoboToClient)
	body := fmt.Sprintf("For “%s”, %s was refunded to the client and %s was paid to the %s.", settled.Title, refund,
		money.FormatNaira(*resolved.ResolutionKoboToProfessional), lo.Ternary(settled.RefType == api.RefTypeJob, "artisan", "supplier"))
	if err := engagement.NotifyParties(tx, work, resolved.buildNotification("Dispute decided", body), nil); err != nil {
		return err
	}

	// A payer who has lost access to the work is no longer a party, but the refund is still theirs.
	clientIDs, err := work.ListClientIDs(tx)
	if err != nil || settled.RefundedKobo == 0 || slices.Contains(clientIDs, settled.PayerID) {
		return err
	}
	return notification.NotifyUsers(tx, notification.Content{
		Kind:     api.NotificationKindPayment,
		Title:    "Payment refunded to your wallet",
		Body:     fmt.Sprintf("%s of your payment for “%s” is in your wallet.", refund, settled.Title),
		Link:     deeplink.Wallet,
		SendPush: true,
	}, settled.PayerID)
}
