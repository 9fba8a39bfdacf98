package property

import (
	"context"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/database"
)

// Arrears are counted on archived properties too, because they outlive the lease.
const summarizePortfolioSQL = `
	WITH visible AS (
		SELECT array_agg(id) AS ids, array_agg(id) FILTER (WHERE archived_at IS NULL) AS current_ids
		FROM properties WHERE id = ANY(` + VisibleIDsSQL + `)
	)
	SELECT cardinality(current_ids) AS property_count,
		(SELECT count(*) FROM units WHERE property_id = ANY(current_ids) AND archived_at IS NULL) AS unit_count,
		lease_totals.*
	FROM visible, LATERAL (
		SELECT count(*) FILTER (WHERE is_lease_current(leases, @today)) AS occupied_unit_count,
			count(*) FILTER (WHERE is_lease_expiring(leases, @today)) AS expiring_lease_count,
			count(*) FILTER (WHERE unpaid_from <= @today) AS arrears_lease_count,
			CAST(sum(calculate_arrears(leases, @today)) AS bigint) AS arrears_kobo
		FROM leases WHERE property_id = ANY(ids)
	) AS lease_totals`

// SummarizePortfolio totals the properties that userID may see, in one statement.
func SummarizePortfolio(session *database.Session, userID uuid.UUID) (api.PortfolioSummary, error) {
	var summary api.PortfolioSummary
	err := session.Raw(summarizePortfolioSQL, map[string]any{"user_id": userID, "today": session.GetToday()}).Take(&summary).Error
	return summary, err
}

// GetPortfolioSummary is SummarizePortfolio in a session of its own.
func (s *Service) GetPortfolioSummary(ctx context.Context, userID uuid.UUID) (api.PortfolioSummary, error) {
	return SummarizePortfolio(s.DB.NewSession(ctx), userID)
}
