package checkout

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/google/uuid"

	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/task"
	"ulofix/server/internal/wallet"
)

var errInvalidWebhook = apperror.NewUnauthenticated("invalid_webhook", "The webhook's signature or body is not valid.")

type paymentWebhook struct {
	ID        uuid.UUID
	Reference string
	DueAt     *time.Time
	CreatedAt time.Time
}

// ReceiveWebhook authenticates, stores and processes a webhook. It succeeds once the webhook
// is stored, because a background task retries any that could not be processed.
func (s *Service) ReceiveWebhook(ctx context.Context, header http.Header, body []byte) error {
	reference, err := s.Gateway.ParseWebhook(header, body)
	if err != nil {
		return errInvalidWebhook
	}
	session := s.DB.NewSession(ctx)
	webhook := &paymentWebhook{ID: database.NewID(), Reference: reference, DueAt: new(session.Now.Add(task.RetryDelay))}
	if err := session.Create(webhook).Error; err != nil {
		return fmt.Errorf("store webhook for reference %s: %w", reference, err)
	}
	if err := s.processWebhook(ctx, webhook); err != nil {
		slog.ErrorContext(ctx, "webhook stored for retry", "reference", reference, "error", err)
	}
	return nil
}

func (s *Service) retryDueWebhooks(ctx context.Context) error {
	return task.ProcessDueRows(ctx, s.DB, "payment_webhooks", s.processWebhook)
}

func (s *Service) processWebhook(ctx context.Context, webhook *paymentWebhook) error {
	err := s.syncReference(ctx, webhook.Reference)
	if errors.Is(err, ErrChargeNotFound) {
		// A charge is stored before the gateway hears of it, so no retry would find this one.
		slog.WarnContext(ctx, "webhook names an unknown reference", "reference", webhook.Reference)
	} else if err != nil {
		return err
	}
	return s.DB.NewSession(ctx).Model(webhook).Update("due_at", nil).Error
}

// syncReference tells a payout from a charge by its reference, which for a payout is a UUID.
func (s *Service) syncReference(ctx context.Context, reference string) error {
	withdrawalID, err := uuid.Parse(reference)
	if err != nil {
		return s.ConfirmCharge(ctx, reference)
	}
	wallets := wallet.Service{DB: s.DB, Gateway: s.Gateway}
	return wallets.SyncWithdrawal(ctx, withdrawalID)
}
