// Package country finds the country of a coordinate.
//
// data/borders.json is the unmodified file of @rapideditor/country-coder 6.1.0, under the ISC
// licence in data/LICENSE.
package country

import (
	"cmp"
	_ "embed"
	"fmt"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/planar"

	"wayside/server/internal/geo"
)

//go:embed data/borders.json
var bordersJSON []byte

// codeOverrides maps the Wikidata id of a feature to its ISO 3166 country, where the data differs.
var codeOverrides = map[string]string{
	"Q7835":  "UA", // Crimea
	"Q23681": "CY", // Northern Cyprus
}

type boundary struct {
	code    string
	bound   orb.Bound
	polygon orb.Polygon
}

// Index holds the boundaries of all countries. It is safe for concurrent use.
type Index struct {
	boundaries []boundary
}

// LoadIndex parses the embedded boundaries.
func LoadIndex() (*Index, error) {
	collection, err := geojson.UnmarshalFeatureCollection(bordersJSON)
	if err != nil {
		return nil, fmt.Errorf("country: parse borders.json: %w", err)
	}
	var index Index
	for _, feature := range collection.Features {
		code := cmp.Or(
			codeOverrides[feature.Properties.MustString("wikidata", "")],
			feature.Properties.MustString("country", ""),
			feature.Properties.MustString("iso1A2", ""),
		)
		// A feature that only groups others, such as a continent, has no geometry.
		polygons, hasGeometry := feature.Geometry.(orb.MultiPolygon)
		if !hasGeometry || code == "" {
			continue
		}
		for _, polygon := range polygons {
			index.boundaries = append(index.boundaries, boundary{code: code, bound: polygon.Bound(), polygon: polygon})
		}
	}
	return &index, nil
}

// FindCode returns the ISO 3166-1 alpha-2 code of the sovereign state that contains coordinate.
func (i *Index) FindCode(coordinate geo.Coordinate) (code string, found bool) {
	point := orb.Point{coordinate.Lon, coordinate.Lat}
	for _, boundary := range i.boundaries {
		if boundary.bound.Contains(point) && planar.PolygonContains(boundary.polygon, point) {
			return boundary.code, true
		}
	}
	return "", false
}
