import { Pressable } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { createStylesHook } from '../../hooks/useTheme.js';

const FADE_STYLE = {
  animationName: { from: { opacity: 0 } },
  animationDuration: 200,
  transitionProperty: 'opacity',
  transitionDuration: 200,
};

/** Dims what is behind a sheet or panel. Screen readers use the Close button instead. */
export function Scrim({ isVisible = true, onPress }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      aria-hidden
      style={[styles.scrim, !isMotionReduced && FADE_STYLE, { opacity: isVisible ? 1 : 0 }]}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.target} />
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  target: { flex: 1, userSelect: 'none' },
}));
