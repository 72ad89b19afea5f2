import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { RADIUS } from '../../constants/theme.js';
import { createStylesHook, useTheme } from '../../hooks/useTheme.js';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

/** The gradient and three soft circles behind every screen. It fills its parent. */
export function Background() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={colors.backgroundGradient}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={styles.gradient}
    >
      <View style={styles.topCircle} />
      <View style={styles.bottomCircle} />
      <View style={styles.centerCircle} />
    </LinearGradient>
  );
}

const createCircleStyle = (size, backgroundColor) => ({
  position: 'absolute',
  width: size,
  height: size,
  borderRadius: RADIUS.pill,
  backgroundColor,
});

const useStyles = createStylesHook(({ colors: { backgroundCircles } }) => ({
  gradient: { position: 'absolute', inset: 0, overflow: 'hidden' },
  topCircle: { ...createCircleStyle(350, backgroundCircles[0]), top: -100, left: -120 },
  bottomCircle: { ...createCircleStyle(450, backgroundCircles[1]), bottom: -170, right: -190 },
  centerCircle: { ...createCircleStyle(250, backgroundCircles[2]), top: '34%', left: '30%' },
}));
