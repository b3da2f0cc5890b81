package httpapi_test

import (
	"cmp"
	"context"
	"encoding/json"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wayside/server/api"
	"wayside/server/internal/download"
	"wayside/server/internal/geo"
	"wayside/server/internal/httpapi"
	"wayside/server/internal/places"
	"wayside/server/internal/routing"
)

const (
	routeBody   = `{"profile":"bike","points":[[45.9012,6.1234],[45.9256,6.8765]]}`
	placesBody  = `{"center":[45.9012,6.1234],"radiusM":2000,"categories":["water","hut"]}`
	countryPath = "/geocode/country?lat=45.9012&lon=6.1234"
	// stubFetchPath is only ever handled by stubServices, which opens no connection.
	stubFetchPath = "/fetch?url=https://files.example/secret.gpx"
)

// stubServices implements every dependency with fixed results.
type stubServices struct {
	route       routing.Route
	places      []places.Place
	countryCode string
	err         error
	// onCall receives the context and the arguments of each call that takes a context.
	onCall func(ctx context.Context, arguments ...any)
}

func (s stubServices) recordCall(ctx context.Context, arguments ...any) error {
	if s.onCall != nil {
		s.onCall(ctx, arguments...)
	}
	return cmp.Or(s.err, ctx.Err())
}

func (s stubServices) FindRoute(ctx context.Context, profile routing.Profile, points []geo.Coordinate) (routing.Route, error) {
	return s.route, s.recordCall(ctx, profile, points)
}

func (s stubServices) FindPlaces(ctx context.Context, query places.Query) ([]places.Place, error) {
	return s.places, s.recordCall(ctx, query)
}

func (s stubServices) FindCode(geo.Coordinate) (string, bool) {
	return s.countryCode, s.countryCode != ""
}

func (s stubServices) FetchFile(ctx context.Context, rawURL string) (download.File, error) {
	return download.File{}, s.recordCall(ctx, rawURL)
}

func (s stubServices) buildDependencies() httpapi.Dependencies {
	return httpapi.Dependencies{
		Router:         s,
		Places:         s,
		Countries:      s,
		Fetcher:        s,
		CheckReadiness: func(ctx context.Context) error { return s.recordCall(ctx) },
		Logger:         slog.New(slog.DiscardHandler),
	}
}

func newHandler(tb testing.TB, dependencies httpapi.Dependencies, options httpapi.Options) http.Handler {
	tb.Helper()
	handler, err := httpapi.NewHandler(dependencies, options)
	require.NoError(tb, err)
	return handler
}

func newStubHandler(t *testing.T, services stubServices) http.Handler {
	t.Helper()
	return newHandler(t, services.buildDependencies(), httpapi.Options{})
}

func newGet(path string) *http.Request {
	return httptest.NewRequestWithContext(context.Background(), http.MethodGet, path, http.NoBody)
}

func newPost(path, body string) *http.Request {
	request := httptest.NewRequestWithContext(context.Background(), http.MethodPost, path, strings.NewReader(body))
	request.Header.Set("Content-Type", "application/json")
	return request
}

func sendRequest(handler http.Handler, request *http.Request) *httptest.ResponseRecorder {
	response := httptest.NewRecorder()
	handler.ServeHTTP(response, request)
	return response
}

func decodeError(t *testing.T, response *httptest.ResponseRecorder) api.Error {
	t.Helper()
	var body api.Error
	require.NoError(t, json.Unmarshal(response.Body.Bytes(), &body))
	return body
}

func assertFailure(t *testing.T, response *httptest.ResponseRecorder, expectedStatus int, expectedCode api.ErrorCode) {
	t.Helper()
	require.Equal(t, expectedStatus, response.Code)
	assert.Equal(t, expectedCode, decodeError(t, response).Code)
}
