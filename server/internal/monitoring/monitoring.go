// Package monitoring defines the metrics that are read at each scrape. docs/deployment.md has their alerts.
package monitoring

import (
	"context"
	"fmt"
	"log/slog"
	"math"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"ulofix/server/internal/database"
	"ulofix/server/internal/escrow"
)

const queryTimeout = 5 * time.Second

// oldestDueTimeSQLByWork has, for each kind of background work, an indexed query for when its oldest row fell due.
var oldestDueTimeSQLByWork = map[string]string{
	"emails":          "SELECT min(due_at) FROM outgoing_emails",
	"push_messages":   "SELECT min(push_due_at) FROM notifications",
	"webhooks":        "SELECT min(created_at) FROM payment_webhooks WHERE due_at IS NOT NULL",
	"bank_credits":    "SELECT min(created_at) FROM (SELECT created_at FROM bank_credits WHERE is_sync_due OFFSET 0) AS due",
	"charge_polls":    "SELECT min(due_at) FROM charges",
	"payout_polls":    "SELECT min(due_at) FROM pending_payouts",
	"checkout_expiry": "SELECT min(expires_at) FROM checkouts WHERE status = 'open'",
	"reminders": fmt.Sprintf("SELECT min(confirmation_requested_at) + interval '%.0f hours' FROM escrows WHERE reminded_at IS NULL",
		escrow.ConfirmationPeriod.Hours()),
}

// RegisterMetrics adds the gauges to the default registry. The API reports them too, so they outlive the workers.
func RegisterMetrics(db *database.DB, countSockets func() int) {
	prometheus.MustRegister(db.NewPoolCollector())
	promauto.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "ulofix_open_sockets",
		Help: "Authenticated sockets on this instance.",
	}, func() float64 { return float64(countSockets()) })

	registerQueryGauge(db, prometheus.GaugeOpts{
		Name: "ulofix_ledger_audit_problems",
		Help: "Problems that the latest ledger audit found.",
	}, "SELECT cardinality(problems) FROM ledger_audits ORDER BY finished_at DESC LIMIT 1")
	registerQueryGauge(db, prometheus.GaugeOpts{
		Name: "ulofix_ledger_audit_age_seconds",
		Help: "Time since the latest ledger audit finished, or since 1970 if none has.",
	}, buildAgeSQL("SELECT coalesce(max(finished_at), 'epoch') FROM ledger_audits"))
	registerQueryGauge(db, prometheus.GaugeOpts{
		Name: "ulofix_unsent_emails",
		Help: "Emails in the outbox, including those that wait for a retry.",
	}, "SELECT count(*) FROM outgoing_emails")
	for work, oldestDueTimeSQL := range oldestDueTimeSQLByWork {
		registerQueryGauge(db, prometheus.GaugeOpts{
			Name:        "ulofix_overdue_work_seconds",
			Help:        "Time for which the oldest row of background work has been due.",
			ConstLabels: prometheus.Labels{"work": work},
		}, buildAgeSQL(oldestDueTimeSQL))
	}
}

func buildAgeSQL(timeSQL string) string {
	return "SELECT greatest(0, extract(epoch FROM clock.business_time - (" + timeSQL + ")))"
}

// registerQueryGauge reports 0 if valueSQL has no row, and NaN if it fails, so that the other metrics are still served.
func registerQueryGauge(db *database.DB, options prometheus.GaugeOpts, valueSQL string) {
	statement := "SELECT CAST(coalesce((" + valueSQL + "), 0) AS float8) FROM (SELECT CAST(? AS timestamptz)) AS clock (business_time)"
	promauto.NewGaugeFunc(options, func() float64 {
		ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
		defer cancel()
		session := db.NewSession(ctx)
		var value float64
		if err := session.Raw(statement, session.Now).Scan(&value).Error; err != nil {
			slog.WarnContext(ctx, "metric not read", "metric", options.Name, "error", err)
			return math.NaN()
		}
		return value
	})
}
