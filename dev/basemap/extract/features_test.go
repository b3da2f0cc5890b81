package main

import (
	"io"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
)

var (
	testPoint   = orb.Point{1.5, 42.5}
	testLine    = orb.LineString{{1.5, 42.5}, {1.6, 42.5}}
	testPolygon = orb.Polygon{{{1.5, 42.5}, {1.6, 42.5}, {1.6, 42.6}, {1.5, 42.5}}}
)

func TestBuildFeaturesSelectsLayers(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		geometry       orb.Geometry
		tags           map[string]string
		expectedLayers []any
	}{
		"unnamed road": {testLine, map[string]string{"highway": "primary"}, []any{"transportation"}},
		"named road": {
			testLine, map[string]string{"highway": "primary", "name": "CG-2"},
			[]any{"transportation", "transportation_name"},
		},
		"building of any type":     {testPolygon, map[string]string{"building": "barn"}, []any{"building"}},
		"building=no":              {testPolygon, map[string]string{"building": "no"}, nil},
		"forest mapped as a point": {testPoint, map[string]string{"natural": "wood", "name": "Bosc"}, nil},
		"unnamed village":          {testPoint, map[string]string{"place": "village"}, nil},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			var actualLayers []any
			for _, feature := range buildFeatures(testCase.geometry, testCase.tags) {
				actualLayers = append(actualLayers, feature.Properties["layer"])
			}

			assert.Equal(t, testCase.expectedLayers, actualLayers)
		})
	}
}

func TestBuildFeaturesOmitsUnparsableElevation(t *testing.T) {
	t.Parallel()

	actual := buildFeatures(testPoint, map[string]string{"natural": "peak", "name": "Pic", "ele": "high"})

	assert.NotContains(t, actual[0].Properties, "ele")
}

func TestConvertExtractRejectsUnknownFileExtension(t *testing.T) {
	t.Parallel()

	err := convertExtract(t.Context(), "go.mod", io.Discard)

	assert.ErrorContains(t, err, "must end in .pbf")
}
