// Package task describes background work without depending on the queue that runs it.
// PostgreSQL holds all due work, so a task takes no arguments and a lost trigger only delays it.
package task

import (
	"context"
	"time"

	"ulofix/server/internal/database"
)

// Name identifies a task, such as "expire_quotes".
type Name string

// Definition is a sweep over due work.
type Definition struct {
	Name     Name
	Interval time.Duration
	// Run processes everything that is due. It must be idempotent, and safe to run in several
	// processes at once. One failing row must not stop the others.
	Run func(ctx context.Context) error
}

// TriggerAfterCommit runs the task soon after tx commits, ahead of its next interval.
func TriggerAfterCommit(tx *database.Session, name Name) {
	tx.EmitAfterCommit(name)
}
