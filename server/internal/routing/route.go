package routing

import (
	"math"
	"slices"
	"strconv"

	"wayside/server/internal/geo"
	"wayside/server/internal/routing/polyline"
)

// Point is a vertex of a route. Its coordinate is a multiple of 1e-7 degrees, and ElevationM of 0.1 m.
type Point struct {
	geo.Coordinate
	ElevationM   float64
	HasElevation bool
}

// Route is the result of FindRoute. Line has at least two points, and DistanceM is its haversine sum.
type Route struct {
	Line      []Point
	DistanceM float64
}

func newRoute(line []polyline.Point) Route {
	if len(line) == 1 {
		line = append(line, line[0])
	}
	route := Route{Line: make([]Point, len(line)), DistanceM: polyline.MeasureLengthM(line)}
	for index, point := range line {
		route.Line[index].Coordinate = point.ToDegrees()
		if point.ElevationDm != polyline.NoElevation {
			route.Line[index].ElevationM, route.Line[index].HasElevation = float64(point.ElevationDm)/10, true
		}
	}
	return route
}

// AppendJSON appends the route as {"line":[[lat,lon,ele],...],"distanceM":...}, where ele may be
// null. Formatting through integers is several times faster than encoding/json.
func (r Route) AppendJSON(buffer []byte) []byte {
	const maxPointSizeBytes = len("[-12.1234567,-123.1234567,1234.5],")
	buffer = slices.Grow(buffer, (len(r.Line)+2)*maxPointSizeBytes)
	buffer = append(buffer, `{"line":[`...)
	for index, point := range r.Line {
		if index > 0 {
			buffer = append(buffer, ',')
		}
		buffer = appendDecimal(append(buffer, '['), point.Lat, 1e7)
		buffer = appendDecimal(append(buffer, ','), point.Lon, 1e7)
		if point.HasElevation {
			buffer = appendDecimal(append(buffer, ','), point.ElevationM, 10)
		} else {
			buffer = append(buffer, ",null"...)
		}
		buffer = append(buffer, ']')
	}
	buffer = strconv.AppendFloat(append(buffer, `],"distanceM":`...), r.DistanceM, 'f', -1, 64)
	return append(buffer, '}')
}

// appendDecimal appends value rounded to a multiple of 1/scale, where scale is a power of ten.
func appendDecimal(buffer []byte, value float64, scale uint32) []byte {
	if value < 0 {
		buffer = append(buffer, '-')
	}
	scaled := uint32(math.Round(math.Abs(value) * float64(scale)))
	buffer = strconv.AppendUint(buffer, uint64(scaled/scale), 10)
	// Adding scale pads the fraction with zeros, behind a leading 1 that the decimal point replaces.
	decimalPointIndex := len(buffer)
	buffer = strconv.AppendUint(buffer, uint64(scale+scaled%scale), 10)
	buffer[decimalPointIndex] = '.'
	return buffer
}
