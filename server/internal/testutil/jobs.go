package testutil

import (
	"context"
	"slices"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/require"

	"kurinji/server/internal/push"
)

// RunRetention does the periodic work that is due on the server's clock.
func (s *Server) RunRetention(t require.TestingT) {
	require.NoError(t, s.Retention.RunOnce(context.Background()))
}

// RunRetentionAfter advances the clock by delay, and then calls RunRetention.
func (s *Server) RunRetentionAfter(t require.TestingT, delay time.Duration) {
	s.Clock.Advance(delay)
	s.RunRetention(t)
}

// WaitForTasks waits until every enqueued task has finished. At least one must have been enqueued.
func (s *Server) WaitForTasks(t require.TestingT) {
	inspector := asynq.NewInspectorFromRedisClient(s.Redis)
	WaitUntil(t, "the task queue is empty", func() bool {
		queue, err := inspector.GetQueueInfo(s.Tasks.Name)
		require.NoError(t, err)
		return queue.Size == 0
	})
}

// WaitForPush returns the first notification to recipient.
func (s *Server) WaitForPush(t require.TestingT, recipient *User) push.Notification {
	var index int
	WaitUntil(t, "a push is sent", func() bool {
		index = slices.IndexFunc(s.Push.ListNotifications(), func(sent push.Notification) bool { return sent.UserID == recipient.ID })
		return index >= 0
	})
	return s.Push.ListNotifications()[index]
}
