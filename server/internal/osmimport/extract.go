// Package osmimport reads OpenStreetMap extracts, one object type per pass.
package osmimport

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"strings"

	"github.com/paulmach/osm"
)

var (
	// ErrUnsupportedFormat is returned for a file name that identifies no supported format.
	ErrUnsupportedFormat = errors.New("osmimport: file name must end in .pbf, .osm.bz2 or .osm")
	// ErrInvalidContent is returned for a readable file that cannot be decoded.
	ErrInvalidContent = errors.New("osmimport: file is truncated, or its content does not match its extension")
)

// Extract is a set of OSM objects that can be scanned any number of times.
//
// A scan calls visit, in file order and on the calling goroutine, for each object that filter
// accepts. filter may run concurrently with visit and with itself, and must not retain its
// argument. Neither function may modify the object.
type Extract interface {
	ScanNodes(ctx context.Context, filter func(*osm.Node) bool, visit func(*osm.Node)) error
	ScanWays(ctx context.Context, filter func(*osm.Way) bool, visit func(*osm.Way)) error
	ScanRelations(ctx context.Context, filter func(*osm.Relation) bool, visit func(*osm.Relation)) error
}

// ProgressFunc starts the report of one pass over a file of sizeBytes. The returned writer receives
// each byte that the pass reads.
type ProgressFunc func(description string, sizeBytes int64) io.Writer

// DiscardProgress is a ProgressFunc that reports nothing.
func DiscardProgress(string, int64) io.Writer {
	return io.Discard
}

// Open returns the extract at path. PBF is streamed in each pass. XML decodes far more slowly, so
// it is decoded once and held in memory.
func Open(ctx context.Context, path string, startProgress ProgressFunc) (Extract, error) {
	file := extractFile{path: path, startProgress: startProgress}
	switch name := strings.ToLower(path); {
	case strings.HasSuffix(name, ".pbf"):
		return pbfExtract{file: file}, nil
	case strings.HasSuffix(name, ".osm.bz2"):
		return loadXML(ctx, file, decodeBzip2XML)
	case strings.HasSuffix(name, ".osm"):
		return loadXML(ctx, file, decodeXML)
	default:
		return nil, fmt.Errorf("%w, got %q", ErrUnsupportedFormat, path)
	}
}

// ComputeSHA256 returns the hexadecimal SHA-256 of the file at path.
func ComputeSHA256(ctx context.Context, path string, startProgress ProgressFunc) (string, error) {
	hash := sha256.New()
	err := extractFile{path: path, startProgress: startProgress}.runPass(ctx, "Hashing file", func(reader io.Reader) error {
		_, err := io.Copy(hash, reader)
		return err
	})
	if err != nil {
		return "", err
	}
	return hex.EncodeToString(hash.Sum(nil)), nil
}

type extractFile struct {
	path          string
	startProgress ProgressFunc
}

// runPass calls decode with a reader over the whole file.
func (f extractFile) runPass(ctx context.Context, description string, decode func(io.Reader) error) error {
	file, err := os.Open(f.path)
	if err != nil {
		return fmt.Errorf("osmimport: %w", err)
	}
	defer file.Close()
	info, err := file.Stat()
	if err != nil {
		return fmt.Errorf("osmimport: %w", err)
	}
	reader := io.TeeReader(cancellableReader{ctx: ctx, reader: file}, f.startProgress(description, info.Size()))
	err = decode(reader)
	_, isReadError := errors.AsType[*fs.PathError](err)
	switch {
	case err == nil:
		return nil
	case isReadError || ctx.Err() != nil:
		return fmt.Errorf("osmimport: %w", err)
	default:
		return fmt.Errorf("%w: %s: %w", ErrInvalidContent, f.path, err)
	}
}

// cancellableReader fails once ctx is done. osmpbf.Scanner.Close otherwise reads to the end of the
// file, which takes minutes for a continent.
type cancellableReader struct {
	ctx    context.Context
	reader io.Reader
}

func (r cancellableReader) Read(buffer []byte) (int, error) {
	if err := r.ctx.Err(); err != nil {
		return 0, err
	}
	return r.reader.Read(buffer)
}
