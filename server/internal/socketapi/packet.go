package socketapi

import (
	"encoding/json"
	"fmt"
	"strings"

	"github.com/samber/lo"
)

// A packet is one text frame: an Engine.IO 4 type, then for type 4 a Socket.IO 5 type, an optional
// acknowledgement id and JSON. Only the main namespace is served, with no binary attachments.
// See https://socket.io/docs/v4/socket-io-protocol/.
const (
	openPacket         = "0"
	pingPacket         = "2"
	pongPacket         = "3"
	connectPacket      = "40"
	disconnectPacket   = "41"
	eventPacket        = "42"
	ackPacket          = "43"
	connectErrorPacket = "44"
)

// clientEvent is an event that a client emitted. ackID is empty when it expects no answer.
type clientEvent struct {
	name    string
	payload map[string]any
	ackID   string
}

// encodePacket panics if data has no JSON form. No client input can cause that.
func encodePacket(prefix string, data any) string {
	return prefix + string(lo.Must(json.Marshal(data)))
}

func encodeEvent(name string, payload any) string {
	return encodePacket(eventPacket, []any{name, payload})
}

// decodeToken returns the token in a packet such as `40{"token":"..."}`, or else an empty string.
func decodeToken(packet string) string {
	var credentials struct {
		Token string `json:"token"`
	}
	data, isConnect := strings.CutPrefix(packet, connectPacket)
	if !isConnect || json.Unmarshal([]byte(data), &credentials) != nil {
		return ""
	}
	return credentials.Token
}

// decodeEvent parses a packet such as `427["thread:join",{"thread_id":"..."}]`, whose ackID is 7.
// A name that is not a string, or a payload that is not an object, is left empty.
func decodeEvent(packet string) (clientEvent, error) {
	content, isEvent := strings.CutPrefix(packet, eventPacket)
	data := strings.TrimLeft(content, "0123456789")
	var arguments [2]any
	if !isEvent || json.Unmarshal([]byte(data), &arguments) != nil {
		return clientEvent{}, fmt.Errorf("packet of %d bytes is not an event", len(packet))
	}
	event := clientEvent{ackID: strings.TrimSuffix(content, data)}
	event.name, _ = arguments[0].(string)
	event.payload, _ = arguments[1].(map[string]any)
	return event, nil
}
