// Command wayside imports OpenStreetMap extracts into MySQL and serves the Wayside API.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"

	"wayside/server/internal/config"
	"wayside/server/internal/storage"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one terminates the process at once.
	context.AfterFunc(ctx, stop)
	if err := newRootCommand().ExecuteContext(ctx); err != nil {
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	command := &cobra.Command{
		Use:   "wayside",
		Short: "The server of the Wayside app",
		Long: `The server of the Wayside app.

Environment:
  DATABASE_DSN           user:password@tcp(host:3306)/database (required)
  LISTEN_ADDRESS         host:port (default ":8080")
  LOG_LEVEL              info, warn or error (default info, one line per request)
  RATE_LIMIT_PER_SECOND  requests per client address; 0 disables the limit (default 200)
  TLS_CERT_FILE          PEM certificate chain; enables HTTPS together with TLS_KEY_FILE
  TLS_KEY_FILE           PEM private key
  TRUSTED_PROXIES        comma-separated addresses or CIDR ranges whose X-Forwarded-For is trusted
  CORS_ALLOWED_ORIGINS   comma-separated origins that a browser can call from`,
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	command.AddCommand(newMigrateCommand(), newImportCommand(), newServeCommand())
	return command
}

// runWithStore calls run with the settings from the environment and their database.
func runWithStore(run func(config.Config, *storage.Store) error) error {
	settings, err := config.ParseEnvironment(os.Environ())
	if err != nil {
		return err
	}
	store, err := storage.Open(settings.DatabaseDSN)
	if err != nil {
		return err
	}
	defer store.Close()
	return run(settings, store)
}
