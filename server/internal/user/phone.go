package user

import (
	"regexp"
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"

	"ulofix/server/internal/apperror"
)

const defaultPhoneRegion = "NG"

// foreignExitCodePattern matches the 00 that is dialled abroad. The parser knows only Nigeria's own 009.
var foreignExitCodePattern = regexp.MustCompile(`^00 ?([1-8])`)

// NormalizePhone returns input in E.164. An invalid number is reported on field.
func NormalizePhone(field, input string) (string, error) {
	number, err := phonenumbers.Parse(foreignExitCodePattern.ReplaceAllString(trimPastedText(input), "+$1"), defaultPhoneRegion)
	// The parser maps letters to keypad digits, which would turn a mistyped "O" into a 6.
	if err != nil || !phonenumbers.IsValidNumber(number) || strings.ContainsFunc(input, unicode.IsLetter) {
		return "", apperror.NewInvalidField("invalid_phone", field,
			"Enter a valid phone number, such as 0803 123 4567. Start a foreign number with + and its country code.")
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}
