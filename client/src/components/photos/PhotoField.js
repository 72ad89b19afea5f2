import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { usePhotoCapture } from '../../hooks/usePhotoCapture.js';
import { useDiary } from '../../hooks/useSession.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Photo } from './Photo.js';
import { PhotoCaptureControls } from './PhotoCaptureControls.js';
import { PhotoRemoveButton } from './PhotoRemoveButton.js';

/**
 * Takes, chooses or removes the one photo of a form. A new photo is stored at once with `purpose`
 * (`meal`, `dish` or `body`); `onChange` receives its key, or null on removal.
 */
export function PhotoField({ photoKey, purpose, onChange }) {
  const { t } = useTranslation();
  const { photoStore } = useDiary();
  const capture = usePhotoCapture({
    maxCount: 1,
    onCapture: async ([{ uri }]) => onChange(await photoStore.savePhoto({ uri, purpose })),
  });

  return (
    <View role="group" aria-label={t('photos.photo')} style={styles.field}>
      {Boolean(photoKey) && (
        <View>
          <Photo
            photoKey={photoKey}
            size="full"
            label={t('photos.photo')}
            isPrivate={purpose === 'body'}
            style={styles.photo}
          />
          <PhotoRemoveButton onPress={() => onChange(null)} />
        </View>
      )}
      <PhotoCaptureControls capture={capture} isCompact />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  photo: { aspectRatio: 5 / 3, borderRadius: RADIUS.md },
});
