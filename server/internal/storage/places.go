package storage

import (
	"cmp"
	"context"
	"database/sql"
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

// FindPlaces returns every place of the active dataset that satisfies query. Without a dataset it
// returns ErrNoDataset, because an empty result would claim that the area has no places.
func (s *Store) FindPlaces(ctx context.Context, query places.Query) ([]places.Place, error) {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	rows, err := selectCandidates(s.db.WithContext(ctx), query)
	if err != nil {
		return nil, wrapReadError(err)
	}
	defer rows.Close()

	var found []places.Place
	var row candidateRow
	hasDataset := false
	for rows.Next() {
		hasDataset = true
		if err := rows.Scan(&row.category, &row.osmType, &row.osmID, &row.latE7, &row.lonE7, &row.name, &row.hours); err != nil {
			return nil, wrapReadError(err)
		}
		place := row.toPlace()
		if row.osmID.Valid && geo.DistanceM(query.Center, place.Coordinate.ToDegrees()) <= query.RadiusM {
			found = append(found, place)
		}
	}
	if err := rows.Err(); err != nil {
		return nil, wrapReadError(err)
	}
	if !hasDataset {
		return nil, ErrNoDataset
	}
	return found, nil
}

// selectCandidates returns the places of query.Categories in the cells that cover the circle. The
// result is one row of NULLs if there are none, and no row if no dataset is active.
//
// One statement resolves the active dataset and reads its rows, so the result is complete even if an
// import replaces and removes that dataset concurrently.
func selectCandidates(db *gorm.DB, query places.Query) (*sql.Rows, error) {
	boundsList := geo.CoverCircle(query.Center, query.RadiusM)
	var cellConditions []string
	var arguments []any
	for _, cells := range places.CoverBounds(boundsList...) {
		cellConditions = append(cellConditions, "cell_key BETWEEN ? AND ?")
		arguments = append(arguments, cells.First, cells.Last)
	}
	join := "LEFT JOIN places ON places.dataset_id = active_datasets.dataset_id AND (" + strings.Join(cellConditions, " OR ") + ")"
	// The first and the last row of cells extend beyond the latitudes that all bounds share.
	join += " AND lat_e7 BETWEEN ? AND ?"
	arguments = append(arguments, boundsList[0].Min.ToE7().Lat, boundsList[0].Max.ToE7().Lat)
	// A list of all categories excludes nothing, but MySQL would still compare it with each row.
	if !query.HasAllCategories() {
		join += " AND category IN ?"
		arguments = append(arguments, query.Categories)
	}
	return db.Table("active_datasets").
		Select("category, osm_type, osm_id, lat_e7, lon_e7, name, hours").
		Joins(join, arguments...).
		Where("kind = ?", kindPlaces).
		Rows()
}

// candidateRow is one row of selectCandidates.
type candidateRow struct {
	category, osmType, name, hours sql.NullString
	osmID, latE7, lonE7            sql.NullInt64
}

func (r *candidateRow) toPlace() places.Place {
	return places.Place{
		Category:   places.Category(r.category.String),
		OSMType:    osm.Type(r.osmType.String),
		OSMID:      r.osmID.Int64,
		Coordinate: geo.CoordinateE7{Lat: int32(r.latE7.Int64), Lon: int32(r.lonE7.Int64)},
		Name:       r.name.String,
		Hours:      r.hours.String,
	}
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
