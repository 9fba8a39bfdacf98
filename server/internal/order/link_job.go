package order

import (
	"github.com/google/uuid"

	"ulofix/server/internal/database"
	"ulofix/server/internal/property"
)

type linkedJobRow struct {
	property.Location
	PropertyID *uuid.UUID
	HasEnded   bool
	// IsMatched means that the user is an artisan who may quote on the job.
	IsMatched bool
}

const linkedJobSQL = `
	SELECT address, area_name, lat, lng, property_id,
		status IN ('completed', 'rated', 'rejected', 'cancelled') AS has_ended,
		status IN ('open', 'quoted') AND EXISTS (
			SELECT FROM professional_profiles AS profile
			WHERE user_id = @user_id AND kind = 'artisan' AND verification = 'verified' AND jobs.category = ANY(trades)
				AND (matching_distance_km(profile.lat, profile.lng, jobs.lat, jobs.lng, jobs.created_at < area_changed_at) <= radius_km
					OR EXISTS (SELECT FROM job_invitations WHERE job_id = jobs.id AND artisan_id = @user_id))
		) AS is_matched
	FROM jobs WHERE id = @job_id`

// linkJob checks that the buyer takes part in JobID or may quote on it, and copies what the request needs of it.
func (r *Request) linkJob(session *database.Session) error {
	if r.JobID == nil {
		return nil
	}
	job, err := database.GetRow[linkedJobRow](session.Raw(linkedJobSQL, map[string]any{"job_id": *r.JobID, "user_id": r.BuyerID}), errJobNotFound)
	if err != nil {
		return err
	}
	access, err := getJobAccess(session, r.JobID, r.BuyerID)
	if err != nil {
		return err
	}
	if !access.canSeeAddress() && !job.IsMatched {
		return errJobNotFound
	}
	if job.HasEnded {
		return errJobClosed
	}
	r.PropertyID = job.PropertyID
	if r.IsDeliveredToJob {
		r.Location = job.Location
	}
	return nil
}
