package realtime

import (
	"context"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jonboulle/clockwork"

	"kurinji/server/internal/auth"
	"kurinji/server/internal/events"
)

// Close codes, after the HTTP statuses of the same causes.
const (
	CloseUnauthorized = 4401
	CloseSuspended    = 4403
)

const (
	maxQueuedFrameCount = 256
	writeTimeout        = 10 * time.Second
	closeTimeout        = time.Second
)

// connection is one socket. It has a reader goroutine, and a writer goroutine only while frames are queued.
type connection struct {
	server      *Server
	socket      *websocket.Conn
	id          uuid.UUID
	userID      uuid.UUID
	accessToken string
	expiryTimer clockwork.Timer
	// deliveredMessageCount follows the member's count in PostgreSQL for as long as no event is lost.
	deliveredMessageCount atomic.Int64

	queueMutex   sync.Mutex
	queuedFrames [][]byte
	isWriting    bool
}

// Receive implements events.Subscriber.
func (c *connection) Receive(envelope events.Envelope) {
	if envelope.IsSessionCheck {
		go c.runOperation("session check", "", func(ctx context.Context) error {
			_, err := c.server.authenticateMember(ctx, c.accessToken)
			return err
		})
		return
	}
	if envelope.IsIncomingMessage {
		c.deliveredMessageCount.Add(1)
	}
	c.queueFrame(envelope.Frame)
}

func (c *connection) open(principal auth.Principal) {
	c.socket.SetReadLimit(maxFrameBytes)
	c.deliveredMessageCount.Store(principal.DeliveredMessageCount)
	c.expiryTimer = c.server.Clock.AfterFunc(c.server.Clock.Until(principal.TokenExpiresAt), func() { c.close(CloseUnauthorized) })
	c.server.connections.Store(c, nil)
	c.server.Events.Hub.Subscribe(c.userID, c)
	c.server.Metrics.OpenSockets.Inc()
}

func (c *connection) readUntilClosed() {
	runOnOwnStack(func() { c.server.Announcer.MarkConnected(c.userID, c.id) })
	defer c.release()
	for c.socket.SetReadDeadline(time.Now().Add(events.ConnectionTTL)) == nil {
		_, frame, err := c.socket.ReadMessage()
		if err != nil {
			return
		}
		runOnOwnStack(func() { c.handleFrame(frame) })
	}
}

func (c *connection) release() {
	c.expiryTimer.Stop()
	c.server.Events.Hub.Unsubscribe(c.userID, c)
	c.server.connections.Delete(c)
	c.server.Metrics.OpenSockets.Dec()
	c.socket.Close()
	c.server.Announcer.MarkDisconnected(c.userID, c.id)
}

// close ends the socket, after which the reader releases the connection.
func (c *connection) close(code int) {
	// The peer may be gone already, and the socket is closed either way.
	_ = c.socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(closeTimeout))
	c.socket.Close()
}

// queueFrame drops a client that has stopped reading. It fetches what it missed when it reconnects.
func (c *connection) queueFrame(frame []byte) {
	c.queueMutex.Lock()
	defer c.queueMutex.Unlock()
	if len(c.queuedFrames) == maxQueuedFrameCount {
		c.socket.Close()
		return
	}
	c.queuedFrames = append(c.queuedFrames, frame)
	if !c.isWriting {
		c.isWriting = true
		go c.writeQueuedFrames()
	}
}

func (c *connection) writeQueuedFrames() {
	for frames := c.takeQueuedFrames(); len(frames) > 0; frames = c.takeQueuedFrames() {
		for _, frame := range frames {
			if c.socket.SetWriteDeadline(time.Now().Add(writeTimeout)) != nil || c.socket.WriteMessage(websocket.TextMessage, frame) != nil {
				c.socket.Close()
				return
			}
		}
	}
}

func (c *connection) takeQueuedFrames() [][]byte {
	c.queueMutex.Lock()
	defer c.queueMutex.Unlock()
	frames := c.queuedFrames
	c.queuedFrames, c.isWriting = nil, len(frames) > 0
	return frames
}

// runOnOwnStack waits for work on a new goroutine. That keeps the order of events, and keeps the deep
// stack of a database call out of a reader that is idle nearly all the time.
func runOnOwnStack(work func()) {
	var worker sync.WaitGroup
	worker.Go(work)
	worker.Wait()
}
