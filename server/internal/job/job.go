package job

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/geo"
)

// ErrNotFound reports a job that is absent or not visible to the caller.
var ErrNotFound = apperror.NewNotFound("job_not_found", "This job is not available.")

// Job is one reported repair.
type Job struct {
	ID          uuid.UUID
	RequesterID uuid.UUID
	// OccupantID sees the job without property access: the requester of a job with no property,
	// or the unit's tenant when the job was raised.
	OccupantID  *uuid.UUID
	PropertyID  *uuid.UUID
	UnitID      *uuid.UUID
	Address     string
	AreaName    string
	Lat         float64
	Lng         float64
	Category    api.Trade
	Title       string
	Description string
	PhotoIDs    database.UUIDArray `gorm:"column:photo_ids"`
	Urgency     api.Urgency
	Status      api.JobStatus
	// QuoteCount is the number of sent quotes.
	QuoteCount int
	// IsMatchingDue is set from when the job opens until the nearest artisans have been notified.
	IsMatchingDue bool
	// AcceptedQuoteID, ArtisanID and EscrowID are set together, when a quote is funded.
	AcceptedQuoteID *uuid.UUID
	ArtisanID       *uuid.UUID
	EscrowID        *uuid.UUID
	CreatedAt       time.Time
}

// A funded job reaches cancelled, or completed without confirmation, only by an admin's settlement.
var allowedTransitions = map[api.JobStatus][]api.JobStatus{
	api.JobStatusAwaitingOwnerApproval: {api.JobStatusOpen, api.JobStatusRejected, api.JobStatusCancelled},
	api.JobStatusOpen:                  {api.JobStatusQuoted, api.JobStatusCancelled},
	api.JobStatusQuoted:                {api.JobStatusQuoted, api.JobStatusOpen, api.JobStatusAccepted, api.JobStatusCancelled},
	api.JobStatusAccepted:              {api.JobStatusInProgress, api.JobStatusCompleted, api.JobStatusCancelled},
	api.JobStatusInProgress:            {api.JobStatusAwaitingConfirmation, api.JobStatusCompleted, api.JobStatusCancelled},
	api.JobStatusAwaitingConfirmation:  {api.JobStatusInProgress, api.JobStatusCompleted, api.JobStatusCancelled},
	api.JobStatusCompleted:             {api.JobStatusRated},
}

var (
	openStatuses      = []api.JobStatus{api.JobStatusOpen, api.JobStatusQuoted}
	unfundedStatuses  = []api.JobStatus{api.JobStatusAwaitingOwnerApproval, api.JobStatusOpen, api.JobStatusQuoted}
	workingStatuses   = []api.JobStatus{api.JobStatusAccepted, api.JobStatusInProgress}
	heldStatuses      = []api.JobStatus{api.JobStatusAccepted, api.JobStatusInProgress, api.JobStatusAwaitingConfirmation}
	completedStatuses = []api.JobStatus{api.JobStatusCompleted, api.JobStatusRated}
)

// A partial index applies only to a query that names its statuses as literals.
const (
	isOpenSQL   = "jobs.status IN ('open', 'quoted')"
	isHeldSQL   = "jobs.status IN ('accepted', 'in_progress', 'awaiting_confirmation')"
	isActiveSQL = "jobs.status IN ('awaiting_owner_approval', 'open', 'quoted', 'accepted', 'in_progress', 'awaiting_confirmation')"
)

// GetJob returns jobID without checking who may see it.
func GetJob(session *database.Session, jobID uuid.UUID) (*Job, error) {
	return database.GetRow[Job](session.Where("id = ?", jobID), ErrNotFound)
}

// LockJob locks the job's property against changes of access, then the job. The job's lock also
// guards its quotes, change orders, checkout, advances, questions and visits.
func LockJob(tx *database.Session, jobID uuid.UUID) (*Job, error) {
	// PostgreSQL evaluates the condition, which locks the property, before it locks the row.
	return database.GetRow[Job](tx.Raw(`
		SELECT * FROM jobs
		WHERE id = ? AND (property_id IS NULL OR EXISTS (SELECT FROM properties WHERE id = jobs.property_id FOR SHARE))
		FOR NO KEY UPDATE`, jobID), ErrNotFound)
}

func (j *Job) getPoint() geo.Point { return geo.Point{Lat: j.Lat, Lng: j.Lng} }

func (j *Job) isOpen() bool { return slices.Contains(openStatuses, j.Status) }

// changeStatus writes status together with the current values of the fields that extraColumns names.
func (j *Job) changeStatus(tx *database.Session, status api.JobStatus, extraColumns ...string) error {
	if !slices.Contains(allowedTransitions[j.Status], status) {
		return fmt.Errorf("job %s: status cannot change from %s to %s", j.ID, j.Status, status)
	}
	j.Status = status
	if err := tx.Select(append(extraColumns, "status")).Updates(j).Error; err != nil {
		return fmt.Errorf("change status of job %s to %s: %w", j.ID, status, err)
	}
	return nil
}

// addToQuoteCount changes the number of sent quotes by delta. A job with none is open, not quoted.
func (j *Job) addToQuoteCount(tx *database.Session, delta int) error {
	j.QuoteCount += delta
	return j.changeStatus(tx, lo.Ternary(j.QuoteCount == 0, api.JobStatusOpen, api.JobStatusQuoted), "quote_count")
}
