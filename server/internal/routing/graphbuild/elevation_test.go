package graphbuild_test

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"

	"wayside/server/internal/elevation/elevationtest"
	"wayside/server/internal/geo"
	"wayside/server/internal/routing"
)

// addTerrain puts each character of the drawing of source on one SRTM cell. The cells of the
// drawing's first row get firstRowElevationsM, and all others 100 m.
func addTerrain(t *testing.T, source asciiMap, firstRowElevationsM ...int) asciiMap {
	t.Helper()
	const cellsPerDegree = elevationtest.SRTM3SideLength - 1
	source.origin = geo.Coordinate{Lat: 0.5, Lon: 0.5}
	source.cellSizeM = geo.MetersPerDegree / cellsPerDegree
	source.elevationDirectory = t.TempDir()
	tilePath := filepath.Join(source.elevationDirectory, "N00E000.hgt")
	elevationtest.WriteTile(t, tilePath, elevationtest.SRTM3SideLength, func(row, column int) int {
		if index := column - cellsPerDegree/2; row == cellsPerDegree/2 && index >= 0 && index < len(firstRowElevationsM) {
			return firstRowElevationsM[index]
		}
		return 100
	})
	return source
}

// listElevationsM returns the elevation of each point of a hike that has one.
func (m importedMap) listElevationsM(pointNames string) []float64 {
	m.t.Helper()
	var elevationsM []float64
	for _, point := range m.requireRoute(hike, pointNames).Line {
		if point.HasElevation {
			elevationsM = append(elevationsM, point.ElevationM)
		}
	}
	return elevationsM
}

// B and C are one cell from an end of the line, so smoothing averages each over one cell to each side.
func TestLineHasElevation(t *testing.T) {
	t.Parallel()
	const tunnel = "highway=path tunnel=yes"
	for _, test := range []struct {
		name       string
		ways       tagsByName
		pointNames string
		expectedM  []float64
	}{
		{"a path follows the terrain", tagsByName{"ABCD": "highway=path"}, "AD", []float64{100, 575, 685, 140}},
		{"tunnel=no follows the terrain", tagsByName{"ABCD": "highway=path tunnel=no"}, "AD", []float64{100, 575, 685, 140}},
		{"a snapped point is interpolated", tagsByName{"ABCD": "highway=path"}, "1C", []float64{800, 900}},
		{"a tunnel is interpolated", tagsByName{"ABCD": tunnel}, "AD", []float64{100, 110, 130, 140}},
		{"a bridge is interpolated", tagsByName{"ABCD": "highway=path bridge=viaduct"}, "DA", []float64{140, 130, 110, 100}},
		{"a via point in a tunnel is interpolated", tagsByName{"ABCD": tunnel}, "A1D", []float64{100, 110, 120, 130, 140}},
		{"a tunnel of three ways is one tunnel", tagsByName{"AB": tunnel, "CB": tunnel, "CD": tunnel}, "AD", []float64{100, 110, 130, 140}},
		{"a tunnel ends at an ordinary way", tagsByName{"ABC": tunnel, "CD": "highway=path"}, "AD", []float64{100, 366.7, 643.3, 140}},
	} {
		t.Run(test.name, func(t *testing.T) {
			t.Parallel()
			imported := importMap(t, addTerrain(t, asciiMap{drawing: "AB1CD", ways: test.ways}, 100, 700, 800, 900, 140))

			assert.Equal(t, test.expectedM, imported.listElevationsM(test.pointNames))
		})
	}
}

func TestElevationVoidIsFilled(t *testing.T) {
	t.Parallel()
	source := asciiMap{drawing: "ABC", ways: tagsByName{"ABC": "highway=path"}}

	imported := importMap(t, addTerrain(t, source, 80, elevationtest.Void, 120))

	assert.Equal(t, []float64{80, 100, 120}, imported.listElevationsM("AC"))
}

func TestLineHasNoElevationWithoutTiles(t *testing.T) {
	t.Parallel()
	assert.Empty(t, importMap(t, onewayBlock).listElevationsM("1D"))
}

func TestRouteGoesAroundAHill(t *testing.T) {
	t.Parallel()
	source := asciiMap{drawing: longDetourDrawing, ways: tagsByName{direct: "highway=track", detour: "highway=track"}}
	for _, profile := range routing.Profiles {
		checkTraces(t, profile, addTerrain(t, source, 100, 250, 400, 250, 100), map[string]string{"AB": detour})
	}
}

// buildSlopeMap puts B riseM above A, which is 370 m away along the direct way. The detour is a road.
func buildSlopeMap(t *testing.T, directTags string, riseM int) asciiMap {
	t.Helper()
	source := asciiMap{drawing: longDetourDrawing, ways: tagsByName{direct: directTags, detour: "highway=secondary"}}
	return addTerrain(t, source, 100, 100+riseM/4, 100+riseM/2, 100+3*riseM/4, 100+riseM)
}

func TestBikeAvoidsASteepPathInBothDirections(t *testing.T) {
	t.Parallel()
	checkTraces(t, bike, buildSlopeMap(t, "highway=path", 80), map[string]string{"AB": detour, "BA": "BDCA"})
}

func TestBikeUsesAPathWithALowGradient(t *testing.T) {
	t.Parallel()
	checkTraces(t, bike, buildSlopeMap(t, "highway=path", 24), map[string]string{"AB": direct})
}

func TestBikeUsesASteepRoad(t *testing.T) {
	t.Parallel()
	checkTraces(t, bike, buildSlopeMap(t, "highway=secondary", 80), map[string]string{"AB": direct})
}
