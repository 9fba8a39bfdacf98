//go:build faults

package faults_test

import (
	"encoding/json"
	"slices"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ulofix/server/dev/devserver"
	"ulofix/server/tests/deployment"
)

// personalData is what the journeys send about their users.
var personalData = []string{
	"@ulofix.test", "Ada Obi", "Amina Yusuf", "Chinedu Okafor", "8031234567", "0803 123", "Herbert Macaulay", "Kitchen sink",
	bankAccountNumber, messageBody,
}

func (c *cluster) readLogLines(t *testing.T) []string {
	return lo.FlatMap(c.allProcesses, func(process *deployment.Process, _ int) []string {
		return slices.Collect(strings.Lines(process.ReadLog(t)))
	})
}

func (c *cluster) checkLogFormat(t *testing.T) {
	lineCountByMessage := map[any]int{}
	for _, line := range c.readLogLines(t) {
		var record map[string]any
		require.NoError(t, json.Unmarshal([]byte(line), &record), line)
		if record["msg"] == "request" {
			require.NotEmpty(t, record["request_id"], line)
		}
		lineCountByMessage[record["msg"]]++
	}
	t.Logf("log lines by message: %v", lineCountByMessage)
}

func (l *load) checkLogPrivacy(t *testing.T) {
	environment := l.cluster.Environment
	secrets := []string{devserver.Password, "signature=", environment["TOKEN_SECRET"], environment["MEDIA_URL_SECRET"], environment["DATABASE_URL"], l.admin.Token}
	for _, account := range l.listUsers() {
		secrets = append(secrets, account.Token)
	}
	lines := lo.Map(l.cluster.readLogLines(t), func(line string, _ int) string { return strings.ToLower(line) })

	for _, value := range slices.Concat(secrets, personalData) {
		line, found := lo.Find(lines, func(line string) bool { return strings.Contains(line, strings.ToLower(value)) })
		assert.False(t, found, "value %q is in the log line %s", value, line)
	}
}
