import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../constants/theme.js';
import { useBodyPhotoActions } from '../../hooks/useBodyPhotoActions.js';
import { useOverlay, useServices, useToday } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { ConfirmSheet } from '../overlay/ConfirmSheet.js';
import { Photo } from '../photos/Photo.js';
import { PhotoRemoveButton } from '../photos/PhotoRemoveButton.js';

/** One side of the comparison: a `bodyPhoto` record, whose date can be changed or which can be deleted. */
export function BodyPhotoPane({ bodyPhoto }) {
  const { t, formatDate } = useTranslation();
  const { DateTimePicker } = useServices();
  const { openSheet } = useOverlay();
  const { moveBodyPhoto, deleteBodyPhoto } = useBodyPhotoActions();
  const today = useToday();
  const dateText = formatDate(bodyPhoto.date, 'medium');

  const handleDelete = () =>
    openSheet(ConfirmSheet, {
      title: t('bodyPhotos.delete.title'),
      message: t('bodyPhotos.delete.message'),
      confirmLabel: t('common.delete'),
      onConfirm: () => deleteBodyPhoto(bodyPhoto),
    });

  return (
    <View role="group" aria-label={dateText}>
      <Photo
        photoKey={bodyPhoto.photoKey}
        size="full"
        contentFit="contain"
        label={dateText}
        isPrivate
        style={styles.photo}
      />
      <PhotoRemoveButton icon="trash-outline" onPress={handleDelete} />
      <DateTimePicker
        mode="date"
        label={t('common.date')}
        value={bodyPhoto.date}
        valueText={dateText}
        maxDate={today}
        onChange={(date) => moveBodyPhoto(bodyPhoto, date)}
        style={styles.date}
      >
        <AppText variant="captionStrong" align="center" style={styles.dateText}>
          {dateText}
        </AppText>
        <Icon name="create-outline" size={16} color="textSecondary" />
      </DateTimePicker>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 3 / 4, borderRadius: RADIUS.md },
  date: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  dateText: { flexShrink: 1 },
});
