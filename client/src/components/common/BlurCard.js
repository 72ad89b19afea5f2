import { BlurView } from 'expo-blur';
import { View } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../constants/theme.js';
import { createStylesHook, useTheme } from '../../hooks/useTheme.js';

/** The blurred card of sign-in and onboarding. */
export function BlurCard({ children }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  return (
    <BlurView intensity={40} tint={isDark ? 'dark' : 'light'} style={styles.card}>
      <View style={styles.content}>{children}</View>
    </BlurView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    width: '100%',
    maxWidth: SIZES.maxFormWidth,
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.glassBorder,
    borderRadius: RADIUS.xl,
  },
  content: { gap: SPACING.md, padding: 20, backgroundColor: colors.glass },
}));
