package contraction

import "slices"

// maxSettledNodeCount bounds one witness search. A search that gives up causes a redundant
// shortcut, never a wrong path.
const maxSettledNodeCount = 500

// witnessSearch is an incremental Dijkstra search for paths that make a shortcut unnecessary.
type witnessSearch struct {
	linksByNode      [][]link
	weights          []uint32
	reachedNodes     []uint32
	queue            nodeQueue
	excludedNode     uint32
	settledNodeCount int
}

func newWitnessSearch(linksByNode [][]link) witnessSearch {
	return witnessSearch{
		linksByNode: linksByNode,
		weights:     slices.Repeat([]uint32{InfiniteWeight}, len(linksByNode)),
	}
}

func (s *witnessSearch) reset(source, excludedNode uint32) {
	for _, node := range s.reachedNodes {
		s.weights[node] = InfiniteWeight
	}
	s.reachedNodes = s.reachedNodes[:0]
	s.queue = s.queue[:0]
	s.excludedNode = excludedNode
	s.settledNodeCount = 0
	s.reachNode(source, 0)
}

// hasPath continues the search until it knows whether target is within maxWeight of the source.
func (s *witnessSearch) hasPath(target, maxWeight uint32) bool {
	for s.weights[target] > maxWeight && s.queue.peekKey() < maxWeight && s.settledNodeCount < maxSettledNodeCount {
		s.settleNextNode()
	}
	return s.weights[target] <= maxWeight
}

func (s *witnessSearch) settleNextNode() {
	nodeWeight, node := s.queue.pop()
	if nodeWeight > s.weights[node] {
		return
	}
	s.settledNodeCount++
	links := s.linksByNode[node]
	for index := range links {
		link := &links[index]
		weight := addWeights(nodeWeight, link.outgoing.weight)
		if weight < s.weights[link.neighbor] && link.neighbor != s.excludedNode {
			s.reachNode(link.neighbor, weight)
		}
	}
}

func (s *witnessSearch) reachNode(node, weight uint32) {
	s.weights[node] = weight
	s.reachedNodes = append(s.reachedNodes, node)
	s.queue.push(weight, node)
}
