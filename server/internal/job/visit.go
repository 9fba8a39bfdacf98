package job

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/database"
)

const (
	maxVisitsPerJob   = 50
	maxVisitHours     = 12
	maxVisitDaysAhead = 90
	visitReminderLead = 24 * time.Hour
)

var (
	errVisitNotFound       = apperror.NewNotFound("visit_not_found", "We could not find that visit.")
	errOwnVisit            = apperror.NewForbidden("own_visit", "The other side must accept this time.")
	errVisitNotProposed    = apperror.NewConflict("visit_not_proposed", "This time is no longer on offer. Propose another.")
	errVisitNotCancellable = apperror.NewConflict("visit_not_cancellable", "This visit has started or is already cancelled.")
	errVisitLimit          = apperror.NewConflict("visit_limit_reached",
		fmt.Sprintf("A job can have up to %d proposed visits. Agree on a time in the chat.", maxVisitsPerJob))
)

// Visit is a time window that one side proposes and the other accepts.
type Visit struct {
	ID           uuid.UUID
	JobID        uuid.UUID
	ProposerID   uuid.UUID
	ProposerSide api.Side
	StartsAt     time.Time
	EndsAt       time.Time
	Status       api.VisitStatus
	// ReminderDueAt is set from acceptance until the reminder is sent.
	ReminderDueAt *time.Time
	CreatedAt     time.Time
}

// ProposeVisit offers a time window on a funded job, replacing the open proposal. A replay changes nothing.
func (s *Service) ProposeVisit(ctx context.Context, userID, jobID uuid.UUID, request api.ProposeVisitRequest) error {
	return s.DB.RunTransaction(ctx, func(tx *database.Session) error {
		view, err := lockView(tx, userID, jobID)
		if err != nil {
			return err
		}
		return view.insertVisit(tx, &Visit{
			ID:           database.ResolveID(request.ID),
			JobID:        jobID,
			ProposerID:   userID,
			ProposerSide: view.getSide(),
			StartsAt:     request.StartsAt.Truncate(time.Microsecond),
			EndsAt:       request.EndsAt.Truncate(time.Microsecond),
			Status:       api.VisitStatusProposed,
			CreatedAt:    tx.Now,
		})
	})
}

func (v *View) insertVisit(tx *database.Session, visit *Visit) error {
	if _, isReplay, err := findReplay(tx, visit.ID, visit.isReplayOf); err != nil || isReplay {
		return err
	}
	if err := v.authorizeAction(api.JobActionProposeVisit); err != nil {
		return err
	}
	if err := visit.validateWindow(tx.Now); err != nil {
		return err
	}
	if err := tx.Exec("UPDATE visits SET status = 'replaced' WHERE job_id = ? AND status = 'proposed'", v.ID).Error; err != nil {
		return fmt.Errorf("replace proposed visit of job %s: %w", v.ID, err)
	}
	if err := insertRow(tx, visit); err != nil {
		return err
	}
	return v.publishChange(tx, v.UserID, v.buildVisitNotice("Visit proposed", visit))
}

// AcceptVisit agrees to the other side's proposal and returns its job's id.
func (s *Service) AcceptVisit(ctx context.Context, userID, visitID uuid.UUID) (uuid.UUID, error) {
	return s.runVisitCommand(ctx, userID, visitID, func(tx *database.Session, view *View, visit *Visit) error {
		if err := visit.authorizeAcceptance(view.getSide(), tx.Now); err != nil {
			return err
		}
		columns := map[string]any{"status": api.VisitStatusAccepted, "reminder_due_at": visit.StartsAt.Add(-visitReminderLead)}
		if err := tx.Model(visit).Updates(columns).Error; err != nil {
			return fmt.Errorf("accept visit %s: %w", visitID, err)
		}
		return view.recordEvent(tx, Event{Kind: api.JobEventKindVisitAgreed, ActorID: &userID}, view.buildVisitNotice("Visit agreed", visit))
	})
}

