import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { usePhotoCapture } from '../../hooks/usePhotoCapture.js';
import { useDiary } from '../../hooks/useSession.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Photo } from '../photos/Photo.js';
import { PhotoCaptureControls } from '../photos/PhotoCaptureControls.js';
import { PhotoRemoveButton } from '../photos/PhotoRemoveButton.js';

/**
 * Takes, chooses or removes the photo of a dish. A new photo is stored at once; `onChange` receives
 * its key, or null on removal.
 */
export function DishPhotoField({ photoKey, onChange }) {
  const { t } = useTranslation();
  const { photoStore } = useDiary();
  const capture = usePhotoCapture({
    maxCount: 1,
    onCapture: async ([{ uri }]) => onChange(await photoStore.savePhoto({ uri, purpose: 'dish' })),
  });

  return (
    <View role="group" aria-label={t('photos.photo')} style={styles.field}>
      {Boolean(photoKey) && (
        <View>
          <Photo
            photoKey={photoKey}
            size="full"
            label={t('photos.photo')}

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
