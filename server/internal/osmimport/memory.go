package osmimport

import (
	"context"

	"github.com/paulmach/osm"
)

// NewMemoryExtract returns an Extract over the nodes, ways and relations of objects.
func NewMemoryExtract(objects *osm.OSM) Extract {
	return memoryExtract{objects: objects}
}

type memoryExtract struct {
	objects *osm.OSM
}

func (e memoryExtract) ScanNodes(ctx context.Context, filter func(*osm.Node) bool, visit func(*osm.Node)) error {
	return scanSlice(ctx, e.objects.Nodes, filter, visit)
}

func (e memoryExtract) ScanWays(ctx context.Context, filter func(*osm.Way) bool, visit func(*osm.Way)) error {
	return scanSlice(ctx, e.objects.Ways, filter, visit)
}

func (e memoryExtract) ScanRelations(ctx context.Context, filter func(*osm.Relation) bool, visit func(*osm.Relation)) error {
	return scanSlice(ctx, e.objects.Relations, filter, visit)
}

func scanSlice[T any](ctx context.Context, objects []T, filter func(T) bool, visit func(T)) error {
	for _, object := range objects {
		if err := ctx.Err(); err != nil {
			return err
		}
		if filter(object) {
			visit(object)
		}
	}
	return nil
}