// CancelVisit cancels a proposal or a visit that has not started, and returns its job's id.
func (s *Service) CancelVisit(ctx context.Context, userID, visitID uuid.UUID) (uuid.UUID, error) {
	return s.runVisitCommand(ctx, userID, visitID, func(tx *database.Session, view *View, visit *Visit) error {
		result := selectCancellableVisits(tx).Where("id = ?", visitID).Update("status", api.VisitStatusCancelled)
		if result.Error != nil {
			return fmt.Errorf("cancel visit %s: %w", visitID, result.Error)
		}
		if result.RowsAffected == 0 {
			return errVisitNotCancellable
		}
		return view.publishChange(tx, userID, view.buildVisitNotice("Visit cancelled", visit))
	})
}

func (s *Service) runVisitCommand(ctx context.Context, userID, visitID uuid.UUID, command func(*database.Session, *View, *Visit) error) (uuid.UUID, error) {
	return database.RunCommand(ctx, s.DB, func(tx *database.Session) (uuid.UUID, error) {
		var visit Visit
		view, err := lockViewOfRow(tx, userID, visitID, &visit, errVisitNotFound)
		if err != nil {
			return uuid.Nil, err
		}
		if !view.isParty() {
			return uuid.Nil, errVisitNotFound
		}
		return view.ID, command(tx, view, &visit)
	})
}

func (j *Job) cancelRemainingVisits(tx *database.Session) error {
	return selectCancellableVisits(tx).Where("job_id = ?", j.ID).Update("status", api.VisitStatusCancelled).Error
}

func selectCancellableVisits(session *database.Session) *gorm.DB {
	return session.Model(&Visit{}).Where("(status = 'proposed' OR (status = 'accepted' AND starts_at > ?))", session.Now)
}

func (j *Job) buildVisitNotice(title string, visit *Visit) notice {
	startsAt, endsAt := visit.StartsAt.In(calendar.Lagos), visit.EndsAt.In(calendar.Lagos)
	return notice{
		selectRecipients: j.selectBothSides,
		kind:             api.NotificationKindVisit,
		title:            title,
		body:             startsAt.Format("Monday 2 January, 3:04 pm") + " to " + endsAt.Format("3:04 pm MST") + ".",
		sendPush:         true,
	}
}

func (v *View) checkVisitLimit() error {
	if v.funding.VisitCount >= maxVisitsPerJob {
		return errVisitLimit
	}
	return nil
}

func (v *Visit) validateWindow(now time.Time) error {
	const code = "invalid_visit_window"
	switch {
	case !v.StartsAt.After(now):
		return apperror.NewInvalidField(code, "starts_at", "Choose a time that has not passed.")
	case v.StartsAt.After(now.AddDate(0, 0, maxVisitDaysAhead)):
		return apperror.NewInvalidField(code, "starts_at", fmt.Sprintf("Choose a day within the next %d days.", maxVisitDaysAhead))
	case !v.EndsAt.After(v.StartsAt):
		return apperror.NewInvalidField(code, "ends_at", "The visit must end after it starts.")
	case v.EndsAt.Sub(v.StartsAt) > maxVisitHours*time.Hour:
		return apperror.NewInvalidField(code, "ends_at", fmt.Sprintf("A visit can last up to %d hours.", maxVisitHours))
	default:
		return nil
	}
}

func (v *Visit) authorizeAcceptance(side api.Side, now time.Time) error {
	if side == v.ProposerSide {
		return errOwnVisit
	}
	if v.Status != api.VisitStatusProposed || !v.EndsAt.After(now) {
		return errVisitNotProposed
	}
	return nil
}

func (v *Visit) isReplayOf(stored *Visit) bool {
	return v.JobID == stored.JobID && v.ProposerID == stored.ProposerID &&
		v.StartsAt.Equal(stored.StartsAt) && v.EndsAt.Equal(stored.EndsAt)
}
