package httpapi

import (
	"errors"
	"net"
	"net/netip"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
	"golang.org/x/sync/semaphore"
	"golang.org/x/time/rate"
)

const (
	// maxBodySize is three times the size of a route request with 200 points at full precision.
	maxBodySize = "32KiB"

	// burstSeconds sizes the token bucket. At the default rate it holds 4,000 requests, and a search
	// along 1,500 km sends 751.
	burstSeconds = 20

	maxConcurrentRoutes = 64

	// A download holds up to 20 MB in memory. The rate and the burst are low enough that one client
	// address cannot occupy all of maxConcurrentFetches.
	maxConcurrentFetches = 32
	fetchRatePerSecond   = 0.5
	fetchBurst           = 20

	// One IPv6 subscriber controls at least a /64.
	ipv6ClientPrefixBits = 64
)

var (
	errRateLimited = errors.New("request rate of the client address exceeds the limit")
	errOverloaded  = errors.New("too many concurrent requests")
)

// newIPExtractor overrides Echo's default, which trusts every loopback and private address.
func newIPExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, prefix := range trustedProxies {
		options = append(options, echo.TrustIPRange(&net.IPNet{
			IP:   prefix.Addr().AsSlice(),
			Mask: net.CIDRMask(prefix.Bits(), prefix.Addr().BitLen()),
		}))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}

func limitRequestRate(ratePerSecond uint) echo.MiddlewareFunc {
	if ratePerSecond == 0 {
		return limitRate(rate.Inf, 0)
	}
	return limitRate(rate.Limit(ratePerSecond), int(ratePerSecond)*burstSeconds)
}

func limitRate(ratePerSecond rate.Limit, burst int) echo.MiddlewareFunc {
	return middleware.RateLimiterWithConfig(middleware.RateLimiterConfig{
		Store: middleware.NewRateLimiterMemoryStoreWithConfig(
			middleware.RateLimiterMemoryStoreConfig{Rate: ratePerSecond, Burst: burst},
		),
		IdentifierExtractor: identifyClient,
		DenyHandler:         func(echo.Context, string, error) error { return errRateLimited },
	})
}

func identifyClient(c echo.Context) (string, error) {
	address, err := netip.ParseAddr(c.RealIP())
	if err != nil {
		return "", err
	}
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6ClientPrefixBits).Masked().String(), nil
	}
	return address.String(), nil
}

// limitConcurrency refuses a request at once while maxCount others are running.
func limitConcurrency(maxCount int64) echo.MiddlewareFunc {
	slots := semaphore.NewWeighted(maxCount)
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			if !slots.TryAcquire(1) {
				return errOverloaded
			}
			defer slots.Release(1)
			return next(c)
		}
	}
}

func limitDuration() echo.MiddlewareFunc {
	return middleware.ContextTimeoutWithConfig(middleware.ContextTimeoutConfig{
		Timeout:      RequestTimeout,
		ErrorHandler: func(err error, _ echo.Context) error { return err },
	})
}
