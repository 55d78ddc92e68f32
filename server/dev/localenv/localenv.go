// Package localenv finds the developer's PostgreSQL and Redis, for development, tests and the benchmark.
package localenv

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"maps"
	"net/url"
	"os"
	"path/filepath"

	"github.com/jackc/pgx/v5"

	"kurinji/server/internal/config"
	"kurinji/server/internal/database"
)

// GetDatabaseURL returns DATABASE_URL or its development default.
func GetDatabaseURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres://postgres:postgres@127.0.0.1:5432/kurinji_dev")
}

// GetRedisURL returns REDIS_URL or its development default.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")
}

// GetSiblingDatabaseURL returns the address of another database on the same PostgreSQL server.
func GetSiblingDatabaseURL(databaseName string) (string, error) {
	address, err := url.Parse(GetDatabaseURL())
	if err != nil {
		return "", errors.New("DATABASE_URL is not a URL")
	}
	address.Path = "/" + databaseName
	return address.String(), nil
}

// LoadConfig returns development settings that keep media under storageDirectory, with overrides applied.
func LoadConfig(storageDirectory string, overrides map[string]string) (config.Config, error) {
	variables := map[string]string{
		"DATABASE_URL":             GetDatabaseURL(),
		"REDIS_URL":                GetRedisURL(),
		"METRICS_ADDRESS":          "127.0.0.1:0",
		"TOKEN_SECRET":             "development-token-secret-0123456789",
		"DATA_SECRET":              "development-data-secret-0123456789",
		"PHOTO_STORAGE":            filepath.Join(storageDirectory, "photos"),
		"SELFIE_STORAGE":           filepath.Join(storageDirectory, "selfies"),
		"CONTACT_EMAIL":            "help@kurinji.example",
		"WEB_ORIGINS":              "*",
		"HOURLY_CODES_PER_ADDRESS": "100000",
	}
	maps.Copy(variables, overrides)
	return config.Load[config.Config](variables)
}

// PrepareDatabase creates the database of databaseURL if it is missing, and migrates it.
// With isReset it first drops the database.
func PrepareDatabase(ctx context.Context, databaseURL string, isReset bool) error {
	settings, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	databaseName, quotedName := settings.Database, pgx.Identifier{settings.Database}.Sanitize()
	settings.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, settings)
	if err != nil {
		return fmt.Errorf("cannot connect to PostgreSQL at %s:%d as %s: start it, or set DATABASE_URL", settings.Host, settings.Port, settings.User)
	}
	defer connection.Close(ctx)

	if isReset {
		if _, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+quotedName+" WITH (FORCE)"); err != nil {
			return err
		}
	}
	var exists bool
	if err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", databaseName).Scan(&exists); err != nil {
		return err
	}
	if !exists {
		if _, err := connection.Exec(ctx, "CREATE DATABASE "+quotedName); err != nil {
			return err
		}
	}
	return database.Migrate(ctx, databaseURL)
}
