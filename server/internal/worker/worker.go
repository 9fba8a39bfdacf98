// Package worker runs background tasks on asynq.
package worker

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"ulofix/server/internal/task"
	"ulofix/server/internal/telemetry"
)

const (
	concurrency  = 6
	taskTimeout  = 10 * time.Minute
	pollInterval = 200 * time.Millisecond
)

// Worker schedules each of Tasks at its interval and runs whatever is in QueueName.
type Worker struct {
	Redis     redis.UniversalClient
	QueueName string
	Tasks     []task.Definition
}

// Run blocks until ctx ends, then waits for the running tasks.
func (w *Worker) Run(ctx context.Context) error {
	mux := asynq.NewServeMux()
	scheduler := asynq.NewSchedulerFromRedisClient(w.Redis, &asynq.SchedulerOpts{LogLevel: asynq.FatalLevel})
	for _, definition := range w.Tasks {
		mux.Handle(string(definition.Name), newTaskHandler(definition))
		if _, err := scheduler.Register("@every "+definition.Interval.String(), newAsynqTask(definition.Name, w.QueueName)); err != nil {
			return fmt.Errorf("schedule task %s: %w", definition.Name, err)
		}
	}
	server := asynq.NewServerFromRedisClient(w.Redis, asynq.Config{
		Concurrency:       concurrency,
		Queues:            map[string]int{w.QueueName: 1},
		TaskCheckInterval: pollInterval,
		LogLevel:          asynq.ErrorLevel,
	})
	defer server.Shutdown()
	defer scheduler.Shutdown()

	if err := errors.Join(server.Start(mux), scheduler.Start()); err != nil {
		return fmt.Errorf("start worker on queue %s: %w", w.QueueName, err)
	}
	<-ctx.Done()
	return nil
}

// newTaskHandler logs a failure and reports success, because the next sweep is the retry.
func newTaskHandler(definition task.Definition) asynq.HandlerFunc {
	return func(ctx context.Context, _ *asynq.Task) error {
		outcome := "success"
		if err := definition.Run(ctx); err != nil {
			outcome = "failure"
			slog.ErrorContext(ctx, "task failed", "task", definition.Name, "error", err)
		}
		telemetry.TaskRuns.WithLabelValues(string(definition.Name), outcome).Inc()
		return nil
	}
}

func newAsynqTask(name task.Name, queueName string) *asynq.Task {
	return asynq.NewTask(string(name), nil, asynq.Queue(queueName), asynq.MaxRetry(0), asynq.Timeout(taskTimeout))
}
