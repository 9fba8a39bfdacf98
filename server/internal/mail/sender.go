// Package mail sends plain-text email over SMTP, at once or from an outbox.
package mail

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	gomail "github.com/wneessen/go-mail"

	"ulofix/server/internal/config"
)

// phaseTimeout applies to each SMTP phase. It keeps a failure within the app's 15 s request timeout.
const phaseTimeout = 4 * time.Second

// minPermanentReplyCode tells a refusal from a connection that broke, which has no reply code.
const minPermanentReplyCode = 500

// ErrRecipientRefused reports an address that cannot be parsed, or that the SMTP server rejects permanently.
var ErrRecipientRefused = errors.New("recipient refused")

// Message is one plain-text email.
type Message struct {
	Recipient string
	Subject   string
	Body      string
}

// Sender delivers messages to the configured SMTP server.
type Sender struct {
	Settings config.SMTP
}

// SendMessage returns once the SMTP server has accepted message. Never call it inside a transaction.
func (s *Sender) SendMessage(ctx context.Context, message Message) error {
	return s.sendMessageWithID(ctx, message, uuid.New())
}

// sendMessageWithID puts messageID in the Message-ID header, by which a mailbox recognizes a repeat.
func (s *Sender) sendMessageWithID(ctx context.Context, message Message, messageID uuid.UUID) error {
	email := gomail.NewMsg()
	if err := email.From(s.Settings.From); err != nil {
		return fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	if err := email.To(message.Recipient); err != nil {
		return ErrRecipientRefused
	}
	_, senderDomain, _ := strings.Cut(email.GetFrom()[0].Address, "@")
	email.SetMessageIDWithValue(messageID.String() + "@" + senderDomain)
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Body)

	client, err := gomail.NewClient(s.Settings.Host, s.buildClientOptions()...)
	if err != nil {
		return fmt.Errorf("configure SMTP client: %w", err)
	}
	// RSET and QUIT can fail after the server has accepted the email, and a retry would then repeat it.
	if err := client.DialAndSendWithContext(ctx, email); err != nil && !email.IsDelivered() {
		return fmt.Errorf("send email through %s:%d: %w", s.Settings.Host, s.Settings.Port, redactSendError(err, message.Recipient))
	}
	return nil
}

// redactSendError removes recipient from err, which is logged. Servers and go-mail both repeat the address.
func redactSendError(err error, recipient string) error {
	description := strings.ReplaceAll(err.Error(), recipient, "[recipient]")
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok && sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= minPermanentReplyCode {
		return fmt.Errorf("%w: %s", ErrRecipientRefused, description)
	}
	return errors.New(description)
}

func (s *Sender) buildClientOptions() []gomail.Option {
	options := []gomail.Option{gomail.WithPort(s.Settings.Port), gomail.WithTimeout(phaseTimeout)}
	if !s.Settings.RequireTLS {
		options = append(options, gomail.WithTLSPolicy(gomail.TLSOpportunistic))
	}
	if s.Settings.Port == gomail.DefaultPortSSL {
		options = append(options, gomail.WithSSL())
	}
	if s.Settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(s.Settings.Username),
			gomail.WithPassword(s.Settings.Password))
	}
	return options
}
