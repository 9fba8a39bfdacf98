package media

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ulofix/server/internal/database"
	"ulofix/server/internal/task"
)

// UnattachedLifetime is how long an upload is kept before a record refers to it.
const UnattachedLifetime = 24 * time.Hour

// ListTasks returns the background tasks of this package.
func (s *Service) ListTasks() []task.Definition {
	return []task.Definition{{Name: "remove_unattached_media", Interval: time.Hour, Run: s.removeUnattachedMedia}}
}

// DeleteUserMedia deletes every upload of ownerID. A rollback does not restore the files,
// so call it last in tx.
func (s *Service) DeleteUserMedia(tx *database.Session, ownerID uuid.UUID) error {
	return s.deleteMedia(tx.Raw("DELETE FROM media WHERE owner_id = ? RETURNING id", ownerID))
}

func (s *Service) removeUnattachedMedia(ctx context.Context) error {
	session := s.DB.NewSession(ctx)
	dueQuery := session.Table("media").Where("NOT is_attached AND created_at <= ?", session.Now.Add(-UnattachedLifetime))
	return task.SweepRows(ctx, s.DB, dueQuery, "id", func(tx *database.Session, mediaID uuid.UUID) error {
		return s.deleteMedia(tx.Raw("DELETE FROM media WHERE id = ? AND NOT is_attached RETURNING id", mediaID))
	})
}

// deleteMedia removes the files before the deletion of their rows commits, so no file outlives its row.
func (s *Service) deleteMedia(deleteStatement *gorm.DB) error {
	var mediaIDs []uuid.UUID
	if err := deleteStatement.Scan(&mediaIDs).Error; err != nil {
		return fmt.Errorf("delete media rows: %w", err)
	}
	for _, mediaID := range mediaIDs {
		if err := s.removeFiles(mediaID); err != nil {
			return fmt.Errorf("remove files of media %s: %w", mediaID, err)
		}
	}
	return nil
}
