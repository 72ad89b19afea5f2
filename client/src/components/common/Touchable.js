import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useOverlay } from '../../hooks/useRuntime.js';

/**
 * The base of every control. It shows the press, and ignores further presses until the promise that
 * `onPress` returned has settled, so a double tap acts once.
 */
export function Touchable({ role = 'button', onPress, isDisabled, style, ...pressableProps }) {
  const { setOpenerRef } = useOverlay();
  const elementRef = useRef(null);
  const isPendingRef = useRef(false);
  const pressedStyle = useReducedMotion() ? styles.dimmed : [styles.dimmed, styles.scaled];

  async function handlePress() {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setOpenerRef(elementRef);
    try {
      await onPress();
    } finally {
      isPendingRef.current = false;
    }
  }

  return (
    <Pressable
      ref={elementRef}
      role={role}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.control,
        style,
        pressed && pressedStyle,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  control: { userSelect: 'none' },
  dimmed: { opacity: 0.8 },
  scaled: { transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.5 },
});
