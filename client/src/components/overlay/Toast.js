import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { RADIUS, SIZES, SPACING } from '../../constants/theme.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { useOverlay, useServices } from '../../hooks/useRuntime.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { FadeIn } from '../common/FadeIn.js';
import { Icon } from '../common/Icon.js';
import { Touchable } from '../common/Touchable.js';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

/** The pill between the top bar's buttons; a tap dismisses it. Mounted once, at the root. */
export function Toast() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { store, hideToast } = useOverlay();
  const { startAccessibleTimer } = useServices();
  const toast = useStore(store, (state) => state.toast);
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.onUndo || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    return startAccessibleTimer(hideToast, durationMs);
  }, [toast, hideToast, startAccessibleTimer]);

  function handleUndo() {
    hideToast();
    return toast.onUndo();
  }

  return (
    <View
      role="status"
      style={[styles.container, isLargeText && styles.wideContainer, { top: insets.top + 6 }]}
    >
      {toast && (
        <FadeIn key={toast.id} style={styles.pill}>
          <Pressable accessible={false} tabIndex={-1} onPress={hideToast} style={styles.content}>
            <Icon
              name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
              size={18}
              color={toast.isError ? 'toastWarning' : 'toastAction'}
            />
            <AppText variant="captionStrong" color="onToast" style={styles.message}>
              {toast.message}
            </AppText>
          </Pressable>
          {toast.onUndo && (
            <Touchable onPress={handleUndo} style={styles.undoButton}>
              <AppText variant="captionStrong" color="toastAction">
                {t('common.undo')}
              </AppText>
            </Touchable>
          )}
        </FadeIn>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  container: {
    position: 'absolute',
    left: SIZES.button,
    right: SIZES.button,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  wideContainer: { left: SPACING.sm, right: SPACING.sm },
  pill: {
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADIUS.xl,
    backgroundColor: colors.toast,
    boxShadow: shadows.raised,
  },
  content: {
    flexShrink: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  message: { flexShrink: 1, paddingVertical: SPACING.xs },
  undoButton: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
