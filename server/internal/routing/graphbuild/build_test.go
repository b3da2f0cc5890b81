package graphbuild_test

import (
	"context"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wayside/server/internal/routing/graphbuild"
)

func TestSummaryCountsOnlyJunctionsAndEndsAsNodes(t *testing.T) {
	t.Parallel()
	source := addTerrain(t, asciiMap{
		drawing: `
			A-B-C-D-E
			    F   Z`,
		ways: tagsByName{"ABCDE": "highway=path", "CF": "highway=path", "EZ": "waterway=stream"},
	})

	graph, actual, err := graphbuild.BuildGraph(t.Context(), source.buildExtract(), graphbuild.Options{ElevationDirectory: source.elevationDirectory})

	require.NoError(t, err)
	expected := graphbuild.Summary{NodeCount: 4, EdgeCount: 3, ShortcutCount: graph.CountShortcuts(), PointCount: 6, PointsWithElevationCount: 6}
	assert.Equal(t, expected, actual)
}

func TestBuildGraphIsDeterministic(t *testing.T) {
	t.Parallel()
	lattice := latticeExtract{columnCount: 40, rowCount: 40}
	elevationDirectory := lattice.writeHillTiles(t)
	expected := buildGraph(t, lattice, elevationDirectory)

	actual := buildGraph(t, lattice, elevationDirectory)

	assert.Equal(t, expected, actual)
}

func TestProgressIncreasesToItsTotal(t *testing.T) {
	t.Parallel()
	var actualRatios []float64
	recordProgress := func(_ string, done, total int64) { actualRatios = append(actualRatios, float64(done)/float64(total)) }

	_, _, err := graphbuild.BuildGraph(t.Context(), onewayBlock.buildExtract(), graphbuild.Options{ReportProgress: recordProgress})

	require.NoError(t, err)
	assert.Equal(t, []float64{0.5, 1}, actualRatios)
}

func TestBuildGraphStopsWhenCancelledDuringContraction(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	options := graphbuild.Options{ReportProgress: func(string, int64, int64) { cancel() }}

	_, _, err := graphbuild.BuildGraph(ctx, latticeExtract{columnCount: 60, rowCount: 60}, options)

	assert.ErrorIs(t, err, context.Canceled)
}

func TestBuildGraphRejectsAMissingElevationDirectory(t *testing.T) {
	t.Parallel()
	options := graphbuild.Options{ElevationDirectory: filepath.Join(t.TempDir(), "missing")}

	_, _, err := graphbuild.BuildGraph(t.Context(), onewayBlock.buildExtract(), options)

	assert.ErrorIs(t, err, os.ErrNotExist)
}
