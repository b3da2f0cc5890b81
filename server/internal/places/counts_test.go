package places_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wayside/server/internal/fixtures"
	"wayside/server/internal/osmimport"
	"wayside/server/internal/places"
)

var expectedCountsByExtract = map[string]map[places.Category]int{
	"andorra": {
		places.Water: 19, places.Grocery: 42, places.Food: 214, places.Toilet: 17, places.Fuel: 37, places.BikeShop: 8,
		places.Campsite: 9, places.Hut: 12, places.Hotel: 117, places.Viewpoint: 15, places.Castle: 2, places.Museum: 9,
	},
	"utrecht": {
		places.Water: 4, places.Grocery: 174, places.Food: 596, places.Toilet: 14, places.Fuel: 56, places.BikeShop: 49,
		places.Campsite: 2, places.Hotel: 59, places.Viewpoint: 4, places.Castle: 13, places.Museum: 18,
	},
	"north-bayreuth": {
		places.Grocery: 4, places.Food: 20, places.Fuel: 1,
		places.Campsite: 1, places.Hotel: 1, places.Viewpoint: 3, places.Castle: 1,
	},
}

func countPlaces(t *testing.T, path string) map[places.Category]int {
	t.Helper()
	extract, err := osmimport.Open(t.Context(), path, osmimport.DiscardProgress)
	require.NoError(t, err)
	extracted, err := places.ExtractPlaces(t.Context(), extract)
	require.NoError(t, err)
	return places.CountByCategory(extracted)
}

func TestPBFExtractsHaveTheReferenceCounts(t *testing.T) {
	t.Parallel()
	for name, expected := range expectedCountsByExtract {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expected, countPlaces(t, fixtures.ResolvePath(t, "osm/"+name+".osm.pbf")))
		})
	}
}

func TestXMLExtractHasTheReferenceCounts(t *testing.T) {
	t.Parallel()

	actual := countPlaces(t, fixtures.ResolveModuleExtract(t, "andorra-latest.osm.bz2"))

	assert.Equal(t, expectedCountsByExtract["andorra"], actual)
}
