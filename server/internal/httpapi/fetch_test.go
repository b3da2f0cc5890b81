package httpapi_test

import (
	"compress/gzip"
	"context"
	"crypto/x509"
	"fmt"
	"io"
	"log"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"net/url"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wayside/server/api"
	"wayside/server/internal/download"
	"wayside/server/internal/httpapi"
)

const gpxContent = `<gpx version="1.1"></gpx>`

func startOrigin(t *testing.T, handler http.HandlerFunc) *httptest.Server {
	t.Helper()
	origin := httptest.NewUnstartedServer(handler)
	origin.Config.ErrorLog = log.New(io.Discard, "", 0)
	origin.StartTLS()
	t.Cleanup(origin.Close)
	return origin
}

// newFetchHandler returns a handler whose real download client can connect only to origin.
func newFetchHandler(t *testing.T, origin *httptest.Server, trustedCertificates ...*x509.Certificate) http.Handler {
	t.Helper()
	rootCAs := x509.NewCertPool()
	for _, certificate := range trustedCertificates {
		rootCAs.AddCert(certificate)
	}
	isOrigin := func(address netip.AddrPort) bool { return address.String() == origin.Listener.Addr().String() }
	dependencies := stubServices{}.buildDependencies()
	dependencies.Fetcher = download.NewClient(isOrigin, rootCAs)
	return newHandler(t, dependencies, httpapi.Options{})
}

func newFetchRequest(link string) *http.Request {
	return newGet("/fetch?url=" + url.QueryEscape(link))
}

func sendFetch(t *testing.T, origin *httptest.Server, request *http.Request) *httptest.ResponseRecorder {
	t.Helper()
	return sendRequest(newFetchHandler(t, origin, origin.Certificate()), request)
}

func fetchFrom(t *testing.T, handler http.HandlerFunc) *httptest.ResponseRecorder {
	t.Helper()
	origin := startOrigin(t, handler)
	return sendFetch(t, origin, newFetchRequest(origin.URL))
}

func serveGPX(response http.ResponseWriter, _ *http.Request) {
	response.Header().Set("Content-Type", "application/gpx+xml")
	response.Header().Set("Set-Cookie", "session=1")
	response.Header().Set("Cache-Control", "public, max-age=3600")
	fmt.Fprint(response, gpxContent)
}

// redirectBefore redirects redirectCount times, setting a cookie each time, and then calls final.
func redirectBefore(redirectCount int, final http.HandlerFunc) http.HandlerFunc {
	return func(response http.ResponseWriter, request *http.Request) {
		if strings.Count(request.URL.Path, "next") == redirectCount {
			final(response, request)
			return
		}
		response.Header().Set("Set-Cookie", "session=1")
		http.Redirect(response, request, request.URL.Path+"next/", http.StatusFound)
	}
}

func writeUntilClosed(writer io.Writer) {
	block := make([]byte, 1<<20)
	for {
		if _, err := writer.Write(block); err != nil {
			return
		}
	}
}

func TestFetchReturnsTheBytesWithTheirContentType(t *testing.T) {
	t.Parallel()

	response := fetchFrom(t, serveGPX)

	assert.Equal(t, gpxContent, response.Body.String())
	assert.Equal(t, "application/gpx+xml", response.Header().Get("Content-Type"))
}

func TestFetchPassesTheQueryUnchanged(t *testing.T) {
	t.Parallel()
	const expected = "ids=1,2&token=a%2Bb+c;d"
	origin := startOrigin(t, func(response http.ResponseWriter, request *http.Request) { fmt.Fprint(response, request.URL.RawQuery) })

	assert.Equal(t, expected, sendFetch(t, origin, newFetchRequest(origin.URL+"/?"+expected)).Body.String())
}

func TestFetchStatesTheDecodedSize(t *testing.T) {
	t.Parallel()

	response := fetchFrom(t, func(response http.ResponseWriter, _ *http.Request) {
		response.Header().Set("Content-Encoding", "gzip")
		compressor := gzip.NewWriter(response)
		defer compressor.Close()
		fmt.Fprint(compressor, strings.Repeat("a", 5000))
	})

	assert.Equal(t, "5000", response.Header().Get("Wayside-Size-Bytes"))
}

func TestFetchResponseCannotBeRenderedOrCached(t *testing.T) {
	t.Parallel()

	header := fetchFrom(t, serveGPX).Header()

	for name, expected := range map[string][]string{
		"Content-Disposition":     {"attachment"},
		"Content-Security-Policy": {"sandbox; default-src 'none'"},
		"X-Content-Type-Options":  {"nosniff"},
		"Cache-Control":           {"no-store"},
		"Set-Cookie":              nil,
	} {
		assert.Equal(t, expected, header.Values(name), name)
	}
}

func TestFetchForwardsNoCredentials(t *testing.T) {
	t.Parallel()
	origin := startOrigin(t, redirectBefore(1, func(response http.ResponseWriter, request *http.Request) {
		assert.NoError(t, request.Header.Write(response))
	}))
	request := newFetchRequest(origin.URL + "/?token=1")
	request.Header.Set("Cookie", "session=2")
	request.Header.Set("Authorization", "Bearer token")

	originHeaders := sendFetch(t, origin, request).Body.String()

	require.Contains(t, originHeaders, "User-Agent: Wayside")
	assert.NotRegexp(t, "Cookie|Authorization|Referer|Forwarded", originHeaders)
}

