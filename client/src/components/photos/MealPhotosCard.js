import { useNavigation } from '@react-navigation/native';
import { listMealPhotos, MAX_PHOTOS_PER_IMPORT } from '@tsugimeshi/core';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/theme.js';
import { useAiAvailability } from '../../hooks/useAiAvailability.js';
import { useMealLabel } from '../../hooks/useMealLabel.js';
import { usePhotoActions } from '../../hooks/usePhotoActions.js';
import { useOverlay } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AiStatus } from '../ai/AiStatus.js';
import { PhotoReadButton } from '../ai/PhotoReadButton.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { Grid } from '../common/Grid.js';
import { Touchable } from '../common/Touchable.js';
import { Photo } from './Photo.js';
import { PhotoCaptureSheet } from './PhotoCaptureSheet.js';

/** The photos of `meal` in Meal detail. Pressing one opens the viewer, which shares or removes it. */
export function MealPhotosCard({ meal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useOverlay();
  const { addPhotos } = usePhotoActions();
  const mealLabel = useMealLabel(meal);
  const photos = listMealPhotos(meal.logs);
  const target = { date: meal.date, slot: meal.slot };
  const { refusalCode } = useAiAvailability({ needsPhotoReader: true });
  const hasItems = meal.loggedItems.length > 0;
  // A meal that has its foods needs no notice about a reading that is unavailable.
  const isReadingOffered = photos.length > 0 && !(hasItems && refusalCode);

  const handleAdd = () =>
    openSheet(PhotoCaptureSheet, {
      title: t('photos.add'),
      subtitle: mealLabel,
      maxCount: MAX_PHOTOS_PER_IMPORT,
      onCapture: (newPhotos) => addPhotos(newPhotos.map((photo) => ({ ...photo, target }))),
    });

  return (
    <Card role="group" aria-label={t('photos.title')} title={t('photos.title')}>
      {photos.length > 0 && (
        <Grid columnCount={4}>
          {photos.map(({ photoKey }, index) => (
            <Touchable
              key={photoKey}
              aria-label={t('photos.position', { number: index + 1, total: photos.length })}
              onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: index })}
            >
              <Photo photoKey={photoKey} style={styles.thumbnail} />
            </Touchable>
          ))}
        </Grid>
      )}
      {isReadingOffered && (
        <>
          <PhotoReadButton
            variant={hasItems ? 'tonal' : 'primary'}
            isCompact
            photos={photos}
            target={target}
            onLogged={navigation.setParams}
          />
          <AiStatus needsPhotoReader />
        </>
      )}
      <Button variant="tonal" isCompact icon="camera" label={t('photos.add')} onPress={handleAdd} />
    </Card>
  );
}

const styles = StyleSheet.create({ thumbnail: { aspectRatio: 1, borderRadius: RADIUS.sm } });
