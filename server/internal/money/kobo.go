// Package money does integer arithmetic on Naira amounts and quantities.
package money

import (
	"fmt"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

// Kobo is an amount in hundredths of a Naira.
type Kobo int64

const (
	// Naira is the number of kobo in ₦1.
	Naira Kobo = 100
	// MaxQuoteTotal is the limit for a quote, a change order or a supplier quote.
	MaxQuoteTotal = 100_000_000 * Naira
)

// FormatNaira returns amount as users see it, such as "₦13,000.00".
func FormatNaira(amount Kobo) string {
	if amount < 0 {
		return "-" + FormatNaira(-amount)
	}
	wholeNaira := message.NewPrinter(language.English).Sprintf("%d", int64(amount/Naira))
	return fmt.Sprintf("₦%s.%02d", wholeNaira, amount%Naira)
}
