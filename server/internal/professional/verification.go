package professional

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/deeplink"
	"ulofix/server/internal/notification"
	"ulofix/server/internal/user"
)

var errVerificationChanged = apperror.NewConflict("verification_changed", "This verification has changed since you opened it. Review it again.")

// Decision is one transition of a profile's verification.
type Decision struct {
	from              []api.Verification
	to                api.Verification
	notificationTitle string
}

// The decisions that an admin can make. DecisionVerify also reverses a mistaken rejection.
var (
	DecisionVerify = Decision{
		from:              []api.Verification{api.VerificationPending, api.VerificationRejected},
		to:                api.VerificationVerified,
		notificationTitle: "You are verified",
	}
	DecisionReject = Decision{
		from:              []api.Verification{api.VerificationPending},
		to:                api.VerificationRejected,
		notificationTitle: "We could not verify your ID",
	}
	DecisionRevoke = Decision{
		from:              []api.Verification{api.VerificationVerified},
		to:                api.VerificationRejected,
		notificationTitle: "Your verification was withdrawn",
	}
)

// ApplyDecision changes the verification of a profile and notifies its owner.
// reason is empty for DecisionVerify. submittedAt, unless nil, identifies the submission that the admin saw.
func ApplyDecision(tx *database.Session, userID uuid.UUID, kind api.ProfessionalKind, decision Decision, reason string, submittedAt *time.Time) error {
	if _, err := user.LockUser(tx, userID); err != nil {
		return err
	}
	profile, err := database.GetRow[Profile](selectProfile(tx, userID, kind), ErrNotFound)
	if err != nil {
		return err
	}
	isResubmitted := submittedAt != nil && !submittedAt.Equal(profile.SubmittedAt)
	if isResubmitted || !slices.Contains(decision.from, profile.Verification) {
		return errVerificationChanged
	}

	reason = strings.TrimSpace(reason)
	err = updateProfile(tx, userID, kind, map[string]any{"verification": decision.to, "rejection_reason": lo.EmptyableToPtr(reason)})
	if err != nil {
		return err
	}
	return notification.NotifyUsers(tx, notification.Content{
		Kind:     api.NotificationKindAccount,
		Title:    decision.notificationTitle,
		Body:     lo.CoalesceOrEmpty(reason, fmt.Sprintf("Your %s profile is live. You can now send quotes.", kind)),
		Link:     deeplink.BuildVerificationLink(kind),
		SendPush: true,
	}, userID)
}
