import { AbortError } from './abort';
import { createTimeSlicer, SLICE_DURATION_MS } from './timeSlicer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sets no timer while the slice has time left', async () => {
  const slicer = createTimeSlicer();
  jest.advanceTimersByTime(SLICE_DURATION_MS - 1);

  void slicer.yieldIfDue();

  expect(jest.getTimerCount()).toBe(0);
});

it('lets a pending timer run once the slice is used up', async () => {
  const slicer = createTimeSlicer();
  const actualOrder: string[] = [];
  jest.advanceTimersByTime(SLICE_DURATION_MS);
  setTimeout(() => actualOrder.push('timer'), 0);

  void slicer.yieldIfDue().then(() => actualOrder.push('work'));
  await jest.runAllTimersAsync();

  expect(actualOrder).toEqual(['timer', 'work']);
});

it('starts one next slice for concurrent callers', () => {
  const slicer = createTimeSlicer();
  jest.advanceTimersByTime(SLICE_DURATION_MS);

  void slicer.yieldIfDue();
  void slicer.yieldIfDue();

  expect(jest.getTimerCount()).toBe(1);
});

it('covers every index once', async () => {
  const processRange = jest.fn();

  await createTimeSlicer().forEachRange(5, processRange, 3);

  expect(processRange.mock.calls).toEqual([
    [0, 3],
    [3, 5],
  ]);
});

it('maps items in order across ranges', async () => {
  const actual = await createTimeSlicer().mapItems([1, 2, 3], (value) => value * 2, 2);

  expect(actual).toEqual([2, 4, 6]);
});

it('processes no range after its signal aborts', async () => {
  const controller = new AbortController();
  const processRange = jest.fn(() => controller.abort());

  const work = createTimeSlicer(controller.signal).forEachRange(10, processRange, 1);

  await expect(work).rejects.toBeInstanceOf(AbortError);
  expect(processRange).toHaveBeenCalledTimes(1);
});
