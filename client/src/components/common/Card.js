import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { SectionHeader } from './SectionHeader.js';

/** A white card, with an optional `title` and a `trailing` element beside the title. */
export function Card({ title, trailing, style, children, ...viewProps }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {Boolean(title) && <SectionHeader title={title} trailing={trailing} />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.xl,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
