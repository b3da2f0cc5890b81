package osmimport_test

import (
	"testing"

	"github.com/paulmach/osm"
	"github.com/stretchr/testify/assert"

	"wayside/server/internal/osmimport"
)

func TestNodeIndexCountsARepeatedIDOnce(t *testing.T) {
	t.Parallel()

	assert.Equal(t, 2, osmimport.NewNodeIndex([]osm.NodeID{9, 4, 9}).Len())
}

func TestNodeIndexResolvesOnlyRecordedNodes(t *testing.T) {
	t.Parallel()
	index := osmimport.NewNodeIndex([]osm.NodeID{9, 4})
	index.RecordNode(&osm.Node{ID: 4, Lat: 0, Lon: 0})
	index.RecordNode(&osm.Node{ID: 7, Lat: 1, Lon: 1})

	for id, expected := range map[osm.NodeID]bool{4: true, 7: false, 9: false} {
		_, actual := index.FindCoordinate(id)

		assert.Equal(t, expected, actual, "node %d", id)
	}
}
