package storage_test

import (
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"wayside/server/internal/storage"
	"wayside/server/internal/storage/storagetest"
)

func runFailingImport(t *testing.T, store *storage.Store) {
	t.Helper()
	data := storage.Import{Places: buildPlaces(5), WriteGraph: func(io.Writer) error { return assert.AnError }}
	require.ErrorIs(t, store.ReplaceDatasets(t.Context(), data), assert.AnError)
}

func assertOnlyOneImportIsStored(t *testing.T, database storagetest.Database, expectedPlaceCount int) {
	t.Helper()
	assert.Equal(t, 2, database.CountRows(t, "datasets"))
	assert.Equal(t, 2, database.CountRows(t, "graph_chunks"))
	assert.Equal(t, expectedPlaceCount, database.CountRows(t, "places"))
	assert.Len(t, findPlaces(t, database.Store, originQuery), expectedPlaceCount)
}

func TestReplaceDatasetsRemovesThePreviousDatasets(t *testing.T) {
	t.Parallel()
	// The count exceeds one batch of deletions.
	database := createDatabaseWith(t, buildImport(50_001, []byte("old")))

	require.NoError(t, database.Store.ReplaceDatasets(t.Context(), buildImport(3, []byte("new"))))

	assertOnlyOneImportIsStored(t, database, 3)
}

func TestReplaceDatasetsWithoutAGraphKeepsTheActiveGraph(t *testing.T) {
	t.Parallel()
	store := createDatabaseWith(t, buildImport(1, []byte("old"))).Store

	require.NoError(t, store.ReplaceDatasets(t.Context(), storage.Import{Places: buildPlaces(3)}))

	actual, err := readGraph(t, store)
	require.NoError(t, err)
	assert.Equal(t, "old", string(actual))
}

func TestFailedGraphWriteKeepsTheActivePlaces(t *testing.T) {
	t.Parallel()
	store := createDatabaseWith(t, buildImport(1, []byte("old"))).Store

	runFailingImport(t, store)

	assert.Len(t, findPlaces(t, store, originQuery), 1)
}

func TestReplaceDatasetsRemovesTheRowsOfAFailedImport(t *testing.T) {
	t.Parallel()
	database := storagetest.CreateDatabase(t)
	runFailingImport(t, database.Store)

	require.NoError(t, database.Store.ReplaceDatasets(t.Context(), buildImport(3, []byte("new"))))

	assertOnlyOneImportIsStored(t, database, 3)
}

func TestRepeatedFailuresDoNotAccumulateRows(t *testing.T) {
	t.Parallel()
	database := storagetest.CreateDatabase(t)
	runFailingImport(t, database.Store)
	expectedCount := database.CountRows(t, "places")

	runFailingImport(t, database.Store)

	assert.Equal(t, expectedCount, database.CountRows(t, "places"))
}

func TestConcurrentImportsLeaveOneCompleteImport(t *testing.T) {
	t.Parallel()
	database := storagetest.CreateDatabase(t)
	var imports errgroup.Group

	for range 3 {
		imports.Go(func() error { return database.Store.ReplaceDatasets(t.Context(), buildImport(5000, []byte("graph"))) })
	}

	require.NoError(t, imports.Wait())
	assertOnlyOneImportIsStored(t, database, 5000)
}
