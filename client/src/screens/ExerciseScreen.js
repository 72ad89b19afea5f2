import { Button } from '../components/common/Button.js';
import { Screen } from '../components/common/Screen.js';
import { ExerciseDayCard } from '../components/exercise/ExerciseDayCard.js';
import { ExercisePickerSheet } from '../components/exercise/ExercisePickerSheet.js';
import { ExerciseSheet } from '../components/exercise/ExerciseSheet.js';
import { ExerciseShortcutsCard } from '../components/exercise/ExerciseShortcutsCard.js';
import { useDateUpToToday } from '../hooks/useDateUpToToday.js';
import { useOverlay } from '../hooks/useRuntime.js';
import { useTranslation } from '../hooks/useTranslation.js';

/** The exercise of one date. Route params: `date`, by default today. */
export function ExerciseScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const [date, setDate] = useDateUpToToday(params?.date);
  const openEditor = (initialExercise, editedLog) =>
    openSheet(ExerciseSheet, {
      initialExercise,
      initialDate: date,
      editedLog,
      onSaved: setDate,
    });

  return (
    <Screen
      title={t('navigation.exercise')}
      footer={
        <Button
          icon="add"
          label={t('exercise.add')}
          onPress={() => openSheet(ExercisePickerSheet, { onSelect: openEditor })}
        />
      }
    >
      <ExerciseDayCard date={date} onDateChange={setDate} onEdit={openEditor} />
      <ExerciseShortcutsCard onSelect={openEditor} />
    </Screen>
  );
}
