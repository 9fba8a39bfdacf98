package testserver

import (
	"fmt"
	"testing"

	"github.com/google/uuid"

	"ulofix/server/api"
)

// PostMessage sends request to threadID over HTTP.
func (c *Client) PostMessage(t testing.TB, threadID uuid.UUID, request api.CreateMessageRequest) *Response {
	t.Helper()
	return c.Post(t, fmt.Sprintf("/threads/%s/messages", threadID), request)
}

// SendMessage sends a new text message to threadID, and requires success.
func (c *Client) SendMessage(t testing.TB, threadID uuid.UUID, body string) api.Message {
	t.Helper()
	return DecodeBody[api.Message](t, c.PostMessage(t, threadID, api.CreateMessageRequest{ID: uuid.New(), Body: &body}))
}
