package mail_test

import (
	"io"
	"net"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"ulofix/server/internal/config"
	"ulofix/server/internal/mail"
)

const recipient = "ada@ulofix.test"

// refusingSession answers every recipient with replyCode.
type refusingSession struct{ replyCode int }

func (s refusingSession) Rcpt(address string, _ *smtp.RcptOptions) error {
	return &smtp.SMTPError{Code: s.replyCode, Message: "mailbox " + address + " is unavailable"}
}
func (refusingSession) Mail(string, *smtp.MailOptions) error { return nil }
func (refusingSession) Data(io.Reader) error                 { return nil }
func (refusingSession) Reset()                               {}
func (refusingSession) Logout() error                        { return nil }

// droppingSession closes its connection at the recipient, or else once it has accepted the email.
type droppingSession struct {
	refusingSession
	connection       net.Conn
	dropsAtRecipient bool
}

func (s droppingSession) Rcpt(string, *smtp.RcptOptions) error {
	if s.dropsAtRecipient {
		return s.connection.Close()
	}
	return nil
}
func (s droppingSession) Reset() { _ = s.connection.Close() }

func sendToRefusingServer(t *testing.T, replyCode int) error {
	t.Helper()
	return sendToServer(t, func(*smtp.Conn) (smtp.Session, error) { return refusingSession{replyCode}, nil })
}

func sendToDroppingServer(t *testing.T, dropsAtRecipient bool) error {
	t.Helper()
	return sendToServer(t, func(connection *smtp.Conn) (smtp.Session, error) {
		return droppingSession{connection: connection.Conn(), dropsAtRecipient: dropsAtRecipient}, nil
	})
}

func sendToServer(t *testing.T, backend smtp.BackendFunc) error {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	server := smtp.NewServer(backend)
	go func() { _ = server.Serve(listener) }()

	sender := mail.Sender{Settings: config.SMTP{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "no-reply@ulofix.test"}}
	return sender.SendMessage(t.Context(), mail.Message{Recipient: recipient, Subject: "Welcome", Body: "Welcome."})
}

func TestPermanentRejectionIsRecipientRefusal(t *testing.T) {
	t.Parallel()

	require.ErrorIs(t, sendToRefusingServer(t, 550), mail.ErrRecipientRefused)
}

func TestTemporaryRejectionIsNotRecipientRefusal(t *testing.T) {
	t.Parallel()

	err := sendToRefusingServer(t, 450)

	require.Error(t, err)
	require.NotErrorIs(t, err, mail.ErrRecipientRefused)
}

func TestConnectionLostAtRecipientIsNotRecipientRefusal(t *testing.T) {
	t.Parallel()

	err := sendToDroppingServer(t, true)

	require.Error(t, err)
	require.NotErrorIs(t, err, mail.ErrRecipientRefused)
}

func TestConnectionLostAfterAcceptanceCountsAsSent(t *testing.T) {
	t.Parallel()

	require.NoError(t, sendToDroppingServer(t, false))
}

func TestSendErrorOmitsRecipient(t *testing.T) {
	t.Parallel()

	err := sendToRefusingServer(t, 550)

	require.ErrorContains(t, err, "mailbox [recipient] is unavailable")
	require.NotContains(t, err.Error(), recipient)
}
