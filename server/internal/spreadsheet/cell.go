package spreadsheet

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"github.com/samber/lo"
	"golang.org/x/text/unicode/norm"

	"ulofix/server/internal/apperror"
)

const (
	maxQuotedLength = 40
	// zeroWidthJoiner is invisible, but holds some emoji together.
	zeroWidthJoiner = '\u200D'
)

var (
	// blankSpellings are what people type for "nothing here".
	blankSpellings = []string{"", "-", "--", "–", "—", "n/a", "nil", "none", "null"}
	// dittoSpellings are what people type for "the same as the row above".
	dittoSpellings      = []string{`"`, "''", "“", "”", "〃", "-do-", "ditto", "same as above"}
	formulaErrorPattern = regexp.MustCompile(`^#(REF!|VALUE!|NAME\?|DIV/0!|NUM!|NULL!|N/A|#+)$`)
)

// Cell is one value of a sheet.
type Cell struct {
	// Text is the value as displayed, on one line.
	Text string
	// number is the exact value where a number format makes Text differ from it. A date is its serial number.
	number string
	// uses1904Dates marks a workbook whose serial numbers count from 1904.
	uses1904Dates bool
}

// IsBlank reports whether the cell holds nothing, or a placeholder such as "-" or "N/A".
func (c Cell) IsBlank() bool {
	return c.number == "" && slices.Contains(blankSpellings, strings.ToLower(c.Text))
}

func (c Cell) isDitto() bool { return slices.Contains(dittoSpellings, strings.ToLower(c.Text)) }

// ParseText returns Text if it has at most maxLength characters and is not a formula's error value.
func (c Cell) ParseText(maxLength int) (string, error) {
	if formulaErrorPattern.MatchString(c.Text) {
		return "", c.NewError("is a formula error. Type the value instead.")
	}
	if lo.RuneLength(c.Text) > maxLength {
		return "", c.NewError(fmt.Sprintf("is too long. Use at most %d characters.", maxLength))
	}
	return c.Text, nil
}

// NewError returns an *apperror.Error whose message quotes the cell and continues with predicate.
func (c Cell) NewError(predicate string) error {
	return apperror.NewInvalid("invalid_cell", quoteText(c.Text)+" "+predicate)
}

func quoteText(text string) string { return "“" + shortenText(text) + "”" }

func shortenText(text string) string {
	if lo.RuneLength(text) > maxQuotedLength {
		return fmt.Sprintf("%.*s…", maxQuotedLength, text)
	}
	return text
}

// cleanText composes accents, collapses white space and removes invisible characters.
func cleanText(text string) string {
	visible := strings.Map(func(character rune) rune {
		if !unicode.IsSpace(character) && character != zeroWidthJoiner && unicode.In(character, unicode.Cc, unicode.Cf) {
			return -1
		}
		return character
	}, text)
	return norm.NFC.String(strings.Join(strings.Fields(visible), " "))
}

// FoldText returns a key that is equal for texts that differ only in case, spacing or Unicode form.
func FoldText(text string) string { return strings.ToLower(cleanText(text)) }

// FoldWords is FoldText that ignores punctuation and symbols too.
func FoldWords(text string) string {
	isSeparator := func(character rune) bool { return !unicode.In(character, unicode.L, unicode.N, unicode.M) }
	return strings.Join(strings.FieldsFunc(FoldText(text), isSeparator), " ")
}
