package routing

import "wayside/server/internal/routing/polyline"

// fragmentRules define a fragment: a component shorter than maxLengthM that has a node within
// maxSeparationM of a component over twice as long. A fragment is usually a mapping error or lies
// behind a blocked way. A component that matches no rule is a real island.
var fragmentRules = []struct{ maxLengthM, maxSeparationM float64 }{
	{maxLengthM: 1_000, maxSeparationM: SnapRadiusM},
	{maxLengthM: 5_000, maxSeparationM: 250},
	{maxLengthM: 50_000, maxSeparationM: 100},
}

// markFragments assigns snapFallback to the edges of fragments and to one-way edges between two
// components. components holds the strongly connected component of each node.
func (g *Graph) markFragments(layer *profileLayer, components []uint32) {
	getComponent := func(edge uint32) uint32 { return components[g.fromNodes[edge]] }
	isPreferred := func(edge uint32) bool { return layer.snapClasses[edge] == snapPreferred }
	preferredEdges := func(yield func(uint32) bool) {
		for edge := range uint32(g.CountEdges()) {
			if isPreferred(edge) && !yield(edge) {
				return
			}
		}
	}

	var points []polyline.Point
	lengthsM := map[uint32]float64{}
	for edge := range preferredEdges {
		if getComponent(edge) != components[g.toNodes[edge]] {
			layer.snapClasses[edge] = snapFallback
			continue
		}
		points = g.polylines.AppendPoints(points[:0], edge)
		lengthsM[getComponent(edge)] += polyline.MeasureLengthM(points)
	}

	isFragment := map[uint32]bool{}
	for edge := range preferredEdges {
		component := getComponent(edge)
		lengthM := lengthsM[component]
		isInLongerComponent := func(other uint32) bool { return isPreferred(other) && lengthsM[getComponent(other)] > 2*lengthM }
		for _, rule := range fragmentRules {
			if lengthM < rule.maxLengthM && !isFragment[component] {
				isFragment[component] = g.hasEdgeNearEnds(edge, rule.maxSeparationM, isInLongerComponent)
			}
		}
	}

	for edge := range preferredEdges {
		if isFragment[getComponent(edge)] {
			layer.snapClasses[edge] = snapFallback
		}
	}
}

// hasEdgeNearEnds reports whether filter accepts an edge within radiusM of either end of edge.
func (g *Graph) hasEdgeNearEnds(edge uint32, radiusM float64, filter func(edge uint32) bool) bool {
	points := g.polylines.AppendPoints(nil, edge)
	for _, end := range [...]polyline.Point{points[0], points[len(points)-1]} {
		if _, found := g.polylines.FindNearest(end.ToDegrees(), radiusM, filter); found {
			return true
		}
	}
	return false
}
