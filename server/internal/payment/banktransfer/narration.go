package banktransfer

import (
	"fmt"
	"regexp"
	"strings"

	"ulofix/server/internal/database"
	"ulofix/server/internal/payment"
)

var (
	nonAlphanumericPattern = regexp.MustCompile(`[^A-Z0-9]+`)
	lookAlikeReplacer      = strings.NewReplacer("B", "8", "G", "6", "S", "5", "U", "V", "Z", "2")
)

// findCharge returns the charge whose reference is in narration, unless there is none or more than one.
// Payers change its case, split it, omit its prefix and misread it, and banks add text around it.
func findCharge(session *database.Session, narration string) (*bankCharge, bool, error) {
	text := lookAlikeReplacer.Replace(NormalizeIdentifier(narration))
	var candidateKeys database.TextArray[string]
	for end := payment.ReferenceCodeLength; end <= len(text); end++ {
		candidateKeys = append(candidateKeys, text[end-payment.ReferenceCodeLength:end])
	}

	var charges []bankCharge
	if err := session.Where("match_key = ANY(?)", candidateKeys).Find(&charges).Error; err != nil {
		return nil, false, fmt.Errorf("find bank charge among %d candidate keys: %w", len(candidateKeys), err)
	}
	if len(charges) != 1 {
		return nil, false, nil
	}
	return &charges[0], true, nil
}

func buildMatchKey(reference string) string {
	return lookAlikeReplacer.Replace(strings.TrimPrefix(reference, payment.ReferencePrefix))
}

// NormalizeIdentifier keeps only letters and digits, in upper case.
func NormalizeIdentifier(text string) string {
	return nonAlphanumericPattern.ReplaceAllString(strings.ToUpper(text), "")
}
