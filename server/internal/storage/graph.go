package storage

import (
	"bufio"
	"bytes"
	"context"
	"database/sql"
	"errors"
	"fmt"
	"hash/crc32"
	"io"
	"slices"

	"gorm.io/gorm"
)

const (
	// ChunkSizeBytes keeps an escaped chunk below MariaDB's default max_allowed_packet of 16 MB.
	ChunkSizeBytes = 4 << 20

	chunkDeleteBatchSize = 8
)

// ErrCorruptGraph is returned for a graph dataset with a missing or modified chunk.
var ErrCorruptGraph = errors.New("storage: graph dataset is corrupt")

// graphChunk is one part of the serialized graph. An empty chunk terminates the stream, so that a
// missing last chunk is detected.
type graphChunk struct {
	DatasetID  DatasetID
	ChunkIndex int
	Checksum   uint32
	Content    []byte
}

// FindActiveGraphID returns the id of the active graph dataset, or ErrNoDataset.
func (s *Store) FindActiveGraphID(ctx context.Context) (DatasetID, error) {
	return s.findActiveID(ctx, kindGraph)
}

// ReadActiveGraph calls decode with the stream of the active graph dataset. It reads from one
// snapshot, so an import can replace and remove that dataset concurrently.
func (s *Store) ReadActiveGraph(ctx context.Context, decode func(DatasetID, io.Reader) error) error {
	return s.db.WithContext(ctx).Transaction(func(snapshot *gorm.DB) error {
		id, err := selectActiveID(snapshot, kindGraph)
		if err != nil {
			return err
		}
		return decode(id, &chunkReader{db: snapshot, datasetID: id})
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}

type chunkReader struct {
	db        *gorm.DB
	datasetID DatasetID
	nextIndex int
	current   bytes.Reader
}

func (r *chunkReader) Read(buffer []byte) (int, error) {
	if r.current.Len() == 0 {
		content, err := r.selectNextContent()
		if err != nil {
			return 0, err
		}
		if len(content) == 0 {
			return 0, io.EOF
		}
		r.current.Reset(content)
		r.nextIndex++
	}
	return r.current.Read(buffer)
}

func (r *chunkReader) selectNextContent() ([]byte, error) {
	var chunk graphChunk
	err := r.db.Take(&chunk, "dataset_id = ? AND chunk_index = ?", r.datasetID, r.nextIndex).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return nil, fmt.Errorf("%w: chunk %d is missing", ErrCorruptGraph, r.nextIndex)
	case err != nil:
		return nil, wrapReadError(err)
	case crc32.ChecksumIEEE(chunk.Content) != chunk.Checksum:
		return nil, fmt.Errorf("%w: checksum mismatch in chunk %d", ErrCorruptGraph, r.nextIndex)
	default:
		return chunk.Content, nil
	}
}

func insertGraph(db *gorm.DB, id DatasetID, writeGraph func(io.Writer) error) error {
	writer := &chunkWriter{db: db, datasetID: id}
	bufferedWriter := bufio.NewWriterSize(writer, ChunkSizeBytes)
	if err := writeGraph(bufferedWriter); err != nil {
		return err
	}
	if err := bufferedWriter.Flush(); err != nil {
		return err
	}
	return writer.insertChunk([]byte{})
}

type chunkWriter struct {
	db        *gorm.DB
	datasetID DatasetID
	nextIndex int
}

func (w *chunkWriter) Write(data []byte) (int, error) {
	writtenBytes := 0
	for content := range slices.Chunk(data, ChunkSizeBytes) {
		if err := w.insertChunk(content); err != nil {
			return writtenBytes, err
		}
		writtenBytes += len(content)
	}
	return writtenBytes, nil
}

func (w *chunkWriter) insertChunk(content []byte) error {
	chunk := graphChunk{
		DatasetID:  w.datasetID,
		ChunkIndex: w.nextIndex,
		Checksum:   crc32.ChecksumIEEE(content),
		Content:    content,
	}
	w.nextIndex++
	return w.db.Create(&chunk).Error
}
