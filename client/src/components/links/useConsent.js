import { useOverlay } from '../../hooks/useRuntime.js';
import { useUser } from '../../hooks/useSession.js';
import { ConsentSheet } from './ConsentSheet.js';

/**
 * Returns `runWithConsent(action)`. A dieter first agrees to what a link shares; for a professional
 * `action` runs at once.
 */
export function useConsent() {
  const { openSheet } = useOverlay();
  const { role } = useUser();
  return (action) => (role === 'dieter' ? openSheet(ConsentSheet, { onAgree: action }) : action());
}
