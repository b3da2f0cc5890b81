// Package contraction finds shortest paths with a contraction hierarchy (Geisberger et al., 2008).
package contraction

import "math"

// InfiniteWeight is the weight of a direction that cannot be traversed.
const InfiniteWeight uint32 = math.MaxUint32

// Graph is an edge list in parallel slices, indexed by edge. Forward is from FromNodes to ToNodes.
type Graph struct {
	NodeCount       int
	FromNodes       []uint32
	ToNodes         []uint32
	ForwardWeights  []uint32
	BackwardWeights []uint32
}

// Bits of Hierarchy.flags.
const (
	flagUpward   uint8 = 1 << iota // The arc leads from its owner to its head.
	flagDownward                   // The arc leads from its head to its owner.
	flagShortcut                   // vias holds the bypassed node instead of an edge.
)

// Hierarchy is an immutable contraction hierarchy, safe for concurrent use.
//
// An arc is an edge or a shortcut. Of its two nodes, the one contracted first owns it and the other
// is its head. The arcs of node n have the indexes [firstArcs[n], firstArcs[n+1]).
type Hierarchy struct {
	firstArcs []uint32
	heads     []uint32
	weights   []uint32
	vias      []uint32
	flags     []uint8
}

// ListArrays returns pointers to the slices that hold the hierarchy's state, for serialization.
func (h *Hierarchy) ListArrays() []any {
	return []any{&h.firstArcs, &h.heads, &h.weights, &h.vias, &h.flags}
}

// CountShortcuts returns the number of arcs that contraction added.
func (h *Hierarchy) CountShortcuts() int {
	shortcutCount := 0
	for _, flags := range h.flags {
		if flags&flagShortcut != 0 {
			shortcutCount++
		}
	}
	return shortcutCount
}

// newHierarchy flattens the links that each node had when it was contracted.
func newHierarchy(linksByNode [][]link) Hierarchy {
	hierarchy := Hierarchy{firstArcs: make([]uint32, 1, len(linksByNode)+1)}
	for _, links := range linksByNode {
		for _, link := range links {
			if link.outgoing == link.incoming {
				hierarchy.appendArc(link.neighbor, link.outgoing, flagUpward|flagDownward)
			} else {
				hierarchy.appendArc(link.neighbor, link.outgoing, flagUpward)
				hierarchy.appendArc(link.neighbor, link.incoming, flagDownward)
			}
		}
		hierarchy.firstArcs = append(hierarchy.firstArcs, uint32(len(hierarchy.heads)))
	}
	return hierarchy
}

func (h *Hierarchy) appendArc(head uint32, arc arc, flags uint8) {
	if !arc.exists() {
		return
	}
	if arc.edgeCount > 1 {
		flags |= flagShortcut
	}
	h.heads = append(h.heads, head)
	h.weights = append(h.weights, arc.weight)
	h.vias = append(h.vias, arc.via)
	h.flags = append(h.flags, flags)
}

// addWeights returns the sum of two weights, saturated at InfiniteWeight.
func addWeights(first, second uint32) uint32 {
	return uint32(min(uint64(first)+uint64(second), uint64(InfiniteWeight)))
}
