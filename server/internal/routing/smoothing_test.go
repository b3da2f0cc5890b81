package routing

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSmoothElevations(t *testing.T) {
	t.Parallel()
	const unknown = -1
	testCases := map[string]struct{ distancesM, elevationsM, expected []float64 }{
		"keeps an even slope between unevenly spaced points": {
			[]float64{0, 10, 20, 500, 1000}, []float64{0, 1, 2, 50, 100}, []float64{0, 1, 2, 50, 100},
		},
		"spreads a short spike over the window": {
			[]float64{0, 450, 500, 550, 1000}, []float64{100, 100, 130, 100, 100}, []float64{100, 105, 105, 105, 100},
		},
		"lowers the top of a long climb only slightly": {
			[]float64{0, 5000, 10_000}, []float64{0, 500, 0}, []float64{0, 492.5, 0},
		},
		"does not average across a point without elevation": {
			[]float64{0, 10, 20, 30, 40}, []float64{100, 100, 100, unknown, 900}, []float64{100, 100, 100, unknown, 900},
		},
		"accepts repeated points": {
			[]float64{0, 0, 200, 200, 400, 400}, []float64{0, 0, 20, 20, 40, 40}, []float64{0, 0, 20, 20, 40, 40},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			line := make([]Point, len(testCase.elevationsM))
			for index, elevationM := range testCase.elevationsM {
				line[index] = Point{ElevationM: elevationM, HasElevation: elevationM != unknown}
			}

			smoothElevations(line, testCase.distancesM)

			actual := make([]float64, len(line))
			for index, point := range line {
				actual[index] = point.ElevationM
			}
			assert.InDeltaSlice(t, testCase.expected, actual, 0.01)
		})
	}
}
