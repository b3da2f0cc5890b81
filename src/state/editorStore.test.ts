import { createEmptyDraft } from '@core/editing/draft';
import type { RoutePoint } from '@core/models';
import { buildPoint, getEditedLine } from '@tests/support/editing';

import { createEditorStore, MAX_CONCURRENT_LEG_REQUESTS } from './editorStore';

interface RecordedRequest {
  signal: AbortSignal | undefined;
  respond(): Promise<void>;
  fail(error: Error): Promise<void>;
}

const waitForStore = () => jest.runAllTimersAsync();

/** Creates a store whose start is set, and whose requests wait until the test answers them. */
function createStoreWithStart() {
  const requests: RecordedRequest[] = [];
  const store = createEditorStore(
    {
      findRoute: ({ points }, signal) =>
        new Promise<RoutePoint[]>((resolve, reject) => {
          requests.push({
            signal,
            respond() {
              resolve(points.map(({ lat, lon }) => ({ lat, lon, ele: 100 })));
              return waitForStore();
            },
            fail(error) {
              reject(error);
              return waitForStore();
            },
          });
        }),
    },
    createEmptyDraft('hike'),
  );
  const { dispatch } = store.getState();
  const appendPoint = (northM: number) =>
    dispatch({ type: 'append', coordinate: buildPoint(northM) });
  const getPoints = () => getEditedLine(store.getState().editor).points;
  appendPoint(0);
  return { store, dispatch, appendPoint, getPoints, requests };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('joins legs whose responses arrive out of order', async () => {
  const { appendPoint, getPoints, requests } = createStoreWithStart();
  appendPoint(1000);
  appendPoint(2000);

  await requests[1]?.respond();
  await requests[0]?.respond();

  expect(getPoints()).toEqual([buildPoint(0), buildPoint(1000), buildPoint(2000)]);
});

it('aborts the request of a superseded change', () => {
  const { dispatch, appendPoint, requests } = createStoreWithStart();
  appendPoint(1000);

  dispatch({ type: 'move', viaIndex: 1, coordinate: buildPoint(2000) });

  expect(requests.map(({ signal }) => signal?.aborted)).toEqual([true, false]);
});

it('requests an aborted leg again when undo restores it', async () => {
  const { dispatch, appendPoint, getPoints, requests } = createStoreWithStart();
  appendPoint(1000);
  dispatch({ type: 'move', viaIndex: 1, coordinate: buildPoint(2000) });

  dispatch({ type: 'undo' });
  await requests[0]?.fail(new Error('findRoute was aborted'));
  await requests[2]?.respond();

  expect(getPoints()).toEqual([buildPoint(0), buildPoint(1000)]);
});

it('starts a queued request only when a running one ends', async () => {
  const { appendPoint, requests } = createStoreWithStart();
  for (let count = 1; count <= MAX_CONCURRENT_LEG_REQUESTS + 3; count++) appendPoint(count * 1000);

  await requests[0]?.respond();

  expect(requests).toHaveLength(MAX_CONCURRENT_LEG_REQUESTS + 1);
});

it('records the error of a failed request', async () => {
  const { store, appendPoint, requests } = createStoreWithStart();
  const error = new Error('findRoute failed');
  appendPoint(1000);

  await requests[0]?.fail(error);

  expect(store.getState().editor.failure).toEqual({ error });
});

it('aborts every request on cancelRequests', () => {
  const { store, appendPoint, requests } = createStoreWithStart();
  appendPoint(1000);

  store.getState().cancelRequests();

  expect(requests[0]?.signal?.aborted).toBe(true);
});
