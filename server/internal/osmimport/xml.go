package osmimport

import (
	"compress/bzip2"
	"context"
	"io"

	"github.com/paulmach/osm"
	"github.com/paulmach/osm/osmxml"
)

func loadXML(ctx context.Context, file extractFile, decode func(context.Context, io.Reader, *osm.OSM) error) (Extract, error) {
	var objects osm.OSM
	err := file.runPass(ctx, "Reading XML", func(reader io.Reader) error { return decode(ctx, reader, &objects) })
	if err != nil {
		return nil, err
	}
	return NewMemoryExtract(&objects), nil
}

func decodeBzip2XML(ctx context.Context, reader io.Reader, objects *osm.OSM) error {
	return decodeXML(ctx, bzip2.NewReader(reader), objects)
}

func decodeXML(ctx context.Context, reader io.Reader, objects *osm.OSM) error {
	scanner := osmxml.New(ctx, reader)
	defer scanner.Close()
	for scanner.Scan() {
		switch object := scanner.Object().(type) {
		case *osm.Node:
			objects.Nodes = append(objects.Nodes, object)
		case *osm.Way:
			objects.Ways = append(objects.Ways, object)
		case *osm.Relation:
			objects.Relations = append(objects.Relations, object)
		}
	}
	return scanner.Err()
}
