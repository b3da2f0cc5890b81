package storage

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"github.com/paulmach/osm"
	"gorm.io/gorm"

	"wayside/server/internal/geo"
	"wayside/server/internal/places"
)

const (
	placeInsertBatchSize = 2_000
	placeDeleteBatchSize = 50_000
)

type placeRow struct {
	DatasetID DatasetID
	CellKey   places.CellKey
	OSMID     int64    `gorm:"column:osm_id"`
	OSMType   osm.Type `gorm:"column:osm_type"`
	Category  places.Category
	LatE7     int32
	LonE7     int32
	Name      string
	Hours     string
}

func (placeRow) TableName() string {
	return "places"
}

// CheckPlaces returns nil if MySQL responds and a places dataset is active.
func (s *Store) CheckPlaces(ctx context.Context) error {
	_, err := s.findActiveID(ctx, kindPlaces)
	return err
}

// FindPlaces returns every place of the active dataset that satisfies query.
func (s *Store) FindPlaces(ctx context.Context, query places.Query) ([]places.Place, error) {
	// Without a dataset, an empty result would claim that the area has no places. A dataset is only
	// ever replaced, so one successful check holds for the lifetime of the store.
	if !s.hasPlaces.Load() {
		if err := s.CheckPlaces(ctx); err != nil {
			return nil, err
		}
		s.hasPlaces.Store(true)
	}

	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	found, err := selectPlaces(s.db.WithContext(ctx), query)
	if err != nil {
		return nil, wrapReadError(err)
	}
	return found, nil
}

// selectPlaces resolves the active dataset in the statement that reads its rows, so the result is
// complete even if an import replaces and removes that dataset concurrently.
func selectPlaces(db *gorm.DB, query places.Query) ([]places.Place, error) {
	var cellConditions []string
	var cellKeys []any
	for _, cells := range places.CoverBounds(geo.CoverCircle(query.Center, query.RadiusM)...) {
		cellConditions = append(cellConditions, "cell_key BETWEEN ? AND ?")
		cellKeys = append(cellKeys, cells.First, cells.Last)
	}
	rows, err := db.Table("places").
		Select("category, osm_type, osm_id, lat_e7, lon_e7, name, hours").
		Joins("JOIN active_datasets USING (dataset_id)").
		Where("kind = ?", kindPlaces).
		Where(strings.Join(cellConditions, " OR "), cellKeys...).
		Where("category IN ?", query.Categories).
		Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	var found []places.Place
	var place places.Place
	var latE7, lonE7 int64
	// database/sql converts to types other than string and int64 through reflection and text.
	columns := []any{
		(*string)(&place.Category), (*string)(&place.OSMType), &place.OSMID, &latE7, &lonE7, &place.Name, &place.Hours,
	}
	for rows.Next() {
		if err := rows.Scan(columns...); err != nil {
			return nil, err
		}
		place.Coordinate = geo.CoordinateE7{Lat: int32(latE7), Lon: int32(lonE7)}
		if geo.DistanceM(query.Center, place.Coordinate.ToDegrees()) <= query.RadiusM {
			found = append(found, place)
		}
	}
	return found, rows.Err()
}

func insertPlaces(db *gorm.DB, id DatasetID, allPlaces []places.Place) error {
	// Insertion in primary key order fills pages sequentially.
	slices.SortFunc(allPlaces, func(a, b places.Place) int {
		return cmp.Or(
			cmp.Compare(places.ComputeCellKey(a.Coordinate), places.ComputeCellKey(b.Coordinate)),
			cmp.Compare(a.OSMID, b.OSMID),
		)
	})
	for batch := range slices.Chunk(allPlaces, placeInsertBatchSize) {
		rows := make([]placeRow, len(batch))
		for index, place := range batch {
			rows[index] = placeRow{
				DatasetID: id,
				CellKey:   places.ComputeCellKey(place.Coordinate),
				OSMID:     place.OSMID,
				OSMType:   place.OSMType,
				Category:  place.Category,
				LatE7:     place.Coordinate.Lat,
				LonE7:     place.Coordinate.Lon,
				Name:      place.Name,
				Hours:     place.Hours,
			}
		}
		if err := db.Create(&rows).Error; err != nil {
			return err
		}
	}
	return nil
}
