package realtime

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"

	"kurinji/server/internal/database"
	"kurinji/server/internal/events"
	"kurinji/server/internal/profile"
)

// Announcer records who is connected and tells their conversation partners. One worker announces the
// changes of each interval, so a flapping network or a mass reconnect cannot crowd out messages.
type Announcer struct {
	Logger   *slog.Logger
	Profiles *profile.Service
	Presence *events.Presence
	Interval time.Duration

	changedUserIDs sync.Map
}

// MarkConnected records a new socket.
func (a *Announcer) MarkConnected(userID, connectionID uuid.UUID) {
	a.ExtendConnection(userID, connectionID)
	a.changedUserIDs.Store(userID, nil)
}

// ExtendConnection keeps a socket counted as connected.
func (a *Announcer) ExtendConnection(userID, connectionID uuid.UUID) {
	a.storeState(events.SocketState{UserID: userID, ConnectionID: connectionID, IsOpen: true})
}

// MarkDisconnected records a closed socket.
func (a *Announcer) MarkDisconnected(userID, connectionID uuid.UUID) {
	a.storeState(events.SocketState{UserID: userID, ConnectionID: connectionID})
	a.changedUserIDs.Store(userID, nil)
}

// Run announces changes until ctx is cancelled.
func (a *Announcer) Run(ctx context.Context) {
	for {
		select {
		case <-time.After(a.Interval):
			a.announceChanges(ctx)
		case <-ctx.Done():
			return
		}
	}
}

func (a *Announcer) announceChanges(ctx context.Context) {
	for key := range a.changedUserIDs.Range {
		a.changedUserIDs.Delete(key)
		timeoutContext, cancel := context.WithTimeout(ctx, operationTimeout)
		err := a.Profiles.AnnouncePresence(timeoutContext, key.(uuid.UUID))
		cancel()
		if err != nil {
			a.Logger.Warn("presence not announced", "error", database.RedactError(err))
			return
		}
	}
}

func (a *Announcer) storeState(state events.SocketState) {
	if err := a.Presence.StoreState(state); err != nil {
		a.Logger.Warn("presence not stored", "error", err)
	}
}
