package routing

import (
	"context"
	"slices"
	"sync"

	"golang.org/x/sync/errgroup"

	"wayside/server/internal/geo"
	"wayside/server/internal/routing/contraction"
	"wayside/server/internal/routing/polyline"
)

// Weights holds the weights of an edge. A blocked direction has contraction.InfiniteWeight.
type Weights struct {
	Forward, Backward uint32
}

// Edge joins two nodes of a Network. Node ids need not be consecutive.
type Edge struct {
	FromNode, ToNode uint32
	Weights          [ProfileCount]Weights
	// CanSnap tells whether a route may start or end on the edge.
	CanSnap bool
}

// Network is the input of NewGraph.
type Network struct {
	// Bounds is the area of the source data, including the parts without edges.
	Bounds    geo.Bounds
	edges     []Edge
	polylines polyline.Store
	maxNodeID uint32
}

// AddEdge adds edge with its geometry, which has at least two points and starts at edge.FromNode.
func (n *Network) AddEdge(edge Edge, points []polyline.Point) {
	n.edges = append(n.edges, edge)
	n.polylines.AddPolyline(points)
	n.maxNodeID = max(n.maxNodeID, edge.FromNode, edge.ToNode)
}

// NewGraph indexes network and contracts it for all profiles in parallel. It calls reportProgress
// from one goroutine at a time.
func NewGraph(ctx context.Context, network *Network, reportProgress func(done, total int64)) (*Graph, error) {
	graph := indexNetwork(network)

	var progressMutex sync.Mutex
	var contractedNodeCount int64
	addProgress := func(nodeCount int) {
		progressMutex.Lock()
		defer progressMutex.Unlock()
		contractedNodeCount += int64(nodeCount)
		reportProgress(contractedNodeCount, int64(graph.CountNodes()*ProfileCount))
	}

	var group errgroup.Group
	for index := range graph.layers {
		group.Go(func() (err error) {
			layer := &graph.layers[index]
			edges := contraction.Graph{
				NodeCount:       graph.CountNodes(),
				FromNodes:       graph.fromNodes,
				ToNodes:         graph.toNodes,
				ForwardWeights:  layer.forwardWeights,
				BackwardWeights: layer.backwardWeights,
			}
			graph.markFragments(layer, findStrongComponents(edges))
			layer.hierarchy, err = contraction.ContractGraph(ctx, edges, addProgress)
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	return graph, nil
}

// indexNetwork numbers edges and nodes in the order of the spatial index, so that neighbors on the
// map are also close in memory.
func indexNetwork(network *Network) *Graph {
	polylines, sourceIDs := polyline.NewIndex(&network.polylines)
	graph := &Graph{bounds: network.Bounds, polylines: polylines}

	nodesBySourceID := slices.Repeat([]uint32{unassigned}, int(network.maxNodeID)+1)
	getOrAssignNode := func(sourceID uint32) uint32 {
		if nodesBySourceID[sourceID] == unassigned {
			nodesBySourceID[sourceID] = graph.nodeCount
			graph.nodeCount++
		}
		return nodesBySourceID[sourceID]
	}
	for _, sourceID := range sourceIDs {
		edge := network.edges[sourceID]
		graph.fromNodes = append(graph.fromNodes, getOrAssignNode(edge.FromNode))
		graph.toNodes = append(graph.toNodes, getOrAssignNode(edge.ToNode))
		for index, weights := range edge.Weights {
			graph.layers[index].addEdge(weights, edge.CanSnap)
		}
	}
	return graph
}

func (l *profileLayer) addEdge(weights Weights, canSnap bool) {
	snapClass := snapNever
	if canSnap && min(weights.Forward, weights.Backward) != contraction.InfiniteWeight {
		snapClass = snapPreferred
	}
	l.forwardWeights = append(l.forwardWeights, weights.Forward)
	l.backwardWeights = append(l.backwardWeights, weights.Backward)
	l.snapClasses = append(l.snapClasses, snapClass)
}
