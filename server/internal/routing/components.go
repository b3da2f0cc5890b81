package routing

import (
	"math"
	"slices"

	"wayside/server/internal/routing/contraction"
)

// unassigned marks an entry that has no node or component yet.
const unassigned uint32 = math.MaxUint32

// findStrongComponents returns the strongly connected component of each node, by Kosaraju's
// algorithm. A component's id is one of its nodes.
func findStrongComponents(graph contraction.Graph) []uint32 {
	postorder := make([]uint32, 0, graph.NodeCount)
	search := newDepthFirstSearch(graph)
	for root := range uint32(graph.NodeCount) {
		search.visitNodes(root, func(node uint32) { postorder = append(postorder, node) })
	}

	reversed := graph
	reversed.FromNodes, reversed.ToNodes = graph.ToNodes, graph.FromNodes
	components := make([]uint32, graph.NodeCount)
	search = newDepthFirstSearch(reversed)
	for _, root := range slices.Backward(postorder) {
		search.visitNodes(root, func(node uint32) { components[node] = root })
	}
	return components
}

// depthFirstSearch is iterative, because a path can have millions of nodes.
type depthFirstSearch struct {
	// firstArcs holds each node's first untraversed arc, as the head of a linked list in arcs.
	firstArcs []uint32
	arcs      []listedArc
	isVisited []bool
}

type listedArc struct {
	head    uint32
	nextArc uint32
}

func newDepthFirstSearch(graph contraction.Graph) *depthFirstSearch {
	search := &depthFirstSearch{
		firstArcs: slices.Repeat([]uint32{unassigned}, graph.NodeCount),
		arcs:      make([]listedArc, 0, 2*len(graph.FromNodes)),
		isVisited: make([]bool, graph.NodeCount),
	}
	addArc := func(from, to, weight uint32) {
		if weight != contraction.InfiniteWeight {
			search.arcs = append(search.arcs, listedArc{head: to, nextArc: search.firstArcs[from]})
			search.firstArcs[from] = uint32(len(search.arcs) - 1)
		}
	}
	for edge, from := range graph.FromNodes {
		addArc(from, graph.ToNodes[edge], graph.ForwardWeights[edge])
		addArc(graph.ToNodes[edge], from, graph.BackwardWeights[edge])
	}
	return search
}

// visitNodes calls visit in postorder for each node reachable from root that no earlier call visited.
func (s *depthFirstSearch) visitNodes(root uint32, visit func(node uint32)) {
	if s.isVisited[root] {
		return
	}
	s.isVisited[root] = true
	stack := []uint32{root}
	for len(stack) > 0 {
		node := stack[len(stack)-1]
		if s.firstArcs[node] == unassigned {
			stack = stack[:len(stack)-1]
			visit(node)
			continue
		}
		arc := s.arcs[s.firstArcs[node]]
		s.firstArcs[node] = arc.nextArc
		if !s.isVisited[arc.head] {
			s.isVisited[arc.head] = true
			stack = append(stack, arc.head)
		}
	}
}
