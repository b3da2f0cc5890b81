-- +goose Up
CREATE TABLE active_datasets (
  kind ENUM('places', 'graph') NOT NULL PRIMARY KEY,
  dataset_id INT UNSIGNED NOT NULL,
  FOREIGN KEY (dataset_id) REFERENCES datasets (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- +goose Down
DROP TABLE active_datasets;
