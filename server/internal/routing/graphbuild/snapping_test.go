package graphbuild_test

import (
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wayside/server/internal/geo"
	"wayside/server/internal/osmimport"
	"wayside/server/internal/routing"
)

// checkTraces compares each route with its expected trace. The keys of expectedTraces are point names.
func checkTraces(t *testing.T, profile routing.Profile, source asciiMap, expectedTraces map[string]string) {
	t.Helper()
	imported := importMap(t, source)
	for pointNames, expected := range expectedTraces {
		assert.Equal(t, expected, imported.traceRoute(profile, pointNames), "points %s", pointNames)
	}
}

var onewayBlock = asciiMap{
	drawing: `
		A-1-2-B
		|     |
		C-----D`,
	ways: tagsByName{"AB": "highway=residential oneway=yes", "BDCA": "highway=residential"},
}

func TestPointSnapsToItsProjectionOnTheNearestEdge(t *testing.T) {
	t.Parallel()
	checkTraces(t, hike, asciiMap{
		drawing: `
			  1
			A-2---B
			      4  3
			      C`,
		ways: tagsByName{"AB": "highway=path", "CB": "highway=path"},
	}, map[string]string{"13": "2B4", "31": "4B2"})
}

func TestPointSnapsOnlyToAnEdgeThatTheProfileCanUse(t *testing.T) {
	t.Parallel()
	checkTraces(t, bike, asciiMap{
		drawing: `
			A---1---B
			C---2---D`,
		ways: tagsByName{"ABD": "highway=path bicycle=no", "CD": "highway=residential"},
	}, map[string]string{"1D": "2D"})
}

func TestPointNeverSnapsToAFerry(t *testing.T) {
	t.Parallel()
	checkTraces(t, hike, asciiMap{
		drawing: `A--B~~~1~~~~~~C--D`,
		ways:    tagsByName{"AB": "highway=path", "BC": "route=ferry", "CD": "highway=path"},
	}, map[string]string{"A1": "AB"})
}

func TestTwoPointsOnOneEdgeStayOnIt(t *testing.T) {
	t.Parallel()
	checkTraces(t, hike, asciiMap{
		drawing: `
			A-1-2-B
			      C-3-D`,
		ways: tagsByName{"ABCD": "highway=path"},
	}, map[string]string{"12": "12", "21": "21", "13": "1BC3", "31": "3CB1"})
}

func TestTwoPointsOnOneEdgeLeaveItForAShorterPath(t *testing.T) {
	t.Parallel()
	checkTraces(t, hike, asciiMap{
		drawing: `
			A-1-------B
			D-2-------C`,
		ways: tagsByName{"ABCD": "highway=path", "AD": "highway=path"},
	}, map[string]string{"12": "1AD2"})
}

func TestBikeLeavesAndEntersAOnewayEdgeInItsDirection(t *testing.T) {
	t.Parallel()
	checkTraces(t, bike, onewayBlock, map[string]string{"12": "12", "21": "2BDCA1", "1A": "1BDCA", "B2": "BDCA2"})
}

func TestPointCentimetresInsideAOnewayEdgeStartsAtTheJunction(t *testing.T) {
	t.Parallel()
	imported := importMap(t, onewayBlock)
	nearJunction := imported.coordinates['A']
	nearJunction.Lon += 0.2 / geo.MetersPerDegree
	imported.coordinates['3'] = nearJunction

	assert.Equal(t, "AC", imported.traceRoute(bike, "3C"))
}

var roundabout = asciiMap{
	drawing: `
		A-1---B
		2     |
		D-----C`,
	ways: tagsByName{"ABCDA": "highway=residential junction=roundabout"},
}

func TestHikeTakesTheShorterSideOfAClosedWay(t *testing.T) {
	t.Parallel()
	checkTraces(t, hike, roundabout, map[string]string{"12": "1A2", "21": "2A1"})
}

func TestBikeFollowsTheDirectionOfAClosedWay(t *testing.T) {
	t.Parallel()
	checkTraces(t, bike, roundabout, map[string]string{"12": "1BCD2", "21": "2A1", "A1": "A1", "2A": "2A"})
}

func TestIdenticalPointsGiveALineOfTwoPoints(t *testing.T) {
	t.Parallel()
	checkTraces(t, bike, onewayBlock, map[string]string{"11": "11", "AA": "AA"})
}

func TestViaPointsAreVisitedInOrder(t *testing.T) {
	t.Parallel()
	checkTraces(t, hike, onewayBlock, map[string]string{"A21B": "A21B", "C11D": "CA1BD"})
}

func TestLegsRequestedSeparatelyMeetExactly(t *testing.T) {
	t.Parallel()
	imported := importMap(t, asciiMap{
		drawing: `
			A    1

			       B`,
		ways: tagsByName{"AB": "highway=path"},
	})

	firstLeg, secondLeg := imported.requireRoute(hike, "A1").Line, imported.requireRoute(hike, "1B").Line

	assert.Equal(t, firstLeg[len(firstLeg)-1], secondLeg[0])
}

