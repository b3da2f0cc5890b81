// Package migrations embeds the numbered SQL files that goose applies.
//
// MySQL commits each DDL statement, so a file holds one statement and a failure leaves no partial
// migration.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
