package invitation

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/deeplink"
	"ulofix/server/internal/mail"
	"ulofix/server/internal/notification"
)

// wording is the text of one kind of invitation.
type wording struct {
	title string
	// offer completes "<inviter> has invited you to <offer> <subject>".
	offer string
	// invitee completes "<invitee> accepted your invitation".
	invitee string
}

var wordings = map[api.InvitationKind]wording{
	api.InvitationKindTenant:     {title: "Your lease is ready to accept", offer: "accept your lease for", invitee: "A tenant"},
	api.InvitationKindTeamMember: {title: "You are invited to join a team", offer: "work with", invitee: "A team member"},
	api.InvitationKindManager:    {title: "A landlord wants to hire you", offer: "manage", invitee: "A manager"},
	api.InvitationKindOwner:      {title: "Your property is ready to claim", offer: "join as the owner of", invitee: "The owner"},
}

const emailBodyFormat = `%s has invited you to %s %s.

To accept, open the Ulofix app and sign in with %s. If you have no account yet, sign up with that same address. The invitation will be waiting on your home screen.

%s

If you were not expecting this, you can ignore it.`

// deliverInvitations emails each invitee, and notifies those who already have an account.
func deliverInvitations(tx *database.Session, invitationIDs database.UUIDArray) ([]api.Invitation, error) {
	invitations, err := findInvitations(selectInvitations(tx).Where("invitations.id = ANY(?)", invitationIDs))
	if err != nil {
		return nil, err
	}
	emailsByKind := map[api.InvitationKind]database.TextArray[string]{}
	messages := make([]mail.Message, len(invitations))
	for index, invitation := range invitations {
		emailsByKind[invitation.Kind] = append(emailsByKind[invitation.Kind], invitation.Email)
		messages[index] = buildMessage(invitation)
	}
	for kind, emails := range emailsByKind {
		if err := notifyInvitees(tx, kind, emails); err != nil {
			return nil, err
		}
	}
	return invitations, mail.EnqueueMessages(tx, messages...)
}

func buildMessage(invitation api.Invitation) mail.Message {
	text := wordings[invitation.Kind]
	return mail.Message{
		Recipient: invitation.Email,
		Subject:   text.title + " on Ulofix",
		Body:      fmt.Sprintf(emailBodyFormat, invitation.Inviter.Name, text.offer, invitation.Subject, invitation.Email, deeplink.Invitations),
	}
}

func notifyInvitees(tx *database.Session, kind api.InvitationKind, emails database.TextArray[string]) error {
	var userIDs []uuid.UUID
	if err := tx.Table("users").Where("email = ANY(?) AND erased_at IS NULL", emails).Pluck("id", &userIDs).Error; err != nil {
		return err
	}
	return notification.NotifyUsers(tx, notification.Content{
		Kind:     getNotificationKind(kind),
		Title:    wordings[kind].title,
		Body:     "Open the invitation to accept or decline it.",
		Link:     deeplink.Invitations,
		SendPush: true,
	}, userIDs...)
}

// NotifyInviter tells the inviter that invitation was accepted or declined, unless it is no longer theirs.
func NotifyInviter(tx *database.Session, invitation *Invitation) error {
	_, isStillTheirs, err := database.FindRow[Invitation](selectSent(tx, invitation.InviterID, invitation.ID))
	if !isStillTheirs {
		return err
	}
	content := notification.Content{
		Kind:  getNotificationKind(invitation.Kind),
		Title: fmt.Sprintf("%s %s your invitation", wordings[invitation.Kind].invitee, invitation.Status),
		Body:  "Open your team to see who.",
		Link:  deeplink.Team,
	}
	switch invitation.Kind {
	case api.InvitationKindTenant:
		content.Body = "Open the lease for details."
		content.Link = deeplink.BuildLink(deeplink.Lease, *invitation.LeaseID)
		content.PropertyID = &invitation.PropertyIDs[0]
	case api.InvitationKindOwner:
		content.Body = "Open the property for details."
		content.Link = deeplink.BuildLink(deeplink.Property, invitation.PropertyIDs[0])
		content.PropertyID = &invitation.PropertyIDs[0]
	}
	return notification.NotifyUsers(tx, content, invitation.InviterID)
}

func getNotificationKind(kind api.InvitationKind) api.NotificationKind {
	return lo.Ternary(kind == api.InvitationKindTenant, api.NotificationKindLease, api.NotificationKindTeam)
}
