package order

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/geo"
	"ulofix/server/internal/professional"
)

const (
	isOpenCondition = "material_requests.status IN ('open', 'quoted')"

	requestSummaryColumns = `material_requests.id, title, jsonb_array_length(material_requests.items) AS item_count,
		material_requests.status, area_name, lat, lng, quote_count, material_requests.created_at`

	ownQuoteStatusColumn = `(SELECT status FROM supplier_quotes WHERE request_id = material_requests.id AND supplier_id = ?
		ORDER BY supplier_quotes.created_at DESC LIMIT 1) AS own_quote_status`

	isLatestQuoteCondition = `NOT EXISTS (SELECT FROM supplier_quotes AS later
		WHERE later.request_id = supplier_quotes.request_id AND later.supplier_id = supplier_quotes.supplier_id
			AND later.created_at > supplier_quotes.created_at)`
)

type requestSummaryRow struct {
	api.MaterialRequestSummary
	geo.Point
	QuoteID  uuid.UUID
	QuotedAt time.Time
}

type requestKeyset = database.Keyset[requestSummaryRow, time.Time]

var (
	byCreationTime = requestKeyset{
		KeyColumn:   "material_requests.created_at",
		IDColumn:    "material_requests.id",
		Descending:  true,
		GetPosition: func(row requestSummaryRow) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
	}
	byQuoteTime = requestKeyset{
		KeyColumn:   "supplier_quotes.created_at",
		IDColumn:    "supplier_quotes.id",
		Descending:  true,
		GetPosition: func(row requestSummaryRow) (time.Time, uuid.UUID) { return row.QuotedAt, row.QuoteID },
	}
)

// ListRequests returns the requests that userID made, or on the professional side those that they quoted on.
func (s *Service) ListRequests(ctx context.Context, userID uuid.UUID, params api.ListMaterialRequestsParams) (api.MaterialRequestSummaryPage, error) {
	requests := s.DB.NewSession(ctx).Table("material_requests")
	page := database.NewPageRequest(params.Cursor, params.Limit)
	if lo.FromPtr(params.Side) != api.SideProfessional {
		query := requests.Select(requestSummaryColumns).Where("buyer_id = ?", userID)
		return findRequestPage(filterByState(query, params.State, isOpenCondition), page, byCreationTime, nil)
	}
	query := requests.
		Select(requestSummaryColumns+", supplier_quotes.status AS own_quote_status, supplier_quotes.id AS quote_id, supplier_quotes.created_at AS quoted_at").
		Joins("JOIN supplier_quotes ON request_id = material_requests.id").
		Where("supplier_id = ?", userID).Where(isLatestQuoteCondition)
	return findRequestPage(filterByState(query, params.State, "supplier_quotes.status = 'sent'"), page, byQuoteTime, nil)
}

// ListNearbyRequests returns the open requests that supplierID can deliver to or was invited to, newest first.
// It is empty unless they are verified.
func (s *Service) ListNearbyRequests(ctx context.Context, supplierID uuid.UUID, params api.ListNearbyMaterialRequestsParams) (api.MaterialRequestSummaryPage, error) {
	session := s.DB.NewSession(ctx)
	profile, isVerified, err := professional.FindVerifiedProfile(session, supplierID, api.ProfessionalKindSupplier)
	if !isVerified {
		return api.MaterialRequestSummaryPage{Items: []api.MaterialRequestSummary{}}, err
	}
	page := database.NewPageRequest(params.Cursor, params.Limit)
	query := queryNearbyRequests(session, profile, page).Select(requestSummaryColumns+", "+ownQuoteStatusColumn, supplierID)
	return findRequestPage(query, page, byCreationTime, new(profile.GetPoint()))
}

// queryNearbyRequests is a UNION, because an OR would keep the index from filtering by lat and lng.
func queryNearbyRequests(session *database.Session, supplier *professional.Profile, page database.PageRequest) *gorm.DB {
	queryOpenRequests := func() *gorm.DB {
		return database.LimitToPage(session.Table("material_requests").Where(isOpenCondition).Where("buyer_id <> ?", supplier.UserID), page, byCreationTime)
	}
	box := supplier.GetBoundingBox()
	isInRange := gorm.Expr("matching_distance_km(?, ?, lat, lng, is_delivered_to_job OR created_at < ?) <= ?",
		supplier.Lat, supplier.Lng, supplier.AreaChangedAt, supplier.RadiusKm)
	inRange := queryOpenRequests().Where("lat BETWEEN ? AND ? AND lng BETWEEN ? AND ? AND ?", box.MinLat, box.MaxLat, box.MinLng, box.MaxLng, isInRange)
	invited := queryOpenRequests().Where("id = ANY(ARRAY(SELECT request_id FROM supplier_invitations WHERE supplier_id = ?)) AND NOT ?", supplier.UserID, isInRange)
	return session.Table("((?) UNION ALL (?)) AS material_requests", inRange, invited)
}

// findRequestPage adds to each request its distance from supplierPoint, unless that is nil.
func findRequestPage(query *gorm.DB, page database.PageRequest, keyset requestKeyset, supplierPoint *geo.Point) (api.MaterialRequestSummaryPage, error) {
	rows, nextCursor, err := database.FindPage(query, page, keyset)
	items := lo.Map(rows, func(row requestSummaryRow, _ int) api.MaterialRequestSummary {
		if supplierPoint != nil {
			row.DistanceKm = new(geo.CalculateApproximateDistanceKm(*supplierPoint, row.Point))
		}
		return row.MaterialRequestSummary
	})
	return api.MaterialRequestSummaryPage{Items: items, NextCursor: nextCursor}, err
}

func filterByState(query *gorm.DB, state *api.ListState, isActiveCondition string) *gorm.DB {
	switch lo.FromPtr(state) {
	case api.ListStateActive:
		return query.Where(isActiveCondition)
	case api.ListStateFinished:
		return query.Not(isActiveCondition)
	}
	return query
}
