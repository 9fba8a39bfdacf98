package worker

import (
	"context"
	"sync"
	"time"

	"ulofix/server/internal/task"
)

// runScheduler enqueues each task at once and then at its interval, until ctx ends.
// asynq.Scheduler would wait a whole interval after each restart, and would leave
// a Redis key with no expiry for each task whenever its process is killed.
func runScheduler(ctx context.Context, dispatcher *Dispatcher, definitions []task.Definition) {
	var group sync.WaitGroup
	for _, definition := range definitions {
		group.Go(func() { scheduleTask(ctx, dispatcher, definition) })
	}
	dispatcher.Run(ctx)
	group.Wait()
}

func scheduleTask(ctx context.Context, dispatcher *Dispatcher, definition task.Definition) {
	ticks := time.Tick(definition.Interval)
	for {
		dispatcher.TriggerTask(definition.Name)
		select {
		case <-ctx.Done():
			return
		case <-ticks:
		}
	}
}
