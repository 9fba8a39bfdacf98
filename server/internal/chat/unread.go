package chat

import (
	"context"
	"fmt"
	"strconv"

	"github.com/google/uuid"

	"ulofix/server/api"
	"ulofix/server/internal/database"
	"ulofix/server/internal/notification"
	"ulofix/server/internal/realtime"
)

// maxUnreadCount ends each count early, since a badge shows "99+" from here on.
const maxUnreadCount = 100

// unreadMessagesSQL is a subquery for a statement that has threads and @user_id. It looks up one
// read position for each thread: as a join, PostgreSQL compares every thread with every position.
const unreadMessagesSQL = `
	SELECT FROM (
		SELECT coalesce(max(sequence_number), 0) AS read_position FROM thread_reads
		WHERE user_id = @user_id AND thread_id = threads.id
		HAVING coalesce(max(sequence_number), 0) < threads.last_sequence_number
	) AS outdated
	JOIN messages AS unread ON unread.thread_id = threads.id AND unread.sequence_number > read_position
	WHERE unread.sender_id <> @user_id`

// The latest threads come first, because they are the likeliest to end the count.
var countUnreadSQL = `
	SELECT (SELECT count(*) FROM (@notifications) AS counted) AS notification_count, count(*) AS message_count
	FROM (
		SELECT FROM (
			SELECT DISTINCT updated_at, thread_id AS id, last_sequence_number FROM thread_members
			WHERE user_id = @user_id ORDER BY updated_at DESC
		) AS threads
		CROSS JOIN LATERAL (` + unreadMessagesSQL + `) AS unread_messages
		LIMIT ` + strconv.Itoa(maxUnreadCount) + `
	) AS counted`

const advanceReadPositionSQL = `
	INSERT INTO thread_reads (user_id, thread_id, sequence_number) VALUES (?, ?, ?)
	ON CONFLICT (user_id, thread_id) DO UPDATE SET sequence_number = excluded.sequence_number
	WHERE thread_reads.sequence_number < excluded.sequence_number`

// GetUnreadCounts counts the unread notifications and messages of userID, each up to maxUnreadCount.
func (s *Service) GetUnreadCounts(ctx context.Context, userID uuid.UUID) (api.UnreadCounts, error) {
	session := s.DB.NewSession(ctx)
	var counts api.UnreadCounts
	err := session.Raw(countUnreadSQL, map[string]any{
		"notifications": notification.SelectUnread(session, userID).Limit(maxUnreadCount),
		"user_id":       userID,
	}).Find(&counts).Error
	if err != nil {
		return counts, fmt.Errorf("count unread items of user %s: %w", userID, err)
	}
	return counts, nil
}

// MarkThreadRead records that userID has read threadID up to sequenceNumber.
// The position never moves back, and never past the last message.
func (s *Service) MarkThreadRead(ctx context.Context, userID, threadID uuid.UUID, sequenceNumber int64) error {
	return s.DB.RunTransaction(ctx, func(tx *database.Session) error {
		target, err := database.GetRow[thread](scopeToThread(tx.DB, userID, threadID), ErrThreadNotFound)
		if err != nil {
			return err
		}
		if err := tx.Exec(advanceReadPositionSQL, userID, threadID, min(sequenceNumber, target.LastSequenceNumber)).Error; err != nil {
			return fmt.Errorf("mark thread %s read to sequence_number %d: %w", threadID, sequenceNumber, err)
		}
		tx.EmitAfterCommit(realtime.NewThreadUpdatedEvent(threadID, userID))
		return nil
	})
}
