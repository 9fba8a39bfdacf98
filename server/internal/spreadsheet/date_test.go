package spreadsheet

import (
	"testing"

	"github.com/stretchr/testify/require"
)

var firstOfSeptemberSpellings = []string{
	"01/09/2027", "1/9/27", "1-9-2027", "01.09.2027", "2027-09-01", "2027/9/1", "20270901", "46631",
	"1 Sep 2027", "01-SEP-27", "1st Sept. 2027", "1st of September, 2027", "September 1, 2027", "Wed, 1 Sep 2027",
	"01/09/2027 00:00", "1/9/2027 12:00:00 AM", "2027-09-01T00:00:00Z",
}

func TestParseDateReadsTheUsualSpellingsDayFirst(t *testing.T) {
	for _, text := range firstOfSeptemberSpellings {
		actual, err := Cell{Text: text}.ParseDate()

		require.NoError(t, err, text)
		require.Equal(t, "2027-09-01", actual.String(), text)
	}
}

func TestParseDateSaysWhenTheMonthIsFirst(t *testing.T) {
	_, err := Cell{Text: "12/31/2027"}.ParseDate()

	require.ErrorContains(t, err, "“12/31/2027” has the month first")
}

func TestParseDateRefusesImpossibleAndIncompleteDates(t *testing.T) {
	for _, text := range []string{"29/02/2027", "31/04/2027", "2027", "Sep 2027", "Sep-27", "1/9", "1200000", "2027-08-31T23:00:00Z"} {
		_, err := Cell{Text: text}.ParseDate()

		require.ErrorContains(t, err, "is not a date", text)
	}
}

func FuzzParseDateRoundTrips(f *testing.F) {
	for _, text := range firstOfSeptemberSpellings {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		expected, err := Cell{Text: cleanText(text)}.ParseDate()
		if err != nil {
			requireUserError(t, err)
			return
		}
		actual, err := Cell{Text: expected.Format("02/01/2006")}.ParseDate()
		require.NoError(t, err)
		require.Equal(t, expected, actual)
	})
}
