package spreadsheet

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/internal/money"
)

var koboByText = map[string]money.Kobo{
	"12,500": 1_250_000, "₦12,500": 1_250_000, "N12500": 1_250_000, "NGN 12,500.00": 1_250_000, "#12,500": 1_250_000,
	"12500 Naira": 1_250_000, "19.99": 1_999, "0": 0, "₦1,200,000": 120_000_000, "1 200 000": 120_000_000,
	"1.200.000": 120_000_000, "1.200.000,50": 120_000_050, "1.2m": 120_000_000, "₦850k": 85_000_000,
	"83333.33333": 8_333_333, "10212.525": 1_021_253, "19.989999999999998": 1_999, "9.500E+03": 950_000,
}

func TestParseAmountReadsTheUsualSpellings(t *testing.T) {
	for text, expectedKobo := range koboByText {
		actualKobo, err := Cell{Text: text}.ParseAmount()

		require.NoError(t, err, text)
		require.Equal(t, expectedKobo, actualKobo, text)
	}
}

func TestParseAmountRefusesAnAmbiguousSeparator(t *testing.T) {
	for _, text := range []string{"12,5", "12,50", "1.200", "₦850.000"} {
		_, err := Cell{Text: text}.ParseAmount()

		require.ErrorContains(t, err, "can be read in two ways", text)
	}
}

func TestParseAmountRefusesWhatIsNotNaira(t *testing.T) {
	for _, text := range []string{"-500", "(500)", "$500", "1,20,00", "12,5000", "50.50k", "500-600", "ten", "₦"} {
		_, err := Cell{Text: text}.ParseAmount()

		require.ErrorContains(t, err, "is not an amount in Naira", text)
	}
}

func TestParseAmountRefusesAnExponentThatHidesDigits(t *testing.T) {
	_, err := Cell{Text: "1.23E+06"}.ParseAmount()

	require.ErrorContains(t, err, "may have lost some digits")
}

func TestParseCountReadsWholeNumbers(t *testing.T) {
	for text, expectedCount := range map[string]int{"0": 0, "1,200": 1200, "25.00": 25} {
		actualCount, err := Cell{Text: text}.ParseCount()

		require.NoError(t, err, text)
		require.Equal(t, expectedCount, actualCount, text)
	}
}

func TestParseCountRefusesFractionsAndAmounts(t *testing.T) {
	for _, text := range []string{"2.5", "-1", "₦500", "20 bags"} {
		_, err := Cell{Text: text}.ParseCount()

		require.ErrorContains(t, err, "is not a whole number", text)
	}
}

func FuzzParseAmountRoundTrips(f *testing.F) {
	for text := range koboByText {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		expectedKobo, err := Cell{Text: cleanText(text)}.ParseAmount()
		if err != nil {
			requireUserError(t, err)
			return
		}
		actualKobo, err := Cell{Text: money.FormatNaira(expectedKobo)}.ParseAmount()
		require.NoError(t, err)
		require.Equal(t, expectedKobo, actualKobo)
	})
}
