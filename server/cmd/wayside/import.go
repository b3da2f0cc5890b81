package main

import (
	"fmt"
	"os"

	"github.com/spf13/cobra"

	"wayside/server/internal/config"
	"wayside/server/internal/importer"
	"wayside/server/internal/storage"
)

func newImportCommand() *cobra.Command {
	var options importer.Options
	command := &cobra.Command{
		Use:   "import [flags] EXTRACT",
		Short: "Replace the places and the routing graph with those of an OpenStreetMap extract",
		Long: `Replace the places and the routing graph with those of an OpenStreetMap extract.

EXTRACT is a .osm.pbf, .osm.bz2 or .osm file. Running servers use the new data without a restart.
A failed or interrupted import leaves the active data unchanged.`,
		Args: cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			options.ExtractPath = arguments[0]
			return runWithStore(func(_ config.Config, store *storage.Store) error {
				summary, err := importer.ImportExtract(command.Context(), store, options, os.Stderr)
				if err != nil {
					return err
				}
				fmt.Print(summary)
				return nil
			})
		},
	}
	command.Flags().StringVar(&options.ElevationDirectory, "elevation-dir", "", "`DIRECTORY` of SRTM .hgt tiles")
	command.Flags().BoolVar(&options.PlacesOnly, "places-only", false, "replace the places and keep the routing graph")
	return command
}
