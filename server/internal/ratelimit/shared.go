package ratelimit

import (
	"context"

	"github.com/go-redis/redis_rate/v10"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
)

// ErrRateLimited is the answer past any throttle.
var ErrRateLimited = apperror.New(apitypes.ErrorCodeRateLimited, "too many requests")

// SharedLimiter throttles across all instances through Redis.
type SharedLimiter struct {
	Limiter   *redis_rate.Limiter
	Namespace string
}

// Allow admits at most hourlyLimit calls an hour for key. Without Redis it admits none.
func (l *SharedLimiter) Allow(ctx context.Context, key string, hourlyLimit int) error {
	result, err := l.Limiter.Allow(ctx, l.Namespace+":"+key, redis_rate.PerHour(hourlyLimit))
	if err != nil {
		return apperror.New(apitypes.ErrorCodeUnavailable, "rate limiter unavailable")
	}
	if result.Allowed == 0 {
		return ErrRateLimited
	}
	return nil
}
