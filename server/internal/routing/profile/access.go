package profile

import (
	"slices"
	"strings"

	"github.com/paulmach/osm"
)

// accessFactors gives the smallest base factor of a way with each access value. Any other value
// defers to the next less specific key.
var accessFactors = valueTable{
	"yes":          1,
	"designated":   1,
	"official":     1,
	"permissive":   1,
	"destination":  1,
	"agricultural": 1,
	"forestry":     1,
	"delivery":     2,
	"customers":    2,
	"permit":       2,
	"discouraged":  3,
	"dismount":     4,
	"no":           Blocked,
	"private":      Blocked,
	"military":     Blocked,
	"use_sidepath": Blocked,
}

// findAccessFactor returns the factor of the most specific access key that has a known value.
func (r *Rules) findAccessFactor(tags osm.Tags) float64 {
	for _, key := range r.accessKeys {
		if factor, isKnown := parseAccessValue(tags.Find(key)); isKnown {
			return factor
		}
	}
	return 1
}

// isModePermitted reports whether the mode's own key, foot or bicycle, grants unrestricted access.
func (r *Rules) isModePermitted(tags osm.Tags) bool {
	factor, _ := parseAccessValue(tags.Find(r.accessKeys[0]))
	return factor == 1
}

// parseAccessValue returns the smallest factor in a list such as "private;destination".
func parseAccessValue(value string) (factor float64, isKnown bool) {
	factor = Blocked
	for item := range strings.SplitSeq(value, ";") {
		if itemFactor, exists := accessFactors[strings.TrimSpace(item)]; exists {
			factor, isKnown = min(factor, itemFactor), true
		}
	}
	return factor, isKnown
}

type directions int

const (
	bothDirections directions = iota
	forwardOnly
	backwardOnly
)

var onewayDirections = map[string]directions{
	"yes": forwardOnly, "true": forwardOnly, "1": forwardOnly,
	"-1": backwardOnly, "reverse": backwardOnly,
	"no": bothDirections, "false": bothDirections, "0": bothDirections,
}

var cyclewayKeys = []string{"cycleway", "cycleway:left", "cycleway:right", "cycleway:both"}

func findBicycleDirections(tags osm.Tags) directions {
	if allowed, isKnown := onewayDirections[tags.Find("oneway:bicycle")]; isKnown {
		return allowed
	}
	allowed := findVehicleDirections(tags)
	if allowed != bothDirections && hasContraflowCycleway(tags, allowed) {
		return bothDirections
	}
	return allowed
}

func findVehicleDirections(tags osm.Tags) directions {
	if allowed, isKnown := onewayDirections[tags.Find("oneway")]; isKnown {
		return allowed
	}
	if junction := tags.Find("junction"); junction == "roundabout" || junction == "circular" || tags.Find("highway") == "motorway" {
		return forwardOnly
	}
	return bothDirections
}

// hasContraflowCycleway recognizes both cycleway=opposite_lane and cycleway:left:oneway=-1.
func hasContraflowCycleway(tags osm.Tags, vehicleDirections directions) bool {
	return slices.ContainsFunc(cyclewayKeys, func(key string) bool {
		laneDirections, isKnown := onewayDirections[tags.Find(key+":oneway")]
		return strings.HasPrefix(tags.Find(key), "opposite") || isKnown && laneDirections != vehicleDirections
	})
}
