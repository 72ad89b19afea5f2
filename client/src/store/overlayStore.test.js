import { expect, it } from 'vitest';
import { createOverlayStore } from './overlayStore.js';

it.each([
  ['hides a success toast', false, undefined],
  ['keeps an error toast', true, 'Message'],
])('opening a sheet %s', (_, isError, expectedMessage) => {
  const { store, showToast, openSheet } = createOverlayStore();
  showToast('Message', { isError });
  openSheet(() => null);
  expect(store.getState().toast?.message).toBe(expectedMessage);
});

it('reports a dirty sheet below the top one until that sheet closes', () => {
  const { store, openSheet, closeSheet, setSheetDirty, hasDirtySheet } = createOverlayStore();
  openSheet(() => null);
  openSheet(() => null);
  const [{ id }] = store.getState().sheets;
  expect(hasDirtySheet()).toBe(false);
  setSheetDirty(id, true);
  expect(hasDirtySheet()).toBe(true);
  closeSheet(id);
  expect(hasDirtySheet()).toBe(false);
});
