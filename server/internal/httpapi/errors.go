package httpapi

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/labstack/echo/v4"

	"wayside/server/api"
	"wayside/server/internal/download"
	"wayside/server/internal/livegraph"
	"wayside/server/internal/routing"
	"wayside/server/internal/storage"
)

const (
	retryAfterSeconds = "2"
	// statusClientClosedRequest appears only in logs, because the client is no longer connected.
	statusClientClosedRequest = 499
)

type errorMapping struct {
	target error
	status int
	code   api.ErrorCode
	// message replaces the text of an error that is unspecific or contains internal details.
	message string
}

// errorMappings is searched in order. A database timeout matches both storage.ErrUnavailable and
// context.DeadlineExceeded, and a cancelled query also matches context.Canceled.
var errorMappings = []errorMapping{
	{context.Canceled, statusClientClosedRequest, api.ErrorCodeTimeout, "request was cancelled"},
	{echo.ErrNotFound, http.StatusNotFound, api.ErrorCodeNotFound, "path does not exist"},
	{echo.ErrMethodNotAllowed, http.StatusMethodNotAllowed, api.ErrorCodeMethodNotAllowed, "path does not support the method"},
	{echo.ErrStatusRequestEntityTooLarge, http.StatusRequestEntityTooLarge, api.ErrorCodeRequestTooLarge, "request body exceeds " + maxBodySize},
	{errRateLimited, http.StatusTooManyRequests, api.ErrorCodeRateLimited, ""},
	{errOverloaded, http.StatusServiceUnavailable, api.ErrorCodeUnavailable, ""},
	{routing.ErrNoPathNearby, http.StatusUnprocessableEntity, api.ErrorCodeNoPathNearby, ""},
	{routing.ErrOutsideCoverage, http.StatusUnprocessableEntity, api.ErrorCodeOutsideCoverage, ""},
	{routing.ErrNotConnected, http.StatusUnprocessableEntity, api.ErrorCodeNotConnected, ""},
	{routing.ErrRouteTooLong, http.StatusBadRequest, api.ErrorCodeInvalidRequest, ""},
	{download.ErrNotAllowed, http.StatusBadRequest, api.ErrorCodeLinkNotAllowed, ""},
	{download.ErrTooLarge, http.StatusRequestEntityTooLarge, api.ErrorCodeFileTooLarge, ""},
	{download.ErrFailed, http.StatusBadGateway, api.ErrorCodeLinkFailed, ""},
	{storage.ErrUnavailable, http.StatusServiceUnavailable, api.ErrorCodeUnavailable, "database is unavailable"},
	{storage.ErrPendingMigrations, http.StatusServiceUnavailable, api.ErrorCodeUnavailable, "database is not migrated"},
	{storage.ErrNoDataset, http.StatusServiceUnavailable, api.ErrorCodeUnavailable, "no dataset is imported"},
	{livegraph.ErrNotLoaded, http.StatusServiceUnavailable, api.ErrorCodeUnavailable, "no routing graph is loaded"},
	{context.DeadlineExceeded, http.StatusGatewayTimeout, api.ErrorCodeTimeout, "request exceeded " + RequestTimeout.String()},
}

func writeError(err error, c echo.Context) {
	if c.Response().Committed {
		return
	}
	status, body := mapError(err)
	if status == http.StatusTooManyRequests || status == http.StatusServiceUnavailable {
		c.Response().Header().Set(echo.HeaderRetryAfter, retryAfterSeconds)
	}
	// A failed write means that the client disconnected.
	_ = c.JSON(status, body)
}

func mapError(err error) (status int, body api.Error) {
	for _, mapping := range errorMappings {
		if errors.Is(err, mapping.target) {
			body = api.Error{Code: mapping.code, Message: cmp.Or(mapping.message, err.Error())}
			if pointError, found := errors.AsType[*routing.PointError](err); found {
				body.PointIndex = &pointError.Index
			}
			return mapping.status, body
		}
	}
	if httpError, found := errors.AsType[*echo.HTTPError](err); found && httpError.Code < http.StatusInternalServerError {
		return http.StatusBadRequest, api.Error{Code: api.ErrorCodeInvalidRequest, Message: describeInvalidRequest(httpError)}
	}
	return http.StatusInternalServerError, api.Error{Code: api.ErrorCodeInternal, Message: "internal server error"}
}

// describeInvalidRequest shortens a schema violation to the field, the constraint and the value.
func describeInvalidRequest(httpError *echo.HTTPError) string {
	schemaError, found := errors.AsType[*openapi3.SchemaError](httpError)
	if !found || len(schemaError.JSONPointer()) == 0 {
		return fmt.Sprint(httpError.Message)
	}
	message := strings.Join(schemaError.JSONPointer(), ".") + ": " + schemaError.Reason
	switch value := schemaError.Value.(type) {
	case []any:
		return fmt.Sprintf("%s, got %d", message, len(value))
	case float64, string:
		return fmt.Sprintf("%s, got %#v", message, value)
	default:
		return message
	}
}
