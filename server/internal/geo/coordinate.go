// Package geo provides coordinates, distances and bounding boxes on a spherical Earth.
package geo

import "math"

const (
	// EarthRadiusM is the IUGG mean radius. The app uses the same value.
	EarthRadiusM = 6_371_008.8
	// RadiansPerDegree converts degrees to radians.
	RadiansPerDegree = math.Pi / 180
	// MetersPerDegree is the length of one degree of latitude.
	MetersPerDegree = EarthRadiusM * RadiansPerDegree

	e7PerDegree = 1e7
)

// Coordinate is a WGS 84 position in degrees.
type Coordinate struct {
	Lat, Lon float64
}

// CoordinateE7 is a position in units of 1e-7 degrees, the precision of OpenStreetMap.
type CoordinateE7 struct {
	Lat, Lon int32
}

// ToE7 rounds c to the nearest 1e-7 degrees.
func (c Coordinate) ToE7() CoordinateE7 {
	return CoordinateE7{
		Lat: int32(math.Round(c.Lat * e7PerDegree)),
		Lon: int32(math.Round(c.Lon * e7PerDegree)),
	}
}

// ToDegrees converts c to degrees.
func (c CoordinateE7) ToDegrees() Coordinate {
	return Coordinate{Lat: float64(c.Lat) / e7PerDegree, Lon: float64(c.Lon) / e7PerDegree}
}

// DistanceM returns the haversine distance between from and to.
func DistanceM(from, to Coordinate) float64 {
	sinHalfLat := math.Sin((to.Lat - from.Lat) * RadiansPerDegree / 2)
	sinHalfLon := math.Sin((to.Lon - from.Lon) * RadiansPerDegree / 2)
	haversine := sinHalfLat*sinHalfLat +
		math.Cos(from.Lat*RadiansPerDegree)*math.Cos(to.Lat*RadiansPerDegree)*sinHalfLon*sinHalfLon
	return 2 * EarthRadiusM * math.Asin(math.Sqrt(min(haversine, 1)))
}
