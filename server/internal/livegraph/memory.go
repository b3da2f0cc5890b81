package livegraph

import (
	"runtime"
	"runtime/debug"
)

// By default the heap grows to twice its live size before a collection. That would double the memory
// of a large graph, and start a collection every few dozen requests with a small graph or none. The
// graph's arrays hold no pointers, so the cost of a collection does not depend on their size.
const (
	targetHeadroomBytes = 64 << 20
	minGCPercent        = 10
)

// allocateHeapBallast sets a minimum heap size, for which the runtime has no setting. The collector
// counts the result as live, but it occupies no physical memory because it is never written.
func allocateHeapBallast() []byte {
	return make([]byte, targetHeadroomBytes)
}

// loadWithBoundedHeap runs load with minimal headroom, returns the memory of the previous graph to
// the operating system, and sizes the headroom for the new one.
func loadWithBoundedHeap(load func() error) error {
	debug.SetGCPercent(minGCPercent)
	err := load()
	debug.FreeOSMemory()
	var statistics runtime.MemStats
	runtime.ReadMemStats(&statistics)
	debug.SetGCPercent(computeGCPercent(statistics.HeapAlloc))
	return err
}

func computeGCPercent(liveBytes uint64) int {
	return int(max(100*targetHeadroomBytes/liveBytes, minGCPercent))
}
