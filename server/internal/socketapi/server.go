// Package socketapi serves the Socket.IO protocol over WebSocket. docs/realtime.md lists its events.
package socketapi

import (
	"context"
	"errors"
	"sync"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ulofix/server/internal/auth"
	"ulofix/server/internal/chat"
	"ulofix/server/internal/database"
)

const (
	// maxPacketBytes fits the longest message with every character escaped.
	maxPacketBytes = 64 << 10
	connectTimeout = 15 * time.Second
	queryTimeout   = 10 * time.Second
)

// Server holds the sockets of one instance.
type Server struct {
	db      *database.DB
	auth    *auth.Service
	chat    *chat.Service
	sockets registry

	// lifetime ends every socket when it is cancelled. Fiber's shutdown leaves upgraded connections open.
	lifetime       context.Context
	cancelLifetime context.CancelFunc
}

// NewServer returns a Server that accepts sockets on router.
func NewServer(router fiber.Router, db *database.DB, authService *auth.Service, chatService *chat.Service) *Server {
	server := &Server{db: db, auth: authService, chat: chatService, sockets: registry{socketsByUserID: map[uuid.UUID][]*socket{}}}
	server.lifetime, server.cancelLifetime = context.WithCancel(context.Background())
	// Any origin may connect, because the credential is a token in the first packet and never a cookie.
	router.Get("/socket.io/", websocket.New(server.serveConnection))
	return server
}

// Close drops every socket, and any that connects later. Clients reconnect to another instance.
func (s *Server) Close() { s.cancelLifetime() }

// CountSockets returns the number of authenticated sockets.
func (s *Server) CountSockets() int { return len(s.sockets.listAllSockets()) }

// serveConnection returns after the handshake, which frees the request's buffers and leaves the connection open.
func (s *Server) serveConnection(connection *websocket.Conn) {
	ctx, abort := context.WithCancel(s.lifetime)
	context.AfterFunc(ctx, func() { _ = connection.Close() })
	connection.SetReadLimit(maxPacketBytes)

	client := &socket{connection: connection, queuedPackets: make(chan string, maxQueuedPackets), abort: abort}
	if s.runHandshake(ctx, client) != nil {
		abort()
		return
	}
	go client.runWriter(ctx)
	go s.runReader(ctx, client)
}

// runHandshake registers client if its first packet has a valid token, and otherwise tells it why not.
func (s *Server) runHandshake(ctx context.Context, client *socket) error {
	socketID := uuid.NewString()
	err := client.writePacket(encodePacket(openPacket, map[string]any{
		"sid":          socketID,
		"upgrades":     []string{},
		"pingInterval": pingInterval.Milliseconds(),
		"pingTimeout":  pingTimeout.Milliseconds(),
		"maxPayload":   maxPacketBytes,
	}))
	if err != nil {
		return err
	}
	packet, err := client.readPacket(connectTimeout)
	if err != nil {
		return err
	}

	// The answer is queued before registration and sent after it, so it precedes every event
	// and the client misses none that follows.
	client.enqueuePacket(encodePacket(connectPacket, map[string]any{"sid": socketID}))
	if err := s.registerSocket(ctx, client, decodeToken(packet)); err != nil {
		failure := describeFailure(ctx, "connect", err)
		return errors.Join(err, client.writePacket(encodePacket(connectErrorPacket, map[string]any{"message": failure.Message, "data": failure})))
	}
	return nil
}

func (s *Server) registerSocket(ctx context.Context, client *socket, token string) error {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	session, err := s.auth.AuthenticateToken(ctx, token)
	if err != nil {
		return err
	}
	client.token, client.session = token, session
	return s.sockets.addSocket(client)
}

// runReader handles one event at a time, so a client's messages are saved in the order sent.
// It returns when a ping goes unanswered, and on any packet other than a pong or an event.
func (s *Server) runReader(ctx context.Context, client *socket) {
	defer s.sockets.removeSocket(client)
	defer client.abort()
	for {
		packet, err := client.readPacket(pingInterval + pingTimeout)
		if err != nil {
			return
		}
		if packet == pongPacket {
			continue
		}
		event, err := decodeEvent(packet)
		if err != nil {
			return
		}
		// A query grows its goroutine's stack, and this goroutine would keep that memory while idle.
		var group sync.WaitGroup
		group.Go(func() { s.answerEvent(ctx, client, event) })
		group.Wait()
	}
}
