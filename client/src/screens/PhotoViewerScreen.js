import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/common/AppText.js';
import { Button } from '../components/common/Button.js';
import { waitForDoubleTapInterval } from '../components/common/DoubleTapGuard.js';
import { Fill } from '../components/common/Fill.js';
import { IconButton } from '../components/common/IconButton.js';
import { Row } from '../components/common/Row.js';
import { MealCaption } from '../components/photos/MealCaption.js';
import { Photo } from '../components/photos/Photo.js';
import { PhotoGestureView } from '../components/photos/PhotoGestureView.js';
import { SIZES, SPACING } from '../constants/theme.js';
import { useMealLabel } from '../hooks/useMealLabel.js';
import { usePhotoActions } from '../hooks/usePhotoActions.js';
import { createStylesHook } from '../hooks/useTheme.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { useViewerPhotos } from '../hooks/useViewerPhotos.js';

/**
 * Meal photos at full size. Route params: `photos` (`{photoKey, date, slot}`), `initialIndex`, and
 * `isAlbum` to continue into earlier months.
 */
export function PhotoViewerScreen({ navigation, route }) {
  const { photos: initialPhotos, initialIndex, isAlbum } = route.params;
  const styles = useStyles();
  const { t } = useTranslation();
  const { removePhoto, sharePhoto } = usePhotoActions();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [index, setIndex] = useState(initialIndex);
  const photos = useViewerPhotos(initialPhotos, { index, isAlbum });
  const photo = photos[index];
  const photoProps = { photoKey: photo.photoKey, contentFit: 'contain', style: styles.photo };

  const handleStep = (step) => photos[index + step] && setIndex(index + step);

  async function handleRemove() {
    // Leaving at once would pass a double tap's second tap to the screen below.
    const [isRemoved] = await Promise.all([removePhoto(photo), waitForDoubleTapInterval()]);
    if (isRemoved && navigation.isFocused()) navigation.goBack();
  }

  const errorContent = (
    <AppText color="onMedia" align="center" style={styles.message}>
      {t('photos.viewer.unavailable')}
    </AppText>
  );

  return (
    <View
      role="main"
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      {isFocused && <StatusBar style="light" />}
      <Row style={styles.topBar}>
        <IconButton
          icon="chevron-back"
          color="onMedia"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        <Fill>
          <AppText role="heading" variant="barTitle" color="onMedia" align="center">
            {useMealLabel(photo)}
          </AppText>
        </Fill>
        <IconButton
          icon="trash-outline"
          size={22}
          color="onMedia"
          label={t('photos.remove')}
          isDisabled={!isFocused}
          onPress={handleRemove}
        />
      </Row>
      <PhotoGestureView key={photo.photoKey} onSwipe={handleStep}>
        <Photo
          {...photoProps}
          size="full"
          label={t('photos.position', { number: index + 1, total: photos.length })}
          placeholder={<Photo {...photoProps} errorContent={errorContent} />}
        />
      </PhotoGestureView>
      <View style={styles.footer}>
        <MealCaption date={photo.date} slot={photo.slot} />
        <Row gap="md">
          <IconButton
            icon="arrow-back"
            color="onMedia"
            label={t('photos.viewer.previous')}
            isDisabled={index === 0}
            onPress={() => handleStep(-1)}
          />
          <Fill>
            <Button
              icon="share-outline"
              label={t('common.share')}
              onPress={() => sharePhoto(photo)}
            />
          </Fill>
          <IconButton
            icon="arrow-forward"
            color="onMedia"
            label={t('photos.viewer.next')}
            isDisabled={index === photos.length - 1}
            onPress={() => handleStep(1)}
          />
        </Row>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.mediaBackground },
  topBar: { minHeight: SIZES.topBar, paddingHorizontal: SPACING.sm },
  photo: { position: 'absolute', inset: 0, backgroundColor: colors.mediaBackground },
  message: { padding: SPACING.xl },
  footer: {
    width: '100%',
    maxWidth: SIZES.maxFormWidth,
    alignSelf: 'center',
    gap: SPACING.ms,
    padding: SPACING.md,
  },
}));
