// Package profile holds the tag rules of the routing profiles.
//
// A cost is in metres of the profile's ideal way: 100 m of a way with factor 3 cost 300 m.
package profile

import (
	"math"
	"slices"
	"strings"

	"github.com/paulmach/osm"
)

// Blocked is the factor or cost of something that a profile cannot use.
var Blocked = math.Inf(1)

// steepGradient is the mean gradient of an edge above which steepnessFactors apply.
const steepGradient = 0.08

// valueTable maps the values of one key to a factor or a cost.
type valueTable map[string]float64

// tagTable holds one valueTable for each key.
type tagTable map[string]valueTable

// Rules describes one routing profile.
type Rules struct {
	// accessKeys lists the access keys from the most specific, which names the mode, to the least.
	accessKeys []string
	// wayFactors gives the base factor of a way. A way without a match is blocked.
	wayFactors tagTable
	// permittedWayFactors takes precedence over wayFactors where the mode's own key permits access.
	permittedWayFactors tagTable
	// conditionFactors multiplies the base factor by the largest match.
	conditionFactors tagTable
	// findDirections tells in which directions a way may be used.
	findDirections func(osm.Tags) directions
	// routeTypes lists the route values of the relations that count as signed routes.
	routeTypes []string
	// networkKeys lists the keys whose value "yes" puts a way on a signed route without a relation.
	networkKeys []string
	// signedRouteFactor multiplies the factor of a way on a signed route.
	signedRouteFactor float64
	// barrierCostsM gives the cost of passing a barrier node. Other barriers are free.
	barrierCostsM valueTable
	// ascentFactor is the cost of one metre of ascent.
	ascentFactor float64
	// steepnessFactors gives the cost of one metre of ascent or descent beyond steepGradient. It omits
	// roads, on which a steep gradient is usually an error of SRTM in a narrow valley.
	steepnessFactors tagTable
}

// WayFactors holds the cost of one metre of a way, along its node order and against it.
type WayFactors struct {
	Forward, Backward float64
	steepnessFactor   float64
}

// EvaluateSteepness returns the additional cost of changeM of ascent plus descent within lengthM.
func (f WayFactors) EvaluateSteepness(changeM, lengthM float64) (costM float64) {
	return f.steepnessFactor * max(changeM-steepGradient*lengthM, 0)
}

// IsRoutable reports whether at least one direction is not blocked.
func (f WayFactors) IsRoutable() bool {
	return min(f.Forward, f.Backward) != Blocked
}

// EvaluateWay returns the factors of a way. isRouteMember tells whether it belongs to a relation
// that IsSignedRoute accepts.
func (r *Rules) EvaluateWay(tags osm.Tags, isRouteMember bool) WayFactors {
	factors := WayFactors{Forward: Blocked, Backward: Blocked}
	factor := r.findBaseFactor(tags)
	if factor == Blocked {
		return factors
	}

	factor = max(factor, r.findAccessFactor(tags)) * r.conditionFactors.findLargest(tags, 1)
	if isRouteMember || slices.ContainsFunc(r.networkKeys, func(key string) bool { return tags.Find(key) == "yes" }) {
		factor *= r.signedRouteFactor
	}
	factors.steepnessFactor = r.steepnessFactors.findLargest(tags, 0)
	allowed := r.findDirections(tags)
	if allowed != backwardOnly {
		factors.Forward = factor
	}
	if allowed != forwardOnly {
		factors.Backward = factor
	}
	return factors
}

func (r *Rules) findBaseFactor(tags osm.Tags) float64 {
	factor := r.wayFactors.findLargest(tags, Blocked)
	switch {
	case tags.HasTag("via_ferrata_scale"):
		return Blocked
	case r.isModePermitted(tags):
		return r.permittedWayFactors.findLargest(tags, factor)
	case tags.Find("motorroad") == "yes":
		return Blocked
	default:
		return factor
	}
}

// EvaluateNode returns the cost of passing a node. Access tags count only on a barrier, because on
// other nodes, such as crossings, they do not apply to the way.
func (r *Rules) EvaluateNode(tags osm.Tags) (costM float64) {
	barrier := tags.Find("barrier")
	if barrier == "" {
		return 0
	}
	costM = r.barrierCostsM[barrier]
	isPermitted := r.isModePermitted(tags)
	switch {
	case r.findAccessFactor(tags) == Blocked, tags.Find("locked") == "yes" && !isPermitted:
		return Blocked
	case costM == Blocked && isPermitted:
		return 0
	default:
		return costM
	}
}

// EvaluateElevationChange returns the cost of changeM of ascent plus descent. Between two fixed
// points, ascent and descent differ by a constant, so charging half the cost for each selects the
// same path as charging ascent alone, and keeps both directions of an edge equal.
func (r *Rules) EvaluateElevationChange(changeM float64) (costM float64) {
	return r.ascentFactor * changeM / 2
}

// IsSignedRoute reports whether a relation with tags is a signed route of this profile.
func (r *Rules) IsSignedRoute(tags osm.Tags) bool {
	return slices.Contains(r.routeTypes, tags.Find("route")) && tags.Find("state") != "proposed"
}

// findLargest returns the largest entry that matches one of tags, or fallback if none does. A
// value may be a list, such as "hiking;alpine_hiking". A grade such as "2+" or "2-" counts as "2".
func (t tagTable) findLargest(tags osm.Tags, fallback float64) float64 {
	largest := 0.0
	for _, tag := range tags {
		for value := range strings.SplitSeq(tag.Value, ";") {
			largest = max(largest, t[tag.Key][strings.Trim(value, " +-")])
		}
	}
	if largest == 0 {
		return fallback
	}
	return largest
}
