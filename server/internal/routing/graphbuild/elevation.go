package graphbuild

import (
	"maps"
	"math"
	"slices"

	"wayside/server/internal/geo"
	"wayside/server/internal/routing/polyline"
)

// hysteresisDm is the smallest change of elevation within an edge that counts. It keeps the noise of
// SRTM, which is largest on roads in steep valleys, from counting as ascent.
const hysteresisDm = 200

func isKnownElevation(elevationM float32) bool {
	return !math.IsNaN(float64(elevationM))
}

func countKnownElevations(elevationsM []float32) int {
	knownCount := 0
	for _, elevationM := range elevationsM {
		if isKnownElevation(elevationM) {
			knownCount++
		}
	}
	return knownCount
}

// measureElevationChangeM returns the sum of ascent and descent along points.
func measureElevationChangeM(points []polyline.Point) float64 {
	changeM, referenceDm := 0.0, points[0].ElevationDm
	for index, point := range points {
		if referenceDm == polyline.NoElevation || point.ElevationDm == polyline.NoElevation {
			referenceDm = point.ElevationDm
			continue
		}
		if differenceDm := math.Abs(float64(point.ElevationDm - referenceDm)); differenceDm >= hysteresisDm || index == len(points)-1 {
			changeM += differenceDm / 10
			referenceDm = point.ElevationDm
		}
	}
	return changeM
}

// structureGraph is the segments of tunnels, bridges and ferries. One structure may consist of
// several ways and may branch.
type structureGraph struct {
	coordinates []geo.CoordinateE7
	neighbors   map[uint32][]uint32
	// isOnTerrain marks the nodes at which a structure ends or meets an ordinary way.
	isOnTerrain []bool
}

// interpolateStructures replaces the terrain elevation of each node inside a structure with the
// inverse-distance mean of the structure's ends. Between two ends, that is linear interpolation.
func interpolateStructures(data *extractData, elevationsM []float32) {
	type weightedSum struct{ elevationM, weight float64 }
	const minDistanceM = 0.01

	structures := newStructureGraph(data)
	sums := map[uint32]weightedSum{}
	for _, end := range slices.Sorted(maps.Keys(structures.neighbors)) {
		if !structures.isOnTerrain[end] {
			continue
		}
		for node, distanceM := range structures.measureDistancesM(end) {
			weight := 1 / max(distanceM, minDistanceM)
			sum := sums[node]
			sums[node] = weightedSum{elevationM: sum.elevationM + weight*float64(elevationsM[end]), weight: sum.weight + weight}
		}
	}
	for node, sum := range sums {
		elevationsM[node] = float32(sum.elevationM / sum.weight)
	}
}

func newStructureGraph(data *extractData) structureGraph {
	graph := structureGraph{
		coordinates: data.coordinates,
		neighbors:   map[uint32][]uint32{},
		isOnTerrain: make([]bool, len(data.coordinates)),
	}
	for _, way := range data.ways {
		for index, node := range way.nodes {
			if !way.isStructure {
				graph.isOnTerrain[node] = true
			} else if index > 0 {
				previous := way.nodes[index-1]
				graph.neighbors[previous] = append(graph.neighbors[previous], node)
				graph.neighbors[node] = append(graph.neighbors[node], previous)
			}
		}
	}
	for node, neighbors := range graph.neighbors {
		if len(neighbors) == 1 {
			graph.isOnTerrain[node] = true
		}
	}
	return graph
}

// measureDistancesM returns the distance from end to each interior node of the structures that
// meet there, by breadth-first search.
func (g structureGraph) measureDistancesM(end uint32) map[uint32]float64 {
	distancesM := map[uint32]float64{}
	for queue := []uint32{end}; len(queue) > 0; queue = queue[1:] {
		node := queue[0]
		for _, neighbor := range g.neighbors[node] {
			if _, isVisited := distancesM[neighbor]; !isVisited && !g.isOnTerrain[neighbor] {
				distancesM[neighbor] = distancesM[node] + geo.DistanceM(g.coordinates[node].ToDegrees(), g.coordinates[neighbor].ToDegrees())
				queue = append(queue, neighbor)
			}
		}
	}
	return distancesM
}
