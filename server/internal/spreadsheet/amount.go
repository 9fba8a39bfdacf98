package spreadsheet

import (
	"regexp"
	"strings"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"ulofix/server/internal/money"
)

const (
	koboDecimalCount = 2
	maxNumberLength  = 40
)

var (
	// maxNumber keeps an amount in kobo well within int64.
	maxNumber = decimal.New(1, 15)
	// "#" stands in for "₦" on keyboards that lack it.
	currencyPattern = regexp.MustCompile(`^(₦|ngn|=n=|n|#) ?| ?(₦|ngn|naira)$`)
	// shorthandPattern allows one decimal before "k", because "50.50k" also means 50 Naira 50 kobo.
	shorthandPattern = regexp.MustCompile(`^(?:(\d{1,4}(?:\.\d)?) ?k|(\d{1,4}(?:\.\d{1,3})?) ?(?:m|million))$`)
	// ambiguousPattern matches a separator that could start either the decimals or a group of thousands.
	ambiguousPattern = regexp.MustCompile(`^([1-9]\d{0,2}\.\d{3}|\d+,\d{1,2})$`)
	plainPattern     = regexp.MustCompile(`^\d+(\.\d+)?$`)
	exponentPattern  = regexp.MustCompile(`^\d(\.\d{1,20})?[eE]\+?\d\d?$`)
	// decimalPointPattern matches 1,200,000.50 and 1 200 000.50.
	decimalPointPattern = regexp.MustCompile(`^[1-9]\d{0,2}((,\d{3})+|([ '’]\d{3})+)(\.\d+)?$`)
	// decimalCommaPattern matches 1.200.000,50 and 1 200 000,50.
	decimalCommaPattern  = regexp.MustCompile(`^[1-9]\d{0,2}((\.\d{3})+|( \d{3})+)(,\d{1,2})?$`)
	decimalPointReplacer = strings.NewReplacer(",", "", " ", "", "'", "", "’", "")
	decimalCommaReplacer = strings.NewReplacer(".", "", " ", "", ",", ".")
)

// ParseAmount reads the cell as Naira. The extra decimals of a calculated value are rounded half up to kobo.
func (c Cell) ParseAmount() (money.Kobo, error) {
	digits := currencyPattern.ReplaceAllString(strings.ToLower(c.Text), "")
	if match := shorthandPattern.FindStringSubmatch(digits); match != nil && c.number == "" {
		thousands, millions := match[1], match[2]
		return convertToKobo(decimal.RequireFromString(thousands + millions).Shift(lo.Ternary[int32](millions == "", 3, 6))), nil
	}
	naira, err := c.parseNumber(digits, "is not an amount in Naira. Write it like 12,500 or 12,500.50.")
	return convertToKobo(naira), err
}

// ParseCount reads the cell as a whole number that is not negative.
func (c Cell) ParseCount() (int, error) {
	const predicate = "is not a whole number. Write it like 0, 25 or 1,200."
	count, err := c.parseNumber(c.Text, predicate)
	if err == nil && !count.IsInteger() {
		return 0, c.NewError(predicate)
	}
	return int(count.IntPart()), err
}

func (c Cell) parseNumber(digits, invalidPredicate string) (decimal.Decimal, error) {
	switch {
	case c.number != "":
		digits = c.number
	case ambiguousPattern.MatchString(digits):
		return decimal.Zero, c.NewError("can be read in two ways. Use commas for thousands and a full stop for decimals, like 12,500.50.")
	case exponentPattern.MatchString(digits):
		// Excel saves what it displays, so 1.23E+06 may have been 1,234,567.
		value := decimal.RequireFromString(digits)
		if value.Exponent() > 0 {
			return decimal.Zero, c.NewError("may have lost some digits. Write the number in full.")
		}
		digits = value.String()
	case decimalPointPattern.MatchString(digits):
		digits = decimalPointReplacer.Replace(digits)
	case decimalCommaPattern.MatchString(digits):
		digits = decimalCommaReplacer.Replace(digits)
	}
	if len(digits) > maxNumberLength || !plainPattern.MatchString(digits) || c.isFormattedAsOtherUnit() {
		return decimal.Zero, c.NewError(invalidPredicate)
	}
	value := decimal.RequireFromString(digits)
	if value.GreaterThan(maxNumber) {
		return decimal.Zero, c.NewError("is too large.")
	}
	return value, nil
}

// otherUnitPattern matches a number that is displayed as another currency, a percentage, a date or a time.
var otherUnitPattern = regexp.MustCompile(`[$£€%]|USD|GBP|EUR|\w[-/:]\w`)

func (c Cell) isFormattedAsOtherUnit() bool { return otherUnitPattern.MatchString(c.Text) }

func convertToKobo(naira decimal.Decimal) money.Kobo {
	return money.Kobo(naira.Shift(koboDecimalCount).Round(0).IntPart())
}
