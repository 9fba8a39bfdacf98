package professional

import (
	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/user"
)

// SummaryColumns selects a Summary in a query that joins professional_profiles and users.
const SummaryColumns = `
	professional_profiles.user_id AS professional_id,
	professional_profiles.kind AS professional_kind,
	coalesce(professional_profiles.business_name, users.name) AS professional_name,
	professional_profiles.trades AS professional_trades,
	professional_profiles.area_name AS professional_area_name,
	professional_profiles.verification AS professional_verification,
	professional_profiles.star_total AS professional_star_total,
	professional_profiles.rating_count AS professional_rating_count,
	professional_profiles.completed_count AS professional_completed_count`

// Summary is the public part of a profile. The prefix lets any other row embed it.
type Summary struct {
	ProfessionalID             uuid.UUID
	ProfessionalKind           api.ProfessionalKind
	ProfessionalName           string
	ProfessionalTrades         database.TextArray[api.Trade]
	ProfessionalAreaName       string
	ProfessionalVerification   api.Verification
	ProfessionalStarTotal      int
	ProfessionalRatingCount    int
	ProfessionalCompletedCount int
}

// ToAPI returns the professional as other users see them.
func (s Summary) ToAPI() api.ProfessionalSummary {
	return api.ProfessionalSummary{
		UserID:         s.ProfessionalID,
		Kind:           s.ProfessionalKind,
		Name:           user.NewPerson(s.ProfessionalID, s.ProfessionalName).Name,
		Trades:         s.ProfessionalTrades,
		AreaName:       s.ProfessionalAreaName,
		IsVerified:     s.ProfessionalVerification == api.VerificationVerified,
		RatingAvg:      calculateRatingAverage(s.ProfessionalStarTotal, s.ProfessionalRatingCount),
		RatingCount:    s.ProfessionalRatingCount,
		CompletedCount: s.ProfessionalCompletedCount,
	}
}
