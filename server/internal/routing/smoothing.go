package routing

import "math"

// SRTM cells are 30 to 90 m wide, so a road in a narrow valley samples the slopes beside it.
// Without smoothing, that adds about 40% to the ascent of a ride through Andorra.
const smoothingRadiusM = 150

// smoothElevations replaces each elevation with the mean within smoothingRadiusM along line.
// distancesM holds the distance of each point from the start.
func smoothElevations(line []Point, distancesM []float64) {
	startIndex := 0
	for index := 0; index <= len(line); index++ {
		if index == len(line) || !line[index].HasElevation {
			smoothSpan(line[startIndex:index], distancesM[startIndex:index])
			startIndex = index + 1
		}
	}
}

// smoothSpan narrows the window towards the ends of span, so that they keep their elevations.
func smoothSpan(span []Point, distancesM []float64) {
	if len(span) < 3 {
		return
	}
	elevationsM := make([]float64, len(span))
	for index, point := range span {
		elevationsM[index] = point.ElevationM
	}
	windowStart := elevationIntegral{distancesM: distancesM, elevationsM: elevationsM}
	windowEnd := windowStart

	for index, distanceM := range distancesM {
		radiusM := min(smoothingRadiusM, distanceM-distancesM[0], distancesM[len(span)-1]-distanceM)
		if radiusM >= 1 {
			areaM2 := windowEnd.integrateTo(distanceM+radiusM) - windowStart.integrateTo(distanceM-radiusM)
			span[index].ElevationM = math.Round(10*areaM2/(2*radiusM)) / 10
		}
	}
}

// elevationIntegral is the area under an elevation profile, accumulated up to the point at index.
type elevationIntegral struct {
	distancesM, elevationsM []float64
	index                   int
	areaM2                  float64
}

// integrateTo returns the area from the start to endM. endM must not decrease between calls.
func (e *elevationIntegral) integrateTo(endM float64) float64 {
	for ; e.index+1 < len(e.distancesM); e.index++ {
		lengthM := e.distancesM[e.index+1] - e.distancesM[e.index]
		elevationM, riseM := e.elevationsM[e.index], e.elevationsM[e.index+1]-e.elevationsM[e.index]
		if coveredM := max(0, endM-e.distancesM[e.index]); coveredM < lengthM {
			return e.areaM2 + coveredM*(elevationM+riseM*coveredM/lengthM/2)
		}
		e.areaM2 += lengthM * (elevationM + riseM/2)
	}
	return e.areaM2
}
