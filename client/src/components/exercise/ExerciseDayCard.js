import { getExercise } from '@tsugimeshi/catalog';
import { sortExerciseLogs, sumKcal } from '@tsugimeshi/core';
import { useRecords } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../common/Card.js';
import { DateStepper } from '../common/DateStepper.js';
import { EmptyState } from '../common/EmptyState.js';
import { ListRow } from '../common/ListRow.js';
import { LoadingState } from '../common/LoadingState.js';
import { Notice } from '../common/Notice.js';
import { getExerciseAppearance } from './exerciseAppearances.js';

/** The exercise logs of `date` and their total. Pressing one calls `onEdit(exercise, log)`. */
export function ExerciseDayCard({ date, onDateChange, onEdit }) {
  const { t, language, formatKcal } = useTranslation();
  const today = useToday();
  const { records, isLoading } = useRecords('exerciseLog', { from: date, to: date });

  function renderLog(log) {
    const { type, met, minutes } = log;
    const exercise = { id: type, name: type, ...getExercise(type, language), met, minutes };
    return (
      <ListRow
        key={log.id}
        {...getExerciseAppearance(exercise)}
        title={exercise.name}
        subtitle={`${t('exercise.minutes', { minutes })} · ${formatKcal(log.kcal)}`}
        onPress={() => onEdit(exercise, log)}
      />
    );
  }

  return (
    <Card>
      <DateStepper value={date} maxDate={today} onChange={onDateChange} />
      {isLoading && <LoadingState />}
      {!isLoading && records.length === 0 && (
        <EmptyState icon="walk" title={t('exercise.empty')} message={t('exercise.emptyHint')} />
      )}
      {sortExerciseLogs(records).map(renderLog)}
      {records.length > 0 && (
        <Notice
          accent="primary"
          icon="flame"
          message={t(date === today ? 'exercise.todayTotal' : 'exercise.total', {
            kcal: formatKcal(sumKcal(records)),
          })}
        />
      )}
    </Card>
  );
}
