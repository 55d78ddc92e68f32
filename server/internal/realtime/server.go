// Package realtime serves the WebSocket: one JSON event a frame, in both directions.
package realtime

import (
	"context"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jonboulle/clockwork"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/auth"
	"kurinji/server/internal/chat"
	"kurinji/server/internal/events"
	"kurinji/server/internal/metrics"
	"kurinji/server/internal/ratelimit"
)

// Subprotocol is the first subprotocol that a client offers. The second is its access token,
// because a browser cannot set a header and a URL ends up in logs.
const Subprotocol = "kurinji"

const (
	maxSocketsPerMember = 10
	maxFrameBytes       = 32 << 10
	operationTimeout    = 5 * time.Second
)

var errSocketLimit = apperror.New(apitypes.ErrorCodeSocketLimit, "too many open sockets")

var upgrader = websocket.Upgrader{
	ReadBufferSize:  1024,
	WriteBufferSize: 1024,
	WriteBufferPool: &sync.Pool{},
	Subprotocols:    []string{Subprotocol},
	// No cookie is involved, so another site has no credential to ride on.
	CheckOrigin: func(*http.Request) bool { return true },
}

// Server holds the sockets of this instance.
type Server struct {
	Clock     clockwork.Clock
	Logger    *slog.Logger
	Auth      *auth.Service
	Chat      *chat.Service
	Events    *events.Bus
	Announcer *Announcer
	Limiter   *ratelimit.LocalLimiter
	Metrics   *metrics.Metrics

	connections sync.Map
	readers     sync.WaitGroup
}

// Accept authenticates and upgrades a request. It returns at once, which frees the request's goroutine
// and buffers. An error means that nothing has been written to writer.
func (s *Server) Accept(writer http.ResponseWriter, request *http.Request) error {
	accessToken := getAccessToken(request)
	principal, err := s.authenticateMember(request.Context(), accessToken)
	if err != nil {
		return err
	}
	if len(s.Events.Hub.ListSubscribers(principal.UserID)) >= maxSocketsPerMember {
		return errSocketLimit
	}
	if !websocket.IsWebSocketUpgrade(request) {
		return apperror.ForField("Upgrade", apitypes.ErrorCodeInvalidValue, "request is not a WebSocket handshake")
	}
	// On failure the upgrader has already responded.
	if socket, err := upgrader.Upgrade(writer, request, nil); err == nil {
		connection := &connection{server: s, socket: socket, id: uuid.New(), userID: principal.UserID, accessToken: accessToken}
		connection.open(principal)
		s.readers.Go(connection.readUntilClosed)
	}
	return nil
}

// Shutdown closes every socket and waits for the events that are being handled.
func (s *Server) Shutdown() {
	for key := range s.connections.Range {
		go key.(*connection).close(websocket.CloseGoingAway)
	}
	s.readers.Wait()
}

func (s *Server) authenticateMember(ctx context.Context, accessToken string) (auth.Principal, error) {
	principal, err := s.Auth.Authenticate(ctx, accessToken)
	if err != nil {
		return principal, err
	}
	if err := principal.CheckRole(apitypes.RoleMember); err != nil {
		return principal, err
	}
	return principal, principal.CheckNotSuspended(s.Clock.Now())
}

func getAccessToken(request *http.Request) string {
	if subprotocols := websocket.Subprotocols(request); len(subprotocols) == 2 {
		return subprotocols[1]
	}
	return ""
}
