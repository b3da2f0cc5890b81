package polyline_test

import (
	"math"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wayside/server/internal/geo"
	"wayside/server/internal/routing/polyline"
)

func buildPoint(lat, lon float64, elevationDm int32) polyline.Point {
	return polyline.Point{CoordinateE7: geo.Coordinate{Lat: lat, Lon: lon}.ToE7(), ElevationDm: elevationDm}
}

func buildIndex(polylines ...[]polyline.Point) (polyline.Index, []uint32) {
	var store polyline.Store
	for _, points := range polylines {
		store.AddPolyline(points)
	}
	return polyline.NewIndex(&store)
}

func acceptAll(uint32) bool { return true }

func TestMeasureLengthAgreesWithHaversine(t *testing.T) {
	t.Parallel()
	random := rand.New(rand.NewPCG(1, 0))
	for range 10_000 {
		lat, lon := -89+178*random.Float64(), -179+358*random.Float64()
		start, end := buildPoint(lat, lon, 0), buildPoint(lat+0.001*random.NormFloat64(), lon+0.001*random.NormFloat64(), 0)
		expectedM := geo.DistanceM(start.ToDegrees(), end.ToDegrees())

		require.InDelta(t, expectedM, polyline.MeasureLengthM([]polyline.Point{start, end}), 1e-7)
	}
}

func TestIndexRestoresExtremePoints(t *testing.T) {
	t.Parallel()
	expected := [][]polyline.Point{
		{buildPoint(90, 180, 88_480), buildPoint(-90, -180, polyline.NoElevation), buildPoint(0, 180, -4_300)},
		{buildPoint(42.5, 1.5, polyline.NoElevation), buildPoint(42.5000001, 1.4999999, 0)},
	}

	index, sourceIDs := buildIndex(expected...)

	require.ElementsMatch(t, []uint32{0, 1}, sourceIDs)
	for id, sourceID := range sourceIDs {
		assert.Equal(t, expected[sourceID], index.AppendPoints(nil, uint32(id)))
	}
}

func TestFindNearestAgreesWithLinearScan(t *testing.T) {
	t.Parallel()
	random := rand.New(rand.NewPCG(1, 0))
	chooseCoordinate := func() geo.Coordinate {
		return geo.Coordinate{Lat: 60 + 0.3*random.Float64(), Lon: -0.3 + 0.6*random.Float64()}
	}
	var polylines [][]polyline.Point
	var singletons []polyline.Index
	for range 700 {
		start := chooseCoordinate()
		end := buildPoint(start.Lat+0.003*random.NormFloat64(), start.Lon+0.006*random.NormFloat64(), 0)
		points := []polyline.Point{buildPoint(start.Lat, start.Lon, 0), end}
		singleton, _ := buildIndex(points)
		polylines, singletons = append(polylines, points), append(singletons, singleton)
	}
	index, _ := buildIndex(polylines...)

	for range 100 {
		coordinate, expectedM := chooseCoordinate(), math.Inf(1)
		for _, singleton := range singletons {
			projection, _ := singleton.FindNearest(coordinate, 100_000, acceptAll)
			expectedM = min(expectedM, geo.DistanceM(coordinate, projection.Point.ToDegrees()))
		}

		actual, _ := index.FindNearest(coordinate, 100_000, acceptAll)

		require.InEpsilon(t, expectedM, actual.DistanceM, 0.002)
	}
}

func TestFindNearestProjectsPerpendicularlyAtHighLatitude(t *testing.T) {
	t.Parallel()
	// At 60° north, this segment runs exactly north-east.
	index, _ := buildIndex([]polyline.Point{buildPoint(60, 10, 0), buildPoint(60.001, 10.002, 0)})

	actual, _ := index.FindNearest(geo.Coordinate{Lat: 60, Lon: 10.002}, 1000, acceptAll)

	assert.Equal(t, buildPoint(60.0005, 10.001, 0), actual.Point)
}

func TestFindNearestGivesNoElevationNextToAPointWithoutOne(t *testing.T) {
	t.Parallel()
	index, _ := buildIndex([]polyline.Point{buildPoint(0, 0, 100), buildPoint(0, 0.001, polyline.NoElevation)})

	actual, _ := index.FindNearest(geo.Coordinate{Lon: 0.0005}, 1000, acceptAll)

	assert.Equal(t, buildPoint(0, 0.0005, polyline.NoElevation), actual.Point)
}

func TestFindNearestFindsNothingInAnEmptyIndex(t *testing.T) {
	t.Parallel()
	index, _ := buildIndex()

	_, found := index.FindNearest(geo.Coordinate{}, 1000, acceptAll)

	assert.False(t, found)
}
