package httpapi_test

import (
	"context"
	"fmt"
	"net/http"
	"net/netip"
	"runtime"
	"strings"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wayside/server/api"
	"wayside/server/internal/config"
	"wayside/server/internal/httpapi"
)

// The tests of rates and timeouts run on the fake clock of synctest.

const maxAttemptCount = 10_000

// client describes the apparent source of requests that are passed directly to a handler.
type client struct {
	peerAddress  string
	forwardedFor string
}

var defaultClient = client{peerAddress: "203.0.113.1:1000"}

func (c client) newRequest(path string) *http.Request {
	request := newGet(path)
	request.RemoteAddr = c.peerAddress
	if c.forwardedFor != "" {
		request.Header.Set("X-Forwarded-For", c.forwardedFor)
	}
	return request
}

// exhaustLimit returns the number of requests that succeed before the first refusal.
func (c client) exhaustLimit(handler http.Handler, path string) int {
	count := 0
	for count < maxAttemptCount && sendRequest(handler, c.newRequest(path)).Code == http.StatusOK {
		count++
	}
	return count
}

func newExhaustedHandler(t *testing.T, exhaustedClient client) http.Handler {
	t.Helper()
	handler := newHandler(t, stubServices{}.buildDependencies(), httpapi.Options{
		RateLimitPerSecond: 1,
		TrustedProxies:     []netip.Prefix{netip.MustParsePrefix("10.1.0.0/16")},
	})
	exhaustedClient.exhaustLimit(handler, countryPath)
	return handler
}

func TestDefaultRateLimitAllowsFiveSearchesOf1500KmAtOnce(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		settings, err := config.ParseEnvironment([]string{"DATABASE_DSN=/wayside"})
		require.NoError(t, err)
		handler := newHandler(t, stubServices{}.buildDependencies(), httpapi.Options{RateLimitPerSecond: settings.RateLimitPerSecond})

		assert.GreaterOrEqual(t, defaultClient.exhaustLimit(handler, countryPath), 5*751)
	})
}

func TestZeroDisablesTheRateLimit(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		assert.Equal(t, maxAttemptCount, defaultClient.exhaustLimit(newStubHandler(t, stubServices{}), countryPath))
	})
}

func TestLimitedClientSucceedsAfterRetryAfter(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		handler := newExhaustedHandler(t, defaultClient)
		refusal := sendRequest(handler, defaultClient.newRequest(countryPath))
		assertFailure(t, refusal, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
		delay, err := time.ParseDuration(refusal.Header().Get("Retry-After") + "s")
		require.NoError(t, err)

		time.Sleep(delay)

		assert.Equal(t, http.StatusOK, sendRequest(handler, defaultClient.newRequest(countryPath)).Code)
	})
}

func TestHealthCheckIsNotRateLimited(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		handler := newExhaustedHandler(t, defaultClient)

		assert.Equal(t, http.StatusOK, sendRequest(handler, defaultClient.newRequest("/healthz")).Code)
	})
}

func TestRateLimitIdentifiesTheClient(t *testing.T) {
	t.Parallel()
	const trustedProxy = "10.1.0.5:1000"
	for _, test := range []struct {
		name          string
		first, second client
		isSameClient  bool
	}{
		{"another address", client{"203.0.113.1:1", ""}, client{"203.0.113.2:1", ""}, false},
		{"another port", client{"203.0.113.1:1", ""}, client{"203.0.113.1:2", ""}, true},
		{"the same IPv6 /64", client{"[2001:db8::1]:1", ""}, client{"[2001:db8::2]:1", ""}, true},
		{"another IPv6 /64", client{"[2001:db8::1]:1", ""}, client{"[2001:db8:0:1::1]:1", ""}, false},
		{"header from a trusted proxy", client{trustedProxy, "203.0.113.1"}, client{trustedProxy, "203.0.113.2"}, false},
		{"entry that the client prepended", client{trustedProxy, "203.0.113.1"}, client{trustedProxy, "192.0.2.9, 203.0.113.1"}, true},
		{"header from a public peer", client{"192.0.2.1:1", "203.0.113.1"}, client{"192.0.2.1:1", "203.0.113.2"}, true},
		{"header from an unlisted private peer", client{"10.2.0.1:1", "203.0.113.1"}, client{"10.2.0.1:1", "203.0.113.2"}, true},
		{"header from loopback", client{"127.0.0.1:1", "203.0.113.1"}, client{"127.0.0.1:1", "203.0.113.2"}, true},
	} {
		t.Run(test.name, func(t *testing.T) {
			synctest.Test(t, func(t *testing.T) {
				response := sendRequest(newExhaustedHandler(t, test.first), test.second.newRequest(countryPath))

				assert.Equal(t, test.isSameClient, response.Code == http.StatusTooManyRequests)
			})
		})
	}
}

func TestFetchHasItsOwnRateLimit(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		assert.Equal(t, 20, defaultClient.exhaustLimit(newStubHandler(t, stubServices{}), stubFetchPath))
	})
}

func blockUntilDone(ctx context.Context, _ ...any) {
	<-ctx.Done()
}

func TestFetchIsRefusedWhile32AreRunning(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		handler := newStubHandler(t, stubServices{onCall: blockUntilDone})
		for index := range 32 {
			request := client{peerAddress: fmt.Sprintf("192.0.2.%d:1", index)}.newRequest(stubFetchPath)
			go sendRequest(handler, request.WithContext(t.Context()))
		}
		synctest.Wait()

		response := sendRequest(handler, defaultClient.newRequest(stubFetchPath))

		assertFailure(t, response, http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	})
}

func TestRouteComputationsAreLimitedToOnePerCore(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		const requestCount = 64
		var runningCount atomic.Int64
		handler := newStubHandler(t, stubServices{onCall: func(ctx context.Context, _ ...any) {
			runningCount.Add(1)
			<-ctx.Done()
		}})

		for range requestCount {
			go sendRequest(handler, newPost("/route", routeBody).WithContext(t.Context()))
		}
		synctest.Wait()

		assert.EqualValues(t, min(runtime.GOMAXPROCS(0), requestCount), runningCount.Load())
	})
}

func TestRequestIsCancelledAfter15Seconds(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		startTime := time.Now()

		response := sendRequest(newStubHandler(t, stubServices{onCall: blockUntilDone}), newGet(stubFetchPath))

		assertFailure(t, response, http.StatusGatewayTimeout, api.ErrorCodeTimeout)
		assert.Equal(t, 15*time.Second, time.Since(startTime))
	})
}

func TestOversizedBodyReturns413(t *testing.T) {
	t.Parallel()
	body := strings.Repeat(" ", 32<<10) + placesBody
	for name, contentLength := range map[string]int{"declared length": len(body), "unknown length": -1} {
		t.Run(name, func(t *testing.T) {
			request := newPost("/places", body)
			request.ContentLength = int64(contentLength)

			response := sendRequest(newStubHandler(t, stubServices{}), request)

			assertFailure(t, response, http.StatusRequestEntityTooLarge, api.ErrorCodeRequestTooLarge)
		})
	}
}

func TestBodyLimitAdmits200PointsAtFullPrecision(t *testing.T) {
	t.Parallel()
	const point = "[-45.123456789012345,-170.12345678901234]"
	body := `{"profile":"hike","points":[` + strings.Repeat(point+",", 199) + point + `]}`

	assert.Equal(t, http.StatusOK, sendRequest(newStubHandler(t, stubServices{}), newPost("/route", body)).Code)
}
