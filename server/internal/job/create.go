package job

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/media"
	"ulofix/server/internal/task"
	"ulofix/server/internal/user"
)

const minDescriptionLength = 20

var errDescriptionTooShort = apperror.NewInvalidField("description_too_short", "description",
	fmt.Sprintf("Describe the problem in at least %d characters.", minDescriptionLength))

// CreateJob reports an issue as the job request.ID. A tenant's issue on their unit awaits approval;
// any other opens at once. A replay changes nothing.
func (s *Service) CreateJob(ctx context.Context, userID uuid.UUID, request api.CreateJobRequest) error {
	return s.DB.RunTransaction(ctx, func(tx *database.Session) error {
		reported := buildJob(userID, request, tx.Now)
		if utf8.RuneCountInString(reported.Description) < minDescriptionLength {
			return errDescriptionTooShort
		}
		if _, err := user.LockActiveUser(tx, userID); err != nil {
			return err
		}
		_, isReplay, err := findReplay(tx, request.ID, func(stored *Job) bool {
			return stored.hasSameReport(reported) && stored.hasRequestedLocation(request)
		})
		if err != nil || isReplay {
			return err
		}
		return reported.insertReport(tx, request)
	})
}

func buildJob(requesterID uuid.UUID, request api.CreateJobRequest, now time.Time) *Job {
	return &Job{
		ID:          request.ID,
		RequesterID: requesterID,
		Category:    request.Category,
		Title:       strings.TrimSpace(request.Title),
		Description: strings.TrimSpace(request.Description),
		PhotoIDs:    lo.Uniq(request.PhotoIDs),
		Urgency:     request.Urgency,
		Status:      api.JobStatusOpen,
		CreatedAt:   now,
	}
}

func (j *Job) hasSameReport(other *Job) bool {
	return j.RequesterID == other.RequesterID && j.Category == other.Category && j.Urgency == other.Urgency &&
		j.Title == other.Title && j.Description == other.Description && slices.Equal(j.PhotoIDs, other.PhotoIDs)
}

func (j *Job) insertReport(tx *database.Session, request api.CreateJobRequest) error {
	if err := j.resolveLocation(tx, request); err != nil {
		return err
	}
	if err := media.AttachMedia(tx, j.RequesterID, api.MediaPurposePhoto, "photo_ids", request.PhotoIDs...); err != nil {
		return err
	}
	j.IsMatchingDue = j.isOpen()
	if err := insertRow(tx, j); err != nil {
		return err
	}
	if request.InvitedArtisanID != nil {
		if _, err := j.insertInvitation(tx, j.RequesterID, *request.InvitedArtisanID, "invited_artisan_id"); err != nil {
			return err
		}
	}

	event := Event{Kind: api.JobEventKindReported, ActorID: &j.RequesterID}
	if j.isOpen() {
		task.TriggerAfterCommit(tx, notifyMatchedArtisansTask)
		return j.recordEvent(tx, event)
	}
	return j.recordEvent(tx, event, notice{
		selectRecipients: selectApprovers,
		kind:             api.NotificationKindApproval,
		title:            "A tenant's issue needs approval",
		body:             "approve it so that artisans can quote.",
		sendPush:         true,
	})
}
