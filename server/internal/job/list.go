package job

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/media"
)

const (
	isPartySQL = "(positions.is_client OR own_quote.status = 'accepted')"

	ownSummaryColumns = publicSummaryColumns + `,
		CASE WHEN ` + isPartySQL + ` THEN jobs.address END AS address,
		(SELECT label FROM units WHERE id = jobs.unit_id AND ` + isPartySQL + `) AS unit_label,
		coalesce(escrows.amount_kobo, own_quote.total_kobo) AS amount_kobo,
		escrows.status IS NOT DISTINCT FROM 'disputed' AS is_disputed`

	isQuoteActiveSQL = `(quotes.status = 'sent' OR (quotes.status = 'accepted'
		AND (SELECT ` + isHeldSQL + ` FROM jobs WHERE jobs.id = quotes.job_id)))`
)

// ListJobs returns the jobs in which userID is on the client's side or has quoted, newest first.
func (s *Service) ListJobs(ctx context.Context, userID uuid.UUID, params api.ListJobsParams) (api.JobSummaryPage, error) {
	return listOwnJobs(s.DB.NewSession(ctx), s.Signer, userID, params)
}

// ListActiveJobs returns the newest limit unfinished jobs of userID on side.
func ListActiveJobs(session *database.Session, signer *media.Signer, userID uuid.UUID, side api.Side, limit int) ([]api.JobSummary, error) {
	page, err := listOwnJobs(session, signer, userID, api.ListJobsParams{Side: &side, State: new(api.ListStateActive), Limit: &limit})
	return page.Items, err
}

func listOwnJobs(session *database.Session, signer *media.Signer, userID uuid.UUID, params api.ListJobsParams) (api.JobSummaryPage, error) {
	page := database.NewPageRequest(params.Cursor, params.Limit)
	side := lo.FromPtr(params.Side)
	// A match with these filters would tell an artisan where a job is.
	if params.PropertyID != nil || params.UnitID != nil {
		side = api.SideClient
	}
	var branches []*gorm.DB
	if side != api.SideProfessional {
		branches = append(branches,
			selectClientPositions(session, params, page).Where("jobs.occupant_id = ?", userID),
			selectPortfolioPositions(session, userID, params, page))
	}
	if side != api.SideClient {
		branches = append(branches, selectQuotedPositions(session, userID, params.State, page))
	}

	query := joinSummaries(session, userID, branches...).
		Select(ownSummaryColumns).
		Joins("LEFT JOIN escrows ON escrows.id = jobs.escrow_id AND " + isPartySQL)
	rows, nextCursor, err := findSummaryRows(query, page)
	items := lo.Map(rows, func(row summaryRow, _ int) api.JobSummary { return row.toAPI(signer) })
	return api.JobSummaryPage{Items: items, NextCursor: nextCursor}, err
}

func selectClientPositions(session *database.Session, params api.ListJobsParams, page database.PageRequest) *gorm.DB {
	query := filterByState(selectJobPositions(session, api.SideClient, page), params.State, isActiveSQL)
	if params.PropertyID != nil {
		query = query.Where("jobs.property_id = ?", params.PropertyID)
	}
	if params.UnitID != nil {
		query = query.Where("jobs.unit_id = ?", params.UnitID)
	}
	return query
}

// selectPortfolioPositions reads at most one page from each property, however long its history is.
func selectPortfolioPositions(session *database.Session, userID uuid.UUID, params api.ListJobsParams, page database.PageRequest) *gorm.DB {
	propertyPositions := selectClientPositions(session, params, page).Where("jobs.property_id = property_access.property_id")
	query := session.Table("property_access").Where("property_access.user_id = ?", userID)
	if params.PropertyID != nil {
		query = query.Where("property_access.property_id = ?", params.PropertyID)
	}
	return mergeLatestPositions(query, propertyPositions, page)
}

// selectQuotedPositions lists each job at the time of the artisan's latest quote on it.
func selectQuotedPositions(session *database.Session, artisanID uuid.UUID, state *api.ListState, page database.PageRequest) *gorm.DB {
	query := session.Table("quotes").
		Select("quotes.created_at AS listed_at, quotes.job_id, false AS is_client").
		Where(`quotes.artisan_id = ? AND (quotes.status IN ('sent', 'accepted') OR quotes.created_at = (
			SELECT max(created_at) FROM quotes AS own WHERE own.job_id = quotes.job_id AND own.artisan_id = quotes.artisan_id))`, artisanID)
	return database.LimitToPage(filterByState(query, state, isQuoteActiveSQL), page, buildSummaryKeyset("quotes.created_at", "quotes.job_id"))
}

func filterByState(query *gorm.DB, state *api.ListState, isActiveCondition string) *gorm.DB {
	switch lo.FromPtr(state) {
	case api.ListStateActive:
		return query.Where(isActiveCondition)
	case api.ListStateFinished:
		return query.Where("NOT " + isActiveCondition)
	default:
		return query
	}
}
