import { View } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { AppText } from './AppText.js';
import { LiveText } from './LiveText.js';

/** The `label` above a form control, and its `error` or `hint` below. */
export function FieldFrame({ label, error, hint, children }) {
  const styles = useFieldStyles();
  return (
    <View style={styles.frame}>
      {Boolean(label) && <AppText variant="captionStrong">{label}</AppText>}
      {children}
      {Boolean(error) && (
        <LiveText isAlert variant="captionStrong" color="orange">
          {error}
        </LiveText>
      )}
      {!error && Boolean(hint) && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

export const useFieldStyles = createStylesHook(({ colors }) => ({
  frame: { gap: 6 },
  box: {
    minHeight: SIZES.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  focusedBox: { borderWidth: 2, paddingHorizontal: 13, borderColor: colors.primary },
  invalidBox: { borderColor: colors.orange },
}));
