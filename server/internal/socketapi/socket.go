package socketapi

import (
	"context"
	"slices"
	"sync"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/internal/apperror"
	"ulofix/server/internal/auth"
)

const (
	pingInterval      = 25 * time.Second
	pingTimeout       = 20 * time.Second
	writeTimeout      = 20 * time.Second
	maxQueuedPackets  = 128
	maxRoomsPerSocket = 50
)

var errTooManyRooms = apperror.NewRateLimited("too_many_rooms", "You have too many chats open. Close one and try again.")

// socket is one client's connection.
type socket struct {
	// token and session are set once, before the socket is registered.
	token   string
	session *auth.Session

	connection    *websocket.Conn
	queuedPackets chan string
	// abort closes the connection without sending queuedPackets. It never blocks.
	abort context.CancelFunc

	mutex           sync.Mutex
	joinedThreadIDs []uuid.UUID
}

// enqueuePacket never blocks. A client that cannot keep up is dropped, and catches up when it reconnects.
func (s *socket) enqueuePacket(packet string) {
	select {
	case s.queuedPackets <- packet:
	default:
		s.abort()
	}
}

// runWriter sends queued packets and pings until ctx ends, a write fails or it has sent disconnectPacket.
func (s *socket) runWriter(ctx context.Context) {
	defer s.abort()
	pings := time.Tick(pingInterval)
	for {
		packet := pingPacket
		select {
		case <-ctx.Done():
			return
		case packet = <-s.queuedPackets:
		case <-pings:
		}
		if s.writePacket(packet) != nil || packet == disconnectPacket {
			return
		}
	}
}

// writePacket must not be called while runWriter runs, except by it.
func (s *socket) writePacket(packet string) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.connection.WriteMessage(websocket.TextMessage, []byte(packet))
}

func (s *socket) readPacket(timeout time.Duration) (string, error) {
	if err := s.connection.SetReadDeadline(time.Now().Add(timeout)); err != nil {
		return "", err
	}
	_, packet, err := s.connection.ReadMessage()
	return string(packet), err
}

func (s *socket) joinRoom(threadID uuid.UUID) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	otherIDs := lo.Without(s.joinedThreadIDs, threadID)
	if len(otherIDs) >= maxRoomsPerSocket {
		return errTooManyRooms
	}
	s.joinedThreadIDs = slices.Concat(otherIDs, []uuid.UUID{threadID})
	return nil
}

func (s *socket) leaveRoom(threadID uuid.UUID) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.joinedThreadIDs = lo.Without(s.joinedThreadIDs, threadID)
}

func (s *socket) isInRoom(threadID uuid.UUID) bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Contains(s.joinedThreadIDs, threadID)
}
