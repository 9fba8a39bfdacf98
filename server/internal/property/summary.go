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
		SELECT id AS property_id, archived_at IS NOT NULL AS is_archived
		FROM property_access JOIN properties ON id = property_id
		WHERE user_id = @user_id
	)
	SELECT
		(SELECT count(*) FROM visible WHERE NOT is_archived) AS property_count,
		(SELECT count(*) FROM visible JOIN units USING (property_id) WHERE NOT is_archived AND archived_at IS NULL) AS unit_count,
		occupancy.*, arrears.*
	FROM (
		SELECT count(*) FILTER (WHERE is_lease_current(leases, @today)) AS occupied_unit_count,
			count(*) FILTER (WHERE is_lease_expiring(leases, @today)) AS expiring_lease_count
		FROM visible JOIN leases USING (property_id)
		WHERE status <> 'ended'
	) AS occupancy, (
		SELECT count(*) AS arrears_lease_count, CAST(sum(calculate_arrears(leases, @today)) AS bigint) AS arrears_kobo
		FROM visible JOIN leases USING (property_id)
		WHERE unpaid_from <= @today
	) AS arrears`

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
