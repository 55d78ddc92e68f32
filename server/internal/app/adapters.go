package app

import (
	"context"
	"errors"
	"fmt"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"kurinji/server/internal/config"
	"kurinji/server/internal/database"
	"kurinji/server/internal/events"
	"kurinji/server/internal/keyring"
	"kurinji/server/internal/media"
	"kurinji/server/internal/metrics"
	"kurinji/server/internal/tasks"
)

// Adapters are an instance's connections to PostgreSQL, Redis and storage.
type Adapters struct {
	DB          *gorm.DB
	Redis       *redis.Client
	PhotoStore  *media.Store
	SelfieStore *media.Store
	Keyring     *keyring.Keyring
	Tasks       *tasks.Queue
	Events      *events.Bus
	Metrics     *metrics.Metrics
}

// Close closes the connection pools.
func (a *Adapters) Close() error {
	return errors.Join(database.Close(a.DB), a.Redis.Close())
}

func openAdapters(ctx context.Context, settings config.Config, dependencies Dependencies) (*Adapters, error) {
	instanceMetrics := metrics.New()
	db, databaseErr := database.Open(settings.DatabaseURL, settings.DatabaseMaxConnections, instanceMetrics)
	redisClient, redisErr := openRedis(settings.RedisURL)
	photoBucket, photosErr := media.OpenBucket(ctx, settings.PhotoStorage, media.S3Settings(settings.S3))
	selfieBucket, selfiesErr := media.OpenBucket(ctx, settings.SelfieStorage, media.S3Settings(settings.S3))
	keys, keysErr := keyring.New(settings.DataSecret)
	if err := errors.Join(databaseErr, redisErr, photosErr, selfiesErr, keysErr); err != nil {
		return nil, fmt.Errorf("open adapters: %w", err)
	}

	taskQueue := &tasks.Queue{Client: asynq.NewClientFromRedisClient(redisClient), Name: settings.RedisNamespace, Logger: dependencies.Logger}
	return &Adapters{
		DB:          db,
		Redis:       redisClient,
		PhotoStore:  &media.Store{Name: "photos", Bucket: photoBucket, DB: db, Clock: dependencies.Clock},
		SelfieStore: &media.Store{Name: "selfies", Bucket: selfieBucket, DB: db, Clock: dependencies.Clock},
		Keyring:     keys,
		Tasks:       taskQueue,
		Events:      events.NewBus(redisClient, settings.RedisNamespace, taskQueue, dependencies.Logger),
		Metrics:     instanceMetrics,
	}, nil
}

func openRedis(url string) (*redis.Client, error) {
	options, err := redis.ParseURL(url)
	if err != nil {
		// The parser's error can quote the password.
		return nil, errors.New("REDIS_URL is not a valid Redis address")
	}
	options.ContextTimeoutEnabled = true
	// Every caller works without Redis, so failing at once beats retrying.
	options.MaxRetries, options.DialerRetries = 1, 1
	return redis.NewClient(options), nil
}
