import { sumKcal } from '@tsugimeshi/core';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Card } from '../common/Card.js';
import { EmptyState } from '../common/EmptyState.js';
import { IconButton } from '../common/IconButton.js';
import { Row } from '../common/Row.js';
import { DiaryExerciseRow } from './DiaryExerciseRow.js';
import { DiaryMealRow } from './DiaryMealRow.js';

/**
 * One `day` from `buildDiaryDays` under `title`. It reads no diary, and is read-only without
 * `onSelectMeal(meal)`, `onSelectExercise()` and `onAdd(day)`. `isPartial` hides the total of a day
 * that lists only some of its meals.
 */
export function DiaryDayCard({
  day,
  title,
  isPartial,
  isOnlyDay,
  onSelectMeal,
  onSelectExercise,
  onAdd,
}) {
  const { t, formatKcal } = useTranslation();
  const emptyText = t(onAdd ? 'diary.emptyDay' : 'addSheet.noPreviousMeal');
  const items = day.meals.flatMap((meal) => meal.loggedItems);

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Row gap="xs" style={styles.header}>
        <Row gap="xs" isWrapping style={styles.summary}>
          <AppText role="heading" aria-level={2} variant="section">
            {title}
          </AppText>
          {items.length > 0 && !isPartial && (
            <AppText variant="captionStrong" color="textSecondary">
              {formatKcal(sumKcal(items))}
            </AppText>
          )}
        </Row>
        {onAdd && (
          <IconButton
            icon="add-circle"
            size={28}
            color="primary"
            label={t('diary.addToDay', { day: title })}
            onPress={() => onAdd(day)}
            style={styles.addButton}
          />
        )}
      </Row>
      {day.meals.map((meal) => (
        <DiaryMealRow
          key={meal.slot}
          meal={meal}
          onPress={onSelectMeal && (() => onSelectMeal(meal))}
        />
      ))}
      {day.meals.length === 0 &&
        (isOnlyDay ? (
          <EmptyState icon="reader" title={emptyText} />
        ) : (
          <AppText color="textSecondary">{emptyText}</AppText>
        ))}
      {day.exerciseLogs.map((log) => (
        <DiaryExerciseRow key={log.id} log={log} onPress={onSelectExercise} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm },
  header: { minHeight: SIZES.touchTarget, marginBottom: -SPACING.xs },
  summary: { flex: 1, justifyContent: 'space-between' },
  addButton: { marginRight: -SPACING.sm },
});
