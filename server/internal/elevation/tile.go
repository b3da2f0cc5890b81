package elevation

import (
	"encoding/binary"
	"errors"
	"fmt"
	"math"
	"os"

	"wayside/server/internal/geo"
)

// ErrTileSize is returned for a .hgt file that is neither an SRTM3 nor an SRTM1 tile.
var ErrTileSize = errors.New("elevation: tile must have 1201 × 1201 or 3601 × 3601 two-byte cells")

const (
	voidValue     = math.MinInt16
	cellSizeBytes = 2
)

var sideLengthsBySizeBytes = map[int]int{
	1201 * 1201 * cellSizeBytes: 1201,
	3601 * 3601 * cellSizeBytes: 3601,
}

// tile is a square of big-endian int16 cells, north row first. Its outer cells lie on whole degrees.
type tile struct {
	corner     tileCorner
	sideLength int
	cells      []byte
}

func readTile(path string, corner tileCorner) (tile, error) {
	cells, err := os.ReadFile(path)
	if err != nil {
		return tile{}, fmt.Errorf("elevation: %w", err)
	}
	sideLength, isKnownSize := sideLengthsBySizeBytes[len(cells)]
	if !isKnownSize {
		return tile{}, fmt.Errorf("%w, got %d bytes in %s", ErrTileSize, len(cells), path)
	}
	return tile{corner: corner, sideLength: sideLength, cells: cells}, nil
}

// sampleElevationM interpolates bilinearly between the four cells around coordinate.
func (t tile) sampleElevationM(coordinate geo.Coordinate) float64 {
	row, rowFraction := t.splitOffset(float64(t.corner.lat+1) - coordinate.Lat)
	column, columnFraction := t.splitOffset(coordinate.Lon - float64(t.corner.lon))
	sampleRow := func(row int) float64 {
		return t.getElevationM(row, column)*(1-columnFraction) + t.getElevationM(row, column+1)*columnFraction
	}
	return sampleRow(row)*(1-rowFraction) + sampleRow(row+1)*rowFraction
}

// splitOffset converts an offset in [0, 1] degrees to a cell index and the fraction of the way to
// the next cell.
func (t tile) splitOffset(offsetDegrees float64) (index int, fraction float64) {
	offsetCells := offsetDegrees * float64(t.sideLength-1)
	index = min(int(offsetCells), t.sideLength-2)
	return index, offsetCells - float64(index)
}

func (t tile) getElevationM(row, column int) float64 {
	if value := t.readCell(row, column); value != voidValue {
		return float64(value)
	}
	return t.fillVoid(row, column)
}

// fillVoid returns the inverse-distance mean of the nearest valid cells to the north, south, west
// and east, which is exact on a plane. It returns NaN if there is none.
func (t tile) fillVoid(row, column int) float64 {
	var weightedSumM, weightSum float64
	for _, step := range [...]struct{ row, column int }{{-1, 0}, {1, 0}, {0, -1}, {0, 1}} {
		for distance := 1; t.containsCell(row+distance*step.row, column+distance*step.column); distance++ {
			if value := t.readCell(row+distance*step.row, column+distance*step.column); value != voidValue {
				weightedSumM += float64(value) / float64(distance)
				weightSum += 1 / float64(distance)
				break
			}
		}
	}
	return weightedSumM / weightSum
}

func (t tile) containsCell(row, column int) bool {
	return min(row, column) >= 0 && max(row, column) < t.sideLength
}

func (t tile) readCell(row, column int) int16 {
	return int16(binary.BigEndian.Uint16(t.cells[(row*t.sideLength+column)*cellSizeBytes:]))
}
