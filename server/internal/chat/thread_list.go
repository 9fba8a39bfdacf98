package chat

import (
	"context"
	"database/sql"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/user"
)

// threadRow is a thread as one member sees it.
type threadRow struct {
	ID                 uuid.UUID
	RefType            api.RefType
	RefID              uuid.UUID
	Title              string
	UpdatedAt          time.Time
	CounterpartID      uuid.UUID
	CounterpartName    string
	CounterpartPhone   string
	UnreadCount        int
	LastSequenceNumber int64
	LastMessageID      *uuid.UUID
	LastSenderID       uuid.UUID
	LastSenderName     string
	LastBody           string
	LastImageID        *uuid.UUID
}

const threadColumns = `
	threads.id, threads.updated_at, threads.last_sequence_number, escrows.ref_type, escrows.ref_id, escrows.title,
	counterparts.id AS counterpart_id, counterparts.phone AS counterpart_phone,
	coalesce(suppliers.business_name, counterparts.name) AS counterpart_name,
	messages.id AS last_message_id, messages.body AS last_body, messages.image_id AS last_image_id,
	senders.id AS last_sender_id, senders.name AS last_sender_name,
	(SELECT count(*) FROM (` + unreadMessagesSQL + `) AS unread_messages) AS unread_count`

const threadJoins = `
	JOIN escrows ON escrows.id = threads.id
	JOIN users AS counterparts ON counterparts.id = CASE threads.professional_id
		WHEN @user_id THEN coalesce(threads.buyer_id, threads.requester_id)
		ELSE threads.professional_id END
	LEFT JOIN professional_profiles AS suppliers ON suppliers.user_id = threads.professional_id
		AND suppliers.kind = 'supplier' AND escrows.ref_type = 'order' AND threads.professional_id <> @user_id
	LEFT JOIN messages ON messages.thread_id = threads.id AND messages.sequence_number = threads.last_sequence_number
	LEFT JOIN users AS senders ON senders.id = messages.sender_id`

var threadKeyset = database.Keyset[threadRow, time.Time]{
	KeyColumn:   "threads.updated_at",
	IDColumn:    "threads.id",
	Descending:  true,
	GetPosition: func(row threadRow) (time.Time, uuid.UUID) { return row.UpdatedAt, row.ID },
}

var membershipKeyset = database.Keyset[threadRow, time.Time]{KeyColumn: "updated_at", IDColumn: "thread_id", Descending: true}

// ListThreads returns the threads of which userID is a member, latest activity first.
func (s *Service) ListThreads(ctx context.Context, userID uuid.UUID, params api.ListThreadsParams) (api.ThreadPage, error) {
	session, page := s.DB.NewSession(ctx), database.NewPageRequest(params.Cursor, params.Limit)
	// The memberships are paged first, so that the joins run for one page and not for every thread.
	memberships := session.Table("thread_members").Select("thread_id").Where("user_id = ?", userID).Group("updated_at, thread_id")
	query := selectThreads(session, userID).Where("threads.id = ANY(ARRAY(?))", database.LimitToPage(memberships, page, membershipKeyset))
	rows, nextCursor, err := database.FindPage(query, page, threadKeyset)
	threads := lo.Map(rows, func(row threadRow, _ int) api.Thread { return s.describeThread(row) })
	return api.ThreadPage{Items: threads, NextCursor: nextCursor}, err
}

// GetThread returns threadID, or ErrThreadNotFound unless userID is a member.
func (s *Service) GetThread(ctx context.Context, userID, threadID uuid.UUID) (api.Thread, error) {
	query := scopeToThread(selectThreads(s.DB.NewSession(ctx), userID), userID, threadID)
	row, err := database.GetRow[threadRow](query, ErrThreadNotFound)
	if err != nil {
		return api.Thread{}, err
	}
	return s.describeThread(*row), nil
}

func selectThreads(session *database.Session, viewerID uuid.UUID) *gorm.DB {
	viewer := sql.Named("user_id", viewerID)
	return session.Table("threads").Select(threadColumns, viewer).Joins(threadJoins, viewer)
}

func (s *Service) describeThread(row threadRow) api.Thread {
	described := api.Thread{
		ID:          row.ID,
		RefType:     row.RefType,
		RefID:       row.RefID,
		Title:       row.Title,
		Counterpart: user.NewContact(row.CounterpartID, row.CounterpartName, row.CounterpartPhone),
		UnreadCount: row.UnreadCount,
		UpdatedAt:   row.UpdatedAt,
	}
	if row.LastMessageID != nil {
		described.LastMessage = new(message{
			ID:             *row.LastMessageID,
			ThreadID:       row.ID,
			SequenceNumber: row.LastSequenceNumber,
			SenderID:       row.LastSenderID,
			SenderName:     row.LastSenderName,
			Body:           row.LastBody,
			ImageID:        row.LastImageID,
			CreatedAt:      row.UpdatedAt,
		}.toAPI(s.Signer))
	}
	return described
}
