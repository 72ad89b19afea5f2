/** Stands in for the phone's screen lock with the browser's confirmation dialog. */
export const browserDeviceLock = {
  authenticate: async ({ promptMessage }) =>
    window.confirm(promptMessage) ? 'authenticated' : 'refused',
  // A browser has no app switcher.
  setHiddenInAppSwitcher: async () => {},
};
