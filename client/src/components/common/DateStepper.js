import { addDays } from '@tsugimeshi/core';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useServices, useToday } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Stepper } from './Stepper.js';

/** A date with previous and next buttons; pressing the date opens the picker. */
export function DateStepper({ value, minDate, maxDate, onChange }) {
  const { DateTimePicker } = useServices();
  const { t, formatDay } = useTranslation();
  const valueText = formatDay(value, useToday());
  return (
    <Stepper
      previous={{
        label: t('common.previousDay'),
        isDisabled: value <= minDate,
        onPress: () => onChange(addDays(value, -1)),
      }}
      next={{
        label: t('common.nextDay'),
        isDisabled: value >= maxDate,
        onPress: () => onChange(addDays(value, 1)),
      }}
    >
      <DateTimePicker
        mode="date"
        label={t('common.date')}
        value={value}
        valueText={valueText}
        minDate={minDate}
        maxDate={maxDate}
        onChange={onChange}
        style={styles.date}
      >
        <Icon name="calendar-outline" size={18} color="primary" />
        <AppText variant="bodyStrong" align="center" style={styles.dateText}>
          {valueText}
        </AppText>
      </DateTimePicker>
    </Stepper>
  );
}

const styles = StyleSheet.create({
  date: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  dateText: { flexShrink: 1 },
});
