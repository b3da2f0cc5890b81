package geo_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"wayside/server/internal/fixtures"
	"wayside/server/internal/geo"
)

func TestDistanceMatchesTheVectorsThatTheAppUses(t *testing.T) {
	t.Parallel()
	type vector struct {
		Name      string
		From, To  [2]float64
		DistanceM float64
	}
	for _, vector := range fixtures.ReadJSON[[]vector](t, "testdata/distance-vectors.json") {
		t.Run(vector.Name, func(t *testing.T) {
			from := geo.Coordinate{Lat: vector.From[0], Lon: vector.From[1]}
			to := geo.Coordinate{Lat: vector.To[0], Lon: vector.To[1]}

			assert.InDelta(t, vector.DistanceM, geo.DistanceM(from, to), 0.001)
		})
	}
}

func TestE7RoundTripsThroughDegrees(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		expected := geo.CoordinateE7{
			Lat: rapid.Int32Range(-9e8, 9e8).Draw(t, "lat"),
			Lon: rapid.Int32Range(-18e8, 18e8).Draw(t, "lon"),
		}

		assert.Equal(t, expected, expected.ToDegrees().ToE7())
	})
}

func TestCoverCircleContainsEveryCoordinateWithinTheRadius(t *testing.T) {
	t.Parallel()
	coordinates := rapid.Custom(func(t *rapid.T) geo.Coordinate {
		return geo.Coordinate{
			Lat: rapid.Float64Range(-90, 90).Draw(t, "lat"),
			Lon: rapid.Float64Range(-180, 180).Draw(t, "lon"),
		}
	})
	rapid.Check(t, func(t *rapid.T) {
		center, coordinate := coordinates.Draw(t, "center"), coordinates.Draw(t, "coordinate")

		boundsList := geo.CoverCircle(center, geo.DistanceM(center, coordinate)+1)

		assert.True(t, slices.ContainsFunc(boundsList, func(bounds geo.Bounds) bool { return bounds.Contains(coordinate) }))
	})
}

func TestCoverCircleSplitsAtTheAntimeridian(t *testing.T) {
	t.Parallel()

	assert.Len(t, geo.CoverCircle(geo.Coordinate{Lat: -16.8, Lon: 179.999}, 1000), 2)
}
