//go:build faults

package faults_test

import (
	"net"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"ulofix/server/internal/database"
	"ulofix/server/tests/deployment"
	"ulofix/server/tests/testserver"
)

const instanceCount = 2

// cluster is two API instances and two workers, whose every dependency the test can interrupt.
type cluster struct {
	*deployment.Deployment
	// session bypasses databaseProxy.
	session *database.Session

	databaseProxy, smtpProxy *testserver.Proxy
	redis                    *redisServer
	balancer                 *balancer
	// mediaVolume is the target of MEDIA_DIRECTORY, which is a symbolic link.
	mediaVolume string

	servers, workers [instanceCount]*deployment.Process
	allProcesses     []*deployment.Process
}

func startCluster(t *testing.T) *cluster {
	t.Helper()
	site := deployment.New(t)
	c := &cluster{Deployment: site, session: site.OpenSession(t), redis: startRedisServer(t), balancer: startBalancer(t)}

	environment := site.Environment
	environment["REDIS_URL"] = "redis://" + c.redis.client.Options().Addr
	c.databaseProxy, environment["DATABASE_URL"] = testserver.StartDatabaseProxy(t, environment["DATABASE_URL"])
	c.smtpProxy = testserver.StartProxy(t, "tcp", net.JoinHostPort(environment["SMTP_HOST"], environment["SMTP_PORT"]))
	_, smtpPort, err := net.SplitHostPort(c.smtpProxy.Address)
	require.NoError(t, err)
	environment["SMTP_PORT"] = smtpPort
	c.mediaVolume, environment["MEDIA_DIRECTORY"] = environment["MEDIA_DIRECTORY"], filepath.Join(t.TempDir(), "media")
	setSymbolicLink(t, environment["MEDIA_DIRECTORY"], c.mediaVolume)

	for index := range instanceCount {
		c.startServer(t, index)
		c.startWorker(t, index)
	}
	return c
}

func (c *cluster) startServer(t *testing.T, index int) {
	t.Helper()
	c.servers[index] = c.StartAPI(t)
	c.allProcesses = append(c.allProcesses, c.servers[index])
	c.balancer.setInstanceURL(index, c.servers[index].Anonymous.BaseURL)
}

func (c *cluster) startWorker(t *testing.T, index int) {
	t.Helper()
	c.workers[index] = c.StartWorker(t)
	c.allProcesses = append(c.allProcesses, c.workers[index])
}

// queryInteger returns the one value that statement selects.
func (c *cluster) queryInteger(t *testing.T, statement string, parameters ...any) int {
	t.Helper()
	var value int
	require.NoError(t, c.session.Raw(statement, parameters...).Scan(&value).Error)
	return value
}
