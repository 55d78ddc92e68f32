package main

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kurinji/server/dev/localenv"
	"kurinji/server/internal/billing"
	"kurinji/server/internal/config"
	"kurinji/server/internal/model"
	"kurinji/server/internal/testutil"
)

const staffEmail = "staff@example.com"

// setEnvironment gives the commands valid settings, and returns a connection to their database.
func setEnvironment(t *testing.T, databaseURL string) *gorm.DB {
	t.Helper()
	for name, value := range map[string]string{
		"DATABASE_URL": databaseURL, "REDIS_URL": localenv.GetRedisURL(), "LISTEN_ADDRESS": "127.0.0.1:0", "METRICS_ADDRESS": "127.0.0.1:0",
		"TOKEN_SECRET": uuid.NewString(), "DATA_SECRET": uuid.NewString(), "PHOTO_STORAGE": t.TempDir(), "SELFIE_STORAGE": t.TempDir(),
		"CONTACT_EMAIL": staffEmail, "MAIL_FROM": staffEmail, "SMTP_HOST": "127.0.0.1", "SMTP_USERNAME": "unused", "SMTP_PASSWORD": "unused",
	} {
		t.Setenv(name, value)
	}
	return testutil.OpenDatabase(t, databaseURL)
}

func runCommandLine(t *testing.T, commandLine string) error {
	t.Helper()
	return runCommand(t.Context(), strings.Fields(commandLine))
}

func TestUnknownCommandPrintsTheUsage(t *testing.T) {
	for _, commandLine := range []string{"", "start", "staff grant " + staffEmail} {
		assert.ErrorIs(t, runCommandLine(t, commandLine), errUsage, commandLine)
	}
}

func TestServeStopsOnAMissingSecret(t *testing.T) {
	t.Setenv("TOKEN_SECRET", "")

	assert.ErrorContains(t, runCommandLine(t, "serve"), "TOKEN_SECRET")
}

func TestMigrateCreatesTheSchema(t *testing.T) {
	db := setEnvironment(t, testutil.CreateEmptyDatabase(t))

	require.NoError(t, runCommandLine(t, "migrate"))

	assert.NoError(t, db.Exec("SELECT FROM users").Error)
}

func TestStaffGrantCreatesAnAccountWithTheRole(t *testing.T) {
	db := setEnvironment(t, testutil.CreateDatabase(t))

	require.NoError(t, runCommandLine(t, "staff grant Staff@Example.com reviewer"))

	assert.NoError(t, db.Take(&model.User{}, "email = ? AND role = 'reviewer'", staffEmail).Error)
}

func TestStaffGrantRefusesAnUnknownRole(t *testing.T) {
	setEnvironment(t, testutil.CreateDatabase(t))

	assert.ErrorContains(t, runCommandLine(t, "staff grant "+staffEmail+" admin"), "neither reviewer nor moderator")
}

func TestStaffRevokeClosesTheAccount(t *testing.T) {
	db := setEnvironment(t, testutil.CreateDatabase(t))
	require.NoError(t, runCommandLine(t, "staff grant "+staffEmail+" moderator"))

	require.NoError(t, runCommandLine(t, "staff revoke "+staffEmail))

	assert.NoError(t, db.Take(&model.User{}, "status = 'deleted' AND email IS NULL").Error)
}

func TestPhoneSignInPushesAndPurchasesAreOffUntilConfigured(t *testing.T) {
	dependencies := newDependencies(config.Production{})

	assert.Nil(t, dependencies.SMS)
	assert.Nil(t, dependencies.Push)
	assert.Equal(t, billing.UnavailableVerifier{}, dependencies.ReceiptVerifier)
}
