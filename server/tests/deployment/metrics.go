package deployment

import (
	"io"
	"net/http"
	"regexp"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"
)

var metricsStartedPattern = regexp.MustCompile(`"msg":"metrics listening","address":"([^"]+)"`)

// ReadMetric returns the value of series, a name with its labels, from a process that has METRICS_ADDRESS.
func (p *Process) ReadMetric(t testing.TB, series string) float64 {
	t.Helper()
	response, err := http.Get("http://" + p.WaitForLog(t, metricsStartedPattern)[1] + "/metrics")
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)

	match := regexp.MustCompile(`(?m)^` + regexp.QuoteMeta(series) + ` (\S+)$`).FindSubmatch(content)
	require.NotNil(t, match, "series %s is absent", series)
	value, err := strconv.ParseFloat(string(match[1]), 64)
	require.NoError(t, err)
	return value
}
