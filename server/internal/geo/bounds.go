package geo

import "math"

// Bounds is a bounding box that includes its edges and does not cross the antimeridian.
type Bounds struct {
	Min, Max Coordinate
}

// EmptyBounds returns the bounds that contain no coordinate, as the initial value for Extend.
func EmptyBounds() Bounds {
	return Bounds{
		Min: Coordinate{Lat: math.Inf(1), Lon: math.Inf(1)},
		Max: Coordinate{Lat: math.Inf(-1), Lon: math.Inf(-1)},
	}
}

// CoverCircle returns bounds that together contain every coordinate within radiusM of center: two
// if the circle crosses the antimeridian, otherwise one.
func CoverCircle(center Coordinate, radiusM float64) []Bounds {
	latDelta := radiusM / MetersPerDegree
	south, north := max(center.Lat-latDelta, -90), min(center.Lat+latDelta, 90)
	buildBounds := func(west, east float64) Bounds {
		return Bounds{Min: Coordinate{Lat: south, Lon: west}, Max: Coordinate{Lat: north, Lon: east}}
	}
	if south == -90 || north == 90 {
		return []Bounds{buildBounds(-180, 180)}
	}

	sinLonDelta := math.Sin(radiusM/EarthRadiusM) / math.Cos(center.Lat*RadiansPerDegree)
	lonDelta := math.Asin(min(sinLonDelta, 1)) / RadiansPerDegree
	west, east := center.Lon-lonDelta, center.Lon+lonDelta
	switch {
	case west < -180:
		return []Bounds{buildBounds(-180, east), buildBounds(west+360, 180)}
	case east > 180:
		return []Bounds{buildBounds(-180, east-360), buildBounds(west, 180)}
	default:
		return []Bounds{buildBounds(west, east)}
	}
}

// IsEmpty reports whether b contains no coordinate.
func (b Bounds) IsEmpty() bool {
	return b.Min.Lat > b.Max.Lat
}

// Extend returns the smallest bounds that contain b and coordinate.
func (b Bounds) Extend(coordinate Coordinate) Bounds {
	return Bounds{
		Min: Coordinate{Lat: min(b.Min.Lat, coordinate.Lat), Lon: min(b.Min.Lon, coordinate.Lon)},
		Max: Coordinate{Lat: max(b.Max.Lat, coordinate.Lat), Lon: max(b.Max.Lon, coordinate.Lon)},
	}
}

// Contains reports whether coordinate is inside b or on its edge.
func (b Bounds) Contains(coordinate Coordinate) bool {
	return coordinate.Lat >= b.Min.Lat && coordinate.Lat <= b.Max.Lat &&
		coordinate.Lon >= b.Min.Lon && coordinate.Lon <= b.Max.Lon
}

// Center returns the midpoint of b in latitude and longitude.
func (b Bounds) Center() Coordinate {
	return Coordinate{Lat: (b.Min.Lat + b.Max.Lat) / 2, Lon: (b.Min.Lon + b.Max.Lon) / 2}
}
