package testutil

import (
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"kurinji/server/api"
	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/lists"
	"kurinji/server/internal/realtime"
)

// Event holds the properties of any server event.
type Event struct {
	Type              string
	ClientID          string
	ID                uuid.UUID
	UserID            uuid.UUID
	ConversationID    uuid.UUID
	Sequence          int
	SentAt            time.Time
	Message           apitypes.Message
	Presence          apitypes.Presence
	Resource          apitypes.Resource
	HasMissedMessages bool
	Failure
}

// Socket is a member's WebSocket. The server's shutdown closes it.
type Socket struct {
	*websocket.Conn
	skippedEvents []Event
}

// DialSocket performs the handshake with the instance at address.
func DialSocket(address, accessToken string) (*Socket, error) {
	dialer := websocket.Dialer{Subprotocols: []string{realtime.Subprotocol, accessToken}, HandshakeTimeout: waitTimeout}
	connection, response, err := dialer.Dial("ws://"+address+"/ws", nil)
	if response == nil {
		return nil, err
	}
	defer response.Body.Close()
	if err != nil {
		return nil, fmt.Errorf("status %d: %w", response.StatusCode, err)
	}
	return &Socket{Conn: connection}, nil
}

// OpenSocket connects to the server's first instance.
func (c *Client) OpenSocket(t require.TestingT) *Socket {
	return c.OpenSocketAt(t, c.server.Instance)
}

// OpenSocketAt connects to an instance, and waits until it has registered the socket.
func (c *Client) OpenSocketAt(t require.TestingT, instance *Instance) *Socket {
	socket, err := DialSocket(instance.Address, c.GetTokens(t).AccessToken)
	require.NoError(t, err)
	// The garbage collector would close a socket that the test no longer uses.
	c.server.sockets.Store(socket, nil)
	socket.Ping(t)
	return socket
}

// NewMessageEvent returns a message.send event with a new clientId.
func NewMessageEvent(conversationID uuid.UUID, body string) JSON {
	return JSON{"type": "message.send", "clientId": uuid.NewString(), "conversationId": conversationID, "body": body}
}

// SendEvent writes one frame.
func (s *Socket) SendEvent(t require.TestingT, event any) {
	require.NoError(t, s.WriteMessage(websocket.TextMessage, encodeJSON(t, event)))
}

// Request writes one frame and returns the ack, pong or error that answers it.
func (s *Socket) Request(t require.TestingT, event any) Event {
	s.SendEvent(t, event)
	return s.WaitForEvent(t, "message.ack", "pong", "error")
}

// SendMessage returns the ack or the error of a new message.
func (s *Socket) SendMessage(t require.TestingT, conversationID uuid.UUID, body string) Event {
	return s.Request(t, NewMessageEvent(conversationID, body))
}

// MarkRead sends a read event, and waits until the server has handled it.
func (s *Socket) MarkRead(t require.TestingT, conversationID uuid.UUID, sequence int) {
	s.SendEvent(t, JSON{"type": "read", "conversationId": conversationID, "sequence": sequence})
	require.Empty(t, s.Ping(t).Code)
}

// Ping returns the answer to a ping.
func (s *Socket) Ping(t require.TestingT) Event {
	return s.Request(t, JSON{"type": "ping"})
}

// WaitForEvent removes and returns the first event of one of the given types.
func (s *Socket) WaitForEvent(t require.TestingT, eventTypes ...string) Event {
	for index := 0; ; index++ {
		if index == len(s.skippedEvents) {
			s.skippedEvents = append(s.skippedEvents, s.readEvent(t))
		}
		if event := s.skippedEvents[index]; slices.Contains(eventTypes, event.Type) {
			s.skippedEvents = slices.Delete(s.skippedEvents, index, index+1)
			return event
		}
	}
}

// DrainEvents removes and returns everything that the socket's instance has sent so far.
func (s *Socket) DrainEvents(t require.TestingT) []Event {
	s.SendEvent(t, JSON{"type": "ping"})
	s.WaitForEvent(t, "pong")
	drained := s.skippedEvents
	s.skippedEvents = nil
	return drained
}

// DrainEventTypes is DrainEvents that returns only each event's type.
func (s *Socket) DrainEventTypes(t require.TestingT) []string {
	return lists.Map(s.DrainEvents(t), func(event Event) string { return event.Type })
}

// WaitForClose returns the code with which the server closes the socket.
func (s *Socket) WaitForClose(t require.TestingT) int {
	for {
		if _, err := s.ReadFrame(); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(t, err, &closeError)
			return closeError.Code
		}
	}
}

// ReadFrame returns the next frame, or an error after a generous timeout.
func (s *Socket) ReadFrame() ([]byte, error) {
	if err := s.SetReadDeadline(time.Now().Add(waitTimeout)); err != nil {
		return nil, err
	}
	_, frame, err := s.ReadMessage()
	return frame, err
}

func (s *Socket) readEvent(t require.TestingT) Event {
	frame, err := s.ReadFrame()
	require.NoError(t, err)
	validateJSON(t, api.GetSchema("ServerEvent"), frame)
	var event Event
	require.NoError(t, json.Unmarshal(frame, &event))
	return event
}
