package httpapi

import (
	"context"
	"crypto/tls"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"
)

const (
	readTimeout        = 10 * time.Second
	writeTimeout       = RequestTimeout + 5*time.Second
	shutdownTimeout    = writeTimeout + 5*time.Second
	idleTimeout        = 2 * time.Minute
	maxHeaderSizeBytes = 32 << 10
)

// Serve answers requests on listener until ctx is done, then waits for running requests. With a
// tlsConfig it serves HTTPS, including HTTP/2.
func Serve(ctx context.Context, listener net.Listener, handler http.Handler, tlsConfig *tls.Config, logger *slog.Logger) error {
	server := &http.Server{
		Handler:        handler,
		TLSConfig:      tlsConfig,
		ReadTimeout:    readTimeout,
		WriteTimeout:   writeTimeout,
		IdleTimeout:    idleTimeout,
		MaxHeaderBytes: maxHeaderSizeBytes,
		ErrorLog:       newConnectionLog(logger),
	}
	serveErrors := make(chan error, 1)
	go func() {
		if tlsConfig == nil {
			serveErrors <- server.Serve(listener)
		} else {
			serveErrors <- server.ServeTLS(listener, "", "")
		}
	}()
	logger.Info("listening", "address", listener.Addr().String(), "tls", tlsConfig != nil)

	select {
	case err := <-serveErrors:
		return fmt.Errorf("httpapi: serve: %w", err)
	case <-ctx.Done():
	}
	logger.Info("shutting down")
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return server.Shutdown(shutdownCtx)
}
