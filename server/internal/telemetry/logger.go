// Package telemetry provides the server's logs and Prometheus metrics.
package telemetry

import (
	"context"
	"io"
	"log/slog"
	"regexp"
	"time"
)

// RepeatedLogInterval spaces the warnings about a failure that recurs many times a second during an outage.
const RepeatedLogInterval = 10 * time.Second

// emailPattern requires a domain that ends in letters, so it spares module@v1.2.3 in a stack trace.
var emailPattern = regexp.MustCompile(`[^\s<>"',;:()]+@[^\s<>"',;:()/]+\.\pL{2,}`)

type requestIDKey struct{}

// NewLogger returns a logger that writes one JSON object a line to output.
func NewLogger(output io.Writer) *slog.Logger {
	return slog.New(requestIDHandler{slog.NewJSONHandler(output, &slog.HandlerOptions{ReplaceAttr: redactError})})
}

// WithRequestID returns a context whose log records have requestID as their request_id.
func WithRequestID(ctx context.Context, requestID string) context.Context {
	return context.WithValue(ctx, requestIDKey{}, requestID)
}

type requestIDHandler struct {
	slog.Handler
}

func (h requestIDHandler) Handle(ctx context.Context, record slog.Record) error {
	if requestID, ok := ctx.Value(requestIDKey{}).(string); ok {
		record.AddAttrs(slog.String("request_id", requestID))
	}
	return h.Handler.Handle(ctx, record)
}

// redactError masks email addresses, which SMTP servers and the mail library quote in their errors.
func redactError(_ []string, attribute slog.Attr) slog.Attr {
	if attribute.Key == "error" {
		attribute.Value = slog.StringValue(emailPattern.ReplaceAllString(attribute.Value.String(), "[email]"))
	}
	return attribute
}
