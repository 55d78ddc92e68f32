package localenv

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/redis/go-redis/v9"
)

const scanBatchSize = 1000

// The keys of presence, of the rate limiter and of the task queue.
var keyPatternFormats = []string{"%s:*", "rate:%s:*", "asynq:{%s}:*"}

// ListRedisKeys returns the keys of one namespace.
func ListRedisKeys(ctx context.Context, client *redis.Client, namespace string) ([]string, error) {
	var keys []string
	for _, format := range keyPatternFormats {
		iterator := client.Scan(ctx, 0, fmt.Sprintf(format, namespace), scanBatchSize).Iterator()
		keys = slices.AppendSeq(keys, iterator.Vals(ctx))
		if err := iterator.Err(); err != nil {
			return nil, err
		}
	}
	return keys, nil
}

// DeleteRedisKeys empties one namespace, and leaves the rest of Redis alone.
func DeleteRedisKeys(ctx context.Context, client *redis.Client, namespace string) error {
	keys, err := ListRedisKeys(ctx, client, namespace)
	if err != nil || len(keys) == 0 {
		return err
	}
	return errors.Join(client.Del(ctx, keys...).Err(), client.SRem(ctx, "asynq:queues", namespace).Err())
}
