import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

/** Fills its parent with the gradient that marks a plan as the user's own. */
export function GlowFrame({ borderRadius }) {
  const { colors, shadows } = useTheme();
  return (
    <LinearGradient
      colors={colors.glowGradient}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={[styles.frame, { borderRadius, boxShadow: shadows.glow }]}
    />
  );
}

const styles = StyleSheet.create({ frame: { position: 'absolute', inset: 0 } });
