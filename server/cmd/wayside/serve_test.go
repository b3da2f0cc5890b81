//go:build unix

package main

import (
	"crypto/x509"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"net/http/httptrace"
	"net/url"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wayside/server/internal/fixtures"
	"wayside/server/internal/storage/storagetest"
)

// startServerInOutage returns a server that has answered a request and then lost its database.
func startServerInOutage(t *testing.T) (serverProcess, *storagetest.Proxy) {
	t.Helper()
	proxy := storagetest.StartProxy(t, importOldExtract(t).DSN)
	server := startServer(t, proxy.DSN)
	require.Equal(t, http.StatusOK, server.postJSON(t, "/places", placesBody).status)
	proxy.SetMode(storagetest.Disconnect)
	require.Equal(t, http.StatusServiceUnavailable, server.postJSON(t, "/places", placesBody).status)
	return server, proxy
}

func TestPlacesRecoverAfterAnOutage(t *testing.T) {
	t.Parallel()
	server, proxy := startServerInOutage(t)

	proxy.SetMode(storagetest.Forward)

	assert.Equal(t, http.StatusOK, server.postJSON(t, "/places", placesBody).status)
}

func TestRoutingWorksDuringAnOutage(t *testing.T) {
	t.Parallel()
	server, _ := startServerInOutage(t)

	assert.Equal(t, http.StatusOK, server.postJSON(t, "/route", shortRouteBody).status)
}

func TestFailedQueryIsNotLogged(t *testing.T) {
	t.Parallel()
	server, _ := startServerInOutage(t)

	server.waitForLog(t, `"status":503`)

	assert.NotContains(t, server.readLog(t), "cell_key")
}

func TestServerStartedDuringAnOutageBecomesReady(t *testing.T) {
	t.Parallel()
	proxy := storagetest.StartProxy(t, importOldExtract(t).DSN)
	proxy.SetMode(storagetest.Disconnect)
	server := startServer(t, proxy.DSN)
	require.Equal(t, http.StatusServiceUnavailable, server.getPath(t, "/readyz").status)

	proxy.SetMode(storagetest.Forward)

	waitUntil(t, func() bool { return server.getPath(t, "/readyz").status == http.StatusOK })
	assert.Equal(t, http.StatusOK, server.postJSON(t, "/route", shortRouteBody).status)
}

func TestSIGTERMLetsARunningRequestFinish(t *testing.T) {
	t.Parallel()
	server := startServer(t, importOldExtract(t).DSN)
	// The server sends 100 Continue from inside the handler, and the client sends the body after it.
	trace := &httptrace.ClientTrace{Got100Continue: func() {
		if assert.NoError(t, server.command.Process.Signal(syscall.SIGTERM)) {
			server.waitForLog(t, "shutting down")
		}
	}}
	request := newRequest(t, http.MethodPost, "http://"+server.address+"/places", strings.NewReader(placesBody))
	request.Header.Set("Expect", "100-continue")
	client := &http.Client{Transport: &http.Transport{ExpectContinueTimeout: time.Minute}}

	actual := sendRequest(client, request.WithContext(httptrace.WithClientTrace(t.Context(), trace)))

	assert.Contains(t, actual.body, "Old fountain")
	assert.NoError(t, server.command.Wait())
}

// startTLSServer serves with the certificate of package httptest and returns a client that trusts it.
func startTLSServer(t *testing.T) (serverProcess, *http.Client) {
	t.Helper()
	template := httptest.NewTLSServer(http.NotFoundHandler())
	template.Close()
	keyDER, err := x509.MarshalPKCS8PrivateKey(template.TLS.Certificates[0].PrivateKey)
	require.NoError(t, err)
	keyPath := fixtures.WriteFile(t, "key.pem", pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyDER}))
	certificatePath := fixtures.WriteFile(t, "certificate.pem",
		pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: template.Certificate().Raw}))
	server := startServer(t, storagetest.CreateDatabase(t).DSN, "TLS_CERT_FILE="+certificatePath, "TLS_KEY_FILE="+keyPath)
	return server, template.Client()
}

func TestServerServesTLS(t *testing.T) {
	t.Parallel()
	server, client := startTLSServer(t)

	actual := sendRequest(client, newRequest(t, http.MethodGet, "https://"+server.address+"/geocode/country?lat=45&lon=6", http.NoBody))

	assert.JSONEq(t, `{"code":"FR"}`, actual.body)
}

func TestHandshakeErrorIsLoggedWithoutTheClientAddress(t *testing.T) {
	t.Parallel()
	server, _ := startTLSServer(t)

	server.getPath(t, "/healthz")

	server.waitForLog(t, "TLS handshake error")
	_, actual, _ := strings.Cut(server.readLog(t), "TLS handshake error")
	assert.NotContains(t, actual, "127.0.0.1")
}

func TestFetchRefusesALoopbackOrigin(t *testing.T) {
	t.Parallel()
	origin := httptest.NewTLSServer(http.NotFoundHandler())
	defer origin.Close()

	actual := startServer(t, storagetest.CreateDatabase(t).DSN).getPath(t, "/fetch?url="+url.QueryEscape(origin.URL))

	assert.Contains(t, actual.body, `"code":"linkNotAllowed"`)
}
