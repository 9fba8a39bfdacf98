package database

import (
	"database/sql"
	"strings"

	"github.com/samber/lo"
	"golang.org/x/text/unicode/norm"
)

// ContainsWordsSQL follows remove_accents(text). It is true if text has every word given to BindSearchWords, in any order.
const ContainsWordsSQL = " ILIKE ALL(ARRAY(SELECT remove_accents(unnest(CAST(@word_patterns AS text[])))))"

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// BuildContainsPattern returns an ILIKE pattern that matches search as literal text.
// It normalizes first, because remove_accents would turn a full-width percent sign into a wildcard.
func BuildContainsPattern(search string) string {
	return "%" + likeEscaper.Replace(norm.NFKC.String(strings.TrimSpace(search))) + "%"
}

// BindSearchWords returns the named argument of ContainsWordsSQL.
func BindSearchWords(search string) sql.NamedArg {
	patterns := lo.Map(strings.Fields(search), func(word string, _ int) string { return BuildContainsPattern(word) })
	return sql.Named("word_patterns", TextArray[string](patterns))
}
