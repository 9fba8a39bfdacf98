package chat

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/media"
	"ulofix/server/internal/user"
)

type message struct {
	ID             uuid.UUID
	ThreadID       uuid.UUID
	SequenceNumber int64
	SenderID       uuid.UUID
	Body           string
	ImageID        *uuid.UUID
	CreatedAt      time.Time
	// SenderName is joined from users and never stored.
	SenderName string `gorm:"->"`
}

// ListMessages returns a page of threadID: oldest first from params.After, or else newest first.
// It returns ErrThreadNotFound unless userID is a member.
func (s *Service) ListMessages(ctx context.Context, userID, threadID uuid.UUID, params api.ListMessagesParams) (api.MessagePage, error) {
	session := s.DB.NewSession(ctx)
	if err := AuthorizeMember(session, userID, threadID); err != nil {
		return api.MessagePage{}, err
	}
	return ListThreadMessages(session, s.Signer, threadID, params)
}

// ListThreadMessages is Service.ListMessages without the membership check.
func ListThreadMessages(session *database.Session, signer *media.Signer, threadID uuid.UUID, params api.ListMessagesParams) (api.MessagePage, error) {
	query := selectMessages(session).Where("messages.thread_id = ? AND messages.sequence_number > ?", threadID, lo.FromPtr(params.After))
	rows, nextCursor, err := database.FindPage(query, database.NewPageRequest(params.Cursor, params.Limit), database.Keyset[message, int64]{
		KeyColumn:   "messages.sequence_number",
		IDColumn:    "messages.id",
		Descending:  params.After == nil,
		GetPosition: func(row message) (int64, uuid.UUID) { return row.SequenceNumber, row.ID },
	})
	messages := lo.Map(rows, func(row message, _ int) api.Message { return row.toAPI(signer) })
	return api.MessagePage{Items: messages, NextCursor: nextCursor}, err
}

// EraseUserMessages empties the messages that userID sent. The rows stay, so sequence numbers have no gaps.
func EraseUserMessages(tx *database.Session, userID uuid.UUID) error {
	if err := tx.Exec("UPDATE messages SET body = '', image_id = NULL WHERE sender_id = ?", userID).Error; err != nil {
		return fmt.Errorf("erase messages of user %s: %w", userID, err)
	}
	return nil
}

func selectMessages(session *database.Session) *gorm.DB {
	return session.Select("messages.*, users.name AS sender_name").Joins("JOIN users ON users.id = messages.sender_id")
}

func (m message) toAPI(signer *media.Signer) api.Message {
	return api.Message{
		ID:             m.ID,
		ThreadID:       m.ThreadID,
		SequenceNumber: m.SequenceNumber,
		SenderID:       m.SenderID,
		SenderName:     user.NewPerson(m.SenderID, m.SenderName).Name,
		Body:           m.Body,
		Image:          signer.SignOptionalMedia(m.ImageID),
		At:             m.CreatedAt.UTC(),
	}
}
