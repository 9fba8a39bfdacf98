package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/redis/go-redis/v9"
	"golang.org/x/time/rate"

	"ulofix/server/internal/telemetry"
)

const (
	queueCapacity     = 4096
	publishTimeout    = 2 * time.Second
	syncRetryInterval = time.Second
)

// Broker passes events between processes through Redis pub/sub. Delivery is best effort:
// whenever an event may have been lost, subscribers get SyncRequiredEvent once Redis answers.
type Broker struct {
	redis         redis.UniversalClient
	channelName   string
	queue         chan Event
	hasLostEvents atomic.Bool
	failureLog    rate.Sometimes
}

// NewBroker returns a Broker that reaches the processes with the same namespace.
func NewBroker(redisClient redis.UniversalClient, namespace string) *Broker {
	return &Broker{
		redis:       redisClient,
		channelName: namespace + ":events",
		queue:       make(chan Event, queueCapacity),
		failureLog:  rate.Sometimes{Interval: telemetry.RepeatedLogInterval},
	}
}

// EnqueueEvent hands event to RunPublisher. It never blocks, so a request never waits for Redis.
func (b *Broker) EnqueueEvent(event Event) {
	select {
	case b.queue <- event:
	default:
		b.hasLostEvents.Store(true)
	}
}

// RunPublisher publishes enqueued events until ctx ends, then publishes those that remain.
func (b *Broker) RunPublisher(ctx context.Context) {
	syncRetries := time.Tick(syncRetryInterval)
	for {
		select {
		case event := <-b.queue:
			b.publishBatch(append([]Event{event}, drainChannel(b.queue)...))
		case <-syncRetries:
			if b.hasLostEvents.Swap(false) {
				b.publishBatch([]Event{{Name: SyncRequiredEvent}})
			}
		case <-ctx.Done():
			b.publishBatch(drainChannel(b.queue))
			return
		}
	}
}

// RunSubscriber passes the events of every process to deliverEvents until ctx ends.
// Events that arrive during one call form the next batch, so delivery keeps up under load.
func (b *Broker) RunSubscriber(ctx context.Context, deliverEvents func(context.Context, []Event)) {
	subscription := b.redis.Subscribe(ctx, b.channelName)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })

	replies := subscription.ChannelWithSubscriptions()
	for reply := range replies {
		var events []Event
		for _, pendingReply := range append([]any{reply}, drainChannel(replies)...) {
			events = append(events, decodeReply(pendingReply)...)
		}
		deliverEvents(ctx, events)
	}
}

// decodeReply returns SyncRequiredEvent for anything but a batch of events. Redis confirms the
// subscription after each reconnection, and has kept no event from the gap before it.
func decodeReply(reply any) []Event {
	var events []Event
	if message, ok := reply.(*redis.Message); ok && json.Unmarshal([]byte(message.Payload), &events) == nil {
		return events
	}
	return []Event{{Name: SyncRequiredEvent}}
}

// drainChannel returns the values that are waiting in channel, without blocking.
func drainChannel[Value any](channel <-chan Value) []Value {
	var values []Value
	for range len(channel) {
		select {
		case value := <-channel:
			values = append(values, value)
		default:
		}
	}
	return values
}

func (b *Broker) publishBatch(events []Event) {
	if len(events) == 0 {
		return
	}
	if err := b.sendToRedis(events); err != nil {
		b.hasLostEvents.Store(true)
		b.failureLog.Do(func() { slog.Warn("events not published; clients refetch when Redis answers", "error", err) })
	}
}

func (b *Broker) sendToRedis(events []Event) error {
	encoded, err := json.Marshal(events)
	if err != nil {
		return fmt.Errorf("encode events: %w", err)
	}
	ctx, cancel := context.WithTimeout(context.Background(), publishTimeout)
	defer cancel()
	return b.redis.Publish(ctx, b.channelName, encoded).Err()
}
