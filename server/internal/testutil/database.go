package testutil

import (
	"context"
	"database/sql"
	"net/url"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kurinji/server/dev/localenv"
	"kurinji/server/internal/database"
	"kurinji/server/migrations"
)

// CreateDatabase returns the address of a new, migrated database. It is dropped unless the test fails.
func CreateDatabase(t *testing.T) string {
	t.Helper()
	return createDatabase(t, gooseMigrator{})
}

// CreateEmptyDatabase is CreateDatabase without the migrations.
func CreateEmptyDatabase(t *testing.T) string {
	t.Helper()
	return createDatabase(t, pgtestdb.NoopMigrator{})
}

// OpenDatabase returns a connection pool that closes with the test.
func OpenDatabase(t *testing.T, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := database.Open(databaseURL, 2, nil)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(t require.TestingT, table string) int {
	var rowCount int64
	require.NoError(t, s.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// ListTablesContaining returns the tables with a row whose text form holds text. A bytea has its hexadecimal form.
func (s *Server) ListTablesContaining(t require.TestingT, text string) []string {
	var tables, matchingTables []string
	require.NoError(t, s.DB.Raw("SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1").Scan(&tables).Error)
	for _, table := range tables {
		var rowCount int64
		require.NoError(t, s.DB.Table(table).Where("strpos("+table+"::text, ?) > 0", text).Count(&rowCount).Error)
		if rowCount > 0 {
			matchingTables = append(matchingTables, table)
		}
	}
	return matchingTables
}

func createDatabase(t *testing.T, migrator pgtestdb.Migrator) string {
	t.Helper()
	settings, err := pgx.ParseConfig(localenv.GetDatabaseURL())
	require.NoError(t, err)
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      settings.Host,
		Port:                      strconv.Itoa(int(settings.Port)),
		User:                      settings.User,
		Password:                  url.QueryEscape(settings.Password),
		Database:                  "postgres",
		Options:                   "sslmode=disable&synchronous_commit=off",
		ForceTerminateConnections: true,
	}, migrator).URL()
}

type gooseMigrator struct{}

func (gooseMigrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (gooseMigrator) Migrate(ctx context.Context, _ *sql.DB, template pgtestdb.Config) error {
	return database.Migrate(ctx, template.URL())
}
