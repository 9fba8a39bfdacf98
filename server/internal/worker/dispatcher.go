package worker

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"ulofix/server/internal/task"
)

const dispatchInterval = 250 * time.Millisecond

// Dispatcher enqueues triggered tasks in the background, so a request never waits for Redis.
// Triggers of one task within dispatchInterval become one run.
type Dispatcher struct {
	client    *asynq.Client
	queueName string

	mutex          sync.Mutex
	triggeredTasks map[task.Name]bool
}

// NewDispatcher returns a Dispatcher for the Worker with the same queueName.
func NewDispatcher(redisClient redis.UniversalClient, queueName string) *Dispatcher {
	return &Dispatcher{
		client:         asynq.NewClientFromRedisClient(redisClient),
		queueName:      queueName,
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
func (d *Dispatcher) Run(ctx context.Context) error {
	ticks := time.Tick(dispatchInterval)
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-ticks:
			d.enqueueTriggeredTasks(ctx)
		}
	}
}

func (d *Dispatcher) enqueueTriggeredTasks(ctx context.Context) {
	d.mutex.Lock()
	triggeredTasks := d.triggeredTasks
	d.triggeredTasks = map[task.Name]bool{}
	d.mutex.Unlock()

	for name := range triggeredTasks {
		if _, err := d.client.EnqueueContext(ctx, newAsynqTask(name, d.queueName)); err != nil {
			slog.WarnContext(ctx, "task not enqueued; it runs at its next interval", "task", name, "error", err)
		}
	}
}
