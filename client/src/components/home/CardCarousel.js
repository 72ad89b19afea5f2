import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useIsWideLayout } from '../../hooks/useIsWideLayout.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconButton } from '../common/IconButton.js';

const MAX_CARD_WIDTH_PX = 400;
const NEXT_CARD_VISIBLE_WIDTH_PX = 48;
const PAN_ACTIVATION_DISTANCE_PX = 10;
/** How far a release's velocity carries the cards, in seconds of travel. */
const FLING_PROJECTION_SECONDS = 0.15;
/** The share of a card's width that a drag must cover to advance by one card. */
const MIN_ADVANCE_FRACTION = 0.2;
const SNAP_ANIMATION = { duration: 220 };
const PRELOADED_CARD_COUNT = 2;

/**
 * Swipeable cards, one for each of `dishes`; the arrow buttons do the same without a swipe.
 * `renderCard(dish, {style, tabIndex, guardPress})` must wrap its press handlers in `guardPress`,
 * because a mouse drag also ends in a press.
 */
export function CardCarousel({ label, dishes, renderCard }) {
  const styles = useStyles();
  const { t, formatKcal } = useTranslation();
  const containerWidth = Math.min(useWindowDimensions().width, SIZES.maxContentWidth);
  // In a wide window no screen edge cuts the next card off, so one card fills the column.
  const isWide = useIsWideLayout();
  const stepWidth = isWide
    ? containerWidth - SPACING.md
    : Math.min(MAX_CARD_WIDTH_PX, containerWidth - SPACING.md - NEXT_CARD_VISIBLE_WIDTH_PX);
  const arrowInset = isWide ? -SIZES.touchTarget : SPACING.xs;
  const lastIndex = dishes.length - 1;
  const [requestedIndex, setIndex] = useState(0);
  const index = Math.min(requestedIndex, lastIndex);
  const offset = useSharedValue(0);
  const isPanningRef = useRef(false);

  useEffect(() => {
    offset.set(withTiming(-index * stepWidth, SNAP_ANIMATION));
  }, [offset, index, stepWidth]);

  function handleStep(step) {
    const { name, kcal } = dishes[index + step];
    AccessibilityInfo.announceForAccessibility(`${name}, ${formatKcal(kcal)}`);
    setIndex(index + step);
  }

  function handlePanStart() {
    isPanningRef.current = true;
  }

  function handlePanEnd(newIndex) {
    setIndex(newIndex);
    setTimeout(() => (isPanningRef.current = false), SNAP_ANIMATION.duration / 2);
  }

  const pan = Gesture.Pan()
    .activeOffsetX([-PAN_ACTIVATION_DISTANCE_PX, PAN_ACTIVATION_DISTANCE_PX])
    .onStart(() => scheduleOnRN(handlePanStart))
    .onChange(({ changeX }) => offset.set(offset.get() + changeX))
    .onEnd(({ translationX, velocityX }) => {
      const distance = -(translationX + velocityX * FLING_PROJECTION_SECONDS) / stepWidth;
      const step = Math.abs(distance) > MIN_ADVANCE_FRACTION ? Math.sign(distance) : 0;
      const newIndex = Math.max(0, Math.min(lastIndex, index + step));
      offset.set(withTiming(-newIndex * stepWidth, SNAP_ANIMATION));
      scheduleOnRN(handlePanEnd, newIndex);
    });
  const trackStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const guardPress = (onPress) => () => (isPanningRef.current ? undefined : onPress());

  return (
    <View role="group" aria-label={label} style={styles.carousel}>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View style={styles.viewport}>
          <Animated.View style={[styles.track, trackStyle]}>
            {dishes.slice(0, index + 1 + PRELOADED_CARD_COUNT).map((dish, cardIndex) => (
              <View
                key={dish.id}
                // VoiceOver and TalkBack would otherwise walk through the cards that are off the screen.
                accessibilityElementsHidden={cardIndex !== index}
                importantForAccessibility={cardIndex === index ? 'auto' : 'no-hide-descendants'}
                collapsable={false}
                style={[styles.cell, isWide && styles.wideCell, { width: stepWidth }]}
              >
                {renderCard(dish, {
                  style: styles.card,
                  tabIndex: cardIndex === index ? 0 : -1,
                  guardPress,
                })}
              </View>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      {index > 0 && (
        <IconButton
          icon="chevron-back"
          size={20}
          label={t('home.previousCard')}
          onPress={() => handleStep(-1)}
          style={[styles.arrow, isWide && styles.wideArrow, { left: arrowInset }]}
        />
      )}
      {index < lastIndex && (
        <IconButton
          icon="chevron-forward"
          size={20}
          label={t('home.nextCard')}
          onPress={() => handleStep(1)}
          style={[styles.arrow, isWide && styles.wideArrow, { right: arrowInset }]}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  carousel: { marginHorizontal: -SPACING.md },
  viewport: { overflow: 'hidden' },
  track: { flexDirection: 'row', paddingLeft: SPACING.md },
  cell: { paddingRight: SPACING.ms },
  wideCell: { paddingRight: SPACING.md },
  card: { flexGrow: 1 },
  arrow: {
    position: 'absolute',
    top: '24%',
    backgroundColor: colors.bar,
    boxShadow: shadows.raised,
  },
  wideArrow: { top: '50%', marginTop: -SIZES.touchTarget / 2 },
}));
