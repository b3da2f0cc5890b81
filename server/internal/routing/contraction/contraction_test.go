package contraction_test

import (
	"context"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wayside/server/internal/routing/contraction"
)

const infinite = contraction.InfiniteWeight

// generateGraph returns a graph that may have one-way edges, loops, parallel edges, zero weights,
// ties and several components.
func generateGraph(random *rand.Rand, nodeCount int) contraction.Graph {
	maxWeight := 2 + random.Uint32N(100)
	chooseWeight := func() uint32 {
		if random.IntN(5) == 0 {
			return infinite
		}
		return random.Uint32N(maxWeight)
	}
	graph := contraction.Graph{NodeCount: nodeCount}
	for range nodeCount + random.IntN(nodeCount) {
		forwardWeight, backwardWeight := chooseWeight(), chooseWeight()
		if random.IntN(2) == 0 {
			backwardWeight = forwardWeight
		}
		graph.FromNodes = append(graph.FromNodes, random.Uint32N(uint32(nodeCount)))
		graph.ToNodes = append(graph.ToNodes, random.Uint32N(uint32(nodeCount)))
		graph.ForwardWeights = append(graph.ForwardWeights, forwardWeight)
		graph.BackwardWeights = append(graph.BackwardWeights, backwardWeight)
	}
	return graph
}

// runDijkstra returns the weight of the shortest path, or infinite.
func runDijkstra(graph contraction.Graph, sources, targets []contraction.Endpoint) uint32 {
	weights := slices.Repeat([]uint64{uint64(infinite)}, graph.NodeCount)
	var frontier []uint32
	relaxNode := func(node uint32, weight uint64) {
		if weight < weights[node] {
			weights[node] = weight
			frontier = append(frontier, node)
		}
	}
	for _, source := range sources {
		relaxNode(source.Node, uint64(source.Weight))
	}
	for len(frontier) > 0 {
		node := slices.MinFunc(frontier, func(first, second uint32) int { return int(weights[first]) - int(weights[second]) })
		frontier = slices.DeleteFunc(frontier, func(other uint32) bool { return other == node })
		for edge, from := range graph.FromNodes {
			if from == node {
				relaxNode(graph.ToNodes[edge], weights[node]+uint64(graph.ForwardWeights[edge]))
			}
			if graph.ToNodes[edge] == node {
				relaxNode(from, weights[node]+uint64(graph.BackwardWeights[edge]))
			}
		}
	}
	bestWeight := uint64(infinite)
	for _, target := range targets {
		bestWeight = min(bestWeight, weights[target.Node]+uint64(target.Weight))
	}
	return uint32(bestWeight)
}

type randomQuery struct {
	seed             uint64
	graph            contraction.Graph
	sources, targets []contraction.Endpoint
	path             contraction.Path
	found            bool
}

// runRandomQueries queries many small graphs, and one large enough for witness searches to give up.
func runRandomQueries(t *testing.T) []randomQuery {
	t.Helper()
	var queries []randomQuery
	for seed := range uint64(300) {
		random := rand.New(rand.NewPCG(seed, 0))
		nodeCount := 2 + random.IntN(100)
		if seed == 0 {
			nodeCount = 1500
		}
		graph := generateGraph(random, nodeCount)
		hierarchy, err := contraction.ContractGraph(t.Context(), graph, func(int) {})
		require.NoError(t, err)
		chooseEndpoints := func() (endpoints []contraction.Endpoint) {
			for range 1 + random.IntN(2) {
				endpoints = append(endpoints, contraction.Endpoint{Node: random.Uint32N(uint32(nodeCount)), Weight: random.Uint32N(20)})
			}
			return endpoints
		}
		for range 30 {
			query := randomQuery{seed: seed, graph: graph, sources: chooseEndpoints(), targets: chooseEndpoints()}
			query.path, query.found = hierarchy.FindPath(query.sources, query.targets)
			queries = append(queries, query)
		}
	}
	return queries
}

func TestFindPathAgreesWithDijkstraOnRandomGraphs(t *testing.T) {
	t.Parallel()
	for _, query := range runRandomQueries(t) {
		expectedWeight := runDijkstra(query.graph, query.sources, query.targets)

		actualWeight := infinite
		if query.found {
			actualWeight = query.path.Weight
		}

		require.Equal(t, expectedWeight, actualWeight, "seed %d", query.seed)
	}
}

func TestFindPathReturnsConsecutiveStepsThatSumToItsWeight(t *testing.T) {
	t.Parallel()
	queries := slices.DeleteFunc(runRandomQueries(t), func(query randomQuery) bool { return !query.found })
	require.NotEmpty(t, queries)
	for _, query := range queries {
		graph, source, target := query.graph, query.sources[query.path.SourceIndex], query.targets[query.path.TargetIndex]
		node, actualWeight := source.Node, uint64(source.Weight+target.Weight)
		for _, step := range query.path.Steps {
			from, to, weight := graph.FromNodes[step.Edge], graph.ToNodes[step.Edge], graph.ForwardWeights[step.Edge]
			if step.FromNode != from {
				from, to, weight = to, from, graph.BackwardWeights[step.Edge]
			}
			require.Equal(t, node, from, "seed %d", query.seed)
			node, actualWeight = to, actualWeight+uint64(weight)
		}
		require.Equal(t, target.Node, node, "seed %d", query.seed)
		require.Equal(t, uint64(query.path.Weight), actualWeight, "seed %d", query.seed)
	}
}

func TestContractGraphReportsEveryNodeOnce(t *testing.T) {
	t.Parallel()
	actualNodeCount := 0

	_, err := contraction.ContractGraph(t.Context(), contraction.Graph{NodeCount: 2500}, func(nodeCount int) { actualNodeCount += nodeCount })

	require.NoError(t, err)
	assert.Equal(t, 2500, actualNodeCount)
}

func TestContractGraphStopsWhenCancelledHalfWay(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())

	_, err := contraction.ContractGraph(ctx, contraction.Graph{NodeCount: 2500}, func(int) { cancel() })

	assert.ErrorIs(t, err, context.Canceled)
}
