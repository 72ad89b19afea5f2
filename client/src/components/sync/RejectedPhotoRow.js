import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES } from '../../constants/theme.js';
import { useErrorToast } from '../../hooks/useErrorToast.js';
import { useDiary } from '../../hooks/useSession.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { ListRow } from '../common/ListRow.js';
import { Row } from '../common/Row.js';
import { Photo } from '../photos/Photo.js';

/** One photo `upload` that the server refused, which the user can send again or give up. */
export function RejectedPhotoRow({ upload }) {
  const { t } = useTranslation();
  const { photoStore } = useDiary();
  const showError = useErrorToast();
  const isBodyPhoto = upload.purpose === 'body';
  const isStorageFull = upload.rejectionCode === 'storage_full';

  return (
    <View>
      <ListRow
        icon={isBodyPhoto && 'lock-closed'}
        leading={!isBodyPhoto && <Photo photoKey={upload.photoKey} style={styles.thumbnail} />}
        title={t(isBodyPhoto ? 'sync.recordType.bodyPhoto' : 'photos.photo')}
        subtitle={t(isStorageFull ? 'photos.upload.storageFull' : 'photos.upload.unreadable')}
      />
      <Row isWrapping>
        <Button
          variant="tonal"
          isCompact
          label={t('common.retry')}
          onPress={() => photoStore.retryUpload(upload).catch(showError)}
        />
        <Button
          variant="caution"
          isCompact
          label={t('photos.upload.dismiss')}
          onPress={() => photoStore.dismissUpload(upload).catch(showError)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: SIZES.touchTarget, height: SIZES.touchTarget, borderRadius: RADIUS.sm },
});
