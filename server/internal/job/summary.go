package job

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/media"
)

// A list of jobs first finds the positions of one page, each a (listed_at, job_id, is_client) row,
// so that the joins below run once for each listed job.
const (
	publicSummaryColumns = `positions.listed_at, jobs.id, jobs.category, jobs.title, jobs.urgency, jobs.status,
		jobs.area_name, jobs.quote_count, jobs.created_at, jobs.photo_ids[1] AS photo_id,
		own_quote.status AS own_quote_status`

	summaryJoins = `JOIN jobs ON jobs.id = positions.job_id
		LEFT JOIN LATERAL (
			SELECT status, total_kobo FROM quotes
			WHERE NOT positions.is_client AND job_id = jobs.id AND artisan_id = ?
			ORDER BY created_at DESC LIMIT 1
		) AS own_quote ON true`
)

type summaryRow struct {
	api.JobSummary
	ListedAt time.Time
	PhotoID  *uuid.UUID
	Lat      float64
	Lng      float64
}

func buildSummaryKeyset(keyColumn, idColumn string) database.Keyset[summaryRow, time.Time] {
	return database.Keyset[summaryRow, time.Time]{
		KeyColumn:   keyColumn,
		IDColumn:    idColumn,
		Descending:  true,
		GetPosition: func(row summaryRow) (time.Time, uuid.UUID) { return row.ListedAt, row.ID },
	}
}

// selectJobPositions selects one page of positions from the table jobs, for further filtering.
func selectJobPositions(session *database.Session, side api.Side, page database.PageRequest) *gorm.DB {
	columns := fmt.Sprintf("jobs.created_at AS listed_at, jobs.id AS job_id, %t AS is_client", side == api.SideClient)
	return database.LimitToPage(session.Table("jobs").Select(columns), page, buildSummaryKeyset("jobs.created_at", "jobs.id"))
}

// mergeLatestPositions runs positions for each row of query, and keeps one page of all that it selects.
func mergeLatestPositions(query, positions *gorm.DB, page database.PageRequest) *gorm.DB {
	query = query.Select("latest.*").Joins("CROSS JOIN LATERAL (?) AS latest", positions)
	return database.LimitToPage(query, page, buildSummaryKeyset("latest.listed_at", "latest.job_id"))
}

// joinSummaries merges the positions of branches and joins their jobs and the latest quotes of userID.
func joinSummaries(session *database.Session, userID uuid.UUID, branches ...*gorm.DB) *gorm.DB {
	union := strings.Join(slices.Repeat([]string{"(?)"}, len(branches)), " UNION ")
	return session.Table("("+union+") AS positions", lo.ToAnySlice(branches)...).Joins(summaryJoins, userID)
}

func findSummaryRows(query *gorm.DB, page database.PageRequest) ([]summaryRow, *string, error) {
	return database.FindPage(query, page, buildSummaryKeyset("positions.listed_at", "positions.job_id"))
}

func (r summaryRow) toAPI(signer *media.Signer) api.JobSummary {
	if r.PhotoID != nil {
		r.ThumbnailURL = new(signer.SignURL(*r.PhotoID, api.MediaVariantThumbnail))
	}
	return r.JobSummary
}
