import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MIN_SWIPE_DISTANCE_PX = 60;
const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

/**
 * Zooms `children` with a pinch or a double tap and pans them while zoomed. Otherwise a horizontal
 * swipe calls `onSwipe` with 1 (forwards) or -1.
 */
export function PhotoGestureView({ onSwipe, children }) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const viewSize = useSharedValue({ width: 0, height: 0 });

  /** Animates to `newScale`, keeping the zoomed content over the whole view. */
  function animateToScale(newScale) {
    'worklet';
    const maxX = (viewSize.get().width * (newScale - 1)) / 2;
    const maxY = (viewSize.get().height * (newScale - 1)) / 2;
    scale.set(withTiming(newScale));
    offsetX.set(withTiming(clamp(offsetX.get(), -maxX, maxX)));
    offsetY.set(withTiming(clamp(offsetY.get(), -maxY, maxY)));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => animateToScale(scale.get()));
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      if (scale.get() > 1) offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationX }, isCompleted) => {
      const isSwipe = scale.get() === 1 && Math.abs(translationX) >= MIN_SWIPE_DISTANCE_PX;
      animateToScale(scale.get());
      if (isCompleted && isSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => animateToScale(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          viewSize.set({ width: layout.width, height: layout.height })
        }
        style={styles.frame}
      >
        <Animated.View style={[styles.content, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' }, content: { flex: 1 } });
