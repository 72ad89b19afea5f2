import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** The phone's screen lock: biometrics, with the passcode as the fallback. */
export const deviceLock = {
  /** Resolves to `authenticated`, `refused`, or `notEnrolled` if the phone has no screen lock. */
  async authenticate({ promptMessage, cancelLabel }) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'notEnrolled';
    const { success } = await authenticateAsync({ promptMessage, cancelLabel });
    return success ? 'authenticated' : 'refused';
  },
};
