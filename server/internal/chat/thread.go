package chat

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"ulofix/server/internal/apperror"
	"ulofix/server/internal/database"
)

// ErrThreadNotFound reports a thread that is absent, or of which the caller is not a member.
var ErrThreadNotFound = apperror.NewNotFound("thread_not_found", "This chat is not available to you.")

type thread struct {
	ID                 uuid.UUID
	LastSequenceNumber int64
}

type threadMember struct {
	ThreadID uuid.UUID
	UserID   uuid.UUID
}

// The buyer of an order that a job funds is that job's artisan.
const openThreadSQL = `
	INSERT INTO threads (id, professional_id, payer_id, buyer_id, requester_id, occupant_id, property_id, updated_at)
	SELECT escrows.id, escrows.payee_id, escrows.payer_id,
		CASE escrows.ref_type WHEN 'order' THEN coalesce(jobs.artisan_id, escrows.payer_id) END,
		jobs.requester_id, jobs.occupant_id, jobs.property_id, ?
	FROM escrows
	LEFT JOIN jobs ON jobs.id = escrows.job_id
	WHERE escrows.id = ?
	ON CONFLICT (id) DO NOTHING`

// OpenThread creates the thread of escrowID unless it exists. Call it after the deposit is applied.
func OpenThread(tx *database.Session, escrowID uuid.UUID) error {
	if err := tx.Exec(openThreadSQL, tx.Now, escrowID).Error; err != nil {
		return fmt.Errorf("open thread of escrow %s: %w", escrowID, err)
	}
	return nil
}

// AuthorizeMember returns ErrThreadNotFound unless userID is now a member of threadID.
func AuthorizeMember(session *database.Session, userID, threadID uuid.UUID) error {
	_, err := database.GetRow[thread](scopeToThread(session.DB, userID, threadID), ErrThreadNotFound)
	return err
}

// GroupMemberIDs returns the current members of each of threadIDs.
func GroupMemberIDs(session *database.Session, threadIDs database.UUIDArray) (map[uuid.UUID][]uuid.UUID, error) {
	var members []threadMember
	if len(threadIDs) > 0 {
		if err := session.Where("thread_id = ANY(?)", threadIDs).Find(&members).Error; err != nil {
			return nil, fmt.Errorf("list members of %d threads: %w", len(threadIDs), err)
		}
	}
	return lo.GroupByMap(members, func(member threadMember) (uuid.UUID, uuid.UUID) { return member.ThreadID, member.UserID }), nil
}

// scopeToThread limits a query on threads to threadID, and to nothing unless userID is a member.
func scopeToThread(query *gorm.DB, userID, threadID uuid.UUID) *gorm.DB {
	return query.Where("threads.id = ? AND EXISTS (SELECT FROM thread_members WHERE thread_id = ? AND user_id = ?)", threadID, threadID, userID)
}
