package job

// These fragments take the named argument @user_id. They use ANY(ARRAY(...)) rather than a join, for
// which the planner overestimates property_access and then reads the active jobs of every property.
// IS NOT NULL lets the partial indexes on property_id apply.
const (
	hasPropertyAccessSQL = `(jobs.property_id IS NOT NULL
		AND jobs.property_id = ANY(ARRAY(SELECT property_id FROM property_access WHERE user_id = @user_id)))`
	isApproverSQL = `(jobs.property_id IS NOT NULL
		AND jobs.property_id = ANY(ARRAY(SELECT property_id FROM property_access WHERE user_id = @user_id AND is_approver)))`

	isActiveClientJobSQL = `jobs.artisan_id IS DISTINCT FROM @user_id AND jobs.id = ANY(ARRAY(
		SELECT id FROM jobs WHERE occupant_id = @user_id AND ` + isActiveSQL + `
		UNION ALL
		SELECT id FROM jobs WHERE ` + hasPropertyAccessSQL + ` AND ` + isActiveSQL + `))`

	isActiveArtisanJobSQL = "jobs.artisan_id = @user_id AND " + isHeldSQL
)
