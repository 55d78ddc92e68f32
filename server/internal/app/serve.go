package app

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"kurinji/server/internal/httpapi"
)

const (
	headerTimeout   = 10 * time.Second
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 16 << 10
)

// Run serves the API and the metrics on their configured addresses, and runs the retention, until ctx is cancelled.
func (a *App) Run(ctx context.Context) error {
	var listenConfig net.ListenConfig
	apiListener, err := listenConfig.Listen(ctx, "tcp", a.config.ListenAddress)
	if err != nil {
		return err
	}
	metricsListener, err := listenConfig.Listen(ctx, "tcp", a.config.MetricsAddress)
	if err != nil {
		return errors.Join(err, apiListener.Close())
	}
	a.logger.Info("listening", "api", apiListener.Addr().String(), "metrics", metricsListener.Addr().String())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.Serve(ctx, apiListener) })
	group.Go(func() error {
		return a.serveHTTP(ctx, metricsListener, promhttp.HandlerFor(a.Metrics.Registry, promhttp.HandlerOpts{}))
	})
	a.Retention.Run(ctx)
	return group.Wait()
}

// Serve serves the API on listener and handles events and tasks. When ctx is cancelled, it finishes
// the requests in flight and closes the sockets, whose apps then reconnect to another instance.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	// The workers outlive ctx, because the last requests still publish events.
	workerContext, stopWorkers := context.WithCancel(context.WithoutCancel(ctx))
	var workers sync.WaitGroup
	var workerErr error
	workers.Go(func() { a.Events.Run(workerContext) })
	workers.Go(func() { a.sockets.Announcer.Run(workerContext) })
	workers.Go(func() { workerErr = a.worker.Run(workerContext) })

	err := a.serveHTTP(ctx, listener, a.Router)
	a.sockets.Shutdown()
	stopWorkers()
	workers.Wait()
	return errors.Join(err, workerErr)
}

func (a *App) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: headerTimeout,
		ReadTimeout:       httpapi.UploadTimeout,
		WriteTimeout:      httpapi.UploadTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	select {
	case err := <-serveResult:
		return err
	case <-ctx.Done():
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownContext)
	}
}
