// Package elevationtest writes SRTM tiles for tests.
package elevationtest

import (
	"encoding/binary"
	"math"
	"os"
	"testing"

	"github.com/stretchr/testify/require"
)

const (
	// SRTM3SideLength is the number of cells along one side of a 3-arcsecond tile.
	SRTM3SideLength = 1201
	// SRTM1SideLength is the number of cells along one side of a 1-arcsecond tile.
	SRTM1SideLength = 3601
	// Void is the value of a cell without data.
	Void = math.MinInt16
)

// WriteTile writes a tile to path. Row 0 is its north edge and column 0 its west edge.
func WriteTile(tb testing.TB, path string, sideLength int, computeElevationM func(row, column int) int) {
	tb.Helper()
	cells := make([]byte, 0, 2*sideLength*sideLength)
	for row := range sideLength {
		for column := range sideLength {
			cells = binary.BigEndian.AppendUint16(cells, uint16(computeElevationM(row, column)))
		}
	}
	require.NoError(tb, os.WriteFile(path, cells, 0o600))
}
