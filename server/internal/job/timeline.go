package job

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/media"
	"ulofix/server/internal/money"
	"ulofix/server/internal/user"
)

// Event is one entry of a job's timeline. A progress update is an Event of kind progress.
type Event struct {
	ID    uuid.UUID
	JobID uuid.UUID
	Kind  api.JobEventKind
	// ActorID is nil for an admin's decision.
	ActorID    *uuid.UUID
	Note       *string
	PhotoID    *uuid.UUID
	AmountKobo *money.Kobo
	CreatedAt  time.Time
}

// TableName implements GORM's Tabler.
func (Event) TableName() string { return "job_events" }

type eventRow struct {
	Event
	ActorName string
}

// ListTimeline returns every event of jobID, oldest first, without checking who may see it.
func ListTimeline(session *database.Session, signer *media.Signer, jobID uuid.UUID) ([]api.JobEvent, error) {
	var rows []eventRow
	err := session.Raw(`
		SELECT job_events.*, (SELECT name FROM users WHERE id = actor_id) AS actor_name
		FROM job_events WHERE job_id = ? ORDER BY created_at, id`, jobID).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list events of job %s: %w", jobID, err)
	}
	return lo.Map(rows, func(row eventRow, _ int) api.JobEvent { return row.toAPI(signer) }), nil
}

func (r eventRow) toAPI(signer *media.Signer) api.JobEvent {
	event := api.JobEvent{
		ID:         r.ID,
		Kind:       r.Kind,
		Note:       r.Note,
		Photo:      signer.SignOptionalMedia(r.PhotoID),
		AmountKobo: r.AmountKobo,
		At:         r.CreatedAt,
	}
	if r.ActorID != nil {
		event.Actor = new(user.NewPerson(*r.ActorID, r.ActorName))
	}
	return event
}

func (v *View) listVisibleEvents(session *database.Session, signer *media.Signer) ([]api.JobEvent, error) {
	if !v.isParty() {
		return []api.JobEvent{}, nil
	}
	events, err := ListTimeline(session, signer, v.ID)
	if v.isClientSide() {
		return events, err
	}
	// Decisions on quotes would show the artisan their competitors' prices.
	return lo.Reject(events, func(event api.JobEvent, _ int) bool {
		return event.Kind == api.JobEventKindQuoteApproved || event.Kind == api.JobEventKindQuoteRejected
	}), err
}

// recordEvent appends event to the timeline and publishes the change with notices.
func (j *Job) recordEvent(tx *database.Session, event Event, notices ...notice) error {
	if err := j.insertEvent(tx, event); err != nil {
		return err
	}
	return j.publishChange(tx, lo.FromPtr(event.ActorID), notices...)
}

func (j *Job) insertEvent(tx *database.Session, event Event) error {
	event.ID, event.JobID, event.CreatedAt = database.NewID(), j.ID, tx.Now
	if err := tx.Create(&event).Error; err != nil {
		return fmt.Errorf("record %s event of job %s: %w", event.Kind, j.ID, err)
	}
	return nil
}

func (j *Job) checkEventLimit(tx *database.Session, kind api.JobEventKind, maxEventCount int64, limitError error) error {
	return checkRowLimit(tx.Model(&Event{}).Where("job_id = ? AND kind = ?", j.ID, kind), maxEventCount, limitError)
}
