package contraction

import (
	"context"
	"slices"
)

// checkpointInterval is the number of nodes between two progress reports or cancellation checks.
const checkpointInterval = 1024

// arc is one direction of a link. via is an edge if edgeCount is 1, else the bypassed node.
type arc struct {
	weight    uint32
	via       uint32
	edgeCount uint32
}

func (a arc) exists() bool { return a.weight != InfiniteWeight }

// link holds the lightest arc in each direction between a node and one neighbor.
type link struct {
	neighbor uint32
	outgoing arc
	incoming arc
}

type shortcut struct {
	from, to uint32
	arc      arc
}

type contractor struct {
	// linksByNode links uncontracted nodes only. A contracted node keeps its last links.
	linksByNode [][]link
	// levels holds each node's depth in the hierarchy so far.
	levels    []uint32
	witness   witnessSearch
	shortcuts []shortcut
}

// ContractGraph builds the hierarchy of graph. It calls reportProgress with the number of nodes
// contracted since the previous call. The result depends only on graph.
func ContractGraph(ctx context.Context, graph Graph, reportProgress func(nodeCount int)) (Hierarchy, error) {
	c := newContractor(graph)
	queue := make(nodeQueue, 0, graph.NodeCount)
	for node := range uint32(graph.NodeCount) {
		if node%checkpointInterval == 0 && ctx.Err() != nil {
			return Hierarchy{}, ctx.Err()
		}
		queue.push(c.computePriority(node, c.findShortcuts(node)), node)
	}
	for len(queue) > 0 {
		if err := ctx.Err(); err != nil {
			return Hierarchy{}, err
		}
		batchSize := min(checkpointInterval, len(queue))
		for range batchSize {
			c.contractNextNode(&queue)
		}
		reportProgress(batchSize)
	}
	return newHierarchy(c.linksByNode), nil
}

func newContractor(graph Graph) *contractor {
	linksByNode := make([][]link, graph.NodeCount)
	c := &contractor{
		linksByNode: linksByNode,
		levels:      make([]uint32, graph.NodeCount),
		witness:     newWitnessSearch(linksByNode),
	}
	for edge := range uint32(len(graph.FromNodes)) {
		from, to := graph.FromNodes[edge], graph.ToNodes[edge]
		c.addArc(from, to, arc{weight: graph.ForwardWeights[edge], via: edge, edgeCount: 1})
		c.addArc(to, from, arc{weight: graph.BackwardWeights[edge], via: edge, edgeCount: 1})
	}
	return c
}

// contractNextNode contracts the node with the lowest priority. Priorities are updated lazily: a
// node returns to the queue if its current priority is no longer the lowest.
func (c *contractor) contractNextNode(queue *nodeQueue) {
	for {
		_, node := queue.pop()
		shortcuts := c.findShortcuts(node)
		if priority := c.computePriority(node, shortcuts); priority > queue.peekKey() {
			queue.push(priority, node)
			continue
		}
		c.detachNode(node)
		for _, shortcut := range shortcuts {
			c.addArc(shortcut.from, shortcut.to, shortcut.arc)
		}
		return
	}
}

// findShortcuts returns the shortcuts that preserve shortest paths when node is removed. The
// result is valid until the next call.
func (c *contractor) findShortcuts(node uint32) []shortcut {
	c.shortcuts = c.shortcuts[:0]
	for _, source := range c.linksByNode[node] {
		if !source.incoming.exists() {
			continue
		}
		c.witness.reset(source.neighbor, node)
		for _, target := range c.linksByNode[node] {
			if target.neighbor == source.neighbor || !target.outgoing.exists() {
				continue
			}
			bypass := arc{
				weight:    addWeights(source.incoming.weight, target.outgoing.weight),
				via:       node,
				edgeCount: source.incoming.edgeCount + target.outgoing.edgeCount,
			}
			if !c.witness.hasPath(target.neighbor, bypass.weight) {
				c.shortcuts = append(c.shortcuts, shortcut{from: source.neighbor, to: target.neighbor, arc: bypass})
			}
		}
	}
	return c.shortcuts
}

// computePriority is low for a node that keeps the hierarchy shallow and whose shortcuts are few
// and short in relation to the arcs that they replace.
func (c *contractor) computePriority(node uint32, shortcuts []shortcut) uint32 {
	const levelFactor, arcRatioFactor, edgeRatioFactor = 100, 400, 200
	removedArcCount, removedEdgeCount, addedEdgeCount := 1, 1, 0
	for _, link := range c.linksByNode[node] {
		for _, arc := range [...]arc{link.outgoing, link.incoming} {
			if arc.exists() {
				removedArcCount++
				removedEdgeCount += int(arc.edgeCount)
			}
		}
	}
	for _, shortcut := range shortcuts {
		addedEdgeCount += int(shortcut.arc.edgeCount)
	}
	return levelFactor*c.levels[node] +
		uint32(arcRatioFactor*len(shortcuts)/removedArcCount) +
		uint32(edgeRatioFactor*addedEdgeCount/removedEdgeCount)
}

func (c *contractor) detachNode(node uint32) {
	leadsToNode := func(candidate link) bool { return candidate.neighbor == node }
	for _, link := range c.linksByNode[node] {
		c.linksByNode[link.neighbor] = slices.DeleteFunc(c.linksByNode[link.neighbor], leadsToNode)
		c.levels[link.neighbor] = max(c.levels[link.neighbor], c.levels[node]+1)
	}
}

// addArc adds arc unless it is a loop or an arc of at most its weight already joins from and to.
func (c *contractor) addArc(from, to uint32, arc arc) {
	if from == to || !arc.exists() {
		return
	}
	if link := c.getOrCreateLink(from, to); arc.weight < link.outgoing.weight {
		link.outgoing = arc
		c.getOrCreateLink(to, from).incoming = arc
	}
}

func (c *contractor) getOrCreateLink(node, neighbor uint32) *link {
	links := c.linksByNode[node]
	for index := range links {
		if links[index].neighbor == neighbor {
			return &links[index]
		}
	}
	absent := arc{weight: InfiniteWeight}
	c.linksByNode[node] = append(links, link{neighbor: neighbor, outgoing: absent, incoming: absent})
	return &c.linksByNode[node][len(links)]
}
