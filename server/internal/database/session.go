package database

import (
	"context"
	"time"

	"gorm.io/gorm"

	"ulofix/server/internal/calendar"
)

const maxTransactionAttempts = 3

// Session runs statements for one command or one read. A parameter named tx must be a
// transaction; one named session may be either. A frequent statement reads its rows with Find:
// Scan also formats the whole statement for the logger, even one that discards it.
type Session struct {
	*gorm.DB
	// Now is business time, fixed when the session starts.
	Now time.Time

	events []any
}

// NewSession returns a session outside any transaction, for reads and single statements.
func (db *DB) NewSession(ctx context.Context) *Session {
	return &Session{DB: db.gormDB.WithContext(ctx), Now: db.Now()}
}

// GetToday returns the date of Now in Africa/Lagos.
func (s *Session) GetToday() calendar.Date { return calendar.GetLagosDate(s.Now) }

// EmitAfterCommit passes event to DB.OnCommit if the transaction commits.
func (s *Session) EmitAfterCommit(event any) { s.events = append(s.events, event) }

// RunTransaction commits what command wrote unless it returns an error. A transaction that
// PostgreSQL aborts to break a deadlock runs again, so command must have no other side effect.
// It must not open another session either: under load that exhausts the pool.
func (db *DB) RunTransaction(ctx context.Context, command func(tx *Session) error) error {
	for attempt := 1; ; attempt++ {
		var tx *Session
		err := db.gormDB.WithContext(ctx).Transaction(func(gormTx *gorm.DB) error {
			tx = &Session{DB: gormTx, Now: db.Now()}
			return command(tx)
		})
		if err == nil {
			db.OnCommit(tx.events)
			return nil
		}
		if !isDeadlock(err) || attempt == maxTransactionAttempts {
			return err
		}
	}
}

// RunCommand is RunTransaction for a command that returns a result.
func RunCommand[Result any](ctx context.Context, db *DB, command func(tx *Session) (Result, error)) (Result, error) {
	var result Result
	err := db.RunTransaction(ctx, func(tx *Session) (err error) {
		result, err = command(tx)
		return err
	})
	return result, err
}
