package professional

import (
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/geo"
	"ulofix/server/internal/media"
)

var (
	// ErrNotFound reports a profile that is absent or not visible to the caller.
	ErrNotFound = apperror.NewNotFound("professional_not_found", "We could not find that professional.")
	// ErrNotVerified reports a user with no verified profile of the kind that a command needs.
	ErrNotVerified = apperror.NewForbidden("not_verified", "Only verified professionals can do this.")
)

// Profile is a user's record as an artisan or as a supplier.
type Profile struct {
	UserID          uuid.UUID            `gorm:"primaryKey"`
	Kind            api.ProfessionalKind `gorm:"primaryKey"`
	Trades          database.TextArray[api.Trade]
	BusinessName    *string
	Lat             float64
	Lng             float64
	AreaName        string
	RadiusKm        int
	Verification    api.Verification
	RejectionReason *string
	DocumentIDs     database.UUIDArray `gorm:"column:document_ids"`
	StarTotal       int
	RatingCount     int
	CompletedCount  int
	SubmittedAt     time.Time
	// AreaChangedAt is nil until the base or the radius first changes.
	AreaChangedAt *time.Time
}

// TableName implements GORM's Tabler.
func (Profile) TableName() string { return "professional_profiles" }

// GetPoint returns the centre of the service area.
func (p Profile) GetPoint() geo.Point { return geo.Point{Lat: p.Lat, Lng: p.Lng} }

// ToAPI returns the profile with its ID documents, which only its owner and admins may see.
func (p Profile) ToAPI(signer *media.Signer) api.ProfessionalProfile {
	return api.ProfessionalProfile{
		Kind:            p.Kind,
		Trades:          p.Trades,
		BusinessName:    p.BusinessName,
		Lat:             p.Lat,
		Lng:             p.Lng,
		AreaName:        p.AreaName,
		RadiusKm:        p.RadiusKm,
		Verification:    p.Verification,
		RejectionReason: p.RejectionReason,
		Documents:       signer.SignMediaList(p.DocumentIDs),
		RatingAvg:       calculateRatingAverage(p.StarTotal, p.RatingCount),
		RatingCount:     p.RatingCount,
	}
}

// FindVerifiedProfile returns the profile of userID, if it exists and is verified.
func FindVerifiedProfile(session *database.Session, userID uuid.UUID, kind api.ProfessionalKind) (*Profile, bool, error) {
	return database.FindRow[Profile](selectProfile(session, userID, kind).Where("verification = 'verified'"))
}

// LockVerifiedProfile returns the verified profile of userID, or ErrNotVerified.
// A concurrent revocation waits until tx ends, and then sees what tx wrote.
func LockVerifiedProfile(tx *database.Session, userID uuid.UUID, kind api.ProfessionalKind) (*Profile, error) {
	query := selectProfile(tx, userID, kind).Clauses(database.ForShare).Where("verification = 'verified'")
	return database.GetRow[Profile](query, ErrNotVerified)
}

// RecordCompletion adds one to the professional's completed jobs or orders.
func RecordCompletion(tx *database.Session, userID uuid.UUID, kind api.ProfessionalKind) error {
	return updateProfile(tx, userID, kind, map[string]any{"completed_count": gorm.Expr("completed_count + 1")})
}

// RecordRating adds a review's stars to the professional's average.
func RecordRating(tx *database.Session, userID uuid.UUID, kind api.ProfessionalKind, stars int) error {
	return updateProfile(tx, userID, kind, map[string]any{
		"star_total":   gorm.Expr("star_total + ?", stars),
		"rating_count": gorm.Expr("rating_count + 1"),
	})
}

func selectProfile(session *database.Session, userID uuid.UUID, kind api.ProfessionalKind) *gorm.DB {
	return session.Model(&Profile{}).Where("professional_profiles.user_id = ? AND professional_profiles.kind = ?", userID, kind)
}

func updateProfile(tx *database.Session, userID uuid.UUID, kind api.ProfessionalKind, columns map[string]any) error {
	if err := selectProfile(tx, userID, kind).Updates(columns).Error; err != nil {
		return fmt.Errorf("update %s profile of user %s: %w", kind, userID, err)
	}
	return nil
}

// calculateRatingAverage rounds to two decimals. It is zero before the first review.
func calculateRatingAverage(starTotal, ratingCount int) float64 {
	if ratingCount == 0 {
		return 0
	}
	return math.Round(100*float64(starTotal)/float64(ratingCount)) / 100
}
