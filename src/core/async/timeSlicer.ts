import { throwIfAborted, waitForDelay } from './abort';

export const SLICE_DURATION_MS = 25;

// A range of light per-point work takes a few milliseconds on Hermes.
const RANGE_LENGTH = 2048;

/**
 * Divides long work into slices, so that the JavaScript thread handles input between them. Every
 * method rejects with an AbortError after the slicer's signal aborts.
 */
export interface TimeSlicer {
  /** Yields to the event loop if the current slice has lasted SLICE_DURATION_MS. */
  yieldIfDue(): Promise<void>;
  /** Covers the indexes from 0 to `count` in ranges whose `endIndex` is exclusive. */
  forEachRange(
    count: number,
    processRange: (startIndex: number, endIndex: number) => void,
    rangeLength?: number,
  ): Promise<void>;
  /** Maps `items`, and may yield after every `rangeLength` of them. */
  mapItems<Item, Result>(
    items: readonly Item[],
    mapItem: (item: Item) => Result,
    rangeLength?: number,
  ): Promise<Result[]>;
}

/** Pass one slicer through all the steps of an operation, so that they share its time limit. */
export function createTimeSlicer(signal?: AbortSignal): TimeSlicer {
  let sliceStartMs = performance.now();
  // Concurrent callers wait for the same timer, so that they share the next slice too.
  let nextSlice: Promise<void> | null = null;

  async function startNextSlice(): Promise<void> {
    await waitForDelay(0, signal);
    nextSlice = null;
    sliceStartMs = performance.now();
  }

  const slicer: TimeSlicer = {
    async yieldIfDue() {
      throwIfAborted(signal);
      if (performance.now() - sliceStartMs < SLICE_DURATION_MS) return;
      nextSlice ??= startNextSlice();
      await nextSlice;
    },

    async forEachRange(count, processRange, rangeLength = RANGE_LENGTH) {
      for (let startIndex = 0; startIndex < count; startIndex += rangeLength) {
        await slicer.yieldIfDue();
        processRange(startIndex, Math.min(startIndex + rangeLength, count));
      }
    },

    async mapItems(items, mapItem, rangeLength) {
      const results: ReturnType<typeof mapItem>[] = [];
      const mapRange = (startIndex: number, endIndex: number) => {
        for (const item of items.slice(startIndex, endIndex)) results.push(mapItem(item));
      };
      await slicer.forEachRange(items.length, mapRange, rangeLength);
      return results;
    },
  };
  return slicer;
}
