package places

import (
	"cmp"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/paulmach/osm"
)

// condition is a predicate over the tags of one object.
type condition func(osm.Tags) bool

// rule assigns category to an object that satisfies any inclusion and no exclusion.
type rule struct {
	category   Category
	inclusions []condition
	exclusions []condition
}

// primaryKeys lets MatchCategories reject most objects early. Every inclusion tests one of them.
var primaryKeys = []string{"amenity", "shop", "tourism", "historic", "man_made", "natural", "toilets"}

var (
	isPrivate       = hasTag("access", "no", "private")
	isCustomersOnly = hasTag("access", "customers")
	isOutOfUse      = []condition{hasTag("disused", "yes"), hasTag("abandoned", "yes"), isAlwaysClosed}
)

var rules = []rule{
	{
		category: Water,
		inclusions: []condition{
			hasTag("amenity", "drinking_water", "water_point"),
			hasTag("man_made", "drinking_fountain"),
			requireBoth(hasTag("amenity", "fountain", "watering_place", "toilets", "shelter"), isPotable),
			requireBoth(hasTag("natural", "spring"), isPotable),
			requireBoth(hasTag("man_made", "water_tap", "water_well"), isPotable),
		},
		exclusions: []condition{isPrivate, isCustomersOnly, isNonPotable, hasTag("drinking_water:legal", "no")},
	},
	{
		category: Grocery,
		inclusions: []condition{
			hasTag("shop", "supermarket", "convenience", "grocery", "general", "food", "bakery",
				"greengrocer", "butcher", "deli", "farm", "health_food"),
		},
		exclusions: []condition{isPrivate},
	},
	{
		category: Food,
		inclusions: []condition{
			hasTag("amenity", "restaurant", "cafe", "fast_food", "food_court", "pub", "bar", "biergarten", "ice_cream"),
		},
		exclusions: []condition{isPrivate},
	},
	{
		category: Toilet,
		inclusions: []condition{
			hasTag("amenity", "toilets"),
			requireBoth(hasTag("toilets", "yes"), hasTag("toilets:access", "yes", "public", "permissive")),
		},
		exclusions: []condition{isPrivate, isCustomersOnly, hasTag("toilets:access", "no", "private", "customers")},
	},
	{
		category:   Fuel,
		inclusions: []condition{hasTag("amenity", "fuel")},
		exclusions: []condition{isPrivate},
	},
	{
		category: BikeShop,
		inclusions: []condition{
			hasTag("shop", "bicycle"),
			requireBoth(isShop, hasTag("service:bicycle:repair", "yes")),
		},
		exclusions: []condition{isPrivate},
	},
	{
		category: Campsite,
		inclusions: []condition{
			hasTag("tourism", "camp_site"),
			requireBoth(hasTag("tourism", "caravan_site"), hasTag("tents", "yes")),
		},
		exclusions: []condition{isPrivate},
	},
	{
		category: Hut,
		inclusions: []condition{
			hasTag("tourism", "alpine_hut", "wilderness_hut"),
			requireBoth(hasTag("amenity", "shelter"), hasTag("shelter_type", "basic_hut")),
		},
		exclusions: []condition{isPrivate},
	},
	{
		category:   Hotel,
		inclusions: []condition{hasTag("tourism", "hotel", "motel", "guest_house", "hostel")},
		exclusions: []condition{isPrivate},
	},
	{
		category:   Viewpoint,
		inclusions: []condition{hasTag("tourism", "viewpoint")},
		exclusions: []condition{isPrivate},
	},
	{
		// A private castle is still a sight from outside, so access does not exclude it.
		category: Castle,
		inclusions: []condition{
			hasTag("historic", "castle", "fort"),
			requireBoth(hasTag("historic", "ruins"), hasTag("ruins", "castle")),
		},
	},
	{
		category:   Museum,
		inclusions: []condition{hasTag("tourism", "museum")},
		exclusions: []condition{isPrivate},
	},
}

// ListCategories returns every category, in display order.
func ListCategories() []Category {
	categories := make([]Category, len(rules))
	for index, rule := range rules {
		categories[index] = rule.category
	}
	return categories
}

// MatchCategories returns the categories of an object with tags.
func MatchCategories(tags osm.Tags) []Category {
	hasPrimaryKey := slices.ContainsFunc(tags, func(tag osm.Tag) bool { return slices.Contains(primaryKeys, tag.Key) })
	if !hasPrimaryKey || satisfiesAny(tags, isOutOfUse) {
		return nil
	}
	var categories []Category
	for _, rule := range rules {
		if satisfiesAny(tags, rule.inclusions) && !satisfiesAny(tags, rule.exclusions) {
			categories = append(categories, rule.category)
		}
	}
	return categories
}

func satisfiesAny(tags osm.Tags, conditions []condition) bool {
	return slices.ContainsFunc(conditions, func(isSatisfied condition) bool { return isSatisfied(tags) })
}

// hasTag is satisfied if any item of the semicolon-separated value of key is in values.
func hasTag(key string, values ...string) condition {
	return func(tags osm.Tags) bool {
		for item := range strings.SplitSeq(tags.Find(key), ";") {
			if slices.Contains(values, strings.TrimSpace(item)) {
				return true
			}
		}
		return false
	}
}

func requireBoth(first, second condition) condition {
	return func(tags osm.Tags) bool { return first(tags) && second(tags) }
}

func isShop(tags osm.Tags) bool {
	return tags.HasTag("shop")
}

// isAlwaysClosed compares the whole value, because a semicolon in opening_hours separates rules.
func isAlwaysClosed(tags osm.Tags) bool {
	hours := readText(tags, "opening_hours")
	return hours == "closed" || hours == "off"
}

func readPotability(tags osm.Tags) string {
	return cmp.Or(tags.Find("drinking_water"), tags.Find("drinkable"))
}

func isPotable(tags osm.Tags) bool {
	for item := range strings.SplitSeq(readPotability(tags), ";") {
		if value := strings.TrimSpace(item); value != "yes" && value != "treated" {
			return false
		}
	}
	return true
}

func isNonPotable(tags osm.Tags) bool {
	return readPotability(tags) != "" && !isPotable(tags)
}

// readText returns the trimmed value of key. It removes invalid UTF-8 and the characters after
// MaxTextLength, either of which MySQL rejects.
func readText(tags osm.Tags, key string) string {
	text := strings.ToValidUTF8(strings.TrimSpace(tags.Find(key)), "")
	if utf8.RuneCountInString(text) > MaxTextLength {
		return string([]rune(text)[:MaxTextLength])
	}
	return text
}
