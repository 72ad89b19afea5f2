import { MAX_PHOTOS_PER_IMPORT } from '@tsugimeshi/core';
import { BodyPhotoGallery } from '../components/bodyPhotos/BodyPhotoGallery.js';
import { Button } from '../components/common/Button.js';
import { Card } from '../components/common/Card.js';
import { EmptyState } from '../components/common/EmptyState.js';
import { LoadingState } from '../components/common/LoadingState.js';
import { Notice } from '../components/common/Notice.js';
import { Screen } from '../components/common/Screen.js';
import { PhotoCaptureSheet } from '../components/photos/PhotoCaptureSheet.js';
import { useBodyPhotoActions } from '../hooks/useBodyPhotoActions.js';
import { useDeviceLock } from '../hooks/useDeviceLock.js';
import { useRecords } from '../hooks/useRecords.js';
import { useOverlay } from '../hooks/useRuntime.js';
import { useTranslation } from '../hooks/useTranslation.js';

/** The owner's body photos. None is mounted, or requested, before device authentication. */
export function BodyPhotosScreen() {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const { addBodyPhotos } = useBodyPhotoActions();
  const { isUnlocked, isNotEnrolled, unlock } = useDeviceLock(t('bodyPhotos.prompt'));
  const { records, isLoading } = useRecords('bodyPhoto');
  const title = t('bodyPhotos.title');

  if (!isUnlocked) {
    return (
      <Screen title={title}>
        <Card>
          <EmptyState
            icon="lock-closed"
            title={t('bodyPhotos.locked')}
            message={t('bodyPhotos.privacy')}
          >
            {isNotEnrolled && <Notice message={t('bodyPhotos.notEnrolled')} />}
            <Button icon="finger-print" label={t('bodyPhotos.unlock')} onPress={unlock} />
          </EmptyState>
        </Card>
      </Screen>
    );
  }

  const handleAdd = () =>
    openSheet(PhotoCaptureSheet, {
      title: t('photos.add'),
      subtitle: t('bodyPhotos.privacy'),
      maxCount: MAX_PHOTOS_PER_IMPORT,
      onCapture: addBodyPhotos,
    });
  const footer = <Button icon="camera" label={t('photos.add')} onPress={handleAdd} />;

  if (records.length === 0 && !isLoading) {
    return (
      <Screen title={title} footer={footer}>
        <Card>
          <EmptyState icon="body" title={t('album.empty.title')} message={t('bodyPhotos.empty')} />
        </Card>
      </Screen>
    );
  }

  return (
    <Screen title={title} footer={footer} isScrollable={false}>
      {records.length === 0 ? <LoadingState /> : <BodyPhotoGallery bodyPhotos={records} />}
    </Screen>
  );
}
