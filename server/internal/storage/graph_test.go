package storage_test

import (
	"bytes"
	"io"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wayside/server/internal/storage"
)

func buildImport(placeCount int, graph []byte) storage.Import {
	return storage.Import{
		Places: buildPlaces(placeCount),
		WriteGraph: func(writer io.Writer) error {
			_, err := writer.Write(graph)
			return err
		},
	}
}

func generateBytes(t *testing.T, sizeBytes int) []byte {
	t.Helper()
	content := make([]byte, sizeBytes)
	_, err := rand.NewChaCha8([32]byte{}).Read(content)
	require.NoError(t, err)
	return content
}

func readGraph(t *testing.T, store *storage.Store) ([]byte, error) {
	t.Helper()
	var content bytes.Buffer
	err := store.ReadActiveGraph(t.Context(), func(_ storage.DatasetID, reader io.Reader) error {
		_, err := content.ReadFrom(reader)
		return err
	})
	return content.Bytes(), err
}

func TestGraphRoundTrips(t *testing.T) {
	t.Parallel()
	for name, sizeBytes := range map[string]int{
		"part of a chunk":   100,
		"exactly one chunk": storage.ChunkSizeBytes,
		"several chunks":    2*storage.ChunkSizeBytes + 1,
	} {
		t.Run(name, func(t *testing.T) {
			expected := generateBytes(t, sizeBytes)

			actual, err := readGraph(t, createDatabaseWith(t, buildImport(0, expected)).Store)

			require.NoError(t, err)
			assert.True(t, bytes.Equal(expected, actual))
		})
	}
}

func TestReadActiveGraphDetectsCorruption(t *testing.T) {
	t.Parallel()
	for name, statement := range map[string]string{
		"modified chunk":      "UPDATE graph_chunks SET content = 'other' WHERE chunk_index = 0",
		"missing first chunk": "DELETE FROM graph_chunks WHERE chunk_index = 0",
		"missing last chunk":  "DELETE FROM graph_chunks WHERE chunk_index = 1",
	} {
		t.Run(name, func(t *testing.T) {
			database := createDatabaseWith(t, buildImport(0, []byte("graph")))
			_, err := database.SQL.ExecContext(t.Context(), statement)
			require.NoError(t, err)

			_, err = readGraph(t, database.Store)

			assert.ErrorIs(t, err, storage.ErrCorruptGraph)
		})
	}
}

func TestReadActiveGraphSurvivesTheRemovalOfItsDataset(t *testing.T) {
	t.Parallel()
	store := createDatabaseWith(t, buildImport(0, []byte("old"))).Store
	var actual bytes.Buffer

	err := store.ReadActiveGraph(t.Context(), func(_ storage.DatasetID, reader io.Reader) error {
		require.NoError(t, store.ReplaceDatasets(t.Context(), buildImport(0, []byte("new"))))
		_, err := actual.ReadFrom(reader)
		return err
	})

	require.NoError(t, err)
	assert.Equal(t, "old", actual.String())
}
