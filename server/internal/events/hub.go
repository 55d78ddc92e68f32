package events

import (
	"encoding/json"
	"slices"
	"sync"

	"github.com/google/uuid"
)

// Envelope is one event addressed to one member.
type Envelope struct {
	RecipientID       uuid.UUID
	Frame             json.RawMessage
	IsIncomingMessage bool `json:",omitempty"`
	IsSessionCheck    bool `json:",omitempty"`
}

// Subscriber is a socket on this instance. Receive must not block.
type Subscriber interface {
	Receive(envelope Envelope)
}

// Hub holds the subscribers on this instance. The zero value is ready to use.
type Hub struct {
	mutex sync.RWMutex
	// A slice is replaced and never modified, so it can be read after the mutex is released.
	subscribers map[uuid.UUID][]Subscriber
}

// Subscribe adds a subscriber for the member's events.
func (h *Hub) Subscribe(userID uuid.UUID, subscriber Subscriber) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.subscribers == nil {
		h.subscribers = map[uuid.UUID][]Subscriber{}
	}
	h.subscribers[userID] = append(slices.Clone(h.subscribers[userID]), subscriber)
}

// Unsubscribe removes a subscriber.
func (h *Hub) Unsubscribe(userID uuid.UUID, subscriber Subscriber) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscribers[userID] = slices.DeleteFunc(slices.Clone(h.subscribers[userID]), func(other Subscriber) bool { return other == subscriber })
	if len(h.subscribers[userID]) == 0 {
		delete(h.subscribers, userID)
	}
}

// ListSubscribers returns the member's subscribers.
func (h *Hub) ListSubscribers(userID uuid.UUID) []Subscriber {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	return h.subscribers[userID]
}

func (h *Hub) deliverEnvelopes(envelopes []Envelope) {
	for _, envelope := range envelopes {
		for _, subscriber := range h.ListSubscribers(envelope.RecipientID) {
			subscriber.Receive(envelope)
		}
	}
}
