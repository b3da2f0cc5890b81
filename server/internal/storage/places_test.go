package storage_test

import (
	"math"
	"math/rand/v2"
	"slices"
	"strings"
	"testing"

	"github.com/paulmach/osm"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wayside/server/internal/geo"
	"wayside/server/internal/places"
	"wayside/server/internal/storage"
	"wayside/server/internal/storage/storagetest"
)

// originQuery finds the result of buildPlaces.
var originQuery = places.Query{RadiusM: 1000, Categories: places.ListCategories()}

// buildPlaces returns places at latitude 0 and longitude 0 that cycle through the categories.
func buildPlaces(count int) []places.Place {
	categories := places.ListCategories()
	built := make([]places.Place, count)
	for index := range built {
		built[index] = places.Place{Category: categories[index%len(categories)], OSMType: osm.TypeNode, OSMID: int64(index)}
	}
	return built
}

func createDatabaseWith(t *testing.T, data storage.Import) storagetest.Database {
	t.Helper()
	database := storagetest.CreateDatabase(t)
	require.NoError(t, database.Store.ReplaceDatasets(t.Context(), data))
	return database
}

func findPlaces(t *testing.T, store *storage.Store, query places.Query) []places.Place {
	t.Helper()
	found, err := store.FindPlaces(t.Context(), query)
	require.NoError(t, err)
	return found
}

func listSortedIDs(allPlaces []places.Place) []int64 {
	ids := make([]int64, len(allPlaces))
	for index, place := range allPlaces {
		ids[index] = place.OSMID
	}
	slices.Sort(ids)
	return ids
}

func TestFindPlacesReturnsEveryField(t *testing.T) {
	t.Parallel()
	expected := []places.Place{{
		Category:   places.BikeShop,
		OSMType:    osm.TypeRelation,
		OSMID:      12_345_678_901,
		Coordinate: geo.CoordinateE7{Lat: -1234, Lon: 5678},
		Name:       `L'Òs \ "自転車" 🚲?`,
		Hours:      "Mo-Fr 09:00-18:00; PH off",
	}}
	database := createDatabaseWith(t, storage.Import{Places: expected})

	assert.Equal(t, expected, findPlaces(t, database.Store, originQuery))
}

func TestTextOfTheMaximumLengthIsStored(t *testing.T) {
	t.Parallel()
	text := strings.Repeat("🚲", places.MaxTextLength)
	expected := []places.Place{{Category: places.Hut, OSMType: osm.TypeNode, Name: text, Hours: text}}
	database := createDatabaseWith(t, storage.Import{Places: expected})

	assert.Equal(t, expected, findPlaces(t, database.Store, originQuery))
}

func TestFindPlacesReturnsNothingWithoutAMatch(t *testing.T) {
	t.Parallel()
	database := createDatabaseWith(t, storage.Import{})

	assert.Empty(t, findPlaces(t, database.Store, originQuery))
}

func TestFindPlacesIgnoresRepeatedCategories(t *testing.T) {
	t.Parallel()
	categoryCount := len(places.ListCategories())
	database := createDatabaseWith(t, storage.Import{Places: buildPlaces(categoryCount)})
	query := places.Query{RadiusM: 1000, Categories: slices.Repeat([]places.Category{places.Water}, categoryCount)}

	assert.Len(t, findPlaces(t, database.Store, query), 1)
}

func TestFindPlacesDoesNotTruncate(t *testing.T) {
	t.Parallel()
	database := createDatabaseWith(t, storage.Import{Places: buildPlaces(20_001)})

	assert.Len(t, findPlaces(t, database.Store, originQuery), 20_001)
}

func TestFindPlacesEqualsBruteForce(t *testing.T) {
	t.Parallel()
	for _, region := range []struct {
		name      string
		center    geo.Coordinate
		lonSpread float64
	}{
		{"Utrecht", geo.Coordinate{Lat: 52.09, Lon: 5.12}, 0.2},
		{"equator and prime meridian", geo.Coordinate{}, 0.1},
		{"antimeridian", geo.Coordinate{Lat: -16.8, Lon: 180}, 0.1},
		{"north pole", geo.Coordinate{Lat: 89.95}, 360},
		{"south pole", geo.Coordinate{Lat: -89.95}, 360},
	} {
		t.Run(region.name, func(t *testing.T) {
			random := rand.New(rand.NewPCG(1, 2))
			drawCoordinate := func() geo.Coordinate {
				return geo.Coordinate{
					Lat: region.center.Lat + (random.Float64()-0.5)*0.1,
					Lon: math.Remainder(region.center.Lon+(random.Float64()-0.5)*region.lonSpread, 360),
				}
			}
			allPlaces := buildPlaces(2000)
			for index := range allPlaces {
				allPlaces[index].Coordinate = drawCoordinate().ToE7()
			}
			database := createDatabaseWith(t, storage.Import{Places: allPlaces})

			for range 100 {
				query := places.Query{
					Center:     drawCoordinate(),
					RadiusM:    random.Float64() * 6000,
					Categories: places.ListCategories()[random.IntN(12):],
				}
				expected := slices.DeleteFunc(slices.Clone(allPlaces), func(place places.Place) bool {
					return geo.DistanceM(query.Center, place.Coordinate.ToDegrees()) > query.RadiusM ||
						!slices.Contains(query.Categories, place.Category)
				})

				require.Equal(t, listSortedIDs(expected), listSortedIDs(findPlaces(t, database.Store, query)), "%+v", query)
			}
		})
	}
}

func TestFindPlacesFailsBeforeTheFirstMigration(t *testing.T) {
	t.Parallel()

	_, err := storagetest.CreateEmptyDatabase(t).Store.FindPlaces(t.Context(), originQuery)

	assert.ErrorIs(t, err, storage.ErrPendingMigrations)
}

func TestFindPlacesFailsBeforeTheFirstImport(t *testing.T) {
	t.Parallel()

	_, err := storagetest.CreateDatabase(t).Store.FindPlaces(t.Context(), originQuery)

	assert.ErrorIs(t, err, storage.ErrNoDataset)
}

func TestFindPlacesFailsAfterTheDatasetsAreLost(t *testing.T) {
	t.Parallel()
	database := createDatabaseWith(t, storage.Import{Places: buildPlaces(1)})
	require.Len(t, findPlaces(t, database.Store, originQuery), 1)
	_, err := database.SQL.ExecContext(t.Context(), "DELETE FROM active_datasets")
	require.NoError(t, err)

	_, err = database.Store.FindPlaces(t.Context(), originQuery)

	assert.ErrorIs(t, err, storage.ErrNoDataset)
}

func TestFindPlacesFailsOnlyDuringAnOutage(t *testing.T) {
	t.Parallel()
	for name, mode := range map[string]storagetest.ProxyMode{
		"closed connections": storagetest.Disconnect,
		"network partition":  storagetest.Drop,
	} {
		t.Run(name, func(t *testing.T) {
			proxy := storagetest.StartProxy(t, createDatabaseWith(t, storage.Import{Places: buildPlaces(1)}).DSN)
			store := storagetest.OpenStore(t, proxy.DSN)
			require.Len(t, findPlaces(t, store, originQuery), 1)

			proxy.SetMode(mode)
			_, err := store.FindPlaces(t.Context(), originQuery)
			proxy.SetMode(storagetest.Forward)

			require.ErrorIs(t, err, storage.ErrUnavailable)
			assert.Len(t, findPlaces(t, store, originQuery), 1)
		})
	}
}
