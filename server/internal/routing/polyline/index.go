package polyline

import (
	"cmp"
	"iter"
	"math"
	"slices"

	"wayside/server/internal/geo"
)

// childCount is the number of polylines in a leaf of the R-tree, and of boxes in any other node.
const childCount = 8

// Index is a Store with a packed Hilbert R-tree. Its polylines are sorted along the Hilbert curve,
// so a leaf covers consecutive ids and the tree needs no pointers.
type Index struct {
	Store
	// boxes holds the levels of the tree from the leaves to the root.
	boxes []box
	// levelOffsets holds the index in boxes at which each level starts, then len(boxes).
	levelOffsets []uint32
}

// NewIndex indexes the polylines of source. Polyline id of the index is polyline sourceIDs[id] of
// source.
func NewIndex(source *Store) (index Index, sourceIDs []uint32) {
	sourceIDs = sortAlongHilbertCurve(source)
	level := make([]box, len(sourceIDs))
	var points []Point
	for id, sourceID := range sourceIDs {
		points = source.AppendPoints(points[:0], sourceID)
		index.AddPolyline(points)
		level[id] = coverPoints(points)
	}

	index.levelOffsets = []uint32{0}
	for {
		level = buildParentLevel(level)
		index.boxes = append(index.boxes, level...)
		index.levelOffsets = append(index.levelOffsets, uint32(len(index.boxes)))
		if len(level) <= 1 {
			return index, sourceIDs
		}
	}
}

// ListArrays returns pointers to the slices that hold the index's state, for serialization.
func (x *Index) ListArrays() []any {
	return append(x.Store.ListArrays(), &x.boxes, &x.levelOffsets)
}

// findCandidates yields the ids of a superset of the polylines within radiusM of center.
func (x *Index) findCandidates(center geo.Coordinate, radiusM float64) iter.Seq[uint32] {
	return func(yield func(uint32) bool) {
		rootLevel := len(x.levelOffsets) - 2
		for _, bounds := range geo.CoverCircle(center, radiusM) {
			if !x.searchSubtree(rootLevel, 0, box{Min: bounds.Min.ToE7(), Max: bounds.Max.ToE7()}, yield) {
				return
			}
		}
	}
}

// searchSubtree returns false once yield does. Level -1 is the polylines themselves.
func (x *Index) searchSubtree(level int, indexInLevel uint32, area box, yield func(uint32) bool) bool {
	if level < 0 {
		return int(indexInLevel) >= x.Len() || yield(indexInLevel)
	}
	boxIndex := x.levelOffsets[level] + indexInLevel
	if boxIndex >= x.levelOffsets[level+1] || !x.boxes[boxIndex].intersects(area) {
		return true
	}
	for child := range uint32(childCount) {
		if !x.searchSubtree(level-1, indexInLevel*childCount+child, area, yield) {
			return false
		}
	}
	return true
}

// box is a bounding box. encoding/binary requires its fields to be exported.
type box struct {
	Min, Max geo.CoordinateE7
}

func (b box) intersects(other box) bool {
	return b.Min.Lat <= other.Max.Lat && other.Min.Lat <= b.Max.Lat &&
		b.Min.Lon <= other.Max.Lon && other.Min.Lon <= b.Max.Lon
}

func (b box) extend(other box) box {
	return box{
		Min: geo.CoordinateE7{Lat: min(b.Min.Lat, other.Min.Lat), Lon: min(b.Min.Lon, other.Min.Lon)},
		Max: geo.CoordinateE7{Lat: max(b.Max.Lat, other.Max.Lat), Lon: max(b.Max.Lon, other.Max.Lon)},
	}
}

// coverPoints returns the box of a polyline, which spans all longitudes if it crosses the antimeridian.
func coverPoints(points []Point) box {
	cover := box{Min: points[0].CoordinateE7, Max: points[0].CoordinateE7}
	for _, point := range points {
		cover = cover.extend(box{Min: point.CoordinateE7, Max: point.CoordinateE7})
	}
	if cover.Max.ToDegrees().Lon-cover.Min.ToDegrees().Lon > 180 {
		cover.Min.Lon, cover.Max.Lon = math.MinInt32, math.MaxInt32
	}
	return cover
}

func buildParentLevel(level []box) []box {
	var parents []box
	for children := range slices.Chunk(level, childCount) {
		parent := children[0]
		for _, child := range children {
			parent = parent.extend(child)
		}
		parents = append(parents, parent)
	}
	return parents
}

// sortAlongHilbertCurve returns the ids of store, ordered by the middle point of each polyline.
func sortAlongHilbertCurve(store *Store) []uint32 {
	ids := make([]uint32, store.Len())
	keys := make([]uint64, store.Len())
	var points []Point
	for id := range uint32(store.Len()) {
		points = store.AppendPoints(points[:0], id)
		ids[id], keys[id] = id, computeHilbertKey(points[len(points)/2].CoordinateE7)
	}
	slices.SortFunc(ids, func(first, second uint32) int {
		return cmp.Or(cmp.Compare(keys[first], keys[second]), cmp.Compare(first, second))
	})
	return ids
}

// computeHilbertKey returns the position of coordinate on a Hilbert curve of order 32.
func computeHilbertKey(coordinate geo.CoordinateE7) uint64 {
	const signBit = 1 << 31
	x, y := uint32(coordinate.Lon)^signBit, uint32(coordinate.Lat)^signBit
	var key uint64
	for shift := 31; shift >= 0; shift-- {
		xBit, yBit := x>>shift&1, y>>shift&1
		key = key<<2 | uint64((3*xBit)^yBit)
		switch {
		case yBit == 0 && xBit == 0:
			x, y = y, x
		case yBit == 0:
			x, y = ^y, ^x
		}
	}
	return key
}
