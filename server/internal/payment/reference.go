package payment

import (
	"crypto/rand"
	"math/big"

	"github.com/samber/lo"
)

// A charge's reference is ReferencePrefix followed by ReferenceCodeLength characters.
// A payer types it into a bank app, so it has no punctuation and none of 0, 1, I, L, O and U.
const (
	ReferencePrefix     = "UFX"
	ReferenceCodeLength = 10
	referenceAlphabet   = "23456789ABCDEFGHJKMNPQRSTVWXYZ"
)

// NewReference returns a random reference for one charge, such as "UFX7K3M9QPA2D".
func NewReference() string {
	alphabetSize := big.NewInt(int64(len(referenceAlphabet)))
	code := lo.Times(ReferenceCodeLength, func(int) byte {
		return referenceAlphabet[lo.Must(rand.Int(rand.Reader, alphabetSize)).Int64()]
	})
	return ReferencePrefix + string(code)
}
