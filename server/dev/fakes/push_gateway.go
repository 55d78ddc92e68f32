package fakes

import (
	"context"
	"slices"
	"sync"

	"kurinji/server/internal/push"
)

// FakePushGateway records notifications in memory.
type FakePushGateway struct {
	mutex         sync.Mutex
	notifications []push.Notification
}

// Send implements push.Gateway.
func (g *FakePushGateway) Send(_ context.Context, notification push.Notification) error {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.notifications = append(g.notifications, notification)
	return nil
}

// ListNotifications returns everything that was sent, in order.
func (g *FakePushGateway) ListNotifications() []push.Notification {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return slices.Clone(g.notifications)
}
