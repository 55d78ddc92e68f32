// Package sms sends text messages.
package sms

import (
	"context"

	"kurinji/server/internal/webhook"
)

// Message is a text message to an E.164 number.
type Message struct {
	To   string `json:"to"`
	Body string `json:"body"`
}

// Sender delivers a Message.
type Sender interface {
	SendSMS(ctx context.Context, message Message) error
}

// WebhookSender hands each message to the operator's SMS webhook.
type WebhookSender struct {
	Client webhook.Client
}

// SendSMS implements Sender.
func (s WebhookSender) SendSMS(ctx context.Context, message Message) error {
	return s.Client.Post(ctx, message)
}
