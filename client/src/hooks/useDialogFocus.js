import { useEffect, useRef } from 'react';
import { useRuntime } from './useRuntime.js';

// A screen reader cannot focus a view that has not yet slid onto the screen.
const FOCUS_DELAY_MS = 300;

/**
 * Returns a ref for the title of a sheet or panel. Focus moves to the title after mounting, and
 * returns to the control that opened the dialog on unmounting.
 */
export function useDialogFocus() {
  const { services, overlay } = useRuntime();
  const titleRef = useRef(null);

  useEffect(() => {
    const focusIfMounted = (ref) => ref?.current && services.moveFocus(ref.current);
    const openerRef = overlay.getOpenerRef();
    const timer = setTimeout(() => focusIfMounted(titleRef), FOCUS_DELAY_MS);
    return () => {
      clearTimeout(timer);
      focusIfMounted(openerRef);
    };
  }, [services, overlay]);

  return titleRef;
}
