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
	route := Route{Line: make([]Point, len(line))}
	distancesM := make([]float64, len(line))
	for index, point := range line {
		if index > 0 {
			route.DistanceM += polyline.MeasureLengthM(line[index-1 : index+1])
			distancesM[index] = route.DistanceM
		}
		route.Line[index].Coordinate = point.ToDegrees()
		if point.ElevationDm != polyline.NoElevation {
			route.Line[index].ElevationM, route.Line[index].HasElevation = float64(point.ElevationDm)/10, true
		}
	}
	smoothElevations(route.Line, distancesM)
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
		buffer = appendDegrees(append(buffer, '['), point.Lat)
		buffer = appendDegrees(append(buffer, ','), point.Lon)
		buffer = appendElevation(append(buffer, ','), point)
		buffer = append(buffer, ']')
	}
	buffer = strconv.AppendFloat(append(buffer, `],"distanceM":`...), r.DistanceM, 'f', -1, 64)
	return append(buffer, '}')
}

func appendDegrees(buffer []byte, degrees float64) []byte {
	buffer, fraction := appendWholePart(buffer, degrees, 1e7)
	return append(buffer, '.',
		formatLastDigit(fraction/1e6), formatLastDigit(fraction/1e5), formatLastDigit(fraction/1e4), formatLastDigit(fraction/1e3),
		formatLastDigit(fraction/100), formatLastDigit(fraction/10), formatLastDigit(fraction))
}

func appendElevation(buffer []byte, point Point) []byte {
	if !point.HasElevation {
		return append(buffer, "null"...)
	}
	buffer, fraction := appendWholePart(buffer, point.ElevationM, 10)
	return append(buffer, '.', formatLastDigit(fraction))
}

// appendWholePart appends the sign and whole part of value. fraction is the rest, in units of 1/scale.
func appendWholePart(buffer []byte, value float64, scale uint32) (extended []byte, fraction uint32) {
	if value < 0 {
		buffer = append(buffer, '-')
	}
	scaled := uint32(math.Abs(value)*float64(scale) + 0.5)
	return strconv.AppendUint(buffer, uint64(scaled/scale), 10), scaled % scale
}

func formatLastDigit(value uint32) byte {
	return '0' + byte(value%10)
}
