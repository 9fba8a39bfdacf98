package user

import (
	"net/mail"
	"strings"

	"ulofix/server/internal/apperror"
)

// NormalizeEmail trims and lower-cases input. An invalid address is reported on field.
func NormalizeEmail(field, input string) (string, error) {
	email := strings.ToLower(trimPastedText(input))
	_, domain, _ := strings.Cut(email, "@")
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || !strings.Contains(domain, ".") {
		return "", apperror.NewInvalidField("invalid_email", field, "Enter a valid email address.")
	}
	return email, nil
}
