package events

import (
	"context"
	"encoding/json"
	"log/slog"
	"strings"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"kurinji/server/internal/tasks"
)

const queueCapacity = 8192

// Bus delivers events to this instance's sockets directly, and to the other instances through one Redis channel.
// No caller waits for Redis. During an outage events are dropped, and the app's next ping finds the gap.
type Bus struct {
	Hub      Hub
	Presence *Presence

	client     *redis.Client
	channel    string
	instanceID string
	tasks      *tasks.Queue
	logger     *slog.Logger
	outgoing   chan []Envelope
	pushes     chan tasks.PushPayload
}

// NewBus returns a bus whose Redis keys start with namespace. Run connects it to the other instances.
func NewBus(client *redis.Client, namespace string, taskQueue *tasks.Queue, logger *slog.Logger) *Bus {
	return &Bus{
		Presence:   &Presence{client: client, namespace: namespace},
		client:     client,
		channel:    namespace + ":events",
		instanceID: uuid.NewString(),
		tasks:      taskQueue,
		logger:     logger,
		outgoing:   make(chan []Envelope, queueCapacity),
		pushes:     make(chan tasks.PushPayload, queueCapacity),
	}
}

// Publish sends a batch. Call it after the transaction has committed.
func (b *Bus) Publish(batch *Batch) {
	envelopes := make([]Envelope, 0, len(batch.items))
	for _, item := range batch.items {
		frame, err := json.Marshal(item.event)
		if err != nil {
			b.logger.Error("event not encoded", "error", err)
			continue
		}
		item.envelope.Frame = frame
		envelopes = append(envelopes, item.envelope)
	}
	if len(envelopes) > 0 {
		b.Hub.deliverEnvelopes(envelopes)
		sendUnlessFull(b.outgoing, envelopes)
	}
	for _, payload := range batch.pushes {
		if len(b.Hub.ListSubscribers(payload.RecipientID)) == 0 {
			sendUnlessFull(b.pushes, payload)
		}
	}
}

// Run exchanges events with the other instances until ctx is cancelled.
func (b *Bus) Run(ctx context.Context) {
	var workers sync.WaitGroup
	workers.Go(func() { consumeUntilDone(ctx, b.outgoing, b.forwardEnvelopes) })
	workers.Go(func() { consumeUntilDone(ctx, b.pushes, b.enqueuePushIfOffline) })

	subscription := b.client.Subscribe(ctx, b.channel)
	defer subscription.Close()
	consumeUntilDone(ctx, subscription.Channel(), b.receiveEnvelopes)
	workers.Wait()
}

// forwardEnvelopes also takes whatever else is queued, so that load makes fewer, larger messages.
func (b *Bus) forwardEnvelopes(ctx context.Context, envelopes []Envelope) {
	for range len(b.outgoing) {
		envelopes = append(envelopes, <-b.outgoing...)
	}
	payload, err := json.Marshal(envelopes)
	if err == nil {
		err = b.client.Publish(ctx, b.channel, b.instanceID+string(payload)).Err()
	}
	if err != nil {
		b.logger.Warn("events not forwarded", "count", len(envelopes), "error", err)
	}
}

func (b *Bus) receiveEnvelopes(_ context.Context, message *redis.Message) {
	if strings.HasPrefix(message.Payload, b.instanceID) {
		return
	}
	var envelopes []Envelope
	if err := json.Unmarshal([]byte(message.Payload[len(b.instanceID):]), &envelopes); err != nil {
		b.logger.Error("events not decoded", "error", err)
		return
	}
	b.Hub.deliverEnvelopes(envelopes)
}

func (b *Bus) enqueuePushIfOffline(ctx context.Context, payload tasks.PushPayload) {
	if !b.Presence.FindOnline(ctx, payload.RecipientID)[payload.RecipientID] {
		b.tasks.EnqueuePush(ctx, payload)
	}
}

func sendUnlessFull[Item any](queue chan<- Item, item Item) {
	select {
	case queue <- item:
	default:
	}
}

func consumeUntilDone[Item any](ctx context.Context, queue <-chan Item, handle func(context.Context, Item)) {
	for {
		select {
		case item := <-queue:
			handle(ctx, item)
		case <-ctx.Done():
			return
		}
	}
}
