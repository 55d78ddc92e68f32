// Command kurinji is the production server.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/app"
	"kurinji/server/internal/database"
)

var errUsage = errors.New(`usage:
  kurinji serve
  kurinji migrate
  kurinji staff grant EMAIL_OR_PHONE reviewer|moderator
  kurinji staff revoke EMAIL_OR_PHONE`)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:])
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string) error {
	switch {
	case len(arguments) == 1 && arguments[0] == "serve":
		return runWithApp(ctx, func(instance *app.App) error { return instance.Run(ctx) })
	case len(arguments) == 1 && arguments[0] == "migrate":
		return migrateDatabase(ctx)
	case len(arguments) == 4 && arguments[0] == "staff" && arguments[1] == "grant":
		return runWithApp(ctx, func(instance *app.App) error {
			_, err := instance.Services.Auth.GrantStaffRole(ctx, arguments[2], apitypes.Role(arguments[3]))
			return err
		})
	case len(arguments) == 3 && arguments[0] == "staff" && arguments[1] == "revoke":
		return runWithApp(ctx, func(instance *app.App) error { return instance.Services.Auth.RevokeStaffRole(ctx, arguments[2]) })
	default:
		return errUsage
	}
}

func migrateDatabase(ctx context.Context) error {
	url := os.Getenv("DATABASE_URL")
	if url == "" {
		return errors.New("DATABASE_URL must be set")
	}
	return database.Migrate(ctx, url)
}
