package professional

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/geo"
	"ulofix/server/internal/media"
	"ulofix/server/internal/ratelimit"
	"ulofix/server/internal/user"
)

var (
	errTradesRequired       = apperror.NewInvalidField("trades_required", "trades", "Choose at least one trade.")
	errBusinessNameRequired = apperror.NewInvalidField("business_name_required", "business_name", "Enter your business name.")
	errDocumentsRequired    = apperror.NewInvalidField("documents_required", "document_ids", "Add a photo of your ID.")
	errOutsideNigeria       = apperror.NewInvalidField("location_outside_nigeria", "lat", "Choose a location in Nigeria.")
)

// serviceAreaChangeLimit stops a professional from moving their base around to read every feed.
var serviceAreaChangeLimit = ratelimit.Limit{
	Name:          "service_area_change",
	MaxAttempts:   10,
	Window:        24 * time.Hour,
	ExceededError: apperror.NewRateLimited("too_many_service_area_changes", "You can change your service area 10 times a day. Try again tomorrow."),
}

// SaveProfile creates or changes a profile of userID, and gives them the role of the same name.
// New documents, a new business name, or any documents after a rejection put the profile in the verification queue.
func (s *Service) SaveProfile(ctx context.Context, userID uuid.UUID, kind api.ProfessionalKind, request api.SaveProfessionalProfileRequest) (api.ProfessionalProfile, error) {
	requested, err := buildProfile(userID, kind, request)
	if err != nil {
		return api.ProfessionalProfile{}, err
	}
	saved, err := database.RunCommand(ctx, s.DB, func(tx *database.Session) (*Profile, error) {
		if _, err := user.LockActiveUser(tx, userID); err != nil {
			return nil, err
		}
		if err := storeProfile(tx, requested); err != nil {
			return nil, err
		}
		return database.GetRow[Profile](selectProfile(tx, userID, kind), ErrNotFound)
	})
	if err != nil {
		return api.ProfessionalProfile{}, err
	}
	return saved.ToAPI(s.Signer), nil
}

func buildProfile(userID uuid.UUID, kind api.ProfessionalKind, request api.SaveProfessionalProfileRequest) (Profile, error) {
	profile := Profile{
		UserID:      userID,
		Kind:        kind,
		Lat:         request.Lat,
		Lng:         request.Lng,
		RadiusKm:    request.RadiusKm,
		DocumentIDs: lo.Uniq(lo.FromPtr(request.DocumentIDs)),
	}
	if kind == api.ProfessionalKindArtisan {
		profile.Trades = lo.Uniq(lo.FromPtr(request.Trades))
	} else {
		profile.BusinessName = lo.EmptyableToPtr(strings.TrimSpace(lo.FromPtr(request.BusinessName)))
	}

	switch {
	case kind == api.ProfessionalKindArtisan && len(profile.Trades) == 0:
		return Profile{}, errTradesRequired
	case kind == api.ProfessionalKindSupplier && profile.BusinessName == nil:
		return Profile{}, errBusinessNameRequired
	case !geo.IsInNigeria(profile.GetPoint()):
		return Profile{}, errOutsideNigeria
	}
	profile.AreaName = geo.FormatAreaName(profile.GetPoint())
	return profile, nil
}

func storeProfile(tx *database.Session, requested Profile) error {
	stored, found, err := database.FindRow[Profile](selectProfile(tx, requested.UserID, requested.Kind))
	if err != nil {
		return err
	}
	if !found {
		return createProfile(tx, requested)
	}
	if err := changeDetails(tx, *stored, requested); err != nil {
		return err
	}
	if isNameChanged(lo.FromPtr(stored.BusinessName), lo.FromPtr(requested.BusinessName)) {
		if err := recordNameChange(tx, *stored); err != nil {
			return err
		}
	}
	return resubmitDocuments(tx, *stored, requested.DocumentIDs)
}

func createProfile(tx *database.Session, profile Profile) error {
	if len(profile.DocumentIDs) == 0 {
		return errDocumentsRequired
	}
	if err := attachDocuments(tx, profile.UserID, profile.DocumentIDs); err != nil {
		return err
	}
	profile.Verification = api.VerificationPending
	profile.SubmittedAt = tx.Now
	if err := tx.Create(&profile).Error; err != nil {
		return fmt.Errorf("create %s profile of user %s: %w", profile.Kind, profile.UserID, err)
	}
	return user.AddRole(tx, profile.UserID, api.Role(profile.Kind))
}

func changeDetails(tx *database.Session, stored, requested Profile) error {
	if stored.GetPoint() != requested.GetPoint() || stored.RadiusKm != requested.RadiusKm {
		if err := serviceAreaChangeLimit.RecordAttempt(tx, stored.UserID.String()); err != nil {
			return err
		}
		stored.AreaChangedAt = &tx.Now
	}
	return updateProfile(tx, stored.UserID, stored.Kind, map[string]any{
		"trades":          requested.Trades,
		"business_name":   requested.BusinessName,
		"lat":             requested.Lat,
		"lng":             requested.Lng,
		"area_name":       requested.AreaName,
		"radius_km":       requested.RadiusKm,
		"area_changed_at": stored.AreaChangedAt,
	})
}

func resubmitDocuments(tx *database.Session, stored Profile, documentIDs database.UUIDArray) error {
	isUnchanged := slices.Equal(stored.DocumentIDs, documentIDs) && stored.Verification != api.VerificationRejected
	if len(documentIDs) == 0 || isUnchanged {
		return nil
	}
	if err := attachDocuments(tx, stored.UserID, documentIDs); err != nil {
		return err
	}
	err := updateProfile(tx, stored.UserID, stored.Kind, map[string]any{
		"document_ids":     documentIDs,
		"verification":     api.VerificationPending,
		"rejection_reason": nil,
		"submitted_at":     tx.Now,
	})
	if err != nil {
		return err
	}
	return detachReplacedDocuments(tx, stored)
}

func attachDocuments(tx *database.Session, userID uuid.UUID, documentIDs []uuid.UUID) error {
	return media.AttachMedia(tx, userID, api.MediaPurposeIDDocument, "document_ids", documentIDs...)
}

// detachReplacedDocuments keeps a document that either of the user's profiles still refers to.
func detachReplacedDocuments(tx *database.Session, previous Profile) error {
	var currentIDs []uuid.UUID
	err := tx.Raw("SELECT unnest(document_ids) FROM professional_profiles WHERE user_id = ?", previous.UserID).Scan(&currentIDs).Error
	if err != nil {
		return fmt.Errorf("list documents of user %s: %w", previous.UserID, err)
	}
	return media.DetachMedia(tx, lo.Without(previous.DocumentIDs, currentIDs...))
}
