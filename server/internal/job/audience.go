package job

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/deeplink"
	"ulofix/server/internal/notification"
	"ulofix/server/internal/realtime"
)

// audience is the client's side of a job, as access stands now.
type audience struct {
	// viewerIDs see the job.
	viewerIDs []uuid.UUID
	// clientIDs are told of its events: hirerIDs and the occupant.
	clientIDs []uuid.UUID
	// hirerIDs choose among its quotes: approverIDs and the requester.
	hirerIDs    []uuid.UUID
	approverIDs []uuid.UUID
}

// notice is a notification about a job, which supplies its link and its property.
type notice struct {
	selectRecipients func(audience) []uuid.UUID
	kind             api.NotificationKind
	title            string
	// body follows the job's title.
	body     string
	sendPush bool
}

func selectClients(members audience) []uuid.UUID { return members.clientIDs }

func selectHirers(members audience) []uuid.UUID { return members.hirerIDs }

func selectApprovers(members audience) []uuid.UUID { return members.approverIDs }

func selectUsers(userIDs ...uuid.UUID) func(audience) []uuid.UUID {
	return func(audience) []uuid.UUID { return userIDs }
}

func (j *Job) selectArtisan(audience) []uuid.UUID { return []uuid.UUID{*j.ArtisanID} }

func (j *Job) selectBothSides(members audience) []uuid.UUID {
	return slices.Concat(members.clientIDs, j.selectArtisan(members))
}

func (j *Job) loadAudience(session *database.Session) (audience, error) {
	var accessRows []struct {
		UserID     uuid.UUID
		IsApprover bool
	}
	if j.PropertyID != nil {
		query := session.Table("property_access").Where("property_id = ? AND user_id IS DISTINCT FROM ?", j.PropertyID, j.ArtisanID)
		if err := query.Find(&accessRows).Error; err != nil {
			return audience{}, fmt.Errorf("list users of property %s: %w", j.PropertyID, err)
		}
	}

	var members audience
	for _, access := range accessRows {
		members.addViewer(j, access.UserID, access.IsApprover)
	}
	if j.OccupantID != nil && !slices.Contains(members.viewerIDs, *j.OccupantID) {
		members.addViewer(j, *j.OccupantID, false)
	}
	return members, nil
}

func (a *audience) addViewer(subject *Job, userID uuid.UUID, isApprover bool) {
	isHirer := isApprover || userID == subject.RequesterID
	a.viewerIDs = append(a.viewerIDs, userID)
	if isHirer || isSameID(subject.OccupantID, userID) {
		a.clientIDs = append(a.clientIDs, userID)
	}
	if isHirer {
		a.hirerIDs = append(a.hirerIDs, userID)
	}
	if isApprover {
		a.approverIDs = append(a.approverIDs, userID)
	}
}

// publishChange sends each notice to its recipients other than actorID, and publishes job:status
// to all of them and to both sides. actorID is uuid.Nil for an admin or a background task.
func (j *Job) publishChange(tx *database.Session, actorID uuid.UUID, notices ...notice) error {
	members, err := j.loadAudience(tx)
	if err != nil {
		return err
	}
	subscriberIDs := append([]uuid.UUID{actorID, lo.FromPtr(j.ArtisanID)}, members.viewerIDs...)
	for _, message := range notices {
		recipientIDs := lo.Without(message.selectRecipients(members), actorID)
		if err := notification.NotifyUsers(tx, j.buildContent(message), recipientIDs...); err != nil {
			return err
		}
		subscriberIDs = append(subscriberIDs, recipientIDs...)
	}
	realtime.PublishJobStatus(tx, lo.Uniq(lo.Compact(subscriberIDs)), j.ID, j.Status)
	return nil
}

func (j *Job) buildContent(message notice) notification.Content {
	return notification.Content{
		Kind:       message.kind,
		Title:      message.title,
		Body:       j.Title + ": " + message.body,
		Link:       deeplink.BuildLink(deeplink.Job, j.ID),
		PropertyID: j.PropertyID,
		SendPush:   message.sendPush,
	}
}
