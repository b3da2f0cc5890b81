package graphbuild_test

import (
	"context"
	"fmt"
	"iter"
	"math"
	"math/rand/v2"
	"os"
	"path/filepath"
	"testing"

	"github.com/paulmach/osm"
	"github.com/stretchr/testify/require"

	"wayside/server/internal/elevation/elevationtest"
	"wayside/server/internal/geo"
)

const (
	latticeSpacingM = 350
	// shapeNodeCount is the number of OSM nodes between the two junctions of a road.
	shapeNodeCount = 7
	// localRoadProbability gives 1.33 edges per node. The test extracts have 1.2 to 1.4.
	localRoadProbability = 0.58
)

var latticeOrigin = geo.Coordinate{Lat: 45.1, Lon: 1.1}

var localRoadTags = []osm.Tags{
	parseTags("highway=residential"),
	parseTags("highway=residential"),
	parseTags("highway=residential oneway=yes"),
	parseTags("highway=service"),
	parseTags("highway=unclassified"),
	parseTags("highway=track tracktype=grade2"),
	parseTags("highway=track tracktype=grade4"),
	parseTags("highway=path"),
	parseTags("highway=footway"),
	parseTags("highway=cycleway"),
}

// throughRoads are the unbroken rows and columns of the lattice. The first match applies.
var throughRoads = []struct {
	interval, offset int
	tags             osm.Tags
}{
	{interval: 120, tags: parseTags("highway=primary")},
	{interval: 40, tags: parseTags("highway=secondary")},
	{interval: 10, tags: parseTags("highway=tertiary")},
	{interval: 30, offset: 3, tags: parseTags("highway=cycleway rcn=yes")},
	{interval: 30, offset: 17, tags: parseTags("highway=path rwn=yes")},
}

// latticeExtract is a generated osmimport.Extract that resembles a road network: a distorted lattice
// of winding local roads with gaps, crossed by main roads and signed routes.
type latticeExtract struct {
	columnCount, rowCount int
}

type latticeRoad struct {
	index                    int
	fromJunction, toJunction int
	tags                     osm.Tags
}

func (e latticeExtract) ScanRelations(context.Context, func(*osm.Relation) bool, func(*osm.Relation)) error {
	return nil
}

func (e latticeExtract) ScanWays(_ context.Context, filter func(*osm.Way) bool, visit func(*osm.Way)) error {
	way := &osm.Way{Nodes: make(osm.WayNodes, shapeNodeCount+2)}
	for road := range e.generateRoads() {
		way.ID, way.Tags = osm.WayID(road.index), road.tags
		way.Nodes[0].ID, way.Nodes[shapeNodeCount+1].ID = osm.NodeID(road.fromJunction), osm.NodeID(road.toJunction)
		for index := range shapeNodeCount {
			way.Nodes[index+1].ID = e.getShapeNodeID(road, index)
		}
		if filter(way) {
			visit(way)
		}
	}
	return nil
}

func (e latticeExtract) ScanNodes(_ context.Context, filter func(*osm.Node) bool, visit func(*osm.Node)) error {
	node := &osm.Node{}
	visitNode := func(id osm.NodeID, coordinate geo.Coordinate) {
		node.ID, node.Lat, node.Lon = id, coordinate.Lat, coordinate.Lon
		if filter(node) {
			visit(node)
		}
	}
	for junction := range e.columnCount * e.rowCount {
		visitNode(osm.NodeID(junction), convertLatticePosition(e.locateJunction(junction)))
	}
	random := rand.New(rand.NewPCG(2, 0))
	for road := range e.generateRoads() {
		fromColumn, fromRow := e.locateJunction(road.fromJunction)
		toColumn, toRow := e.locateJunction(road.toJunction)
		for index := range shapeNodeCount {
			fraction := float64(index+1) / (shapeNodeCount + 1)
			visitNode(e.getShapeNodeID(road, index), convertLatticePosition(
				fromColumn+fraction*(toColumn-fromColumn)+0.02*random.NormFloat64(),
				fromRow+fraction*(toRow-fromRow)+0.02*random.NormFloat64(),
			))
		}
	}
	return nil
}

func (e latticeExtract) generateRoads() iter.Seq[latticeRoad] {
	return func(yield func(latticeRoad) bool) {
		random := rand.New(rand.NewPCG(1, 0))
		for junction := range e.columnCount * e.rowCount {
			column, row := junction%e.columnCount, junction/e.columnCount
			east := latticeRoad{2 * junction, junction, junction + 1, chooseRoadTags(row, random)}
			north := latticeRoad{2*junction + 1, junction, junction + e.columnCount, chooseRoadTags(column, random)}
			if column+1 < e.columnCount && east.tags != nil && !yield(east) {
				return
			}
			if row+1 < e.rowCount && north.tags != nil && !yield(north) {
				return
			}
		}
	}
}

// chooseRoadTags returns the tags of a road in the row or column lineIndex, or nil for a gap.
func chooseRoadTags(lineIndex int, random *rand.Rand) osm.Tags {
	for _, road := range throughRoads {
		if lineIndex%road.interval == road.offset {
			return road.tags
		}
	}
	if random.Float64() > localRoadProbability {
		return nil
	}
	return localRoadTags[random.IntN(len(localRoadTags))]
}

func (e latticeExtract) getShapeNodeID(road latticeRoad, index int) osm.NodeID {
	return osm.NodeID(e.columnCount*e.rowCount + road.index*shapeNodeCount + index)
}

func (e latticeExtract) locateJunction(junction int) (column, row float64) {
	random := rand.New(rand.NewPCG(3, uint64(junction)))
	return float64(junction%e.columnCount) + 0.6*random.Float64(), float64(junction/e.columnCount) + 0.6*random.Float64()
}

func convertLatticePosition(column, row float64) geo.Coordinate {
	const spacingDegrees = latticeSpacingM / geo.MetersPerDegree
	lat := latticeOrigin.Lat + row*spacingDegrees
	return geo.Coordinate{Lat: lat, Lon: latticeOrigin.Lon + column*spacingDegrees/math.Cos(lat*geo.RadiansPerDegree)}
}

// writeHillTiles returns a directory of tiles that cover the lattice with hills 300 m high.
func (e latticeExtract) writeHillTiles(tb testing.TB) string {
	tb.Helper()
	directory := tb.TempDir()
	tilePath := filepath.Join(directory, "hills")
	elevationtest.WriteTile(tb, tilePath, elevationtest.SRTM3SideLength, func(row, column int) int {
		return int(500 + 150*math.Sin(float64(row)*math.Pi/60)*math.Sin(float64(column)*math.Pi/100))
	})
	northEast := convertLatticePosition(float64(e.columnCount+1), float64(e.rowCount+1))
	for lat := int(latticeOrigin.Lat); lat <= int(northEast.Lat); lat++ {
		for lon := int(latticeOrigin.Lon); lon <= int(northEast.Lon); lon++ {
			require.NoError(tb, os.Link(tilePath, filepath.Join(directory, fmt.Sprintf("N%02dE%03d.hgt", lat, lon))))
		}
	}
	return directory
}
