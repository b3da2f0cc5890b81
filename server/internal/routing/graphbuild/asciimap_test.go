package graphbuild_test

import (
	"cmp"
	"maps"
	"math"
	"slices"
	"strings"
	"testing"
	"unicode"

	"github.com/paulmach/osm"
	"github.com/stretchr/testify/require"

	"wayside/server/internal/geo"
	"wayside/server/internal/osmimport"
	"wayside/server/internal/routing"
	"wayside/server/internal/routing/graphbuild"
)

// asciiMap describes a small extract.
type asciiMap struct {
	// drawing has north at the top. A capital letter is an OSM node, a digit only names a coordinate,
	// tabs are ignored and any other character is decoration.
	drawing string
	// ways maps node letters to tags. A letter that drawing lacks is an unresolved node.
	ways tagsByName
	// nodes maps a node letter to tags.
	nodes tagsByName
	// relations maps the name of the single member way to tags.
	relations tagsByName
	// cellSizeM is the size of one character, 100 m by default.
	cellSizeM float64
	// origin is the coordinate of the drawing's first character, defaultOrigin by default.
	origin             geo.Coordinate
	elevationDirectory string
}

// tagsByName holds tags in the form "highway=path foot=yes".
type tagsByName map[string]string

var defaultOrigin = geo.Coordinate{Lat: 0.5, Lon: 0.5}

type importedMap struct {
	t           *testing.T
	graph       *routing.Graph
	coordinates map[rune]geo.Coordinate
}

func parseTags(text string) osm.Tags {
	var tags osm.Tags
	for pair := range strings.FieldsSeq(text) {
		key, value, _ := strings.Cut(pair, "=")
		tags = append(tags, osm.Tag{Key: key, Value: value})
	}
	return tags
}

func buildGraph(tb testing.TB, extract osmimport.Extract, elevationDirectory string) *routing.Graph {
	tb.Helper()
	graph, _, err := graphbuild.BuildGraph(tb.Context(), extract, graphbuild.Options{ElevationDirectory: elevationDirectory})
	require.NoError(tb, err)
	return graph
}

func importMap(t *testing.T, source asciiMap) importedMap {
	t.Helper()
	return importedMap{t: t, graph: buildGraph(t, source.buildExtract(), source.elevationDirectory), coordinates: source.parseDrawing()}
}

func (m asciiMap) parseDrawing() map[rune]geo.Coordinate {
	origin, cellSizeDegrees := cmp.Or(m.origin, defaultOrigin), cmp.Or(m.cellSizeM, 100)/geo.MetersPerDegree
	coordinates := map[rune]geo.Coordinate{}
	for row, line := range strings.Split(strings.TrimPrefix(m.drawing, "\n"), "\n") {
		for column, name := range strings.ReplaceAll(line, "\t", "") {
			if unicode.IsUpper(name) || unicode.IsDigit(name) {
				lon := math.Remainder(origin.Lon+float64(column)*cellSizeDegrees, 360)
				coordinates[name] = geo.Coordinate{Lat: origin.Lat - float64(row)*cellSizeDegrees, Lon: lon}.ToE7().ToDegrees()
			}
		}
	}
	return coordinates
}

func (m asciiMap) buildExtract() osmimport.Extract {
	return osmimport.NewMemoryExtract(m.buildObjects())
}

func (m asciiMap) buildObjects() *osm.OSM {
	objects := &osm.OSM{}
	for name, coordinate := range m.parseDrawing() {
		if unicode.IsUpper(name) {
			node := &osm.Node{ID: osm.NodeID(name), Lat: coordinate.Lat, Lon: coordinate.Lon, Tags: parseTags(m.nodes[string(name)])}
			objects.Nodes = append(objects.Nodes, node)
		}
	}
	for index, name := range slices.Sorted(maps.Keys(m.ways)) {
		way := &osm.Way{ID: osm.WayID(index + 1), Tags: parseTags(m.ways[name])}
		for _, nodeName := range name {
			way.Nodes = append(way.Nodes, osm.WayNode{ID: osm.NodeID(nodeName)})
		}
		objects.Ways = append(objects.Ways, way)
		if tags, isMember := m.relations[name]; isMember {
			members := osm.Members{{Type: osm.TypeWay, Ref: int64(way.ID)}}
			objects.Relations = append(objects.Relations, &osm.Relation{Tags: parseTags(tags), Members: members})
		}
	}
	return objects
}

// findRoute routes through the coordinates that the characters of pointNames name.
func (m importedMap) findRoute(profile routing.Profile, pointNames string) (routing.Route, error) {
	m.t.Helper()
	var points []geo.Coordinate
	for _, name := range pointNames {
		require.Contains(m.t, m.coordinates, name)
		points = append(points, m.coordinates[name])
	}
	return m.graph.FindRoute(m.t.Context(), profile, points)
}

func (m importedMap) requireRoute(profile routing.Profile, pointNames string) routing.Route {
	m.t.Helper()
	route, err := m.findRoute(profile, pointNames)
	require.NoError(m.t, err)
	return route
}

// traceRoute returns the name of each point of the route's line, or ? for a point without a name.
func (m importedMap) traceRoute(profile routing.Profile, pointNames string) string {
	m.t.Helper()
	line := m.requireRoute(profile, pointNames).Line
	names := []rune(strings.Repeat("?", len(line)))
	for index, point := range line {
		for name, coordinate := range m.coordinates {
			if geo.DistanceM(point.Coordinate, coordinate) < 0.1 {
				names[index] = name
			}
		}
	}
	return string(names)
}
