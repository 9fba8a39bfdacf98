package professional

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
)

var errOwnProfile = apperror.NewInvalid("own_profile", "You cannot save your own profile.")

type favourite struct {
	UserID    uuid.UUID
	SubjectID uuid.UUID
	Kind      api.ProfessionalKind
	CreatedAt time.Time
}

type favouriteRow struct {
	Summary
	CreatedAt time.Time
}

// IsFavourite reports whether userID has saved the professional subjectID.
func IsFavourite(session *database.Session, userID, subjectID uuid.UUID, kind api.ProfessionalKind) (bool, error) {
	_, found, err := database.FindRow[favourite](selectFavourite(session, userID, subjectID, kind))
	return found, err
}

// AddFavourite saves the professional subjectID for userID. Saving them again changes nothing.
func (s *Service) AddFavourite(ctx context.Context, userID, subjectID uuid.UUID, kind api.ProfessionalKind) error {
	if userID == subjectID {
		return errOwnProfile
	}
	session := s.DB.NewSession(ctx)
	if _, err := getPublicProfile(session, subjectID, kind); err != nil {
		return err
	}
	err := session.Clauses(clause.OnConflict{DoNothing: true}).Create(&favourite{UserID: userID, SubjectID: subjectID, Kind: kind}).Error
	if err != nil {
		return fmt.Errorf("add favourite %s of user %s: %w", subjectID, userID, err)
	}
	return nil
}

// RemoveFavourite reverses AddFavourite. Removing an absent favourite changes nothing.
func (s *Service) RemoveFavourite(ctx context.Context, userID, subjectID uuid.UUID, kind api.ProfessionalKind) error {
	return selectFavourite(s.DB.NewSession(ctx), userID, subjectID, kind).Delete(&favourite{}).Error
}

// ListFavourites returns the professionals that userID saved, latest first.
func (s *Service) ListFavourites(ctx context.Context, userID uuid.UUID, params api.ListFavouritesParams) (api.ProfessionalSummaryPage, error) {
	query := s.DB.NewSession(ctx).Table("favourites").
		Select(SummaryColumns+", favourites.created_at").
		Joins("JOIN professional_profiles ON (professional_profiles.user_id, professional_profiles.kind) = (subject_id, favourites.kind)").
		Joins(joinUnerasedUser).
		Where("favourites.user_id = ?", userID)
	if params.Kind != nil {
		query = query.Where("favourites.kind = ?", *params.Kind)
	}
	rows, nextCursor, err := database.FindPage(query, database.NewPageRequest(params.Cursor, params.Limit), database.Keyset[favouriteRow, time.Time]{
		KeyColumn:   "favourites.created_at",
		IDColumn:    "subject_id",
		Descending:  true,
		GetPosition: func(row favouriteRow) (time.Time, uuid.UUID) { return row.CreatedAt, row.ProfessionalID },
	})
	items := lo.Map(rows, func(row favouriteRow, _ int) api.ProfessionalSummary { return row.ToAPI() })
	return api.ProfessionalSummaryPage{Items: items, NextCursor: nextCursor}, err
}

func selectFavourite(session *database.Session, userID, subjectID uuid.UUID, kind api.ProfessionalKind) *gorm.DB {
	return session.Where("user_id = ? AND subject_id = ? AND kind = ?", userID, subjectID, kind)
}
