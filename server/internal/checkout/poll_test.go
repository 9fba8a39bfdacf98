package checkout

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

var createdAt = time.Date(2027, time.January, 5, 10, 0, 0, 0, time.UTC)

func TestOpenCheckoutIsPolledJustBeforeExpiry(t *testing.T) {
	expiresAt := createdAt.Add(30 * time.Minute)

	actual := calculateActivePollTime(createdAt.Add(25*time.Minute), createdAt, expiresAt)

	require.Equal(t, expiresAt.Add(-lastPollMargin), actual)
}

func TestEndedChargeIsPolledAtMostEightTimesUntilMaxAge(t *testing.T) {
	var pollTimes []time.Time
	for dueAt := calculateIdlePollTime(createdAt, createdAt); dueAt != nil; dueAt = calculateIdlePollTime(*dueAt, createdAt) {
		pollTimes = append(pollTimes, *dueAt)
	}

	require.Len(t, pollTimes, 8)
	require.Equal(t, createdAt.Add(maxPolledAge), pollTimes[7])
}
