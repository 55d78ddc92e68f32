// Package tasks enqueues background jobs, which the jobs package handles. Payloads hold ids only,
// because Redis keeps failed tasks.
package tasks

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"

	"kurinji/server/internal/push"
)

// The task types.
const (
	TypeSendPush      = "push:send"
	TypeDeleteObjects = "storage:delete"
)

const (
	enqueueTimeout = 500 * time.Millisecond
	maxRetryCount  = 5
)

// PushPayload is the payload of TypeSendPush.
type PushPayload struct {
	Kind        push.Kind
	RecipientID uuid.UUID
	// ActorID is the member whom the push is about. It is sent only if the recipient can still see them.
	ActorID uuid.UUID
}

// Queue enqueues tasks. A failure is logged and not returned: PostgreSQL holds all work that must happen.
type Queue struct {
	Client *asynq.Client
	Name   string
	Logger *slog.Logger
}

// EnqueuePush schedules a push notification.
func (q *Queue) EnqueuePush(ctx context.Context, payload PushPayload) {
	q.enqueueTask(ctx, TypeSendPush, payload)
}

// EnqueueObjectDeletion schedules the deletion of every stored object that is due.
func (q *Queue) EnqueueObjectDeletion(ctx context.Context) {
	q.enqueueTask(ctx, TypeDeleteObjects, nil)
}

func (q *Queue) enqueueTask(ctx context.Context, taskType string, payload any) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), enqueueTimeout)
	defer cancel()
	data, err := json.Marshal(payload)
	if err == nil {
		_, err = q.Client.EnqueueContext(ctx, asynq.NewTask(taskType, data), asynq.Queue(q.Name), asynq.MaxRetry(maxRetryCount))
	}
	if err != nil {
		q.Logger.Warn("task not enqueued", "type", taskType, "error", err)
	}
}
