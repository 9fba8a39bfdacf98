package geo

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// An ordinal is one token, so that the "rd" of "3rd" is not read as "road".
var tokenPattern = regexp.MustCompile(`[0-9]+(?:(?:st|nd|rd|th)\b)?|[a-z]+`)

// tokenizeAddress splits address at punctuation into segments of lower-case ASCII tokens.
func tokenizeAddress(address string) [][]string {
	var segments [][]string
	for text := range strings.FieldsFuncSeq(foldCharacters(address), isSegmentSeparator) {
		segments = append(segments, canonicalizeTokens(joinInitials(tokenPattern.FindAllString(text, -1))))
	}
	return segments
}

func isSegmentSeparator(character rune) bool {
	return strings.ContainsRune(",;:|()\n\t", character)
}

// foldCharacters lower-cases text and removes diacritics, apostrophes and invisible characters.
func foldCharacters(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Mn, unicode.Cf) || strings.ContainsRune("'’‘`ʼ", character) {
			return -1
		}
		character = unicode.ToLower(character)
		if replacement, found := hausaLetters[character]; found {
			return replacement
		}
		return character
	}, norm.NFKD.String(text))
}

// hausaLetters have no Unicode decomposition.
var hausaLetters = map[rune]rune{'ɓ': 'b', 'ɗ': 'd', 'ƙ': 'k', 'ƴ': 'y'}

// joinInitials merges each run of single letters, as in "G.R.A." and "V/I".
func joinInitials(tokens []string) []string {
	var joined []string
	for index, token := range tokens {
		if index > 0 && isInitial(token) && isInitial(tokens[index-1]) {
			joined[len(joined)-1] += token
		} else {
			joined = append(joined, token)
		}
	}
	return joined
}

func canonicalizeTokens(tokens []string) []string {
	for index, token := range tokens {
		if canonical, found := canonicalTokens[token]; found {
			tokens[index] = canonical
		}
		// "ph" is "phase" before one digit, and Port Harcourt anywhere else.
		if index > 0 && tokens[index-1] == "ph" && isNumber(tokens[index]) && len(tokens[index]) == 1 {
			tokens[index-1] = "phase"
		}
		// "close" is not a street type in "close to".
		if index > 0 && tokens[index-1] == "close" && token == "to" {
			tokens[index-1] = "near"
		}
	}
	return tokens
}

func isInitial(token string) bool {
	return len(token) == 1 && !isNumber(token)
}

func isNumber(token string) bool {
	return unicode.IsDigit(rune(token[0]))
}

func buildNameKey(name string) string {
	return buildKey(slices.Concat(tokenizeAddress(name)...))
}

// buildKey returns a lookup key that ignores the usual variation in Nigerian place names: word
// breaks (Portharcourt), doubled consonants (Ebute Meta) and "sh" for "s" (Oshogbo).
func buildKey(tokens []string) string {
	var key strings.Builder
	var previous rune
	for _, character := range strings.Join(tokens, "") {
		isDoubledConsonant := character == previous && !strings.ContainsRune("aeiou0123456789", character)
		isDigraphSuffix := previous == 's' && character == 'h'
		if !isDoubledConsonant && !isDigraphSuffix {
			key.WriteRune(character)
			previous = character
		}
	}
	return key.String()
}
