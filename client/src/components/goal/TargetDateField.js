import { addDays, calculateWeeklyPace, suggestTargetDate } from '@tsugimeshi/core';
import { useController } from 'react-hook-form';
import { useToday } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useWeightFormat } from '../../hooks/useWeightFormat.js';
import { Button } from '../common/Button.js';
import { DateTimeField } from '../common/DateTimeField.js';
import { Notice } from '../common/Notice.js';

/** The target date with its weekly pace, or a suggested date if the pace is too fast. */
export function TargetDateField({ control, fields }) {
  const { t, formatDate } = useTranslation();
  const { formatAmount } = useWeightFormat(fields);
  const { field } = useController({ control, name: 'targetDate' });
  const today = useToday();
  const goal = { ...fields, today };
  const hasPace = fields.weightKg > fields.targetWeightKg;
  const suggestedDate = hasPace && suggestTargetDate(goal);
  const paceHint =
    hasPace &&
    !suggestedDate &&
    t('goal.pace', { amount: formatAmount(calculateWeeklyPace(goal)) });

  return (
    <>
      <DateTimeField
        label={t('goal.targetDate')}
        value={fields.targetDate}
        minDate={addDays(today, 1)}
        hint={paceHint}
        onChange={field.onChange}
      />
      {Boolean(suggestedDate) && (
        <Notice
          accent="blue"
          icon="calendar"
          message={t(fields.targetDate < today ? 'goal.datePassed' : 'goal.suggestion')}
        >
          <Button
            variant="secondary"
            isCompact
            label={t('goal.useDate', { date: formatDate(suggestedDate, 'full') })}
            onPress={() => field.onChange(suggestedDate)}
          />
        </Notice>
      )}
    </>
  );
}
