// Package routing finds hiking and cycling routes on a graph held in memory.
package routing

import (
	"wayside/server/internal/geo"
	"wayside/server/internal/routing/contraction"
	"wayside/server/internal/routing/polyline"
)

// Profile names a set of edge weights.
type Profile string

// The routing profiles.
const (
	Hike Profile = "hike"
	Bike Profile = "bike"
)

// Profiles lists the profiles in the order of every per-profile array.
var Profiles = [...]Profile{Hike, Bike}

// ProfileCount is the length of every per-profile array.
const ProfileCount = len(Profiles)

// Graph is an immutable routing graph, safe for concurrent use. The profiles share its nodes, edges
// and geometry.
type Graph struct {
	bounds    geo.Bounds
	nodeCount uint32
	fromNodes []uint32
	toNodes   []uint32
	// polylines holds the geometry of each edge, from its from-node to its to-node.
	polylines polyline.Index
	layers    [ProfileCount]profileLayer
}

// profileLayer is the part of a Graph that belongs to one profile. Its slices are indexed by edge.
type profileLayer struct {
	forwardWeights  []uint32
	backwardWeights []uint32
	snapClasses     []uint8
	hierarchy       contraction.Hierarchy
}

// CountNodes returns the number of nodes.
func (g *Graph) CountNodes() int {
	return int(g.nodeCount)
}

// CountEdges returns the number of edges.
func (g *Graph) CountEdges() int {
	return len(g.fromNodes)
}

// CountShortcuts returns the number of shortcuts of all profiles.
func (g *Graph) CountShortcuts() int {
	shortcutCount := 0
	for index := range g.layers {
		shortcutCount += g.layers[index].hierarchy.CountShortcuts()
	}
	return shortcutCount
}
