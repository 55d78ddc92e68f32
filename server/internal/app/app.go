// Package app builds one server instance from its settings and outside services, and runs it.
package app

import (
	"context"
	"log/slog"
	"math"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"

	"kurinji/server/internal/billing"
	"kurinji/server/internal/config"
	"kurinji/server/internal/httpapi"
	"kurinji/server/internal/jobs"
	"kurinji/server/internal/mail"
	"kurinji/server/internal/media"
	"kurinji/server/internal/push"
	"kurinji/server/internal/ratelimit"
	"kurinji/server/internal/realtime"
	"kurinji/server/internal/sms"
)

// DefaultPollInterval is how often the job queue is polled and presence changes are announced.
const DefaultPollInterval = time.Second

const scrapeTimeout = 2 * time.Second

// Dependencies are what an entry point hands in. SMS and Push may be nil, which turns them off.
type Dependencies struct {
	Clock           clockwork.Clock
	Logger          *slog.Logger
	Mail            mail.Sender
	SMS             sms.Sender
	Push            push.Gateway
	ReceiptVerifier billing.ReceiptVerifier
	PollInterval    time.Duration
}

// App is one server instance. It holds no state that another instance needs.
type App struct {
	*Adapters
	Services  httpapi.Services
	Router    *gin.Engine
	Retention *jobs.Retention

	config  config.Config
	logger  *slog.Logger
	sockets *realtime.Server
	worker  *jobs.Worker
}

// New builds an instance. It connects to nothing until it is used.
func New(ctx context.Context, settings config.Config, dependencies Dependencies) (*App, error) {
	dependencies.Clock = databaseClock{dependencies.Clock}
	clock, logger := dependencies.Clock, dependencies.Logger
	adapters, err := openAdapters(ctx, settings, dependencies)
	if err != nil {
		return nil, err
	}
	services := newServices(settings, dependencies, adapters)
	stores := media.Stores{adapters.PhotoStore, adapters.SelfieStore}
	limiter := ratelimit.NewLocalLimiter(settings.RequestsPerSecond)

	app := &App{Adapters: adapters, Services: services, config: settings, logger: logger}
	app.sockets = &realtime.Server{
		Clock: clock, Logger: logger, Auth: services.Auth, Chat: services.Chat, Events: adapters.Events, Limiter: limiter, Metrics: adapters.Metrics,
		Announcer: &realtime.Announcer{Logger: logger, Profiles: services.Profiles, Presence: adapters.Events.Presence, Interval: dependencies.PollInterval},
	}
	app.worker = &jobs.Worker{
		DB: adapters.DB, Redis: adapters.Redis, Logger: logger, QueueName: settings.RedisNamespace, PollInterval: dependencies.PollInterval,
		Privacy: services.Privacy, Stores: stores, Push: dependencies.Push,
	}
	app.Retention = &jobs.Retention{
		DB: adapters.DB, Clock: clock, Logger: logger, Accounts: services.Accounts, Auth: services.Auth,
		Verifications: services.Verifications, Profiles: services.Profiles, Billing: services.Billing, Stores: stores,
	}
	adapters.Metrics.TrackOverdueDeletions(app.getOverdueSeconds)

	server := &httpapi.Server{
		Services: services, DB: adapters.DB, Clock: clock, Logger: logger, Metrics: adapters.Metrics, Limiter: limiter, Sockets: app.sockets,
		ContactEmail: settings.ContactEmail, WebOrigins: settings.WebOrigins, TrustedProxies: settings.TrustedProxies,
	}
	app.Router, err = server.NewRouter()
	return app, err
}

func (a *App) getOverdueSeconds() float64 {
	ctx, cancel := context.WithTimeout(context.Background(), scrapeTimeout)
	defer cancel()
	age, err := a.Retention.GetOldestOverdueAge(ctx)
	if err != nil {
		return math.NaN()
	}
	return age.Seconds()
}

// databaseClock gives times as PostgreSQL stores them, so a time is the same before and after a round trip.
type databaseClock struct {
	clockwork.Clock
}

func (c databaseClock) Now() time.Time {
	return c.Clock.Now().UTC().Truncate(time.Microsecond)
}
