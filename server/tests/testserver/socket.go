package testserver

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"ulofix/server/api"
)

const socketTimeout = 20 * time.Second

// Socket is a Socket.IO client. It answers pings by itself; call its methods from one goroutine.
type Socket struct {
	connection *websocket.Conn
	// packets is closed when the connection ends.
	packets chan string
	// skippedPackets arrived while a method waited for another packet.
	skippedPackets []string
	lastAckID      int
}

// SocketError is a refused connection or event.
type SocketError struct {
	api.Error
	Status int `json:"status"`
}

// Acknowledgement is the server's answer to an event.
type Acknowledgement struct {
	Data  json.RawMessage `json:"data"`
	Error *SocketError    `json:"error"`
}

// ConnectSocket opens a socket with the client's token, and requires the server to accept it.
func (c *Client) ConnectSocket(t testing.TB) *Socket {
	t.Helper()
	socket, connectError := c.TryConnectSocket(t)
	require.Nil(t, connectError)
	return socket
}

// TryConnectSocket opens a socket with the client's token, and returns the server's refusal, if any.
func (c *Client) TryConnectSocket(t testing.TB) (*Socket, *SocketError) {
	t.Helper()
	//nolint:bodyclose // Dial closes the handshake's body.
	connection, _, err := websocket.Dial(t.Context(), c.BaseURL+"/socket.io/?EIO=4&transport=websocket", &websocket.DialOptions{HTTPClient: c.httpClient})
	require.NoError(t, err)
	socket := &Socket{connection: connection, packets: make(chan string, 1024)}
	t.Cleanup(socket.Close)
	go socket.runReader(t.Context())

	socket.waitForPacket(t, "0")
	socket.SendPacket(t, fmt.Sprintf(`40{"token":%q}`, c.Token))
	refusal, isRefused := strings.CutPrefix(socket.waitForPacket(t, "4"), "44")
	if !isRefused {
		return socket, nil
	}
	return socket, decodeJSON[struct{ Data *SocketError }](t, refusal).Data
}

// Close drops the connection, as a phone that loses its signal does.
func (s *Socket) Close() { _ = s.connection.CloseNow() }

// SendPacket sends one frame unchanged. The server may close the connection before the frame
// has ended, so a failed write is left for the next wait to report.
func (s *Socket) SendPacket(t testing.TB, packet string) {
	t.Helper()
	_ = s.connection.Write(t.Context(), websocket.MessageText, []byte(packet))
}

// EmitEvent sends an event and waits for its acknowledgement.
func (s *Socket) EmitEvent(t testing.TB, name string, payload any) Acknowledgement {
	t.Helper()
	s.lastAckID++
	s.SendPacket(t, fmt.Sprintf("42%d%s", s.lastAckID, lo.Must(json.Marshal([]any{name, payload}))))
	prefix := fmt.Sprintf("43%d", s.lastAckID)
	return decodeJSON[[1]Acknowledgement](t, strings.TrimPrefix(s.waitForPacket(t, prefix+"["), prefix))[0]
}

// JoinThread joins the room of threadID, and requires the server to allow it.
func (s *Socket) JoinThread(t testing.TB, threadID uuid.UUID) {
	t.Helper()
	require.Nil(t, s.EmitEvent(t, "thread:join", map[string]any{"thread_id": threadID}).Error)
}

// WaitForEvent returns the payload of the oldest event called name that it has not yet returned.
func WaitForEvent[Payload any](t testing.TB, socket *Socket, name string) Payload {
	t.Helper()
	arguments := decodeJSON[[2]json.RawMessage](t, strings.TrimPrefix(socket.waitForPacket(t, fmt.Sprintf("42[%q", name)), "42"))
	return decodeJSON[Payload](t, string(arguments[1]))
}

// WaitForClose waits until the server closes the connection.
func (s *Socket) WaitForClose(t testing.TB) {
	t.Helper()
	for isOpen := true; isOpen; {
		isOpen = s.receivePacket(t)
	}
}

// ListSkippedEventNames returns the events that arrived during earlier waits and that no wait returned.
// To show that an event was not delivered, first wait for a later one.
func (s *Socket) ListSkippedEventNames(t testing.TB) []string {
	t.Helper()
	var names []string
	for _, packet := range s.skippedPackets {
		if arguments, isEvent := strings.CutPrefix(packet, "42"); isEvent {
			names = append(names, decodeJSON[[1]string](t, arguments)[0])
		}
	}
	return names
}

func (s *Socket) runReader(ctx context.Context) {
	defer close(s.packets)
	for {
		_, packet, err := s.connection.Read(ctx)
		if err != nil {
			return
		}
		if string(packet) == "2" {
			_ = s.connection.Write(ctx, websocket.MessageText, []byte("3"))
			continue
		}
		select {
		case s.packets <- string(packet):
		case <-ctx.Done():
		}
	}
}

func (s *Socket) waitForPacket(t testing.TB, prefix string) string {
	t.Helper()
	for {
		packet, index, found := lo.FindIndexOf(s.skippedPackets, func(packet string) bool { return strings.HasPrefix(packet, prefix) })
		if found {
			s.skippedPackets = slices.Delete(s.skippedPackets, index, index+1)
			return packet
		}
		require.True(t, s.receivePacket(t), "socket closed before a packet with prefix %s", prefix)
	}
}

// receivePacket appends the next packet to skippedPackets. It returns false once the connection has ended.
func (s *Socket) receivePacket(t testing.TB) bool {
	t.Helper()
	select {
	case packet, isOpen := <-s.packets:
		if isOpen {
			s.skippedPackets = append(s.skippedPackets, packet)
		}
		return isOpen
	case <-time.After(socketTimeout):
		require.FailNow(t, "no socket packet arrived", "timeout %s, skipped packets %q", socketTimeout, s.skippedPackets)
		return false
	}
}

func decodeJSON[Value any](t testing.TB, text string) Value {
	t.Helper()
	var value Value
	require.NoError(t, json.Unmarshal([]byte(text), &value))
	return value
}
