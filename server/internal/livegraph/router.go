// Package livegraph keeps the active routing graph in memory and replaces it after an import.
package livegraph

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"sync/atomic"
	"time"

	"wayside/server/internal/geo"
	"wayside/server/internal/routing"
	"wayside/server/internal/storage"
)

// refreshTimeout ends a load whose connection stalls, so that the next poll can retry it.
const refreshTimeout = 15 * time.Minute

// ErrNotLoaded is returned until a graph dataset has been loaded.
var ErrNotLoaded = errors.New("livegraph: no routing graph is loaded")

// Source provides the active graph dataset.
type Source interface {
	FindActiveGraphID(ctx context.Context) (storage.DatasetID, error)
	ReadActiveGraph(ctx context.Context, decode func(storage.DatasetID, io.Reader) error) error
}

// Router routes on the most recently loaded graph. A running request keeps the graph that it
// started with.
type Router struct {
	source Source
	logger *slog.Logger
	graph  atomic.Pointer[routing.Graph]

	// Only RefreshGraph accesses the following fields.

	// lastReadID is the dataset that was last loaded, or found to be unreadable.
	lastReadID storage.DatasetID
	// lastErrorText keeps a persistent failure from being logged at every poll.
	lastErrorText string
}

// NewRouter returns a router without a graph.
func NewRouter(source Source, logger *slog.Logger) *Router {
	return &Router{source: source, logger: logger}
}

// FindRoute routes through points without accessing the source.
func (r *Router) FindRoute(ctx context.Context, profile routing.Profile, points []geo.Coordinate) (routing.Route, error) {
	graph := r.graph.Load()
	if graph == nil {
		return routing.Route{}, ErrNotLoaded
	}
	return graph.FindRoute(ctx, profile, points)
}

// CheckGraph returns nil if a graph is loaded, or if the source has only places.
func (r *Router) CheckGraph(ctx context.Context) error {
	if r.graph.Load() != nil {
		return nil
	}
	if _, err := r.source.FindActiveGraphID(ctx); errors.Is(err, storage.ErrNoDataset) {
		return nil
	}
	return ErrNotLoaded
}

// PollSource calls RefreshGraph after every interval until ctx is done.
func (r *Router) PollSource(ctx context.Context, interval time.Duration) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(interval):
			r.RefreshGraph(ctx)
		}
	}
}

// RefreshGraph loads the active graph if it has changed. A failure keeps the current graph, and is
// logged unless it repeats the previous one. Calls must not overlap.
func (r *Router) RefreshGraph(ctx context.Context) {
	err := r.loadChangedGraph(ctx)
	if err == nil {
		r.lastErrorText = ""
		return
	}
	if ctx.Err() == nil && err.Error() != r.lastErrorText {
		r.lastErrorText = err.Error()
		r.logger.Error("graph refresh failed", "error", err)
	}
}

func (r *Router) loadChangedGraph(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, refreshTimeout)
	defer cancel()
	activeID, err := r.source.FindActiveGraphID(ctx)
	if errors.Is(err, storage.ErrNoDataset) {
		// A database that was created again reuses the ids of the previous one.
		r.lastReadID = 0
	}
	if err != nil {
		return err
	}
	if activeID == r.lastReadID {
		return nil
	}
	return loadWithBoundedHeap(func() error { return r.source.ReadActiveGraph(ctx, r.replaceGraph) })
}

func (r *Router) replaceGraph(id storage.DatasetID, reader io.Reader) error {
	graph, err := routing.ReadGraph(reader)
	// A dataset never changes, so only a read that lost its connection can succeed when repeated.
	if !errors.Is(err, storage.ErrUnavailable) {
		r.lastReadID = id
	}
	if err != nil {
		return fmt.Errorf("livegraph: read dataset %d: %w", id, err)
	}
	r.graph.Store(graph)
	r.logger.Info("graph loaded", "datasetId", id)
	return nil
}
