package profile

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/events"
	"kurinji/server/internal/privacy"
)

// LoadPresences returns the online status of each pair's owner who shows it to the viewer.
func (s *Service) LoadPresences(ctx context.Context, pairs []privacy.Pair) map[uuid.UUID]*apitypes.Presence {
	pairs = slices.DeleteFunc(slices.Clone(pairs), func(pair privacy.Pair) bool { return !pair.CanSeePresence() })
	isOnline := s.Events.Presence.FindOnline(ctx, slices.Compact(privacy.ListOwnerIDs(pairs))...)
	presences := make(map[uuid.UUID]*apitypes.Presence, len(pairs))
	for _, pair := range pairs {
		presences[pair.Owner.ID] = &apitypes.Presence{
			IsOnline: isOnline[pair.Owner.ID], LastActiveAt: pair.Owner.LastActiveAt.Truncate(time.Minute),
		}
	}
	return presences
}

// AnnouncePresence sends the member's current online status to the conversation partners who may see it.
func (s *Service) AnnouncePresence(ctx context.Context, userID uuid.UUID) error {
	audience, err := s.Privacy.LoadOnlineAudience(ctx, userID)
	if err != nil {
		return err
	}
	presence := s.LoadPresences(ctx, audience)[userID]
	if presence == nil {
		return nil
	}
	var batch events.Batch
	for _, pair := range audience {
		batch.Add(pair.Viewer.ID, apitypes.PresenceEvent{Type: apitypes.PresenceEventTypePresence, UserID: userID, Presence: *presence})
	}
	s.Events.Publish(&batch)
	return nil
}
