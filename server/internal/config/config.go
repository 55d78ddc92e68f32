// Package config reads and validates the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/mail"
	"net/url"
	"path/filepath"
	"strings"

	"github.com/caarlos0/env/v11"

	"kurinji/server/internal/media"
)

const minSecretBytes = 32

// Config holds the settings that every entry point needs. docs/deployment.md describes each.
type Config struct {
	DatabaseURL            string     `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int        `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
	RedisURL               string     `env:"REDIS_URL,notEmpty"`
	RedisNamespace         string     `env:"REDIS_NAMESPACE" envDefault:"kurinji"`
	ListenAddress          string     `env:"LISTEN_ADDRESS" envDefault:":8080"`
	MetricsAddress         string     `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9090"`
	TokenSecret            string     `env:"TOKEN_SECRET,notEmpty"`
	DataSecret             string     `env:"DATA_SECRET,notEmpty"`
	PhotoStorage           string     `env:"PHOTO_STORAGE,notEmpty"`
	SelfieStorage          string     `env:"SELFIE_STORAGE,notEmpty"`
	S3                     S3         `envPrefix:"S3_"`
	ContactEmail           string     `env:"CONTACT_EMAIL,notEmpty"`
	WebOrigins             []string   `env:"WEB_ORIGINS"`
	TrustedProxies         []string   `env:"TRUSTED_PROXIES"`
	RequestsPerSecond      int        `env:"REQUESTS_PER_SECOND" envDefault:"50"`
	HourlyCodesPerAddress  int        `env:"HOURLY_CODES_PER_ADDRESS" envDefault:"60"`
	LogLevel               slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// S3 holds the settings of an S3-compatible service.
type S3 struct {
	Endpoint        string `env:"ENDPOINT"`
	Region          string `env:"REGION" envDefault:"us-east-1"`
	AccessKeyID     string `env:"ACCESS_KEY_ID"`
	SecretAccessKey string `env:"SECRET_ACCESS_KEY"`
}

// Load parses and validates settings from variables. The error names every problem and quotes no secret.
func Load[Settings interface{ validate() error }](variables map[string]string) (Settings, error) {
	settings, err := env.ParseAsWithOptions[Settings](env.Options{Environment: variables})
	if err != nil {
		return settings, err
	}
	return settings, settings.validate()
}

func (c Config) validate() error {
	usesS3 := strings.HasPrefix(c.PhotoStorage, media.S3Prefix) || strings.HasPrefix(c.SelfieStorage, media.S3Prefix)
	problems := []error{
		checkThat(len(c.TokenSecret) >= minSecretBytes, "TOKEN_SECRET must have at least %d bytes", minSecretBytes),
		checkThat(len(c.DataSecret) >= minSecretBytes, "DATA_SECRET must have at least %d bytes", minSecretBytes),
		checkThat(!isWithin(c.SelfieStorage, c.PhotoStorage), "SELFIE_STORAGE must be outside PHOTO_STORAGE, which is backed up"),
		checkThat(!usesS3 || isSecureURL(c.S3.Endpoint), "S3_ENDPOINT must be an HTTPS or loopback URL"),
		checkThat(!usesS3 || c.S3.AccessKeyID != "" && c.S3.SecretAccessKey != "", "S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY must be set"),
		checkThat(isEmailAddress(c.ContactEmail), "CONTACT_EMAIL must be an email address"),
		checkThat(c.DatabaseMaxConnections >= 2, "DATABASE_MAX_CONNECTIONS must be at least 2"),
		checkThat(c.RequestsPerSecond > 0 && c.HourlyCodesPerAddress > 0, "REQUESTS_PER_SECOND and HOURLY_CODES_PER_ADDRESS must be positive"),
	}
	for _, origin := range c.WebOrigins {
		problems = append(problems, checkThat(origin == "*" || isSecureOrigin(origin), "WEB_ORIGINS entry %q must be an HTTPS or loopback origin, with no path", origin))
	}
	return errors.Join(problems...)
}

func checkThat(isValid bool, format string, values ...any) error {
	if isValid {
		return nil
	}
	return fmt.Errorf(format, values...)
}

func isEmailAddress(value string) bool {
	_, err := mail.ParseAddress(value)
	return err == nil
}

func isWithin(location, parent string) bool {
	relativePath, err := filepath.Rel(parent, location)
	return err == nil && filepath.IsLocal(relativePath)
}

// isSecureOrigin refuses even a trailing slash, with which no browser's Origin header would match.
func isSecureOrigin(value string) bool {
	return isSecureURL(value) && strings.Count(value, "/") == 2
}

// isSecureURL reports whether data sent to value stays encrypted or on this machine.
func isSecureURL(value string) bool {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" {
		return false
	}
	isLoopback := parsed.Hostname() == "localhost" || net.ParseIP(parsed.Hostname()).IsLoopback()
	return parsed.Scheme == "https" || parsed.Scheme == "http" && isLoopback
}
