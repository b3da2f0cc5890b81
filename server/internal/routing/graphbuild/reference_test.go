package graphbuild_test

import (
	"math"
	"regexp"
	"slices"
	"testing"

	"github.com/paulmach/osm"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wayside/server/internal/fixtures"
	"wayside/server/internal/geo"
	"wayside/server/internal/osmimport"
	"wayside/server/internal/routing"
)

const (
	andorra       = "andorra.osm.pbf"
	northBayreuth = "north-bayreuth.osm.pbf"
	utrecht       = "utrecht.osm.pbf"
)

// referencePair is two points and the length of each peer's route between them, if it has one.
type referencePair struct {
	ID        string
	Extract   string
	Profile   routing.Profile
	Points    [2][2]float64
	DistanceM map[string]*float64
}

type referenceResult struct {
	referencePair
	route           routing.Route
	err             error
	mainRoadLengthM float64
}

func TestReferenceRoutes(t *testing.T) {
	t.Parallel()
	var results []referenceResult
	for _, extractName := range []string{andorra, northBayreuth, utrecht} {
		results = append(results, routeReferencePairs(t, extractName)...)
	}
	require.Len(t, results, 360)

	t.Run("every pair has a route", func(t *testing.T) {
		for _, result := range results {
			assert.NoError(t, result.err, result.ID)
		}
	})

	t.Run("97% of the distances are within the range of the peers", func(t *testing.T) {
		inRangeCount := 0
		for _, result := range results {
			shortestM, longestM := result.findPeerRangeM()
			if actualM := result.route.DistanceM; actualM >= 0.9*shortestM && actualM <= 1.1*longestM {
				inRangeCount++
			} else {
				t.Logf("%s: %.0f m, peers %.0f to %.0f m", result.ID, actualM, shortestM, longestM)
			}
		}
		t.Logf("%d of %d in range", inRangeCount, len(results))
		assert.GreaterOrEqual(t, float64(inRangeCount)/float64(len(results)), 0.97)
	})

	for _, limit := range []struct {
		extract  string
		profile  routing.Profile
		maxRatio float64
	}{
		{andorra, routing.Hike, 0.03},
		{northBayreuth, routing.Hike, 0.03},
		{utrecht, routing.Hike, 0.03},
		{utrecht, routing.Bike, 0.01},
	} {
		t.Run(string(limit.profile)+" avoids main roads in "+limit.extract, func(t *testing.T) {
			var mainRoadLengthM, totalLengthM float64
			for _, result := range results {
				if result.Extract == limit.extract && result.Profile == limit.profile {
					mainRoadLengthM += result.mainRoadLengthM
					totalLengthM += result.route.DistanceM
				}
			}
			t.Logf("main road ratio %.4f", mainRoadLengthM/totalLengthM)
			require.Positive(t, mainRoadLengthM, "no route segment matches a main road segment")
			assert.LessOrEqual(t, mainRoadLengthM/totalLengthM, limit.maxRatio)
		})
	}

	t.Run("a point has elevation exactly where a tile exists", func(t *testing.T) {
		for _, result := range results {
			for _, point := range result.route.Line {
				require.Equal(t, result.Extract != utrecht, point.HasElevation, result.ID)
			}
		}
	})
}

func (p referencePair) findPeerRangeM() (shortestM, longestM float64) {
	shortestM = math.Inf(1)
	for _, distanceM := range p.DistanceM {
		if distanceM != nil {
			shortestM, longestM = min(shortestM, *distanceM), max(longestM, *distanceM)
		}
	}
	return shortestM, longestM
}

func (p referencePair) listCoordinates() []geo.Coordinate {
	return []geo.Coordinate{{Lat: p.Points[0][0], Lon: p.Points[0][1]}, {Lat: p.Points[1][0], Lon: p.Points[1][1]}}
}

func readReferencePairs(tb testing.TB, extractName string) []referencePair {
	tb.Helper()
	pairs := fixtures.ReadJSON[struct{ Routes []referencePair }](tb, fixtures.ResolvePath(tb, "osm/reference-routes.json")).Routes
	return slices.DeleteFunc(pairs, func(pair referencePair) bool { return pair.Extract != extractName })
}

func importExtract(tb testing.TB, extractName string) (osmimport.Extract, *routing.Graph) {
	tb.Helper()
	extract, err := osmimport.Open(tb.Context(), fixtures.ResolvePath(tb, "osm/"+extractName), osmimport.DiscardProgress)
	require.NoError(tb, err)
	return extract, buildGraph(tb, extract, fixtures.ResolvePath(tb, "osm/elevation"))
}

func routeReferencePairs(t *testing.T, extractName string) []referenceResult {
	t.Helper()
	extract, graph := importExtract(t, extractName)
	mainRoadSegments := readMainRoadSegments(t, extract)

	var results []referenceResult
	for _, pair := range readReferencePairs(t, extractName) {
		result := referenceResult{referencePair: pair}
		result.route, result.err = graph.FindRoute(t.Context(), pair.Profile, pair.listCoordinates())
		for index := 1; index < len(result.route.Line); index++ {
			start, end := result.route.Line[index-1].Coordinate, result.route.Line[index].Coordinate
			if mainRoadSegments[segment{start.ToE7(), end.ToE7()}] {
				result.mainRoadLengthM += geo.DistanceM(start, end)
			}
		}
		results = append(results, result)
	}
	return results
}

type segment [2]geo.CoordinateE7

// readMainRoadSegments returns both directions of each segment of the extract's main roads.
func readMainRoadSegments(t *testing.T, extract osmimport.Extract) map[segment]bool {
	t.Helper()
	mainRoadPattern := regexp.MustCompile(`^(trunk|primary|secondary)(_link)?$`)
	isMainRoad := func(way *osm.Way) bool { return mainRoadPattern.MatchString(way.Tags.Find("highway")) }
	var roads [][]osm.NodeID
	var nodeIDs []osm.NodeID
	require.NoError(t, extract.ScanWays(t.Context(), isMainRoad, func(way *osm.Way) {
		roads = append(roads, way.Nodes.NodeIDs())
		nodeIDs = append(nodeIDs, way.Nodes.NodeIDs()...)
	}))
	nodeIndex := osmimport.NewNodeIndex(nodeIDs)
	require.NoError(t, extract.ScanNodes(t.Context(), nodeIndex.ContainsNode, nodeIndex.RecordNode))

	segments := map[segment]bool{}
	for _, road := range roads {
		for index := 1; index < len(road); index++ {
			start, _ := nodeIndex.FindCoordinate(road[index-1])
			end, _ := nodeIndex.FindCoordinate(road[index])
			segments[segment{start, end}], segments[segment{end, start}] = true, true
		}
	}
	return segments
}
