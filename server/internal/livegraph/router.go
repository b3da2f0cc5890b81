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
	source  Source
	logger  *slog.Logger
	current atomic.Pointer[loadedGraph]
	// unreadableID is the last dataset that a retry cannot load. Only RefreshGraph accesses it.
	unreadableID storage.DatasetID
}

type loadedGraph struct {
	datasetID storage.DatasetID
	graph     *routing.Graph
}

// NewRouter returns a router without a graph.
func NewRouter(source Source, logger *slog.Logger) *Router {
	return &Router{source: source, logger: logger}
}

// FindRoute routes through points without accessing the source.
func (r *Router) FindRoute(ctx context.Context, profile routing.Profile, points []geo.Coordinate) (routing.Route, error) {
	current := r.current.Load()
	if current == nil {
		return routing.Route{}, ErrNotLoaded
	}
	return current.graph.FindRoute(ctx, profile, points)
}

// CheckGraph returns nil if a graph is loaded, or if the source has only places.
func (r *Router) CheckGraph(ctx context.Context) error {
	if r.current.Load() != nil {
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

// RefreshGraph loads the active graph if it has changed. A failure is logged and keeps the current
// graph. Calls must not overlap.
func (r *Router) RefreshGraph(ctx context.Context) {
	if err := r.loadChangedGraph(ctx); err != nil && ctx.Err() == nil {
		r.logger.Error("graph refresh failed", "error", err)
	}
}

func (r *Router) loadChangedGraph(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, refreshTimeout)
	defer cancel()
	activeID, err := r.source.FindActiveGraphID(ctx)
	if err != nil {
		return err
	}
	current := r.current.Load()
	if activeID == r.unreadableID || (current != nil && activeID == current.datasetID) {
		return nil
	}
	return loadWithBoundedHeap(func() error { return r.source.ReadActiveGraph(ctx, r.replaceGraph) })
}

func (r *Router) replaceGraph(id storage.DatasetID, reader io.Reader) error {
	graph, err := routing.ReadGraph(reader)
	if errors.Is(err, storage.ErrCorruptGraph) || errors.Is(err, routing.ErrFormatVersion) {
		r.unreadableID = id
	}
	if err != nil {
		return fmt.Errorf("livegraph: read dataset %d: %w", id, err)
	}
	r.current.Store(&loadedGraph{datasetID: id, graph: graph})
	r.logger.Info("graph loaded", "datasetId", id)
	return nil
}
