package elevation_test

import (
	"math"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wayside/server/internal/elevation"
	"wayside/server/internal/elevation/elevationtest"
	"wayside/server/internal/fixtures"
	"wayside/server/internal/geo"
)

// computePlaneM rises by 2 m per row to the south and 1 m per column to the east.
func computePlaneM(row, column int) int { return 2*row + column - 100 }

func writeTileDirectory(t *testing.T, fileName string, sideLength int, computeElevationM func(row, column int) int) string {
	t.Helper()
	directory := t.TempDir()
	elevationtest.WriteTile(t, filepath.Join(directory, fileName), sideLength, computeElevationM)
	return directory
}

func sampleElevations(t *testing.T, directory string, coordinate geo.Coordinate) ([]float32, error) {
	t.Helper()
	tileSet, err := elevation.OpenTileSet(directory)
	require.NoError(t, err)
	return tileSet.SampleElevations(t.Context(), []geo.CoordinateE7{coordinate.ToE7()})
}

func requireElevationM(t *testing.T, directory string, coordinate geo.Coordinate) float64 {
	t.Helper()
	elevationsM, err := sampleElevations(t, directory, coordinate)
	require.NoError(t, err)
	return float64(elevationsM[0])
}

func TestSampleElevationsInterpolatesWithinATile(t *testing.T) {
	t.Parallel()
	const srtm3, srtm1 = elevationtest.SRTM3SideLength, elevationtest.SRTM1SideLength
	for _, test := range []struct {
		name       string
		fileName   string
		sideLength int
		coordinate geo.Coordinate
		expectedM  float64
	}{
		{"on a cell", "N42E001.hgt", srtm3, geo.Coordinate{Lat: 42.75, Lon: 1.5}, 1100},
		{"between cells", "N42E001.hgt", srtm3, geo.Coordinate{Lat: 42.75 - 0.5/1200, Lon: 1.5 + 0.25/1200}, 1101.25},
		{"on the south-west corner", "N42E001.hgt", srtm3, geo.Coordinate{Lat: 42, Lon: 1}, 2300},
		{"below sea level", "N42E001.hgt", srtm3, geo.Coordinate{Lat: 42.99, Lon: 1}, -76},
		{"south and west of zero", "S34W071.hgt", srtm3, geo.Coordinate{Lat: -33.25, Lon: -70.5}, 1100},
		{"on the antimeridian", "S17E179.hgt", srtm3, geo.Coordinate{Lat: -16.25, Lon: 180}, 1700},
		{"with a lower-case name", "n42e001.hgt", srtm3, geo.Coordinate{Lat: 42.75, Lon: 1.5}, 1100},
		{"at one arcsecond", "N42E001.hgt", srtm1, geo.Coordinate{Lat: 42.75, Lon: 1.5}, 3500},
	} {
		t.Run(test.name, func(t *testing.T) {
			t.Parallel()
			directory := writeTileDirectory(t, test.fileName, test.sideLength, computePlaneM)

			assert.InDelta(t, test.expectedM, requireElevationM(t, directory, test.coordinate), 0.01)
		})
	}
}

func TestSampleElevationsFillsAVoidFromItsSurroundings(t *testing.T) {
	t.Parallel()
	directory := writeTileDirectory(t, "N42E001.hgt", elevationtest.SRTM3SideLength, func(row, column int) int {
		if row > 295 && row < 330 && column > 560 && column < 603 {
			return elevationtest.Void
		}
		return computePlaneM(row, column)
	})

	assert.InDelta(t, 1100, requireElevationM(t, directory, geo.Coordinate{Lat: 42.75, Lon: 1.5}), 0.01)
}

func TestSampleElevationsReturnsNaNInATileOfVoids(t *testing.T) {
	t.Parallel()
	directory := writeTileDirectory(t, "N42E001.hgt", elevationtest.SRTM3SideLength, func(int, int) int { return elevationtest.Void })

	assert.True(t, math.IsNaN(requireElevationM(t, directory, geo.Coordinate{Lat: 42.75, Lon: 1.5})))
}

func TestSampleElevationsReturnsNaNWithoutATile(t *testing.T) {
	t.Parallel()
	assert.True(t, math.IsNaN(requireElevationM(t, t.TempDir(), geo.Coordinate{Lat: 42.75, Lon: 1.5})))
}

func TestSampleElevationsRejectsATruncatedTile(t *testing.T) {
	t.Parallel()
	directory := writeTileDirectory(t, "N42E001.hgt", 100, computePlaneM)

	_, err := sampleElevations(t, directory, geo.Coordinate{Lat: 42.75, Lon: 1.5})

	assert.ErrorIs(t, err, elevation.ErrTileSize)
}

func TestSampleElevationsReadsARealTile(t *testing.T) {
	t.Parallel()
	portDEnvalira, expectedM := geo.Coordinate{Lat: 42.5400, Lon: 1.7197}, 2408

	assert.InDelta(t, expectedM, requireElevationM(t, fixtures.ResolvePath(t, "osm/elevation"), portDEnvalira), 20)
}

func TestOpenTileSetRejectsAMissingDirectory(t *testing.T) {
	t.Parallel()
	_, err := elevation.OpenTileSet(filepath.Join(t.TempDir(), "missing"))

	assert.ErrorIs(t, err, os.ErrNotExist)
}
