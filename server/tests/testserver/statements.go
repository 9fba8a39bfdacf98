package testserver

import (
	"context"
	"sync/atomic"
	"time"

	"gorm.io/gorm/logger"
)

// statementCounter is a GORM logger that counts statements and logs nothing.
type statementCounter struct {
	logger.Interface
	count atomic.Int64
}

func (c *statementCounter) Trace(context.Context, time.Time, func() (string, int64), error) {
	c.count.Add(1)
}

// CountStatements returns how many SQL statements the server runs during action.
func (s *Server) CountStatements(action func()) int64 {
	countBefore := s.statementCounter.count.Load()
	action()
	return s.statementCounter.count.Load() - countBefore
}
