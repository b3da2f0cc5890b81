//go:build unix

package main

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"wayside/server/internal/storage/storagetest"
)

// sendLoad repeats requests that are valid for both extracts until ctx is done or one fails.
func sendLoad(ctx context.Context, t *testing.T, server serverProcess) error {
	t.Helper()
	for ctx.Err() == nil {
		if actual := server.postJSON(t, "/places", placesBody); strings.Count(actual.body, "fountain") != 1 {
			return fmt.Errorf("POST /places: %+v", actual)
		}
		if actual := server.postJSON(t, "/route", shortRouteBody); actual.status != http.StatusOK {
			return fmt.Errorf("POST /route: %+v", actual)
		}
	}
	return nil
}

func TestTwoReplicasSwitchDatasetsWithoutAFailedRequest(t *testing.T) {
	t.Parallel()
	database := importOldExtract(t)
	replicas := []serverProcess{startServer(t, database.DSN), startServer(t, database.DSN)}
	ctx, stopLoad := context.WithCancel(t.Context())
	defer stopLoad()
	var load errgroup.Group
	for _, replica := range replicas {
		require.Equal(t, http.StatusUnprocessableEntity, replica.postJSON(t, "/route", longRouteBody).status)
		load.Go(func() error { return sendLoad(ctx, t, replica) })
	}

	for range 5 {
		runCommand(t, database.DSN, "import", writeNewExtract(t))
	}

	for _, replica := range replicas {
		assert.Contains(t, replica.postJSON(t, "/places", placesBody).body, "New fountain")
		waitUntil(t, func() bool { return replica.postJSON(t, "/route", longRouteBody).status == http.StatusOK })
	}
	stopLoad()
	assert.NoError(t, load.Wait())
}

func TestPlacesOnlyServesNewPlacesWithTheOldGraph(t *testing.T) {
	t.Parallel()
	database := importOldExtract(t)

	runCommand(t, database.DSN, "import", "--places-only", writeNewExtract(t))

	server := startServer(t, database.DSN)
	assert.Contains(t, server.postJSON(t, "/places", placesBody).body, "New fountain")
	assert.Equal(t, http.StatusUnprocessableEntity, server.postJSON(t, "/route", longRouteBody).status)
}

// killImportHalfway sends SIGKILL to an import that has written its places but not its graph.
func killImportHalfway(t *testing.T, database storagetest.Database) {
	t.Helper()
	connection, err := database.SQL.Conn(t.Context())
	require.NoError(t, err)
	defer connection.Close()
	_, err = connection.ExecContext(t.Context(), "LOCK TABLES graph_chunks READ")
	require.NoError(t, err)

	command := newCommand(t, database.DSN, "import", writeNewExtract(t))
	require.NoError(t, command.Start())
	waitUntil(t, func() bool { return database.CountRows(t, "places") == 2 })
	require.NoError(t, command.Process.Kill())
	require.Error(t, command.Wait())

	_, err = connection.ExecContext(t.Context(), "UNLOCK TABLES")
	require.NoError(t, err)
}

func TestKilledImportChangesNothing(t *testing.T) {
	t.Parallel()
	database := importOldExtract(t)

	killImportHalfway(t, database)

	server := startServer(t, database.DSN)
	assert.Regexp(t, `^\[\{[^{]*Old fountain[^{]*$`, server.postJSON(t, "/places", placesBody).body)
	assert.Equal(t, http.StatusOK, server.postJSON(t, "/route", shortRouteBody).status)
}

func TestKilledImportCanBeRunAgain(t *testing.T) {
	t.Parallel()
	database := importOldExtract(t)
	killImportHalfway(t, database)

	runCommand(t, database.DSN, "import", writeNewExtract(t))

	assert.Equal(t, http.StatusOK, startServer(t, database.DSN).postJSON(t, "/route", longRouteBody).status)
}

func TestImportBeforeMigrateNamesTheCommandToRun(t *testing.T) {
	t.Parallel()

	output, err := newCommand(t, storagetest.CreateEmptyDatabase(t).DSN, "import", writeNewExtract(t)).CombinedOutput()

	require.Error(t, err)
	assert.Contains(t, string(output), "run wayside migrate")
}
