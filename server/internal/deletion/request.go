package deletion

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/auth"
	"ulofix/server/internal/calendar"
	"ulofix/server/internal/database"
	"ulofix/server/internal/deeplink"
	"ulofix/server/internal/job"
	"ulofix/server/internal/notification"
	"ulofix/server/internal/order"
	"ulofix/server/internal/user"
	"ulofix/server/internal/wallet"
)

// gracePeriod is how long a request can be cancelled.
const gracePeriod = 14 * 24 * time.Hour

// GetStatus returns the deletion request of userID, if any, and whatever blocks deletion now.
func (s *Service) GetStatus(ctx context.Context, userID uuid.UUID) (api.DeletionStatus, error) {
	session := s.DB.NewSession(ctx)
	account, err := user.GetUser(session, userID)
	if err != nil {
		return api.DeletionStatus{}, err
	}
	return describeStatus(session, account)
}

// RequestDeletion withdraws the open work of userID, pays out their wallet and schedules erasure.
// It returns a conflict that names the first blocker, if there is one. A repeat changes nothing.
func (s *Service) RequestDeletion(ctx context.Context, userID uuid.UUID, password string) (api.DeletionStatus, error) {
	if err := auth.ConfirmPassword(ctx, s.DB, userID, "password", password); err != nil {
		return api.DeletionStatus{}, err
	}
	err := s.DB.RunTransaction(ctx, func(tx *database.Session) error {
		account, err := user.LockUser(tx, userID)
		if err != nil || account.DeletionRequestedAt != nil {
			return err
		}
		status, err := describeStatus(tx, account)
		if err != nil {
			return err
		}
		if len(status.Blockers) > 0 {
			return apperror.NewConflict("deletion_blocked", "Your account cannot be deleted yet. "+status.Blockers[0].Message)
		}
		return scheduleErasure(tx, account)
	})
	if err != nil {
		return api.DeletionStatus{}, err
	}
	return s.GetStatus(ctx, userID)
}

// CancelDeletion keeps the account of userID. What the request withdrew stays withdrawn.
func (s *Service) CancelDeletion(ctx context.Context, userID uuid.UUID) (api.DeletionStatus, error) {
	err := s.DB.NewSession(ctx).Exec("UPDATE users SET deletion_requested_at = NULL WHERE id = ? AND erased_at IS NULL", userID).Error
	if err != nil {
		return api.DeletionStatus{}, fmt.Errorf("cancel deletion of user %s: %w", userID, err)
	}
	return s.GetStatus(ctx, userID)
}

func scheduleErasure(tx *database.Session, account *user.User) error {
	closingSteps := []func(*database.Session, uuid.UUID) error{
		job.CancelUnfundedJobs,
		job.WithdrawArtisanQuotes,
		order.CancelOpenRequests,
		order.WithdrawSupplierQuotes,
		wallet.WithdrawClosingBalance,
	}
	for _, step := range closingSteps {
		if err := step(tx, account.ID); err != nil {
			return err
		}
	}
	if err := tx.Model(account).Update("deletion_requested_at", tx.Now).Error; err != nil {
		return fmt.Errorf("schedule erasure of user %s: %w", account.ID, err)
	}
	return notification.NotifyUsers(tx, notification.Content{
		Kind:     api.NotificationKindAccount,
		Title:    "Your account will be deleted",
		Body:     fmt.Sprintf("We will erase your data on %s. You can cancel in Settings until then.", calendar.GetLagosDate(tx.Now.Add(gracePeriod)).FormatLong()),
		Link:     deeplink.AccountDeletion,
		SendPush: true,
	}, account.ID)
}

func describeStatus(session *database.Session, account *user.User) (api.DeletionStatus, error) {
	balances, err := wallet.DescribeWallet(session, account.ID)
	if err != nil {
		return api.DeletionStatus{}, err
	}
	status := api.DeletionStatus{WalletBalanceKobo: balances.BalanceKobo, RequestedAt: account.DeletionRequestedAt}
	if status.RequestedAt != nil {
		status.EraseAt = new(status.RequestedAt.Add(gracePeriod))
	}
	status.Blockers, err = listBlockers(session, account.ID, balances)
	return status, err
}
