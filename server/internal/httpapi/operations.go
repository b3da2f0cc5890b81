package httpapi

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"net/http"
	"strconv"

	"github.com/labstack/echo/v4"

	"wayside/server/api"
	"wayside/server/internal/geo"
	"wayside/server/internal/places"
	"wayside/server/internal/routing"
)

const headerSizeBytes = "Wayside-Size-Bytes"

// FindRoute handles POST /route.
func (o operations) FindRoute(c echo.Context) error {
	var request api.RouteRequest
	if err := c.Bind(&request); err != nil {
		return err
	}
	points := make([]geo.Coordinate, len(request.Points))
	for index, latLon := range request.Points {
		point, err := parseLatLon(fmt.Sprintf("points.%d", index), latLon)
		if err != nil {
			return err
		}
		points[index] = point
	}

	response, err := o.computeRouteJSON(c.Request().Context(), routing.Profile(request.Profile), points)
	if err != nil {
		return err
	}
	c.Response().Header().Set(echo.HeaderContentLength, strconv.Itoa(len(response)))
	return c.JSONBlob(http.StatusOK, response)
}

// computeRouteJSON releases routeComputations before the response is written, so that a slow client
// delays no other request.
func (o operations) computeRouteJSON(ctx context.Context, profile routing.Profile, points []geo.Coordinate) ([]byte, error) {
	if err := o.routeComputations.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer o.routeComputations.Release(1)
	route, err := o.Router.FindRoute(ctx, profile, points)
	if err != nil {
		return nil, err
	}
	return route.AppendJSON(nil), nil
}

// FindPlaces handles POST /places.
func (o operations) FindPlaces(c echo.Context) error {
	var request api.PlacesRequest
	if err := c.Bind(&request); err != nil {
		return err
	}
	center, err := parseLatLon("center", request.Center)
	if err != nil {
		return err
	}
	query := places.Query{Center: center, RadiusM: request.RadiusM}
	for _, category := range request.Categories {
		query.Categories = append(query.Categories, places.Category(category))
	}

	found, err := o.Places.FindPlaces(c.Request().Context(), query)
	if err != nil {
		return err
	}
	response := make([]api.Place, len(found))
	for index, place := range found {
		coordinate := place.Coordinate.ToDegrees()
		response[index] = api.Place{
			PlaceId:  place.ID(),
			Category: api.Category(place.Category),
			Name:     toNullable(place.Name),
			Lat:      coordinate.Lat,
			Lon:      coordinate.Lon,
			Hours:    toNullable(place.Hours),
		}
	}
	return c.JSON(http.StatusOK, response)
}

// FindCountry handles GET /geocode/country.
func (o operations) FindCountry(c echo.Context, params api.FindCountryParams) error {
	code, _ := o.Countries.FindCode(geo.Coordinate{Lat: params.Lat, Lon: params.Lon})
	return c.JSON(http.StatusOK, api.Country{Code: toNullable(code)})
}

// FetchLink handles GET /fetch. The content is untrusted and served from the API's origin, so the
// headers prevent a browser from rendering, executing, embedding or caching it.
func (o operations) FetchLink(c echo.Context, params api.FetchLinkParams) error {
	header := c.Response().Header()
	header.Set(echo.HeaderCacheControl, "no-store")
	file, err := o.Fetcher.FetchFile(c.Request().Context(), params.Url)
	if err != nil {
		return err
	}
	header.Set(echo.HeaderContentDisposition, "attachment")
	header.Set(echo.HeaderContentSecurityPolicy, "sandbox; default-src 'none'")
	header.Set(echo.HeaderXContentTypeOptions, "nosniff")
	header.Set("Cross-Origin-Resource-Policy", "same-origin")
	header.Set(headerSizeBytes, strconv.Itoa(len(file.Content)))
	header.Set(echo.HeaderContentLength, strconv.Itoa(len(file.Content)))
	return c.Blob(http.StatusOK, cmp.Or(file.ContentType, echo.MIMEOctetStream), file.Content)
}

func (operations) reportHealth(c echo.Context) error {
	c.Response().Header().Set(echo.HeaderCacheControl, "no-store")
	return c.JSON(http.StatusOK, echo.Map{"status": "ok"})
}

func (o operations) reportReadiness(c echo.Context) error {
	if err := o.CheckReadiness(c.Request().Context()); err != nil {
		return err
	}
	return o.reportHealth(c)
}

// parseLatLon checks the latitude, because OpenAPI 3.0 gives all items of an array one range.
func parseLatLon(fieldPath string, latLon api.LatLon) (geo.Coordinate, error) {
	coordinate := geo.Coordinate{Lat: latLon[0], Lon: latLon[1]}
	if math.Abs(coordinate.Lat) > 90 {
		message := fmt.Sprintf("%s: latitude must be in [-90, 90], got %g", fieldPath, coordinate.Lat)
		return geo.Coordinate{}, echo.NewHTTPError(http.StatusBadRequest, message)
	}
	return coordinate, nil
}

func toNullable(value string) *string {
	if value == "" {
		return nil
	}
	return new(value)
}
