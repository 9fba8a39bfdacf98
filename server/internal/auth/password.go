package auth

import (
	"fmt"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"ulofix/server/internal/apperror"
)

const (
	minPasswordCharacters = 8
	maxPasswordBytes      = 72
)

// HashPassword checks the length of a new password and returns its bcrypt hash.
func HashPassword(password string, cost int) (string, error) {
	if err := validatePassword(password); err != nil {
		return "", err
	}
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), cost)
	if err != nil {
		return "", fmt.Errorf("hash password at cost %d: %w", cost, err)
	}
	return string(passwordHash), nil
}

// MatchPassword reports whether password has passwordHash.
// bcrypt ignores bytes past the 72nd when it compares, so the length is checked here.
func MatchPassword(passwordHash, password string) bool {
	return bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(password)) == nil && len(password) <= maxPasswordBytes
}

// SimulatePasswordMatch takes as long as MatchPassword does on a hash of this cost,
// so that response time does not show whether an email has an account.
func SimulatePasswordMatch(cost int) {
	_, _ = bcrypt.GenerateFromPassword(nil, cost)
}

func validatePassword(password string) error {
	if utf8.RuneCountInString(password) < minPasswordCharacters {
		return apperror.NewInvalidField("invalid_password", "password", "Choose a password of at least 8 characters.")
	}
	if len(password) > maxPasswordBytes {
		return apperror.NewInvalidField("invalid_password", "password", "That password is too long. Choose a shorter one.")
	}
	return nil
}
