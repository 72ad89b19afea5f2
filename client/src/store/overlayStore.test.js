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
