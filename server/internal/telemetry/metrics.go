package telemetry

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

var (
	// RequestDuration is labelled with the route's pattern, which keeps the number of series fixed.
	RequestDuration = promauto.NewHistogramVec(prometheus.HistogramOpts{
		Name:    "ulofix_http_request_duration_seconds",
		Help:    "Time taken to answer HTTP requests.",
		Buckets: prometheus.ExponentialBuckets(0.001, 4, 8),
	}, []string{"method", "route", "status"})

	// TaskRuns is labelled with an outcome of "success" or "failure".
	TaskRuns = promauto.NewCounterVec(prometheus.CounterOpts{
		Name: "ulofix_task_runs_total",
		Help: "Finished runs of background tasks.",
	}, []string{"task", "outcome"})
)

// ServeMetrics serves the metrics at address until ctx ends. An empty address serves nothing.
func ServeMetrics(ctx context.Context, address string) error {
	if address == "" {
		return nil
	}
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	slog.InfoContext(ctx, "metrics listening", "address", listener.Addr().String())
	server := &http.Server{Handler: promhttp.Handler(), ReadHeaderTimeout: 5 * time.Second}
	context.AfterFunc(ctx, func() { _ = server.Close() })
	if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
		return fmt.Errorf("serve metrics at METRICS_ADDRESS %s: %w", address, err)
	}
	return nil
}
