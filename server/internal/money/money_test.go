package money_test

import (
	"encoding/json"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ulofix/server/internal/money"
)

func TestFormatNairaGroupsThousandsAndShowsTwoDecimals(t *testing.T) {
	for amount, expected := range map[money.Kobo]string{
		0:                   "₦0.00",
		1_999:               "₦19.99",
		1_300_000:           "₦13,000.00",
		-300_005:            "-₦3,000.05",
		money.MaxQuoteTotal: "₦100,000,000.00",
	} {
		require.Equal(t, expected, money.FormatNaira(amount))
	}
}

func TestCalculateLineTotalRoundsHalfUp(t *testing.T) {
	require.Equal(t, money.Kobo(101), money.CalculateLineTotal(1_005, 100))
	require.Equal(t, money.Kobo(83_333), money.CalculateLineTotal(2_500, 33_333))
}

func TestCalculateLineTotalEqualsDecimalArithmetic(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		thousandths := rapid.Int64Range(1, 1_000_000_000).Draw(t, "thousandths")
		unitKobo := rapid.Int64Range(100, int64(money.MaxQuoteTotal)).Draw(t, "unitKobo")
		expected := decimal.New(thousandths, -3).Mul(decimal.NewFromInt(unitKobo)).Round(0).IntPart()

		actual := money.CalculateLineTotal(money.Quantity(thousandths), money.Kobo(unitKobo))

		require.Equal(t, money.Kobo(expected), actual)
	})
}

func TestQuantityReadsDecimalDigitsExactly(t *testing.T) {
	var quantities []money.Quantity

	require.NoError(t, json.Unmarshal([]byte("[1.005, 2, 2.5000, 1e3]"), &quantities))

	require.Equal(t, []money.Quantity{1_005, 2_000, 2_500, 1_000_000}, quantities)
}

func TestQuantityRejectsMoreThanThreeDecimals(t *testing.T) {
	for _, input := range []string{"1.0005", "1e-300"} {
		var quantity money.Quantity
		require.ErrorIs(t, json.Unmarshal([]byte(input), &quantity), money.ErrQuantityPrecision)
	}
}

func TestQuantityIsWrittenAsJSONNumber(t *testing.T) {
	encoded, err := json.Marshal([]money.Quantity{2_000, 2_500, 1})

	require.NoError(t, err)
	require.Equal(t, "[2,2.5,0.001]", string(encoded))
}
