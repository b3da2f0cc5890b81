package places_test

import (
	"strings"
	"testing"

	"github.com/paulmach/osm"
	"github.com/stretchr/testify/assert"

	"wayside/server/internal/places"
)

// parseTags reads comma-separated key=value pairs.
func parseTags(text string) osm.Tags {
	var tags osm.Tags
	for pair := range strings.SplitSeq(text, ", ") {
		key, value, _ := strings.Cut(pair, "=")
		tags = append(tags, osm.Tag{Key: key, Value: value})
	}
	return tags
}

func TestMatchCategories(t *testing.T) {
	t.Parallel()
	for tags, expected := range map[string][]places.Category{
		"amenity=drinking_water":                             {places.Water},
		"man_made=drinking_fountain":                         {places.Water},
		"natural=spring":                                     nil,
		"natural=spring, drinking_water=yes":                 {places.Water},
		"natural=spring, drinking_water=yes;no":              nil,
		"man_made=water_well, drinking_water=treated":        {places.Water},
		"amenity=fountain, drinkable=yes":                    {places.Water},
		"amenity=fountain, drinkable=yes, drinking_water=no": nil,
		"amenity=drinking_water, drinking_water=boil":        nil,
		"amenity=drinking_water, drinkable=no":               nil,
		"amenity=drinking_water, drinking_water:legal=no":    nil,
		"amenity=drinking_water, access=customers":           nil,
		"amenity=cafe, drinking_water=yes":                   {places.Food},

		"amenity=toilets":                           {places.Toilet},
		"amenity=toilets, drinking_water=yes":       {places.Water, places.Toilet},
		"amenity=toilets, drinking_water=no":        {places.Toilet},
		"amenity=toilets, access=customers":         nil,
		"amenity=toilets, toilets:access=customers": nil,
		"toilets=yes":                               nil,
		"toilets=yes, toilets:access=public":        {places.Toilet},

		"shop=bakery":                                {places.Grocery},
		"amenity=parking; fuel":                      {places.Fuel},
		"amenity=fuel, shop=convenience":             {places.Grocery, places.Fuel},
		"shop=bicycle":                               {places.BikeShop},
		"shop=sports, service:bicycle:repair=yes":    {places.BikeShop},
		"amenity=school, service:bicycle:repair=yes": nil,

		"tourism=camp_site":                       {places.Campsite},
		"tourism=caravan_site":                    nil,
		"tourism=caravan_site, tents=yes":         {places.Campsite},
		"tourism=wilderness_hut":                  {places.Hut},
		"amenity=shelter":                         nil,
		"amenity=shelter, shelter_type=basic_hut": {places.Hut},
		"tourism=hostel":                          {places.Hotel},
		"tourism=viewpoint":                       {places.Viewpoint},
		"tourism=museum":                          {places.Museum},
		"historic=ruins":                          nil,
		"historic=ruins, ruins=castle":            {places.Castle},
		"historic=castle, ruins=yes":              {places.Castle},

		"historic=castle, access=private":                  {places.Castle},
		"amenity=cafe, access=private":                     nil,
		"amenity=cafe, access=no":                          nil,
		"amenity=cafe, access=customers":                   {places.Food},
		"amenity=cafe, disused=yes":                        nil,
		"amenity=cafe, abandoned=yes":                      nil,
		"amenity=cafe, opening_hours=closed":               nil,
		"amenity=cafe, opening_hours=off":                  nil,
		"amenity=cafe, opening_hours=off; Jul 10:00-18:00": {places.Food},
		"disused:amenity=cafe":                             nil,
	} {
		t.Run(tags, func(t *testing.T) {
			assert.Equal(t, expected, places.MatchCategories(parseTags(tags)))
		})
	}
}
