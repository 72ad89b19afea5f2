import { useUnsyncedCount } from '../../hooks/useSyncStatus.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Notice } from '../common/Notice.js';

/** Counts the changes that a sign-out would leave on this phone. It disappears once they sync. */
export function UnsyncedNotice() {
  const { t } = useTranslation();
  const count = useUnsyncedCount();
  if (count === 0) return null;
  return (
    <Notice icon="cloud-offline-outline" message={t('settings.signOut.unsynced', { count })} />
  );
}
