//go:build unix

package main

import (
	"io"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wayside/server/internal/fixtures"
	"wayside/server/internal/storage/storagetest"
)

// The old extract has a street from longitude 6 to 6.01. The new one extends it to 6.1.
const (
	placesBody     = `{"center":[45,6],"radiusM":100,"categories":["water"]}`
	shortRouteBody = `{"profile":"hike","points":[[45,6],[45,6.01]]}`
	longRouteBody  = `{"profile":"hike","points":[[45,6],[45,6.1]]}`
)

const runMainVariable = "WAYSIDE_TEST_RUN_MAIN"

var listenAddressPattern = regexp.MustCompile(`"msg":"listening","address":"([^"]+)"`)

// TestMain lets the test binary act as the wayside command, which the tests run as a child process.
func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	m.Run()
}

func newCommand(tb testing.TB, dsn string, arguments ...string) *exec.Cmd {
	tb.Helper()
	binaryPath, err := os.Executable()
	require.NoError(tb, err)
	command := exec.CommandContext(tb.Context(), binaryPath, arguments...)
	command.Env = []string{runMainVariable + "=1", "DATABASE_DSN=" + dsn, "LISTEN_ADDRESS=127.0.0.1:0", "RATE_LIMIT_PER_SECOND=0"}
	return command
}

func runCommand(tb testing.TB, dsn string, arguments ...string) *os.ProcessState {
	tb.Helper()
	command := newCommand(tb, dsn, arguments...)
	output, err := command.CombinedOutput()
	require.NoError(tb, err, string(output))
	return command.ProcessState
}

func importOldExtract(t *testing.T) storagetest.Database {
	t.Helper()
	database := storagetest.CreateEmptyDatabase(t)
	runCommand(t, database.DSN, "migrate")
	runCommand(t, database.DSN, "import", fixtures.WriteStreetExtract(t, "Old fountain", 6.01))
	return database
}

func writeNewExtract(t *testing.T) string {
	t.Helper()
	return fixtures.WriteStreetExtract(t, "New fountain", 6.1)
}

func waitUntil(tb testing.TB, condition func() bool) {
	tb.Helper()
	require.Eventually(tb, condition, time.Minute, 20*time.Millisecond)
}

type serverProcess struct {
	command *exec.Cmd
	logPath string
	address string
}

func startServer(tb testing.TB, dsn string, environment ...string) serverProcess {
	tb.Helper()
	server := serverProcess{command: newCommand(tb, dsn, "serve"), logPath: filepath.Join(tb.TempDir(), "server.log")}
	logFile, err := os.Create(server.logPath)
	require.NoError(tb, err)
	defer logFile.Close()
	server.command.Stdout, server.command.Stderr = logFile, logFile
	server.command.Env = append(server.command.Env, environment...)
	require.NoError(tb, server.command.Start())
	// The end of the test cancels the context of the command, which kills the process.
	tb.Cleanup(func() { _ = server.command.Wait() })

	server.waitForLog(tb, `"msg":"listening"`)
	server.address = listenAddressPattern.FindStringSubmatch(server.readLog(tb))[1]
	return server
}

func (s serverProcess) readLog(tb testing.TB) string {
	tb.Helper()
	content, err := os.ReadFile(s.logPath)
	require.NoError(tb, err)
	return string(content)
}

func (s serverProcess) waitForLog(tb testing.TB, text string) {
	tb.Helper()
	waitUntil(tb, func() bool { return strings.Contains(s.readLog(tb), text) })
}

// result has status 0 and the error text as its body if the request failed in transport.
type result struct {
	status int
	body   string
}

func newRequest(tb testing.TB, method, url string, body io.Reader) *http.Request {
	tb.Helper()
	request, err := http.NewRequestWithContext(tb.Context(), method, url, body)
	require.NoError(tb, err)
	request.Header.Set("Content-Type", "application/json")
	return request
}

func sendRequest(client *http.Client, request *http.Request) result {
	response, err := client.Do(request)
	if err != nil {
		return result{body: err.Error()}
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	if err != nil {
		return result{body: err.Error()}
	}
	return result{status: response.StatusCode, body: string(body)}
}

func (s serverProcess) postJSON(t *testing.T, path, body string) result {
	t.Helper()
	return sendRequest(http.DefaultClient, newRequest(t, http.MethodPost, "http://"+s.address+path, strings.NewReader(body)))
}

func (s serverProcess) getPath(t *testing.T, path string) result {
	t.Helper()
	return sendRequest(http.DefaultClient, newRequest(t, http.MethodGet, "http://"+s.address+path, http.NoBody))
}

func sumCPUTime(state *os.ProcessState) time.Duration {
	return state.UserTime() + state.SystemTime()
}
