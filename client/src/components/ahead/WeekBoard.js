import { SLOTS } from '@tsugimeshi/core';
import { View } from 'react-native';
import { SLOT_APPEARANCES, SPACING } from '../../constants/theme.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Card } from '../common/Card.js';
import { SectionHeader } from '../common/SectionHeader.js';
import { BoardCell } from './BoardCell.js';
import { DayLabel } from './DayLabel.js';

/**
 * The grid of days and slots. It reads no diary, so it can show anyone's week.
 * @param {object[]} props.days Results of `buildDayMeals`.
 * @param {string} [props.today] Is highlighted; earlier dates show only what was eaten.
 * @param {(meal: object) => void} [props.onPressMeal] Without it no cell is a button.
 * @param {boolean} [props.isReadOnly] Only a cell with a plan or a log is a button.
 */
export function WeekBoard({ days, today, isReadOnly, onPressMeal }) {
  const styles = useStyles();
  const { t, formatDate } = useTranslation();
  const isStacked = useIsLargeText();

  const renderSlotHeader = (slot) => (
    <AppText
      key={slot}
      variant="tiny"
      color={SLOT_APPEARANCES[slot].accent}
      align="center"
      style={styles.quarter}
    >
      {t(`common.slot.${slot}`)}
    </AppText>
  );

  function renderDay(dayMeals) {
    const { date } = dayMeals.dinner;
    return (
      <View key={date} role="group" aria-label={formatDate(date)} style={styles.day}>
        {isStacked && <SectionHeader title={formatDate(date)} />}
        <View style={styles.row}>
          {!isStacked && (
            <View style={styles.dayColumn}>
              <DayLabel date={date} isHighlighted={date === today} />
            </View>
          )}
          <View style={styles.cells}>
            {SLOTS.map((slot) => (
              <BoardCell
                key={slot}
                meal={dayMeals[slot]}
                today={today}
                hasSlotLabel={isStacked}
                isReadOnly={isReadOnly}
                onPress={onPressMeal}
                style={isStacked ? styles.half : styles.quarter}
              />
            ))}
          </View>
        </View>
      </View>
    );
  }

  return (
    <Card role="group" aria-label={t('ahead.board')} style={styles.card}>
      {!isStacked && (
        <View aria-hidden style={[styles.row, styles.header]}>
          <View style={styles.dayColumn} />
          <View style={styles.cells}>{SLOTS.map(renderSlotHeader)}</View>
        </View>
      )}
      {days.map(renderDay)}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // The card takes half of the screen's side padding, to widen its cells.
  card: {
    gap: 0,
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: 6,
    paddingVertical: SPACING.sm,
  },
  header: { paddingVertical: SPACING.xs },
  day: { paddingVertical: SPACING.xs, borderTopWidth: 1, borderTopColor: colors.divider },
  row: { flexDirection: 'row' },
  dayColumn: { width: 38, paddingTop: SPACING.xs },
  cells: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  // Slightly under the exact fraction, so that pixel rounding never wraps the last cell.
  quarter: { width: '24.95%' },
  half: { width: '49.95%' },
}));
