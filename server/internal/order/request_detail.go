package order

import (
	"context"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/geo"
)

// GetRequest returns requestID to its buyer, or to a supplier without its address, job and competing quotes.
func (s *Service) GetRequest(ctx context.Context, userID, requestID uuid.UUID) (api.MaterialRequestDetail, error) {
	session := s.DB.NewSession(ctx)
	request, err := getRequest(session, requestID)
	if err != nil {
		return api.MaterialRequestDetail{}, err
	}
	pending, err := findPendingOrder(session, request)
	if err != nil {
		return api.MaterialRequestDetail{}, err
	}
	if userID == request.BuyerID {
		return request.describeForBuyer(session, pending)
	}
	return request.describeForSupplier(session, userID, pending)
}

func (r *Request) describeForBuyer(session *database.Session, pending pendingOrder) (api.MaterialRequestDetail, error) {
	detail := r.buildDetail(api.SideClient)
	detail.JobID, detail.OrderID = r.JobID, r.OrderID
	canSeeAddress, err := r.canBuyerSeeAddress(session)
	if err != nil {
		return detail, err
	}
	if canSeeAddress {
		detail.Address, detail.Lat, detail.Lng = &r.Address, &r.Lat, &r.Lng
	}
	if r.isOpen() && !pending.isPayableWithJob(session.Now) {
		detail.AllowedActions = []api.MaterialRequestAction{api.MaterialRequestActionCancel, api.MaterialRequestActionInviteSupplier}
	}
	if pending.isPayable(session.Now) && pending.order.JobID == nil {
		described, err := escrow.DescribeEscrow(session, pending.order.EscrowID, r.BuyerID)
		if err != nil {
			return detail, err
		}
		detail.Escrow = &described
	}
	viewer := quoteViewer{userID: r.BuyerID, canOrder: canSeeAddress, pending: pending}
	detail.Quotes, err = viewer.listQuotes(session, queryLatestQuotes(session, r.ID))
	return detail, err
}

func (r *Request) describeForSupplier(session *database.Session, supplierID uuid.UUID, pending pendingOrder) (api.MaterialRequestDetail, error) {
	access, err := r.getSupplierAccess(session, supplierID)
	if err != nil {
		return api.MaterialRequestDetail{}, err
	}
	detail := r.buildDetail(api.SideProfessional)
	detail.DistanceKm = new(geo.CalculateApproximateDistanceKm(access.GetPoint(), r.getPoint()))
	if access.authorizeQuote(r) == nil {
		detail.AllowedActions = []api.MaterialRequestAction{api.MaterialRequestActionSendQuote}
	}
	if access.OwnQuoteCount == 0 {
		return detail, nil
	}
	viewer := quoteViewer{userID: supplierID, pending: pending}
	detail.Quotes, err = viewer.listQuotes(session, queryLatestQuotes(session, r.ID).Where("supplier_id = ?", supplierID))
	if len(detail.Quotes) == 1 && detail.Quotes[0].Status == api.QuoteStatusAccepted {
		detail.OrderID = r.OrderID
	}
	return detail, err
}

// buildDetail returns the fields that both sides see.
func (r *Request) buildDetail(side api.Side) api.MaterialRequestDetail {
	return api.MaterialRequestDetail{
		ID:             r.ID,
		Title:          r.Title,
		Items:          r.Items,
		Status:         r.Status,
		AreaName:       r.AreaName,
		ViewerSide:     side,
		Quotes:         []api.SupplierQuote{},
		AllowedActions: []api.MaterialRequestAction{},
		CreatedAt:      r.CreatedAt,
	}
}
