// Package download fetches files from untrusted URLs.
package download

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/url"
)

const (
	// MaxSizeBytes limits the body after decompression.
	MaxSizeBytes = 20 << 20
	// MaxRedirectCount limits the redirects that one download follows.
	MaxRedirectCount = 5

	maxHeaderSizeBytes = 64 << 10
	userAgent          = "Wayside/1.0 (route import)"
)

// Errors of FetchFile. No error of this package contains the URL or an address.
var (
	ErrNotAllowed = errors.New("download: url must use https, have no credentials and resolve to a public address")
	ErrTooLarge   = fmt.Errorf("download: body exceeds %d bytes", MaxSizeBytes)
	ErrFailed     = errors.New("download: request to the origin failed")

	errTooManyRedirects = fmt.Errorf("%w: more than %d redirects", ErrFailed, MaxRedirectCount)
)

// File is a complete response body with the Content-Type that the origin declared, if any.
type File struct {
	ContentType string
	Content     []byte
}

// Client downloads files over https. It has no cookie jar and uses no proxy.
type Client struct {
	httpClient *http.Client
}

// NewClient returns a client that connects only to addresses that policy allows. A nil rootCAs
// selects the system's root certificates.
func NewClient(policy AddressPolicy, rootCAs *x509.CertPool) *Client {
	dialer := &net.Dialer{Control: policy.checkDial}
	return &Client{httpClient: &http.Client{
		CheckRedirect: checkRedirect,
		Transport: &http.Transport{
			DialContext:            dialer.DialContext,
			TLSClientConfig:        &tls.Config{RootCAs: rootCAs, MinVersion: tls.VersionTLS12},
			ForceAttemptHTTP2:      true,
			DisableKeepAlives:      true,
			MaxResponseHeaderBytes: maxHeaderSizeBytes,
		},
	}}
}

// FetchFile downloads rawURL. The deadline of ctx covers all redirects and the body.
func (c *Client) FetchFile(ctx context.Context, rawURL string) (File, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, rawURL, http.NoBody)
	if err != nil || !isAllowedURL(request.URL) {
		return File{}, ErrNotAllowed
	}
	request.Header.Set("User-Agent", userAgent)

	response, err := c.httpClient.Do(request)
	if err != nil {
		return File{}, sanitizeError(ctx, err)
	}
	defer response.Body.Close()
	if err := checkResponse(response); err != nil {
		return File{}, err
	}

	content, err := io.ReadAll(io.LimitReader(response.Body, MaxSizeBytes+1))
	// An origin can answer a cancellation by ending its body, which the reader reports as success.
	if err != nil || ctx.Err() != nil {
		return File{}, sanitizeError(ctx, err)
	}
	if len(content) > MaxSizeBytes {
		return File{}, ErrTooLarge
	}
	return File{ContentType: response.Header.Get("Content-Type"), Content: content}, nil
}

func isAllowedURL(target *url.URL) bool {
	return target.Scheme == "https" && target.Hostname() != "" && target.User == nil
}

func checkRedirect(request *http.Request, previousRequests []*http.Request) error {
	if len(previousRequests) > MaxRedirectCount {
		return errTooManyRedirects
	}
	if !isAllowedURL(request.URL) {
		return ErrNotAllowed
	}
	// The query of the previous URL can hold a share token.
	request.Header.Del("Referer")
	return nil
}

func checkResponse(response *http.Response) error {
	// The transport decodes gzip, the only encoding that it offers, and then removes the header.
	encoding := response.Header.Get("Content-Encoding")
	switch {
	case response.StatusCode != http.StatusOK:
		return fmt.Errorf("%w: status %d", ErrFailed, response.StatusCode)
	case encoding != "" && encoding != "identity":
		return fmt.Errorf("%w: unsupported Content-Encoding", ErrFailed)
	case response.ContentLength > MaxSizeBytes:
		return ErrTooLarge
	default:
		return nil
	}
}

// sanitizeError replaces an error of net/http, which contains the URL and resolved addresses.
func sanitizeError(ctx context.Context, err error) error {
	switch {
	case ctx.Err() != nil:
		return ctx.Err()
	case errors.Is(err, ErrNotAllowed):
		return ErrNotAllowed
	case errors.Is(err, errTooManyRedirects):
		return errTooManyRedirects
	default:
		return ErrFailed
	}
}
