// Package mail sends plain-text email.
package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"

	gomail "github.com/wneessen/go-mail"
)

const implicitTLSPort = 465

// Message is a plain-text email.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Sender delivers a Message.
type Sender interface {
	SendMail(ctx context.Context, message Message) error
}

// SMTPSender sends through an SMTP server, always over TLS.
type SMTPSender struct {
	Host     string
	Port     int
	Username string
	Password string
	From     string
	// RootCAs replaces the system's certificate authorities when it is not nil.
	RootCAs *x509.CertPool
}

// SendMail implements Sender. Its errors never hold the recipient, so they can be logged.
func (s SMTPSender) SendMail(ctx context.Context, message Message) error {
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := email.From(s.From); err != nil {
		return fmt.Errorf("set sender address: %w", err)
	}
	if err := email.To(message.To); err != nil {
		return errors.New("recipient address is not valid")
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Body)

	client, err := gomail.NewClient(s.Host,
		gomail.WithPort(s.Port),
		gomail.WithTLSPolicy(gomail.TLSMandatory),
		gomail.WithTLSConfig(&tls.Config{ServerName: s.Host, RootCAs: s.RootCAs, MinVersion: tls.VersionTLS12}),
		gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
		gomail.WithUsername(s.Username),
		gomail.WithPassword(s.Password))
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	client.SetSSL(s.Port == implicitTLSPort)

	err = client.DialAndSendWithContext(ctx, email)
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		return fmt.Errorf("SMTP error %d while %s", sendError.ErrorCode(), sendError.Reason)
	}
	return err
}
