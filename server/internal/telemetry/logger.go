// Package telemetry provides the server's logs and Prometheus metrics.
package telemetry

import (
	"io"
	"log/slog"
	"regexp"
)

var emailPattern = regexp.MustCompile(`[^\s<>"',;:()]+@[^\s<>"',;:()]+`)

// NewLogger returns a logger that writes one JSON object a line to output.
func NewLogger(output io.Writer) *slog.Logger {
	return slog.New(slog.NewJSONHandler(output, &slog.HandlerOptions{ReplaceAttr: redactError}))
}

// redactError masks email addresses, which SMTP servers and the mail library quote in their errors.
func redactError(_ []string, attribute slog.Attr) slog.Attr {
	if attribute.Key == "error" {
		attribute.Value = slog.StringValue(emailPattern.ReplaceAllString(attribute.Value.String(), "[email]"))
	}
	return attribute
}
