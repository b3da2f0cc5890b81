package storage

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wayside/server/internal/places"
)

const (
	kindPlaces = "places"
	kindGraph  = "graph"

	// A lock name is global to the MySQL server and limited to 64 characters.
	importLockName    = "SHA2(CONCAT('wayside import ', DATABASE()), 256)"
	importLockTimeout = time.Hour
)

// ErrCleanupFailed reports a failure after activation. The next import removes the old rows.
var ErrCleanupFailed = errors.New("storage: the new datasets are active, but removing the old ones failed")

// DatasetID identifies one imported version of the places or of the graph.
type DatasetID uint32

// Import is the result of reading one extract.
type Import struct {
	ExtractName   string
	ExtractSHA256 string
	Places        []places.Place
	// WriteGraph serializes the routing graph. If it is nil, the active graph is kept.
	WriteGraph func(io.Writer) error
}

type dataset struct {
	ID            DatasetID
	Kind          string
	ExtractName   string
	ExtractSHA256 string `gorm:"column:extract_sha256"`
	CreatedAt     time.Time
}

type activeDataset struct {
	Kind      string `gorm:"primaryKey"`
	DatasetID DatasetID
}

// ReplaceDatasets writes data as new datasets, activates them atomically and removes all inactive
// datasets. Readers see the previous datasets until the activation. It reorders data.Places.
func (s *Store) ReplaceDatasets(ctx context.Context, data Import) error {
	return s.runWithImportLock(ctx, func(db *gorm.DB) error {
		// The rows of a failed import go first, so that repeated failures do not fill the disk.
		if err := removeInactiveDatasets(db); err != nil {
			return fmt.Errorf("storage: remove inactive datasets: %w", err)
		}
		activations, err := writeDatasets(db, data)
		if err != nil {
			return err
		}
		// One statement is one transaction, so both kinds change together.
		if err := db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&activations).Error; err != nil {
			return fmt.Errorf("storage: activate datasets: %w", err)
		}
		if err := removeInactiveDatasets(db); err != nil {
			return fmt.Errorf("%w: %w", ErrCleanupFailed, err)
		}
		return nil
	})
}

// runWithImportLock serializes imports, so that none removes the rows that another is writing.
// MySQL releases the lock of a killed process. run writes on the connection that owns the lock, so
// it cannot continue after losing it.
func (s *Store) runWithImportLock(ctx context.Context, run func(*gorm.DB) error) error {
	return s.db.WithContext(ctx).Connection(func(connection *gorm.DB) error {
		db := connection.Session(&gorm.Session{NewDB: true})
		var isAcquired bool
		err := db.Raw("SELECT GET_LOCK("+importLockName+", ?)", importLockTimeout.Seconds()).Scan(&isAcquired).Error
		if err != nil {
			return fmt.Errorf("storage: acquire import lock: %w", err)
		}
		if !isAcquired {
			return fmt.Errorf("storage: another import held the import lock for more than %s", importLockTimeout)
		}
		defer db.WithContext(context.WithoutCancel(ctx)).Exec("DO RELEASE_LOCK(" + importLockName + ")")
		return run(db)
	})
}

// writeDatasets returns the rows that activate the datasets that it wrote.
func writeDatasets(db *gorm.DB, data Import) ([]activeDataset, error) {
	placesRow, err := writeDataset(db, kindPlaces, data, func(id DatasetID) error {
		return insertPlaces(db, id, data.Places)
	})
	if err != nil {
		return nil, err
	}
	if data.WriteGraph == nil {
		return []activeDataset{placesRow}, nil
	}
	graphRow, err := writeDataset(db, kindGraph, data, func(id DatasetID) error {
		return insertGraph(db, id, data.WriteGraph)
	})
	if err != nil {
		return nil, err
	}
	return []activeDataset{placesRow, graphRow}, nil
}

func writeDataset(db *gorm.DB, kind string, data Import, insertRows func(DatasetID) error) (activeDataset, error) {
	row := dataset{Kind: kind, ExtractName: data.ExtractName, ExtractSHA256: data.ExtractSHA256}
	if err := db.Create(&row).Error; err != nil {
		return activeDataset{}, fmt.Errorf("storage: create %s dataset: %w", kind, err)
	}
	if err := insertRows(row.ID); err != nil {
		return activeDataset{}, fmt.Errorf("storage: write %s dataset %d: %w", kind, row.ID, err)
	}
	return activeDataset{Kind: kind, DatasetID: row.ID}, nil
}

// removeInactiveDatasets removes replaced datasets and those of failed imports. Readers need no
// grace period, because each reads the active id and its rows from one snapshot.
func removeInactiveDatasets(db *gorm.DB) error {
	var inactiveDatasets []dataset
	activeIDs := db.Model(&activeDataset{}).Select("dataset_id")
	if err := db.Where("id NOT IN (?)", activeIDs).Find(&inactiveDatasets).Error; err != nil {
		return err
	}
	for _, inactive := range inactiveDatasets {
		if err := deleteInBatches(db, &placeRow{}, inactive.ID, placeDeleteBatchSize); err != nil {
			return err
		}
		if err := deleteInBatches(db, &graphChunk{}, inactive.ID, chunkDeleteBatchSize); err != nil {
			return err
		}
		if err := db.Delete(&inactive).Error; err != nil {
			return err
		}
	}
	return nil
}

// deleteInBatches keeps each transaction small, which bounds the lag of MySQL read replicas.
func deleteInBatches(db *gorm.DB, model any, id DatasetID, batchSize int) error {
	for {
		result := db.Where("dataset_id = ?", id).Limit(batchSize).Delete(model)
		if result.Error != nil || result.RowsAffected < int64(batchSize) {
			return result.Error
		}
	}
}

func (s *Store) findActiveID(ctx context.Context, kind string) (DatasetID, error) {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	return selectActiveID(s.db.WithContext(ctx), kind)
}

func selectActiveID(db *gorm.DB, kind string) (DatasetID, error) {
	var active activeDataset
	err := db.Take(&active, "kind = ?", kind).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return 0, ErrNoDataset
	}
	if err != nil {
		return 0, wrapReadError(err)
	}
	return active.DatasetID, nil
}
