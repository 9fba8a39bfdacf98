package order

import (
	"fmt"

	"github.com/google/uuid"

	"ulofix/server/internal/database"
)

// jobAccess is one user's part in a job. Package job imports this one, so it is read in SQL.
type jobAccess struct {
	IsOccupant  bool
	IsRequester bool
	// IsOnPropertyTeam is true for everyone with access to the job's property.
	IsOnPropertyTeam bool
	IsApprover       bool
	// IsArtisan is true for the artisan whose quote was funded.
	IsArtisan bool
}

const jobAccessSQL = `
	SELECT coalesce(jobs.occupant_id = @user_id, false) AS is_occupant,
		jobs.requester_id = @user_id AS is_requester,
		property_access.user_id IS NOT NULL AS is_on_property_team,
		coalesce(property_access.is_approver, false) AS is_approver,
		coalesce(jobs.artisan_id = @user_id, false) AS is_artisan
	FROM jobs
	LEFT JOIN find_property_access(@user_id, jobs.property_id) AS property_access ON true
	WHERE jobs.id = @job_id`

// getJobAccess returns the part of userID in jobID. A nil jobID gives no access.
func getJobAccess(session *database.Session, jobID *uuid.UUID, userID uuid.UUID) (jobAccess, error) {
	var access jobAccess
	if jobID == nil {
		return access, nil
	}
	if err := session.Raw(jobAccessSQL, map[string]any{"job_id": *jobID, "user_id": userID}).Find(&access).Error; err != nil {
		return access, fmt.Errorf("get access of user %s to job %s: %w", userID, *jobID, err)
	}
	return access, nil
}

func (a jobAccess) isClient() bool { return a.IsOccupant || a.IsOnPropertyTeam }

func (a jobAccess) canSeeAddress() bool { return a.isClient() || a.IsArtisan }

// canBuyerSeeAddress reports whether the buyer may now see where the request is delivered.
func (r *Request) canBuyerSeeAddress(session *database.Session) (bool, error) {
	if !r.IsDeliveredToJob {
		return true, nil
	}
	access, err := getJobAccess(session, r.JobID, r.BuyerID)
	return access.canSeeAddress(), err
}
