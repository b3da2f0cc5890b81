package osmimport_test

import (
	"bytes"
	"context"
	"io"
	"os"
	"testing"

	"github.com/paulmach/osm"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wayside/server/internal/fixtures"
	"wayside/server/internal/osmimport"
)

func acceptNode(*osm.Node) bool { return true }

func scanNodeIDs(ctx context.Context, path string, filter func(*osm.Node) bool) ([]osm.NodeID, error) {
	extract, err := osmimport.Open(ctx, path, osmimport.DiscardProgress)
	if err != nil {
		return nil, err
	}
	var ids []osm.NodeID
	err = extract.ScanNodes(ctx, filter, func(node *osm.Node) { ids = append(ids, node.ID) })
	return ids, err
}

func TestScanVisitsOnlyAcceptedObjects(t *testing.T) {
	t.Parallel()
	path := fixtures.WriteStreetExtract(t, "Font", 6.01)

	actual, err := scanNodeIDs(t.Context(), path, func(node *osm.Node) bool { return len(node.Tags) == 0 })

	require.NoError(t, err)
	assert.Equal(t, []osm.NodeID{2}, actual)
}

func TestOpenRejectsAnUnknownExtension(t *testing.T) {
	t.Parallel()

	_, err := osmimport.Open(t.Context(), "route.gpx", osmimport.DiscardProgress)

	assert.ErrorIs(t, err, osmimport.ErrUnsupportedFormat)
}

func TestScanFailsOnATruncatedFile(t *testing.T) {
	t.Parallel()
	for _, fileName := range []string{"delaware-latest.osm.pbf", "andorra-latest.osm.bz2"} {
		t.Run(fileName, func(t *testing.T) {
			content, err := os.ReadFile(fixtures.ResolveModuleExtract(t, fileName))
			require.NoError(t, err)

			_, err = scanNodeIDs(t.Context(), fixtures.WriteFile(t, fileName, content[:200_000]), acceptNode)

			assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
		})
	}
}

func TestScanReportsContentOfAnotherFormat(t *testing.T) {
	t.Parallel()
	gzipHeader := []byte{0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 3}
	for _, fileName := range []string{"a.osm.pbf", "a.osm.bz2", "a.osm"} {
		t.Run(fileName, func(t *testing.T) {
			_, err := scanNodeIDs(t.Context(), fixtures.WriteFile(t, fileName, gzipHeader), acceptNode)

			assert.ErrorIs(t, err, osmimport.ErrInvalidContent)
		})
	}
}

func TestReadErrorIsNotReportedAsInvalidContent(t *testing.T) {
	t.Parallel()

	_, err := osmimport.ComputeSHA256(t.Context(), t.TempDir(), osmimport.DiscardProgress)

	require.Error(t, err)
	assert.NotErrorIs(t, err, osmimport.ErrInvalidContent)
}

func TestScanFailsWhenCancelledDuringAPass(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	path := fixtures.ResolveModuleExtract(t, "delaware-latest.osm.pbf")

	_, err := scanNodeIDs(ctx, path, func(*osm.Node) bool {
		cancel()
		return false
	})

	assert.ErrorIs(t, err, context.Canceled)
}

func TestProgressReceivesTheWholeFile(t *testing.T) {
	t.Parallel()
	var progress bytes.Buffer
	var expectedSizeBytes int64

	_, err := osmimport.Open(t.Context(), fixtures.WriteStreetExtract(t, "Font", 6.01), func(_ string, sizeBytes int64) io.Writer {
		expectedSizeBytes = sizeBytes
		return &progress
	})

	require.NoError(t, err)
	require.Positive(t, expectedSizeBytes)
	assert.EqualValues(t, expectedSizeBytes, progress.Len())
}

func TestComputeSHA256HashesTheFile(t *testing.T) {
	t.Parallel()

	actual, err := osmimport.ComputeSHA256(t.Context(), fixtures.WriteFile(t, "a.osm", []byte("abc")), osmimport.DiscardProgress)

	require.NoError(t, err)
	assert.Equal(t, "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad", actual)
}
