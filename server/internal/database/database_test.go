package database_test

import (
	"database/sql"
	"errors"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kurinji/server/internal/database"
	"kurinji/server/internal/testutil"
	"kurinji/server/migrations"
)

func TestConcurrentMigrationsBothSucceed(t *testing.T) {
	url := testutil.CreateEmptyDatabase(t)

	failures := testutil.RunConcurrently(2, func(int) error { return database.Migrate(t.Context(), url) })

	require.NoError(t, errors.Join(failures...))
	assert.NoError(t, testutil.OpenDatabase(t, url).Exec("SELECT FROM reports").Error)
}

func TestMigrationsCanBeRolledBackAndAppliedAgain(t *testing.T) {
	url := testutil.CreateDatabase(t)
	pool, err := sql.Open("pgx", url)
	require.NoError(t, err)
	defer pool.Close()
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)

	_, err = provider.DownTo(t.Context(), 0)

	require.NoError(t, err)
	assert.NoError(t, database.Migrate(t.Context(), url))
}

func TestRedactErrorOmitsTheValue(t *testing.T) {
	err := testutil.OpenDatabase(t, testutil.CreateEmptyDatabase(t)).Exec("SELECT 'yalini@example.com'::uuid").Error
	require.ErrorContains(t, err, "yalini")

	assert.NotContains(t, database.RedactError(err), "yalini")
}

func TestOpenErrorOmitsThePassword(t *testing.T) {
	_, err := database.Open("postgres://kurinji:pass word@127.0.0.1:port/kurinji", 2, nil)

	assert.EqualError(t, err, "DATABASE_URL is not a valid PostgreSQL address")
}
