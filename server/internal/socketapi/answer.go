package socketapi

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"runtime/debug"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/auth"
	"ulofix/server/internal/httpapi"
)

var errUnknownEvent = apperror.NewNotFound("event_not_found", "We could not find what you asked for.")

// acknowledgement answers a client's event.
type acknowledgement struct {
	Data  any      `json:"data,omitempty"`
	Error *failure `json:"error,omitempty"`
}

// failure is the body and the status that the HTTP API gives for the same error.
type failure struct {
	api.Error
	Status int `json:"status"`
}

func (s *Server) answerEvent(ctx context.Context, client *socket, event clientEvent) {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	defer func() {
		if recovered := recover(); recovered != nil {
			slog.ErrorContext(ctx, "socket event panicked", "event", event.name, "panic", recovered, "stack", string(debug.Stack()))
			client.abort()
		}
	}()

	result, err := s.runEventHandler(ctx, client, event)
	answer := acknowledgement{Data: result}
	if err != nil {
		answer = acknowledgement{Error: describeFailure(ctx, event.name, err)}
	}
	if event.ackID != "" {
		client.enqueuePacket(encodePacket(ackPacket+event.ackID, []any{answer}))
	}
	if errors.Is(err, auth.ErrInvalidSession) {
		client.enqueuePacket(disconnectPacket)
	}
}

func (s *Server) runEventHandler(ctx context.Context, client *socket, event clientEvent) (any, error) {
	handleEvent, isKnown := eventHandlers[event.name]
	if !isKnown {
		return nil, errUnknownEvent
	}
	if _, err := s.auth.AuthenticateToken(ctx, client.token); err != nil {
		return nil, err
	}
	request, err := parseThreadRequest(event.payload)
	if err != nil {
		return nil, err
	}
	return handleEvent(s, ctx, client, request)
}

func describeFailure(ctx context.Context, eventName string, err error) *failure {
	status, body := httpapi.DescribeError(err)
	if status >= http.StatusInternalServerError && !errors.Is(err, context.Canceled) {
		slog.ErrorContext(ctx, "socket event failed", "event", eventName, "error", err)
	}
	return &failure{Error: body, Status: status}
}
