package osmimport

import (
	"context"
	"io"
	"runtime"

	"github.com/paulmach/osm"
	"github.com/paulmach/osm/osmpbf"
)

type pbfExtract struct {
	file extractFile
}

func (e pbfExtract) ScanNodes(ctx context.Context, filter func(*osm.Node) bool, visit func(*osm.Node)) error {
	return scanPBF(ctx, e.file, "Reading nodes", visit, func(scanner *osmpbf.Scanner) {
		scanner.SkipNodes, scanner.FilterNode = false, filter
	})
}

func (e pbfExtract) ScanWays(ctx context.Context, filter func(*osm.Way) bool, visit func(*osm.Way)) error {
	return scanPBF(ctx, e.file, "Reading ways", visit, func(scanner *osmpbf.Scanner) {
		scanner.SkipWays, scanner.FilterWay = false, filter
	})
}

func (e pbfExtract) ScanRelations(ctx context.Context, filter func(*osm.Relation) bool, visit func(*osm.Relation)) error {
	return scanPBF(ctx, e.file, "Reading relations", visit, func(scanner *osmpbf.Scanner) {
		scanner.SkipRelations, scanner.FilterRelation = false, filter
	})
}

// scanPBF runs one pass with a scanner that skips all types but T, which enableType must enable.
func scanPBF[T osm.Object](
	ctx context.Context, file extractFile, description string, visit func(T), enableType func(*osmpbf.Scanner),
) error {
	return file.runPass(ctx, description, func(reader io.Reader) error {
		scanner := osmpbf.New(ctx, reader, runtime.GOMAXPROCS(0))
		defer scanner.Close()
		scanner.SkipNodes, scanner.SkipWays, scanner.SkipRelations = true, true, true
		enableType(scanner)
		for scanner.Scan() {
			visit(scanner.Object().(T))
		}
		if err := ctx.Err(); err != nil {
			return err
		}
		return scanner.Err()
	})
}
