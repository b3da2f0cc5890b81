// Package storage keeps versioned datasets of places and of the routing graph in MySQL.
package storage

import (
	"cmp"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/go-sql-driver/mysql"
	gormmysql "gorm.io/driver/mysql"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	maxConnectionCount    = 16
	maxConnectionLifetime = 3 * time.Minute
	// queryTimeout bounds the wait of an HTTP request when MySQL does not respond.
	queryTimeout = 2 * time.Second

	errorNumberNoSuchTable = 1146
)

var (
	// ErrUnavailable wraps the cause of a failed read.
	ErrUnavailable = errors.New("storage: database is unavailable")
	// ErrNoDataset is returned until an import activates a dataset of the requested kind.
	ErrNoDataset = errors.New("storage: no active dataset; run wayside import")
)

// Store is a connection pool to one database. It is safe for concurrent use.
type Store struct {
	db   *gorm.DB
	pool *sql.DB
}

// Open returns a store for dsn. It does not connect, so it succeeds while MySQL is down.
func Open(dsn string) (*Store, error) {
	config, err := mysql.ParseDSN(dsn)
	if err != nil {
		return nil, fmt.Errorf("storage: DSN must have the form user:password@tcp(host:3306)/database: %w", err)
	}
	if config.DBName == "" {
		return nil, errors.New("storage: DSN must end in the name of a database")
	}
	config.ParseTime = true
	// A query with interpolated parameters takes one round trip, and a prepared one takes two.
	config.InterpolateParams = true
	config.Timeout = cmp.Or(config.Timeout, queryTimeout)
	config.Logger = &mysql.NopLogger{}
	connector, err := mysql.NewConnector(config)
	if err != nil {
		return nil, fmt.Errorf("storage: create connector: %w", err)
	}

	pool := sql.OpenDB(connector)
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxLifetime(maxConnectionLifetime)

	db, err := gorm.Open(gormmysql.New(gormmysql.Config{Conn: pool, SkipInitializeWithVersion: true}), &gorm.Config{
		// GORM's logger prints failed and slow statements, whose cell keys reveal a user's position.
		Logger:                 logger.Discard,
		DisableAutomaticPing:   true,
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, fmt.Errorf("storage: open GORM: %w", err)
	}
	return &Store{db: db, pool: pool}, nil
}

// Close closes all connections.
func (s *Store) Close() error {
	return s.pool.Close()
}

// wrapReadError returns ErrPendingMigrations for a missing table, and otherwise ErrUnavailable.
func wrapReadError(cause error) error {
	if mysqlError, found := errors.AsType[*mysql.MySQLError](cause); found && mysqlError.Number == errorNumberNoSuchTable {
		return ErrPendingMigrations
	}
	return fmt.Errorf("%w: %w", ErrUnavailable, cause)
}
