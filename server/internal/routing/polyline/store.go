// Package polyline stores the geometry of graph edges compactly and finds the edge nearest to a
// coordinate.
package polyline

import (
	"encoding/binary"
	"math"

	"wayside/server/internal/geo"
)

// NoElevation is the ElevationDm of a point whose elevation is unknown.
const NoElevation = math.MinInt32

// Point is a vertex of a polyline.
type Point struct {
	geo.CoordinateE7
	ElevationDm int32
}

// MeasureLengthM returns the haversine sum of points.
func MeasureLengthM(points []Point) float64 {
	lengthM := 0.0
	for index := 1; index < len(points); index++ {
		lengthM += measureSegmentM(points[index-1].ToDegrees(), points[index].ToDegrees())
	}
	return lengthM
}

// measureSegmentM uses the small-angle form of the haversine formula for a short segment. It agrees
// with geo.DistanceM to 0.1 micrometres and needs one trigonometric call instead of five.
func measureSegmentM(from, to geo.Coordinate) float64 {
	const maxSmallAngleDegrees = 0.001
	latDelta, lonDelta := to.Lat-from.Lat, to.Lon-from.Lon
	if math.Abs(latDelta)+math.Abs(lonDelta) > maxSmallAngleDegrees {
		return geo.DistanceM(from, to)
	}
	lonDelta *= math.Cos((from.Lat + latDelta/2) * geo.RadiansPerDegree)
	return math.Sqrt(latDelta*latDelta+lonDelta*lonDelta) * geo.MetersPerDegree
}

// Store is a list of polylines. Each point is three varints that hold its difference from the
// previous point, so a point takes about 5 bytes. Differences wrap around, as int32 does.
type Store struct {
	endOffsets []uint64
	encoded    []byte
}

// ListArrays returns pointers to the slices that hold the store's state, for serialization.
func (s *Store) ListArrays() []any {
	return []any{&s.endOffsets, &s.encoded}
}

// Len returns the number of polylines.
func (s *Store) Len() int {
	return len(s.endOffsets)
}

// AddPolyline stores points under the id Len().
func (s *Store) AddPolyline(points []Point) {
	var previous Point
	for _, point := range points {
		s.encoded = binary.AppendVarint(s.encoded, int64(point.Lat-previous.Lat))
		s.encoded = binary.AppendVarint(s.encoded, int64(point.Lon-previous.Lon))
		s.encoded = binary.AppendVarint(s.encoded, int64(point.ElevationDm-previous.ElevationDm))
		previous = point
	}
	s.endOffsets = append(s.endOffsets, uint64(len(s.encoded)))
}

// AppendPoints appends the points of polyline id to points.
func (s *Store) AppendPoints(points []Point, id uint32) []Point {
	remaining := s.encoded[:s.endOffsets[id]]
	if id > 0 {
		remaining = remaining[s.endOffsets[id-1]:]
	}
	readDifference := func() int32 {
		difference, sizeBytes := binary.Varint(remaining)
		remaining = remaining[sizeBytes:]
		return int32(difference)
	}
	var point Point
	for len(remaining) > 0 {
		point.Lat += readDifference()
		point.Lon += readDifference()
		point.ElevationDm += readDifference()
		points = append(points, point)
	}
	return points
}
