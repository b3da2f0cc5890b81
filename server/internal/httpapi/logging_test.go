package httpapi_test

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"wayside/server/internal/httpapi"
	"wayside/server/internal/storage"
)

// personalDataPattern matches the coordinates, the link and the client address of test requests.
const personalDataPattern = `45\.9012|6\.1234|files\.example|secret|192\.0\.2\.1`

func captureLog(t *testing.T, services stubServices, request *http.Request, response http.ResponseWriter) string {
	t.Helper()
	var output strings.Builder
	removeTime := func(_ []string, attribute slog.Attr) slog.Attr {
		if attribute.Key == slog.TimeKey {
			return slog.Attr{}
		}
		return attribute
	}
	dependencies := services.buildDependencies()
	dependencies.Logger = slog.New(slog.NewTextHandler(&output, &slog.HandlerOptions{ReplaceAttr: removeTime}))
	newHandler(t, dependencies, httpapi.Options{}).ServeHTTP(response, request)
	return output.String()
}

func TestLogHoldsNoPersonalData(t *testing.T) {
	t.Parallel()
	for outcome, services := range map[string]stubServices{
		"success": {},
		"outage":  {err: storage.ErrUnavailable},
		"panic":   {onCall: func(context.Context, ...any) { panic("defect") }},
	} {
		for name, request := range map[string]*http.Request{
			"route":        newPost("/route", routeBody),
			"places":       newPost("/places", placesBody),
			"country":      newGet(countryPath),
			"fetch":        newGet(stubFetchPath),
			"invalid body": newPost("/places", strings.Replace(placesBody, "45.9012", "145.9012", 1)),
			"unknown path": newGet("/45.9012/6.1234"),
		} {
			t.Run(outcome+"/"+name, func(t *testing.T) {
				actual := captureLog(t, services, request, httptest.NewRecorder())

				assert.Contains(t, actual, "msg=request")
				assert.NotRegexp(t, personalDataPattern, actual)
			})
		}
	}
}

type disconnectedWriter struct {
	http.ResponseWriter
}

func (disconnectedWriter) Write([]byte) (int, error) {
	return 0, errors.New("write tcp 10.0.0.1:8080->192.0.2.1:1234: broken pipe")
}

func TestLogOmitsTheAddressInAWriteError(t *testing.T) {
	t.Parallel()

	actual := captureLog(t, stubServices{}, newGet(countryPath), disconnectedWriter{httptest.NewRecorder()})

	assert.NotRegexp(t, personalDataPattern, actual)
}

func TestLogHasTheCauseOfAServerError(t *testing.T) {
	t.Parallel()

	actual := captureLog(t, stubServices{err: errors.New("disk full")}, newPost("/places", placesBody), httptest.NewRecorder())

	assert.Regexp(t, `level=ERROR msg=request route=/places status=500 .*error="disk full"`, actual)
}
