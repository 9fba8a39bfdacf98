package job

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/professional"
)

const (
	notifiedArtisanCount = 50
	maxInvitationsPerJob = 10
)

var errInvitationLimit = apperror.NewConflict("invitation_limit_reached",
	fmt.Sprintf("You can ask up to %d favourites to quote on one job.", maxInvitationsPerJob))

// InviteArtisan matches a favourite of userID to jobID at any distance. Inviting twice changes nothing.
func (s *Service) InviteArtisan(ctx context.Context, userID, jobID, artisanID uuid.UUID) error {
	return s.runAction(ctx, userID, jobID, api.JobActionInviteArtisan, func(tx *database.Session, view *View) error {
		inserted, err := view.insertInvitation(tx, userID, artisanID, "user_id")
		// Until matching has run, it is notifyMatchedArtisans that tells the artisan.
		if err != nil || !inserted || !view.isOpen() || view.IsMatchingDue {
			return err
		}
		return view.publishChange(tx, userID, buildInvitationNotice(artisanID))
	})
}

// insertInvitation reports an artisan who cannot be invited as an error on the request's field.
func (j *Job) insertInvitation(tx *database.Session, inviterID, artisanID uuid.UUID, field string) (inserted bool, err error) {
	if err := j.checkInvitee(tx, inviterID, artisanID, field); err != nil {
		return false, err
	}
	invitedIDs, err := j.listInvitedIDs(tx)
	if err != nil || slices.Contains(invitedIDs, artisanID) {
		return false, err
	}
	if len(invitedIDs) >= maxInvitationsPerJob {
		return false, errInvitationLimit
	}
	return true, tx.Exec("INSERT INTO job_invitations (job_id, artisan_id) VALUES (?, ?)", j.ID, artisanID).Error
}

func (j *Job) checkInvitee(session *database.Session, inviterID, artisanID uuid.UUID, field string) error {
	isFavourite, err := professional.IsFavourite(session, inviterID, artisanID, api.ProfessionalKindArtisan)
	if err != nil {
		return err
	}
	if !isFavourite {
		return apperror.NewInvalidField("not_favourite", field, "Save this artisan as a favourite to request a quote from them.")
	}
	profile, isVerified, err := professional.FindVerifiedProfile(session, artisanID, api.ProfessionalKindArtisan)
	switch {
	case err != nil:
		return err
	case !isVerified:
		return apperror.NewInvalidField("artisan_not_verified", field, "This artisan is not verified at the moment, so they cannot quote.")
	case !slices.Contains(profile.Trades, j.Category):
		return apperror.NewInvalidField("trade_mismatch", field, "This artisan does not do this kind of work.")
	default:
		return nil
	}
}

func (j *Job) listInvitedIDs(session *database.Session) ([]uuid.UUID, error) {
	var artisanIDs []uuid.UUID
	err := session.Table("job_invitations").Where("job_id = ?", j.ID).Pluck("artisan_id", &artisanIDs).Error
	return artisanIDs, err
}

// notifyMatchedArtisans tells the invited and the nearest artisans of a newly opened job, once.
func notifyMatchedArtisans(tx *database.Session, jobID uuid.UUID) error {
	opened, err := LockJob(tx, jobID)
	if err != nil || !opened.IsMatchingDue {
		return err
	}
	if err := tx.Model(opened).Update("is_matching_due", false).Error; err != nil || !opened.isOpen() {
		return err
	}
	invitedIDs, err := opened.listInvitedIDs(tx)
	if err != nil {
		return err
	}
	nearestIDs, err := professional.ListNearestIDs(tx, api.ProfessionalKindArtisan, &opened.Category, opened.getPoint(), notifiedArtisanCount)
	if err != nil {
		return err
	}
	return opened.publishChange(tx, uuid.Nil, buildInvitationNotice(invitedIDs...), notice{
		selectRecipients: func(members audience) []uuid.UUID {
			return lo.Without(nearestIDs, slices.Concat(invitedIDs, members.viewerIDs)...)
		},
		kind:  api.NotificationKindJob,
		title: lo.Ternary(opened.Urgency == api.UrgencyUrgent, "Urgent job near you", "New job near you"),
		body:  opened.AreaName + ".",
	})
}

func buildInvitationNotice(artisanIDs ...uuid.UUID) notice {
	return notice{
		selectRecipients: selectUsers(artisanIDs...),
		kind:             api.NotificationKindJob,
		title:            "A client asked you for a quote",
		body:             "you are one of their favourites.",
		sendPush:         true,
	}
}
