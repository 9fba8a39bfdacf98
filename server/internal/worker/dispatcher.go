package worker

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"golang.org/x/time/rate"

	"ulofix/server/internal/task"
	"ulofix/server/internal/telemetry"
)

const (
	dispatchInterval = 250 * time.Millisecond
	// uniqueDuration is how long a queued or running task excludes a copy of itself,
	// and so also how long a killed worker delays the task that it was running.
	uniqueDuration = 30 * time.Second
)

// Dispatcher enqueues triggered tasks in the background, so a request never waits for Redis.
// A trigger is kept until Redis accepts it, and the triggers of one task until then become one run.
type Dispatcher struct {
	client     *asynq.Client
	queueName  string
	failureLog rate.Sometimes

	mutex          sync.Mutex
	triggeredTasks map[task.Name]bool
}

// NewDispatcher returns a Dispatcher for the Worker with the same queueName.
func NewDispatcher(redisClient redis.UniversalClient, queueName string) *Dispatcher {
	return &Dispatcher{
		client:         asynq.NewClientFromRedisClient(redisClient),
		queueName:      queueName,
		failureLog:     rate.Sometimes{Interval: telemetry.RepeatedLogInterval},
		triggeredTasks: map[task.Name]bool{},
	}
}

// TriggerTask requests a run of name.
func (d *Dispatcher) TriggerTask(name task.Name) {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	d.triggeredTasks[name] = true
}

// Run blocks until ctx ends.
func (d *Dispatcher) Run(ctx context.Context) {
	ticks := time.Tick(dispatchInterval)
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
			for name := range d.takeTriggeredTasks() {
				d.enqueueTask(ctx, name)
			}
		}
	}
}

func (d *Dispatcher) takeTriggeredTasks() map[task.Name]bool {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	triggeredTasks := d.triggeredTasks
	d.triggeredTasks = map[task.Name]bool{}
	return triggeredTasks
}

// enqueueTask also keeps the trigger of a duplicate, because a running sweep may have listed its rows already.
func (d *Dispatcher) enqueueTask(ctx context.Context, name task.Name) {
	_, err := d.client.EnqueueContext(ctx, asynq.NewTask(string(name), nil),
		asynq.Queue(d.queueName), asynq.Unique(uniqueDuration), asynq.MaxRetry(0), asynq.Timeout(taskTimeout))
	if err == nil || ctx.Err() != nil {
		return
	}
	d.TriggerTask(name)
	if !errors.Is(err, asynq.ErrDuplicateTask) {
		d.failureLog.Do(func() { slog.WarnContext(ctx, "tasks not enqueued; they run when Redis answers", "error", err) })
	}
}
