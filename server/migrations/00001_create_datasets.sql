-- +goose Up
CREATE TABLE datasets (
  id INT UNSIGNED NOT NULL AUTO_INCREMENT PRIMARY KEY,
  kind ENUM('places', 'graph') NOT NULL,
  extract_name VARCHAR(255) NOT NULL,
  extract_sha256 CHAR(64) NOT NULL,
  created_at DATETIME(3) NOT NULL
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- +goose Down
DROP TABLE datasets;
