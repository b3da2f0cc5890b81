package country_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wayside/server/internal/country"
	"wayside/server/internal/fixtures"
	"wayside/server/internal/geo"
)

func loadIndex(t *testing.T) *country.Index {
	t.Helper()
	index, err := country.LoadIndex()
	require.NoError(t, err)
	return index
}

func TestFindCode(t *testing.T) {
	t.Parallel()
	index := loadIndex(t)
	for _, test := range []struct {
		name     string
		lat, lon float64
		expected string
	}{
		{"Andorra la Vella", 42.5063, 1.5218, "AD"},
		{"Annecy", 45.8992, 6.1294, "FR"},
		{"the enclave of San Marino", 43.9356, 12.4473, "SM"},
		{"Tenerife has the code of its sovereign state", 28.4636, -16.2518, "ES"},
		{"Taveuni, east of the antimeridian", -16.8, -179.95, "FJ"},
		{"Crimea follows ISO 3166", 44.9521, 34.1024, "UA"},
		{"Northern Cyprus follows ISO 3166", 35.3364, 33.3182, "CY"},
		{"Kosovo has its user-assigned code", 42.6629, 21.1655, "XK"},
		{"the Atlantic has no code", 30, -40, ""},
		{"Bir Tawil has no code", 21.87, 33.74, ""},
	} {
		t.Run(test.name, func(t *testing.T) {
			actual, found := index.FindCode(geo.Coordinate{Lat: test.lat, Lon: test.lon})

			assert.Equal(t, test.expected, actual)
			assert.Equal(t, test.expected != "", found)
		})
	}
}

func TestOnlyTornioOfTheReferenceTownsHasAWrongCode(t *testing.T) {
	t.Parallel()
	type town struct {
		geo.Coordinate
		Name          string
		ExpectedCodes []string
	}
	towns := fixtures.ReadJSON[struct{ Points []town }](t, fixtures.ResolvePath(t, "osm/country-points.json")).Points
	require.Len(t, towns, 62)
	index := loadIndex(t)

	var mismatchedNames []string
	for _, town := range towns {
		if actual, _ := index.FindCode(town.Coordinate); !slices.Contains(town.ExpectedCodes, actual) {
			mismatchedNames = append(mismatchedNames, town.Name)
		}
	}

	assert.Subset(t, []string{"Tornio"}, mismatchedNames)
}
