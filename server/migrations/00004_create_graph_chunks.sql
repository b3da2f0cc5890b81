-- +goose Up
CREATE TABLE graph_chunks (
  dataset_id INT UNSIGNED NOT NULL,
  chunk_index INT UNSIGNED NOT NULL,
  checksum INT UNSIGNED NOT NULL COMMENT 'CRC-32 of content',
  content MEDIUMBLOB NOT NULL,
  PRIMARY KEY (dataset_id, chunk_index)
) ENGINE = InnoDB;

-- +goose Down
DROP TABLE graph_chunks;
