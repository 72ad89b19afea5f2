import { createStore } from 'zustand/vanilla';

/** Returns the store and actions of what the root draws above the screens: sheets, panel, toast. */
export function createOverlayStore() {
  const store = createStore(() => ({ sheets: [], isSidePanelOpen: false, toast: null }));
  let lastId = 0;
  let openerRef = null;

  const updateSheets = (isSelected, fields) =>
    store.setState(({ sheets }) => ({
      sheets: sheets.map((sheet) => (isSelected(sheet) ? { ...sheet, ...fields } : sheet)),
    }));

  /** Uncovers the title of a screen or sheet that is opening. An error stays for its full time. */
  const hideSuccessToast = () =>
    store.setState(({ toast }) => ({ toast: toast?.isError ? toast : null }));

  return {
    store,

    /** Opens `Component` in a sheet above any open one. It receives `props` and `onClose`. */
    openSheet(Component, props) {
      const sheet = { id: (lastId += 1), Component, props, isClosing: false, isDirty: false };
      hideSuccessToast();
      store.setState(({ sheets }) => {
        // A double tap opens one sheet.
        const isOpen = sheets.some((other) => other.Component === Component && !other.isClosing);
        return { sheets: isOpen ? sheets : [...sheets, sheet] };
      });
    },
    /** Records whether the sheet `id` holds unsaved input. */
    setSheetDirty: (id, isDirty) => updateSheets((sheet) => sheet.id === id, { isDirty }),
    hasDirtySheet: () => store.getState().sheets.some((sheet) => sheet.isDirty && !sheet.isClosing),
    closeSheet: (id) => updateSheets((sheet) => sheet.id === id, { isClosing: true }),
    closeAllSheets: () => updateSheets(() => true, { isClosing: true }),
    removeSheet: (id) =>
      store.setState(({ sheets }) => ({ sheets: sheets.filter((sheet) => sheet.id !== id) })),

    /** Records the ref of the control being pressed, to which a dialog that it opens returns focus. */
    setOpenerRef(ref) {
      openerRef = ref;
    },
    getOpenerRef: () => openerRef,

    openSidePanel: () => store.setState({ isSidePanelOpen: true }),
    closeSidePanel: () => store.setState({ isSidePanelOpen: false }),

    /** Shows `message`. `options` is `{onUndo, isError}`. */
    showToast: (message, options) =>
      store.setState({ toast: { id: (lastId += 1), message, ...options } }),
    hideToast: () => store.setState({ toast: null }),
    hideSuccessToast,

    resetOverlays: () => store.setState(store.getInitialState()),
  };
}
