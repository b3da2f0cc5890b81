package main

import (
	"slices"
	"strings"
)

// The values of orb.Geometry.Dimensions.
const (
	point = iota
	line
	area
)

// A rule assigns a layer, a class and a minimum zoom to the geometries of one dimension whose tag
// key has one of the space-separated values.
type rule struct {
	dimensions int
	key        string
	values     string
	layer      string
	class      string
	minZoom    int
}

// The first rule that matches applies.
var rules = []rule{
	{point, "place", "country", "place", "country", 0},
	{point, "place", "city", "place", "city", 4},
	{point, "place", "town", "place", "town", 7},
	{point, "place", "village", "place", "village", 9},
	{point, "place", "hamlet", "place", "hamlet", 11},
	{point, "place", "suburb quarter", "place", "suburb", 11},
	{point, "place", "neighbourhood", "place", "neighbourhood", 14},
	{point, "natural", "peak volcano", "mountain_peak", "peak", 9},

	{line, "highway", "motorway motorway_link", "transportation", "motorway", 5},
	{line, "highway", "trunk trunk_link", "transportation", "trunk", 5},
	{line, "highway", "primary primary_link", "transportation", "primary", 7},
	{line, "highway", "secondary secondary_link", "transportation", "secondary", 8},
	{line, "highway", "tertiary tertiary_link", "transportation", "tertiary", 9},
	{line, "highway", "unclassified residential living_street pedestrian road", "transportation", "minor", 10},
	{line, "highway", "service", "transportation", "service", 13},
	{line, "highway", "track", "transportation", "track", 11},
	{line, "highway", "path bridleway", "transportation", "path", 10},
	{line, "highway", "footway cycleway steps", "transportation", "path", 12},
	{line, "railway", "rail narrow_gauge", "transportation", "rail", 9},
	{line, "waterway", "river", "waterway", "river", 7},
	{line, "waterway", "canal", "waterway", "canal", 9},
	{line, "waterway", "stream", "waterway", "stream", 9},
	{line, "admin_level", "2", "boundary", "country", 0},

	{area, "building", "*", "building", "building", 13},
	{area, "natural", "water", "water", "lake", 7},
	{area, "landuse", "reservoir basin", "water", "lake", 7},
	{area, "waterway", "riverbank", "water", "river", 7},
	{area, "natural", "wood", "landcover", "wood", 6},
	{area, "landuse", "forest", "landcover", "wood", 6},
	{area, "natural", "grassland heath scrub fell", "landcover", "grass", 8},
	{area, "landuse", "grass meadow allotments cemetery recreation_ground village_green", "landcover", "grass", 9},
	{area, "leisure", "park garden golf_course pitch", "landcover", "grass", 10},
	{area, "landuse", "farmland orchard vineyard", "landcover", "farmland", 9},
	{area, "natural", "wetland", "landcover", "wetland", 9},
	{area, "natural", "bare_rock scree", "landcover", "rock", 8},
	{area, "natural", "sand beach", "landcover", "sand", 9},
	{area, "natural", "glacier", "landcover", "ice", 7},
	{area, "landuse", "residential commercial retail industrial", "landuse", "residential", 8},
}

func (r rule) matches(dimensions int, tags map[string]string) bool {
	value := tags[r.key]
	if r.dimensions != dimensions || value == "" || value == "no" {
		return false
	}
	return r.values == "*" || slices.Contains(strings.Fields(r.values), value)
}
