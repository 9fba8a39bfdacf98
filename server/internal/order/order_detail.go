package order

import (
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/geo"
	"ulofix/server/internal/media"
	"ulofix/server/internal/money"
	"ulofix/server/internal/user"
)

const orderDetailColumns = orderSummaryColumns + `, material_requests.address, material_requests.lat, material_requests.lng,
	supplier_quotes.items, supplier_quotes.delivery_kobo, supplier_quotes.delivery_days,
	buyers.phone AS buyer_phone, suppliers.phone AS supplier_phone, escrows.is_paid_by_approver,
	ARRAY(SELECT reviewer_side FROM reviews WHERE escrow_id = escrows.id) AS rated_sides`

type orderDetailRow struct {
	Summary orderSummaryRow `gorm:"embedded"`
	geo.Point
	Address          string
	Items            []api.SupplierQuoteItem `gorm:"serializer:json"`
	DeliveryKobo     money.Kobo
	DeliveryDays     int
	BuyerPhone       string
	SupplierPhone    string
	IsPaidByApprover bool
	RatedSides       database.TextArray[api.Side]
}

// DescribeOrder returns orderID as userID sees it, with no reviews. The supplier sees it only once it is funded.
func DescribeOrder(session *database.Session, signer *media.Signer, userID, orderID uuid.UUID) (api.OrderDetail, error) {
	query := queryOrders(session).Select(orderDetailColumns).
		Joins("JOIN users AS suppliers ON suppliers.id = orders.supplier_id").
		Joins("JOIN escrows ON escrows.id = orders.escrow_id").
		Where("orders.id = ?", orderID)
	row, err := database.GetRow[orderDetailRow](query, errOrderNotFound)
	if err != nil {
		return api.OrderDetail{}, err
	}
	order := row.Summary.Order
	access, err := order.getAccess(session, userID, row.IsPaidByApprover)
	if err != nil {
		return api.OrderDetail{}, err
	}

	detail := row.toAPI(access, signer)
	detail.AllowedActions = order.listAllowedActions(access, row.RatedSides)
	if slices.Contains(detail.AllowedActions, api.OrderActionChat) {
		detail.ThreadID = &order.EscrowID
	}
	detail.Escrow, err = escrow.DescribeEscrow(session, order.EscrowID, userID)
	return detail, err
}

func (r *orderDetailRow) toAPI(access orderAccess, signer *media.Signer) api.OrderDetail {
	order := r.Summary
	return api.OrderDetail{
		ID:                 order.ID,
		Title:              order.Title,
		Status:             order.Status,
		RequestID:          order.RequestID,
		SupplierQuoteID:    order.SupplierQuoteID,
		JobID:              lo.Ternary(access.isSupplier, nil, order.JobID),
		Items:              r.Items,
		DeliveryKobo:       r.DeliveryKobo,
		DeliveryDays:       r.DeliveryDays,
		TotalKobo:          order.TotalKobo,
		AreaName:           order.AreaName,
		Address:            lo.EmptyableToPtr(r.Address),
		Lat:                &r.Lat,
		Lng:                &r.Lng,
		ViewerSide:         access.getSide(),
		Buyer:              user.NewContact(order.BuyerID, order.BuyerName, lo.Ternary(access.isSupplier, r.BuyerPhone, "")),
		Supplier:           user.NewContact(order.SupplierID, order.SupplierName, lo.Ternary(order.isFunded(), r.SupplierPhone, "")),
		DeliveryPhoto:      signer.SignOptionalMedia(order.DeliveryPhotoID),
		CancellationReason: order.CancellationReason,
		Reviews:            []api.Review{},
		DispatchedAt:       order.DispatchedAt,
		DeliveredAt:        order.DeliveredAt,
		CreatedAt:          order.CreatedAt,
	}
}
