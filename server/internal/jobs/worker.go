// Package jobs handles the asynq tasks and runs the periodic retention.
package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"kurinji/server/internal/database"
	"kurinji/server/internal/media"
	"kurinji/server/internal/model"
	"kurinji/server/internal/privacy"
	"kurinji/server/internal/push"
	"kurinji/server/internal/tasks"
)

const workerConcurrency = 4

// Worker handles the tasks that the tasks package enqueues.
type Worker struct {
	DB        *gorm.DB
	Redis     *redis.Client
	Logger    *slog.Logger
	QueueName string
	// PollInterval is also the first retry delay.
	PollInterval time.Duration
	Privacy      *privacy.Service
	Stores       media.Stores
	// Push is nil when pushes are off.
	Push push.Gateway
}

// Run handles tasks until ctx is cancelled.
func (w *Worker) Run(ctx context.Context) error {
	server := asynq.NewServerFromRedisClient(w.Redis, asynq.Config{
		Concurrency:              workerConcurrency,
		Queues:                   map[string]int{w.QueueName: 1},
		TaskCheckInterval:        w.PollInterval,
		DelayedTaskCheckInterval: w.PollInterval,
		RetryDelayFunc:           func(retryCount int, _ error, _ *asynq.Task) time.Duration { return w.PollInterval << retryCount },
		LogLevel:                 asynq.FatalLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, task *asynq.Task, err error) {
			w.Logger.Warn("task failed", "type", task.Type(), "error", database.RedactError(err))
		}),
	})
	mux := asynq.NewServeMux()
	mux.HandleFunc(tasks.TypeSendPush, w.sendPush)
	mux.HandleFunc(tasks.TypeDeleteObjects, func(ctx context.Context, _ *asynq.Task) error { return w.Stores.DeleteDue(ctx) })
	if err := server.Start(mux); err != nil {
		return err
	}
	<-ctx.Done()
	server.Shutdown()
	return nil
}

func (w *Worker) sendPush(ctx context.Context, task *asynq.Task) error {
	var payload tasks.PushPayload
	if err := json.Unmarshal(task.Payload(), &payload); err != nil || w.Push == nil {
		return err
	}
	db := w.DB.WithContext(ctx)
	pair, err := w.Privacy.LoadPair(db, payload.RecipientID, payload.ActorID)
	if err != nil || !pair.CanViewProfile() {
		return err
	}
	var recipient model.User
	var tokens []string
	err = errors.Join(
		db.Take(&recipient, "id = ?", payload.RecipientID).Error,
		db.Model(&model.Session{}).Where("user_id = ? AND push_token IS NOT NULL", payload.RecipientID).Pluck("push_token", &tokens).Error)
	if err != nil || !recipient.IsPushEnabled || len(tokens) == 0 {
		return err
	}
	return w.Push.Send(ctx, push.NewNotification(recipient.ID, tokens, payload.Kind, recipient.Locale))
}
