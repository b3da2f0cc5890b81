// Package storagetest provides temporary MySQL databases and simulated outages for tests.
package storagetest

import (
	"context"
	"crypto/rand"
	"database/sql"
	"os"
	"strings"
	"testing"

	"github.com/go-sql-driver/mysql"
	"github.com/stretchr/testify/require"

	"wayside/server/internal/storage"
)

// Database is a uniquely named database that is dropped when the test ends.
type Database struct {
	DSN   string
	Store *storage.Store
	// SQL gives a test direct access to the tables.
	SQL *sql.DB
}

// CreateEmptyDatabase creates a database without tables on the server of DATABASE_DSN. The database
// that the variable names is not used.
func CreateEmptyDatabase(tb testing.TB) Database {
	tb.Helper()
	serverDSN := os.Getenv("DATABASE_DSN")
	if serverDSN == "" {
		tb.Fatal("DATABASE_DSN must name a MySQL server, such as root@tcp(127.0.0.1:3306)/")
	}
	config, err := mysql.ParseDSN(serverDSN)
	require.NoError(tb, err)
	config.DBName = ""
	server := openSQL(tb, config.FormatDSN())

	config.DBName = "wayside_test_" + strings.ToLower(rand.Text())
	_, err = server.ExecContext(tb.Context(), "CREATE DATABASE "+config.DBName)
	require.NoError(tb, err)
	tb.Cleanup(func() {
		_, err := server.ExecContext(context.Background(), "DROP DATABASE "+config.DBName)
		require.NoError(tb, err)
	})

	dsn := config.FormatDSN()
	return Database{DSN: dsn, Store: OpenStore(tb, dsn), SQL: openSQL(tb, dsn)}
}

// CreateDatabase creates a database with all migrations applied.
func CreateDatabase(tb testing.TB) Database {
	tb.Helper()
	database := CreateEmptyDatabase(tb)
	_, err := database.Store.ApplyMigrations(tb.Context())
	require.NoError(tb, err)
	return database
}

// OpenStore returns a store that is closed when the test ends.
func OpenStore(tb testing.TB, dsn string) *storage.Store {
	tb.Helper()
	store, err := storage.Open(dsn)
	require.NoError(tb, err)
	tb.Cleanup(func() { store.Close() })
	return store
}

// CountRows returns the number of rows in table.
func (d Database) CountRows(tb testing.TB, table string) int {
	tb.Helper()
	var rowCount int
	require.NoError(tb, d.SQL.QueryRowContext(tb.Context(), "SELECT COUNT(*) FROM "+table).Scan(&rowCount))
	return rowCount
}

func openSQL(tb testing.TB, dsn string) *sql.DB {
	tb.Helper()
	pool, err := sql.Open("mysql", dsn)
	require.NoError(tb, err)
	tb.Cleanup(func() { pool.Close() })
	return pool
}
