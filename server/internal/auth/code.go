package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"log/slog"
	"math/big"
	"strings"
	"time"

	"github.com/samber/lo"

	"ulofix/server/internal/apperror"
	"ulofix/server/internal/mail"
	"ulofix/server/internal/ratelimit"
)

const codeLifetime = 10 * time.Minute

var (
	errInvalidCode   = apperror.NewInvalidField("invalid_code", "code", "That code is wrong or has expired. Check it, or ask for a new one.")
	errUndeliverable = apperror.NewInvalidField("undeliverable_email", "email", "We could not send to that address. Check its spelling.")
	errTooManyEmails = apperror.NewRateLimited("too_many_emails", "We have sent several codes to this address. Try again in an hour.")
)

var codeSeparatorRemover = strings.NewReplacer(" ", "", "-", "")

func newEmailLimit(name string) ratelimit.Limit {
	return ratelimit.Limit{Name: name, MaxAttempts: 10, Window: time.Hour, ExceededError: errTooManyEmails}
}

func generateCode() string {
	return fmt.Sprintf("%06d", lo.Must(rand.Int(rand.Reader, big.NewInt(1_000_000))))
}

// hashCode is keyed, because a plain hash of six digits can be reversed by trying them all.
func (s *Service) hashCode(email, code string) string {
	mac := hmac.New(sha256.New, s.Tokens.Secret)
	fmt.Fprintf(mac, "code:%s:%s", email, codeSeparatorRemover.Replace(strings.TrimSpace(code)))
	return hex.EncodeToString(mac.Sum(nil))
}

// sendCodeEmail bypasses the outbox, so that the user learns at once when no code is coming.
func (s *Service) sendCodeEmail(ctx context.Context, limit ratelimit.Limit, message mail.Message) error {
	session := s.DB.NewSession(ctx)
	if err := limit.RecordAttempt(session, message.Recipient); err != nil {
		return err
	}
	err := s.Mailer.SendMessage(ctx, message)
	if errors.Is(err, mail.ErrRecipientRefused) {
		slog.WarnContext(ctx, "code not sent", "error", err)
		return errUndeliverable
	}
	if err != nil {
		cause := errors.Join(err, limit.UndoAttempt(session, message.Recipient))
		return apperror.NewUnavailable("email_unavailable", "We could not send your code. Please try again shortly.", cause)
	}
	return nil
}
