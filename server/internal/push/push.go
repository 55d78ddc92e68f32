// Package push sends notifications to members who are not connected.
package push

import (
	"context"

	"github.com/google/uuid"

	"kurinji/server/internal/apitypes"
	"kurinji/server/internal/webhook"
)

// Kind selects the text of a notification.
type Kind string

// The kinds of notification.
const (
	KindMessage Kind = "message"
	// KindActivity covers matches and requests, whose names would tell an onlooker what the app is.
	KindActivity Kind = "activity"
	KindPlan     Kind = "plan"
)

// A lock screen shows these to anyone nearby, so they name no person and quote no message.
var (
	titles = map[apitypes.Locale]string{apitypes.LocaleEn: "Kurinji", apitypes.LocaleTa: "குறிஞ்சி"}
	bodies = map[Kind]map[apitypes.Locale]string{
		KindMessage:  {apitypes.LocaleEn: "You have a new message.", apitypes.LocaleTa: "உங்களுக்குப் புதிய செய்தி வந்துள்ளது."},
		KindActivity: {apitypes.LocaleEn: "You have a new update.", apitypes.LocaleTa: "உங்களுக்குப் புதிய தகவல் வந்துள்ளது."},
		KindPlan:     {apitypes.LocaleEn: "Your plan needs your attention.", apitypes.LocaleTa: "உங்கள் திட்டத்தைச் சரிபாருங்கள்."},
	}
)

// Notification is one push to all devices of a member.
type Notification struct {
	UserID uuid.UUID `json:"userId"`
	Tokens []string  `json:"tokens"`
	Title  string    `json:"title"`
	Body   string    `json:"body"`
}

// NewNotification returns the fixed text of kind in the member's language.
func NewNotification(userID uuid.UUID, tokens []string, kind Kind, locale apitypes.Locale) Notification {
	return Notification{UserID: userID, Tokens: tokens, Title: titles[locale], Body: bodies[kind][locale]}
}

// Gateway delivers a Notification. Device tokens are registered on the session, so signing out removes them.
type Gateway interface {
	Send(ctx context.Context, notification Notification) error
}

// WebhookGateway hands each notification to the operator's push webhook.
type WebhookGateway struct {
	Client webhook.Client
}

// Send implements Gateway.
func (g WebhookGateway) Send(ctx context.Context, notification Notification) error {
	return g.Client.Post(ctx, notification)
}
