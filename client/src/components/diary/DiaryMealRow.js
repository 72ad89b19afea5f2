import { describeItems } from '@tsugimeshi/catalog';
import { sumKcal } from '@tsugimeshi/core';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SLOT_APPEARANCES, SPACING } from '../../constants/theme.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Fill } from '../common/Fill.js';
import { Touchable } from '../common/Touchable.js';
import { DishPicture } from '../dish/DishPicture.js';
import { PhotoBadge } from '../photos/PhotoBadge.js';

/** A logged `meal`: its photo or picture, slot, time, dishes and kcal. With `onPress` it is a button. */
export function DiaryMealRow({ meal: { slot, logs, loggedItems, photoKeys }, onPress }) {
  const { t, language, formatKcal, formatTime } = useTranslation();
  const isLargeText = useIsLargeText();
  const Container = onPress ? Touchable : View;
  const hasItems = loggedItems.length > 0;
  const details = [
    logs[0].localTime && formatTime(logs[0].localTime),
    hasItems && formatKcal(sumKcal(loggedItems)),
  ].filter(Boolean);

  return (
    <Container onPress={onPress} style={styles.row}>
      <View>
        <DishPicture
          items={loggedItems}
          photoKey={photoKeys[0]}
          style={[styles.picture, isLargeText && styles.smallPicture]}
        />
        {photoKeys.length > 1 && <PhotoBadge text={`+${photoKeys.length - 1}`} />}
      </View>
      <Fill>
        <AppText variant="captionStrong" color={SLOT_APPEARANCES[slot].accent}>
          {t(`common.slot.${slot}`)}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {hasItems ? describeItems(loggedItems, language) : t('photos.photo')}
        </AppText>
        {details.length > 0 && (
          <AppText variant="caption" color="textSecondary">
            {details.join(' · ')}
          </AppText>
        )}
      </Fill>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.ms },
  picture: { width: 92, height: 72, borderRadius: RADIUS.md },
  smallPicture: { width: 56, height: 56 },
});
