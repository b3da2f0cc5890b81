package graphbuild_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"wayside/server/internal/routing"
)

const direct, detour = "AXB", "ACDB"

// In shortDetourDrawing the detour is 10% longer than the direct way.
const shortDetourDrawing = `
	A---------X---------B
	C-------------------D`

// In longDetourDrawing the detour is twice as long as the direct way.
const longDetourDrawing = `
	A-X-B
	|   |
	C---D`

type preferenceCase struct {
	directTags string
	detourTags string
	expected   string
}

func checkPreferences(t *testing.T, profile routing.Profile, drawing string, tests []preferenceCase) {
	t.Helper()
	for _, test := range tests {
		t.Run(test.directTags+" or "+test.detourTags, func(t *testing.T) {
			t.Parallel()
			imported := importMap(t, asciiMap{drawing: drawing, ways: tagsByName{direct: test.directTags, detour: test.detourTags}})

			assert.Equal(t, test.expected, imported.traceRoute(profile, "AB"))
		})
	}
}

func TestShorterOfTwoEqualWaysWins(t *testing.T) {
	t.Parallel()
	for _, profile := range routing.Profiles {
		checkPreferences(t, profile, shortDetourDrawing, []preferenceCase{{"highway=track", "highway=track", direct}})
	}
}

func TestHikePrefersTrailsToStreets(t *testing.T) {
	t.Parallel()
	checkPreferences(t, hike, shortDetourDrawing, []preferenceCase{
		{"highway=residential", "highway=path", detour},
		{"highway=unclassified", "highway=track", detour},
		{"highway=cycleway", "highway=footway", detour},
	})
}

func TestHikeAvoidsMainRoads(t *testing.T) {
	t.Parallel()
	checkPreferences(t, hike, longDetourDrawing, []preferenceCase{
		{"highway=secondary", "highway=residential", detour},
		{"highway=primary", "highway=path", detour},
		{"highway=trunk", "highway=tertiary", detour},
	})
}

func TestBikePrefersCyclewaysAndQuietRoads(t *testing.T) {
	t.Parallel()
	checkPreferences(t, bike, shortDetourDrawing, []preferenceCase{
		{"highway=residential", "highway=cycleway", detour},
		{"highway=tertiary", "highway=path bicycle=designated", detour},
		{"highway=secondary", "highway=unclassified", detour},
		{"highway=trunk", "highway=primary", detour},
	})
}

func TestBikeAvoidsRoughWays(t *testing.T) {
	t.Parallel()
	checkPreferences(t, bike, shortDetourDrawing, []preferenceCase{
		{"highway=path surface=ground", "highway=path surface=asphalt", detour},
		{"highway=track tracktype=grade4", "highway=track tracktype=grade2", detour},
		{"highway=track smoothness=very_bad", "highway=track", detour},
		{"highway=path mtb:scale=2", "highway=path", detour},
		{"highway=path mtb:scale=2+", "highway=path", detour},
	})
}

func TestBikeAvoidsDismounting(t *testing.T) {
	t.Parallel()
	checkPreferences(t, bike, longDetourDrawing, []preferenceCase{
		{"highway=footway", "highway=residential", detour},
		{"highway=pedestrian", "highway=residential", detour},
		{"highway=cycleway bicycle=dismount", "highway=residential", detour},
		{"highway=footway bicycle=yes", "highway=residential", direct},
	})
}

func TestBikeAvoidsStepsMoreThanDismounting(t *testing.T) {
	t.Parallel()
	checkPreferences(t, bike, longDetourDrawing, []preferenceCase{
		{"highway=steps", "highway=footway", detour},
		{"highway=steps", "highway=footway bicycle=dismount", detour},
	})
}

func TestFerryHasAPenalty(t *testing.T) {
	t.Parallel()
	for _, profile := range routing.Profiles {
		checkPreferences(t, profile, longDetourDrawing, []preferenceCase{{"route=ferry", "highway=residential", detour}})
	}
}

func TestSignedRoutesArePreferred(t *testing.T) {
	t.Parallel()
	for _, test := range []struct {
		profile      routing.Profile
		relationTags string
		expected     string
	}{
		{hike, "type=route route=hiking", detour},
		{hike, "type=route route=foot", detour},
		{hike, "type=route route=bicycle", direct},
		{bike, "type=route route=bicycle", detour},
		{bike, "type=route route=bicycle state=proposed", direct},
		{bike, "type=route route=hiking", direct},
		{bike, "type=route route=mtb", direct},
	} {
		t.Run(string(test.profile)+" "+test.relationTags, func(t *testing.T) {
			t.Parallel()
			imported := importMap(t, asciiMap{
				drawing:   shortDetourDrawing,
				ways:      tagsByName{direct: "highway=track", detour: "highway=track"},
				relations: tagsByName{detour: test.relationTags},
			})

			assert.Equal(t, test.expected, imported.traceRoute(test.profile, "AB"))
		})
	}
}

func TestNetworkTagCountsAsSignedRoute(t *testing.T) {
	t.Parallel()
	checkPreferences(t, bike, shortDetourDrawing, []preferenceCase{{"highway=residential", "highway=residential rcn=yes", detour}})
}

func TestStilesAddCostForBikeOnly(t *testing.T) {
	t.Parallel()
	for nodeTags, expectedForBike := range map[string]string{"barrier=stile": detour, "barrier=turnstile": detour, "barrier=bollard": direct} {
		t.Run(nodeTags, func(t *testing.T) {
			t.Parallel()
			imported := importMap(t, asciiMap{
				drawing: longDetourDrawing,
				ways:    tagsByName{direct: "highway=cycleway", detour: "highway=cycleway"},
				nodes:   tagsByName{"X": nodeTags},
			})

			assert.Equal(t, expectedForBike, imported.traceRoute(bike, "AB"))
			assert.Equal(t, direct, imported.traceRoute(hike, "AB"))
		})
	}
}
