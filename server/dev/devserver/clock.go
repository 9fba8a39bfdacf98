package devserver

import (
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
)

// OffsetClock runs at real speed and can jump forward.
type OffsetClock struct {
	clockwork.Clock
	offset atomic.Int64
}

// Now returns the real time plus every jump so far.
func (c *OffsetClock) Now() time.Time { return c.Clock.Now().Add(time.Duration(c.offset.Load())) }

// Advance jumps forward by duration.
func (c *OffsetClock) Advance(duration time.Duration) { c.offset.Add(int64(duration)) }
