package job

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/task"
)

// ApproveJob opens a tenant's issue to artisans. Only an approver may.
func (s *Service) ApproveJob(ctx context.Context, userID, jobID uuid.UUID) error {
	return s.runAction(ctx, userID, jobID, api.JobActionApprove, func(tx *database.Session, view *View) error {
		view.IsMatchingDue = true
		if err := view.changeStatus(tx, api.JobStatusOpen, "is_matching_due"); err != nil {
			return err
		}
		task.TriggerAfterCommit(tx, notifyMatchedArtisansTask)
		return view.recordEvent(tx, Event{Kind: api.JobEventKindApproved, ActorID: &userID}, notice{
			selectRecipients: selectUsers(view.RequesterID),
			kind:             api.NotificationKindApproval,
			title:            "Your issue was approved",
			body:             "artisans nearby can now send quotes.",
			sendPush:         true,
		})
	})
}

// RejectJob closes a tenant's issue with reason. Only an approver may.
func (s *Service) RejectJob(ctx context.Context, userID, jobID uuid.UUID, reason string) error {
	return s.runAction(ctx, userID, jobID, api.JobActionReject, func(tx *database.Session, view *View) error {
		if err := view.changeStatus(tx, api.JobStatusRejected); err != nil {
			return err
		}
		return view.recordEvent(tx, Event{Kind: api.JobEventKindRejected, ActorID: &userID, Note: trimOptionalText(&reason)}, notice{
			selectRecipients: selectUsers(view.RequesterID),
			kind:             api.NotificationKindApproval,
			title:            "Your issue was not approved",
			body:             "open it to see why.",
			sendPush:         true,
		})
	})
}

// CancelJob cancels a job that is not funded. Only the requester or an approver may.
func (s *Service) CancelJob(ctx context.Context, userID, jobID uuid.UUID) error {
	return s.runAction(ctx, userID, jobID, api.JobActionCancel, func(tx *database.Session, view *View) error {
		return view.cancelUnfunded(tx, userID)
	})
}

// CancelUnfundedJobs cancels every job of requesterID that is not funded,
// except on properties to which they have lost access.
func CancelUnfundedJobs(tx *database.Session, requesterID uuid.UUID) error {
	query := tx.
		Where("requester_id = ? AND status IN ?", requesterID, unfundedStatuses).
		Where("(occupant_id = @user_id OR "+hasPropertyAccessSQL+")", map[string]any{"user_id": requesterID})
	return cancelSelectedJobs(tx, query, requesterID)
}

// CancelUnfundedPropertyJobs cancels, as actorID, every job on propertyIDs that is not funded.
func CancelUnfundedPropertyJobs(tx *database.Session, actorID uuid.UUID, propertyIDs database.UUIDArray) error {
	return cancelSelectedJobs(tx, tx.Where("property_id = ANY(?) AND status IN ?", propertyIDs, unfundedStatuses), actorID)
}

func cancelSelectedJobs(tx *database.Session, query *gorm.DB, actorID uuid.UUID) error {
	var jobIDs []uuid.UUID
	if err := query.Model(&Job{}).Order("id").Pluck("id", &jobIDs).Error; err != nil {
		return fmt.Errorf("list unfunded jobs to cancel as user %s: %w", actorID, err)
	}
	for _, jobID := range jobIDs {
		locked, err := LockJob(tx, jobID)
		if err != nil {
			return err
		}
		if !slices.Contains(unfundedStatuses, locked.Status) {
			continue
		}
		if err := locked.cancelUnfunded(tx, actorID); err != nil {
			return err
		}
	}
	return nil
}

func (j *Job) cancelUnfunded(tx *database.Session, actorID uuid.UUID) error {
	if err := j.closeOpenCheckout(tx); err != nil {
		return err
	}
	artisanIDs, err := j.declineSentQuotes(tx)
	if err != nil {
		return err
	}
	j.QuoteCount = 0
	if err := j.changeStatus(tx, api.JobStatusCancelled, "quote_count"); err != nil {
		return err
	}
	return j.recordEvent(tx, Event{Kind: api.JobEventKindCancelled, ActorID: &actorID}, notice{
		selectRecipients: func(members audience) []uuid.UUID { return slices.Concat(members.clientIDs, artisanIDs) },
		kind:             api.NotificationKindJob,
		title:            "Job cancelled",
		body:             "it was cancelled before any payment.",
	})
}
