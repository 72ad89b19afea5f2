import { addDays, DAYS_PER_WEEK } from '@tsugimeshi/core';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Chip } from './Chip.js';
import { Fill } from './Fill.js';
import { LiveText } from './LiveText.js';
import { Stepper } from './Stepper.js';

/** Pages the seven days from `startDate`, with a way back to `today`. `onChange` gets the new start. */
export function WeekStepper({ startDate, today, isPastDisabled, onChange }) {
  const { t, formatWeek } = useTranslation();

  return (
    <Stepper
      previous={{
        label: t('common.previousWeek'),
        isDisabled: isPastDisabled && startDate <= today,
        onPress: () => onChange(addDays(startDate, -DAYS_PER_WEEK)),
      }}
      next={{
        label: t('common.nextWeek'),
        onPress: () => onChange(addDays(startDate, DAYS_PER_WEEK)),
      }}
      iconSize={22}
      gap="xs"
      style={styles.row}
    >
      <Fill>
        <LiveText role="heading" aria-level={2} variant="section" align="center">
          {formatWeek(startDate, today)}
        </LiveText>
      </Fill>
      {startDate !== today && (
        <Chip role="button" label={t('common.today')} onPress={() => onChange(today)} />
      )}
    </Stepper>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.sm, marginVertical: -SPACING.sm },
});
