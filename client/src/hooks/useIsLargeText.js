import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../constants/theme.js';

/** The narrowest window that the regular layouts fit at a `fontScale` of 1. */
const MIN_REGULAR_WIDTH_PX = 280;

function getIsLargeText() {
  const { width, fontScale } = Dimensions.get('window');
  return width / Math.min(fontScale, MAX_FONT_SCALE) < MIN_REGULAR_WIDTH_PX;
}

function subscribeToDimensions(listener) {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * Returns whether the system's text is too large for the window's regular layouts, which then
 * stack their columns and leave out decoration.
 */
export const useIsLargeText = () => useSyncExternalStore(subscribeToDimensions, getIsLargeText);
