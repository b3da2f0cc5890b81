package routing

import (
	"math"
	"slices"

	"wayside/server/internal/geo"
	"wayside/server/internal/routing/contraction"
	"wayside/server/internal/routing/polyline"
)

const (
	// SnapRadiusM is the largest distance between a point and the edge to which it snaps.
	SnapRadiusM = 1_000
	// coverageRadiusM is the distance from every edge at which a point is outside the imported area
	// even within its bounds, because an extract is rarely a rectangle.
	coverageRadiusM = 15_000
	// vertexToleranceM is the distance within which a snapped point moves onto a vertex. A rounded
	// junction coordinate could otherwise land just inside a one-way edge and force a loop.
	vertexToleranceM = 0.5
	// roundingToleranceM exceeds the error of rounding to 1e-7 degrees. A point this close to an edge
	// stays where it is, so the end of a route snaps to itself.
	roundingToleranceM = 0.01
)

// Values of profileLayer.snapClasses.
const (
	snapNever     uint8 = iota // A ferry, or an edge that the profile cannot use.
	snapFallback               // Used only if no snapPreferred edge is within SnapRadiusM.
	snapPreferred              // An edge of the main network or of a real island.
)

// Indexes of the two ends of an edge.
const (
	fromEnd = iota
	toEnd
)

// snappedPoint is a point on an edge.
type snappedPoint struct {
	edge uint32
	// edgePoints is the geometry of edge, and point lies between edgePoints[segmentIndex] and the next.
	edgePoints   []polyline.Point
	segmentIndex int
	point        polyline.Point
	// fraction is the part of the edge's length that lies before point.
	fraction float64
}

// snapCoordinate depends on no other point of the request, so legs requested separately meet exactly.
func (g *Graph) snapCoordinate(layer *profileLayer, coordinate geo.Coordinate) (snappedPoint, error) {
	for _, snapClass := range [...]uint8{snapPreferred, snapFallback} {
		hasSnapClass := func(edge uint32) bool { return layer.snapClasses[edge] == snapClass }
		if projection, found := g.polylines.FindNearest(coordinate, SnapRadiusM, hasSnapClass); found {
			if projection.DistanceM < roundingToleranceM {
				projection.Point.CoordinateE7 = coordinate.ToE7()
			}
			return newSnappedPoint(projection, g.polylines.AppendPoints(nil, projection.PolylineID)), nil
		}
	}
	if g.coversCoordinate(coordinate) {
		return snappedPoint{}, ErrNoPathNearby
	}
	return snappedPoint{}, ErrOutsideCoverage
}

func (g *Graph) coversCoordinate(coordinate geo.Coordinate) bool {
	if !g.bounds.Contains(coordinate) {
		return false
	}
	_, found := g.polylines.FindNearest(coordinate, coverageRadiusM, func(uint32) bool { return true })
	return found
}

func newSnappedPoint(projection polyline.Projection, edgePoints []polyline.Point) snappedPoint {
	snapped := snappedPoint{
		edge:         projection.PolylineID,
		edgePoints:   edgePoints,
		segmentIndex: projection.SegmentIndex,
		point:        projection.Point,
	}
	nearestDistanceM := vertexToleranceM
	for _, vertex := range edgePoints[snapped.segmentIndex : snapped.segmentIndex+2] {
		if distanceM := geo.DistanceM(vertex.ToDegrees(), projection.Point.ToDegrees()); distanceM < nearestDistanceM {
			snapped.point, nearestDistanceM = vertex, distanceM
		}
	}
	if beforeM := polyline.MeasureLengthM(snapped.traceToEnd(fromEnd)); beforeM > 0 {
		snapped.fraction = beforeM / (beforeM + polyline.MeasureLengthM(snapped.traceToEnd(toEnd)))
	}
	return snapped
}

// traceToEnd returns the geometry from the snapped point to fromEnd or toEnd of its edge.
func (s snappedPoint) traceToEnd(end int) []polyline.Point {
	if end == toEnd {
		return slices.Concat([]polyline.Point{s.point}, s.edgePoints[s.segmentIndex+1:])
	}
	return reversePoints(slices.Concat(s.edgePoints[:s.segmentIndex+1], []polyline.Point{s.point}))
}

// traceToPoint returns the geometry from the snapped point to another on the same edge.
func (s snappedPoint) traceToPoint(other snappedPoint) []polyline.Point {
	if s.segmentIndex > other.segmentIndex {
		return reversePoints(other.traceToPoint(s))
	}
	return slices.Concat([]polyline.Point{s.point}, s.edgePoints[s.segmentIndex+1:other.segmentIndex+1], []polyline.Point{other.point})
}

// reversePoints reverses points in place and returns them.
func reversePoints(points []polyline.Point) []polyline.Point {
	slices.Reverse(points)
	return points
}

// computePartialWeight returns the weight of moving along edge between two fractions of its length.
func (l *profileLayer) computePartialWeight(edge uint32, startFraction, endFraction float64) uint32 {
	weight := l.forwardWeights[edge]
	if endFraction < startFraction {
		weight = l.backwardWeights[edge]
	}
	if weight == contraction.InfiniteWeight && startFraction != endFraction {
		return contraction.InfiniteWeight
	}
	return uint32(math.Round(float64(weight) * math.Abs(endFraction-startFraction)))
}
