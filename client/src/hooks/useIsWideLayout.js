import { useWindowDimensions } from 'react-native';
import { SIZES } from '../constants/theme.js';

/** Returns whether the window is wide enough for two panes. */
export const useIsWideLayout = () => useWindowDimensions().width >= SIZES.wideLayoutMinWidth;
