package contraction

import (
	"slices"
	"sync"
)

// Endpoint is a node at which a path may start or end, and the weight that this choice adds.
type Endpoint struct {
	Node   uint32
	Weight uint32
}

// Step is the traversal of Edge, starting at FromNode.
type Step struct {
	Edge     uint32
	FromNode uint32
}

// Path is a shortest path. Weight includes the weights of its two endpoints.
type Path struct {
	SourceIndex int
	TargetIndex int
	Weight      uint32
	Steps       []Step
}

// FindPath returns the shortest path from any of sources to any of targets, or false if none exists.
func (h *Hierarchy) FindPath(sources, targets []Endpoint) (Path, bool) {
	forward := startSearch(sources, flagUpward, flagDownward)
	defer searchPool.Put(forward)
	backward := startSearch(targets, flagDownward, flagUpward)
	defer searchPool.Put(backward)

	bestWeight, meetingNode := InfiniteWeight, noParent
	for min(forward.queue.peekKey(), backward.queue.peekKey()) < bestWeight {
		current, opposite := forward, backward
		if backward.queue.peekKey() < forward.queue.peekKey() {
			current, opposite = backward, forward
		}
		nodeWeight, node := current.queue.pop()
		if nodeWeight > current.getWeight(node) {
			continue
		}
		if weight := addWeights(nodeWeight, opposite.getWeight(node)); weight < bestWeight {
			bestWeight, meetingNode = weight, node
		}
		if !current.isStalled(h, node, nodeWeight) {
			current.relaxArcs(h, node, nodeWeight)
		}
	}
	if bestWeight == InfiniteWeight {
		return Path{}, false
	}

	nodes := forward.traceParents(meetingNode)
	slices.Reverse(nodes)
	nodes = append(nodes, backward.traceParents(meetingNode)[1:]...)
	path := Path{
		SourceIndex: forward.findEndpointIndex(sources, nodes[0]),
		TargetIndex: backward.findEndpointIndex(targets, nodes[len(nodes)-1]),
		Weight:      bestWeight,
	}
	isAscending := true
	for index, from := range nodes[:len(nodes)-1] {
		isAscending = isAscending && from != meetingNode
		path.Steps = h.appendSteps(path.Steps, from, nodes[index+1], isAscending)
	}
	return path, true
}

// appendSteps appends the edges that the arc between from and to stands for. isAscending tells
// whether from was contracted before to.
func (h *Hierarchy) appendSteps(steps []Step, from, to uint32, isAscending bool) []Step {
	owner, head, directionFlag := from, to, flagUpward
	if !isAscending {
		owner, head, directionFlag = to, from, flagDownward
	}
	arc := h.firstArcs[owner]
	for h.heads[arc] != head || h.flags[arc]&directionFlag == 0 {
		arc++
	}
	via := h.vias[arc]
	if h.flags[arc]&flagShortcut == 0 {
		return append(steps, Step{Edge: via, FromNode: from})
	}
	return h.appendSteps(h.appendSteps(steps, from, via, false), via, to, true)
}

const noParent = ^uint32(0)

type label struct {
	weight uint32
	parent uint32
}

// upwardSearch is one half of the bidirectional search. Its labels are in a map, so the memory of
// a query depends on the search space and not on the size of the graph.
type upwardSearch struct {
	labels        map[uint32]label
	queue         nodeQueue
	directionFlag uint8
	oppositeFlag  uint8
}

var searchPool = sync.Pool{New: func() any { return &upwardSearch{labels: map[uint32]label{}} }}

func startSearch(endpoints []Endpoint, directionFlag, oppositeFlag uint8) *upwardSearch {
	search := searchPool.Get().(*upwardSearch)
	clear(search.labels)
	search.queue = search.queue[:0]
	search.directionFlag, search.oppositeFlag = directionFlag, oppositeFlag
	for _, endpoint := range endpoints {
		search.relaxNode(endpoint.Node, label{weight: endpoint.Weight, parent: noParent})
	}
	return search
}

func (s *upwardSearch) getWeight(node uint32) uint32 {
	if label, isReached := s.labels[node]; isReached {
		return label.weight
	}
	return InfiniteWeight
}

// isStalled reports whether a higher node offers a lighter path to node. No shortest path then
// ascends through node (stall-on-demand).
func (s *upwardSearch) isStalled(h *Hierarchy, node, nodeWeight uint32) bool {
	for arc := h.firstArcs[node]; arc < h.firstArcs[node+1]; arc++ {
		if h.flags[arc]&s.oppositeFlag != 0 && addWeights(s.getWeight(h.heads[arc]), h.weights[arc]) < nodeWeight {
			return true
		}
	}
	return false
}

func (s *upwardSearch) relaxArcs(h *Hierarchy, node, nodeWeight uint32) {
	for arc := h.firstArcs[node]; arc < h.firstArcs[node+1]; arc++ {
		if h.flags[arc]&s.directionFlag != 0 {
			s.relaxNode(h.heads[arc], label{weight: addWeights(nodeWeight, h.weights[arc]), parent: node})
		}
	}
}

func (s *upwardSearch) relaxNode(node uint32, candidate label) {
	if candidate.weight < s.getWeight(node) {
		s.labels[node] = candidate
		s.queue.push(candidate.weight, node)
	}
}

// traceParents returns the nodes from node back to the endpoint from which the search reached it.
func (s *upwardSearch) traceParents(node uint32) []uint32 {
	var nodes []uint32
	for ; node != noParent; node = s.labels[node].parent {
		nodes = append(nodes, node)
	}
	return nodes
}

func (s *upwardSearch) findEndpointIndex(endpoints []Endpoint, node uint32) int {
	return slices.Index(endpoints, Endpoint{Node: node, Weight: s.getWeight(node)})
}
