package httpapi_test

import (
	"compress/gzip"
	"context"
	"io"
	"net/http"
	"strconv"
	"testing"

	"github.com/paulmach/osm"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wayside/server/api"
	"wayside/server/internal/geo"
	"wayside/server/internal/httpapi"
	"wayside/server/internal/places"
	"wayside/server/internal/routing"
	"wayside/server/internal/storage"
)

func captureArguments(t *testing.T, request *http.Request) []any {
	t.Helper()
	var captured []any
	services := stubServices{onCall: func(_ context.Context, arguments ...any) { captured = arguments }}
	sendRequest(newStubHandler(t, services), request)
	return captured
}

func TestPostRoutePassesTheProfileAndThePoints(t *testing.T) {
	t.Parallel()
	expected := []any{routing.Bike, []geo.Coordinate{{Lat: 45.9012, Lon: 6.1234}, {Lat: 45.9256, Lon: 6.8765}}}

	assert.Equal(t, expected, captureArguments(t, newPost("/route", routeBody)))
}

func TestPostRouteReturnsTheLine(t *testing.T) {
	t.Parallel()
	route := routing.Route{DistanceM: 12.5, Line: []routing.Point{
		{Coordinate: geo.Coordinate{Lat: 45.9, Lon: 6.1}, ElevationM: 448.5, HasElevation: true},
		{Coordinate: geo.Coordinate{Lat: 46, Lon: 6.2}},
	}}

	response := sendRequest(newStubHandler(t, stubServices{route: route}), newPost("/route", routeBody))

	assert.JSONEq(t, `{"line":[[45.9,6.1,448.5],[46,6.2,null]],"distanceM":12.5}`, response.Body.String())
}

func TestPostRouteStatesItsContentLength(t *testing.T) {
	t.Parallel()

	response := sendRequest(newStubHandler(t, stubServices{}), newPost("/route", routeBody))

	assert.Equal(t, strconv.Itoa(response.Body.Len()), response.Header().Get("Content-Length"))
}

func TestPostPlacesPassesTheQuery(t *testing.T) {
	t.Parallel()
	expected := places.Query{
		Center:     geo.Coordinate{Lat: 45.9012, Lon: 6.1234},
		RadiusM:    2000,
		Categories: []places.Category{places.Water, places.Hut},
	}

	assert.Equal(t, []any{expected}, captureArguments(t, newPost("/places", placesBody)))
}

func TestPostPlacesReturnsMissingTagsAsNull(t *testing.T) {
	t.Parallel()
	services := stubServices{places: []places.Place{
		{Category: places.Hut, OSMType: osm.TypeWay, OSMID: 7, Name: "Refugi", Hours: "24/7"},
		{Category: places.Water, OSMType: osm.TypeNode, OSMID: 8, Coordinate: geo.CoordinateE7{Lat: 459_012_345, Lon: -61}},
	}}

	response := sendRequest(newStubHandler(t, services), newPost("/places", placesBody))

	assert.JSONEq(t, `[
		{"placeId":"hut:way:7","category":"hut","name":"Refugi","lat":0,"lon":0,"hours":"24/7"},
		{"placeId":"water:node:8","category":"water","name":null,"lat":45.9012345,"lon":-0.0000061,"hours":null}
	]`, response.Body.String())
}

func TestPostPlacesReturnsAnEmptyArrayWithoutMatches(t *testing.T) {
	t.Parallel()

	response := sendRequest(newStubHandler(t, stubServices{}), newPost("/places", placesBody))

	assert.JSONEq(t, `[]`, response.Body.String())
}

func TestContractListsTheCategoriesOfTheImporter(t *testing.T) {
	t.Parallel()
	spec, err := api.LoadSpec()
	require.NoError(t, err)

	var actual []places.Category
	for _, value := range spec.Components.Schemas["Category"].Value.Enum {
		actual = append(actual, places.Category(value.(string)))
	}

	assert.Equal(t, places.ListCategories(), actual)
}

func TestGetCountryReturnsTheCodeOrNull(t *testing.T) {
	t.Parallel()
	for code, expected := range map[string]string{"FR": `{"code":"FR"}`, "": `{"code":null}`} {
		response := sendRequest(newStubHandler(t, stubServices{countryCode: code}), newGet(countryPath))

		assert.JSONEq(t, expected, response.Body.String())
	}
}

func TestHealthDoesNotDependOnTheDatabase(t *testing.T) {
	t.Parallel()

	response := sendRequest(newStubHandler(t, stubServices{err: storage.ErrUnavailable}), newGet("/healthz"))

	assert.Equal(t, http.StatusOK, response.Code)
}

func TestReadinessDependsOnTheDatabase(t *testing.T) {
	t.Parallel()

	response := sendRequest(newStubHandler(t, stubServices{err: storage.ErrUnavailable}), newGet("/readyz"))

	assertFailure(t, response, http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
}

func TestHealthChecksAcceptHEAD(t *testing.T) {
	t.Parallel()
	for _, path := range []string{"/healthz", "/readyz"} {
		request := newGet(path)
		request.Method = http.MethodHead

		assert.Equal(t, http.StatusOK, sendRequest(newStubHandler(t, stubServices{}), request).Code, path)
	}
}

func TestResponseIsCompressedOnRequest(t *testing.T) {
	t.Parallel()
	handler := newStubHandler(t, stubServices{places: make([]places.Place, 100)})
	expected := sendRequest(handler, newPost("/places", placesBody)).Body.Bytes()
	request := newPost("/places", placesBody)
	request.Header.Set("Accept-Encoding", "gzip")

	reader, err := gzip.NewReader(sendRequest(handler, request).Body)

	require.NoError(t, err)
	actual, err := io.ReadAll(reader)
	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func sendFromOrigin(t *testing.T, origin string, allowedOrigins ...string) http.Header {
	t.Helper()
	handler := newHandler(t, stubServices{}.buildDependencies(), httpapi.Options{CORSAllowedOrigins: allowedOrigins})
	request := newGet(countryPath)
	request.Header.Set("Origin", origin)
	return sendRequest(handler, request).Header()
}

func TestCORSIsDisabledByDefault(t *testing.T) {
	t.Parallel()

	assert.NotContains(t, sendFromOrigin(t, "https://a.example"), "Access-Control-Allow-Origin")
}

func TestCORSRefusesAnUnlistedOrigin(t *testing.T) {
	t.Parallel()

	assert.NotContains(t, sendFromOrigin(t, "https://b.example", "https://a.example"), "Access-Control-Allow-Origin")
}

func TestCORSExposesTheHeadersThatTheAppReads(t *testing.T) {
	t.Parallel()

	header := sendFromOrigin(t, "https://a.example", "https://a.example")

	assert.Equal(t, "Retry-After,Wayside-Size-Bytes", header.Get("Access-Control-Expose-Headers"))
}
