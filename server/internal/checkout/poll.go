package checkout

import (
	"context"
	"time"

	"ulofix/server/internal/database"
	"ulofix/server/internal/escrow"
	"ulofix/server/internal/payment"
	"ulofix/server/internal/task"
)

const (
	minActivePollDelay = 15 * time.Second
	// lastPollMargin is how long before its expiry a checkout is polled once more, so that a
	// payment whose webhook was lost still funds it.
	lastPollMargin = time.Minute
	// Any reference can receive money later, so each is polled up to 8 more times, ever further apart.
	minIdlePollDelay = time.Hour
	maxPolledAge     = 90 * 24 * time.Hour
)

func (s *Service) pollDueCharges(ctx context.Context) error {
	return task.ProcessDueRows(ctx, s.DB, "charges", func(ctx context.Context, attempt *charge) error {
		_, err := s.syncCharge(ctx, attempt)
		return err
	})
}

// scheduleNextPoll returns the checkout on which it based the schedule.
func scheduleNextPoll(session *database.Session, attempt *charge, status payment.Status) (*escrow.Checkout, error) {
	checkout, err := escrow.GetCheckout(session, attempt.CheckoutID)
	if err != nil {
		return nil, err
	}
	dueAt := calculateIdlePollTime(session.Now, attempt.CreatedAt)
	if checkout.IsPayable(session.Now) && status != payment.StatusFailed {
		dueAt = new(calculateActivePollTime(session.Now, attempt.CreatedAt, checkout.ExpiresAt))
	}
	return checkout, session.Exec("UPDATE charges SET due_at = ? WHERE id = ?", dueAt, attempt.ID).Error
}

func calculateActivePollTime(now, createdAt, expiresAt time.Time) time.Time {
	delay := max(now.Sub(createdAt)/2, minActivePollDelay)
	if untilLastPoll := expiresAt.Sub(now) - lastPollMargin; untilLastPoll > 0 {
		delay = min(delay, untilLastPoll)
	}
	return now.Add(delay)
}

// calculateIdlePollTime returns nil once the charge is older than maxPolledAge.
func calculateIdlePollTime(now, createdAt time.Time) *time.Time {
	age := now.Sub(createdAt)
	if age >= maxPolledAge {
		return nil
	}
	return new(now.Add(min(max(2*age, minIdlePollDelay), maxPolledAge-age)))
}
