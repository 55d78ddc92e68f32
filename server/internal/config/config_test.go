package config_test

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kurinji/server/internal/config"
)

const secret = "a-secret-of-at-least-thirty-two-bytes"

var requiredVariables = map[string]string{
	"DATABASE_URL": "postgres://127.0.0.1/kurinji", "REDIS_URL": "redis://127.0.0.1",
	"TOKEN_SECRET": secret, "DATA_SECRET": secret,
	"PHOTO_STORAGE": "data/photos", "SELFIE_STORAGE": "data/selfies",
	"CONTACT_EMAIL": "help@example.com", "MAIL_FROM": "codes@example.com",
	"SMTP_HOST": "smtp.example.com", "SMTP_USERNAME": "kurinji", "SMTP_PASSWORD": "password",
}

func loadWith(name, value string) (config.Production, error) {
	variables := maps.Clone(requiredVariables)
	variables[name] = value
	return config.Load[config.Production](variables)
}

func TestDefaultsTrustNoProxyOrOriginAndKeepMetricsOnLoopback(t *testing.T) {
	settings, err := config.Load[config.Production](requiredVariables)

	require.NoError(t, err)
	assert.Empty(t, settings.TrustedProxies)
	assert.Empty(t, settings.WebOrigins)
	assert.Equal(t, "127.0.0.1:9090", settings.MetricsAddress)
}

func TestLoadNamesAMissingVariable(t *testing.T) {
	for name := range requiredVariables {
		_, err := loadWith(name, "")

		assert.ErrorContains(t, err, name)
	}
}

func TestLoadRefusesAnUnsafeValue(t *testing.T) {
	for _, test := range []struct{ name, value, expected string }{
		{"TOKEN_SECRET", "short", "TOKEN_SECRET must have at least 32 bytes"},
		{"DATA_SECRET", "short", "DATA_SECRET must have at least 32 bytes"},
		{"SELFIE_STORAGE", "data/photos/", "SELFIE_STORAGE must be outside PHOTO_STORAGE"},
		{"SELFIE_STORAGE", "data/photos/selfies", "SELFIE_STORAGE must be outside PHOTO_STORAGE"},
		{"PHOTO_STORAGE", "s3://photos", "S3_ENDPOINT must be"},
		{"PHOTO_STORAGE", "s3://photos", "S3_SECRET_ACCESS_KEY must be set"},
		{"WEB_ORIGINS", "http://example.com", "WEB_ORIGINS"},
		{"WEB_ORIGINS", "https://example.com/staff", "WEB_ORIGINS"},
		{"SMS_WEBHOOK_URL", "http://example.com/sms", "SMS_WEBHOOK_URL must be"},
		{"PUSH_WEBHOOK_URL", "https://example.com/push", "WEBHOOK_SECRET must have"},
		{"DATABASE_MAX_CONNECTIONS", "1", "DATABASE_MAX_CONNECTIONS must be"},
		{"REQUESTS_PER_SECOND", "0", "REQUESTS_PER_SECOND"},
		{"CONTACT_EMAIL", "help", "CONTACT_EMAIL must be"},
	} {
		_, err := loadWith(test.name, test.value)

		assert.ErrorContains(t, err, test.expected, test.value)
	}
}
