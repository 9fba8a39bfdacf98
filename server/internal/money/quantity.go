package money

import (
	"errors"
	"fmt"

	"github.com/shopspring/decimal"
)

// Quantity is a count in thousandths. In JSON it is a number with at most 3 decimals.
type Quantity int64

// WholeUnit is the Quantity 1.
const WholeUnit Quantity = 1000

const quantityDecimalCount = 3

// ErrQuantityPrecision reports a quantity that is not a whole number of thousandths.
var ErrQuantityPrecision = errors.New("quantity has more than 3 decimals")

// UnmarshalJSON reads the decimal digits of data without passing through a float.
func (q *Quantity) UnmarshalJSON(data []byte) error {
	value, err := decimal.NewFromString(string(data))
	if err != nil {
		return fmt.Errorf("parse quantity %q: %w", data, err)
	}
	thousandths := value.Shift(quantityDecimalCount)
	if !thousandths.IsInteger() {
		return fmt.Errorf("parse quantity %q: %w", data, ErrQuantityPrecision)
	}
	*q = Quantity(thousandths.IntPart())
	return nil
}

// MarshalJSON writes q as a JSON number.
func (q Quantity) MarshalJSON() ([]byte, error) {
	return []byte(q.String()), nil
}

// String returns q without trailing zeros, such as "2.5".
func (q Quantity) String() string {
	return decimal.New(int64(q), -quantityDecimalCount).String()
}

// CalculateLineTotal returns quantity × unitPrice, rounded half up to kobo.
// Multiplying the whole and fractional parts separately keeps the API's largest values within int64.
func CalculateLineTotal(quantity Quantity, unitPrice Kobo) Kobo {
	const scale = Kobo(WholeUnit)
	wholePart, fractionalPart := Kobo(quantity/WholeUnit), Kobo(quantity%WholeUnit)
	return wholePart*unitPrice + (fractionalPart*unitPrice+scale/2)/scale
}
