package places

import (
	"context"
	"math"

	"github.com/paulmach/osm"

	"wayside/server/internal/geo"
	"wayside/server/internal/osmimport"
)

// match is a place before deduplication. Its Coordinate is the centre of bounds.
type match struct {
	Place
	bounds geo.Bounds
}

// area is a matching way or multipolygon whose coordinates are not known yet.
type area struct {
	places []Place
	wayIDs []osm.WayID
}

type extractor struct {
	extract      osmimport.Extract
	areas        []area
	nodeIDsByWay map[osm.WayID][]osm.NodeID
	matches      []match
}

// ExtractPlaces returns the deduplicated places of extract. It reads relations, then ways, then
// nodes, so that it retains only the members of objects that match.
func ExtractPlaces(ctx context.Context, extract osmimport.Extract) ([]Place, error) {
	e := extractor{extract: extract, nodeIDsByWay: map[osm.WayID][]osm.NodeID{}}
	if err := e.scanRelations(ctx); err != nil {
		return nil, err
	}
	nodeIndex, err := e.scanWays(ctx)
	if err != nil {
		return nil, err
	}
	if err := e.scanNodes(ctx, nodeIndex); err != nil {
		return nil, err
	}
	for _, area := range e.areas {
		if bounds := e.computeBounds(area.wayIDs, nodeIndex); !bounds.IsEmpty() {
			e.addMatches(area.places, bounds)
		}
	}
	return mergeDuplicates(e.matches), nil
}

func (e *extractor) scanRelations(ctx context.Context) error {
	filter := func(relation *osm.Relation) bool {
		return relation.Tags.Find("type") == "multipolygon" && isPlace(relation.Tags)
	}
	return e.extract.ScanRelations(ctx, filter, func(relation *osm.Relation) {
		var wayIDs []osm.WayID
		for _, member := range relation.Members {
			if member.Type == osm.TypeWay {
				wayIDs = append(wayIDs, osm.WayID(member.Ref))
			}
		}
		e.areas = append(e.areas, area{
			places: buildPlaces(osm.TypeRelation, int64(relation.ID), relation.Tags),
			wayIDs: wayIDs,
		})
	})
}

// scanWays returns an index of the nodes of all areas.
func (e *extractor) scanWays(ctx context.Context) (*osmimport.NodeIndex, error) {
	isMember := map[osm.WayID]bool{}
	for _, multipolygon := range e.areas {
		for _, wayID := range multipolygon.wayIDs {
			isMember[wayID] = true
		}
	}
	var nodeIDs []osm.NodeID
	filter := func(way *osm.Way) bool { return isMember[way.ID] || isPlace(way.Tags) }
	err := e.extract.ScanWays(ctx, filter, func(way *osm.Way) {
		e.nodeIDsByWay[way.ID] = way.Nodes.NodeIDs()
		nodeIDs = append(nodeIDs, e.nodeIDsByWay[way.ID]...)
		if places := buildPlaces(osm.TypeWay, int64(way.ID), way.Tags); len(places) > 0 {
			e.areas = append(e.areas, area{places: places, wayIDs: []osm.WayID{way.ID}})
		}
	})
	if err != nil {
		return nil, err
	}
	return osmimport.NewNodeIndex(nodeIDs), nil
}

func (e *extractor) scanNodes(ctx context.Context, nodeIndex *osmimport.NodeIndex) error {
	filter := func(node *osm.Node) bool { return isPlace(node.Tags) || nodeIndex.ContainsNode(node) }
	return e.extract.ScanNodes(ctx, filter, func(node *osm.Node) {
		nodeIndex.RecordNode(node)
		// The node has the rounding of nodeIndex, so that a node on an outline is inside its bounds.
		coordinate := geo.Coordinate{Lat: node.Lat, Lon: node.Lon}.ToE7().ToDegrees()
		e.addMatches(buildPlaces(osm.TypeNode, int64(node.ID), node.Tags), geo.Bounds{Min: coordinate, Max: coordinate})
	})
}

// computeBounds skips unresolved nodes. Of an area that spans the antimeridian it keeps the side of
// the first node, because the centre of both sides is on the opposite side of the Earth.
func (e *extractor) computeBounds(wayIDs []osm.WayID, nodeIndex *osmimport.NodeIndex) geo.Bounds {
	bounds := geo.EmptyBounds()
	for _, wayID := range wayIDs {
		for _, nodeID := range e.nodeIDsByWay[wayID] {
			coordinateE7, resolved := nodeIndex.FindCoordinate(nodeID)
			coordinate := coordinateE7.ToDegrees()
			if resolved && (bounds.IsEmpty() || math.Abs(coordinate.Lon-bounds.Min.Lon) < 180) {
				bounds = bounds.Extend(coordinate)
			}
		}
	}
	return bounds
}

func (e *extractor) addMatches(places []Place, bounds geo.Bounds) {
	for _, place := range places {
		place.Coordinate = bounds.Center().ToE7()
		e.matches = append(e.matches, match{Place: place, bounds: bounds})
	}
}

func isPlace(tags osm.Tags) bool {
	return len(MatchCategories(tags)) > 0
}

// buildPlaces returns one place, without a coordinate, for each category that tags match.
func buildPlaces(osmType osm.Type, osmID int64, tags osm.Tags) []Place {
	var places []Place
	for _, category := range MatchCategories(tags) {
		places = append(places, Place{
			Category: category,
			OSMType:  osmType,
			OSMID:    osmID,
			Name:     readText(tags, "name"),
			Hours:    readText(tags, "opening_hours"),
		})
	}
	return places
}
