import { Image } from 'expo-image';
import { View } from 'react-native';
import { RADIUS } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Grid } from '../common/Grid.js';
import { PhotoCaptureControls } from '../photos/PhotoCaptureControls.js';
import { PhotoRemoveButton } from '../photos/PhotoRemoveButton.js';
import { useAiLimitGuard } from './useAiLimitGuard.js';

/** Takes, shows and removes photos that are only an AI request's input; see `useInputPhotos`. */
export function InputPhotos({ photos, capture, onRemove, isCompact }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const runWithinLimit = useAiLimitGuard();
  const guardedCapture = {
    ...capture,
    openCamera: () => runWithinLimit(capture.openCamera),
    openLibrary: () => runWithinLimit(capture.openLibrary),
  };

  return (
    <>
      {photos.length > 0 && (
        <Grid columnCount={Math.min(photos.length, 3)}>
          {photos.map((photo, index) => (
            <View key={photo.uri}>
              <Image
                source={photo.uri}
                cachePolicy="none"
                accessible
                accessibilityLabel={t('photos.position', {
                  number: index + 1,
                  total: photos.length,
                })}
                style={[styles.photo, photos.length === 1 && styles.onlyPhoto]}
              />
              <PhotoRemoveButton onPress={() => onRemove(photo)} />
            </View>
          ))}
        </Grid>
      )}
      <PhotoCaptureControls capture={guardedCapture} isCompact={isCompact || photos.length > 0} />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  photo: { aspectRatio: 1, borderRadius: RADIUS.md, backgroundColor: colors.tile },
  onlyPhoto: { aspectRatio: 2 },
}));
