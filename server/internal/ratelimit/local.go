package ratelimit

import (
	"maps"
	"sync"
	"time"

	"golang.org/x/time/rate"
)

const (
	burstSeconds  = 10
	sweepInterval = time.Minute
)

// LocalLimiter throttles within one instance, so it adds no round trip and works without Redis.
type LocalLimiter struct {
	perSecond int

	mutex   sync.Mutex
	buckets map[string]*rate.Limiter
	sweptAt time.Time
}

// NewLocalLimiter admits perSecond calls a second for each key, and bursts of ten seconds' worth.
func NewLocalLimiter(perSecond int) *LocalLimiter {
	return &LocalLimiter{perSecond: perSecond, buckets: map[string]*rate.Limiter{}}
}

// Allow takes one token from the bucket of key, or returns ErrRateLimited.
func (l *LocalLimiter) Allow(key string) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()

	if time.Since(l.sweptAt) > sweepInterval {
		maps.DeleteFunc(l.buckets, func(_ string, bucket *rate.Limiter) bool { return bucket.Tokens() >= float64(bucket.Burst()) })
		l.sweptAt = time.Now()
	}
	if l.buckets[key] == nil {
		l.buckets[key] = rate.NewLimiter(rate.Limit(l.perSecond), l.perSecond*burstSeconds)
	}
	if !l.buckets[key].Allow() {
		return ErrRateLimited
	}
	return nil
}
