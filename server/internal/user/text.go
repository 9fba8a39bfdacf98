package user

import (
	"regexp"
	"strings"
)

// formatCharacterPattern matches the invisible marks that contact lists and chat apps put around copied text.
var formatCharacterPattern = regexp.MustCompile(`\p{Cf}`)

func trimPastedText(input string) string {
	return strings.TrimSpace(formatCharacterPattern.ReplaceAllString(input, ""))
}
