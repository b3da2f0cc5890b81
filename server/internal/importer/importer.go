// Package importer converts an extract to new datasets and activates them.
package importer

import (
	"context"
	"errors"
	"fmt"
	"io"
	"path/filepath"
	"time"

	"wayside/server/internal/osmimport"
	"wayside/server/internal/places"
	"wayside/server/internal/routing/graphbuild"
	"wayside/server/internal/storage"
)

var (
	// ErrEmptyExtract prevents an empty or foreign file from replacing the active datasets.
	ErrEmptyExtract = errors.New("importer: extract has nothing to import")
	// ErrEmptyGraph prevents a graph without edges from replacing the active graph.
	ErrEmptyGraph = errors.New("importer: extract has no routable way; check that it is complete, or use --places-only")
)

// Options select the input of an import.
type Options struct {
	ExtractPath string
	// ElevationDirectory holds SRTM .hgt tiles. If it is empty, routes have no elevation.
	ElevationDirectory string
	// PlacesOnly keeps the active graph.
	PlacesOnly bool
}

// ImportExtract replaces the active datasets of store and draws progress bars on progressOutput. It
// writes to store only after the whole extract has been processed.
func ImportExtract(ctx context.Context, store *storage.Store, options Options, progressOutput io.Writer) (Summary, error) {
	startTime := time.Now()
	if err := store.CheckSchema(ctx); err != nil {
		return Summary{}, err
	}
	bars := &progressBars{output: progressOutput}
	defer bars.endStage()

	data, summary, err := buildDatasets(ctx, options, bars)
	if err != nil {
		return Summary{}, err
	}
	if len(data.Places) == 0 && data.WriteGraph == nil {
		return Summary{}, fmt.Errorf("%w: %s", ErrEmptyExtract, options.ExtractPath)
	}
	// Nodes precede ways in an extract, so a truncated one can have places but no graph.
	if !options.PlacesOnly && data.WriteGraph == nil {
		if err := checkNoActiveGraph(ctx, store); err != nil {
			return Summary{}, err
		}
	}

	const writeStage = "Writing to MySQL"
	bars.reportProgress(writeStage, 0, 1)
	if err := store.ReplaceDatasets(ctx, data); err != nil {
		return Summary{}, err
	}
	bars.reportProgress(writeStage, 1, 1)
	summary.Duration = time.Since(startTime)
	return summary, nil
}

func checkNoActiveGraph(ctx context.Context, store *storage.Store) error {
	_, err := store.FindActiveGraphID(ctx)
	switch {
	case err == nil:
		return ErrEmptyGraph
	case errors.Is(err, storage.ErrNoDataset):
		return nil
	default:
		return err
	}
}

// buildDatasets leaves WriteGraph nil unless it builds a graph that has edges.
func buildDatasets(ctx context.Context, options Options, bars *progressBars) (storage.Import, Summary, error) {
	extract, err := osmimport.Open(ctx, options.ExtractPath, bars.startStage)
	if err != nil {
		return storage.Import{}, Summary{}, err
	}
	checksum, err := osmimport.ComputeSHA256(ctx, options.ExtractPath, bars.startStage)
	if err != nil {
		return storage.Import{}, Summary{}, err
	}
	data := storage.Import{ExtractName: filepath.Base(options.ExtractPath), ExtractSHA256: checksum}
	summary := Summary{ExtractName: data.ExtractName, ElevationDirectory: options.ElevationDirectory}

	// Building the graph needs the most memory, so it runs before the places are held.
	if !options.PlacesOnly {
		graph, graphSummary, err := graphbuild.BuildGraph(ctx, extract, graphbuild.Options{
			ElevationDirectory: options.ElevationDirectory,
			ReportProgress:     bars.reportProgress,
		})
		if err != nil {
			return storage.Import{}, Summary{}, err
		}
		summary.Graph = &graphSummary
		if graphSummary.EdgeCount > 0 {
			data.WriteGraph = graph.Write
		}
	}

	if data.Places, err = places.ExtractPlaces(ctx, extract); err != nil {
		return storage.Import{}, Summary{}, err
	}
	summary.PlaceCounts = places.CountByCategory(data.Places)
	return data, summary, nil
}
