// Command extract converts an OpenStreetMap extract to the dev basemap's features. It writes one
// GeoJSON feature per line to standard output, with OpenMapTiles layer names and attributes.
package main

import (
	"bufio"
	"compress/bzip2"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"os"
	"runtime"
	"strings"

	"github.com/paulmach/osm"
	"github.com/paulmach/osm/osmgeojson"
	"github.com/paulmach/osm/osmpbf"
	"github.com/paulmach/osm/osmxml"
)

func main() {
	if len(os.Args) != 2 {
		fmt.Fprintln(os.Stderr, "usage: extract OSM_EXTRACT")
		os.Exit(2)
	}
	if err := convertExtract(context.Background(), os.Args[1], os.Stdout); err != nil {
		fmt.Fprintln(os.Stderr, "extract:", err)
		os.Exit(1)
	}
}

func convertExtract(ctx context.Context, path string, output io.Writer) error {
	objects, err := readObjects(ctx, path)
	if err != nil {
		return err
	}
	collection, err := osmgeojson.Convert(objects,
		osmgeojson.NoID(true), osmgeojson.NoMeta(true), osmgeojson.NoRelationMembership(true))
	if err != nil {
		return fmt.Errorf("assemble geometries: %w", err)
	}

	writer := bufio.NewWriter(output)
	encoder := json.NewEncoder(writer)
	for _, source := range collection.Features {
		tags, _ := source.Properties["tags"].(map[string]string)
		for _, feature := range buildFeatures(source.Geometry, tags) {
			if err := encoder.Encode(feature); err != nil {
				return fmt.Errorf("write feature: %w", err)
			}
		}
	}
	return writer.Flush()
}

func readObjects(ctx context.Context, path string) (*osm.OSM, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()

	var scanner osm.Scanner
	switch name := strings.ToLower(path); {
	case strings.HasSuffix(name, ".pbf"):
		scanner = osmpbf.New(ctx, file, runtime.GOMAXPROCS(0))
	case strings.HasSuffix(name, ".osm.bz2"):
		scanner = osmxml.New(ctx, bzip2.NewReader(file))
	case strings.HasSuffix(name, ".osm"):
		scanner = osmxml.New(ctx, file)
	default:
		return nil, fmt.Errorf("file name must end in .pbf, .osm.bz2 or .osm, got %q", path)
	}
	defer scanner.Close()

	var objects osm.OSM
	for scanner.Scan() {
		relation, isRelation := scanner.Object().(*osm.Relation)
		if !isRelation || relation.Tags.Find("type") == "multipolygon" {
			objects.Append(scanner.Object())
		}
	}
	if err := scanner.Err(); err != nil {
		return nil, fmt.Errorf("decode %s: %w", path, err)
	}
	return &objects, nil
}
