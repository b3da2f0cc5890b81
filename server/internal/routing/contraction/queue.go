package contraction

// nodeQueue is a binary min-heap of nodes, ordered by key and then by node. An entry packs both
// into one integer, because container/heap allocates on every push.
type nodeQueue []uint64

// peekKey returns the smallest key, or InfiniteWeight if the queue is empty.
func (q *nodeQueue) peekKey() uint32 {
	if len(*q) == 0 {
		return InfiniteWeight
	}
	return uint32((*q)[0] >> 32)
}

func (q *nodeQueue) push(key, node uint32) {
	entry := uint64(key)<<32 | uint64(node)
	*q = append(*q, entry)
	entries := *q
	index := len(entries) - 1
	for index > 0 && entries[(index-1)/2] > entry {
		entries[index] = entries[(index-1)/2]
		index = (index - 1) / 2
	}
	entries[index] = entry
}

func (q *nodeQueue) pop() (key, node uint32) {
	entries := *q
	lastIndex := len(entries) - 1
	first, last := entries[0], entries[lastIndex]
	index := 0
	for child := 1; child < lastIndex; child = 2*index + 1 {
		if entries[child+1] < entries[child] {
			child++
		}
		if last <= entries[child] {
			break
		}
		entries[index] = entries[child]
		index = child
	}
	entries[index] = last
	*q = entries[:lastIndex]
	return uint32(first >> 32), uint32(first)
}
