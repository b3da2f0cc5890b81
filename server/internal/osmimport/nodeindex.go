package osmimport

import (
	"math"
	"slices"

	"github.com/paulmach/osm"

	"wayside/server/internal/geo"
)

// unresolvedCoordinate marks a node that a way references but a clipped extract omits.
var unresolvedCoordinate = geo.CoordinateE7{Lat: math.MinInt32}

// NodeIndex maps a fixed set of node ids to dense indexes and coordinates, in 16 bytes per node.
type NodeIndex struct {
	sortedIDs   []osm.NodeID
	coordinates []geo.CoordinateE7
}

// NewNodeIndex returns an index of the distinct values of ids, all unresolved. It overwrites ids.
func NewNodeIndex(ids []osm.NodeID) *NodeIndex {
	slices.Sort(ids)
	sortedIDs := slices.Clone(slices.Compact(ids))
	return &NodeIndex{
		sortedIDs:   sortedIDs,
		coordinates: slices.Repeat([]geo.CoordinateE7{unresolvedCoordinate}, len(sortedIDs)),
	}
}

// Len returns the number of distinct ids.
func (n *NodeIndex) Len() int {
	return len(n.sortedIDs)
}

// FindIndex returns the index of id in [0, Len()). It is safe to call concurrently with RecordNode.
func (n *NodeIndex) FindIndex(id osm.NodeID) (index int, found bool) {
	return slices.BinarySearch(n.sortedIDs, id)
}

// ContainsNode reports whether the id of node is indexed. It is a valid filter for ScanNodes.
func (n *NodeIndex) ContainsNode(node *osm.Node) bool {
	_, found := n.FindIndex(node.ID)
	return found
}

// RecordNode stores the coordinate of node if its id is indexed.
func (n *NodeIndex) RecordNode(node *osm.Node) {
	if index, found := n.FindIndex(node.ID); found {
		n.coordinates[index] = geo.Coordinate{Lat: node.Lat, Lon: node.Lon}.ToE7()
	}
}

// CoordinateAt returns the coordinate at index. resolved is false if no node was recorded there.
func (n *NodeIndex) CoordinateAt(index int) (coordinate geo.CoordinateE7, resolved bool) {
	return n.coordinates[index], n.coordinates[index] != unresolvedCoordinate
}

// FindCoordinate returns the coordinate of id. resolved is false if no such node was recorded.
func (n *NodeIndex) FindCoordinate(id osm.NodeID) (coordinate geo.CoordinateE7, resolved bool) {
	index, found := n.FindIndex(id)
	if !found {
		return geo.CoordinateE7{}, false
	}
	return n.CoordinateAt(index)
}
