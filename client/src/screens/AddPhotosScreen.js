import { getPhotoTarget, groupPhotosByMeal, MAX_PHOTOS_PER_IMPORT } from '@tsugimeshi/core';
import { useEffect, useState } from 'react';
import { AddSheet } from '../components/addSheet/AddSheet.js';
import { AiStatus } from '../components/ai/AiStatus.js';
import { PhotoReadButton } from '../components/ai/PhotoReadButton.js';
import { Button } from '../components/common/Button.js';
import { Card } from '../components/common/Card.js';
import { EmptyState } from '../components/common/EmptyState.js';
import { Screen } from '../components/common/Screen.js';
import { MealTargetSheet } from '../components/meal/MealTargetSheet.js';
import { useScreenDiscardGuard } from '../components/overlay/useDiscardGuard.js';
import { PhotoCaptureControls } from '../components/photos/PhotoCaptureControls.js';
import { PhotoDraftCard } from '../components/photos/PhotoDraftCard.js';
import { PhotoProgress } from '../components/photos/PhotoProgress.js';
import { SLOT_APPEARANCES } from '../constants/theme.js';
import { useAiAvailability } from '../hooks/useAiAvailability.js';
import { useMealLabel } from '../hooks/useMealLabel.js';
import { usePhotoActions } from '../hooks/usePhotoActions.js';
import { usePhotoCapture } from '../hooks/usePhotoCapture.js';
import { useOverlay, useToday } from '../hooks/useRuntime.js';
import { useTranslation } from '../hooks/useTranslation.js';

/**
 * Takes or chooses meal photos and previews the meal that each one joins. Route params: `date` and
 * `slot`, the meal of a photo that has no capture time.
 */
export function AddPhotosScreen({ navigation, route: { params: defaultTarget } }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const { addPhotos } = usePhotoActions();
  const today = useToday();
  const mealLabel = useMealLabel(defaultTarget);
  const [photos, setPhotos] = useState([]);
  const [saveProgress, setSaveProgress] = useState(null);
  // A result logs the photos that were sent, so none is saved, moved or removed while one is read.
  const [isReading, setIsReading] = useState(false);
  const [hasLogged, setHasLogged] = useState(false);
  const hasPhotos = photos.length > 0;
  const groups = groupPhotosByMeal(photos);
  const { refusalCode } = useAiAvailability({ needsPhotoReader: true });
  const isReadingPrimary = groups.length === 1 && !refusalCode;

  const capture = usePhotoCapture({
    maxCount: MAX_PHOTOS_PER_IMPORT - photos.length,
    onCapture(newPhotos) {
      const addTarget = (photo) => ({
        ...photo,
        target: getPhotoTarget(photo.capturedAt, { defaultTarget, today }),
      });
      setPhotos((current) => [...current, ...newPhotos.map(addTarget)]);
    },
  });
  const leaveScreen = useScreenDiscardGuard(hasPhotos || Boolean(capture.progress));

  const isFinished = hasLogged && !hasPhotos;
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  const handleMove = (movedPhotos) =>
    openSheet(MealTargetSheet, {
      title: t('meal.move'),
      confirmLabel: t('meal.moveHere'),
      initialTarget: movedPhotos[0].target,
      maxDate: today,
      onConfirm(target) {
        setPhotos((current) =>
          current.map((photo) => (movedPhotos.includes(photo) ? { ...photo, target } : photo)),
        );
        return true;
      },
    });

  const handleRemove = (removedPhoto) =>
    setPhotos((current) => current.filter((photo) => photo !== removedPhoto));

  async function handleSave() {
    // After a save the bar stays, so the button cannot be pressed while the screen slides away.
    if (await addPhotos(photos, setSaveProgress)) leaveScreen();
    else setSaveProgress(null);
  }

  function handleLogged(loggedPhotos) {
    const isUnsaved = (photo) => !loggedPhotos.some(({ uri }) => uri === photo.uri);
    setPhotos((current) => current.filter(isUnsaved));
    setHasLogged(true);
  }

  function handleOtherMethod() {
    leaveScreen();
    openSheet(AddSheet, { initialTarget: defaultTarget });
  }

  const footer = saveProgress ? (
    <PhotoProgress messageKey="photos.import.saving" progress={saveProgress} />
  ) : (
    <Button
      variant={isReadingPrimary ? 'secondary' : 'primary'}
      icon="checkmark"
      label={t('photos.import.save', { count: photos.length })}
      isDisabled={isReading || Boolean(capture.progress)}
      onPress={handleSave}
    />
  );

  return (
    <Screen title={t('photos.add')} footer={hasPhotos && footer}>
      <Card>
        {!hasPhotos && (
          <EmptyState
            {...SLOT_APPEARANCES[defaultTarget.slot]}
            title={mealLabel}
            message={t('photos.import.hint')}
          />
        )}
        <PhotoCaptureControls capture={capture} isCompact={hasPhotos} />
        {capture.deniedSource && !hasPhotos && (
          <Button
            variant="tonal"
            label={t('photos.import.otherMethod')}
            onPress={handleOtherMethod}
          />
        )}
        <AiStatus needsPhotoReader costText={t('aiResult.photo.cost')} />
      </Card>
      {groups.map((group) => (
        <PhotoDraftCard
          key={`${group.target.date}:${group.target.slot}`}
          {...group}
          isDisabled={isReading}
          onMove={handleMove}
          onRemove={handleRemove}
        >
          <PhotoReadButton
            {...group}
            variant={isReadingPrimary ? 'primary' : 'tonal'}
            isCompact={!isReadingPrimary}
            isDisabled={isReading || Boolean(saveProgress ?? capture.progress)}
            onPendingChange={setIsReading}
            onLogged={() => handleLogged(group.photos)}
          />
        </PhotoDraftCard>
      ))}
    </Screen>
  );
}
