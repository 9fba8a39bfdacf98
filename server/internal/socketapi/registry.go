package socketapi

import (
	"sync"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"ulofix/server/internal/apperror"
)

// maxSocketsPerUser leaves room for the dead sockets of a poor connection, which last until a ping fails.
const maxSocketsPerUser = 20

var errTooManySockets = apperror.NewRateLimited("too_many_sockets", "Ulofix is open on too many devices.")

// registry holds the authenticated sockets of this instance.
type registry struct {
	mutex           sync.Mutex
	socketsByUserID map[uuid.UUID][]*socket
}

func (r *registry) addSocket(client *socket) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	userID := client.session.UserID
	if len(r.socketsByUserID[userID]) >= maxSocketsPerUser {
		return errTooManySockets
	}
	r.socketsByUserID[userID] = append(r.socketsByUserID[userID], client)
	return nil
}

func (r *registry) removeSocket(client *socket) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	userID := client.session.UserID
	r.socketsByUserID[userID] = lo.Without(r.socketsByUserID[userID], client)
	if len(r.socketsByUserID[userID]) == 0 {
		delete(r.socketsByUserID, userID)
	}
}

func (r *registry) listUserSockets(userIDs []uuid.UUID) []*socket {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return lo.FlatMap(lo.Uniq(userIDs), func(userID uuid.UUID, _ int) []*socket { return r.socketsByUserID[userID] })
}

func (r *registry) listAllSockets() []*socket {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return lo.Flatten(lo.Values(r.socketsByUserID))
}
