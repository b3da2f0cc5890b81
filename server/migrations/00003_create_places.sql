-- +goose Up
-- InnoDB clusters rows by primary key, so the places of adjacent cells share pages. It prefetches
-- the rows of a range only if they have no TEXT column.
CREATE TABLE places (
  dataset_id INT UNSIGNED NOT NULL,
  cell_key INT UNSIGNED NOT NULL,
  osm_id BIGINT NOT NULL,
  osm_type ENUM('node', 'way', 'relation') NOT NULL,
  category ENUM(
    'water', 'grocery', 'food', 'toilet', 'fuel', 'bikeShop',
    'campsite', 'hut', 'hotel', 'viewpoint', 'castle', 'museum'
  ) NOT NULL,
  lat_e7 INT NOT NULL,
  lon_e7 INT NOT NULL,
  name VARCHAR(255) NOT NULL,
  hours VARCHAR(255) NOT NULL,
  PRIMARY KEY (dataset_id, cell_key, osm_id, osm_type, category)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- +goose Down
DROP TABLE places;
