// Package fakepush is a push sender that records its messages.
package fakepush

import (
	"context"
	"sync"

	"github.com/google/uuid"
)

// Message is one recorded push message.
type Message struct {
	Title string `json:"title"`
	Body  string `json:"body"`
}

// Sender implements push.Sender.
type Sender struct {
	mutex            sync.Mutex
	messagesByUserID map[uuid.UUID][]Message
}

// NewSender returns a Sender with no messages.
func NewSender() *Sender {
	return &Sender{messagesByUserID: map[uuid.UUID][]Message{}}
}

// Send records the message.
func (s *Sender) Send(_ context.Context, userID uuid.UUID, title, body string, _ uuid.UUID) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.messagesByUserID[userID] = append([]Message{{Title: title, Body: body}}, s.messagesByUserID[userID]...)
	return nil
}

// ListMessages returns the messages to userID, newest first.
func (s *Sender) ListMessages(userID uuid.UUID) []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return append([]Message{}, s.messagesByUserID[userID]...)
}
