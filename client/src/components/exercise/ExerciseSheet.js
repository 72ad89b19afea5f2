import {
  buildExerciseMutations,
  calculateExerciseKcal,
  deleteRecord,
  EXERCISE_MINUTES_RANGE,
  isInRange,
  parseInteger,
} from '@tsugimeshi/core';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useCommit } from '../../hooks/useCommit.js';
import { useOverlay, useToday } from '../../hooks/useRuntime.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useValidators } from '../../hooks/useValidators.js';
import { useWeightOnDate } from '../../hooks/useWeightOnDate.js';
import { AppText } from '../common/AppText.js';
import { DateStepper } from '../common/DateStepper.js';
import { EditorButtons } from '../common/EditorButtons.js';
import { FormTextField } from '../common/FormTextField.js';
import { ListRow } from '../common/ListRow.js';
import { SegmentedControl } from '../common/SegmentedControl.js';
import { SheetLayout } from '../overlay/SheetLayout.js';
import { useSheetDiscardGuard } from '../overlay/useDiscardGuard.js';
import { getExerciseAppearance } from './exerciseAppearances.js';
import { ExercisePickerSheet } from './ExercisePickerSheet.js';

const DEFAULT_MINUTES = 30;
const PRESET_MINUTES = [15, 30, 45, 60];

/**
 * Logs `initialExercise` (`{id, name, met, category, minutes?}`) on `initialDate`, or edits or
 * deletes `editedLog`. `onSaved(date)` is called after a save.
 */
export function ExerciseSheet({ initialExercise, initialDate, editedLog, onSaved, onClose }) {
  const styles = useStyles();
  const { t, formatKcal } = useTranslation();
  const { validateRange } = useValidators();
  const { openSheet } = useOverlay();
  const commit = useCommit();
  const today = useToday();
  const [exercise, setExercise] = useState(initialExercise);
  const [date, setDate] = useState(initialDate);
  const weightKg = useWeightOnDate(date);
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: { minutes: String(initialExercise.minutes ?? DEFAULT_MINUTES) },
  });
  useSheetDiscardGuard(formState.isDirty);

  const minutes = parseInteger(useWatch({ control, name: 'minutes' }), 'min');
  const fields = { date, type: exercise.id, met: exercise.met, minutes };

  const handleSave = handleSubmit(async () => {
    const buildMutations = (context) =>
      buildExerciseMutations({ fields, weightKg, editedLog }, context);
    if (!(await commit(buildMutations, t('exercise.saved')))) return;
    onSaved(date);
    onClose();
  });

  async function handleDelete() {
    if (await commit([deleteRecord('exerciseLog', editedLog.id)], t('exercise.deleted'))) onClose();
  }

  return (
    <SheetLayout
      title={t(editedLog ? 'exercise.edit' : 'exercise.add')}
      footer={<EditorButtons onSave={handleSave} onDelete={editedLog && handleDelete} />}
    >
      <ListRow
        {...getExerciseAppearance(exercise)}
        title={exercise.name}
        accessibilityHint={t('exercise.choose')}
        onPress={() => openSheet(ExercisePickerSheet, { onSelect: setExercise })}
        style={styles.type}
      />
      <DateStepper value={date} maxDate={today} onChange={setDate} />
      <FormTextField
        control={control}
        name="minutes"
        label={t('exercise.duration')}
        unit={t('exercise.minuteUnit')}
        inputMode="numeric"
        selectTextOnFocus
        validate={(text) => validateRange(parseInteger(text, 'min'), EXERCISE_MINUTES_RANGE)}
      />
      <SegmentedControl
        label={t('exercise.presets')}
        options={PRESET_MINUTES.map((value) => ({
          value,
          label: t('exercise.minutes', { minutes: value }),
        }))}
        value={minutes}
        onChange={(value) => setValue('minutes', String(value), { shouldValidate: true })}
      />
      <View accessible aria-live="polite" style={styles.estimate}>
        <AppText variant="captionStrong" color="primary" align="center">
          {t('exercise.estimate')}
        </AppText>
        <AppText variant="display" color="primary" align="center">
          {isInRange(minutes, EXERCISE_MINUTES_RANGE)
            ? formatKcal(calculateExerciseKcal({ ...fields, weightKg }))
            : '–'}
        </AppText>
      </View>
    </SheetLayout>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  type: {
    paddingHorizontal: SPACING.ms,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.tile,
  },
  estimate: { padding: SPACING.ms, borderRadius: RADIUS.md, backgroundColor: colors.primaryTint },
}));
