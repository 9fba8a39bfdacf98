package testserver

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// RedisProxy stands between one Server and Redis, so a test can cut that link and no other.
type RedisProxy struct {
	redisAddress string

	mutex sync.Mutex
	// link is cancelled during an outage.
	link    context.Context
	cutLink context.CancelFunc
}

// StartInstanceBehindRedisProxy is StartSecondInstance with a link to Redis that the test controls.
func (s *Server) StartInstanceBehindRedisProxy(t testing.TB) (*Server, *RedisProxy) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &RedisProxy{redisAddress: s.Redis.Options().Addr}
	proxy.EndOutage()
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	go proxy.acceptConnections(listener)

	proxyURL, err := url.Parse(s.options.RedisURL)
	require.NoError(t, err)
	proxyURL.Host = listener.Addr().String()
	options := s.options
	options.RedisURL = proxyURL.String()
	return startServer(t, options), proxy
}

// StartOutage closes every connection, and each new one until EndOutage.
func (p *RedisProxy) StartOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.cutLink()
}

// EndOutage lets new connections through.
func (p *RedisProxy) EndOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.link, p.cutLink = context.WithCancel(context.Background())
}

func (p *RedisProxy) acceptConnections(listener net.Listener) {
	for {
		client, err := listener.Accept()
		if err != nil {
			return
		}
		p.mutex.Lock()
		go p.forwardConnection(p.link, client)
		p.mutex.Unlock()
	}
}

func (p *RedisProxy) forwardConnection(link context.Context, client net.Conn) {
	defer client.Close()
	upstream, err := new(net.Dialer).DialContext(link, "tcp", p.redisAddress)
	if err != nil {
		return
	}
	context.AfterFunc(link, func() { _ = upstream.Close() })
	go func() {
		defer upstream.Close()
		_, _ = io.Copy(upstream, client)
	}()
	_, _ = io.Copy(client, upstream)
}
