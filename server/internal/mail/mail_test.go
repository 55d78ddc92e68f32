package mail_test

import (
	"bytes"
	"crypto/x509"
	"errors"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/http/httptest"
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kurinji/server/internal/mail"
	"kurinji/server/internal/testutil"
)

const unknownRecipient = "unknown@example.com"

var message = mail.Message{To: "yalini@example.com", Subject: "உங்கள் குறியீடு", Body: "123456 உங்கள் குறியீடு."}

// session accepts mail from a client that has the password "secret".
type session struct {
	received        chan<- []byte
	isAuthenticated bool
}

func (*session) AuthMechanisms() []string { return []string{sasl.Plain} }
func (*session) Reset()                   {}
func (*session) Logout() error            { return nil }

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, _, password string) error {
		s.isAuthenticated = password == "secret"
		return nil
	}), nil
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (*session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == unknownRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox for " + recipient}
	}
	return nil
}

func (s *session) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	s.received <- data
	return err
}

// startSMTPServer returns a sender that trusts the server, and the messages that the server receives.
func startSMTPServer(t *testing.T, hasTLS bool) (mail.SMTPSender, <-chan []byte) {
	t.Helper()
	received := make(chan []byte, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{received: received}, nil }))
	server.AllowInsecureAuth = true
	// httptest has a certificate for loopback.
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	if hasTLS {
		server.TLSConfig = certificateSource.TLS
	}
	listener, rootCAs := testutil.Listen(t), x509.NewCertPool()
	rootCAs.AddCert(certificateSource.Certificate())
	// Serve fails when the test ends and closes the listener.
	go func() { _ = server.Serve(listener) }()
	return mail.SMTPSender{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Username: "kurinji", Password: "secret", From: "codes@example.com", RootCAs: rootCAs,
	}, received
}

func TestSendMailDeliversTamilTextOverTLS(t *testing.T) {
	sender, received := startSMTPServer(t, true)

	require.NoError(t, sender.SendMail(t.Context(), message))

	email, err := netmail.ReadMessage(bytes.NewReader(<-received))
	require.NoError(t, err)
	subject, subjectErr := new(mime.WordDecoder).DecodeHeader(email.Header.Get("Subject"))
	body, bodyErr := io.ReadAll(quotedprintable.NewReader(email.Body))
	require.NoError(t, errors.Join(subjectErr, bodyErr))
	actual := mail.Message{To: strings.Trim(email.Header.Get("To"), "<>"), Subject: subject, Body: strings.TrimSpace(string(body))}
	assert.Equal(t, message, actual)
}

func TestSendMailRefusesAServerWithoutTLS(t *testing.T) {
	sender, received := startSMTPServer(t, false)

	require.ErrorContains(t, sender.SendMail(t.Context(), message), "STARTTLS")

	assert.Empty(t, received)
}

func TestSendMailRefusesAnUntrustedCertificate(t *testing.T) {
	sender, _ := startSMTPServer(t, true)
	sender.RootCAs = x509.NewCertPool()

	assert.ErrorContains(t, sender.SendMail(t.Context(), message), "certificate")
}

func TestSendMailErrorOmitsTheRecipient(t *testing.T) {
	sender, _ := startSMTPServer(t, true)

	err := sender.SendMail(t.Context(), mail.Message{To: unknownRecipient})

	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), unknownRecipient)
}
