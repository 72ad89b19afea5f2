import { View } from 'react-native';
import { RADIUS } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { AppText } from './AppText.js';

/** The first character of `name` in a circle. Decorative. */
export function Avatar({ name, size = 36 }) {
  const styles = useStyles();
  const [initial = ''] = name ?? '';
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <AppText variant={size > 40 ? 'heading' : 'section'} color="primary" allowFontScaling={false}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryTint,
  },
}));
