package professional

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/deeplink"
	"ulofix/server/internal/notification"
	"ulofix/server/internal/user"
)

// UpdateUser changes the name or the phone of userID. A new name returns their verified profiles to the queue.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, request api.UpdateUserRequest) error {
	return s.DB.RunTransaction(ctx, func(tx *database.Session) error {
		account, err := user.LockUser(tx, userID)
		if err != nil {
			return err
		}
		previousName := account.Name
		if err := user.UpdateDetails(tx, account, request); err != nil || !isNameChanged(previousName, account.Name) {
			return err
		}
		profiles, err := listProfiles(tx, userID)
		if err != nil {
			return err
		}
		for _, profile := range profiles {
			if err := recordNameChange(tx, profile); err != nil {
				return err
			}
		}
		return nil
	})
}

// isNameChanged is false for a name that is set for the first time, or that differs only in case or spacing.
func isNameChanged(previousName, name string) bool {
	return previousName != "" && !slices.EqualFunc(strings.Fields(previousName), strings.Fields(name), strings.EqualFold)
}

// recordNameChange keeps the Verified badge off a name that no admin has compared with the ID.
// The new submitted_at also refuses the decision of an admin who opened the case under the previous name.
func recordNameChange(tx *database.Session, profile Profile) error {
	if profile.Verification != api.VerificationVerified {
		return updateProfile(tx, profile.UserID, profile.Kind, map[string]any{"submitted_at": tx.Now})
	}
	err := updateProfile(tx, profile.UserID, profile.Kind, map[string]any{"submitted_at": tx.Now, "verification": api.VerificationPending})
	if err != nil {
		return err
	}
	return notification.NotifyUsers(tx, notification.Content{
		Kind:  api.NotificationKindAccount,
		Title: "We are checking your new name",
		Body:  fmt.Sprintf("Your %s profile can send quotes again once we have checked it against your ID. Paid work continues.", profile.Kind),
		Link:  deeplink.BuildVerificationLink(profile.Kind),
	}, profile.UserID)
}
