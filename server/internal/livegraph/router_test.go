package livegraph_test

import (
	"bytes"
	"context"
	"io"
	"log/slog"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wayside/server/internal/fixtures"
	"wayside/server/internal/geo"
	"wayside/server/internal/livegraph"
	"wayside/server/internal/osmimport"
	"wayside/server/internal/routing"
	"wayside/server/internal/routing/graphbuild"
	"wayside/server/internal/storage"
)

type fakeSource struct {
	activeID  storage.DatasetID
	content   []byte
	err       error
	readErr   error
	readCount int
}

func (s *fakeSource) FindActiveGraphID(context.Context) (storage.DatasetID, error) {
	return s.activeID, s.err
}

func (s *fakeSource) ReadActiveGraph(_ context.Context, decode func(storage.DatasetID, io.Reader) error) error {
	s.readCount++
	if s.readErr != nil {
		return decode(s.activeID, iotest.ErrReader(s.readErr))
	}
	return decode(s.activeID, bytes.NewReader(s.content))
}

func (s *fakeSource) activateContent(content []byte) {
	s.activeID++
	s.content = content
}

func serializeStreet(t *testing.T, eastLon float64) []byte {
	t.Helper()
	extract, err := osmimport.Open(t.Context(), fixtures.WriteStreetExtract(t, "Font", eastLon), osmimport.DiscardProgress)
	require.NoError(t, err)
	graph, _, err := graphbuild.BuildGraph(t.Context(), extract, graphbuild.Options{})
	require.NoError(t, err)
	var content bytes.Buffer
	require.NoError(t, graph.Write(&content))
	return content.Bytes()
}

func refreshNewRouter(t *testing.T, source *fakeSource) *livegraph.Router {
	t.Helper()
	router := livegraph.NewRouter(source, slog.New(slog.DiscardHandler))
	router.RefreshGraph(t.Context())
	return router
}

func routeEastTo(t *testing.T, router *livegraph.Router, lon float64) error {
	t.Helper()
	_, err := router.FindRoute(t.Context(), routing.Hike, []geo.Coordinate{{Lat: 45, Lon: 6}, {Lat: 45, Lon: lon}})
	return err
}

func TestFindRouteFailsWithoutAGraph(t *testing.T) {
	t.Parallel()
	router := refreshNewRouter(t, &fakeSource{err: storage.ErrNoDataset})

	assert.ErrorIs(t, routeEastTo(t, router, 6.01), livegraph.ErrNotLoaded)
}

func TestRefreshLoadsANewDataset(t *testing.T) {
	t.Parallel()
	source := &fakeSource{activeID: 1, content: serializeStreet(t, 6.01)}
	router := refreshNewRouter(t, source)
	require.Error(t, routeEastTo(t, router, 6.1))

	source.activateContent(serializeStreet(t, 6.1))
	router.RefreshGraph(t.Context())

	assert.NoError(t, routeEastTo(t, router, 6.1))
}

func TestRefreshSkipsAnUnchangedDataset(t *testing.T) {
	t.Parallel()
	source := &fakeSource{activeID: 1, content: serializeStreet(t, 6.01)}

	refreshNewRouter(t, source).RefreshGraph(t.Context())

	assert.Equal(t, 1, source.readCount)
}

func TestUnreadableDatasetKeepsThePreviousGraph(t *testing.T) {
	t.Parallel()
	source := &fakeSource{activeID: 1, content: serializeStreet(t, 6.01)}
	router := refreshNewRouter(t, source)

	source.activateContent([]byte("corrupt"))
	router.RefreshGraph(t.Context())

	assert.NoError(t, routeEastTo(t, router, 6.01))
}

func TestRefreshDoesNotRetryAnotherFormatVersion(t *testing.T) {
	t.Parallel()
	source := &fakeSource{activeID: 1, content: make([]byte, 64)}

	refreshNewRouter(t, source).RefreshGraph(t.Context())

	assert.Equal(t, 1, source.readCount)
}

func TestRefreshRetriesAReadThatLostItsConnection(t *testing.T) {
	t.Parallel()
	source := &fakeSource{activeID: 1, content: serializeStreet(t, 6.01), readErr: storage.ErrUnavailable}
	router := refreshNewRouter(t, source)

	source.readErr = nil
	router.RefreshGraph(t.Context())

	assert.NoError(t, routeEastTo(t, router, 6.01))
}

func TestRefreshLoadsAReusedIDFromARecreatedDatabase(t *testing.T) {
	t.Parallel()
	source := &fakeSource{activeID: 1, content: serializeStreet(t, 6.01)}
	router := refreshNewRouter(t, source)
	*source = fakeSource{err: storage.ErrNoDataset}
	router.RefreshGraph(t.Context())

	*source = fakeSource{activeID: 1, content: serializeStreet(t, 6.1)}
	router.RefreshGraph(t.Context())

	assert.NoError(t, routeEastTo(t, router, 6.1))
}

func TestRefreshLogsEachOutageOnce(t *testing.T) {
	t.Parallel()
	var output strings.Builder
	source := &fakeSource{activeID: 1, content: serializeStreet(t, 6.01)}
	router := livegraph.NewRouter(source, slog.New(slog.NewTextHandler(&output, nil)))

	for _, err := range []error{storage.ErrUnavailable, storage.ErrUnavailable, nil, storage.ErrUnavailable} {
		source.err = err
		router.RefreshGraph(t.Context())
	}

	assert.Equal(t, 2, strings.Count(output.String(), "graph refresh failed"))
}

func TestCheckGraphFailsWhileTheActiveGraphIsNotLoaded(t *testing.T) {
	t.Parallel()
	router := refreshNewRouter(t, &fakeSource{activeID: 1, content: []byte("corrupt")})

	assert.ErrorIs(t, router.CheckGraph(t.Context()), livegraph.ErrNotLoaded)
}

func TestCheckGraphAcceptsASourceWithOnlyPlaces(t *testing.T) {
	t.Parallel()
	router := refreshNewRouter(t, &fakeSource{err: storage.ErrNoDataset})

	assert.NoError(t, router.CheckGraph(t.Context()))
}