func TestFetchRefusesAnUnsafeLink(t *testing.T) {
	t.Parallel()
	disallowedOrigin := startOrigin(t, serveGPX)
	origin := startOrigin(t, func(response http.ResponseWriter, request *http.Request) {
		http.Redirect(response, request, request.URL.Query().Get("to"), http.StatusFound)
	})
	host := origin.Listener.Addr().String()
	for name, link := range map[string]string{
		"http":                                  "http://" + host,
		"another scheme":                        "ftp://" + host,
		"credentials":                           "https://user:password@" + host,
		"address outside the policy":            disallowedOrigin.URL,
		"name that resolves outside the policy": strings.Replace(disallowedOrigin.URL, "127.0.0.1", "localhost", 1),
	} {
		for path, target := range map[string]string{"direct": link, "redirect": origin.URL + "/?to=" + url.QueryEscape(link)} {
			t.Run(name+"/"+path, func(t *testing.T) {
				assertFailure(t, sendFetch(t, origin, newFetchRequest(target)), http.StatusBadRequest, api.ErrorCodeLinkNotAllowed)
			})
		}
	}
}

func TestFetchRefusesAMalformedLink(t *testing.T) {
	t.Parallel()
	origin := startOrigin(t, serveGPX)
	for _, link := range []string{"route.gpx", "https://", "https:///route.gpx", "https://%zz"} {
		assertFailure(t, sendFetch(t, origin, newFetchRequest(link)), http.StatusBadRequest, api.ErrorCodeLinkNotAllowed)
	}
}

func TestFetchFollowsFiveRedirects(t *testing.T) {
	t.Parallel()

	assert.Equal(t, gpxContent, fetchFrom(t, redirectBefore(5, serveGPX)).Body.String())
}

func TestFetchAcceptsAFileOfExactlyTheLimit(t *testing.T) {
	t.Parallel()

	response := fetchFrom(t, func(response http.ResponseWriter, _ *http.Request) {
		fmt.Fprint(response, strings.Repeat("a", download.MaxSizeBytes))
	})

	assert.Equal(t, download.MaxSizeBytes, response.Body.Len())
}

// No origin in this test ends its body, so the refusal cannot have waited for the end.
func TestFetchRefusesAnOversizedFileBeforeItsEnd(t *testing.T) {
	t.Parallel()
	for name, handler := range map[string]http.HandlerFunc{
		"declared length": func(response http.ResponseWriter, request *http.Request) {
			response.Header().Set("Content-Length", strconv.Itoa(download.MaxSizeBytes+1))
			response.(http.Flusher).Flush()
			<-request.Context().Done()
		},
		"unknown length": func(response http.ResponseWriter, _ *http.Request) { writeUntilClosed(response) },
		"compressed": func(response http.ResponseWriter, _ *http.Request) {
			response.Header().Set("Content-Encoding", "gzip")
			if compressor, err := gzip.NewWriterLevel(response, gzip.BestSpeed); assert.NoError(t, err) {
				writeUntilClosed(compressor)
			}
		},
	} {
		t.Run(name, func(t *testing.T) {
			assertFailure(t, fetchFrom(t, handler), http.StatusRequestEntityTooLarge, api.ErrorCodeFileTooLarge)
		})
	}
}

func TestFetchReportsAFailedOrigin(t *testing.T) {
	t.Parallel()
	for name, handler := range map[string]http.HandlerFunc{
		"status 404":    http.NotFound,
		"status 206":    func(response http.ResponseWriter, _ *http.Request) { response.WriteHeader(http.StatusPartialContent) },
		"six redirects": redirectBefore(6, serveGPX),
		"body shorter than its declared length": func(response http.ResponseWriter, request *http.Request) {
			response.Header().Set("Content-Length", "1000")
			serveGPX(response, request)
		},
		"aborted chunked body": func(response http.ResponseWriter, request *http.Request) {
			serveGPX(response, request)
			response.(http.Flusher).Flush()
			panic(http.ErrAbortHandler)
		},
		"encoding that was not offered": func(response http.ResponseWriter, request *http.Request) {
			response.Header().Set("Content-Encoding", "br")
			serveGPX(response, request)
		},
	} {
		t.Run(name, func(t *testing.T) {
			assertFailure(t, fetchFrom(t, handler), http.StatusBadGateway, api.ErrorCodeLinkFailed)
		})
	}
}

func TestFetchRefusesAnUntrustedCertificate(t *testing.T) {
	t.Parallel()
	origin := startOrigin(t, serveGPX)

	response := sendRequest(newFetchHandler(t, origin), newFetchRequest(origin.URL))

	assertFailure(t, response, http.StatusBadGateway, api.ErrorCodeLinkFailed)
}

// The message of a 502 is also written to the log.
func TestFetchErrorOmitsTheLink(t *testing.T) {
	t.Parallel()

	response := fetchFrom(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	assert.Equal(t, download.ErrFailed.Error(), decodeError(t, response).Message)
}

func TestFetchDeadlineCoversTheBody(t *testing.T) {
	t.Parallel()
	origin := startOrigin(t, func(response http.ResponseWriter, request *http.Request) {
		serveGPX(response, request)
		response.(http.Flusher).Flush()
		<-request.Context().Done()
	})
	ctx, cancel := context.WithTimeout(t.Context(), 500*time.Millisecond)
	defer cancel()

	response := sendFetch(t, origin, newFetchRequest(origin.URL).WithContext(ctx))

	assertFailure(t, response, http.StatusGatewayTimeout, api.ErrorCodeTimeout)
}
