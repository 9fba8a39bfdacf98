package job

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/geo"
	"ulofix/server/internal/professional"
)

// ListNearbyJobs returns the open jobs matched to userID, newest first: those in their trades that
// are within their radius or that invited them. It is empty unless they are a verified artisan.
func (s *Service) ListNearbyJobs(ctx context.Context, userID uuid.UUID, params api.ListNearbyJobsParams) (api.JobSummaryPage, error) {
	session := s.DB.NewSession(ctx)
	profile, isVerified, err := professional.FindVerifiedProfile(session, userID, api.ProfessionalKindArtisan)
	if !isVerified {
		return api.JobSummaryPage{Items: []api.JobSummary{}}, err
	}
	trades := profile.Trades
	if params.Category != nil {
		trades = lo.Intersect(trades, database.TextArray[api.Trade]{*params.Category})
	}

	// As one OR, the invitations would keep jobs_open_index from filtering by lat and lng.
	page := database.NewPageRequest(params.Cursor, params.Limit)
	query := joinSummaries(session, userID,
		selectServiceAreaPositions(session, profile, trades, page),
		selectQuotablePositions(session, userID, page).
			Where("jobs.id = ANY(ARRAY(SELECT job_id FROM job_invitations WHERE artisan_id = ?)) AND jobs.category = ANY(?)", userID, trades),
	).Select(publicSummaryColumns + ", jobs.lat, jobs.lng, own_quote.total_kobo AS amount_kobo")

	rows, nextCursor, err := findSummaryRows(query, page)
	items := lo.Map(rows, func(row summaryRow, _ int) api.JobSummary {
		row.DistanceKm = new(geo.CalculateApproximateDistanceKm(profile.GetPoint(), geo.Point{Lat: row.Lat, Lng: row.Lng}))
		return row.toAPI(s.Signer)
	})
	return api.JobSummaryPage{Items: items, NextCursor: nextCursor}, err
}

// selectQuotablePositions leaves out the jobs in which artisanID is on the client's side.
func selectQuotablePositions(session *database.Session, artisanID uuid.UUID, page database.PageRequest) *gorm.DB {
	return selectJobPositions(session, api.SideProfessional, page).
		Where(isOpenSQL+" AND jobs.occupant_id IS DISTINCT FROM ?", artisanID).
		Where("(jobs.property_id IN (SELECT property_id FROM property_access WHERE user_id = ?)) IS NOT TRUE", artisanID)
}

// selectServiceAreaPositions merges one page from each band and trade, which is one range of jobs_open_index.
func selectServiceAreaPositions(session *database.Session, profile *professional.Profile, trades database.TextArray[api.Trade], page database.PageRequest) *gorm.DB {
	box := profile.GetBoundingBox()
	positions := selectQuotablePositions(session, profile.UserID, page).
		Where("get_latitude_band(jobs.lat) = band AND jobs.category = trade").
		Where("jobs.lat BETWEEN ? AND ? AND jobs.lng BETWEEN ? AND ?", box.MinLat, box.MaxLat, box.MinLng, box.MaxLng).
		Where("matching_distance_km(?, ?, jobs.lat, jobs.lng, jobs.created_at < ?) <= ?",
			profile.Lat, profile.Lng, profile.AreaChangedAt, float64(profile.RadiusKm))
	ranges := session.Table("generate_series(get_latitude_band(?), get_latitude_band(?)) AS band", box.MinLat, box.MaxLat).
		Joins("CROSS JOIN unnest(CAST(? AS text[])) AS trade", trades)
	return mergeLatestPositions(ranges, positions, page)
}
