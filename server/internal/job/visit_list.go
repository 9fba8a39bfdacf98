package job

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/user"
)

type visitRow struct {
	Visit
	JobTitle     string
	ProposerName string
}

// ListUpcomingVisits returns the next limit agreed visits of the jobs that userID is on side of.
func ListUpcomingVisits(session *database.Session, userID uuid.UUID, side api.Side, limit int) ([]api.Visit, error) {
	isOwnJobSQL := lo.Ternary(side == api.SideProfessional, isActiveArtisanJobSQL, isActiveClientJobSQL)
	query := session.Where(isOwnJobSQL, map[string]any{"user_id": userID}).
		Where("visits.status = 'accepted' AND visits.ends_at > ?", session.Now).
		Limit(limit)
	return findVisits(query, side, session.Now)
}

func (v *View) listVisits(session *database.Session) ([]api.Visit, error) {
	if v.funding == nil || v.funding.VisitCount == 0 {
		return []api.Visit{}, nil
	}
	return findVisits(session.Where("visits.job_id = ?", v.ID), v.getSide(), session.Now)
}

func findVisits(query *gorm.DB, viewerSide api.Side, now time.Time) ([]api.Visit, error) {
	var rows []visitRow
	err := query.Table("visits").
		Select("visits.*, jobs.title AS job_title, users.name AS proposer_name").
		Joins("JOIN jobs ON jobs.id = visits.job_id JOIN users ON users.id = visits.proposer_id").
		Order("visits.starts_at, visits.created_at").
		Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list visits: %w", err)
	}
	return lo.Map(rows, func(row visitRow, _ int) api.Visit {
		return api.Visit{
			ID:        row.ID,
			JobID:     row.JobID,
			JobTitle:  row.JobTitle,
			StartsAt:  row.StartsAt,
			EndsAt:    row.EndsAt,
			Status:    row.Status,
			Proposer:  user.NewPerson(row.ProposerID, row.ProposerName),
			CanAccept: row.authorizeAcceptance(viewerSide, now) == nil,
		}
	}), nil
}
