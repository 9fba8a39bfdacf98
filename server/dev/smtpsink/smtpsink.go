// Package smtpsink is an SMTP server that keeps the emails it receives in memory.
package smtpsink

import (
	"fmt"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"
)

// Email is one received message.
type Email struct {
	To        string `json:"to"`
	Subject   string `json:"subject"`
	Text      string `json:"text"`
	MessageID string `json:"-"`
}

// Sink listens on a free loopback port.
type Sink struct {
	listener net.Listener
	onEmail  func(Email)

	mutex             sync.Mutex
	emailsByRecipient map[string][]Email
}

// Start opens a Sink that also passes each email to onEmail.
func Start(onEmail func(Email)) (*Sink, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	sink := &Sink{listener: listener, onEmail: onEmail, emailsByRecipient: map[string][]Email{}}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{sink: sink}, nil
	}))
	// Serve returns an error only once Close has closed the listener.
	go func() { _ = server.Serve(listener) }()
	return sink, nil
}

// GetPort returns the port that the sink listens on.
func (s *Sink) GetPort() int { return s.listener.Addr().(*net.TCPAddr).Port }

// ListEmails returns the emails to recipient, newest first.
func (s *Sink) ListEmails(recipient string) []Email {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return append([]Email{}, s.emailsByRecipient[strings.ToLower(strings.TrimSpace(recipient))]...)
}

// Close stops accepting connections. It may be called more than once.
func (s *Sink) Close() { _ = s.listener.Close() }

func (s *Sink) storeEmail(email Email) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.emailsByRecipient[email.To] = append([]Email{email}, s.emailsByRecipient[email.To]...)
	s.onEmail(email)
}

type session struct {
	sink      *Sink
	recipient string
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return fmt.Errorf("read message: %w", err)
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return fmt.Errorf("decode subject: %w", err)
	}
	text, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return fmt.Errorf("decode body: %w", err)
	}
	s.sink.storeEmail(Email{To: s.recipient, Subject: subject, Text: string(text), MessageID: message.Header.Get("Message-ID")})
	return nil
}

func (*session) Mail(string, *smtp.MailOptions) error { return nil }
func (*session) Reset()                               {}
func (*session) Logout() error                        { return nil }
