package routing_test

import (
	"bytes"
	"io"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wayside/server/internal/geo"
	"wayside/server/internal/routing"
	"wayside/server/internal/routing/polyline"
)

// buildRingGraph returns a cycle of edges, which has shortcuts.
func buildRingGraph(t *testing.T) *routing.Graph {
	t.Helper()
	const nodeCount = 12
	locateNode := func(node uint32) polyline.Point {
		return polyline.Point{CoordinateE7: geo.CoordinateE7{Lat: int32(node * node * 1000), Lon: int32(node * 10_000)}}
	}
	network := &routing.Network{Bounds: geo.Bounds{Max: geo.Coordinate{Lat: 1, Lon: 1}}}
	for from := range uint32(nodeCount) {
		edge := routing.Edge{
			FromNode: from,
			ToNode:   (from + 1) % nodeCount,
			Weights:  [routing.ProfileCount]routing.Weights{{Forward: 10, Backward: 10}, {Forward: 20, Backward: 30}},
			CanSnap:  true,
		}
		network.AddEdge(edge, []polyline.Point{locateNode(edge.FromNode), locateNode(edge.ToNode)})
	}
	graph, err := routing.NewGraph(t.Context(), network, func(int64, int64) {})
	require.NoError(t, err)
	return graph
}

func serializeGraph(t *testing.T, graph *routing.Graph) []byte {
	t.Helper()
	var buffer bytes.Buffer
	require.NoError(t, graph.Write(&buffer))
	return buffer.Bytes()
}

func TestReadGraphRestoresEveryField(t *testing.T) {
	t.Parallel()
	expected := buildRingGraph(t)

	actual, err := routing.ReadGraph(iotest.OneByteReader(bytes.NewReader(serializeGraph(t, expected))))

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestReadGraphRejectsAnotherFormatVersion(t *testing.T) {
	t.Parallel()
	content := serializeGraph(t, buildRingGraph(t))
	content[0]++

	_, err := routing.ReadGraph(bytes.NewReader(content))

	assert.ErrorIs(t, err, routing.ErrFormatVersion)
}

func TestReadGraphRejectsEveryTruncation(t *testing.T) {
	t.Parallel()
	content := serializeGraph(t, buildRingGraph(t))
	for sizeBytes := range content {
		_, err := routing.ReadGraph(bytes.NewReader(content[:sizeBytes]))

		require.Error(t, err, "sizeBytes %d", sizeBytes)
	}
}

func TestWriteReturnsTheErrorOfItsWriter(t *testing.T) {
	t.Parallel()
	reader, writer := io.Pipe()
	require.NoError(t, reader.Close())

	assert.ErrorIs(t, buildRingGraph(t).Write(writer), io.ErrClosedPipe)
}
