package main

import (
	"math"
	"slices"
	"strconv"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
)

const (
	roadNameMinZoom = 14
	// maxPlaceRank is the rank of a settlement with no population. Each tenfold increase subtracts 1.
	maxPlaceRank = 10
)

// buildFeatures returns the basemap features of one OSM object: none, one, or a road and its name.
func buildFeatures(geometry orb.Geometry, tags map[string]string) []*geojson.Feature {
	ruleIndex := slices.IndexFunc(rules, func(r rule) bool { return r.matches(geometry.Dimensions(), tags) })
	name := tags["name"]
	if ruleIndex < 0 || (geometry.Dimensions() == point && name == "") {
		return nil
	}
	matchedRule := rules[ruleIndex]

	feature := newFeature(geometry, matchedRule.layer, matchedRule.minZoom)
	feature.Properties["class"] = matchedRule.class
	if tunnel := tags["tunnel"]; tunnel != "" && tunnel != "no" {
		feature.Properties["brunnel"] = "tunnel"
	}

	switch matchedRule.layer {
	case "place":
		population, _ := strconv.ParseUint(tags["population"], 10, 64)
		feature.Properties["name:latin"] = name
		feature.Properties["rank"] = maxPlaceRank - math.Log10(float64(population)+1)
	case "mountain_peak":
		feature.Properties["name:latin"] = name
		if elevationM, err := strconv.ParseFloat(tags["ele"], 64); err == nil {
			feature.Properties["ele"] = int(math.Round(elevationM))
		}
	case "waterway":
		feature.Properties["name:latin"] = name
	case "boundary":
		feature.Properties["admin_level"] = 2
	case "transportation":
		if name != "" {
			label := newFeature(geometry, "transportation_name", roadNameMinZoom)
			label.Properties["name:latin"] = name
			return []*geojson.Feature{feature, label}
		}
	}
	return []*geojson.Feature{feature}
}

func newFeature(geometry orb.Geometry, layer string, minZoom int) *geojson.Feature {
	feature := geojson.NewFeature(geometry)
	feature.Properties = geojson.Properties{"layer": layer, "minZoom": minZoom}
	return feature
}
