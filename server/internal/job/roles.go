package job

import (
	"slices"

	"github.com/samber/lo"

	"ulofix/server/api"
)

func (v *View) getSide() api.Side {
	return lo.Ternary(v.isClientSide(), api.SideClient, api.SideProfessional)
}

// isClientSide is false for a requester or a payer who has lost access to the property.
// The hired artisan stays on the professional's side even if they later gain that access.
func (v *View) isClientSide() bool { return v.isOccupant() || v.HasPropertyAccess }

func (v *View) isHiredArtisan() bool { return isSameID(v.ArtisanID, v.UserID) }

func (v *View) isParty() bool { return v.isClientSide() || v.isHiredArtisan() }

func (v *View) isOccupant() bool { return isSameID(v.OccupantID, v.UserID) && !v.isHiredArtisan() }

func (v *View) isOwner() bool { return v.IsApprover && isSameID(v.OwnerID, v.UserID) }

func (v *View) isRequester() bool { return v.isClientSide() && v.RequesterID == v.UserID }

func (v *View) isPayer() bool { return v.funding != nil && v.funding.PayerID == v.UserID }

// isMatchedArtisan is the rule of the nearby feed, for one job.
func (v *View) isMatchedArtisan() bool {
	if v.profile == nil || !slices.Contains(v.profile.Trades, v.Category) {
		return false
	}
	return v.IsInvited || v.profile.CoversPoint(v.getPoint(), v.CreatedAt)
}

func (v *View) canApprove() bool { return v.IsApprover }

func (v *View) canHire() bool { return v.isRequester() || v.IsApprover }

// canContestWork includes a tenant whose landlord raised or paid for the job.
func (v *View) canContestWork() bool { return v.canHire() || v.isOccupant() }

func (v *View) canDispute() bool { return v.canContestWork() || v.isHiredArtisan() }

// canConfirm keeps a tenant from releasing a landlord's money, and a landlord a tenant's.
// Before funding it names those who could pay, so that they are told of the state instead.
func (v *View) canConfirm() bool {
	switch {
	case v.funding == nil:
		return v.canHire()
	case v.funding.IsPaidByApprover:
		return v.IsApprover
	default:
		return v.isPayer()
	}
}

func (v *View) canRate() bool { return v.canConfirm() || v.isRequester() || v.isHiredArtisan() }

func (v *View) canChat() bool { return v.funding != nil && v.funding.IsThreadMember }

func (v *View) canViewReceipt() bool {
	return v.funding != nil && (v.HasPropertyAccess || v.isPayer() || v.isHiredArtisan())
}

// canPay names only the payer once the job is funded, because a change order pays into their escrow.
func (v *View) canPay() bool { return lo.Ternary(v.funding == nil, v.canHire(), v.isPayer()) }

// canRejectOffer keeps a tenant from declining a quote that their landlord is to decide on.
func (v *View) canRejectOffer() bool {
	return v.IsApprover || v.isPayer() || (v.OwnerID == nil && v.canPay())
}
