import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme.js';

/** Returns the content style of a list that scrolls under the home indicator and ends above it. */
export const useListEndPadding = () => ({ paddingBottom: useSafeAreaInsets().bottom + SPACING.md });
