package httpapi

import (
	"fmt"
	"log"
	"log/slog"
	"net/http"
	"regexp"
	"strings"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
)

var (
	hostPortPattern       = regexp.MustCompile(`\S+:\d+`)
	sourceLocationPattern = regexp.MustCompile(`\S+\.go:\d+`)
)

// logRequests writes one record per request. It logs the route pattern instead of the URL, and the
// error only with a 5xx status: other errors quote the request or the client address.
func logRequests(logger *slog.Logger) echo.MiddlewareFunc {
	return middleware.RequestLoggerWithConfig(middleware.RequestLoggerConfig{
		HandleError:  true,
		LogRoutePath: true,
		LogStatus:    true,
		LogLatency:   true,
		LogError:     true,
		LogValuesFunc: func(c echo.Context, values middleware.RequestLoggerValues) error {
			level := slog.LevelInfo
			attributes := []slog.Attr{
				slog.String("route", values.RoutePath),
				slog.Int("status", values.Status),
				slog.Int64("durationUs", values.Latency.Microseconds()),
			}
			if values.Status >= http.StatusInternalServerError {
				level = slog.LevelError
				attributes = append(attributes, slog.Any("error", values.Error))
			}
			logger.LogAttrs(c.Request().Context(), level, "request", attributes...)
			return nil
		},
	})
}

// recoverPanics converts a panic to an error. It keeps only the source locations of the stack trace,
// because the argument values can be coordinates.
func recoverPanics() echo.MiddlewareFunc {
	return middleware.RecoverWithConfig(middleware.RecoverConfig{
		DisableStackAll:     true,
		DisableErrorHandler: true,
		LogErrorFunc: func(_ echo.Context, err error, stack []byte) error {
			return fmt.Errorf("panic: %w, at %s", err, sourceLocationPattern.FindAll(stack, -1))
		},
	})
}

// newConnectionLog returns the error log of net/http, whose messages contain client addresses.
func newConnectionLog(logger *slog.Logger) *log.Logger {
	return log.New(addressRedactor{logger: logger}, "", 0)
}

type addressRedactor struct {
	logger *slog.Logger
}

func (r addressRedactor) Write(message []byte) (int, error) {
	r.logger.Warn(hostPortPattern.ReplaceAllString(strings.TrimSpace(string(message)), "[address]"))
	return len(message), nil
}
