//go:build faults

package faults_test

import (
	"net"
	"os/exec"
	"testing"

	"github.com/redis/go-redis/v9"
	redislogging "github.com/redis/go-redis/v9/logging"
	"github.com/stretchr/testify/require"
)

// redisServer is a redis-server process that belongs to one test and saves nothing.
type redisServer struct {
	client  *redis.Client
	command *exec.Cmd
}

func startRedisServer(t *testing.T) *redisServer {
	t.Helper()
	redislogging.Disable()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())

	server := &redisServer{client: redis.NewClient(&redis.Options{Addr: listener.Addr().String()})}
	server.startProcess(t)
	t.Cleanup(server.killProcess)
	return server
}

func (s *redisServer) startProcess(t *testing.T) {
	t.Helper()
	host, port, err := net.SplitHostPort(s.client.Options().Addr)
	require.NoError(t, err)
	s.command = exec.Command("redis-server", "--bind", host, "--port", port, "--save", "")
	require.NoError(t, s.command.Start())
	waitUntil(t, "Redis answers", func() bool { return s.client.Ping(t.Context()).Err() == nil })
}

func (s *redisServer) killProcess() {
	_ = s.command.Process.Kill()
	_ = s.command.Wait()
}
