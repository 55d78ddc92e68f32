// Command cmd is the development server: the real application, with stand-ins for the outside services,
// on a database that it creates, migrates and seeds.
package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9/logging"

	"kurinji/server/dev/fakes"
	"kurinji/server/dev/localenv"
	"kurinji/server/dev/seed"
	"kurinji/server/internal/app"
	"kurinji/server/internal/config"
)

var (
	scratchName = flag.String("scratch", "", "use a new, empty database and storage of this name instead of the development ones")
	isReset     = flag.Bool("reset", false, "delete the development data and seed it again")
)

func main() {
	flag.Parse()
	logging.Disable()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	settings, err := prepareEnvironment(ctx)
	if err != nil {
		return err
	}
	clock, codeSender := clockwork.NewRealClock(), &fakes.FakeCodeSender{Output: os.Stdout}
	dependencies := app.Dependencies{
		Clock:           clock,
		Logger:          slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel})),
		Mail:            codeSender,
		SMS:             codeSender,
		Push:            &fakes.FakePushGateway{},
		ReceiptVerifier: fakes.FakeReceiptVerifier{Clock: clock},
		PollInterval:    app.DefaultPollInterval,
	}
	instance, err := app.New(ctx, settings, dependencies)
	if err != nil {
		return err
	}
	defer instance.Close()
	if instance.Redis.Ping(ctx).Err() != nil {
		return fmt.Errorf("cannot connect to Redis at %s: start it, or set REDIS_URL", instance.Redis.Options().Addr)
	}
	if *isReset {
		if err := localenv.DeleteRedisKeys(ctx, instance.Redis, settings.RedisNamespace); err != nil {
			return err
		}
	}
	if err := seed.RunIfEmpty(ctx, settings, dependencies); err != nil {
		return fmt.Errorf("seed the database: %w", err)
	}

	instance.Router.GET("/dev/code", func(c *gin.Context) { c.String(http.StatusOK, codeSender.GetLastCode(c.Query("identifier"))) })
	fmt.Print(seed.TestLogins)
	return instance.Run(ctx)
}

func prepareEnvironment(ctx context.Context) (config.Config, error) {
	name := cmp.Or(*scratchName, "kurinji_dev")
	variables := env.ToMap(os.Environ())
	variables["REDIS_NAMESPACE"] = name
	if *scratchName != "" {
		databaseURL, err := localenv.GetSiblingDatabaseURL(name)
		if err != nil {
			return config.Config{}, err
		}
		variables["DATABASE_URL"], *isReset = databaseURL, true
	}
	storageDirectory := filepath.Join(".data", name)
	if *isReset {
		if err := os.RemoveAll(storageDirectory); err != nil {
			return config.Config{}, err
		}
	}
	settings, err := localenv.LoadConfig(storageDirectory, variables)
	if err != nil {
		return settings, err
	}
	return settings, localenv.PrepareDatabase(ctx, settings.DatabaseURL, *isReset)
}
