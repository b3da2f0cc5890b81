package main

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"time"

	"github.com/spf13/cobra"

	"wayside/server/internal/config"
	"wayside/server/internal/country"
	"wayside/server/internal/download"
	"wayside/server/internal/httpapi"
	"wayside/server/internal/livegraph"
	"wayside/server/internal/storage"
)

const graphPollInterval = 2 * time.Second

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API from the active datasets",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runWithStore(func(settings config.Config, store *storage.Store) error {
				return serveAPI(command.Context(), settings, store)
			})
		},
	}
}

func serveAPI(ctx context.Context, settings config.Config, store *storage.Store) error {
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	tlsConfig, err := loadTLSConfig(settings)
	if err != nil {
		return err
	}
	countries, err := country.LoadIndex()
	if err != nil {
		return err
	}
	router := livegraph.NewRouter(store, logger)
	handler, err := httpapi.NewHandler(httpapi.Dependencies{
		Router:    router,
		Places:    store,
		Countries: countries,
		Fetcher:   download.NewClient(download.IsPublicAddress, nil),
		Logger:    logger,
		CheckReadiness: func(ctx context.Context) error {
			return errors.Join(store.CheckPlaces(ctx), router.CheckGraph(ctx))
		},
	}, httpapi.Options{
		RateLimitPerSecond: settings.RateLimitPerSecond,
		TrustedProxies:     settings.TrustedProxies,
		CORSAllowedOrigins: settings.CORSAllowedOrigins,
	})
	if err != nil {
		return err
	}

	// Loading a graph also resizes the heap, but a database can have only places.
	livegraph.ResizeHeap()
	// The first load precedes listening, so a restarted replica refuses no route request.
	router.RefreshGraph(ctx)
	go router.PollSource(ctx, graphPollInterval)

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("LISTEN_ADDRESS: %w", err)
	}
	return httpapi.Serve(ctx, listener, handler, tlsConfig, logger)
}

// loadTLSConfig returns nil if no certificate is configured.
func loadTLSConfig(settings config.Config) (*tls.Config, error) {
	if settings.TLSCertFile == "" {
		return nil, nil
	}
	certificate, err := tls.LoadX509KeyPair(settings.TLSCertFile, settings.TLSKeyFile)
	if err != nil {
		return nil, fmt.Errorf("load TLS_CERT_FILE and TLS_KEY_FILE: %w", err)
	}
	return &tls.Config{Certificates: []tls.Certificate{certificate}, MinVersion: tls.VersionTLS12}, nil
}
