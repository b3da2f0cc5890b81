package profile

import "github.com/paulmach/osm"

// Hike prefers trails and signed walking routes, and avoids main roads.
var Hike = &Rules{
	accessKeys: []string{"foot", "access"},
	wayFactors: tagTable{
		"highway": {
			"path":           1,
			"footway":        1,
			"pedestrian":     1,
			"track":          1.05,
			"bridleway":      1.1,
			"living_street":  1.1,
			"cycleway":       1.15,
			"steps":          1.2,
			"residential":    1.2,
			"service":        1.2,
			"unclassified":   1.3,
			"road":           1.4,
			"platform":       1.5,
			"corridor":       1.5,
			"tertiary":       1.6,
			"tertiary_link":  1.6,
			"secondary":      5,
			"secondary_link": 5,
			"primary":        6,
			"primary_link":   6,
			"trunk":          8,
			"trunk_link":     8,
			"construction":   Blocked,
			"proposed":       Blocked,
		},
		"man_made": {"pier": 1},
		"route":    {"ferry": 5},
	},
	permittedWayFactors: tagTable{
		"highway": {"motorway": 8, "motorway_link": 8, "busway": 2},
	},
	conditionFactors: tagTable{
		"sac_scale": {
			"demanding_mountain_hiking": 1.2,
			"alpine_hiking":             Blocked,
			"demanding_alpine_hiking":   Blocked,
			"difficult_alpine_hiking":   Blocked,
		},
		"trail_visibility": {"bad": 1.3, "horrible": 1.8, "no": 2},
	},
	findDirections:    func(osm.Tags) directions { return bothDirections },
	routeTypes:        []string{"hiking", "foot", "walking"},
	networkKeys:       []string{"lwn", "rwn", "nwn", "iwn"},
	signedRouteFactor: 0.8,
	barrierCostsM:     valueTable{"fence": Blocked, "wall": Blocked},
	ascentFactor:      2,
}
