package routing

import (
	"errors"
	"fmt"
)

// Causes of a PointError.
var (
	ErrNoPathNearby    = fmt.Errorf("no usable path within %d m", SnapRadiusM)
	ErrOutsideCoverage = errors.New("outside the imported area")
	ErrNotConnected    = errors.New("not connected to the previous point")
)

// ErrRouteTooLong is returned for a route whose line would exceed MaxLinePointCount.
var ErrRouteTooLong = fmt.Errorf("routing: line must have at most %d points", MaxLinePointCount)

// ErrFormatVersion is returned by ReadGraph for a graph that another version of the server wrote.
var ErrFormatVersion = fmt.Errorf("routing: graph format version must be %d", FormatVersion)

// PointError tells which of the points of a request cannot be routed.
type PointError struct {
	Index int
	Err   error
}

func (e *PointError) Error() string {
	return fmt.Sprintf("points.%d: %v", e.Index, e.Err)
}

func (e *PointError) Unwrap() error {
	return e.Err
}
