package livegraph

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestGCPercentFallsAsTheHeapGrows(t *testing.T) {
	t.Parallel()
	for liveBytes, expected := range map[uint64]int{8 << 20: 200, 128 << 20: 50, 8 << 30: 10} {
		assert.Equal(t, expected, computeGCPercent(liveBytes), "liveBytes %d", liveBytes)
	}
}
