// Package httpapi serves the operations of api/openapi.yaml and the health checks.
package httpapi

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"net/netip"
	"runtime"
	"time"

	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"
	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
	oapimiddleware "github.com/oapi-codegen/echo-middleware"
	"golang.org/x/sync/semaphore"

	"wayside/server/api"
	"wayside/server/internal/download"
	"wayside/server/internal/geo"
	"wayside/server/internal/places"
	"wayside/server/internal/routing"
)

// RequestTimeout equals the timeout of the app, which no longer waits for a later response.
const RequestTimeout = 15 * time.Second

// RouteFinder routes through points in order.
type RouteFinder interface {
	FindRoute(ctx context.Context, profile routing.Profile, points []geo.Coordinate) (routing.Route, error)
}

// PlaceFinder lists all places that satisfy a query.
type PlaceFinder interface {
	FindPlaces(ctx context.Context, query places.Query) ([]places.Place, error)
}

// CountryFinder returns the ISO 3166-1 alpha-2 code at a coordinate.
type CountryFinder interface {
	FindCode(coordinate geo.Coordinate) (code string, found bool)
}

// FileFetcher downloads an untrusted URL.
type FileFetcher interface {
	FetchFile(ctx context.Context, rawURL string) (download.File, error)
}

// Dependencies are the services behind the operations.
type Dependencies struct {
	Router    RouteFinder
	Places    PlaceFinder
	Countries CountryFinder
	Fetcher   FileFetcher
	// CheckReadiness returns nil if the server can answer from the active datasets.
	CheckReadiness func(context.Context) error
	Logger         *slog.Logger
}

// Options are the operator's settings.
type Options struct {
	// RateLimitPerSecond is the sustained request rate of one client address. Zero disables it.
	RateLimitPerSecond uint
	// TrustedProxies are the only peers whose X-Forwarded-For header is read.
	TrustedProxies []netip.Prefix
	// CORSAllowedOrigins are the browser origins that can read responses.
	CORSAllowedOrigins []string
}

// operations implements api.ServerInterface.
type operations struct {
	Dependencies
	// routeComputations admits one computation per core. More would finish no sooner, and each holds
	// several times the memory of its response.
	routeComputations *semaphore.Weighted
}

// NewHandler returns the complete HTTP stack.
func NewHandler(dependencies Dependencies, options Options) (http.Handler, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, fmt.Errorf("httpapi: load openapi.yaml: %w", err)
	}
	compress, err := gzhttp.NewWrapper(gzhttp.CompressionLevel(gzip.BestSpeed))
	if err != nil {
		return nil, fmt.Errorf("httpapi: configure compression: %w", err)
	}

	router := echo.New()
	router.Logger.SetOutput(io.Discard)
	router.HTTPErrorHandler = writeError
	router.IPExtractor = newIPExtractor(options.TrustedProxies)
	router.Use(logRequests(dependencies.Logger), recoverPanics(), limitDuration())
	if len(options.CORSAllowedOrigins) > 0 {
		router.Use(allowOrigins(options.CORSAllowedOrigins))
	}

	handlers := operations{Dependencies: dependencies, routeComputations: semaphore.NewWeighted(int64(runtime.GOMAXPROCS(0)))}
	probeMethods := []string{http.MethodGet, http.MethodHead}
	router.Match(probeMethods, "/healthz", handlers.reportHealth)
	router.Match(probeMethods, "/readyz", handlers.reportReadiness)

	limitRequests := limitRequestRate(options.RateLimitPerSecond)
	limitBody := middleware.BodyLimit(maxBodySize)
	validate := oapimiddleware.OapiRequestValidator(spec)
	api.RegisterHandlersWithOptions(router, handlers, api.RegisterHandlersOptions{
		OperationMiddlewares: map[string][]echo.MiddlewareFunc{
			"findRoute":   {limitRequests, limitBody, validate, limitConcurrency(maxConcurrentRoutes)},
			"findPlaces":  {limitRequests, limitBody, validate},
			"findCountry": {limitRequests, limitBody, validate},
			"fetchLink":   {limitRate(fetchRatePerSecond, fetchBurst), limitBody, validate, limitConcurrency(maxConcurrentFetches)},
		},
	})
	return compress(router), nil
}

func allowOrigins(origins []string) echo.MiddlewareFunc {
	return middleware.CORSWithConfig(middleware.CORSConfig{
		AllowOrigins:  origins,
		AllowMethods:  []string{http.MethodGet, http.MethodPost},
		ExposeHeaders: []string{echo.HeaderRetryAfter, headerSizeBytes},
		MaxAge:        int((2 * time.Hour).Seconds()),
	})
}
