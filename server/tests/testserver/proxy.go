package testserver

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// Proxy stands between a test's processes and one service, so the test can cut that link and no other.
type Proxy struct {
	// Address is the loopback host:port on which the proxy listens.
	Address string

	targetNetwork, targetAddress string

	mutex sync.Mutex
	// link is cancelled during an outage.
	link    context.Context
	cutLink context.CancelFunc
}

// StartProxy forwards connections to targetAddress, on a targetNetwork of "tcp" or "unix", until t ends.
func StartProxy(t testing.TB, targetNetwork, targetAddress string) *Proxy {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &Proxy{Address: listener.Addr().String(), targetNetwork: targetNetwork, targetAddress: targetAddress}
	proxy.EndOutage()
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	go proxy.acceptConnections(listener)
	return proxy
}

// StartDatabaseProxy returns a Proxy to the server of databaseURL, and the URL that reaches the database through it.
func StartDatabaseProxy(t testing.TB, databaseURL string) (*Proxy, string) {
	t.Helper()
	settings, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	network, address := pgconn.NetworkAddress(settings.Host, settings.Port)
	proxy := StartProxy(t, network, address)
	return proxy, proxy.redirectURL(t, databaseURL)
}

// StartInstanceBehindRedisProxy is StartSecondInstance with a link to Redis that the test controls.
func (s *Server) StartInstanceBehindRedisProxy(t testing.TB) (*Server, *Proxy) {
	t.Helper()
	proxy := StartProxy(t, "tcp", s.Redis.Options().Addr)
	options := s.options
	options.RedisURL = proxy.redirectURL(t, options.RedisURL)
	return startServer(t, options), proxy
}

// StartInstanceBehindDatabaseProxy is StartSecondInstance with a link to PostgreSQL that the test controls.
func (s *Server) StartInstanceBehindDatabaseProxy(t testing.TB) (*Server, *Proxy) {
	t.Helper()
	proxy, databaseURL := StartDatabaseProxy(t, s.options.Database.URL)
	options := s.options
	options.Database.URL = databaseURL
	return startServer(t, options), proxy
}

// StartOutage closes every connection, and each new one until EndOutage.
func (p *Proxy) StartOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.cutLink()
}

// EndOutage lets new connections through.
func (p *Proxy) EndOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.link, p.cutLink = context.WithCancel(context.Background())
}

func (p *Proxy) redirectURL(t testing.TB, serviceURL string) string {
	t.Helper()
	parsed, err := url.Parse(serviceURL)
	require.NoError(t, err)
	// In a PostgreSQL URL, these parameters override the host.
	query := parsed.Query()
	query.Del("host")
	query.Del("port")
	parsed.Host, parsed.RawQuery = p.Address, query.Encode()
	return parsed.String()
}

func (p *Proxy) acceptConnections(listener net.Listener) {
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

func (p *Proxy) forwardConnection(link context.Context, client net.Conn) {
	defer client.Close()
	upstream, err := new(net.Dialer).DialContext(link, p.targetNetwork, p.targetAddress)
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
