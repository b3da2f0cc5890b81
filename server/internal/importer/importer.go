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

// ErrEmptyExtract prevents an empty or foreign file from replacing the active datasets.
var ErrEmptyExtract = errors.New("importer: extract has nothing to import")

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
	if len(data.Places) == 0 && (summary.Graph == nil || summary.Graph.EdgeCount == 0) {
		return Summary{}, fmt.Errorf("%w: %s", ErrEmptyExtract, options.ExtractPath)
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

func buildDatasets(ctx context.Context, options Options, bars *progressBars) (storage.Import, Summary, error) {
	checksum, err := osmimport.ComputeSHA256(ctx, options.ExtractPath, bars.startStage)
	if err != nil {
		return storage.Import{}, Summary{}, err
	}
	extract, err := osmimport.Open(ctx, options.ExtractPath, bars.startStage)
	if err != nil {
		return storage.Import{}, Summary{}, err
	}
	data := storage.Import{ExtractName: filepath.Base(options.ExtractPath), ExtractSHA256: checksum}
	summary := Summary{ExtractName: data.ExtractName}

	// Building the graph needs the most memory, so it runs before the places are held.
	if !options.PlacesOnly {
		graph, graphSummary, err := graphbuild.BuildGraph(ctx, extract, graphbuild.Options{
			ElevationDirectory: options.ElevationDirectory,
			ReportProgress:     bars.reportProgress,
		})
		if err != nil {
			return storage.Import{}, Summary{}, err
		}
		data.WriteGraph, summary.Graph = graph.Write, &graphSummary
	}

	if data.Places, err = places.ExtractPlaces(ctx, extract); err != nil {
		return storage.Import{}, Summary{}, err
	}
	summary.PlaceCounts = places.CountByCategory(data.Places)
	return data, summary, nil
}
