// Package worker runs background tasks on asynq.
package worker

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"ulofix/server/internal/task"
	"ulofix/server/internal/telemetry"
)

const (
	concurrency     = 6
	taskTimeout     = 10 * time.Minute
	pollInterval    = 200 * time.Millisecond
	shutdownTimeout = 15 * time.Second
)

// Worker schedules each of Tasks at its interval and runs whatever is in QueueName.
type Worker struct {
	Redis     redis.UniversalClient
	QueueName string
	Tasks     []task.Definition
}

// Run blocks until ctx ends, then waits up to shutdownTimeout for the running tasks.
func (w *Worker) Run(ctx context.Context) error {
	mux := asynq.NewServeMux()
	for _, definition := range w.Tasks {
		mux.Handle(string(definition.Name), newTaskHandler(definition))
	}
	server := asynq.NewServerFromRedisClient(w.Redis, asynq.Config{
		Concurrency:       concurrency,
		Queues:            map[string]int{w.QueueName: 1},
		TaskCheckInterval: pollInterval,
		ShutdownTimeout:   shutdownTimeout,
		Logger:            queueLogger{},
		LogLevel:          asynq.ErrorLevel,
	})
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start worker on queue %s: %w", w.QueueName, err)
	}
	defer server.Shutdown()

	runScheduler(ctx, NewDispatcher(w.Redis, w.QueueName), w.Tasks)
	return nil
}

// newTaskHandler logs a failure and reports success, because the next sweep is the retry.
// It skips a task that this process is already running, so a slow sweep occupies one slot.
func newTaskHandler(definition task.Definition) asynq.HandlerFunc {
	var runMutex sync.Mutex
	return func(ctx context.Context, _ *asynq.Task) error {
		if !runMutex.TryLock() {
			return nil
		}
		defer runMutex.Unlock()

		// The count is deferred so that it includes a panic, which asynq recovers and logs.
		outcome := "failure"
		defer func() { telemetry.TaskRuns.WithLabelValues(string(definition.Name), outcome).Inc() }()
		if err := definition.Run(ctx); err != nil {
			slog.ErrorContext(ctx, "task failed", "task", definition.Name, "error", err)
			return nil
		}
		outcome = "success"
		return nil
	}
}
