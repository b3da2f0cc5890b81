package polyline

import (
	"math"

	"wayside/server/internal/geo"
)

// Most coordinates are close to a polyline, so the search starts with a small radius.
const (
	initialRadiusM     = 16
	radiusGrowthFactor = 4
)

// Projection is the point of one polyline that is nearest to a coordinate.
type Projection struct {
	PolylineID uint32
	// SegmentIndex is the index of the first point of the segment that contains Point.
	SegmentIndex int
	Point        Point
	DistanceM    float64
}

// FindNearest projects coordinate onto the nearest polyline within maxDistanceM that filter accepts.
func (x *Index) FindNearest(coordinate geo.Coordinate, maxDistanceM float64, filter func(id uint32) bool) (Projection, bool) {
	plane := tangentPlane{origin: coordinate, lonScale: math.Cos(coordinate.Lat * geo.RadiansPerDegree)}
	nearest := Projection{DistanceM: math.Inf(1)}
	var points []Point
	for radiusM := min(initialRadiusM, maxDistanceM); ; radiusM = min(radiusM*radiusGrowthFactor, maxDistanceM) {
		for id := range x.findCandidates(coordinate, radiusM) {
			if !filter(id) {
				continue
			}
			points = x.AppendPoints(points[:0], id)
			if projection := plane.projectOrigin(id, points); projection.DistanceM < nearest.DistanceM {
				nearest = projection
			}
		}
		if nearest.DistanceM <= radiusM {
			return nearest, true
		}
		if radiusM == maxDistanceM {
			return Projection{}, false
		}
	}
}

// tangentPlane is an equirectangular projection around origin, in degrees of latitude.
type tangentPlane struct {
	origin   geo.Coordinate
	lonScale float64
}

func (p tangentPlane) convertPoint(point Point) (x, y float64) {
	coordinate := point.ToDegrees()
	return wrapLongitude(coordinate.Lon-p.origin.Lon) * p.lonScale, coordinate.Lat - p.origin.Lat
}

func (p tangentPlane) projectOrigin(id uint32, points []Point) Projection {
	bestIndex, bestFraction, bestSquaredDistance := 0, 0.0, math.Inf(1)
	startX, startY := p.convertPoint(points[0])
	for index, end := range points[1:] {
		endX, endY := p.convertPoint(end)
		deltaX, deltaY := endX-startX, endY-startY
		fraction := 0.0
		if squaredLength := deltaX*deltaX + deltaY*deltaY; squaredLength > 0 {
			fraction = min(max(-(startX*deltaX+startY*deltaY)/squaredLength, 0), 1)
		}
		x, y := startX+fraction*deltaX, startY+fraction*deltaY
		if squaredDistance := x*x + y*y; squaredDistance < bestSquaredDistance {
			bestIndex, bestFraction, bestSquaredDistance = index, fraction, squaredDistance
		}
		startX, startY = endX, endY
	}
	return Projection{
		PolylineID:   id,
		SegmentIndex: bestIndex,
		Point:        interpolatePoint(points[bestIndex], points[bestIndex+1], bestFraction),
		DistanceM:    math.Sqrt(bestSquaredDistance) * geo.MetersPerDegree,
	}
}

func interpolatePoint(start, end Point, fraction float64) Point {
	from, to := start.ToDegrees(), end.ToDegrees()
	coordinate := geo.Coordinate{
		Lat: from.Lat + fraction*(to.Lat-from.Lat),
		Lon: wrapLongitude(from.Lon + fraction*wrapLongitude(to.Lon-from.Lon)),
	}
	point := Point{CoordinateE7: coordinate.ToE7(), ElevationDm: NoElevation}
	if start.ElevationDm != NoElevation && end.ElevationDm != NoElevation {
		point.ElevationDm = start.ElevationDm + int32(math.Round(fraction*float64(end.ElevationDm-start.ElevationDm)))
	}
	return point
}

// wrapLongitude maps degrees from [-540, 540] to [-180, 180].
func wrapLongitude(degrees float64) float64 {
	switch {
	case degrees > 180:
		return degrees - 360
	case degrees < -180:
		return degrees + 360
	default:
		return degrees
	}
}
