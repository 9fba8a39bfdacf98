package media

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/ratelimit"
)

// MaxUploadBytes is the size limit of one image file.
const MaxUploadBytes = 15 << 20

// uploadTimeout replaces the request's shorter one. The app waits longer for an upload,
// and a retry would cost its user the data again.
const uploadTimeout = time.Minute

var errInvalidPurpose = apperror.NewInvalidField("invalid_input", "purpose", "Say whether this is a photo or an ID document.")

var uploadLimit = ratelimit.Limit{
	Name:          "media_upload",
	MaxAttempts:   500,
	Window:        24 * time.Hour,
	ExceededError: apperror.NewRateLimited("too_many_uploads", "You can upload 500 photos a day. Try again tomorrow."),
}

// UploadMedia re-encodes content and stores it as an unattached upload of ownerID.
func (s *Service) UploadMedia(ctx context.Context, ownerID uuid.UUID, purpose api.MediaPurpose, content []byte) (api.Media, error) {
	if !purpose.Valid() {
		return api.Media{}, errInvalidPurpose
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), uploadTimeout)
	defer cancel()
	session := s.DB.NewSession(ctx)
	if err := uploadLimit.RecordAttempt(session, ownerID.String()); err != nil {
		return api.Media{}, err
	}
	contentByVariant, err := convertImage(ctx, content)
	if err != nil {
		return api.Media{}, err
	}

	// The row precedes its files, so the removal of unattached media also covers an interrupted write.
	mediaID := database.NewID()
	err = session.Exec("INSERT INTO media (id, owner_id, purpose, created_at) VALUES (?, ?, ?, ?)", mediaID, ownerID, purpose, session.Now).Error
	if err != nil {
		return api.Media{}, fmt.Errorf("create media of user %s: %w", ownerID, err)
	}
	if err := s.writeFiles(mediaID, contentByVariant); err != nil {
		// The app retries by itself, so a disk outage would otherwise use up the day's uploads.
		cause := errors.Join(err, uploadLimit.UndoAttempt(session, ownerID.String()))
		return api.Media{}, apperror.NewUnavailable("media_unavailable", "We could not save your photo. Please try again shortly.", cause)
	}
	return s.Signer.SignMedia(mediaID), nil
}
