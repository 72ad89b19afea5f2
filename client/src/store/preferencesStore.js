import { resolveLanguage } from '@tsugimeshi/core';
import { createStore } from 'zustand/vanilla';

const PREFERENCES_KEY = 'preferences';

/**
 * Returns the store of the phone's own settings, which apply before sign-in too:
 * `language`, and `appearance` (`system`, `light` or `dark`). Only chosen values are saved, so the
 * language follows the system until the user picks one.
 */
export function createPreferencesStore({ storage, getLanguageTags }) {
  const store = createStore(() => ({
    language: resolveLanguage(getLanguageTags()),
    appearance: 'system',
  }));
  let chosenValues = {};

  return {
    store,
    async restorePreferences() {
      try {
        chosenValues = JSON.parse(await storage.getItem(PREFERENCES_KEY)) ?? {};
        store.setState(chosenValues);
      } catch {
        // Unreadable preferences leave the defaults, and the next choice replaces them.
      }
    },
    async updatePreferences(values) {
      chosenValues = { ...chosenValues, ...values };
      store.setState(values);
      await storage.setItem(PREFERENCES_KEY, JSON.stringify(chosenValues));
    },
  };
}
