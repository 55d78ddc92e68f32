package events

import (
	"context"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"kurinji/server/internal/batching"
)

const (
	// ConnectionTTL is how long a socket counts as connected without a ping. It covers a crashed instance.
	ConnectionTTL = 75 * time.Second

	redisTimeout = 500 * time.Millisecond
)

// Presence keeps, for each member, a Redis sorted set of their sockets scored by expiry time.
type Presence struct {
	client    *redis.Client
	namespace string
	writes    batching.Batcher[SocketState, struct{}]
}

// SocketState tells whether one socket of a member is open.
type SocketState struct {
	UserID       uuid.UUID
	ConnectionID uuid.UUID
	IsOpen       bool
}

// StoreState records an open socket for ConnectionTTL, or removes a closed one.
func (p *Presence) StoreState(state SocketState) error {
	_, err := p.writes.Call(state, p.storeStates)
	return err
}

// FindOnline reports which members have a socket on any instance. Without Redis, none has.
func (p *Presence) FindOnline(ctx context.Context, userIDs ...uuid.UUID) map[uuid.UUID]bool {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	now := strconv.FormatInt(time.Now().Unix(), 10)
	pipeline := p.client.Pipeline()
	socketCounts := make([]*redis.IntCmd, len(userIDs))
	for index, userID := range userIDs {
		socketCounts[index] = pipeline.ZCount(ctx, p.getKey(userID), now, "+inf")
	}
	if _, err := pipeline.Exec(ctx); err != nil {
		return nil
	}
	isOnline := make(map[uuid.UUID]bool, len(userIDs))
	for index, userID := range userIDs {
		isOnline[userID] = socketCounts[index].Val() > 0
	}
	return isOnline
}

func (p *Presence) storeStates(ctx context.Context, states []SocketState) (map[SocketState]struct{}, error) {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	now, pipeline := time.Now(), p.client.Pipeline()
	for _, state := range states {
		key, member := p.getKey(state.UserID), state.ConnectionID.String()
		if !state.IsOpen {
			pipeline.ZRem(ctx, key, member)
			continue
		}
		pipeline.ZRemRangeByScore(ctx, key, "-inf", strconv.FormatInt(now.Unix(), 10))
		pipeline.ZAdd(ctx, key, redis.Z{Member: member, Score: float64(now.Add(ConnectionTTL).Unix())})
		pipeline.Expire(ctx, key, ConnectionTTL)
	}
	_, err := pipeline.Exec(ctx)
	return nil, err
}

func (p *Presence) getKey(userID uuid.UUID) string {
	return p.namespace + ":presence:" + userID.String()
}
