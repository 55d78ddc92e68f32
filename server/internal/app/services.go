package app

import (
	"github.com/go-redis/redis_rate/v10"

	"kurinji/server/internal/account"
	"kurinji/server/internal/auth"
	"kurinji/server/internal/billing"
	"kurinji/server/internal/chat"
	"kurinji/server/internal/config"
	"kurinji/server/internal/discovery"
	"kurinji/server/internal/httpapi"
	"kurinji/server/internal/match"
	"kurinji/server/internal/moderation"
	"kurinji/server/internal/photo"
	"kurinji/server/internal/privacy"
	"kurinji/server/internal/profile"
	"kurinji/server/internal/ratelimit"
	"kurinji/server/internal/stafflog"
	"kurinji/server/internal/verification"
)

// newServices builds the features, each after those that it uses.
func newServices(settings config.Config, dependencies Dependencies, adapters *Adapters) httpapi.Services {
	db, clock, keys, bus, queue := adapters.DB, dependencies.Clock, adapters.Keyring, adapters.Events, adapters.Tasks
	staffLog := stafflog.Log{Clock: clock}

	var s httpapi.Services
	s.Billing = &billing.Service{DB: db, Clock: clock, Verifier: dependencies.ReceiptVerifier, Tasks: queue}
	s.Privacy = &privacy.Service{DB: db, Clock: clock, Keyring: keys, Events: bus}
	s.Photos = &photo.Service{DB: db, Clock: clock, Privacy: s.Privacy, Store: adapters.PhotoStore, Tasks: queue}
	s.Profiles = &profile.Service{DB: db, Clock: clock, Keyring: keys, Privacy: s.Privacy, Events: bus}
	s.Chat = &chat.Service{DB: db, Keyring: keys, Privacy: s.Privacy, Profiles: s.Profiles, Events: bus}
	s.Matches = &match.Service{DB: db, Keyring: keys, Privacy: s.Privacy, Photos: s.Photos}
	s.Discovery = &discovery.Service{DB: db, Clock: clock, Keyring: keys, Privacy: s.Privacy}
	s.Verifications = &verification.Service{
		DB: db, Clock: clock, Keyring: keys, Photos: s.Photos, Selfies: adapters.SelfieStore, StaffLog: staffLog, Events: bus, Tasks: queue,
	}
	s.Auth = &auth.Service{
		DB: db, Clock: clock, Logger: dependencies.Logger, Keyring: keys, TokenSecret: []byte(settings.TokenSecret),
		Mail: dependencies.Mail, SMS: dependencies.SMS, StaffLog: staffLog, Events: bus,
		Limiter:               &ratelimit.SharedLimiter{Limiter: redis_rate.NewLimiter(adapters.Redis), Namespace: settings.RedisNamespace},
		HourlyCodesPerAddress: settings.HourlyCodesPerAddress,
	}
	s.Moderation = &moderation.Service{
		DB: db, Clock: clock, Keyring: keys, Auth: s.Auth, Matches: s.Matches, Photos: s.Photos, Privacy: s.Privacy, StaffLog: staffLog, Events: bus,
	}
	s.Accounts = &account.Service{
		DB: db, Clock: clock, Auth: s.Auth, Verifications: s.Verifications, Matches: s.Matches, Chat: s.Chat,
		Profiles: s.Profiles, Photos: s.Photos, Privacy: s.Privacy, Billing: s.Billing, Events: bus, Tasks: queue,
	}
	return s
}
