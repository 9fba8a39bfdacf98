package professional

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/user"
)

const (
	recentReviewCount = 5
	joinUnerasedUser  = "JOIN users ON users.id = professional_profiles.user_id AND users.erased_at IS NULL"
)

type publicProfileRow struct {
	Summary
	RadiusKm    int
	MemberSince time.Time
}

type reviewRow struct {
	ID           uuid.UUID
	ReviewerID   uuid.UUID
	ReviewerName string
	Stars        int
	Text         string
	CreatedAt    time.Time
}

// GetProfessional returns the public profile of subjectID. It holds no contact detail or exact location.
func (s *Service) GetProfessional(ctx context.Context, viewerID, subjectID uuid.UUID, kind api.ProfessionalKind) (api.ProfessionalDetail, error) {
	session := s.DB.NewSession(ctx)
	profile, err := getPublicProfile(session, subjectID, kind)
	if err != nil {
		return api.ProfessionalDetail{}, err
	}
	isFavourite, err := IsFavourite(session, viewerID, subjectID, kind)
	if err != nil {
		return api.ProfessionalDetail{}, err
	}
	reviews, err := findReviewPage(session, subjectID, kind, database.PageRequest{Limit: recentReviewCount})
	return api.ProfessionalDetail{
		Professional:  profile.ToAPI(),
		RadiusKm:      profile.RadiusKm,
		MemberSince:   profile.MemberSince,
		IsFavourite:   isFavourite,
		RecentReviews: reviews.Items,
	}, err
}

// ListReviews returns the reviews of the professional subjectID, newest first.
func (s *Service) ListReviews(ctx context.Context, subjectID uuid.UUID, kind api.ProfessionalKind, params api.ListProfessionalReviewsParams) (api.ReviewPage, error) {
	session := s.DB.NewSession(ctx)
	if _, err := getPublicProfile(session, subjectID, kind); err != nil {
		return api.ReviewPage{}, err
	}
	return findReviewPage(session, subjectID, kind, database.NewPageRequest(params.Cursor, params.Limit))
}

func getPublicProfile(session *database.Session, subjectID uuid.UUID, kind api.ProfessionalKind) (*publicProfileRow, error) {
	query := selectProfile(session, subjectID, kind).
		Select(SummaryColumns + ", radius_km, users.created_at AS member_since").
		Joins(joinUnerasedUser)
	return database.GetRow[publicProfileRow](query, ErrNotFound)
}

func findReviewPage(session *database.Session, subjectID uuid.UUID, kind api.ProfessionalKind, page database.PageRequest) (api.ReviewPage, error) {
	query := session.Table("reviews").
		Select("reviews.id, reviewer_id, users.name AS reviewer_name, stars, text, reviews.created_at").
		Joins("JOIN users ON users.id = reviewer_id").
		Where("subject_id = ? AND subject_kind = ?", subjectID, kind)
	rows, nextCursor, err := database.FindPage(query, page, database.Keyset[reviewRow, time.Time]{
		KeyColumn:   "reviews.created_at",
		IDColumn:    "reviews.id",
		Descending:  true,
		GetPosition: func(row reviewRow) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
	})
	items := lo.Map(rows, func(row reviewRow, _ int) api.Review {
		return api.Review{
			ID:        row.ID,
			Reviewer:  user.NewPerson(row.ReviewerID, row.ReviewerName),
			SubjectID: subjectID,
			Stars:     row.Stars,
			Text:      row.Text,
			CreatedAt: row.CreatedAt,
		}
	})
	return api.ReviewPage{Items: items, NextCursor: nextCursor}, err
}
