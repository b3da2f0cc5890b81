package graphbuild

import (
	"context"
	"math"

	"wayside/server/internal/routing"
	"wayside/server/internal/routing/contraction"
	"wayside/server/internal/routing/polyline"
	"wayside/server/internal/routing/profile"
)

// weightsPerMeter makes a weight a cost in decimetres, so a uint32 holds a cost of 429,000 km.
const weightsPerMeter = 10

// maxEdgeSegmentCount bounds the geometry that snapping decodes for one candidate edge.
const maxEdgeSegmentCount = 32

type networkBuilder struct {
	data        *extractData
	elevationsM []float32
	network     *routing.Network
	// nextNode is the first node id that is neither an OSM node nor a side of a barrier.
	nextNode uint32
}

// buildNetwork splits the ways into edges at junctions and barriers.
func buildNetwork(ctx context.Context, data *extractData, elevationsM []float32) (*routing.Network, error) {
	builder := networkBuilder{
		data:        data,
		elevationsM: elevationsM,
		network:     &routing.Network{Bounds: data.bounds},
		nextNode:    uint32(len(data.coordinates)),
	}
	isSplitNode := findSplitNodes(data)
	for _, way := range data.ways {
		if err := ctx.Err(); err != nil {
			return nil, err
		}
		startIndex := 0
		for index := 1; index < len(way.nodes); index++ {
			if isSplitNode[way.nodes[index]] || index == len(way.nodes)-1 || index-startIndex == maxEdgeSegmentCount {
				builder.addEdge(way.nodes[startIndex:index+1], way.wayAttributes)
				startIndex = index
			}
		}
	}
	return builder.network, nil
}

// findSplitNodes marks the barriers and the nodes that ways reference more than once.
func findSplitNodes(data *extractData) []bool {
	isReferenced := make([]bool, len(data.coordinates))
	isSplitNode := make([]bool, len(data.coordinates))
	for _, way := range data.ways {
		for _, node := range way.nodes {
			isSplitNode[node], isReferenced[node] = isReferenced[node], true
		}
	}
	for node := range data.barriers {
		isSplitNode[node] = true
	}
	return isSplitNode
}

func (b *networkBuilder) addEdge(nodes []uint32, attributes wayAttributes) {
	points := b.buildPoints(nodes...)
	lengthM, elevationChangeM := polyline.MeasureLengthM(points), measureElevationChangeM(points)
	edge := routing.Edge{
		FromNode: b.attachToNode(nodes[0]),
		ToNode:   b.attachToNode(nodes[len(nodes)-1]),
		CanSnap:  !attributes.isFerry,
	}
	for profileIndex, factors := range attributes.factors {
		elevationCostM := profileRules[profileIndex].EvaluateElevationChange(elevationChangeM) +
			factors.EvaluateSteepness(elevationChangeM, lengthM)
		computeWeight := func(factor float64) uint32 {
			if factor == profile.Blocked {
				return contraction.InfiniteWeight
			}
			return convertCostToWeight(factor*lengthM + elevationCostM)
		}
		edge.Weights[profileIndex] = routing.Weights{Forward: computeWeight(factors.Forward), Backward: computeWeight(factors.Backward)}
	}
	b.network.AddEdge(edge, points)
}

// attachToNode returns the graph node for an edge that ends at node. At a barrier each edge gets a
// node of its own, joined to the barrier by a zero-length edge with half of its cost. A route can
// then reach a closed gate from both sides without passing it.
func (b *networkBuilder) attachToNode(node uint32) uint32 {
	costsM, isBarrier := b.data.barriers[node]
	if !isBarrier {
		return node
	}
	connector := routing.Edge{FromNode: b.nextNode, ToNode: node}
	b.nextNode++
	for profileIndex, costM := range costsM {
		weight := convertCostToWeight(costM / 2)
		connector.Weights[profileIndex] = routing.Weights{Forward: weight, Backward: weight}
	}
	b.network.AddEdge(connector, b.buildPoints(node, node))
	return connector.FromNode
}

func (b *networkBuilder) buildPoints(nodes ...uint32) []polyline.Point {
	points := make([]polyline.Point, len(nodes))
	for index, node := range nodes {
		points[index] = polyline.Point{CoordinateE7: b.data.coordinates[node], ElevationDm: polyline.NoElevation}
		if elevationM := b.elevationsM[node]; isKnownElevation(elevationM) {
			points[index].ElevationDm = int32(math.Round(float64(elevationM) * 10))
		}
	}
	return points
}

// convertCostToWeight returns a weight of at least 1. profile.Blocked gives contraction.InfiniteWeight.
func convertCostToWeight(costM float64) uint32 {
	return uint32(min(max(math.Round(costM*weightsPerMeter), 1), float64(contraction.InfiniteWeight)))
}
