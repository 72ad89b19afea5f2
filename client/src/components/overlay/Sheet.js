import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { createElement, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZES, SPACING } from '../../constants/theme.js';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { useOverlay } from '../../hooks/useRuntime.js';
import { SheetContext } from '../../hooks/useSheet.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { Scrim } from './Scrim.js';
import { useConfirmDiscard } from './useDiscardGuard.js';

const ANIMATION = { duration: 220, easing: Easing.out(Easing.cubic) };
const HANDLE_HEIGHT_PX = 22;

// The library's own handle and background carry English-only accessibility labels.
function SheetHandle() {
  return <View style={useStyles().handle} />;
}

function SheetBackground({ style }) {
  return <View style={[style, useStyles().background]} />;
}

/** One entry of the sheet stack. It is as high as its content and stays above the keyboard. */
export function Sheet({ sheet: { id, Component, props, isClosing, isDirty }, isTop }) {
  const styles = useStyles();
  const { closeSheet, removeSheet } = useOverlay();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const [containerHeight, setContainerHeight] = useState(useWindowDimensions().height);
  const confirmDiscard = useConfirmDiscard();

  const close = useCallback(() => closeSheet(id), [closeSheet, id]);
  const requestClose = useCallback(
    () => (isDirty ? confirmDiscard(close) : close()),
    [isDirty, confirmDiscard, close],
  );
  const maxHeight = containerHeight - insets.top - HANDLE_HEIGHT_PX - SPACING.md;
  const context = useMemo(() => ({ id, maxHeight, requestClose }), [id, maxHeight, requestClose]);
  const content = useMemo(
    () => createElement(Component, { ...props, onClose: close }),
    [Component, props, close],
  );

  useBackHandler(isTop, requestClose);
  useEffect(() => {
    if (!isClosing) return undefined;
    Keyboard.dismiss();
    sheetRef.current?.forceClose();
    // A timer, because the library reports no end of an animation that began before layout.
    const timer = setTimeout(() => removeSheet(id), ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [isClosing, id, removeSheet]);

  return (
    <View aria-hidden={!isTop} inert={!isTop && !isClosing} style={styles.layer}>
      <Scrim isVisible={!isClosing} onPress={isTop ? requestClose : undefined} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View
          onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height)}
          style={styles.container}
        >
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={ANIMATION}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            enableContentPanningGesture={false}
            enableOverDrag={false}
            overDragResistanceFactor={0}
            enablePanDownToClose={!isDirty}
            onClose={close}
          >
            <BottomSheetView>
              <SheetContext value={context}>{content}</SheetContext>
            </BottomSheetView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
      {/* Absorbs the second tap of a double tap while the sheet slides away. */}
      {isClosing && <View collapsable={false} style={[styles.layer, styles.cover]} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  cover: { userSelect: 'none' },
  container: {
    flex: 1,
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    width: 48,
    height: 6,
    alignSelf: 'center',
    marginVertical: (HANDLE_HEIGHT_PX - 6) / 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.divider,
  },
}));
