package model

import (
	"time"

	"github.com/google/uuid"
)

// Participant is one member's side of a Conversation. A sequence of 0 means none.
type Participant struct {
	UserID           uuid.UUID
	LastSentSequence int
	LastReadSequence int
	// FinalName is the member's name when the conversation ended, so a later change is not disclosed.
	FinalName *string
}

// Conversation holds the messages of two members. A has the lower user id.
type Conversation struct {
	ID           uuid.UUID
	MatchID      *uuid.UUID
	A            Participant `gorm:"embedded;embeddedPrefix:a_"`
	B            Participant `gorm:"embedded;embeddedPrefix:b_"`
	MessageCount int
	// IsWithheld records that the conversation ended while its only writer was hidden from the recipient.
	IsWithheld     bool
	CreatedAt      time.Time
	LastActivityAt time.Time
	EndedAt        *time.Time
}

// GetParticipant returns the side of the given member.
func (c Conversation) GetParticipant(userID uuid.UUID) Participant {
	if c.A.UserID == userID {
		return c.A
	}
	return c.B
}

// Message is a chat message.
type Message struct {
	ConversationID uuid.UUID `gorm:"primaryKey"`
	Sequence       int       `gorm:"primaryKey;autoIncrement:false"`
	ID             uuid.UUID
	SenderID       uuid.UUID
	ClientID       string
	Body           string
	SentAt         time.Time
	ReadAt         *time.Time
}

// MessageRequestState is the recipient's decision on a MessageRequest.
type MessageRequestState string

// The values of MessageRequestState.
const (
	MessageRequestPending  MessageRequestState = "pending"
	MessageRequestAccepted MessageRequestState = "accepted"
	MessageRequestDeclined MessageRequestState = "declined"
)

// MessageRequest is a first message that waits for the recipient's approval.
type MessageRequest struct {
	ID        uuid.UUID
	FromID    uuid.UUID
	ToID      uuid.UUID
	ClientID  string
	FirstText string
	State     MessageRequestState
	CreatedAt time.Time
}
