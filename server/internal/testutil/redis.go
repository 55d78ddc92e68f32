package testutil

import (
	"context"

	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"
	"github.com/stretchr/testify/require"

	"kurinji/server/dev/localenv"
)

func init() {
	// The client prints every failed connection, which some tests cause on purpose.
	logging.Disable()
}

// ListRedisKeys returns the keys in the server's namespace.
func (s *Server) ListRedisKeys(t require.TestingT) []string {
	client := connectToRedis(t)
	defer client.Close()
	keys, err := localenv.ListRedisKeys(context.Background(), client, s.variables["REDIS_NAMESPACE"])
	require.NoError(t, err)
	return keys
}

// DeleteRedisKeys empties the server's namespace.
func (s *Server) DeleteRedisKeys(t require.TestingT) {
	client := connectToRedis(t)
	defer client.Close()
	require.NoError(t, localenv.DeleteRedisKeys(context.Background(), client, s.variables["REDIS_NAMESPACE"]))
}

// WaitForSubscribers waits until instanceCount instances listen for each other's events.
func (s *Server) WaitForSubscribers(t require.TestingT, instanceCount int64) {
	client, channel := connectToRedis(t), s.variables["REDIS_NAMESPACE"]+":events"
	defer client.Close()
	WaitUntil(t, "the instances have subscribed", func() bool {
		return client.PubSubNumSub(context.Background(), channel).Val()[channel] == instanceCount
	})
}

// connectToRedis bypasses the server's own client, which a test may have cut off or closed.
func connectToRedis(t require.TestingT) *redis.Client {
	options, err := redis.ParseURL(localenv.GetRedisURL())
	require.NoError(t, err)
	return redis.NewClient(options)
}
