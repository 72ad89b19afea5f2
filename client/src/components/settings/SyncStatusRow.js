import { useOverlay } from '../../hooks/useRuntime.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ListRow } from '../common/ListRow.js';
import { SYNC_STATUS_ICONS } from '../sync/syncStatusIcons.js';
import { SyncStatusSheet } from '../sync/SyncStatusSheet.js';

export function SyncStatusRow() {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const status = useSyncStatus();
  return (
    <ListRow
      icon={SYNC_STATUS_ICONS[status]}
      accent={status === 'rejected' ? 'orange' : 'primary'}
      title={t('sync.title')}
      subtitle={t(`sync.status.${status}`)}
      onPress={() => openSheet(SyncStatusSheet)}
    />
  );
}
