// Package app builds the server from its settings and from the dependencies that an entry point hands in.
package app

import (
	"context"
	"fmt"
	"net"
	"sync"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"ulofix/server/internal/config"
	"ulofix/server/internal/database"
	"ulofix/server/internal/httpapi"
	"ulofix/server/internal/payment"
	"ulofix/server/internal/push"
	"ulofix/server/internal/realtime"
	"ulofix/server/internal/socketapi"
	"ulofix/server/internal/task"
	"ulofix/server/internal/worker"
)

const shutdownTimeout = 15 * time.Second

// Dependencies are the parts that differ between production and development.
type Dependencies struct {
	Gateway    payment.Gateway
	PushSender push.Sender
	Clock      clockwork.Clock
}

// App is one instance of the server. It can run the API, the worker, or both.
type App struct {
	Services *httpapi.Handler
	HTTP     *fiber.App
	Sockets  *socketapi.Server
	Worker   *worker.Worker
	Redis    *redis.Client

	dispatcher *worker.Dispatcher
	broker     *realtime.Broker
}

// New builds an App on db. It does not connect to Redis, so the API can start while Redis is down.
func New(db *database.DB, settings config.Config, dependencies Dependencies) (*App, error) {
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	services := buildServices(db, settings, dependencies)
	httpServer, err := httpapi.NewServer(services, settings.HTTP)
	if err != nil {
		return nil, err
	}

	redisClient := redis.NewClient(redisOptions)
	application := &App{
		Services:   services,
		HTTP:       httpServer,
		Sockets:    socketapi.NewServer(httpServer, db, services.Auth, services.Chat),
		Worker:     &worker.Worker{Redis: redisClient, QueueName: settings.RedisNamespace, Tasks: listTasks(services)},
		Redis:      redisClient,
		dispatcher: worker.NewDispatcher(redisClient, settings.RedisNamespace),
		broker:     realtime.NewBroker(redisClient, settings.RedisNamespace),
	}
	db.OnCommit = application.dispatchEvents
	return application, nil
}

// ServeAPI serves requests and sockets on listener until ctx ends, then finishes the requests in progress.
func (a *App) ServeAPI(ctx context.Context, listener net.Listener) error {
	stopPublishing := a.startPublishing()
	defer stopPublishing()

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.HTTP.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) })
	group.Go(func() error {
		a.broker.RunSubscriber(ctx, a.Sockets.DeliverEvents)
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		a.Sockets.Close()
		err := a.HTTP.ShutdownWithTimeout(shutdownTimeout)
		// Shutdown closes only a listener that is already being served.
		_ = listener.Close()
		return err
	})
	return group.Wait()
}

// RunWorker runs background tasks until ctx ends, and publishes their events and task triggers.
func (a *App) RunWorker(ctx context.Context) error {
	stopPublishing := a.startPublishing()
	defer stopPublishing()
	return a.Worker.Run(ctx)
}

// Close releases the Redis connections.
func (a *App) Close() error { return a.Redis.Close() }

// startPublishing sends events and task triggers to Redis in the background. It has a context of
// its own, so that what commits during a shutdown is still published.
func (a *App) startPublishing() (stopPublishing func()) {
	ctx, cancel := context.WithCancel(context.Background())
	var group sync.WaitGroup
	group.Go(func() { a.dispatcher.Run(ctx) })
	group.Go(func() { a.broker.RunPublisher(ctx) })
	return func() {
		cancel()
		group.Wait()
	}
}

func (a *App) dispatchEvents(events []any) {
	for _, event := range events {
		switch event := event.(type) {
		case task.Name:
			a.dispatcher.TriggerTask(event)
		case realtime.Event:
			a.broker.EnqueueEvent(event)
		}
	}
}
