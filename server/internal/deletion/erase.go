package deletion

import (
	"fmt"

	"github.com/google/uuid"

	"ulofix/server/internal/auth"
	"ulofix/server/internal/chat"
	"ulofix/server/internal/database"
	"ulofix/server/internal/invitation"
	"ulofix/server/internal/job"
	"ulofix/server/internal/lease"
	"ulofix/server/internal/order"
	"ulofix/server/internal/property"
	"ulofix/server/internal/team"
	"ulofix/server/internal/user"
	"ulofix/server/internal/wallet"
)

// erasedHomeIDsSQL selects the user's properties whose address property.EraseUser has just erased.
const erasedHomeIDsSQL = `
	SELECT id FROM property_access JOIN properties ON id = property_id
	WHERE user_id = @user_id AND archived_at = @now AND address = area_name`

// erasureStatements clear the user's profile and the text that they wrote, which can name them.
// Records stay for the other parties. A job on a property keeps its title and address,
// which are that property's repair history.
var erasureStatements = []string{
	`DELETE FROM favourites WHERE user_id = @user_id`,
	`DELETE FROM professional_profiles WHERE user_id = @user_id`,
	`DELETE FROM notifications WHERE user_id = @user_id`,
	// Other users' notifications quote the titles of this user's jobs.
	`DELETE FROM notifications WHERE link IN (
		SELECT 'ulofix://jobs/' || id FROM jobs WHERE requester_id = @user_id
		UNION ALL
		SELECT 'ulofix://disputes/' || disputes.id FROM jobs JOIN disputes USING (escrow_id) WHERE requester_id = @user_id)`,
	`DELETE FROM outgoing_emails WHERE recipient = @email`,
	`UPDATE jobs SET description = '', photo_ids = '{}' WHERE requester_id = @user_id`,
	`WITH erased AS (
		UPDATE jobs SET title = 'Repair job', address = area_name,
			lat = round(CAST(lat AS numeric), 1), lng = round(CAST(lng AS numeric), 1)
		WHERE (requester_id = @user_id AND property_id IS NULL) OR property_id = ANY(ARRAY(` + erasedHomeIDsSQL + `))
		RETURNING id, title)
	UPDATE escrows SET title = erased.title FROM erased WHERE job_id = erased.id AND ref_type = 'job'`,
	`UPDATE material_requests SET address = '', lat = jobs.lat, lng = jobs.lng FROM jobs
	WHERE jobs.id = job_id AND is_delivered_to_job AND jobs.property_id IN (` + erasedHomeIDsSQL + `)`,
	// An offer does not record who rejected it, so these two must precede the erasure of the timeline's notes.
	`UPDATE quotes SET rejection_reason = NULL WHERE (job_id, rejection_reason) IN (SELECT job_id, note FROM job_events WHERE actor_id = @user_id)`,
	`UPDATE change_orders SET rejection_reason = NULL WHERE (job_id, rejection_reason) IN (SELECT job_id, note FROM job_events WHERE actor_id = @user_id)`,
	`UPDATE job_events SET note = NULL WHERE actor_id = @user_id AND note IS NOT NULL`,
	`UPDATE questions SET text = '' WHERE asker_id = @user_id`,
	`UPDATE questions SET answer = '' WHERE answered_by = @user_id`,
	`UPDATE change_orders SET reason = '' WHERE artisan_id = @user_id`,
	`UPDATE orders SET cancellation_reason = NULL WHERE supplier_id = @user_id`,
	`UPDATE reviews SET text = '' WHERE @user_id IN (reviewer_id, subject_id)`,
	`UPDATE disputes SET reason = '', evidence_ids = '{}' WHERE raised_by = @user_id`,
	`UPDATE dispute_statements SET text = '', evidence_ids = '{}' WHERE author_id = @user_id`,
	`UPDATE users SET email = '', password_hash = '', name = '', phone = '', erased_at = @now WHERE id = @user_id`,
}

// eraseAccountIfDue leaves an account that has a blocker or a balance for a later sweep.
func (s *Service) eraseAccountIfDue(tx *database.Session, userID uuid.UUID) error {
	account, err := user.LockUser(tx, userID)
	if err != nil || account.DeletionRequestedAt == nil || account.ErasedAt != nil {
		return err
	}
	status, err := describeStatus(tx, account)
	if err != nil || status.EraseAt.After(tx.Now) || len(status.Blockers) > 0 {
		return err
	}
	if status.WalletBalanceKobo > 0 {
		return wallet.WithdrawClosingBalance(tx, userID)
	}
	if err := eraseRecords(tx, account); err != nil {
		return err
	}
	return s.Media.DeleteUserMedia(tx, userID)
}

// cancelOrphanedJobs ends the unfunded jobs that the erasure of account would leave with no approver.
func cancelOrphanedJobs(tx *database.Session, account *user.User) error {
	propertyIDs, err := property.LockOrphanedProperties(tx, account.ID)
	if err != nil {
		return err
	}
	return job.CancelUnfundedPropertyJobs(tx, account.ID, propertyIDs)
}

// eraseRentNotes must precede lease.EraseUser. A note often quotes a bank narration with the tenant's name.
func eraseRentNotes(tx *database.Session, account *user.User) error {
	return tx.Exec("UPDATE rent_payments SET note = '' WHERE lease_id IN (SELECT id FROM leases WHERE tenant_user_id = ?)", account.ID).Error
}

func eraseRecords(tx *database.Session, account *user.User) error {
	portfolioSteps := []func(*database.Session, *user.User) error{
		cancelOrphanedJobs, eraseRentNotes, lease.EraseUser, property.EraseUser, team.EraseUser, invitation.EraseUser,
	}
	for _, step := range portfolioSteps {
		if err := step(tx, account); err != nil {
			return err
		}
	}
	for _, step := range []func(*database.Session, uuid.UUID) error{order.EraseUserData, chat.EraseUserMessages, wallet.EraseBankDetails} {
		if err := step(tx, account.ID); err != nil {
			return err
		}
	}
	parameters := map[string]any{"user_id": account.ID, "email": account.Email, "now": tx.Now}
	for index, statement := range erasureStatements {
		if err := tx.Exec(statement, parameters).Error; err != nil {
			return fmt.Errorf("run erasure statement %d: %w", index, err)
		}
	}
	return auth.RevokeCredentials(tx, account.ID, account.Email)
}
