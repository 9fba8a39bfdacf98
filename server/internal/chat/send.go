package chat

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/api"
	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
	"ulofix/server/internal/media"
	"ulofix/server/internal/ratelimit"
	"ulofix/server/internal/realtime"
)

var errEmptyMessage = apperror.NewInvalidField("empty_message", "body", "Type a message or add a photo.")

var messageLimit = ratelimit.Limit{
	Name:          "message",
	MaxAttempts:   120,
	Window:        time.Minute,
	ExceededError: apperror.NewRateLimited("message_rate_exceeded", "You are sending messages too quickly. Wait a minute and try again."),
}

const advanceThreadSQL = `
	UPDATE threads SET last_sequence_number = @SequenceNumber, updated_at = @CreatedAt
	WHERE id = @ThreadID
	RETURNING (SELECT name FROM users WHERE id = @SenderID) AS sender_name,
		ARRAY(SELECT DISTINCT user_id FROM thread_members WHERE thread_id = @ThreadID) AS member_ids`

// SendMessage saves a message from senderID, then publishes it. A replay of request.ID returns
// the saved message. It returns ErrThreadNotFound unless senderID is a member of threadID.
func (s *Service) SendMessage(ctx context.Context, senderID, threadID uuid.UUID, request api.CreateMessageRequest) (api.Message, error) {
	body := strings.TrimSpace(lo.FromPtr(request.Body))
	if body == "" && request.ImageID == nil {
		return api.Message{}, errEmptyMessage
	}
	saved, err := database.RunCommand(ctx, s.DB, func(tx *database.Session) (*message, error) {
		return s.saveMessage(tx, &message{ID: request.ID, ThreadID: threadID, SenderID: senderID, Body: body, ImageID: request.ImageID, CreatedAt: tx.Now})
	})
	if err != nil {
		return api.Message{}, err
	}
	return saved.toAPI(s.Signer), nil
}

// saveMessage holds the thread's lock until commit, so messages become visible in the order of
// their sequence numbers, and a reader who has seen one has missed none before it.
func (s *Service) saveMessage(tx *database.Session, sent *message) (*message, error) {
	target, err := database.GetRow[thread](scopeToThread(tx.Clauses(database.ForUpdate), sent.SenderID, sent.ThreadID), ErrThreadNotFound)
	if err != nil {
		return nil, err
	}
	if sent.ImageID != nil {
		if err := media.AttachMedia(tx, sent.SenderID, api.MediaPurposePhoto, "image_id", *sent.ImageID); err != nil {
			return nil, err
		}
	}

	sent.SequenceNumber = target.LastSequenceNumber + 1
	inserted, err := database.InsertIfAbsent(tx, sent)
	if err != nil {
		return nil, fmt.Errorf("insert message %s: %w", sent.ID, err)
	}
	if !inserted {
		return getReplayedMessage(tx, sent)
	}
	if err := messageLimit.RecordAttempt(tx, sent.SenderID.String()); err != nil {
		return nil, err
	}
	return sent, s.publishMessage(tx, sent)
}

func getReplayedMessage(tx *database.Session, replay *message) (*message, error) {
	query := selectMessages(tx).Where(`messages.id = @ID AND thread_id = @ThreadID AND sender_id = @SenderID
		AND body = @Body AND image_id IS NOT DISTINCT FROM @ImageID`, replay)
	return database.GetRow[message](query, apperror.ErrIDConflict)
}

// publishMessage makes sent the last message of its thread, and tells the members after commit.
func (s *Service) publishMessage(tx *database.Session, sent *message) error {
	var audience struct {
		SenderName string
		MemberIDs  database.UUIDArray
	}
	if err := tx.Raw(advanceThreadSQL, sent).Find(&audience).Error; err != nil {
		return fmt.Errorf("advance thread %s to sequence_number %d: %w", sent.ThreadID, sent.SequenceNumber, err)
	}
	sent.SenderName = audience.SenderName
	tx.EmitAfterCommit(realtime.Event{Name: realtime.MessageEvent, UserIDs: audience.MemberIDs, ThreadID: &sent.ThreadID, Payload: sent.toAPI(s.Signer)})
	return nil
}
