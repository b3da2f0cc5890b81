import { createSnackbarStore } from './snackbarStore';

function createStoreWithSnackbar() {
  const store = createSnackbarStore();
  store.getState().showSnackbar('Stop added');
  return { store, snackbarId: store.getState().snackbar?.id ?? NaN };
}

it('dismisses the current snackbar', () => {
  const { store, snackbarId } = createStoreWithSnackbar();

  store.getState().dismissSnackbar(snackbarId);

  expect(store.getState().snackbar).toBeNull();
});

it('keeps a snackbar when the one that it replaced is dismissed', () => {
  const { store, snackbarId } = createStoreWithSnackbar();
  store.getState().showSnackbar('Stop removed');

  store.getState().dismissSnackbar(snackbarId);

  expect(store.getState().snackbar?.message).toBe('Stop removed');
});
