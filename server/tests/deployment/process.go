package deployment

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"runtime"
	"strconv"
	"sync"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ulofix/server/tests/testserver"
)

const (
	logTimeout   = time.Minute
	pollInterval = 20 * time.Millisecond
)

var (
	apiStartedPattern    = regexp.MustCompile(`"msg":"API listening","address":"([^"]+)"`)
	workerStartedPattern = regexp.MustCompile(`"msg":"worker started"`)
	peakMemoryPattern    = regexp.MustCompile(`VmHWM:\s+(\d+) kB`)
)

// Process is a running server or worker. It is killed when its test ends.
type Process struct {
	// Anonymous sends requests with no token. It is nil for a worker.
	Anonymous *testserver.Client

	command     *exec.Cmd
	logPath     string
	waitForExit func() error
}

// StartAPI runs "ulofix serve" and returns once it listens.
func (d *Deployment) StartAPI(t testing.TB) *Process {
	t.Helper()
	process := d.startProcess(t, "serve", apiStartedPattern)
	process.Anonymous = testserver.NewClient(t, "http://"+apiStartedPattern.FindStringSubmatch(process.ReadLog(t))[1])
	return process
}

// StartWorker runs "ulofix worker".
func (d *Deployment) StartWorker(t testing.TB) *Process {
	t.Helper()
	return d.startProcess(t, "worker", workerStartedPattern)
}

func (d *Deployment) startProcess(t testing.TB, commandName string, startedPattern *regexp.Regexp) *Process {
	t.Helper()
	logFile, err := os.Create(filepath.Join(t.TempDir(), commandName+".log"))
	require.NoError(t, err)
	defer logFile.Close()

	command := d.buildCommand(commandName)
	command.Stdout, command.Stderr = logFile, logFile
	require.NoError(t, command.Start())
	process := &Process{command: command, logPath: logFile.Name(), waitForExit: sync.OnceValue(command.Wait)}
	t.Cleanup(process.Kill)
	process.WaitForLog(t, startedPattern)
	return process
}

// WaitForLog waits until the process has printed a match of pattern, and returns its submatches.
func (p *Process) WaitForLog(t testing.TB, pattern *regexp.Regexp) []string {
	t.Helper()
	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		assert.Regexp(collect, pattern, p.ReadLog(collect))
	}, logTimeout, pollInterval)
	return pattern.FindStringSubmatch(p.ReadLog(t))
}

// Stop sends SIGTERM and returns an error unless the process then exits with status 0.
func (p *Process) Stop() error {
	if err := p.command.Process.Signal(syscall.SIGTERM); err != nil {
		return err
	}
	return p.waitForExit()
}

// Kill sends SIGKILL and waits for the exit. It does nothing to a process that has exited.
func (p *Process) Kill() {
	_ = p.command.Process.Kill()
	_ = p.waitForExit()
}

// ReadLog returns all that the process has printed.
func (p *Process) ReadLog(t require.TestingT) string {
	content, err := os.ReadFile(p.logPath)
	require.NoError(t, err)
	return string(content)
}

// ReadPeakMemoryBytes returns the largest resident size of the running process. It skips the test outside Linux.
func (p *Process) ReadPeakMemoryBytes(t testing.TB) int {
	t.Helper()
	if runtime.GOOS != "linux" {
		t.Skipf("GOOS %s has no /proc to read peak memory from", runtime.GOOS)
	}
	status, err := os.ReadFile(fmt.Sprintf("/proc/%d/status", p.command.Process.Pid))
	require.NoError(t, err)
	kibibytes, err := strconv.Atoi(peakMemoryPattern.FindStringSubmatch(string(status))[1])
	require.NoError(t, err)
	return kibibytes << 10
}
