import { AccessibilityInfo, BackHandler } from 'react-native';

export const inputServices = {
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
