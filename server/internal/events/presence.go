package events

import (
	"context"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	// ConnectionTTL is how long a socket counts as connected without a ping. It covers a crashed instance.
	ConnectionTTL = 75 * time.Second

	lookupTimeout = 150 * time.Millisecond
)

// Presence keeps, for each member, a Redis sorted set of their sockets scored by expiry time.
type Presence struct {
	client    *redis.Client
	namespace string
}

// MarkConnected records a socket for ConnectionTTL.
func (p *Presence) MarkConnected(ctx context.Context, userID, connectionID uuid.UUID) error {
	now := time.Now()
	pipeline := p.client.Pipeline()
	pipeline.ZRemRangeByScore(ctx, p.getKey(userID), "-inf", strconv.FormatInt(now.Unix(), 10))
	pipeline.ZAdd(ctx, p.getKey(userID), redis.Z{Member: connectionID.String(), Score: float64(now.Add(ConnectionTTL).Unix())})
	pipeline.Expire(ctx, p.getKey(userID), ConnectionTTL)
	_, err := pipeline.Exec(ctx)
	return err
}

// MarkDisconnected removes a socket.
func (p *Presence) MarkDisconnected(ctx context.Context, userID, connectionID uuid.UUID) error {
	return p.client.ZRem(ctx, p.getKey(userID), connectionID.String()).Err()
}

// FindOnline reports which members have a socket on any instance. Without Redis, none has.
func (p *Presence) FindOnline(ctx context.Context, userIDs ...uuid.UUID) map[uuid.UUID]bool {
	ctx, cancel := context.WithTimeout(ctx, lookupTimeout)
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

func (p *Presence) getKey(userID uuid.UUID) string {
	return p.namespace + ":presence:" + userID.String()
}
