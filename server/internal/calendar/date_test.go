package calendar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ulofix/server/internal/calendar"
)

func TestGetLagosDateIsOneHourAheadOfUTC(t *testing.T) {
	instant := time.Date(2027, time.January, 31, 23, 30, 0, 0, time.UTC)

	require.Equal(t, "2027-02-01", calendar.GetLagosDate(instant).String())
}

func TestAddMonthsClampsToLastDayOfMonth(t *testing.T) {
	startDate := calendar.NewDate(2027, time.January, 31)

	for monthCount, expected := range map[int]string{1: "2027-02-28", 2: "2027-03-31", 13: "2028-02-29"} {
		require.Equal(t, expected, startDate.AddMonths(monthCount).String())
	}
}

func TestParseDateRejectsNonexistentDay(t *testing.T) {
	_, err := calendar.ParseDate("2027-02-30")

	require.ErrorContains(t, err, "day out of range")
}