func TestEndOfARouteSnapsToItself(t *testing.T) {
	t.Parallel()
	graph := buildGraph(t, latticeExtract{columnCount: 21, rowCount: 21}, "")
	random := rand.New(rand.NewPCG(1, 0))
	snapCoordinate := func(coordinate geo.Coordinate) geo.Coordinate {
		route, err := graph.FindRoute(t.Context(), hike, []geo.Coordinate{coordinate, coordinate})
		require.NoError(t, err)
		return route.Line[0].Coordinate
	}
	for range 2000 {
		expected := snapCoordinate(convertLatticePosition(20*random.Float64(), 20*random.Float64()))

		require.Equal(t, expected, snapCoordinate(expected))
	}
}

func TestClosedGateIsReachedFromBothSides(t *testing.T) {
	t.Parallel()
	checkTraces(t, hike, asciiMap{
		drawing: `
			A-1X2-B
			C-----D`,
		ways:  tagsByName{"AXB": "highway=track", "ACDB": "highway=track"},
		nodes: tagsByName{"X": "barrier=gate access=no"},
	}, map[string]string{"12": "1ACDB2"})
}

func TestSnappingSkipsASmallComponent(t *testing.T) {
	t.Parallel()
	checkTraces(t, hike, asciiMap{
		drawing: `
			  C1D


			A--2-----B`,
		ways: tagsByName{"AB": "highway=path", "CD": "highway=path"},
	}, map[string]string{"1B": "2B"})
}

func TestComponentsAreSpecificToTheProfile(t *testing.T) {
	t.Parallel()
	source := asciiMap{
		drawing: `
			C--1D
			|
			A--2-----B`,
		ways: tagsByName{"AB": "highway=track", "AC": "highway=path bicycle=no", "CD": "highway=track"},
	}
	checkTraces(t, hike, source, map[string]string{"1B": "1CAB"})
	checkTraces(t, bike, source, map[string]string{"1B": "2B"})
}

func TestSnappingSkipsAOnewayDeadEnd(t *testing.T) {
	t.Parallel()
	checkTraces(t, bike, asciiMap{
		drawing: `A-----B-1-C`,
		ways:    tagsByName{"AB": "highway=residential", "BC": "highway=service oneway=yes"},
	}, map[string]string{"1A": "BA"})
}

var islandOffMainland = asciiMap{
	drawing: `
		C-1---------2-D


		A-3------------------------B`,
	ways: tagsByName{"AB": "highway=path", "CD": "highway=path"},
}

func TestIslandWithinTheSnapRadiusOfTheMainlandStaysRoutable(t *testing.T) {
	t.Parallel()
	checkTraces(t, hike, islandOffMainland, map[string]string{"12": "12"})
}

func TestNeighboringComponentsOfSimilarLengthStayRoutable(t *testing.T) {
	t.Parallel()
	checkTraces(t, hike, asciiMap{
		drawing: `A----B C---D`,
		ways:    tagsByName{"AB": "highway=path", "CD": "highway=path"},
	}, map[string]string{"AB": "AB", "CD": "CD"})
}

func TestSmallRemoteIslandStaysRoutable(t *testing.T) {
	t.Parallel()
	checkTraces(t, hike, asciiMap{
		drawing: `A--------------------B              C-D`,
		ways:    tagsByName{"AB": "highway=path", "CD": "highway=path"},
	}, map[string]string{"CD": "CD"})
}

func TestSnappingUsesAFragmentWhereNothingElseIsNear(t *testing.T) {
	t.Parallel()
	checkTraces(t, hike, asciiMap{
		drawing:   `A--------------------------------------------------BC----------------1--2-D`,
		ways:      tagsByName{"AB": "highway=path", "CD": "highway=path"},
		cellSizeM: 80,
	}, map[string]string{"12": "12", "AC": "AB"})
}

func TestWaySplitsAtAnUnresolvedNode(t *testing.T) {
	t.Parallel()
	checkTraces(t, hike, asciiMap{
		drawing: `
			A-B   C-D
			E-------F`,
		ways: tagsByName{"ABZCD": "highway=path", "AEFD": "highway=path"},
	}, map[string]string{"BC": "BAEFDC"})
}

func TestPointsSnapToASegmentThatCrossesTheAntimeridian(t *testing.T) {
	t.Parallel()
	checkTraces(t, hike, asciiMap{
		drawing: `
			  1      2
			A-3------4-B`,
		ways:   tagsByName{"AB": "highway=path"},
		origin: geo.Coordinate{Lat: -16.8, Lon: 179.995},
	}, map[string]string{"12": "34"})
}

func TestWaysThatEndOnTheAntimeridianAreJoined(t *testing.T) {
	t.Parallel()
	objects := asciiMap{drawing: "ABCD", ways: tagsByName{"AB": "highway=path", "CD": "highway=path"}}.buildObjects()
	for _, node := range objects.Nodes {
		node.Lat, node.Lon = 0, map[rune]float64{'A': 179.98, 'B': 180, 'C': -180, 'D': -179.98}[rune(node.ID)]
	}

	actual, err := buildGraph(t, osmimport.NewMemoryExtract(objects), "").FindRoute(t.Context(), hike, []geo.Coordinate{{Lon: 179.98}, {Lon: -179.98}})

	require.NoError(t, err)
	assert.InDelta(t, 0.04*geo.MetersPerDegree, actual.DistanceM, 0.01)
}
