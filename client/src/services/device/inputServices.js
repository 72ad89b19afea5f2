import { AccessibilityInfo, BackHandler } from 'react-native';

const SCREEN_READER_TIMEOUT_FACTOR = 4;

const getAccessibleTimeoutMs = async (timeoutMs) =>
  AccessibilityInfo.getRecommendedTimeoutMillis(
    (await AccessibilityInfo.isScreenReaderEnabled())
      ? timeoutMs * SCREEN_READER_TIMEOUT_FACTOR
      : timeoutMs,
  );

export const inputServices = {
  /**
   * Calls `onTimeout` after `timeoutMs`, or later under a screen reader or Android's "Time to take
   * action". Returns the function that cancels it.
   */
  startAccessibleTimer(onTimeout, timeoutMs) {
    let timer = setTimeout(onTimeout, timeoutMs);
    function extendTimer(extendedTimeoutMs) {
      if (timer === null || !(extendedTimeoutMs > timeoutMs)) return;
      clearTimeout(timer);
      timer = setTimeout(onTimeout, extendedTimeoutMs);
    }
    getAccessibleTimeoutMs(timeoutMs).then(extendTimer, console.warn);
    return () => {
      clearTimeout(timer);
      timer = null;
    };
  },

  /** Moves the focus of VoiceOver or TalkBack to the mounted host `element`. */
  moveFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),

  /** Gives Android's back button to `listener`, ahead of earlier ones. Returns the unsubscriber. */
  subscribeToBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
