package job

import (
	"cmp"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/geo"
	"ulofix/server/internal/media"
	"ulofix/server/internal/user"
)

// DescribeJob returns the parts of the job's detail that this package owns,
// which leaves the escrow, the supplier's order and the reviews.
func (v *View) DescribeJob(session *database.Session, signer *media.Signer) (api.JobDetail, error) {
	detail := api.JobDetail{
		ID:             v.ID,
		Category:       v.Category,
		Title:          v.Title,
		Description:    v.Description,
		Urgency:        v.Urgency,
		Status:         v.Status,
		Photos:         signer.SignMediaList(v.PhotoIDs),
		AreaName:       v.AreaName,
		ViewerSide:     v.getSide(),
		QuoteCount:     v.QuoteCount,
		Reviews:        []api.Review{},
		AllowedActions: v.listAllowedActions(),
		CreatedAt:      v.CreatedAt,
	}
	if v.profile != nil {
		detail.DistanceKm = new(geo.CalculateApproximateDistanceKm(v.profile.GetPoint(), v.getPoint()))
	}
	if v.isParty() {
		v.addPrivateFields(&detail)
	}
	err := v.addChildRecords(session, signer, &detail)
	return detail, err
}

// GetVisibleEscrowID returns the funded escrow, or else that of the payable checkout.
// It returns nil for an artisan who is not hired.
func (v *View) GetVisibleEscrowID() *uuid.UUID {
	if !v.isParty() {
		return nil
	}
	return cmp.Or(v.EscrowID, v.CheckoutEscrowID)
}

// HasVisibleReviews reports whether the user is a party and either side has rated the job.
func (v *View) HasVisibleReviews() bool { return v.funding != nil && len(v.funding.RatedSides) > 0 }

func (v *View) addPrivateFields(detail *api.JobDetail) {
	detail.Address, detail.Lat, detail.Lng = &v.Address, &v.Lat, &v.Lng
	detail.PropertyID, detail.UnitID, detail.UnitLabel = v.PropertyID, v.UnitID, v.UnitLabel
	detail.Requester = new(user.NewContact(v.RequesterID, v.RequesterName, v.RequesterPhone))
	if v.funding == nil {
		return
	}
	detail.Artisan = new(user.NewContact(v.funding.PayeeID, v.funding.ArtisanName, v.funding.ArtisanPhone))
	detail.AcceptedQuoteID = v.AcceptedQuoteID
	if v.canChat() {
		// A thread's id is that of its escrow.
		detail.ThreadID = v.EscrowID
	}
	if v.isHiredArtisan() && v.Status == api.JobStatusAccepted && !v.isDisputed() {
		detail.AdvanceAvailableKobo = new(v.funding.calculateAvailableAdvance())
	}
}

// addChildRecords runs no statement for a list that the view knows to be empty.
func (v *View) addChildRecords(session *database.Session, signer *media.Signer, detail *api.JobDetail) (err error) {
	if detail.Quotes, err = v.listQuotes(session); err != nil {
		return err
	}
	if detail.Timeline, err = v.listVisibleEvents(session, signer); err != nil {
		return err
	}
	if detail.Questions, err = v.listQuestions(session, signer); err != nil {
		return err
	}
	if detail.Advances, err = v.listAdvances(session); err != nil {
		return err
	}
	if detail.Visits, err = v.listVisits(session); err != nil {
		return err
	}
	detail.ChangeOrders, err = v.listChangeOrders(session, signer)
	return err
}
