import { useUnsyncedCount } from '../../hooks/useSyncStatus.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Notice } from '../common/Notice.js';

/** Counts the changes that the server lacks, and so cannot export. It disappears once they sync. */
export function IncompleteExportNotice() {
  const { t } = useTranslation();
  const count = useUnsyncedCount();
  if (count === 0) return null;
  return <Notice accent="blue" icon="sync" message={t('account.export.unsynced', { count })} />;
}
