package livegraph

import (
	"runtime"
	"runtime/debug"
)

// By default the heap grows to twice its live size, which would double the memory of a large graph.
// The graph's arrays hold no pointers, so frequent collections cost little.
const (
	targetHeadroomBytes = 64 << 20
	minGCPercent        = 10
	// maxGCPercent bounds the heap when downloads, rather than a small graph, are most of it.
	maxGCPercent = 200
)

// ResizeHeap returns unused memory to the operating system and sizes the headroom for the live heap.
func ResizeHeap() {
	debug.FreeOSMemory()
	var statistics runtime.MemStats
	runtime.ReadMemStats(&statistics)
	debug.SetGCPercent(computeGCPercent(statistics.HeapAlloc))
}

// loadWithBoundedHeap runs load with minimal headroom, because the heap then holds two graphs.
func loadWithBoundedHeap(load func() error) error {
	debug.SetGCPercent(minGCPercent)
	defer ResizeHeap()
	return load()
}

func computeGCPercent(liveBytes uint64) int {
	return int(min(max(100*targetHeadroomBytes/liveBytes, minGCPercent), maxGCPercent))
}
