import { View } from 'react-native';
import { RADIUS } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';

/** A bar at `value` of `max`, filled to `fraction`. `label` is its accessible name. */
export function ProgressBar({ label, value, max, fraction = value / max, style }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.track, style]}
    >
      <View style={[styles.indicator, { flex: fraction }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    height: 8,
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.divider,
  },
  indicator: { borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
