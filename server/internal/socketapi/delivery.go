package socketapi

import (
	"context"
	"fmt"
	"log/slog"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/internal/auth"
	"ulofix/server/internal/chat"
	"ulofix/server/internal/database"
	"ulofix/server/internal/realtime"
)

// accessSnapshot is who may receive a batch of events, read after those events were committed.
type accessSnapshot struct {
	liveSessionIDs      map[uuid.UUID]struct{}
	memberIDsByThreadID map[uuid.UUID][]uuid.UUID
}

// DeliverEvents sends events to the sockets of this instance that may still receive them.
func (s *Server) DeliverEvents(ctx context.Context, events []realtime.Event) {
	recipientsByEvent := lo.Map(events, func(event realtime.Event, _ int) []*socket { return s.listRecipients(event) })
	allRecipients := lo.Uniq(lo.Flatten(recipientsByEvent))
	if len(allRecipients) == 0 {
		return
	}

	access, err := s.loadAccess(ctx, events, allRecipients)
	if err != nil {
		slog.WarnContext(ctx, "events not delivered; clients refetch when they reconnect", "event_count", len(events), "error", err)
		for _, client := range allRecipients {
			client.abort()
		}
		return
	}
	for index, event := range events {
		deliverEvent(event, recipientsByEvent[index], access)
	}
}

func (s *Server) listRecipients(event realtime.Event) []*socket {
	if event.Name == realtime.SyncRequiredEvent {
		return s.sockets.listAllSockets()
	}
	return s.sockets.listUserSockets(event.UserIDs)
}

func (s *Server) loadAccess(ctx context.Context, events []realtime.Event, recipients []*socket) (accessSnapshot, error) {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	session := s.db.NewSession(ctx)

	sessionIDs := lo.Map(recipients, func(client *socket, _ int) uuid.UUID { return client.session.ID })
	var liveSessionIDs []uuid.UUID
	err := session.Model(&auth.Session{}).Where("id = ANY(?) AND expires_at > ?", database.UUIDArray(sessionIDs), session.Now).
		Pluck("id", &liveSessionIDs).Error
	if err != nil {
		return accessSnapshot{}, fmt.Errorf("check %d sessions: %w", len(sessionIDs), err)
	}

	threadIDs := lo.FilterMap(events, func(event realtime.Event, _ int) (uuid.UUID, bool) {
		return lo.FromPtr(event.ThreadID), event.ThreadID != nil
	})
	memberIDsByThreadID, err := chat.GroupMemberIDs(session, threadIDs)
	return accessSnapshot{liveSessionIDs: lo.Keyify(liveSessionIDs), memberIDsByThreadID: memberIDsByThreadID}, err
}

func deliverEvent(event realtime.Event, recipients []*socket, access accessSnapshot) {
	packet := encodeEvent(event.Name, event.Payload)
	for _, client := range recipients {
		switch {
		case !lo.HasKey(access.liveSessionIDs, client.session.ID):
			client.enqueuePacket(disconnectPacket)
		case event.Name == realtime.SessionsRevokedEvent:
			// The user's other sessions stay connected, and are told nothing.
		case event.ThreadID != nil && !slices.Contains(access.memberIDsByThreadID[*event.ThreadID], client.session.UserID):
			client.leaveRoom(*event.ThreadID)
		case event.Name == realtime.MessageEvent && !client.isInRoom(*event.ThreadID):
			summary := realtime.NewThreadUpdatedEvent(*event.ThreadID)
			client.enqueuePacket(encodeEvent(summary.Name, summary.Payload))
		default:
			client.enqueuePacket(packet)
		}
	}
}
