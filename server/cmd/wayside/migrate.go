package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"wayside/server/internal/config"
	"wayside/server/internal/storage"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Create or update the tables",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runWithStore(func(_ config.Config, store *storage.Store) error {
				appliedCount, err := store.ApplyMigrations(command.Context())
				if err != nil {
					return err
				}
				fmt.Printf("The schema is up to date. Migrations applied: %d\n", appliedCount)
				return nil
			})
		},
	}
}
