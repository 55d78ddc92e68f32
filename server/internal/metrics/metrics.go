// Package metrics defines the Prometheus metrics. No label holds anything about a member.
package metrics

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// Metrics are the metrics of one instance.
type Metrics struct {
	Registry        *prometheus.Registry
	RequestDuration *prometheus.HistogramVec
	EventDuration   *prometheus.HistogramVec
	OpenSockets     prometheus.Gauge
	queryCount      prometheus.Counter
}

// New returns the metrics in a registry of their own.
func New() *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory, buckets := promauto.With(registry), prometheus.ExponentialBuckets(0.001, 2.5, 10)
	return &Metrics{
		Registry: registry,
		RequestDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "kurinji_request_duration_seconds", Help: "Duration of HTTP requests.", Buckets: buckets,
		}, []string{"operation", "status"}),
		EventDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "kurinji_event_duration_seconds", Help: "Duration of socket events.", Buckets: buckets,
		}, []string{"event"}),
		OpenSockets: factory.NewGauge(prometheus.GaugeOpts{Name: "kurinji_open_sockets", Help: "Open WebSockets."}),
		queryCount:  factory.NewCounter(prometheus.CounterOpts{Name: "kurinji_database_queries_total", Help: "Statements sent to PostgreSQL."}),
	}
}

// TrackOverdueDeletions exports the result of getAgeSeconds at each scrape.
func (m *Metrics) TrackOverdueDeletions(getAgeSeconds func() float64) {
	m.Registry.MustRegister(prometheus.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "kurinji_oldest_overdue_deletion_seconds", Help: "Age of the oldest file or account that is due for deletion.",
	}, getAgeSeconds))
}

// TraceQueryStart implements pgx.QueryTracer.
func (m *Metrics) TraceQueryStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceQueryStartData) context.Context {
	m.queryCount.Inc()
	return ctx
}

// TraceQueryEnd implements pgx.QueryTracer.
func (*Metrics) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}
