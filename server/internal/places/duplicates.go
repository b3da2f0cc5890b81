package places

import (
	"cmp"
	"iter"
	"slices"
	"strings"

	"github.com/paulmach/osm"

	"wayside/server/internal/geo"
)

const duplicateRadiusM = 50

// mergeDuplicates returns one place for each transitive group of duplicates. It reorders matches.
func mergeDuplicates(matches []match) []Place {
	slices.SortFunc(matches, func(a, b match) int {
		return cmp.Compare(ComputeCellKey(a.Coordinate), ComputeCellKey(b.Coordinate))
	})

	groups := newDisjointSets(matches)
	for index, current := range matches {
		searchBounds := append(geo.CoverCircle(current.bounds.Center(), duplicateRadiusM), current.bounds)
		for otherIndex := range findCandidates(matches, searchBounds) {
			if isDuplicate(current, matches[otherIndex]) {
				groups.mergeSets(index, otherIndex)
			}
		}
	}

	for index, member := range matches {
		root := &matches[groups.findRoot(index)]
		root.Name = cmp.Or(root.Name, member.Name)
		root.Hours = cmp.Or(root.Hours, member.Hours)
	}
	places := make([]Place, 0, len(matches))
	for index, member := range matches {
		if groups.findRoot(index) == index {
			places = append(places, member.Place)
		}
	}
	return places
}

// findCandidates yields the indexes of sortedMatches in the cells that intersect searchBounds.
func findCandidates(sortedMatches []match, searchBounds []geo.Bounds) iter.Seq[int] {
	compareKey := func(candidate match, key CellKey) int { return cmp.Compare(ComputeCellKey(candidate.Coordinate), key) }
	return func(yield func(int) bool) {
		for _, cells := range CoverBounds(searchBounds...) {
			index, _ := slices.BinarySearchFunc(sortedMatches, cells.First, compareKey)
			for ; index < len(sortedMatches) && compareKey(sortedMatches[index], cells.Last) <= 0; index++ {
				if !yield(index) {
					return
				}
			}
		}
	}
}

// isDuplicate tests containment in one direction only: current as the area, other as the node.
func isDuplicate(current, other match) bool {
	if current.Category != other.Category {
		return false
	}
	// Concatenated extracts repeat the objects in their overlap.
	if current.OSMType == other.OSMType && current.OSMID == other.OSMID {
		return true
	}
	containsNode := current.OSMType != osm.TypeNode && other.OSMType == osm.TypeNode &&
		current.bounds.Contains(other.bounds.Center())
	if current.Name == "" || other.Name == "" {
		return containsNode
	}
	return strings.EqualFold(current.Name, other.Name) &&
		(containsNode || geo.DistanceM(current.bounds.Center(), other.bounds.Center()) <= duplicateRadiusM)
}

// disjointSets is a union-find structure over the indexes of matches.
type disjointSets struct {
	matches []match
	parents []int
}

func newDisjointSets(matches []match) disjointSets {
	parents := make([]int, len(matches))
	for index := range parents {
		parents[index] = index
	}
	return disjointSets{matches: matches, parents: parents}
}

func (s disjointSets) findRoot(index int) int {
	for s.parents[index] != index {
		s.parents[index] = s.parents[s.parents[index]]
		index = s.parents[index]
	}
	return index
}

// mergeSets keeps the lowest (OSM type, OSM id) as the root. "node" sorts first, so a mapped
// position wins over the centre of an area, and the place id does not depend on the file order.
func (s disjointSets) mergeSets(firstIndex, secondIndex int) {
	root, child := s.findRoot(firstIndex), s.findRoot(secondIndex)
	a, b := &s.matches[root], &s.matches[child]
	if cmp.Or(cmp.Compare(a.OSMType, b.OSMType), cmp.Compare(a.OSMID, b.OSMID)) > 0 {
		root, child = child, root
	}
	s.parents[child] = root
}
