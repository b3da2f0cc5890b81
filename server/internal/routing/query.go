package routing

import (
	"context"
	"fmt"
	"slices"

	"wayside/server/internal/geo"
	"wayside/server/internal/routing/contraction"
	"wayside/server/internal/routing/polyline"
)

// MaxLinePointCount bounds the memory of one request. A 1,500 km route has up to 150,000 points.
const MaxLinePointCount = 300_000

// typicalLinePointCount is the size of a day hike in the mountains.
const typicalLinePointCount = 2048

// FindRoute snaps each of points to the nearest edge that profile can use and returns the route of
// least weight through them in order. A point that cannot be routed gives a *PointError.
func (g *Graph) FindRoute(ctx context.Context, profile Profile, points []geo.Coordinate) (Route, error) {
	profileIndex := slices.Index(Profiles[:], profile)
	if profileIndex < 0 {
		return Route{}, fmt.Errorf("routing: profile must be one of %q, got %q", Profiles, profile)
	}
	if len(points) < 2 {
		return Route{}, fmt.Errorf("routing: points must have at least 2 items, got %d", len(points))
	}
	layer := &g.layers[profileIndex]

	snappedPoints := make([]snappedPoint, len(points))
	for index, coordinate := range points {
		var err error
		if snappedPoints[index], err = g.snapCoordinate(layer, coordinate); err != nil {
			return Route{}, &PointError{Index: index, Err: err}
		}
	}

	line := make([]polyline.Point, 0, typicalLinePointCount)
	for index := 1; index < len(points); index++ {
		if err := ctx.Err(); err != nil {
			return Route{}, err
		}
		var isConnected bool
		if line, isConnected = g.appendLeg(line, layer, snappedPoints[index-1], snappedPoints[index]); !isConnected {
			return Route{}, &PointError{Index: index, Err: ErrNotConnected}
		}
		if len(line) > MaxLinePointCount {
			return Route{}, ErrRouteTooLong
		}
	}
	return newRoute(line), nil
}

// appendLeg appends the geometry of the best path from source to target, if one exists.
func (g *Graph) appendLeg(line []polyline.Point, layer *profileLayer, source, target snappedPoint) ([]polyline.Point, bool) {
	path, hasPath := layer.hierarchy.FindPath(
		[]contraction.Endpoint{
			fromEnd: {Node: g.fromNodes[source.edge], Weight: layer.computePartialWeight(source.edge, source.fraction, 0)},
			toEnd:   {Node: g.toNodes[source.edge], Weight: layer.computePartialWeight(source.edge, source.fraction, 1)},
		},
		[]contraction.Endpoint{
			fromEnd: {Node: g.fromNodes[target.edge], Weight: layer.computePartialWeight(target.edge, 0, target.fraction)},
			toEnd:   {Node: g.toNodes[target.edge], Weight: layer.computePartialWeight(target.edge, 1, target.fraction)},
		},
	)
	if source.edge == target.edge {
		// The path that stays within the edge passes no node, so the hierarchy cannot find it.
		directWeight := layer.computePartialWeight(source.edge, source.fraction, target.fraction)
		if directWeight != contraction.InfiniteWeight && (!hasPath || directWeight <= path.Weight) {
			return joinPoints(line, source.traceToPoint(target)), true
		}
	}
	if !hasPath {
		return line, false
	}

	line = joinPoints(line, source.traceToEnd(path.SourceIndex))
	var edgePoints []polyline.Point
	for _, step := range path.Steps {
		edgePoints = g.polylines.AppendPoints(edgePoints[:0], step.Edge)
		if step.FromNode != g.fromNodes[step.Edge] {
			slices.Reverse(edgePoints)
		}
		line = joinPoints(line, edgePoints)
	}
	return joinPoints(line, reversePoints(target.traceToEnd(path.TargetIndex))), true
}

// joinPoints appends points to line, except those that repeat the previous coordinate.
func joinPoints(line, points []polyline.Point) []polyline.Point {
	for _, point := range points {
		if len(line) == 0 || point.CoordinateE7 != line[len(line)-1].CoordinateE7 {
			line = append(line, point)
		}
	}
	return line
}
