package places_test

import (
	"strings"
	"testing"

	"github.com/paulmach/osm"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wayside/server/internal/geo"
	"wayside/server/internal/osmimport"
	"wayside/server/internal/places"
)

// extractBuilder positions objects on the prime meridian, in metres north of the equator. Ids count
// from 1 for each type.
type extractBuilder struct {
	objects osm.OSM
}

func (b *extractBuilder) addNode(northM float64, tags string) *osm.Node {
	node := &osm.Node{ID: osm.NodeID(len(b.objects.Nodes) + 1), Lat: northM / geo.MetersPerDegree, Tags: parseTags(tags)}
	b.objects.Nodes = append(b.objects.Nodes, node)
	return node
}

func (b *extractBuilder) addWay(southM, northM float64, tags string) *osm.Way {
	way := &osm.Way{
		ID:    osm.WayID(len(b.objects.Ways) + 1),
		Nodes: osm.WayNodes{{ID: b.addNode(southM, "").ID}, {ID: b.addNode(northM, "").ID}},
		Tags:  parseTags(tags),
	}
	b.objects.Ways = append(b.objects.Ways, way)
	return way
}

func (b *extractBuilder) addRelation(tags string, ways ...*osm.Way) {
	relation := &osm.Relation{ID: osm.RelationID(len(b.objects.Relations) + 1), Tags: parseTags(tags)}
	for _, way := range ways {
		relation.Members = append(relation.Members, osm.Member{Type: osm.TypeWay, Ref: int64(way.ID), Role: "outer"})
	}
	b.objects.Relations = append(b.objects.Relations, relation)
}

func (b *extractBuilder) extractPlaces(t *testing.T) []places.Place {
	t.Helper()
	extracted, err := places.ExtractPlaces(t.Context(), osmimport.NewMemoryExtract(&b.objects))
	require.NoError(t, err)
	return extracted
}

func (b *extractBuilder) extractOnlyPlace(t *testing.T) places.Place {
	t.Helper()
	extracted := b.extractPlaces(t)
	require.Len(t, extracted, 1)
	return extracted[0]
}

func measureNorthM(place places.Place) float64 {
	return place.Coordinate.ToDegrees().Lat * geo.MetersPerDegree
}

func TestNodeKeepsItsNameAndHours(t *testing.T) {
	t.Parallel()
	var builder extractBuilder
	builder.addNode(0, "amenity=cafe, name=Cafè Nou, opening_hours=24/7")

	expected := places.Place{Category: places.Food, OSMType: osm.TypeNode, OSMID: 1, Name: "Cafè Nou", Hours: "24/7"}
	assert.Equal(t, expected, builder.extractOnlyPlace(t))
}

func TestObjectInTwoCategoriesHasTwoIDs(t *testing.T) {
	t.Parallel()
	var builder extractBuilder
	builder.addNode(0, "amenity=fuel, shop=convenience, name=Esso")

	actual := builder.extractPlaces(t)

	require.Len(t, actual, 2)
	assert.ElementsMatch(t, []string{"fuel:node:1", "grocery:node:1"}, []string{actual[0].ID(), actual[1].ID()})
}

func TestWayIsAtTheCenterOfItsBounds(t *testing.T) {
	t.Parallel()
	var builder extractBuilder
	builder.addWay(100, 300, "tourism=camp_site")

	assert.InDelta(t, 200, measureNorthM(builder.extractOnlyPlace(t)), 0.1)
}

func TestWayIgnoresUnresolvedNodes(t *testing.T) {
	t.Parallel()
	var builder extractBuilder
	way := builder.addWay(100, 300, "tourism=camp_site")
	way.Nodes = append(way.Nodes, osm.WayNode{ID: 999})

	assert.InDelta(t, 200, measureNorthM(builder.extractOnlyPlace(t)), 0.1)
}

func TestWayWithoutResolvedNodesIsDropped(t *testing.T) {
	t.Parallel()
	var builder extractBuilder
	builder.addWay(100, 300, "tourism=camp_site").Nodes = osm.WayNodes{{ID: 999}}

	assert.Empty(t, builder.extractPlaces(t))
}

func TestWayAcrossTheAntimeridianStaysNearIt(t *testing.T) {
	t.Parallel()
	var builder extractBuilder
	builder.addWay(0, 0, "tourism=hotel")
	builder.objects.Nodes[0].Lon, builder.objects.Nodes[1].Lon = 179.9999, -179.9999

	assert.InDelta(t, 180, builder.extractOnlyPlace(t).Coordinate.ToDegrees().Lon, 0.001)
}

func TestMultipolygonIsAtTheCenterOfItsMembers(t *testing.T) {
	t.Parallel()
	var builder extractBuilder
	builder.addRelation("type=multipolygon, historic=castle", builder.addWay(0, 100, ""), builder.addWay(100, 400, ""))

	assert.InDelta(t, 200, measureNorthM(builder.extractOnlyPlace(t)), 0.1)
}

func TestOtherRelationTypesAreIgnored(t *testing.T) {
	t.Parallel()
	var builder extractBuilder
	builder.addRelation("type=site, historic=castle", builder.addWay(0, 100, ""))

	assert.Empty(t, builder.extractPlaces(t))
}

func TestNameIsTruncatedToTheMaximumLength(t *testing.T) {
	t.Parallel()
	expected := strings.Repeat("é", places.MaxTextLength)
	var builder extractBuilder
	builder.addNode(0, "amenity=cafe, name="+expected+"é")

	assert.Equal(t, expected, builder.extractOnlyPlace(t).Name)
}
