package storage_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wayside/server/internal/storage"
	"wayside/server/internal/storage/storagetest"
)

func TestApplyMigrationsIsIdempotent(t *testing.T) {
	t.Parallel()

	appliedCount, err := storagetest.CreateDatabase(t).Store.ApplyMigrations(t.Context())

	require.NoError(t, err)
	assert.Zero(t, appliedCount)
}

func TestCheckSchemaReportsPendingMigrations(t *testing.T) {
	t.Parallel()

	err := storagetest.CreateEmptyDatabase(t).Store.CheckSchema(t.Context())

	assert.ErrorIs(t, err, storage.ErrPendingMigrations)
}

func TestOpenRequiresADatabaseName(t *testing.T) {
	t.Parallel()

	_, err := storage.Open("root@tcp(database.example:3306)/")

	assert.ErrorContains(t, err, "name of a database")
}
