// Package graphbuild builds the routing graph of an OpenStreetMap extract.
package graphbuild

import (
	"context"

	"wayside/server/internal/elevation"
	"wayside/server/internal/osmimport"
	"wayside/server/internal/routing"
	"wayside/server/internal/routing/profile"
)

// profileRules is in the order of routing.Profiles.
var profileRules = [routing.ProfileCount]*profile.Rules{profile.Hike, profile.Bike}

// Options configures BuildGraph. Every field is optional.
type Options struct {
	// ElevationDirectory holds SRTM .hgt tiles.
	ElevationDirectory string
	// ReportProgress is called by one goroutine at a time, during the stages that read no file.
	ReportProgress func(stage string, done, total int64)
}

// Summary holds the counts of a graph. A point is an OSM node of a routable way.
type Summary struct {
	NodeCount                int
	EdgeCount                int
	ShortcutCount            int
	PointCount               int
	PointsWithElevationCount int
}

// BuildGraph builds the graph of all profiles. The same input always gives the same graph.
func BuildGraph(ctx context.Context, extract osmimport.Extract, options Options) (*routing.Graph, Summary, error) {
	var tileSet elevation.TileSet
	if options.ElevationDirectory != "" {
		var err error
		if tileSet, err = elevation.OpenTileSet(options.ElevationDirectory); err != nil {
			return nil, Summary{}, err
		}
	}
	data, err := readExtract(ctx, extract)
	if err != nil {
		return nil, Summary{}, err
	}
	elevationsM, err := tileSet.SampleElevations(ctx, data.coordinates)
	if err != nil {
		return nil, Summary{}, err
	}
	interpolateStructures(data, elevationsM)
	summary := Summary{PointCount: data.resolvedNodeCount, PointsWithElevationCount: countKnownElevations(elevationsM)}
	network, err := buildNetwork(ctx, data, elevationsM)
	if err != nil {
		return nil, Summary{}, err
	}

	graph, err := routing.NewGraph(ctx, network, func(done, total int64) {
		if options.ReportProgress != nil {
			options.ReportProgress("Contracting graph", done, total)
		}
	})
	if err != nil {
		return nil, Summary{}, err
	}
	summary.NodeCount, summary.EdgeCount, summary.ShortcutCount = graph.CountNodes(), graph.CountEdges(), graph.CountShortcuts()
	return graph, summary, nil
}
