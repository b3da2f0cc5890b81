import type { IncomingFile } from '@lib/files';
import { createDeferred } from '@tests/support/deferred';
import { buildStraightPolyline } from '@tests/support/fixtures';
import { buildLinePlacemark } from '@tests/support/routeDocuments';
import { buildGpx, buildIncomingFile } from '@tests/support/routeFiles';
import { createTestServices } from '@tests/support/testServices';

import { createImportStore } from './importStore';

async function createStoreWithFile(text = buildGpx()) {
  const { api, files } = await createTestServices();
  files.pickFile.mockResolvedValue(buildIncomingFile('picked', text));
  return { files, store: createImportStore({ api, files }) };
}

describe('import store', () => {
  it('opens the picker once after a double tap', async () => {
    const { files, store } = await createStoreWithFile();
    const { importPickedFile } = store.getState();

    await Promise.all([importPickedFile(), importPickedFile()]);

    expect(files.pickFile).toHaveBeenCalledTimes(1);
  });

  it('keeps the preview of the later import when an earlier one finishes last', async () => {
    const { files, store } = await createStoreWithFile();
    const earlierFile = createDeferred<IncomingFile>();
    files.openFile.mockReturnValueOnce(earlierFile.promise);
    files.openFile.mockResolvedValueOnce(buildIncomingFile('b', buildGpx({ name: 'Later' })));
    const earlierImport = store.getState().importOpenedFile('file:///a');
    await store.getState().importOpenedFile('file:///b');

    earlierFile.resolve(buildIncomingFile('a', buildGpx({ name: 'Earlier' })));
    await earlierImport;

    expect(store.getState()).toMatchObject({
      attempt: null,
      failure: null,
      preview: { name: 'Later' },
    });
  });

  it('publishes the progress of a long file', async () => {
    const { store } = await createStoreWithFile(
      buildGpx({ points: buildStraightPolyline({ pointCount: 2000 }) }),
    );
    const progressValues = new Set<number | undefined>();
    store.subscribe(({ attempt }) => progressValues.add(attempt?.progress));

    await store.getState().importPickedFile();

    expect(progressValues.size).toBeGreaterThan(5);
  });

  it.each([
    ['7,46,0 7.1,46.1,0', null],
    ['7,46,0 7.1,46.1,50', 50],
  ])('gives the line %s the ascent %p', async (coordinates, expectedAscentM) => {
    const { store } = await createStoreWithFile(buildLinePlacemark(coordinates));

    await store.getState().importPickedFile();

    expect(store.getState().preview?.polyline.ascentM).toBe(expectedAscentM);
  });
});
