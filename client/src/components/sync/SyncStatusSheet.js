import { toWallClock } from '@tsugimeshi/core';
import { useStore } from 'zustand';
import { useIsOnline, useToday } from '../../hooks/useRuntime.js';
import { useDiary, useReplicaState } from '../../hooks/useSession.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { selectPendingUploads, selectRejectedUploads } from '../../sync/photoStore.js';
import { getRecordKey } from '../../sync/writeQueue.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { ListRow } from '../common/ListRow.js';
import { Notice } from '../common/Notice.js';
import { SheetLayout } from '../overlay/SheetLayout.js';
import { RejectedChangeRow } from './RejectedChangeRow.js';
import { RejectedPhotoRow } from './RejectedPhotoRow.js';
import { SYNC_STATUS_ICONS } from './syncStatusIcons.js';

/** Shows what is waiting to sync and the changes and photos that the server refused. */
export function SyncStatusSheet() {
  const { t, describeError, formatDay, formatTime } = useTranslation();
  const { syncScheduler, uploadScheduler, photoStore } = useDiary();
  const { isRunning, error, lastSuccessAtMs } = useStore(syncScheduler.store);
  const pendingCount = useReplicaState((state) => state.pendingCount);
  const rejectedChanges = useReplicaState((state) => state.rejectedChanges);
  const uploadError = useStore(uploadScheduler.store, (state) => state.error);
  const photoState = useStore(photoStore.store);
  const pendingUploadCount = selectPendingUploads(photoState).length;
  const status = useSyncStatus();
  const isOnline = useIsOnline();
  const today = useToday();
  const lastSync = lastSuccessAtMs && toWallClock(lastSuccessAtMs);

  function handleSync() {
    uploadScheduler.runNow();
    return syncScheduler.runNow();
  }

  return (
    <SheetLayout
      title={t('sync.title')}
      footer={
        <Button
          label={t('sync.syncNow')}
          icon="sync"
          isLoading={isRunning}
          isDisabled={!isOnline}
          onPress={handleSync}
        />
      }
    >
      <ListRow
        icon={SYNC_STATUS_ICONS[status]}
        accent={status === 'synced' ? 'primary' : 'blue'}
        title={t(`sync.status.${status}`)}
        subtitle={
          lastSync &&
          t('sync.lastSynced', {
            day: formatDay(lastSync.date, today),
            time: formatTime(lastSync.time),
          })
        }
      />
      <AppText color="textSecondary">
        {pendingCount > 0
          ? t('sync.pendingCount', { count: pendingCount })
          : t('sync.worksOffline')}
      </AppText>
      {pendingUploadCount > 0 && (
        <AppText color="textSecondary">
          {t('photos.upload.pendingCount', { count: pendingUploadCount })}
        </AppText>
      )}
      {status === 'retrying' && (
        <Notice message={describeError(error ?? uploadError, 'errors.saveFailed')} />
      )}
      {rejectedChanges.length > 0 && <Notice message={t('sync.rejected.explanation')} />}
      {rejectedChanges.map(({ change }) => (
        <RejectedChangeRow key={getRecordKey(change)} change={change} />
      ))}
      {selectRejectedUploads(photoState).map((upload) => (
        <RejectedPhotoRow key={upload.photoKey} upload={upload} />
      ))}
    </SheetLayout>
  );
}
