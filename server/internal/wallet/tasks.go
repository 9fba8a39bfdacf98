package wallet

import "ulofix/server/internal/task"

// ListTasks returns the background tasks of this package.
func (s *Service) ListTasks() []task.Definition {
	return nil
}
