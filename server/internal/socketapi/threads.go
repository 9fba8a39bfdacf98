package socketapi

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/chat"
	"ulofix/server/internal/httpapi"
)

var errInvalidThreadID = apperror.NewInvalidField("invalid_input", "thread_id", "We could not tell which chat this is for.")

// threadRequest is an event's payload, split as an HTTP request is into its path and its body.
type threadRequest struct {
	threadID uuid.UUID
	body     map[string]any
}

var eventHandlers = map[string]func(*Server, context.Context, *socket, threadRequest) (any, error){
	"thread:join":  (*Server).joinThread,
	"thread:leave": (*Server).leaveThread,
	"message:send": (*Server).sendMessage,
}

// ListEventNames returns the events that a client may emit.
func ListEventNames() []string { return lo.Keys(eventHandlers) }

func parseThreadRequest(payload map[string]any) (threadRequest, error) {
	text, _ := payload["thread_id"].(string)
	threadID, err := uuid.Parse(text)
	if err != nil {
		return threadRequest{}, errInvalidThreadID
	}
	return threadRequest{threadID: threadID, body: lo.OmitByKeys(payload, []string{"thread_id"})}, nil
}

func (s *Server) joinThread(ctx context.Context, client *socket, request threadRequest) (any, error) {
	if err := chat.AuthorizeMember(s.db.NewSession(ctx), client.session.UserID, request.threadID); err != nil {
		return nil, err
	}
	return nil, client.joinRoom(request.threadID)
}

func (s *Server) leaveThread(_ context.Context, client *socket, request threadRequest) (any, error) {
	client.leaveRoom(request.threadID)
	return nil, nil
}

func (s *Server) sendMessage(ctx context.Context, client *socket, request threadRequest) (any, error) {
	body, err := httpapi.DecodeValue[api.CreateMessageRequest]("CreateMessageRequest", request.body)
	if err != nil {
		return nil, err
	}
	return s.chat.SendMessage(ctx, client.session.UserID, request.threadID, body)
}
