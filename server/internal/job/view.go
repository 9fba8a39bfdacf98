package job

import (
	"context"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/money"
	"ulofix/server/internal/professional"
)

// View is a job as one user may see it, with every fact that its rules depend on.
type View struct {
	Job
	UserID uuid.UUID `gorm:"-"`

	// OwnerID and SpendingLimitKobo are those of the job's property.
	OwnerID           *uuid.UUID
	SpendingLimitKobo *money.Kobo
	UnitLabel         *string
	RequesterName     string
	RequesterPhone    string

	HasPropertyAccess bool
	IsApprover        bool
	IsInvited         bool
	// OwnQuoteStatuses has the status of each quote that the user has sent on this job.
	OwnQuoteStatuses database.TextArray[api.QuoteStatus]

	QuestionCount           int
	UnansweredQuestionCount int
	// CheckoutSourceID and CheckoutEscrowID are set while the job has a payable checkout.
	CheckoutSourceID *uuid.UUID
	CheckoutEscrowID *uuid.UUID

	// profile is set for a verified artisan who is not a party.
	profile *professional.Profile
	// funding is set for a party to a funded job.
	funding *funding
}

const isPayableCheckoutSQL = "checkouts.status = 'open' AND checkouts.purpose <> 'supplier_quote' AND checkouts.expires_at > @now"

const selectViewSQL = `
	SELECT jobs.*, properties.owner_user_id AS owner_id, properties.spending_limit_kobo,
		(SELECT label FROM units WHERE id = jobs.unit_id) AS unit_label,
		requester.name AS requester_name, requester.phone AS requester_phone,
		access.is_approver IS NOT NULL AS has_property_access, access.is_approver IS TRUE AS is_approver,
		EXISTS (SELECT FROM job_invitations WHERE job_id = jobs.id AND artisan_id = @user_id) AS is_invited,
		ARRAY(SELECT status FROM quotes WHERE job_id = jobs.id AND artisan_id = @user_id) AS own_quote_statuses,
		question_counts.*, checkouts.source_id AS checkout_source_id, checkouts.escrow_id AS checkout_escrow_id
	FROM jobs
	JOIN users AS requester ON requester.id = jobs.requester_id
	LEFT JOIN properties ON properties.id = jobs.property_id
	LEFT JOIN find_property_access(@user_id, jobs.property_id) AS access ON jobs.artisan_id IS DISTINCT FROM @user_id
	LEFT JOIN checkouts ON checkouts.parent_id = jobs.id AND ` + isPayableCheckoutSQL + `
	CROSS JOIN LATERAL (
		SELECT count(*) AS question_count, count(*) - count(answered_at) AS unanswered_question_count
		FROM questions WHERE job_id = jobs.id
	) AS question_counts
	WHERE jobs.id = @job_id`

// LoadView returns jobID as userID sees it. It returns ErrNotFound unless they are on the client's
// side, have quoted, or are matched to the job while it is open.
func LoadView(session *database.Session, userID, jobID uuid.UUID) (*View, error) {
	arguments := map[string]any{"job_id": jobID, "user_id": userID, "now": session.Now}
	view, err := database.GetRow[View](session.Raw(selectViewSQL, arguments), ErrNotFound)
	if err != nil {
		return nil, err
	}
	view.UserID = userID

	if view.isParty() {
		return view, view.loadFunding(session)
	}
	if view.profile, _, err = professional.FindVerifiedProfile(session, userID, api.ProfessionalKindArtisan); err != nil {
		return nil, err
	}
	if len(view.OwnQuoteStatuses) > 0 || (view.isOpen() && view.isMatchedArtisan()) {
		return view, nil
	}
	return nil, ErrNotFound
}

// lockView is LoadView after locking the job and its funded escrow.
func lockView(tx *database.Session, userID, jobID uuid.UUID) (*View, error) {
	locked, err := LockJob(tx, jobID)
	if err != nil {
		return nil, err
	}
	if locked.EscrowID != nil {
		if _, err := escrow.LockEscrow(tx, *locked.EscrowID); err != nil {
			return nil, err
		}
	}
	return LoadView(tx, userID, jobID)
}

// runAction runs command in a transaction, once jobID is locked and action is allowed for userID.
func (s *Service) runAction(ctx context.Context, userID, jobID uuid.UUID, action api.JobAction, command func(tx *database.Session, view *View) error) error {
	return s.DB.RunTransaction(ctx, func(tx *database.Session) error {
		view, err := lockView(tx, userID, jobID)
		if err != nil {
			return err
		}
		if err := view.authorizeAction(action); err != nil {
			return err
		}
		return command(tx, view)
	})
}
