package routing

import (
	"encoding/binary"
	"fmt"
	"io"
	"reflect"
)

// FormatVersion identifies the layout that Write produces. Increment it when the list or the
// meaning of the fields changes.
const FormatVersion = 1

const (
	// blockLength is the number of slice elements per call to encoding/binary, which copies them.
	blockLength = 1 << 16
	// maxSliceLength is above the length of any slice in a graph of the planet.
	maxSliceLength = 1 << 36
)

// listFields returns pointers to the graph's state, in stream order.
func (g *Graph) listFields() []any {
	fields := append([]any{&g.bounds, &g.nodeCount, &g.fromNodes, &g.toNodes}, g.polylines.ListArrays()...)
	for index := range g.layers {
		layer := &g.layers[index]
		fields = append(fields, &layer.forwardWeights, &layer.backwardWeights, &layer.snapClasses)
		fields = append(fields, layer.hierarchy.ListArrays()...)
	}
	return fields
}

// Write serializes the graph in little-endian byte order: FormatVersion as a uint32, then each
// field. A slice is its length as a uint64, then its elements.
func (g *Graph) Write(writer io.Writer) error {
	version := uint32(FormatVersion)
	for _, field := range append([]any{&version}, g.listFields()...) {
		if err := writeField(writer, field); err != nil {
			return fmt.Errorf("routing: write graph: %w", err)
		}
	}
	return nil
}

// ReadGraph deserializes the output of Write. It detects truncation, but not corruption.
func ReadGraph(reader io.Reader) (*Graph, error) {
	var version uint32
	if err := readField(reader, &version); err != nil {
		return nil, fmt.Errorf("routing: read graph format version: %w", err)
	}
	if version != FormatVersion {
		return nil, fmt.Errorf("%w, got %d; run wayside import again", ErrFormatVersion, version)
	}
	graph := &Graph{}
	for _, field := range graph.listFields() {
		if err := readField(reader, field); err != nil {
			return nil, fmt.Errorf("routing: read graph: %w", err)
		}
	}
	return graph, nil
}

func writeField(writer io.Writer, pointer any) error {
	writeValue := func(value any) error { return binary.Write(writer, binary.LittleEndian, value) }
	field := reflect.ValueOf(pointer).Elem()
	if field.Kind() != reflect.Slice {
		return writeValue(pointer)
	}
	if err := writeValue(uint64(field.Len())); err != nil {
		return err
	}
	return visitBlocks(field, writeValue)
}

func readField(reader io.Reader, pointer any) error {
	readValue := func(value any) error { return binary.Read(reader, binary.LittleEndian, value) }
	field := reflect.ValueOf(pointer).Elem()
	if field.Kind() != reflect.Slice {
		return readValue(pointer)
	}
	var length uint64
	if err := readValue(&length); err != nil {
		return err
	}
	if length > maxSliceLength {
		return fmt.Errorf("slice length must be at most %d, got %d", uint64(maxSliceLength), length)
	}
	field.Set(reflect.MakeSlice(field.Type(), int(length), int(length)))
	return visitBlocks(field, readValue)
}

func visitBlocks(slice reflect.Value, visit func(block any) error) error {
	for start := 0; start < slice.Len(); start += blockLength {
		if err := visit(slice.Slice(start, min(start+blockLength, slice.Len())).Interface()); err != nil {
			return err
		}
	}
	return nil
}
