package graphbuild_test

import (
	"context"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"wayside/server/internal/geo"
	"wayside/server/internal/routing"
)

func TestDistanceIsTheHaversineSumOfTheLine(t *testing.T) {
	t.Parallel()
	route := importMap(t, onewayBlock).requireRoute(bike, "21")

	expectedM := 0.0
	for index, point := range route.Line[1:] {
		expectedM += geo.DistanceM(route.Line[index].Coordinate, point.Coordinate)
	}
	assert.InDelta(t, expectedM, route.DistanceM, 1e-6)
}

func TestUnroutablePointIsReportedWithItsIndex(t *testing.T) {
	t.Parallel()
	// Z belongs to no way, but it is part of the imported area.
	source := asciiMap{
		drawing: `
			A--B    C--D
			  1
			  2                                    3 Z
			  4`,
		ways:      tagsByName{"AB": "highway=path", "CD": "highway=path"},
		cellSizeM: 990,
	}
	for _, test := range []struct {
		name       string
		pointNames string
		expected   error
	}{
		{"just within the snap radius", "A1", nil},
		{"first point beyond the snap radius", "2A", &routing.PointError{Index: 0, Err: routing.ErrNoPathNearby}},
		{"last point beyond the snap radius", "AB2", &routing.PointError{Index: 2, Err: routing.ErrNoPathNearby}},
		{"outside the bounds", "A4B", &routing.PointError{Index: 1, Err: routing.ErrOutsideCoverage}},
		{"in an empty corner of the bounds", "A3", &routing.PointError{Index: 1, Err: routing.ErrOutsideCoverage}},
		{"on another island", "ABCD", &routing.PointError{Index: 2, Err: routing.ErrNotConnected}},
	} {
		t.Run(test.name, func(t *testing.T) {
			t.Parallel()
			_, actual := importMap(t, source).findRoute(hike, test.pointNames)

			assert.Equal(t, test.expected, actual)
		})
	}
}

func TestPolesAreOutsideCoverage(t *testing.T) {
	t.Parallel()
	_, err := importMap(t, onewayBlock).graph.FindRoute(t.Context(), hike, []geo.Coordinate{{Lat: 90, Lon: 180}, {Lat: -90, Lon: -180}})

	assert.ErrorIs(t, err, routing.ErrOutsideCoverage)
}

func TestGraphWithoutEdgesCoversNothing(t *testing.T) {
	t.Parallel()
	_, err := importMap(t, asciiMap{drawing: "A--B", ways: tagsByName{"AB": "waterway=river"}}).findRoute(hike, "AB")

	assert.ErrorIs(t, err, routing.ErrOutsideCoverage)
}

func TestFindRouteRejectsAnUnknownProfile(t *testing.T) {
	t.Parallel()
	_, err := importMap(t, onewayBlock).findRoute("car", "AB")

	assert.EqualError(t, err, `routing: profile must be one of ["hike" "bike"], got "car"`)
}

func TestFindRouteRejectsASinglePoint(t *testing.T) {
	t.Parallel()
	_, err := importMap(t, onewayBlock).findRoute(hike, "A")

	assert.EqualError(t, err, "routing: points must have at least 2 items, got 1")
}

func TestFindRouteRejectsALineAboveThePointLimit(t *testing.T) {
	t.Parallel()
	graph := buildGraph(t, latticeExtract{columnCount: 1000, rowCount: 1}, "")
	points := slices.Repeat([]geo.Coordinate{convertLatticePosition(0, 0), convertLatticePosition(999, 0)}, 100)

	_, err := graph.FindRoute(t.Context(), hike, points)

	assert.ErrorIs(t, err, routing.ErrRouteTooLong)
}

func TestConcurrentQueriesDoNotInterfere(t *testing.T) {
	t.Parallel()
	graph := buildGraph(t, latticeExtract{columnCount: 41, rowCount: 41}, "")
	findRoute := func(row int) routing.Route {
		route, err := graph.FindRoute(t.Context(), bike, []geo.Coordinate{convertLatticePosition(10, 10), convertLatticePosition(40.3, float64(row))})
		assert.NoError(t, err)
		return route
	}
	var expected, actual [40]routing.Route
	for row := range expected {
		expected[row] = findRoute(row)
	}

	var waitGroup sync.WaitGroup
	for row := range actual {
		waitGroup.Go(func() { actual[row] = findRoute(row) })
	}
	waitGroup.Wait()

	assert.Equal(t, expected, actual)
}

func TestFindRouteStopsWhenCancelled(t *testing.T) {
	t.Parallel()
	imported := importMap(t, onewayBlock)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := imported.graph.FindRoute(ctx, hike, []geo.Coordinate{imported.coordinates['A'], imported.coordinates['D']})

	assert.ErrorIs(t, err, context.Canceled)
}
