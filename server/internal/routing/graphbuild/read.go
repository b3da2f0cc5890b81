package graphbuild

import (
	"context"
	"slices"
	"sync/atomic"

	"github.com/paulmach/osm"

	"wayside/server/internal/geo"
	"wayside/server/internal/osmimport"
	"wayside/server/internal/routing"
	"wayside/server/internal/routing/profile"
)

// way is a run of resolved nodes of an OSM way that at least one profile can use.
type way struct {
	// nodes holds indexes into extractData.coordinates.
	nodes []uint32
	wayAttributes
}

type wayAttributes struct {
	factors [routing.ProfileCount]profile.WayFactors
	isFerry bool
	// isStructure is true for a tunnel, a bridge or a ferry, which do not follow the terrain.
	isStructure bool
}

type barrierCostsM [routing.ProfileCount]float64

// extractData is the part of an extract that routing needs.
type extractData struct {
	ways              []way
	coordinates       []geo.CoordinateE7
	barriers          map[uint32]barrierCostsM
	bounds            geo.Bounds
	resolvedNodeCount int
}

// scannedWay is a way whose nodes have not been read yet.
type scannedWay struct {
	nodeIDs []osm.NodeID
	wayAttributes
}

// routeMembership tells for each profile whether a way belongs to one of its signed routes.
type routeMembership [routing.ProfileCount]bool

func readExtract(ctx context.Context, extract osmimport.Extract) (*extractData, error) {
	memberships, err := readRouteMemberships(ctx, extract)
	if err != nil {
		return nil, err
	}

	var scannedWays []scannedWay
	var nodeIDs []osm.NodeID
	err = extract.ScanWays(ctx, isRoutableWay, func(osmWay *osm.Way) {
		scanned := scannedWay{nodeIDs: osmWay.Nodes.NodeIDs(), wayAttributes: evaluateWay(osmWay.Tags, memberships[osmWay.ID])}
		scannedWays = append(scannedWays, scanned)
		nodeIDs = append(nodeIDs, scanned.nodeIDs...)
	})
	if err != nil {
		return nil, err
	}

	nodeIndex := osmimport.NewNodeIndex(nodeIDs)
	data, err := readNodes(ctx, extract, nodeIndex)
	if err != nil {
		return nil, err
	}
	for _, scanned := range scannedWays {
		data.addResolvedRuns(scanned, nodeIndex)
	}
	data.joinAtAntimeridian()
	return data, nil
}

func readRouteMemberships(ctx context.Context, extract osmimport.Extract) (map[osm.WayID]routeMembership, error) {
	memberships := map[osm.WayID]routeMembership{}
	isRoute := func(relation *osm.Relation) bool { return relation.Tags.Find("type") == "route" }
	err := extract.ScanRelations(ctx, isRoute, func(relation *osm.Relation) {
		for profileIndex, rules := range profileRules {
			if !rules.IsSignedRoute(relation.Tags) {
				continue
			}
			for _, member := range relation.Members {
				if member.Type == osm.TypeWay {
					membership := memberships[osm.WayID(member.Ref)]
					membership[profileIndex] = true
					memberships[osm.WayID(member.Ref)] = membership
				}
			}
		}
	})
	return memberships, err
}

func isRoutableWay(osmWay *osm.Way) bool {
	return slices.ContainsFunc(profileRules[:], func(rules *profile.Rules) bool {
		return rules.EvaluateWay(osmWay.Tags, false).IsRoutable()
	})
}

func evaluateWay(tags osm.Tags, membership routeMembership) wayAttributes {
	isSet := func(key string) bool { return tags.HasTag(key) && tags.Find(key) != "no" }
	isFerry := tags.Find("route") == "ferry"
	attributes := wayAttributes{isFerry: isFerry, isStructure: isFerry || isSet("tunnel") || isSet("bridge")}
	for profileIndex, rules := range profileRules {
		attributes.factors[profileIndex] = rules.EvaluateWay(tags, membership[profileIndex])
	}
	return attributes
}

// readNodes reads the nodes in nodeIndex, and the bounds of all nodes of the extract.
func readNodes(ctx context.Context, extract osmimport.Extract, nodeIndex *osmimport.NodeIndex) (*extractData, error) {
	data := &extractData{coordinates: make([]geo.CoordinateE7, nodeIndex.Len()), barriers: map[uint32]barrierCostsM{}}
	// bounds is atomic because the filter runs concurrently with the visitor.
	var bounds atomic.Pointer[geo.Bounds]
	bounds.Store(new(geo.EmptyBounds()))
	extendsBounds := func(node *osm.Node) bool {
		return !bounds.Load().Contains(geo.Coordinate{Lat: node.Lat, Lon: node.Lon})
	}
	filter := func(node *osm.Node) bool { return extendsBounds(node) || nodeIndex.ContainsNode(node) }

	err := extract.ScanNodes(ctx, filter, func(node *osm.Node) {
		if extendsBounds(node) {
			bounds.Store(new(bounds.Load().Extend(geo.Coordinate{Lat: node.Lat, Lon: node.Lon})))
		}
		if index, isIndexed := nodeIndex.FindIndex(node.ID); isIndexed {
			nodeIndex.RecordNode(node)
			data.coordinates[index], _ = nodeIndex.CoordinateAt(index)
			data.resolvedNodeCount++
			data.recordBarrier(uint32(index), node.Tags)
		}
	})
	data.bounds = *bounds.Load()
	return data, err
}

// recordBarrier records node if passing it has a cost for any profile.
func (d *extractData) recordBarrier(node uint32, tags osm.Tags) {
	var costsM barrierCostsM
	for profileIndex, rules := range profileRules {
		costsM[profileIndex] = rules.EvaluateNode(tags)
	}
	if costsM != (barrierCostsM{}) {
		d.barriers[node] = costsM
	}
}

// addResolvedRuns splits scanned at the nodes that a clipped extract omits.
func (d *extractData) addResolvedRuns(scanned scannedWay, nodeIndex *osmimport.NodeIndex) {
	var nodes []uint32
	finishRun := func() {
		if nodes = slices.Compact(nodes); len(nodes) >= 2 {
			d.ways = append(d.ways, way{nodes: nodes, wayAttributes: scanned.wayAttributes})
		}
		nodes = nil
	}
	for _, id := range scanned.nodeIDs {
		index, _ := nodeIndex.FindIndex(id)
		if _, isResolved := nodeIndex.CoordinateAt(index); isResolved {
			nodes = append(nodes, uint32(index))
		} else {
			finishRun()
		}
	}
	finishRun()
}

// joinAtAntimeridian merges nodes of equal latitude at longitudes 180 and -180. OSM maps a road
// across the antimeridian as two ways that share no node.
func (d *extractData) joinAtAntimeridian() {
	const antimeridianE7 = 180e7
	nodesByLat := map[int32]uint32{}
	for _, way := range d.ways {
		for index, node := range way.nodes {
			coordinate := d.coordinates[node]
			if coordinate.Lon != antimeridianE7 && coordinate.Lon != -antimeridianE7 {
				continue
			}
			if _, exists := nodesByLat[coordinate.Lat]; !exists {
				nodesByLat[coordinate.Lat] = node
			}
			way.nodes[index] = nodesByLat[coordinate.Lat]
		}
	}
}
