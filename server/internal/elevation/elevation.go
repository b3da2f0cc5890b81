// Package elevation samples terrain elevation from a directory of SRTM .hgt tiles.
package elevation

import (
	"context"
	"fmt"
	"math"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"wayside/server/internal/geo"
)

// TileSet is the SRTM tiles of one directory. The zero value has no tiles.
type TileSet struct {
	pathsByUpperCaseName map[string]string
}

// OpenTileSet lists the files in directory. Tiles are named after their south-west corner, such as
// N42E001.hgt, in upper or lower case.
func OpenTileSet(directory string) (TileSet, error) {
	entries, err := os.ReadDir(directory)
	if err != nil {
		return TileSet{}, fmt.Errorf("elevation: list tiles: %w", err)
	}
	tileSet := TileSet{pathsByUpperCaseName: map[string]string{}}
	for _, entry := range entries {
		tileSet.pathsByUpperCaseName[strings.ToUpper(entry.Name())] = filepath.Join(directory, entry.Name())
	}
	return tileSet, nil
}

// SampleElevations returns the elevation of each of coordinates in metres, or NaN where no tile
// has data. It holds one tile in memory at a time.
func (s TileSet) SampleElevations(ctx context.Context, coordinates []geo.CoordinateE7) ([]float32, error) {
	indexesByCorner := map[tileCorner][]uint32{}
	for index, coordinate := range coordinates {
		corner := findTileCorner(coordinate.ToDegrees())
		indexesByCorner[corner] = append(indexesByCorner[corner], uint32(index))
	}

	elevationsM := slices.Repeat([]float32{float32(math.NaN())}, len(coordinates))
	for corner, indexes := range indexesByCorner {
		if err := ctx.Err(); err != nil {
			return nil, err
		}
		path, exists := s.pathsByUpperCaseName[corner.formatFileName()]
		if !exists {
			continue
		}
		tile, err := readTile(path, corner)
		if err != nil {
			return nil, err
		}
		for _, index := range indexes {
			elevationsM[index] = float32(tile.sampleElevationM(coordinates[index].ToDegrees()))
		}
	}
	return elevationsM, nil
}

// tileCorner is the south-west corner of a tile, in degrees.
type tileCorner struct {
	lat, lon int
}

func findTileCorner(coordinate geo.Coordinate) tileCorner {
	return tileCorner{lat: int(math.Floor(coordinate.Lat)), lon: min(int(math.Floor(coordinate.Lon)), 179)}
}

func (c tileCorner) formatFileName() string {
	latPrefix, lonPrefix := "N", "E"
	if c.lat < 0 {
		latPrefix = "S"
	}
	if c.lon < 0 {
		lonPrefix = "W"
	}
	return fmt.Sprintf("%s%02d%s%03d.HGT", latPrefix, max(c.lat, -c.lat), lonPrefix, max(c.lon, -c.lon))
}
