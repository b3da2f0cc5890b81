package places_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestTwoNodes(t *testing.T) {
	t.Parallel()
	for _, test := range []struct {
		name                  string
		firstTags, secondTags string
		distanceM             float64
		expectedCount         int
	}{
		{"merge with equal names within 50 m", "amenity=cafe, name=Sol", "amenity=bar, name=SOL", 49, 1},
		{"stay apart beyond 50 m", "amenity=cafe, name=Sol", "amenity=cafe, name=Sol", 51, 2},
		{"stay apart with different names", "amenity=cafe, name=Sol", "amenity=cafe, name=Lluna", 1, 2},
		{"stay apart without names", "amenity=cafe", "amenity=cafe", 0, 2},
		{"stay apart in different categories", "amenity=cafe, name=Sol", "tourism=hotel, name=Sol", 1, 2},
	} {
		t.Run(test.name, func(t *testing.T) {
			var builder extractBuilder
			// The equator separates two rows of cells.
			builder.addNode(-test.distanceM/2, test.firstTags)
			builder.addNode(test.distanceM/2, test.secondTags)

			assert.Len(t, builder.extractPlaces(t), test.expectedCount)
		})
	}
}

func TestNodeAndArea(t *testing.T) {
	t.Parallel()
	for _, test := range []struct {
		name               string
		nodeName, areaName string
		nodeNorthM         float64
		expectedCount      int
	}{
		{"merge with equal names", "Riu", "Riu", 10, 1},
		{"merge without a node name", "", "Riu", 10, 1},
		{"merge without an area name", "Riu", "", 10, 1},
		{"merge on the edge of the bounds", "", "Riu", 3000, 1},
		{"stay apart with different names", "Riu", "Bosc", 10, 2},
		{"stay apart outside the bounds", "", "Riu", 3001, 2},
	} {
		t.Run(test.name, func(t *testing.T) {
			var builder extractBuilder
			builder.addNode(test.nodeNorthM, "tourism=camp_site, name="+test.nodeName)
			builder.addWay(0, 3000, "tourism=camp_site, name="+test.areaName)

			assert.Len(t, builder.extractPlaces(t), test.expectedCount)
		})
	}
}

func TestDuplicatesMergeTransitively(t *testing.T) {
	t.Parallel()
	var builder extractBuilder
	for _, northM := range []float64{0, 80, 40} {
		builder.addNode(northM, "amenity=fuel, name=Esso")
	}

	assert.Len(t, builder.extractPlaces(t), 1)
}

func TestRepeatedObjectIsOnePlace(t *testing.T) {
	t.Parallel()
	var builder extractBuilder
	node := builder.addNode(0, "amenity=toilets")
	builder.objects.Nodes = append(builder.objects.Nodes, node)

	assert.Len(t, builder.extractPlaces(t), 1)
}

func TestMergedPlaceHasTheIDOfTheNode(t *testing.T) {
	t.Parallel()
	var builder extractBuilder
	builder.addWay(0, 100, "amenity=fuel")
	builder.addNode(10, "amenity=fuel")

	assert.Equal(t, "fuel:node:3", builder.extractOnlyPlace(t).ID())
}

func TestMergedPlaceTakesMissingTagsFromItsDuplicate(t *testing.T) {
	t.Parallel()
	var builder extractBuilder
	builder.addWay(0, 100, "amenity=fuel, name=Esso, opening_hours=24/7")
	builder.addNode(10, "amenity=fuel")

	actual := builder.extractOnlyPlace(t)

	assert.Equal(t, "Esso", actual.Name)
	assert.Equal(t, "24/7", actual.Hours)
}
