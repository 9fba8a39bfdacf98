package banktransfer

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
)

// exclusiveClaimDuration is long enough for a transfer that was sent and never marked to show on the bank statement.
const exclusiveClaimDuration = 24 * time.Hour

var (
	errPayoutClaimed    = apperror.NewConflict("payout_claimed", "Another admin is sending this payout. Do not send it.")
	errPayoutNotClaimed = apperror.NewConflict("payout_not_claimed", "Only the admin who has claimed this payout can mark it.")
	errClaimTooRecent   = apperror.NewConflict("payout_claim_too_recent", "Another admin's claim can be released only after 24 hours.")
)

// IsClaimedBy reports whether adminID holds the payout's claim.
func (p Payout) IsClaimedBy(adminID uuid.UUID) bool { return lo.FromPtr(p.ClaimedByID) == adminID }

// ClaimPayout makes adminID the only admin who may send and decide payoutID.
// A claim never expires, because its holder may already have sent the money.
func ClaimPayout(tx *database.Session, adminID, payoutID uuid.UUID) (*Payout, error) {
	payout, err := lockPendingPayout(tx, payoutID)
	if err != nil {
		return nil, err
	}
	if payout.isClaimedByOther(adminID) {
		return nil, errPayoutClaimed
	}
	return payout, tx.Model(payout).Updates(map[string]any{"claimed_by_id": &adminID, "claimed_at": &tx.Now}).Error
}

// ReleasePayoutClaim returns payoutID to the queue. Another admin's claim must be older than exclusiveClaimDuration.
func ReleasePayoutClaim(tx *database.Session, adminID, payoutID uuid.UUID) (*Payout, error) {
	payout, err := lockPendingPayout(tx, payoutID)
	if err != nil {
		return nil, err
	}
	if payout.isClaimedByOther(adminID) && tx.Now.Sub(*payout.ClaimedAt) < exclusiveClaimDuration {
		return nil, errClaimTooRecent
	}
	return payout, tx.Model(payout).Updates(map[string]any{"claimed_by_id": nil, "claimed_at": nil}).Error
}

func (p Payout) isClaimedByOther(adminID uuid.UUID) bool {
	return p.ClaimedByID != nil && !p.IsClaimedBy(adminID)
}
