// Package ratelimit counts attempts in PostgreSQL, so that a limit holds across instances.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"ulofix/server/internal/database"
	"ulofix/server/internal/task"
)

// Limit allows MaxAttempts within Window for each subject, such as an email address or a user id.
// The attempt that reaches MaxAttempts restarts the window, so a lock lasts a whole Window.
type Limit struct {
	Name        string
	MaxAttempts int
	Window      time.Duration
	// ExceededError is returned for every attempt past MaxAttempts.
	ExceededError error
}

// key_hash is not the first value, because GORM expands a slice that follows a parenthesis.
const recordAttemptSQL = `
	INSERT INTO attempt_counters AS counter (attempt_count, key_hash, expires_at)
	VALUES (1, @key_hash, @expires_at)
	ON CONFLICT (key_hash) DO UPDATE SET
		attempt_count = CASE WHEN counter.expires_at <= @now THEN 1 ELSE counter.attempt_count + 1 END,
		expires_at = CASE WHEN counter.expires_at <= @now OR counter.attempt_count + 1 = @max_attempts
			THEN excluded.expires_at ELSE counter.expires_at END
	RETURNING attempt_count`

// RecordAttempt counts one attempt by subject. When it guards a code or a password, call it
// outside the transaction and before the comparison, so that a failure cannot roll it back.
func (l Limit) RecordAttempt(session *database.Session, subject string) error {
	var attemptCount int
	err := session.Raw(recordAttemptSQL, map[string]any{
		"key_hash":     l.hashKey(subject),
		"now":          session.Now,
		"expires_at":   session.Now.Add(l.Window),
		"max_attempts": l.MaxAttempts,
	}).Find(&attemptCount).Error
	if err != nil {
		return fmt.Errorf("record %s attempt: %w", l.Name, err)
	}
	if attemptCount > l.MaxAttempts {
		return l.ExceededError
	}
	return nil
}

// UndoAttempt uncounts one attempt that failed through no fault of subject.
func (l Limit) UndoAttempt(session *database.Session, subject string) error {
	return session.Exec("UPDATE attempt_counters SET attempt_count = attempt_count - 1 WHERE key_hash = ?", l.hashKey(subject)).Error
}

// ResetAttempts forgets the attempts of subject.
func (l Limit) ResetAttempts(session *database.Session, subject string) error {
	return session.Exec("DELETE FROM attempt_counters WHERE key_hash = ?", l.hashKey(subject)).Error
}

// hashKey keeps email and IP addresses out of the table.
func (l Limit) hashKey(subject string) []byte {
	digest := sha256.Sum256([]byte(l.Name + ":" + subject))
	return digest[:]
}

// NewCleanupTask returns the task that deletes expired counters.
func NewCleanupTask(db *database.DB) task.Definition {
	return task.Definition{Name: "delete_expired_attempt_counters", Interval: 10 * time.Minute, Run: func(ctx context.Context) error {
		session := db.NewSession(ctx)
		return session.Exec("DELETE FROM attempt_counters WHERE expires_at <= ?", session.Now).Error
	}}
}
