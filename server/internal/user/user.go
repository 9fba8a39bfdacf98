// Package user stores accounts and their personal details.
package user

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
)

var (
	// ErrNotFound reports an id with no account.
	ErrNotFound = apperror.NewNotFound("user_not_found", "We could not find that account.")
	// ErrDeletionPending reports new work by a user who has requested deletion.
	ErrDeletionPending = apperror.NewConflict("deletion_pending", "Your account is due to be deleted. Cancel the deletion in Settings to continue.")
)

// User is an account. No other table keeps a copy of Name or Phone, so erasure clears them here.
type User struct {
	ID                      uuid.UUID
	Email                   string
	PasswordHash            string
	Name                    string
	Phone                   string
	Roles                   database.TextArray[api.Role]
	WithdrawalsBlockedUntil *time.Time
	DeletionRequestedAt     *time.Time
	ErasedAt                *time.Time
	CreatedAt               time.Time
}

// GetUser returns the account userID.
func GetUser(session *database.Session, userID uuid.UUID) (*User, error) {
	return database.GetRow[User](session.Where("id = ?", userID), ErrNotFound)
}

// FindUserByEmail returns the account with the normalized email, if there is one.
func FindUserByEmail(session *database.Session, email string) (*User, bool, error) {
	return database.FindRow[User](session.Where("email = ? AND erased_at IS NULL", email))
}

// LockUser locks the account userID, which serializes that user's commands.
func LockUser(tx *database.Session, userID uuid.UUID) (*User, error) {
	return database.GetRow[User](tx.Clauses(database.ForUpdate).Where("id = ?", userID), ErrNotFound)
}

// LockActiveUser is LockUser for a command that starts new work.
// It returns ErrDeletionPending if the user has requested deletion.
func LockActiveUser(tx *database.Session, userID uuid.UUID) (*User, error) {
	account, err := LockUser(tx, userID)
	if err != nil {
		return nil, err
	}
	if account.DeletionRequestedAt != nil {
		return nil, ErrDeletionPending
	}
	return account, nil
}

// NewPerson returns a user as others see them. A name is empty before profile setup and after erasure.
func NewPerson(userID uuid.UUID, name string) api.Person {
	return api.Person{ID: userID, Name: lo.CoalesceOrEmpty(name, "Ulofix user")}
}

// NewContact is NewPerson with a phone number. Pass an empty phone to withhold it.
func NewContact(userID uuid.UUID, name, phone string) api.Contact {
	return api.Contact{ID: userID, Name: NewPerson(userID, name).Name, Phone: lo.EmptyableToPtr(phone)}
}
