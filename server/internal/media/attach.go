package media

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
)

// AttachMedia marks uploads as belonging to a record, which keeps them from being removed.
// Each must be an upload of ownerID for purpose. Otherwise the error has the code
// "media_not_found", and names field and each bad element, such as "photo_ids.1".
func AttachMedia(tx *database.Session, ownerID uuid.UUID, purpose api.MediaPurpose, field string, mediaIDs ...uuid.UUID) error {
	if len(mediaIDs) == 0 {
		return nil
	}
	var attachedIDs []uuid.UUID
	err := tx.Raw("UPDATE media SET is_attached = true WHERE id = ANY(?) AND owner_id = ? AND purpose = ? RETURNING id",
		database.UUIDArray(mediaIDs), ownerID, purpose).Find(&attachedIDs).Error
	if err != nil {
		return fmt.Errorf("attach media %v: %w", mediaIDs, err)
	}
	if lo.Every(attachedIDs, mediaIDs) {
		return nil
	}

	notFoundError := apperror.NewInvalidField("media_not_found", field, "A photo is no longer available. Please add it again.")
	for index, mediaID := range mediaIDs {
		if !lo.Contains(attachedIDs, mediaID) {
			notFoundError.Fields[fmt.Sprintf("%s.%d", field, index)] = notFoundError.Message
		}
	}
	return notFoundError
}

// DetachMedia reverses AttachMedia for uploads that no record refers to any more, so they are removed.
func DetachMedia(tx *database.Session, mediaIDs []uuid.UUID) error {
	if err := tx.Exec("UPDATE media SET is_attached = false WHERE id = ANY(?)", database.UUIDArray(mediaIDs)).Error; err != nil {
		return fmt.Errorf("detach media %v: %w", mediaIDs, err)
	}
	return nil
}
