import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { usePhotoCapture } from '../../hooks/usePhotoCapture.js';
import { useDiary } from '../../hooks/useSession.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconButton } from '../common/IconButton.js';
import { Photo } from './Photo.js';
import { PhotoCaptureControls } from './PhotoCaptureControls.js';

/**
 * Takes, chooses or removes the one photo of a form. A new photo is stored at once with `purpose`
 * (`meal`, `dish` or `body`); `onChange` receives its key, or null on removal.
 */
export function PhotoField({ photoKey, purpose, onChange }) {
  const styles = useStyles();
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
          <IconButton
            icon="trash-outline"
            size={20}
            color="onMedia"
            label={t('photos.remove')}
            onPress={() => onChange(null)}
            style={styles.removeButton}
          />
        </View>
      )}
      <PhotoCaptureControls capture={capture} isCompact />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: SPACING.sm },
  photo: { aspectRatio: 5 / 3, borderRadius: RADIUS.md },
  removeButton: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    backgroundColor: colors.mediaScrim,
  },
}));
