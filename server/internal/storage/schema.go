package storage

import (
	"context"
	"errors"
	"fmt"

	"github.com/pressly/goose/v3"

	"wayside/server/migrations"
)

// ErrPendingMigrations is returned for a database whose schema is older than the binary.
var ErrPendingMigrations = errors.New("storage: database has pending migrations; run wayside migrate")

// ApplyMigrations applies the pending migrations and returns their number.
func (s *Store) ApplyMigrations(ctx context.Context) (int, error) {
	provider, err := s.loadMigrations()
	if err != nil {
		return 0, err
	}
	results, err := provider.Up(ctx)
	if err != nil {
		return 0, fmt.Errorf("storage: apply migrations: %w", err)
	}
	return len(results), nil
}

// CheckSchema returns ErrPendingMigrations unless every migration is applied.
func (s *Store) CheckSchema(ctx context.Context) error {
	provider, err := s.loadMigrations()
	if err != nil {
		return err
	}
	hasPending, err := provider.HasPending(ctx)
	if err != nil {
		return wrapReadError(err)
	}
	if hasPending {
		return ErrPendingMigrations
	}
	return nil
}

func (s *Store) loadMigrations() (*goose.Provider, error) {
	return goose.NewProvider(goose.DialectMySQL, s.pool, migrations.Files)
}
