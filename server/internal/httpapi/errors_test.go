package httpapi_test

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"wayside/server/api"
	"wayside/server/internal/livegraph"
	"wayside/server/internal/routing"
	"wayside/server/internal/storage"
)

func TestInvalidRequestNamesItsFault(t *testing.T) {
	t.Parallel()
	handler := newStubHandler(t, stubServices{})
	editPlaces := func(old, replacement string) *http.Request {
		return newPost("/places", strings.Replace(placesBody, old, replacement, 1))
	}
	editRoute := func(old, replacement string) *http.Request {
		return newPost("/route", strings.Replace(routeBody, old, replacement, 1))
	}
	for _, test := range []struct {
		name         string
		request      *http.Request
		expectedText string
	}{
		{"radius above the limit", editPlaces("2000", "9000"), "radiusM: number must be at most 6000, got 9000"},
		{"zero radius", editPlaces("2000", "0"), "radiusM"},
		// encoding/json matches keys case-insensitively, so this key would override the validated one.
		{"radius repeated in another case", editPlaces("2000", `2000,"RADIUSM":9000`), "RADIUSM"},
		{"unknown category", editPlaces("hut", "zoo"), `got "zoo"`},
		{"no category", editPlaces(`"water","hut"`, ""), "categories"},
		{"latitude out of range", editPlaces("45.9012", "91"), "center: latitude must be in [-90, 90], got 91"},
		{"longitude out of range", editPlaces("6.1234", "181"), "center.1"},
		{"null coordinate", editPlaces("6.1234", "null"), "center.1"},
		{"missing longitude", editPlaces(",6.1234", ""), "center"},
		{"malformed JSON", newPost("/places", "{"), "failed to decode"},
		{"empty body", newPost("/places", ""), "required"},
		{"unknown profile", editRoute("bike", "car"), `got "car"`},
		{"one point", editRoute("[45.9012,6.1234],", ""), "points: minimum number of items is 2"},
		{"201 points", editRoute("[45.9012,6.1234],", strings.Repeat("[1,2],", 200)), "is 200, got 201"},
		{"point latitude out of range", editRoute("45.9256", "-90.5"), "points.1: latitude"},
		{"missing parameter", newGet("/geocode/country?lat=1"), `"lon"`},
		{"NaN parameter", newGet("/geocode/country?lat=NaN&lon=1"), `"lat"`},
		{"parameter out of range", newGet("/geocode/country?lat=91&lon=1"), `"lat"`},
		{"missing link", newGet("/fetch"), `"url"`},
	} {
		t.Run(test.name, func(t *testing.T) {
			response := sendRequest(handler, test.request)

			assertFailure(t, response, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
			assert.Contains(t, decodeError(t, response).Message, test.expectedText)
		})
	}
}

func TestUnroutablePointReturns422WithItsIndex(t *testing.T) {
	t.Parallel()
	for expectedCode, cause := range map[api.ErrorCode]error{
		api.ErrorCodeNoPathNearby:    routing.ErrNoPathNearby,
		api.ErrorCodeOutsideCoverage: routing.ErrOutsideCoverage,
		api.ErrorCodeNotConnected:    routing.ErrNotConnected,
	} {
		t.Run(string(expectedCode), func(t *testing.T) {
			handler := newStubHandler(t, stubServices{err: &routing.PointError{Index: 0, Err: cause}})

			response := sendRequest(handler, newPost("/route", routeBody))

			assertFailure(t, response, http.StatusUnprocessableEntity, expectedCode)
			assert.Equal(t, new(0), decodeError(t, response).PointIndex)
		})
	}
}

func TestMissingDataReturns503WithRetryAfter(t *testing.T) {
	t.Parallel()
	for name, err := range map[string]error{
		"database timeout": errors.Join(storage.ErrUnavailable, context.DeadlineExceeded),
		"no tables":        storage.ErrPendingMigrations,
		"no dataset":       storage.ErrNoDataset,
		"no graph":         livegraph.ErrNotLoaded,
	} {
		t.Run(name, func(t *testing.T) {
			response := sendRequest(newStubHandler(t, stubServices{err: err}), newPost("/places", placesBody))

			assertFailure(t, response, http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
			assert.Equal(t, "2", response.Header().Get("Retry-After"))
		})
	}
}

func TestUnexpectedErrorHidesItsText(t *testing.T) {
	t.Parallel()

	response := sendRequest(newStubHandler(t, stubServices{err: assert.AnError}), newPost("/places", placesBody))

	assert.JSONEq(t, `{"code":"internal","message":"internal server error"}`, response.Body.String())
}

func TestPanicReturns500(t *testing.T) {
	t.Parallel()
	handler := newStubHandler(t, stubServices{onCall: func(context.Context, ...any) { panic("defect") }})

	assertFailure(t, sendRequest(handler, newPost("/route", routeBody)), http.StatusInternalServerError, api.ErrorCodeInternal)
}

func TestUnknownPathReturns404(t *testing.T) {
	t.Parallel()

	assertFailure(t, sendRequest(newStubHandler(t, stubServices{}), newGet("/tiles")), http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestWrongMethodReturns405(t *testing.T) {
	t.Parallel()

	response := sendRequest(newStubHandler(t, stubServices{}), newGet("/places"))

	assertFailure(t, response, http.StatusMethodNotAllowed, api.ErrorCodeMethodNotAllowed)
}
