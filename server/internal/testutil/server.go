// Package testutil runs the real server for a test, on a database, Redis namespace and storage of its own.
// Helpers take require.TestingT, so that they also serve property tests.
package testutil

import (
	"context"
	"crypto/rand"
	"io"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kurinji/server/dev/fakes"
	"kurinji/server/dev/localenv"
	"kurinji/server/internal/app"
)

// Day is 24 hours.
const Day = 24 * time.Hour

// StartTime is the time of a new server's clock.
var StartTime = time.Date(2030, time.June, 15, 12, 0, 0, 0, time.UTC)

// Server is one deployment. It starts with one instance.
type Server struct {
	*Instance
	Clock *clockwork.FakeClock
	Codes *fakes.FakeCodeSender
	Push  *fakes.FakePushGateway
	Log   *LogBuffer
	// Guest has no token.
	Guest *Client

	storageDirectory string
	variables        map[string]string
	dependencies     app.Dependencies
	transport        *http.Transport
	sockets          sync.Map
}

// Instance is one running process of a Server.
type Instance struct {
	*app.App
	Address string
	// Stop shuts the instance down gracefully. A second call does nothing.
	Stop func()
}

// Option changes a Server before it starts.
type Option func(*Server)

// WithSetting sets one environment variable of the server.
func WithSetting(name, value string) Option {
	return func(server *Server) { server.variables[name] = value }
}

// WithDependencies replaces outside services.
func WithDependencies(update func(*app.Dependencies)) Option {
	return func(server *Server) { update(&server.dependencies) }
}

// NewServer starts a server that stops with the test. It marks the test as parallel.
func NewServer(t *testing.T, options ...Option) *Server {
	t.Helper()
	t.Parallel()
	server := &Server{
		Clock:            clockwork.NewFakeClockAt(StartTime),
		Codes:            &fakes.FakeCodeSender{Output: io.Discard},
		Push:             &fakes.FakePushGateway{},
		Log:              newLogBuffer(t),
		storageDirectory: t.TempDir(),
		transport:        &http.Transport{},
		variables: map[string]string{
			"DATABASE_URL":             CreateDatabase(t),
			"DATABASE_MAX_CONNECTIONS": "4",
			"REDIS_URL":                localenv.GetRedisURL(),
			"REDIS_NAMESPACE":          "test-" + rand.Text(),
			"REQUESTS_PER_SECOND":      "100000",
			"LISTEN_ADDRESS":           "127.0.0.1:0",
		},
	}
	server.dependencies = app.Dependencies{
		Clock:           server.Clock,
		Logger:          slog.New(slog.NewTextHandler(server.Log, &slog.HandlerOptions{Level: slog.LevelDebug})),
		Mail:            server.Codes,
		SMS:             server.Codes,
		Push:            server.Push,
		ReceiptVerifier: fakes.FakeReceiptVerifier{Clock: server.Clock},
		PollInterval:    pollInterval,
	}
	for _, option := range options {
		option(server)
	}
	t.Cleanup(func() { server.DeleteRedisKeys(t) })
	server.Instance = server.startInstance(t)
	server.Guest = server.NewClient("")
	return server
}

// StartSecondInstance adds an instance, and waits until the two can exchange events.
func (s *Server) StartSecondInstance(t *testing.T) *Instance {
	t.Helper()
	instance := s.startInstance(t)
	s.WaitForSubscribers(t, 2)
	return instance
}

// NewApp builds an instance that serves nothing and handles no task until it is run.
func (s *Server) NewApp(t *testing.T) *app.App {
	t.Helper()
	settings, err := localenv.LoadConfig(s.storageDirectory, s.variables)
	require.NoError(t, err)
	instance, err := app.New(t.Context(), settings, s.dependencies)
	require.NoError(t, err)
	// Closing a connection that a test has cut reports an error.
	t.Cleanup(func() { _ = instance.Close() })
	return instance
}

func (s *Server) startInstance(t *testing.T) *Instance {
	t.Helper()
	listener := Listen(t)
	instance := &Instance{App: s.NewApp(t), Address: listener.Addr().String()}
	ctx, cancel := context.WithCancel(context.Background())
	serveResult := make(chan error, 1)
	go func() { serveResult <- instance.Serve(ctx, listener) }()
	instance.Stop = sync.OnceFunc(func() {
		// A shutdown waits five seconds for a connection that has not yet carried a request.
		s.transport.CloseIdleConnections()
		cancel()
		assert.NoError(t, <-serveResult)
	})
	t.Cleanup(instance.Stop)
	return instance
}

// Listen opens an ephemeral port on loopback.
func Listen(t *testing.T) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	return listener
}
