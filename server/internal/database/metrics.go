package database

import (
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
)

// NewPoolCollector returns the go_sql_* metrics of the connection pool.
func (db *DB) NewPoolCollector() prometheus.Collector {
	return collectors.NewDBStatsCollector(db.pool, "ulofix")
}
