package worker

import (
	"context"
	"crypto/rand"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"ulofix/server/dev/devdatabase"
	"ulofix/server/internal/task"
)

const sweepTask task.Name = "sweep"

// createWorker returns a Worker with one daily task, on a queue that is deleted when t ends.
func createWorker(t *testing.T, run func(context.Context) error) *Worker {
	t.Helper()
	options, err := redis.ParseURL(devdatabase.GetRedisURL())
	require.NoError(t, err)
	worker := &Worker{
		Redis:     redis.NewClient(options),
		QueueName: "test-" + rand.Text(),
		Tasks:     []task.Definition{{Name: sweepTask, Interval: 24 * time.Hour, Run: run}},
	}
	t.Cleanup(func() {
		require.NoError(t, asynq.NewInspectorFromRedisClient(worker.Redis).DeleteQueue(worker.QueueName, true))
		require.NoError(t, worker.Redis.Close())
	})
	return worker
}

func TestWorkerRunsEachTaskAtStart(t *testing.T) {
	t.Parallel()
	ctx, stopWorker := context.WithTimeout(t.Context(), time.Minute)
	defer stopWorker()
	worker := createWorker(t, func(context.Context) error {
		stopWorker()
		return nil
	})

	require.NoError(t, worker.Run(ctx))

	require.ErrorIs(t, ctx.Err(), context.Canceled)
}

func TestDispatcherQueuesOneCopyOfATask(t *testing.T) {
	t.Parallel()
	worker := createWorker(t, nil)

	for range 3 {
		NewDispatcher(worker.Redis, worker.QueueName).enqueueTask(t.Context(), sweepTask)
	}

	queued, err := asynq.NewInspectorFromRedisClient(worker.Redis).ListPendingTasks(worker.QueueName)
	require.NoError(t, err)
	require.Len(t, queued, 1)
}

func TestDispatcherKeepsTriggerWhileACopyIsQueued(t *testing.T) {
	t.Parallel()
	worker := createWorker(t, nil)
	dispatcher := NewDispatcher(worker.Redis, worker.QueueName)
	dispatcher.enqueueTask(t.Context(), sweepTask)

	dispatcher.enqueueTask(t.Context(), sweepTask)

	require.Contains(t, dispatcher.takeTriggeredTasks(), sweepTask)
}

func TestHandlerSkipsATaskThatIsStillRunning(t *testing.T) {
	t.Parallel()
	var handler asynq.HandlerFunc
	runCount := 0
	handler = newTaskHandler(task.Definition{Name: sweepTask, Run: func(ctx context.Context) error {
		if runCount++; runCount > 1 {
			return nil
		}
		return handler(ctx, nil)
	}})

	require.NoError(t, handler(t.Context(), nil))

	require.Equal(t, 1, runCount)
}
