// Package fakes holds the stand-ins for outside services. Only development and tests import it.
package fakes

import (
	"context"
	"fmt"
	"io"
	"regexp"
	"sync"

	"kurinji/server/internal/mail"
	"kurinji/server/internal/sms"
)

var codePattern = regexp.MustCompile(`\d{6}`)

// FakeCodeSender stands in for SMTP and the SMS webhook. It prints each code to Output and keeps the last message.
type FakeCodeSender struct {
	Output       io.Writer
	lastMessages sync.Map
}

// SendMail implements mail.Sender.
func (s *FakeCodeSender) SendMail(_ context.Context, message mail.Message) error {
	s.lastMessages.Store(message.To, message)
	_, err := fmt.Fprintf(s.Output, "Sign-in code for %s: %s\n", message.To, s.GetLastCode(message.To))
	return err
}

// SendSMS implements sms.Sender.
func (s *FakeCodeSender) SendSMS(ctx context.Context, message sms.Message) error {
	return s.SendMail(ctx, mail.Message{To: message.To, Body: message.Body})
}

// GetLastMessage returns the last message to a normalised identifier, or the zero value.
func (s *FakeCodeSender) GetLastMessage(identifier string) mail.Message {
	stored, _ := s.lastMessages.Load(identifier)
	message, _ := stored.(mail.Message)
	return message
}

// GetLastCode returns the code in the last message to a normalised identifier, or "".
func (s *FakeCodeSender) GetLastCode(identifier string) string {
	return codePattern.FindString(s.GetLastMessage(identifier).Body)
}
