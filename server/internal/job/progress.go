package job

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/media"
)

const maxProgressUpdatesPerJob = 200

var errProgressLimit = apperror.NewConflict("progress_limit_reached",
	fmt.Sprintf("A job can have up to %d progress updates. Send further photos in the chat.", maxProgressUpdatesPerJob))

// CreateProgressUpdate adds the hired artisan's photo to the timeline. The first one starts the work,
// which ends advance requests. A replay returns the stored update.
func (s *Service) CreateProgressUpdate(ctx context.Context, userID, jobID uuid.UUID, request api.CreateProgressUpdateRequest) (api.ProgressUpdate, error) {
	event, err := database.RunCommand(ctx, s.DB, func(tx *database.Session) (*Event, error) {
		view, err := lockView(tx, userID, jobID)
		if err != nil {
			return nil, err
		}
		posted := &Event{
			ID:        request.ID,
			JobID:     jobID,
			Kind:      api.JobEventKindProgress,
			ActorID:   &userID,
			Note:      trimOptionalText(request.Note),
			PhotoID:   &request.PhotoID,
			CreatedAt: tx.Now,
		}
		if stored, isReplay, err := findReplay(tx, posted.ID, posted.isReplayOf); err != nil || isReplay {
			return stored, err
		}
		return posted, view.postProgress(tx, posted)
	})
	if err != nil {
		return api.ProgressUpdate{}, err
	}
	return api.ProgressUpdate{
		ID:    event.ID,
		JobID: jobID,
		Photo: s.Signer.SignOptionalMedia(event.PhotoID),
		Note:  lo.FromPtr(event.Note),
		At:    event.CreatedAt,
	}, nil
}

func (v *View) postProgress(tx *database.Session, event *Event) error {
	if err := v.authorizeAction(api.JobActionPostProgress); err != nil {
		return err
	}
	if err := v.checkEventLimit(tx, api.JobEventKindProgress, maxProgressUpdatesPerJob, errProgressLimit); err != nil {
		return err
	}
	if err := media.AttachMedia(tx, v.UserID, api.MediaPurposePhoto, "photo_id", *event.PhotoID); err != nil {
		return err
	}
	if err := insertRow(tx, event); err != nil {
		return err
	}
	title := "Progress update"
	if v.Status == api.JobStatusAccepted {
		title = "Work has started"
		if err := v.changeStatus(tx, api.JobStatusInProgress); err != nil {
			return err
		}
	}
	return v.publishChange(tx, v.UserID, notice{
		selectRecipients: selectClients,
		kind:             api.NotificationKindProgress,
		title:            title,
		body:             "the artisan posted a photo.",
	})
}

func (e *Event) isReplayOf(stored *Event) bool {
	return e.JobID == stored.JobID && e.Kind == stored.Kind && isSameID(stored.ActorID, *e.ActorID) &&
		isSameID(stored.PhotoID, *e.PhotoID) && lo.FromPtr(e.Note) == lo.FromPtr(stored.Note)
}
