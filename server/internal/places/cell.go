package places

import "wayside/server/internal/geo"

// A cell is 0.01 degrees high and 0.002 degrees wide. Each row of cells costs one index seek, while
// narrow columns cost nothing and reduce the rows that are read outside the bounds.
const (
	cellHeightE7 = 100_000
	cellWidthE7  = 20_000
	maxLatE7     = 900_000_000
	maxLonE7     = 1_800_000_000
	columnCount  = 2*maxLonE7/cellWidthE7 + 1
)

// CellKey numbers the cells of a worldwide grid in row-major order. It is stored with each place,
// so a change of the grid requires a new import.
type CellKey uint32

// CellRange is an interval of keys that includes First and Last.
type CellRange struct {
	First, Last CellKey
}

// ComputeCellKey returns the key of the cell that contains coordinate.
func ComputeCellKey(coordinate geo.CoordinateE7) CellKey {
	row := (int64(coordinate.Lat) + maxLatE7) / cellHeightE7
	column := (int64(coordinate.Lon) + maxLonE7) / cellWidthE7
	return CellKey(row*columnCount + column)
}

// CoverBounds returns one range for each row of cells that intersects each of boundsList.
func CoverBounds(boundsList ...geo.Bounds) []CellRange {
	var ranges []CellRange
	for _, bounds := range boundsList {
		southWest, northEast := ComputeCellKey(bounds.Min.ToE7()), ComputeCellKey(bounds.Max.ToE7())
		for row := southWest / columnCount; row <= northEast/columnCount; row++ {
			ranges = append(ranges, CellRange{
				First: row*columnCount + southWest%columnCount,
				Last:  row*columnCount + northEast%columnCount,
			})
		}
	}
	return ranges
}
