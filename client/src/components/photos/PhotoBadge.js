import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { AppText } from '../common/AppText.js';

/** A short `text` on the lower left corner of its parent photo. */
export function PhotoBadge({ text }) {
  return (
    <View style={useStyles().badge}>
      <AppText variant="tiny" color="onMedia" maxFontSizeMultiplier={1.3}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    position: 'absolute',
    bottom: 6,
    left: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.mediaScrim,
  },
}));
