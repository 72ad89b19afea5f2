import { localizeItems } from '@tsugimeshi/catalog';
import { sumKcal } from '@tsugimeshi/core';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme.js';
import { useClientMeal } from '../../hooks/useClientRecords.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ListRow } from '../common/ListRow.js';
import { ItemRow } from '../meal/ItemRow.js';
import { SheetLayout } from '../overlay/SheetLayout.js';
import { Photo } from '../photos/Photo.js';

function selectContent({ plan, logs, loggedItems, photoKeys }, isPlan) {
  if (isPlan) return plan;
  return logs.length > 0 ? { items: loggedItems, photoKeys, localTime: logs[0].localTime } : null;
}

/**
 * The photos and items that a client logged for `meal` or, with `isPlan`, its planned ones.
 * It follows the client's edits, and closes if they delete it.
 */
export function ClientMealSheet({ clientId, meal, today, isPlan, onClose }) {
  const { t, language, formatKcal, formatMealLabel, formatTime } = useTranslation();
  const content = selectContent(useClientMeal(clientId, meal), isPlan);
  const isDeleted = !content;
  const handleDelete = useEffectEvent(onClose);
  useEffect(() => {
    if (isDeleted) handleDelete();
  }, [isDeleted]);

  const { items = [], photoKeys = [], eventNote, localTime } = content ?? {};
  const details = [
    t(isPlan ? 'meal.status.planned' : 'meal.status.eaten'),
    localTime && formatTime(localTime),
    items.length > 0 && formatKcal(sumKcal(items)),
  ];

  return (
    <SheetLayout
      title={formatMealLabel(meal, today)}
      subtitle={details.filter(Boolean).join(' · ')}
    >
      {photoKeys.map((photoKey, index) => (
        <Photo
          key={index}
          photoKey={photoKey}
          size="full"
          contentFit="contain"
          label={t('photos.position', { number: index + 1, total: photoKeys.length })}
          style={styles.photo}
        />
      ))}
      <View>
        {Boolean(eventNote) && <ListRow icon="people" accent="orange" title={eventNote} />}
        {localizeItems(items, language).map((item, index) => (
          <ItemRow key={index} item={item} />
        ))}
      </View>
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADIUS.md },
});
