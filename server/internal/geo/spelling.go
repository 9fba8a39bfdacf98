package geo

// minCorrectableLength excludes short names, which often differ by one letter: Okota, Ikota, Ojota.
const minCorrectableLength = 7

// correctSpelling returns the first of knownKeys that has key's first letter and is one edit away
// from it, or "" if there is none.
func correctSpelling(key string, knownKeys []string) string {
	for _, knownKey := range knownKeys {
		if len(knownKey) >= minCorrectableLength && knownKey[0] == key[0] && isOneEditApart(key, knownKey) {
			return knownKey
		}
	}
	return ""
}

// isOneEditApart reports whether one insertion, deletion, substitution or transposition makes a equal b.
func isOneEditApart(a, b string) bool {
	for a != "" && b != "" && a[0] == b[0] {
		a, b = a[1:], b[1:]
	}
	for a != "" && b != "" && a[len(a)-1] == b[len(b)-1] {
		a, b = a[:len(a)-1], b[:len(b)-1]
	}
	isTransposition := len(a) == 2 && len(b) == 2 && a[0] == b[1] && a[1] == b[0]
	return isTransposition || max(len(a), len(b)) == 1
}
