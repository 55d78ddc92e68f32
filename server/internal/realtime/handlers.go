package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"runtime/debug"
	"time"

	"kurinji/server/api"
	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/apperror"
	"kurinji/server/internal/chat"
	"kurinji/server/internal/validation"
)

var errUnknownEvent = apperror.ForField("type", apitypes.ErrorCodeInvalidValue, "type is not a client event")

func (c *connection) handleFrame(frame []byte) {
	var header struct{ Type, ClientID string }
	// A malformed frame has no type, and is answered as an unknown event.
	_ = json.Unmarshal(frame, &header)

	switch header.Type {
	case string(apitypes.MessageSendEventTypeMessageSend):
		c.runOperation(header.Type, header.ClientID, decodeThenHandle(c, frame, "MessageSendEvent", c.handleMessageSend))
	case string(apitypes.ReadEventTypeRead):
		c.runOperation(header.Type, "", decodeThenHandle(c, frame, "ReadEvent", c.handleRead))
	case string(apitypes.PingEventTypePing):
		c.runOperation(header.Type, "", decodeThenHandle(c, frame, "PingEvent", c.handlePing))
	default:
		c.reportError("unknown", "", errUnknownEvent)
	}
}

// decodeThenHandle returns the operation that throttles, validates and handles one frame.
func decodeThenHandle[Event any](c *connection, frame []byte, schemaName string, handle func(context.Context, Event) error) func(context.Context) error {
	return func(ctx context.Context) error {
		if err := c.server.Limiter.Allow(c.userID.String()); err != nil {
			return err
		}
		normalized, err := validation.NormalizeJSON(frame, api.GetSchema(schemaName))
		if err != nil {
			return err
		}
		var event Event
		if err := json.Unmarshal(normalized, &event); err != nil {
			return validation.ErrMalformedBody
		}
		return handle(ctx, event)
	}
}

func (c *connection) handleMessageSend(ctx context.Context, event apitypes.MessageSendEvent) error {
	message, err := c.server.Chat.Send(ctx, c.userID, event.ConversationID, chat.Draft{ClientID: event.ClientID, Body: event.Body})
	if err != nil {
		return err
	}
	return c.sendEvent(apitypes.MessageAckEvent{
		Type: apitypes.MessageAckEventTypeMessageAck, ClientID: event.ClientID, ID: message.ID, Sequence: message.Sequence, SentAt: message.SentAt,
	})
}

func (c *connection) handleRead(ctx context.Context, event apitypes.ReadEvent) error {
	return c.server.Chat.MarkRead(ctx, c.userID, event.ConversationID, event.Sequence)
}

// handlePing compares the messages that this socket has carried with PostgreSQL's count,
// because a Redis outage drops events while sockets stay open.
func (c *connection) handlePing(ctx context.Context, _ apitypes.PingEvent) error {
	carriedCount := c.deliveredMessageCount.Load()
	principal, err := c.server.authenticateMember(ctx, c.accessToken)
	if err != nil {
		return err
	}
	missedCount := principal.DeliveredMessageCount - carriedCount
	c.deliveredMessageCount.Add(missedCount)
	defer c.server.Announcer.ExtendConnection(c.userID, c.id)
	return c.sendEvent(apitypes.PongEvent{Type: apitypes.PongEventTypePong, HasMissedMessages: missedCount != 0})
}

// runOperation gives an event what the HTTP middleware gives a request: a timeout, metrics, recovery and an error response.
func (c *connection) runOperation(name, clientID string, operation func(context.Context) error) {
	ctx, cancel := context.WithTimeout(context.Background(), operationTimeout)
	defer cancel()
	defer func() {
		if recover() != nil {
			c.reportError(name, clientID, fmt.Errorf("panic: %s", debug.Stack()))
		}
	}()
	startedAt := time.Now()
	if err := operation(ctx); err != nil {
		c.reportError(name, clientID, err)
	}
	c.server.Metrics.EventDuration.WithLabelValues(name).Observe(time.Since(startedAt).Seconds())
}

func (c *connection) reportError(operationName, clientID string, err error) {
	clientError := apperror.Resolve(err, c.server.Logger, operationName)
	switch clientError.Code {
	case apitypes.ErrorCodeUnauthorized:
		c.close(CloseUnauthorized)
	case apitypes.ErrorCodeAccountSuspended:
		c.close(CloseSuspended)
	default:
		event := apitypes.ErrorEvent{Type: apitypes.ErrorEventTypeError, Code: clientError.Code, Field: clientError.Field}
		if clientID != "" {
			event.ClientID = &clientID
		}
		if err := c.sendEvent(event); err != nil {
			c.server.Logger.Error("event not encoded", "error", err)
		}
	}
}

func (c *connection) sendEvent(event any) error {
	frame, err := json.Marshal(event)
	if err == nil {
		c.queueFrame(frame)
	}
	return err
}
