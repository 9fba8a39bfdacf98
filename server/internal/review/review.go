package review

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/user"
)

// Review is one side's rating of the other, for the job or order that EscrowID paid for.
type Review struct {
	ID           uuid.UUID
	EscrowID     uuid.UUID
	ReviewerID   uuid.UUID
	ReviewerSide api.Side
	SubjectID    uuid.UUID
	// SubjectKind is nil when the subject is the client.
	SubjectKind *api.ProfessionalKind
	Stars       int
	Text        string
	CreatedAt   time.Time
	// ReviewerName is read from users.
	ReviewerName string `gorm:"->"`
}

// ListEscrowReviews returns the reviews of the job or order that escrowID paid for, oldest first.
func ListEscrowReviews(session *database.Session, escrowID uuid.UUID) ([]api.Review, error) {
	reviews, err := listReviews(session, escrowID)
	return lo.Map(reviews, func(review Review, _ int) api.Review { return review.toAPI() }), err
}

func listReviews(session *database.Session, escrowID uuid.UUID) ([]Review, error) {
	var reviews []Review
	err := session.Raw(`
		SELECT reviews.*, users.name AS reviewer_name FROM reviews JOIN users ON users.id = reviewer_id
		WHERE escrow_id = ? ORDER BY reviews.created_at`, escrowID).Find(&reviews).Error
	if err != nil {
		return nil, fmt.Errorf("list reviews of escrow %s: %w", escrowID, err)
	}
	return reviews, nil
}

func (r Review) toAPI() api.Review {
	return api.Review{
		ID:        r.ID,
		Reviewer:  user.NewPerson(r.ReviewerID, r.ReviewerName),
		SubjectID: r.SubjectID,
		Stars:     r.Stars,
		Text:      r.Text,
		CreatedAt: r.CreatedAt,
	}
}
