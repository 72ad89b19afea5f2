import Animated, { useReducedMotion } from 'react-native-reanimated';
import { SPACING } from '../../constants/theme.js';

const ENTRANCE_STYLE = {
  animationName: { from: { opacity: 0, transform: [{ translateY: SPACING.md }] } },
  animationDuration: 200,
  animationTimingFunction: 'ease-out',
};

/** A view that fades in and rises when it mounts, unless the system asks for reduced motion. */
export function FadeIn({ style, ...viewProps }) {
  const isMotionReduced = useReducedMotion();
  return <Animated.View style={[style, !isMotionReduced && ENTRANCE_STYLE]} {...viewProps} />;
}
