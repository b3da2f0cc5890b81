package routing_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"wayside/server/internal/geo"
	"wayside/server/internal/routing"
)

func TestAppendJSONWritesNullForAMissingElevation(t *testing.T) {
	t.Parallel()
	route := routing.Route{DistanceM: 12.5, Line: []routing.Point{
		{Coordinate: geo.Coordinate{Lat: 42.5, Lon: -0.0000001}},
		{Coordinate: geo.Coordinate{Lat: -90, Lon: 180}, HasElevation: true},
	}}

	actual := route.AppendJSON(nil)

	assert.JSONEq(t, `{"line":[[42.5,-0.0000001,null],[-90,180,0]],"distanceM":12.5}`, string(actual))
}

func TestAppendJSONPreservesEveryNumberExactly(t *testing.T) {
	t.Parallel()
	type responseBody struct {
		Line      [][3]float64
		DistanceM float64
	}
	rapid.Check(t, func(t *rapid.T) {
		coordinate := geo.CoordinateE7{
			Lat: rapid.Int32Range(-90e7, 90e7).Draw(t, "lat"),
			Lon: rapid.Int32Range(-180e7, 180e7).Draw(t, "lon"),
		}.ToDegrees()
		elevationM := float64(rapid.IntRange(-5_000, 90_000).Draw(t, "elevationDm")) / 10
		route := routing.Route{
			Line:      []routing.Point{{Coordinate: coordinate, ElevationM: elevationM, HasElevation: true}},
			DistanceM: rapid.Float64Range(0, 1e8).Draw(t, "distanceM"),
		}
		expected := responseBody{Line: [][3]float64{{coordinate.Lat, coordinate.Lon, elevationM}}, DistanceM: route.DistanceM}

		var actual responseBody
		require.NoError(t, json.Unmarshal(route.AppendJSON(nil), &actual))

		require.Equal(t, expected, actual)
	})
}
