package importer_test

import (
	"context"
	"io"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wayside/server/internal/fixtures"
	"wayside/server/internal/importer"
	"wayside/server/internal/storage/storagetest"
)

func importStreet(t *testing.T, database storagetest.Database, placesOnly bool) importer.Summary {
	t.Helper()
	options := importer.Options{ExtractPath: fixtures.WriteStreetExtract(t, "Font", 6.01), PlacesOnly: placesOnly}
	summary, err := importer.ImportExtract(t.Context(), database.Store, options, io.Discard)
	require.NoError(t, err)
	return summary
}

type activeIDs struct{ places, graph int }

func selectActiveIDs(t *testing.T, database storagetest.Database) activeIDs {
	t.Helper()
	var ids activeIDs
	require.NoError(t, database.SQL.QueryRowContext(t.Context(), `SELECT
		(SELECT dataset_id FROM active_datasets WHERE kind = 'places'),
		(SELECT dataset_id FROM active_datasets WHERE kind = 'graph')`).Scan(&ids.places, &ids.graph))
	return ids
}

func TestSummaryListsPlacesAndEdges(t *testing.T) {
	t.Parallel()

	actual := importStreet(t, storagetest.CreateDatabase(t), false).String()

	assert.Regexp(t, `(?s)water +1\n.*total +1\n.*edges +1\n`, actual)
}

func TestSummaryWarnsIfNoTileCoversTheExtract(t *testing.T) {
	t.Parallel()
	directory := filepath.Dir(fixtures.WriteFile(t, "N45E006.hgt.zip", nil))
	options := importer.Options{ExtractPath: fixtures.WriteStreetExtract(t, "Font", 6.01), ElevationDirectory: directory}

	summary, err := importer.ImportExtract(t.Context(), storagetest.CreateDatabase(t).Store, options, io.Discard)

	require.NoError(t, err)
	assert.Contains(t, summary.String(), "no unzipped .hgt tile in "+directory)
}

func TestSummaryHasNoWarningWithoutAnElevationDirectory(t *testing.T) {
	t.Parallel()

	assert.NotContains(t, importStreet(t, storagetest.CreateDatabase(t), false).String(), "Warning")
}

func TestImportDrawsProgress(t *testing.T) {
	t.Parallel()
	var output strings.Builder
	options := importer.Options{ExtractPath: fixtures.WriteStreetExtract(t, "Font", 6.01)}

	_, err := importer.ImportExtract(t.Context(), storagetest.CreateDatabase(t).Store, options, &output)

	require.NoError(t, err)
	assert.Regexp(t, `Reading XML +100%`, output.String())
}

func TestImportRecordsTheExtractOnEachDataset(t *testing.T) {
	t.Parallel()
	database := storagetest.CreateDatabase(t)

	importStreet(t, database, false)

	var actualCount int
	require.NoError(t, database.SQL.QueryRowContext(t.Context(),
		"SELECT COUNT(*) FROM datasets WHERE extract_name = 'street.osm' AND LENGTH(extract_sha256) = 64").Scan(&actualCount))
	assert.Equal(t, 2, actualCount)
}

func TestPlacesOnlyReplacesOnlyThePlaces(t *testing.T) {
	t.Parallel()
	database := storagetest.CreateDatabase(t)
	importStreet(t, database, false)
	previous := selectActiveIDs(t, database)

	importStreet(t, database, true)

	actual := selectActiveIDs(t, database)
	assert.NotEqual(t, previous.places, actual.places)
	assert.Equal(t, previous.graph, actual.graph)
}

func TestInvalidInputKeepsTheActiveDatasets(t *testing.T) {
	t.Parallel()
	database := storagetest.CreateDatabase(t)
	importStreet(t, database, false)
	expected := selectActiveIDs(t, database)
	webPage := []byte("<html><body>Not found</body></html>")

	for name, options := range map[string]importer.Options{
		"missing file":          {ExtractPath: filepath.Join(t.TempDir(), "missing.osm.pbf")},
		"empty PBF":             {ExtractPath: fixtures.WriteFile(t, "a.osm.pbf", nil)},
		"web page as PBF":       {ExtractPath: fixtures.WriteFile(t, "a.osm.pbf", webPage)},
		"web page as bzip2":     {ExtractPath: fixtures.WriteFile(t, "a.osm.bz2", webPage)},
		"web page as XML":       {ExtractPath: fixtures.WriteFile(t, "a.osm", webPage)},
		"places only, no place": {ExtractPath: fixtures.WriteFile(t, "a.osm", []byte("<osm/>")), PlacesOnly: true},
		"truncated XML": {
			ExtractPath: fixtures.WriteFile(t, "a.osm", []byte(`<osm><node id="1" lat="1" lon="1"><tag k="shop" v="deli"/></node>`)),
		},
		"missing elevation directory": {
			ExtractPath:        fixtures.WriteStreetExtract(t, "Font", 6.01),
			ElevationDirectory: filepath.Join(t.TempDir(), "missing"),
		},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := importer.ImportExtract(t.Context(), database.Store, options, io.Discard)

			require.Error(t, err)
			assert.Equal(t, expected, selectActiveIDs(t, database))
		})
	}
}

func importExtractWithoutWays(t *testing.T, database storagetest.Database) error {
	t.Helper()
	path := fixtures.WriteFile(t, "a.osm", []byte(`<osm><node id="1" lat="1" lon="1"><tag k="shop" v="deli"/></node></osm>`))
	_, err := importer.ImportExtract(t.Context(), database.Store, importer.Options{ExtractPath: path}, io.Discard)
	return err
}

func TestExtractWithoutWaysCannotReplaceAGraph(t *testing.T) {
	t.Parallel()
	database := storagetest.CreateDatabase(t)
	importStreet(t, database, false)
	expected := selectActiveIDs(t, database)

	err := importExtractWithoutWays(t, database)

	require.ErrorIs(t, err, importer.ErrEmptyGraph)
	assert.Equal(t, expected, selectActiveIDs(t, database))
}

func TestExtractWithoutWaysIsImportedIfNoGraphIsActive(t *testing.T) {
	t.Parallel()
	database := storagetest.CreateDatabase(t)

	require.NoError(t, importExtractWithoutWays(t, database))

	assert.Equal(t, 1, database.CountRows(t, "places"))
}

func TestCancelledImportWritesNothing(t *testing.T) {
	t.Parallel()
	database := storagetest.CreateDatabase(t)
	ctx, cancel := context.WithCancel(t.Context())
	options := importer.Options{ExtractPath: fixtures.WriteStreetExtract(t, "Font", 6.01)}

	_, err := importer.ImportExtract(ctx, database.Store, options, cancellingWriter(cancel))

	require.ErrorIs(t, err, context.Canceled)
	assert.Zero(t, database.CountRows(t, "datasets"))
}

// cancellingWriter cancels the import at its first progress output.
type cancellingWriter context.CancelFunc

func (cancel cancellingWriter) Write(data []byte) (int, error) {
	cancel()
	return len(data), nil
}
