package auth

import (
	"context"
	"time"

	"github.com/google/uuid"

	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/ratelimit"
	"ulofix/server/internal/user"
)

// ErrTooManyAttempts reports a password or a code that was tried too often.
var ErrTooManyAttempts = apperror.NewRateLimited("too_many_attempts", "Too many wrong tries. Try again in 15 minutes.")

// AttemptLockDuration is the time that ErrTooManyAttempts names.
const AttemptLockDuration = 15 * time.Minute

var passwordConfirmationLimit = ratelimit.Limit{
	Name:          "password_confirmation",
	MaxAttempts:   10,
	Window:        AttemptLockDuration,
	ExceededError: ErrTooManyAttempts,
}

// ConfirmPassword checks the password of the signed-in userID. Call it outside any transaction.
// A wrong password is a 400 on field, because a 401 would end the app's session.
func ConfirmPassword(ctx context.Context, db *database.DB, userID uuid.UUID, field, password string) error {
	session := db.NewSession(ctx)
	if err := passwordConfirmationLimit.RecordAttempt(session, userID.String()); err != nil {
		return err
	}
	account, err := user.GetUser(session, userID)
	if err != nil {
		return err
	}
	if !MatchPassword(account.PasswordHash, password) {
		return apperror.NewInvalidField("wrong_password", field, "That password is not correct.")
	}
	return passwordConfirmationLimit.ResetAttempts(session, userID.String())
}
