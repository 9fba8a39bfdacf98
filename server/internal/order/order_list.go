package order

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/money"
	"ulofix/server/internal/user"
)

const (
	orderSummaryColumns = `orders.*, material_requests.title, material_requests.area_name, supplier_quotes.total_kobo,
		buyers.name AS buyer_name, coalesce(professional_profiles.business_name, '') AS supplier_name`

	orderSummaryJoins = `JOIN material_requests ON material_requests.id = orders.request_id
		JOIN supplier_quotes ON supplier_quotes.id = orders.supplier_quote_id
		JOIN users AS buyers ON buyers.id = orders.buyer_id
		LEFT JOIN professional_profiles ON professional_profiles.user_id = orders.supplier_id AND professional_profiles.kind = 'supplier'`

	isUnsettledCondition = "orders.status IN ('pending_payment', 'paid', 'dispatched', 'delivered', 'disputed')"
	isFundedCondition    = "orders.status NOT IN ('pending_payment', 'expired')"

	// isVisibleToClientCondition matches the orders in which Order.getAccess puts @user_id on the buying side.
	isVisibleToClientCondition = `orders.id = ANY(ARRAY(
		SELECT id FROM orders WHERE buyer_id = @user_id AND job_id IS NULL
		UNION ALL SELECT orders.id FROM jobs JOIN orders ON orders.job_id = jobs.id WHERE jobs.occupant_id = @user_id
		UNION ALL SELECT orders.id FROM property_access JOIN orders USING (property_id) WHERE property_access.user_id = @user_id
		UNION ALL SELECT order_id FROM material_requests WHERE buyer_id = @user_id AND is_delivered_to_job AND order_id IS NOT NULL))`
)

type orderSummaryRow struct {
	Order
	Title        string
	AreaName     string
	TotalKobo    money.Kobo
	BuyerName    string
	SupplierName string
}

var orderKeyset = database.Keyset[orderSummaryRow, time.Time]{
	KeyColumn:   "orders.created_at",
	IDColumn:    "orders.id",
	Descending:  true,
	GetPosition: func(row orderSummaryRow) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
}

// ListOrders returns the orders of userID on one side, newest first.
// An expired order is left out, because its request is still there to be ordered again.
func (s *Service) ListOrders(ctx context.Context, userID uuid.UUID, params api.ListOrdersParams) (api.OrderSummaryPage, error) {
	query := filterBySide(queryOrders(s.DB.NewSession(ctx)), userID, lo.FromPtr(params.Side))
	query = filterByState(query, params.State, isUnsettledCondition)
	rows, nextCursor, err := database.FindPage(query, database.NewPageRequest(params.Cursor, params.Limit), orderKeyset)
	items := lo.Map(rows, func(row orderSummaryRow, _ int) api.OrderSummary { return row.toAPI() })
	return api.OrderSummaryPage{Items: items, NextCursor: nextCursor}, err
}

func queryOrders(session *database.Session) *gorm.DB {
	return session.Table("orders").Select(orderSummaryColumns).Joins(orderSummaryJoins)
}

func filterBySide(orders *gorm.DB, userID uuid.UUID, side api.Side) *gorm.DB {
	if side == api.SideProfessional {
		return orders.Where("orders.supplier_id = ?", userID).Where(isFundedCondition)
	}
	return orders.Where(isVisibleToClientCondition, map[string]any{"user_id": userID}).Where("orders.status <> 'expired'")
}

func (r orderSummaryRow) toAPI() api.OrderSummary {
	return api.OrderSummary{
		ID:        r.ID,
		Title:     r.Title,
		Status:    r.Status,
		TotalKobo: r.TotalKobo,
		Buyer:     user.NewPerson(r.BuyerID, r.BuyerName),
		Supplier:  user.NewPerson(r.SupplierID, r.SupplierName),
		AreaName:  r.AreaName,
		CreatedAt: r.CreatedAt,
	}
}
