import { describeItems } from '@tsugimeshi/catalog';
import { getMealContent } from '@tsugimeshi/core';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Touchable } from '../common/Touchable.js';
import { BoardCellPicture } from './BoardCellPicture.js';

const ORIGIN_LABEL_KEYS = {
  user: 'ahead.ownPlan',
  treat: 'navigation.treatDay',
  proposal: 'aiPlan.addSuggestion',
};

/** One `meal` of the board. With `onPress` it is a button, unless it `isReadOnly` and is empty. */
export function BoardCell({ meal, today, hasSlotLabel, isReadOnly, onPress, style }) {
  const { t, language, formatDate } = useTranslation();
  const content = getMealContent(meal, today);
  const dishNames = describeItems(content.items, language);
  const slotLabel = t(`common.slot.${meal.slot}`);
  const statusLabel = t(ORIGIN_LABEL_KEYS[content.origin] ?? `meal.status.${content.kind}`);
  const label = [formatDate(meal.date), slotLabel, statusLabel, content.eventNote, dishNames]
    .filter(Boolean)
    .join(', ');
  const caption = content.kind === 'skipped' ? statusLabel : dishNames || content.eventNote;
  const isButton = Boolean(onPress) && (!isReadOnly || ['planned', 'eaten'].includes(content.kind));
  const Container = isButton ? Touchable : View;
  const containerProps = isButton
    ? { onPress: () => onPress(meal) }
    : { accessible: true, role: 'img' };

  return (
    <Container aria-label={label} style={[styles.cell, style]} {...containerProps}>
      {hasSlotLabel && (
        <AppText variant="tiny" color="textSecondary" align="center">
          {slotLabel}
        </AppText>
      )}
      <BoardCellPicture content={content} isAddable={isButton && !(meal.date < today)} />
      {Boolean(caption) && (
        <AppText variant="tiny" align="center" numberOfLines={2} style={styles.caption}>
          {caption}
        </AppText>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: 1 },
  caption: { lineHeight: 14, marginTop: 1 },
});
