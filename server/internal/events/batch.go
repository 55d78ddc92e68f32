// Package events carries socket events to members on every instance, and tracks who is connected.
package events

import (
	"github.com/google/uuid"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/push"
	"kurinji/server/internal/tasks"
)

// Batch collects what a transaction will publish once it has committed.
type Batch struct {
	items  []batchItem
	pushes []tasks.PushPayload
}

type batchItem struct {
	envelope Envelope
	event    any
}

// Add queues an event for every socket of the recipient.
func (b *Batch) Add(recipientID uuid.UUID, event any) {
	b.items = append(b.items, batchItem{envelope: Envelope{RecipientID: recipientID}, event: event})
}

// AddMessage queues message.new.
func (b *Batch) AddMessage(recipientID uuid.UUID, message apitypes.Message) {
	b.items = append(b.items, batchItem{
		envelope: Envelope{RecipientID: recipientID, IsIncomingMessage: !message.IsOwn},
		event:    apitypes.MessageNewEvent{Type: apitypes.MessageNewEventTypeMessageNew, Message: message},
	})
}

// AddResourceChanged tells the recipient to fetch a resource again.
func (b *Batch) AddResourceChanged(recipientID uuid.UUID, resource apitypes.Resource) {
	b.Add(recipientID, apitypes.ResourceChangedEvent{Type: apitypes.ResourceChangedEventTypeResourceChanged, Resource: resource})
}

// AddMemberChanged tells the recipient to fetch another member again.
func (b *Batch) AddMemberChanged(recipientID, userID uuid.UUID) {
	b.Add(recipientID, apitypes.MemberChangedEvent{Type: apitypes.MemberChangedEventTypeMemberChanged, UserID: userID})
}

// AddMemberRemoved tells the recipient to drop another member's profile and images.
func (b *Batch) AddMemberRemoved(recipientID, userID uuid.UUID) {
	b.Add(recipientID, apitypes.MemberRemovedEvent{Type: apitypes.MemberRemovedEventTypeMemberRemoved, UserID: userID})
}

// AddSessionCheck makes each socket of the member authenticate again, and close if that fails.
func (b *Batch) AddSessionCheck(userID uuid.UUID) {
	b.items = append(b.items, batchItem{envelope: Envelope{RecipientID: userID, IsSessionCheck: true}})
}

// AddPush notifies the recipient about the actor, unless the recipient is connected.
func (b *Batch) AddPush(recipientID, actorID uuid.UUID, kind push.Kind) {
	b.pushes = append(b.pushes, tasks.PushPayload{Kind: kind, RecipientID: recipientID, ActorID: actorID})
}
