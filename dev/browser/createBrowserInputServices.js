/** Returns `inputServices` for a browser: keyboard focus, and Escape as the back button. */
export function createBrowserInputServices() {
  const backListeners = new Set();

  function handleKeyDown({ key, isComposing, repeat, target }) {
    // A `Modal` renders outside the root and handles Escape itself.
    const isInModal = target !== document.body && !target.closest('#root');
    if (key === 'Escape' && !isComposing && !repeat && !isInModal) [...backListeners].at(-1)?.();
  }
  // A `TextInput` stops the propagation of its key events.
  document.addEventListener('keydown', handleKeyDown, { capture: true });

  return {
    startAccessibleTimer(onTimeout, timeoutMs) {
      const timer = setTimeout(onTimeout, timeoutMs);
      return () => clearTimeout(timer);
    },

    moveFocus(element) {
      // Unlike a screen reader's focus, this one would take the caret out of a field.
      const { activeElement } = document;
      if (
        activeElement.matches('input, textarea') ||
        element.closest('[role=dialog]')?.contains(activeElement)
      )
        return;
      if (!element.hasAttribute('tabindex')) {
        element.tabIndex = -1;
        element.style.outline = 'none';
      }
      element.focus({ preventScroll: true });
    },

    subscribeToBackButton(listener) {
      backListeners.add(listener);
      return () => void backListeners.delete(listener);
    },
  };
}
