import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** The phone's screen lock: biometrics, with the passcode as the fallback. */
export const deviceLock = {
  /** Resolves to `authenticated`, `refused`, or `notEnrolled` if the phone has no screen lock. */
  async authenticate({ promptMessage, cancelLabel }) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'notEnrolled';
    const { success } = await authenticateAsync({ promptMessage, cancelLabel });
    return success ? 'authenticated' : 'refused';
  },

  /** While `isHidden`, the app switcher's snapshot, which precedes any render, shows no content. */
  setHiddenInAppSwitcher(isHidden) {
    if (Platform.OS === 'android') {
      return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    }
    return isHidden
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
