// Package places extracts points of interest from OpenStreetMap data and defines their spatial key.
package places

import (
	"slices"
	"strconv"

	"github.com/paulmach/osm"

	"wayside/server/internal/geo"
)

// Category is a kind of place. The values are those of the API.
type Category string

// The categories of the API.
const (
	Water     Category = "water"
	Grocery   Category = "grocery"
	Food      Category = "food"
	Toilet    Category = "toilet"
	Fuel      Category = "fuel"
	BikeShop  Category = "bikeShop"
	Campsite  Category = "campsite"
	Hut       Category = "hut"
	Hotel     Category = "hotel"
	Viewpoint Category = "viewpoint"
	Castle    Category = "castle"
	Museum    Category = "museum"
)

// MaxTextLength is the limit of Name and Hours in characters, and OpenStreetMap's for a tag value.
const MaxTextLength = 255

// Place is one OSM object in one category. Name and Hours are empty if the object has no such tag.
type Place struct {
	Category   Category
	OSMType    osm.Type
	OSMID      int64
	Coordinate geo.CoordinateE7
	Name       string
	Hours      string
}

// ID returns an identifier that is stable across imports, such as water:node:899526084.
func (p Place) ID() string {
	return string(p.Category) + ":" + string(p.OSMType) + ":" + strconv.FormatInt(p.OSMID, 10)
}

// Query selects the places of Categories within RadiusM of Center.
type Query struct {
	Center     geo.Coordinate
	RadiusM    float64
	Categories []Category
}

// HasAllCategories reports whether q selects places of every category.
func (q Query) HasAllCategories() bool {
	for _, rule := range rules {
		if !slices.Contains(q.Categories, rule.category) {
			return false
		}
	}
	return true
}

// CountByCategory returns the number of places in each category that has any.
func CountByCategory(places []Place) map[Category]int {
	counts := map[Category]int{}
	for _, place := range places {
		counts[place.Category]++
	}
	return counts
}
